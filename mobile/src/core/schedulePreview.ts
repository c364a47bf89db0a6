import { toInstant, toLocalDate, type LocalDate } from './calendar';
import {
  findLatestOccurrenceDate,
  findStepOnDate,
  listNextOccurrenceDates,
  type AmountStep,
  type Recurrence,
} from './occurrences';

const PREVIEW_DOSE_COUNT = 5;

export interface PreviewDose {
  date: LocalDate;
  /** `null` until the user has entered the amount that applies. */
  amount: number | null;
  /** The amount differs from that of the occurrence before. */
  isNewStep: boolean;
}

export function listPreviewDoses(
  recurrence: Recurrence,
  { amount, steps }: { amount: number | null; steps: AmountStep[] },
  now: Date,
): PreviewDose[] {
  const getAmount = (date: LocalDate) => findStepOnDate(steps, date)?.amount ?? amount;
  const latestDate = findLatestOccurrenceDate(recurrence, now);
  const dates = listNextOccurrenceDates(recurrence, { after: now, count: PREVIEW_DOSE_COUNT });
  return dates.map((date, index) => {
    const previousDate = dates[index - 1] ?? latestDate ?? date;
    return {
      date,
      amount: getAmount(date),
      isNewStep: getAmount(date) !== getAmount(previousDate),
    };
  });
}

export function hasPassedToday(recurrence: Recurrence, now: Date): boolean {
  return findLatestOccurrenceDate(recurrence, now) === toLocalDate(now);
}

export function hasOccurrenceBefore(recurrence: Recurrence, date: LocalDate): boolean {
  const endOfPreviousDay = new Date(toInstant(date, '00:00').getTime() - 1);
  return findLatestOccurrenceDate(recurrence, endOfPreviousDay) !== null;
}
