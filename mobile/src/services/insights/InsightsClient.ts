import type { InsightsRequest, InsightsResponse } from '@/core/insightsContract';

export type InsightsFailure = 'timeout' | 'network' | 'dailyLimit' | 'refused';

export type InsightsResult = { response: InsightsResponse } | { failure: InsightsFailure };

export interface InsightsClient {
  /** Settles within 30 seconds. Expected failures resolve; they do not reject. */
  generateInsight(request: InsightsRequest): Promise<InsightsResult>;
}
