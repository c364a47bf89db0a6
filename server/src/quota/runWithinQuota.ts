import { createHash } from 'node:crypto';
import type { LocalDate } from '../../../mobile/src/core/calendar';
import { INSIGHTS_DAILY_LIMIT } from '../../../mobile/src/core/insightsContract';
import { ApiError } from '../ApiError';
import type { UsageStore } from './UsageStore';

/** The row that counts all installs. No hexadecimal hash can equal it. */
const GLOBAL_KEY = 'global';

export interface QuotaRequest {
  installToken: string;
  day: LocalDate;
  globalDailyLimit: number;
  /** Receives the error when a failed generation could not be taken off the count. */
  onRefundError(error: unknown): void;
}

/** Counts before `generate` runs, so that concurrent requests cannot pass a limit together. */
export async function runWithinQuota<Result>(
  store: UsageStore,
  { installToken, day, globalDailyLimit, onRefundError }: QuotaRequest,
  generate: () => Promise<Result>,
): Promise<Result> {
  // With the day in the hash, the rows of two days cannot be linked to one install.
  const tokenHash = createHash('sha256').update(`${day} ${installToken}`).digest('hex');
  const countedKeys: string[] = [];
  try {
    if (!(await store.incrementCount(day, tokenHash, INSIGHTS_DAILY_LIMIT))) {
      throw new ApiError(
        'dailyLimit',
        `installToken: used ${INSIGHTS_DAILY_LIMIT} times on ${day}`,
      );
    }
    countedKeys.push(tokenHash);
    if (!(await store.incrementCount(day, GLOBAL_KEY, globalDailyLimit))) {
      throw new ApiError('globalLimit', `GLOBAL_DAILY_LIMIT was reached on ${day}`);
    }
    countedKeys.push(GLOBAL_KEY);
    return await generate();
  } catch (error) {
    await Promise.all(
      countedKeys.map((key) => store.decrementCount(day, key).catch(onRefundError)),
    );
    throw error;
  }
}
