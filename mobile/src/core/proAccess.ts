import { getRangeEndingOn, type LocalDate } from './calendar';
import type { Settings } from './model';

export const FREE_HISTORY_DAY_COUNT = 30;

/** The cached entitlement holds until `proExpiresAt`; `null` means that it does not expire. */
export function hasProAccess(
  { isPro, proExpiresAt }: Pick<Settings, 'isPro' | 'proExpiresAt'>,
  now: Date,
): boolean {
  return isPro && (proExpiresAt === null || now < new Date(proExpiresAt));
}

/** The first date that lists and charts show, or `null` when history is unlimited. */
export function getHistoryStartDate(hasPro: boolean, today: LocalDate): LocalDate | null {
  return hasPro ? null : getRangeEndingOn(today, FREE_HISTORY_DAY_COUNT).fromDate;
}
