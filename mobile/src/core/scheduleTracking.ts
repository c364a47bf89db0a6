import { addDays, toInstant, toLocalDate, type LocalDate } from './calendar';
import { LINK_WINDOW_MILLISECONDS } from './dueDoses';
import type { DoseLog, Schedule } from './model';
import { listOccurrenceDates, type Recurrence } from './occurrences';

/** What the editor sets. `trackingStartDate` is derived when the schedule is saved. */
export type ScheduleFields = Omit<Schedule, 'trackingStartDate'>;

interface LogMatch {
  logId: string;
  scheduledDate: LocalDate;
}

type TimedLog = Pick<DoseLog, 'id' | 'takenAt' | 'status'>;

/**
 * Whether an edit can expose past occurrences that the user never had the chance to log: the days
 * change, a pause ends, or a schedule that had ended is extended.
 */
export function shouldRestartTracking(
  previous: ScheduleFields,
  next: ScheduleFields,
  today: LocalDate,
): boolean {
  const haveDaysChanged =
    previous.type !== next.type ||
    previous.startDate !== next.startDate ||
    previous.intervalDays !== next.intervalDays ||
    [...previous.weekdays].sort().join() !== [...next.weekdays].sort().join();
  const isResumed = !previous.active && next.active;
  const isExtendedAfterEnd =
    previous.endDate !== null &&
    previous.endDate < today &&
    (next.endDate === null || next.endDate > previous.endDate);
  return haveDaysChanged || isResumed || isExtendedAfterEnd;
}

/**
 * Tracking restarts today, unless the dose was just taken for a day that the edit removed: after
 * Monday's dose is taken on Tuesday and the schedule moves to Tuesdays, it must not be due again.
 */
export function getTrackingRestartDate(
  recurrence: Recurrence,
  latestDose: Pick<DoseLog, 'takenAt' | 'scheduledDate'> | null,
  today: LocalDate,
): LocalDate {
  if (!latestDose?.scheduledDate || isOccurrenceDate(recurrence, latestDose.scheduledDate)) {
    return today;
  }
  const takenAt = new Date(latestDose.takenAt);
  const coversToday =
    toLocalDate(takenAt) === today ||
    getDistance(recurrence, today, takenAt) <= LINK_WINDOW_MILLISECONDS;
  return coversToday && isOccurrenceDate(recurrence, today) ? addDays(today, 1) : today;
}

/**
 * Pairs logs with the occurrences within 12 hours of them, each at most once. Taken doses come
 * before skipped ones, and then the nearest pair wins.
 */
export function matchLogsToOccurrences(recurrence: Recurrence, logs: TimedLog[]): LogMatch[] {
  const candidates = logs
    .flatMap((log) => listCandidateMatches(recurrence, log))
    .sort((a, b) => Number(a.isSkipped) - Number(b.isSkipped) || a.distance - b.distance);

  const matchesByDate = new Map<LocalDate, LogMatch>();
  const matchedLogIds = new Set<string>();
  for (const { logId, scheduledDate } of candidates) {
    if (matchesByDate.has(scheduledDate) || matchedLogIds.has(logId)) continue;
    matchesByDate.set(scheduledDate, { logId, scheduledDate });
    matchedLogIds.add(logId);
  }
  return [...matchesByDate.values()];
}

function listCandidateMatches(recurrence: Recurrence, log: TimedLog) {
  const takenAt = new Date(log.takenAt);
  const date = toLocalDate(takenAt);
  return listOccurrenceDates(recurrence, { fromDate: addDays(date, -1), toDate: addDays(date, 1) })
    .map((scheduledDate) => ({
      logId: log.id,
      scheduledDate,
      isSkipped: log.status === 'skipped',
      distance: getDistance(recurrence, scheduledDate, takenAt),
    }))
    .filter(({ distance }) => distance <= LINK_WINDOW_MILLISECONDS);
}

function isOccurrenceDate(recurrence: Recurrence, date: LocalDate): boolean {
  return listOccurrenceDates(recurrence, { fromDate: date, toDate: date }).length > 0;
}

function getDistance({ timeOfDay }: Recurrence, date: LocalDate, instant: Date): number {
  return Math.abs(toInstant(date, timeOfDay).getTime() - instant.getTime());
}
