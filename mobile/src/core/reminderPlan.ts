import { addDays, toInstant, toLocalDate, toTimeOfDay } from './calendar';
import {
  getDoseKey,
  getOverdueRange,
  listNextDoses,
  listOpenDoses,
  type ScheduledDose,
  type TrackedSchedule,
} from './dueDoses';

/** iOS holds at most this many pending notifications for an app. */
const MAX_REMINDER_COUNT = 64;
const REMINDER_DAY_COUNT = 30;

const KEY_SEPARATOR = ',';

export interface Reminder {
  /** Lists the keys of `doses`, so that a delivered notification can be traced to them. */
  identifier: string;
  fireAt: Date;
  /** The doses due in this minute. */
  doses: ScheduledDose[];
  /** True when a dose that has no reminder comes before the next reminder. */
  asksToOpenApp: boolean;
}

export function getReminderIdentifier(doses: ScheduledDose[]): string {
  return doses.map(getDoseKey).join(KEY_SEPARATOR);
}

/** The notifications that should be pending at `now`, nearest first. */
export function planReminders(schedules: TrackedSchedule[], now: Date): Reminder[] {
  const remindingSchedules = selectRemindingSchedules(schedules);
  const groups = groupByDueAt(listCandidates(remindingSchedules, now)).slice(0, MAX_REMINDER_COUNT);
  const firstGapTime = getFirstGapTime(
    remindingSchedules,
    groups.flatMap(({ doses }) => doses),
    now,
  );
  return groups.map(({ fireAt, doses }, index) => ({
    identifier: getReminderIdentifier(doses),
    fireAt,
    doses,
    asksToOpenApp: firstGapTime < (groups[index + 1]?.fireAt.getTime() ?? Infinity),
  }));
}

/** Selects the delivered notifications that mention a dose which is no longer open. */
export function selectObsoleteIdentifiers(
  deliveredIdentifiers: string[],
  schedules: TrackedSchedule[],
  now: Date,
): string[] {
  if (deliveredIdentifiers.length === 0) return [];
  const openDoses = listOpenDoses(selectRemindingSchedules(schedules), getOverdueRange(now));
  const openKeys = new Set(openDoses.map(getDoseKey));
  return deliveredIdentifiers.filter((identifier) =>
    identifier.split(KEY_SEPARATOR).some((key) => !openKeys.has(key)),
  );
}

function selectRemindingSchedules(schedules: TrackedSchedule[]): TrackedSchedule[] {
  return schedules.filter(({ schedule }) => schedule.remindersOn);
}

function listCandidates(schedules: TrackedSchedule[], now: Date): ScheduledDose[] {
  const today = toLocalDate(now);
  const toDate = addDays(today, REMINDER_DAY_COUNT);
  const horizon = toInstant(toDate, toTimeOfDay(now));
  // A daylight-saving gap at midnight moves an occurrence of yesterday into today.
  const nearDoses = listOpenDoses(schedules, { fromDate: addDays(today, -1), toDate }).filter(
    ({ dueAt }) => dueAt > now && dueAt <= horizon,
  );
  const distantDoses = listNextDoses(schedules, now).filter(({ dueAt }) => dueAt > horizon);
  return [...nearDoses, ...distantDoses];
}

function groupByDueAt(sortedDoses: ScheduledDose[]): Pick<Reminder, 'fireAt' | 'doses'>[] {
  const groups: Pick<Reminder, 'fireAt' | 'doses'>[] = [];
  for (const dose of sortedDoses) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.fireAt.getTime() === dose.dueAt.getTime()) lastGroup.doses.push(dose);
    else groups.push({ fireAt: dose.dueAt, doses: [dose] });
  }
  return groups;
}

/** The epoch milliseconds of the first open dose without a reminder, or `Infinity`. */
function getFirstGapTime(
  schedules: TrackedSchedule[],
  plannedDoses: ScheduledDose[],
  now: Date,
): number {
  const lastPlannedTimes = new Map(plannedDoses.map(({ schedule, dueAt }) => [schedule.id, dueAt]));
  const unplannedDoses = schedules.flatMap((tracked) =>
    listNextDoses([tracked], lastPlannedTimes.get(tracked.schedule.id) ?? now),
  );
  return Math.min(...unplannedDoses.map(({ dueAt }) => dueAt.getTime()));
}
