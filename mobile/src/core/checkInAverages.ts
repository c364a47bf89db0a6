import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  type DateRange,
  type LocalDate,
} from './calendar';
import type { CheckIn, CheckInMetric } from './model';

export interface ScoreAverage {
  /** `null` when no check-in has the score. */
  average: number | null;
  checkInCount: number;
}

/** A check-in later than this after a dose belongs to a break, not to the dose's cycle. */
export const MAX_CYCLE_DAY = 13;

export function getWeekStartDate(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

function averageScores(checkIns: CheckIn[], metric: CheckInMetric): ScoreAverage {
  const scores = checkIns.flatMap((checkIn) => checkIn[metric] ?? []);
  const sum = scores.reduce((total, score) => total + score, 0);
  return { average: scores.length > 0 ? sum / scores.length : null, checkInCount: scores.length };
}

/** One entry for each calendar week that overlaps `range`, oldest first. */
export function listWeeklyAverages(
  checkIns: CheckIn[],
  metric: CheckInMetric,
  range: DateRange,
  firstWeekday: number,
): (ScoreAverage & { weekStartDate: LocalDate })[] {
  const firstDate = getWeekStartDate(range.fromDate, firstWeekday);
  const weekCount = Math.floor(countDaysBetween(firstDate, range.toDate) / DAYS_PER_WEEK) + 1;
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const weekStartDate = addDays(firstDate, weekIndex * DAYS_PER_WEEK);
    const weekEndDate = addDays(weekStartDate, DAYS_PER_WEEK - 1);
    const weekCheckIns = checkIns.filter(({ day }) => day >= weekStartDate && day <= weekEndDate);
    return { weekStartDate, ...averageScores(weekCheckIns, metric) };
  });
}

/** Index 0 is the day of a dose. `doseDates` is in ascending order. */
export function listCycleAverages(
  checkIns: CheckIn[],
  metric: CheckInMetric,
  doseDates: LocalDate[],
): ScoreAverage[] {
  const checkInsByCycleDay: CheckIn[][] = [];
  for (const checkIn of checkIns) {
    const doseDate = doseDates.findLast((date) => date <= checkIn.day);
    if (doseDate === undefined || checkIn[metric] === null) continue;
    const cycleDay = countDaysBetween(doseDate, checkIn.day);
    if (cycleDay <= MAX_CYCLE_DAY) (checkInsByCycleDay[cycleDay] ??= []).push(checkIn);
  }
  return Array.from(checkInsByCycleDay, (dayCheckIns = []) => averageScores(dayCheckIns, metric));
}
