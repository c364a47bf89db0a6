import { addDays, toLocalDate } from '@/core/calendar';
import { INSIGHTS_DAY_COUNT, type InsightsRequest } from '@/core/insightsContract';
import type { InsightsClient, InsightsFailure } from '@/services/insights/InsightsClient';

const CANNED_INSIGHT_BODY = [
  '## Check-ins',
  '- **Energy was higher** in the two days after a dose: 4.1 on average, against 3.2 on other days.',
  '- **Mood followed sleep**. It was higher the day after a higher sleep score, over 58 pairs of days.',
  '## Weight',
  '- **Weight fell** by about {0.4 kg} a week between {date-56} and {date-0}.',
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
