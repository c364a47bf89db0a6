import { addDays, getRecordedDate, type DateRange, type LocalDate } from './calendar';
import { isOverdue, listOpenDoses, type ScheduledDose, type TrackedSchedule } from './dueDoses';
import type { Compound, DoseLog } from './model';

/** The week strip shows this many days on each side of today. */
const WEEK_RADIUS_DAYS = 3;

/** In order of precedence: a day has the first status that any of its doses has. */
export type DayStatus = 'overdue' | 'scheduled' | 'taken' | 'skipped' | 'empty';

export interface CompoundDoseLog {
  doseLog: DoseLog;
  compound: Compound;
}

export interface DayDoses {
  date: LocalDate;
  status: DayStatus;
  openDoses: ScheduledDose[];
  /** Recorded on `date`, or clearing one of its occurrences: a late dose is on both days. */
  logs: CompoundDoseLog[];
}

export function getWeekRange(today: LocalDate): DateRange {
  return { fromDate: addDays(today, -WEEK_RADIUS_DAYS), toDate: addDays(today, WEEK_RADIUS_DAYS) };
}

/** One entry for each date in `range`. */
export function listDayDoses(
  schedules: TrackedSchedule[],
  rangeLogs: CompoundDoseLog[],
  { range, now }: { range: DateRange; now: Date },
): DayDoses[] {
  const rangeDoses = listOpenDoses(schedules, range);
  const days: DayDoses[] = [];
  for (let date = range.fromDate; date <= range.toDate; date = addDays(date, 1)) {
    const openDoses = rangeDoses.filter((dose) => dose.date === date);
    const logs = rangeLogs.filter(({ doseLog }) => isLogOnDate(doseLog, date));
    days.push({ date, status: getDayStatus(openDoses, logs, now), openDoses, logs });
  }
  return days;
}

/** A log keeps its `scheduledDate` when its schedule is deleted, but no longer clears that date. */
function isLogOnDate({ takenAt, scheduleId, scheduledDate }: DoseLog, date: LocalDate): boolean {
  return getRecordedDate(takenAt) === date || (scheduleId !== null && scheduledDate === date);
}

function getDayStatus(openDoses: ScheduledDose[], logs: CompoundDoseLog[], now: Date): DayStatus {
  if (openDoses.some((dose) => isOverdue(dose, now))) return 'overdue';
  if (openDoses.length > 0) return 'scheduled';
  if (logs.some(({ doseLog }) => doseLog.status === 'taken')) return 'taken';
  return logs.length > 0 ? 'skipped' : 'empty';
}
