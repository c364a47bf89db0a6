import { addDays, toLocalDate } from '@/core/calendar';
import { INSIGHTS_DAY_COUNT, type InsightsRequest } from '@/core/insightsContract';
import type { InsightsClient, InsightsFailure } from '@/services/insights/InsightsClient';

export const CANNED_INSIGHT_BODY = [
  '- **Energy** was highest in the two days after a dose.',
  '- **Sleep** and **mood** rose and fell together.',
].join('\n');

export interface FakeInsightsClient extends InsightsClient {
  body: string;
  delayMs: number;
  /** While set, every request resolves with this failure. */
  failure: InsightsFailure | null;
  requests: InsightsRequest[];
}

export function createFakeInsightsClient(): FakeInsightsClient {
  const fake: FakeInsightsClient = {
    body: CANNED_INSIGHT_BODY,
    delayMs: 0,
    failure: null,
    requests: [],

    async generateInsight(request) {
      fake.requests.push(request);
      if (fake.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, fake.delayMs));
      if (fake.failure) return { failure: fake.failure };
      const periodEnd = toLocalDate(new Date());
      const periodStart = addDays(periodEnd, 1 - INSIGHTS_DAY_COUNT);
      return { response: { body: fake.body, periodStart, periodEnd } };
    },
  };
  return fake;
}
