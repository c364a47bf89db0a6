import type { LocalDate } from '@/core/calendar';
import { getHistoryStartDate, hasProAccess } from '@/core/proAccess';
import { useNow, useToday } from './clock';
import { useSettings } from './useSettings';

export function useHasPro(): boolean {
  return hasProAccess(useSettings(), useNow());
}

/** The first date that a list or chart may show, or `null` with Pro. */
export function useHistoryStartDate(): LocalDate | null {
  return getHistoryStartDate(useHasPro(), useToday());
}
