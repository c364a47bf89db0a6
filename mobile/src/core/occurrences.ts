import {
  addDays,
  DAYS_PER_WEEK,
  fromEpochDay,
  getWeekday,
  toEpochDay,
  toInstant,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from './calendar';
import { INTERVAL_DAYS_RANGE } from './limits';
import type { Schedule, TitrationStep } from './model';

/** The days and time of a schedule. `active` and `trackingStartDate` are for callers to apply. */
export type Recurrence = Pick<
  Schedule,
  'type' | 'weekdays' | 'intervalDays' | 'timeOfDay' | 'startDate' | 'endDate'
>;
export type DoseRecurrence = Recurrence & Pick<Schedule, 'amount'>;
export type AmountStep = Pick<TitrationStep, 'fromDate' | 'amount'>;

export interface Occurrence {
  date: LocalDate;
  /** `date` at the schedule's time of day, in the device's time zone. */
  dueAt: Date;
  amount: number;
}

interface NextOccurrencesQuery {
  after: Date;
  count: number;
}

/** The step with the latest `fromDate` on or before `date`. The steps may be in any order. */
export function findStepOnDate<Step extends AmountStep>(
  titrationSteps: readonly Step[],
  date: LocalDate,
): Step | null {
  let latestStep: Step | null = null;
  for (const step of titrationSteps) {
    if (step.fromDate <= date && (latestStep === null || step.fromDate > latestStep.fromDate)) {
      latestStep = step;
    }
  }
  return latestStep;
}

export function getAmountOnDate(
  schedule: Pick<Schedule, 'amount'>,
  titrationSteps: readonly AmountStep[],
  date: LocalDate,
): number {
  return (findStepOnDate(titrationSteps, date) ?? schedule).amount;
}

/** The cost depends on the length of the range, not on the age of the schedule. */
export function listOccurrenceDates(
  recurrence: Recurrence,
  { fromDate, toDate }: DateRange,
): LocalDate[] {
  const stepDays = getStepDays(recurrence);
  const startDay = toEpochDay(recurrence.startDate);
  const elapsedDays = Math.max(0, toEpochDay(fromDate) - startDay);
  const firstDay = startDay + Math.ceil(elapsedDays / stepDays) * stepDays;
  const lastDay = Math.min(toEpochDay(toDate), toEpochDay(recurrence.endDate ?? toDate));

  const dates: LocalDate[] = [];
  for (let day = firstDay; day <= lastDay; day += stepDays) {
    const date = fromEpochDay(day);
    if (recurrence.type !== 'weekly' || recurrence.weekdays.includes(getWeekday(date))) {
      dates.push(date);
    }
  }
  return dates;
}

/** The dates of the first `count` occurrences due strictly after `after`, however far away. */
export function listNextOccurrenceDates(
  recurrence: Recurrence,
  { after, count }: NextOccurrencesQuery,
): LocalDate[] {
  const afterDate = toLocalDate(after);
  const searchDate = recurrence.startDate > afterDate ? recurrence.startDate : afterDate;
  const range = {
    // A daylight-saving gap at midnight moves the previous date's occurrence into `afterDate`.
    fromDate: addDays(searchDate, -1),
    toDate: addDays(searchDate, count * getPeriodDays(recurrence)),
  };
  return listOccurrenceDates(recurrence, range)
    .filter((date) => toInstant(date, recurrence.timeOfDay) > after)
    .slice(0, count);
}

/** The date of the latest occurrence due at or before `instant`, however long ago. */
export function findLatestOccurrenceDate(recurrence: Recurrence, instant: Date): LocalDate | null {
  const { endDate, timeOfDay } = recurrence;
  const instantDate = toLocalDate(instant);
  const toDate = endDate !== null && endDate < instantDate ? endDate : instantDate;
  const fromDate = addDays(toDate, -getPeriodDays(recurrence) - 1);
  const dates = listOccurrenceDates(recurrence, { fromDate, toDate });
  return dates.filter((date) => toInstant(date, timeOfDay) <= instant).pop() ?? null;
}

export function listOccurrences(
  schedule: DoseRecurrence,
  titrationSteps: readonly AmountStep[],
  range: DateRange,
): Occurrence[] {
  return listOccurrenceDates(schedule, range).map((date) =>
    getOccurrence(schedule, titrationSteps, date),
  );
}

export function listNextOccurrences(
  schedule: DoseRecurrence,
  titrationSteps: readonly AmountStep[],
  query: NextOccurrencesQuery,
): Occurrence[] {
  return listNextOccurrenceDates(schedule, query).map((date) =>
    getOccurrence(schedule, titrationSteps, date),
  );
}

export function findLatestOccurrence(
  schedule: DoseRecurrence,
  titrationSteps: readonly AmountStep[],
  instant: Date,
): Occurrence | null {
  const date = findLatestOccurrenceDate(schedule, instant);
  return date === null ? null : getOccurrence(schedule, titrationSteps, date);
}

export function getOccurrence(
  schedule: DoseRecurrence,
  titrationSteps: readonly AmountStep[],
  date: LocalDate,
): Occurrence {
  return {
    date,
    dueAt: toInstant(date, schedule.timeOfDay),
    amount: getAmountOnDate(schedule, titrationSteps, date),
  };
}

/** The distance between candidate dates; a weekly schedule then filters them by weekday. */
function getStepDays({ type, intervalDays }: Recurrence): number {
  if (type !== 'everyN') return 1;
  const { min, max } = INTERVAL_DAYS_RANGE;
  const stepDays = intervalDays ?? NaN;
  if (Number.isInteger(stepDays) && stepDays >= min && stepDays <= max) return stepDays;
  throw new RangeError(
    `intervalDays must be an integer from ${min} to ${max}, received ${intervalDays}`,
  );
}

/** Any run of this many days between `startDate` and `endDate` holds an occurrence. */
function getPeriodDays(recurrence: Recurrence): number {
  return recurrence.type === 'weekly' ? DAYS_PER_WEEK : getStepDays(recurrence);
}
