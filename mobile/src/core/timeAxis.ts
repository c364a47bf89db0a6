import { addDays, type DateRange, type LocalDate } from './calendar';
import { countRangeDays } from './chartSeries';

export type TimeTickUnit = 'day' | 'month' | 'year';

export interface TimeTicks {
  unit: TimeTickUnit;
  /** Ascending. Month and year ticks are on the first day of their period. */
  dates: LocalDate[];
}

const MAX_TICK_COUNT = 4;
const MONTHS_PER_YEAR = 12;
const DAY_STEPS = [1, 2, 7, 14, 28];
const MONTH_STEPS = [1, 2, 3, 6];

function toMonthIndex(date: LocalDate): number {
  return Number(date.slice(0, 4)) * MONTHS_PER_YEAR + Number(date.slice(5, 7)) - 1;
}

function getMonthStart(monthIndex: number): LocalDate {
  const year = String(Math.floor(monthIndex / MONTHS_PER_YEAR)).padStart(4, '0');
  const month = String((monthIndex % MONTHS_PER_YEAR) + 1).padStart(2, '0');
  return `${year}-${month}-01`;
}

/** Counts back from the end of `range`, so that its last date has a tick. */
function listDayTicks(range: DateRange, dayStep: number): LocalDate[] {
  const tickCount = Math.ceil(countRangeDays(range) / dayStep);
  return Array.from({ length: tickCount }, (_, index) =>
    addDays(range.toDate, (index + 1 - tickCount) * dayStep),
  );
}

/** The starts of the months in `range` whose index is a multiple of `monthStep`. */
function listMonthTicks({ fromDate, toDate }: DateRange, monthStep: number): LocalDate[] {
  const first = Math.floor(toMonthIndex(addDays(fromDate, -1)) / monthStep) + 1;
  const last = Math.floor(toMonthIndex(toDate) / monthStep);
  return Array.from({ length: last - first + 1 }, (_, index) =>
    getMonthStart((first + index) * monthStep),
  );
}

/** At most four ticks, at the finest calendar interval that fits. */
export function listTimeTicks(range: DateRange): TimeTicks {
  const dayStep = DAY_STEPS.find((step) => countRangeDays(range) <= step * MAX_TICK_COUNT);
  if (dayStep) return { unit: 'day', dates: listDayTicks(range, dayStep) };

  const monthDates = MONTH_STEPS.map((step) => listMonthTicks(range, step)).find(
    (dates) => dates.length <= MAX_TICK_COUNT,
  );
  if (monthDates) return { unit: 'month', dates: monthDates };

  const yearStep = Math.ceil(listMonthTicks(range, MONTHS_PER_YEAR).length / MAX_TICK_COUNT);
  return { unit: 'year', dates: listMonthTicks(range, yearStep * MONTHS_PER_YEAR) };
}
