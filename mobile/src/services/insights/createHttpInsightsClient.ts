import {
  dailyLimitErrorSchema,
  INSIGHTS_TIMEOUT_MILLISECONDS,
  insightsResponseSchema,
} from '@/core/insightsContract';
import type { InsightsClient, InsightsResult } from './InsightsClient';

/** `baseUrl` is the proxy's address, such as `https://insights.example.com`. */
export function createHttpInsightsClient(baseUrl: string): InsightsClient {
  const endpointUrl = `${baseUrl.replace(/\/+$/, '')}/insights`;
  return {
    async generateInsight(request) {
      const signal = AbortSignal.timeout(INSIGHTS_TIMEOUT_MILLISECONDS);
      try {
        const response = await fetch(endpointUrl, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(request),
          // A cookie from a load balancer would be a second identifier.
          credentials: 'omit',
          signal,
        });
        return parseResult(response.ok, await response.json());
      } catch (error) {
        if (signal.aborted) return { failure: 'timeout' };
        // A gateway or a captive portal answers with HTML, which fails to parse.
        return { failure: error instanceof SyntaxError ? 'refused' : 'network' };
      }
    },
  };
}

function parseResult(isSuccessStatus: boolean, body: unknown): InsightsResult {
  if (!isSuccessStatus) {
    return { failure: dailyLimitErrorSchema.safeParse(body).success ? 'dailyLimit' : 'refused' };
  }
  const parsed = insightsResponseSchema.safeParse(body);
  return parsed.success ? { response: parsed.data } : { failure: 'refused' };
}
