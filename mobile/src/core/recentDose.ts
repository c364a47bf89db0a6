import { MILLISECONDS_PER_HOUR } from './calendar';
import type { DoseLog } from './model';
import { findLatestOccurrence, listNextOccurrences } from './occurrences';
import type { ScheduleDetails } from './scheduleDetails';

/** Applies without a schedule, before the first occurrence and after the last. */
const DEFAULT_INTERVAL_MILLISECONDS = 24 * MILLISECONDS_PER_HOUR;

interface RecentDoseQuery {
  /** The active schedules of the dose's compound. */
  schedules: ScheduleDetails[];
  /** When the next dose would be taken. */
  takenAt: Date;
  /** When the occurrence that it counts as is due. An extra dose has none. */
  dueAt?: Date;
}

/** Whether less than half of the scheduled interval lies between `previousDose` and `takenAt`. */
export function isRecentDose(
  previousDose: Pick<DoseLog, 'takenAt'>,
  { schedules, takenAt, dueAt = takenAt }: RecentDoseQuery,
): boolean {
  const elapsedMilliseconds = takenAt.getTime() - Date.parse(previousDose.takenAt);
  return elapsedMilliseconds < getIntervalMilliseconds(schedules, dueAt) / 2;
}

/** The time from the last occurrence before `instant` to the first one at or after it. */
function getIntervalMilliseconds(schedules: ScheduleDetails[], instant: Date): number {
  const after = new Date(instant.getTime() - 1);
  const previousTimes = schedules
    .flatMap(({ schedule }) => findLatestOccurrence(schedule, [], after) ?? [])
    .map(({ dueAt }) => dueAt.getTime());
  const nextTimes = schedules
    .flatMap(({ schedule }) => listNextOccurrences(schedule, [], { after, count: 1 }))
    .map(({ dueAt }) => dueAt.getTime());
  if (previousTimes.length === 0 || nextTimes.length === 0) return DEFAULT_INTERVAL_MILLISECONDS;
  return Math.min(...nextTimes) - Math.max(...previousTimes);
}
