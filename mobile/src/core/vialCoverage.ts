import { addDays, type LocalDate } from './calendar';
import { listOpenDoses, type TrackedSchedule } from './dueDoses';
import { removeFloatError } from './rounding';
import { convertToContentUnit, type VialSize } from './vialRemainder';

/** The look-ahead is 12 windows of 30 days; most vials run out within the first two. */
const WINDOW_DAY_COUNT = 30;
const WINDOW_COUNT = 12;

export interface VialCoverage {
  doseCount: number;
  /** The date of the last covered dose, or `null` when `doseCount` is 0. */
  lastDate: LocalDate | null;
  /** `false` when the schedules or the look-ahead end before the vial does. */
  runsOut: boolean;
}

interface CoverageQuery {
  vial: VialSize;
  /** In the vial's content unit. */
  remainingAmount: number;
  /** The schedules of the vial's compound. */
  schedules: TrackedSchedule[];
  today: LocalDate;
}

/**
 * Counts the open doses from `today` on that `remainingAmount` covers in full, each at its
 * titration amount. `null` when no dose is scheduled or its unit does not convert.
 */
export function calculateVialCoverage({
  vial,
  remainingAmount,
  schedules,
  today,
}: CoverageQuery): VialCoverage | null {
  let doseCount = 0;
  let lastDate: LocalDate | null = null;
  let usedAmount = 0;

  for (let windowIndex = 0; windowIndex < WINDOW_COUNT; windowIndex += 1) {
    const fromDate = addDays(today, windowIndex * WINDOW_DAY_COUNT);
    const toDate = addDays(fromDate, WINDOW_DAY_COUNT - 1);
    for (const { amount, compound, date } of listOpenDoses(schedules, { fromDate, toDate })) {
      const doseAmount = convertToContentUnit({ amount, unit: compound.unit }, vial);
      if (doseAmount === null) return null;
      usedAmount += doseAmount;
      if (removeFloatError(usedAmount) > remainingAmount) {
        return { doseCount, lastDate, runsOut: true };
      }
      doseCount += 1;
      lastDate = date;
    }
  }
  return doseCount === 0 ? null : { doseCount, lastDate, runsOut: false };
}
