import {
  addDays,
  getRangeEndingOn,
  MILLISECONDS_PER_HOUR,
  toInstant,
  toLocalDate,
  type DateRange,
  type LocalDate,
  type RecordedDateTime,
} from './calendar';
import type { Compound, Schedule } from './model';
import {
  findLatestOccurrence,
  listNextOccurrences,
  listOccurrences,
  type Occurrence,
} from './occurrences';
import type { ScheduleDetails } from './scheduleDetails';

/** Open occurrences stay overdue for this many days, today included. */
const OVERDUE_DAY_COUNT = 30;

export const LINK_WINDOW_MILLISECONDS = 12 * MILLISECONDS_PER_HOUR;

/** An active schedule with the occurrences that logs have cleared. */
export interface TrackedSchedule extends ScheduleDetails {
  /** Maps an occurrence's date to the `takenAt` of the log that clears it. */
  clearedDates: ReadonlyMap<LocalDate, RecordedDateTime>;
}

export interface ScheduledDose extends Occurrence {
  schedule: Schedule;
  compound: Compound;
}

export interface DueDoses {
  /** At most one per schedule, ordered by `dueAt`. */
  currentDoses: ScheduledDose[];
  /** The other overdue doses of the last `OVERDUE_DAY_COUNT` days, ordered by `dueAt`. */
  earlierDoses: ScheduledDose[];
}

/** Identifies an occurrence. It survives a change of the schedule's time or amount. */
export function getDoseKey({ schedule, date }: ScheduledDose): string {
  return `${schedule.id}@${date}`;
}

export function isOverdue({ dueAt }: Occurrence, now: Date): boolean {
  return dueAt <= now;
}

export function getOverdueRange(now: Date): DateRange {
  return getRangeEndingOn(toLocalDate(now), OVERDUE_DAY_COUNT);
}

/** The earliest date that can be due on `today`. An interval over 30 days extends the window. */
export function getLookbackDate({ intervalDays }: Schedule, today: LocalDate): LocalDate {
  return addDays(today, -Math.max(OVERDUE_DAY_COUNT - 1, intervalDays ?? 0));
}

/** The occurrences in `range` that are tracked and not cleared, ordered by `dueAt`. */
export function listOpenDoses(schedules: TrackedSchedule[], range: DateRange): ScheduledDose[] {
  const doses = schedules.flatMap((tracked) =>
    selectOpenDoses(tracked, listOccurrences(tracked.schedule, tracked.titrationSteps, range)),
  );
  return sortByDueAt(doses);
}

/** The first open dose of each schedule after `after`, however far away, ordered by `dueAt`. */
export function listNextDoses(schedules: TrackedSchedule[], after: Date): ScheduledDose[] {
  return sortByDueAt(schedules.flatMap((tracked) => findNextDose(tracked, after) ?? []));
}

export function selectDueDoses(schedules: TrackedSchedule[], now: Date): DueDoses {
  const currentDoses = listCurrentDoses(schedules, now);
  const currentKeys = new Set(currentDoses.map(getDoseKey));
  const earlierDoses = listOpenDoses(schedules, getOverdueRange(now)).filter(
    (dose) => isOverdue(dose, now) && !currentKeys.has(getDoseKey(dose)),
  );
  return { currentDoses, earlierDoses };
}

/** The doses that Today shows at `now`: at most one per schedule, ordered by `dueAt`. */
export function listCurrentDoses(schedules: TrackedSchedule[], now: Date): ScheduledDose[] {
  return sortByDueAt(schedules.flatMap((tracked) => findCurrentDose(tracked, now) ?? []));
}

/**
 * The schedules that have earlier doses, with `trackingStartDate` moved past those doses: to today,
 * or to the date of an overdue dose that Today still shows.
 */
export function listDismissedSchedules(schedules: TrackedSchedule[], now: Date): Schedule[] {
  return schedules.flatMap((tracked) => {
    const { currentDoses, earlierDoses } = selectDueDoses([tracked], now);
    if (earlierDoses.length === 0) return [];
    return { ...tracked.schedule, trackingStartDate: currentDoses[0]?.date ?? toLocalDate(now) };
  });
}

/** The occurrence that a dose taken at `takenAt` counts as, or `null` for an extra dose. */
export function findPreselectedDose(
  schedules: TrackedSchedule[],
  takenAt: Date,
): ScheduledDose | null {
  const date = toLocalDate(takenAt);
  const nearbyDoses = listOpenDoses(schedules, {
    fromDate: addDays(date, -1),
    toDate: addDays(date, 1),
  }).filter((dose) => getDistance(dose, takenAt) <= LINK_WINDOW_MILLISECONDS);
  return (
    findNearestDose(listCurrentDoses(schedules, takenAt), takenAt) ??
    findNearestDose(nearbyDoses, takenAt)
  );
}

/** Nearest first. Of two doses at the same distance, the one listed first stays first. */
export function sortByDistance(doses: ScheduledDose[], instant: Date): ScheduledDose[] {
  return [...doses].sort((a, b) => getDistance(a, instant) - getDistance(b, instant));
}

export function findNearestDose(doses: ScheduledDose[], instant: Date): ScheduledDose | null {
  return sortByDistance(doses, instant)[0] ?? null;
}

function sortByDueAt(doses: ScheduledDose[]): ScheduledDose[] {
  return [...doses].sort((a, b) => a.dueAt.getTime() - b.dueAt.getTime());
}

function findCurrentDose(tracked: TrackedSchedule, now: Date): ScheduledDose | null {
  const { schedule, titrationSteps } = tracked;
  const today = toLocalDate(now);
  const candidates = listOccurrences(schedule, titrationSteps, {
    fromDate: today,
    toDate: today,
  }).filter((occurrence) => !isOverdue(occurrence, now));

  const latestPassed = findLatestOccurrence(schedule, titrationSteps, now);
  if (
    latestPassed !== null &&
    latestPassed.date >= getLookbackDate(schedule, today) &&
    !isSuperseded(tracked, latestPassed, now)
  ) {
    candidates.unshift(latestPassed);
  }
  return findNearestDose(selectOpenDoses(tracked, candidates), now);
}

/** Once a later dose has been logged early, offering an earlier day's would invite a double dose. */
function isSuperseded({ clearedDates }: TrackedSchedule, { date }: Occurrence, now: Date): boolean {
  if (date === toLocalDate(now)) return false;
  return [...clearedDates].some(
    ([clearedDate, takenAt]) => clearedDate > date && new Date(takenAt) <= now,
  );
}

function findNextDose(tracked: TrackedSchedule, after: Date): ScheduledDose | null {
  const { schedule, titrationSteps } = tracked;
  const lastUntrackedTime = toInstant(addDays(schedule.trackingStartDate, -1), schedule.timeOfDay);
  const [occurrence] = listNextOccurrences(schedule, titrationSteps, {
    after: after > lastUntrackedTime ? after : lastUntrackedTime,
    count: 1,
  });
  if (!occurrence) return null;
  return selectOpenDoses(tracked, [occurrence])[0] ?? findNextDose(tracked, occurrence.dueAt);
}

function selectOpenDoses(
  { schedule, compound, clearedDates }: TrackedSchedule,
  occurrences: Occurrence[],
): ScheduledDose[] {
  return occurrences
    .filter(({ date }) => date >= schedule.trackingStartDate && !clearedDates.has(date))
    .map(({ date, dueAt, amount }) => ({ date, dueAt, amount, schedule, compound }));
}

function getDistance({ dueAt }: Occurrence, instant: Date): number {
  return Math.abs(dueAt.getTime() - instant.getTime());
}
