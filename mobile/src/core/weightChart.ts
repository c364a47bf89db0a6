import {
  addDays,
  getRangeEndingOn,
  type DateRange,
  type LocalDate,
  type RecordedDateTime,
} from './calendar';
import { countRangeDays } from './chartSeries';
import type { DoseLog } from './model';
import { FREE_HISTORY_DAY_COUNT } from './proAccess';

export const WEIGHT_PERIODS = ['month', 'quarter', 'year', 'all'] as const;

export type WeightPeriod = (typeof WEIGHT_PERIODS)[number];

/** One entry, or the mean of the entries in one time bucket. */
export interface WeightSample {
  day: number;
  kg: number;
  entryCount: number;
  firstMeasuredAt: RecordedDateTime;
  lastMeasuredAt: RecordedDateTime;
}

/** Describes the entries themselves, also where the samples are means. */
export interface WeightSummary {
  entryCount: number;
  firstKg: number;
  lastKg: number;
  lowestKg: number;
  highestKg: number;
  firstMeasuredAt: RecordedDateTime;
  lastMeasuredAt: RecordedDateTime;
}

export type DoseMarker = Pick<DoseLog, 'takenAt' | 'amount' | 'unit'>;

const PERIOD_DAY_COUNTS = { month: FREE_HISTORY_DAY_COUNT, quarter: 90, year: 365 };

/** A day's normal fluctuation stays small on an axis of at least this span. */
export const MIN_WEIGHT_AXIS_SPAN_KG = 1.5;

export function getLatestMonthRange(today: LocalDate): DateRange {
  return getRangeEndingOn(today, PERIOD_DAY_COUNTS.month);
}

/** Consecutive ranges of one period, newest first, from `today` back to `earliestDate`. */
export function listPeriodRanges(
  period: WeightPeriod,
  { earliestDate, today }: { earliestDate: LocalDate; today: LocalDate },
): DateRange[] {
  const historyDayCount = Math.max(
    countRangeDays({ fromDate: earliestDate, toDate: today }),
    PERIOD_DAY_COUNTS.month,
  );
  const dayCount = period === 'all' ? historyDayCount : PERIOD_DAY_COUNTS[period];
  return Array.from({ length: Math.ceil(historyDayCount / dayCount) }, (_, index) =>
    getRangeEndingOn(addDays(today, -index * dayCount), dayCount),
  );
}

/** The first dose of each run of equal amounts. `markers` is in time order. */
export function listDoseSteps(markers: DoseMarker[]): DoseMarker[] {
  return markers.filter((marker, index) => {
    const previousMarker = markers[index - 1];
    return previousMarker?.amount !== marker.amount || previousMarker.unit !== marker.unit;
  });
}
