import { and, between, eq, gte, inArray, lt, notExists, or, sql } from 'drizzle-orm';
import {
  addDays,
  toLocalDate,
  toRecordedDateTime,
  type DateRange,
  type RecordedDateTime,
} from '@/core/calendar';
import { getWeekRange, listDayDoses, type CompoundDoseLog, type DayDoses } from '@/core/dayDoses';
import type { DoseAmount } from '@/core/doseUnits';
import {
  findNearestDose,
  listNextDoses,
  selectDueDoses,
  type ScheduledDose,
  type TrackedSchedule,
} from '@/core/dueDoses';
import type { Compound } from '@/core/model';
import { isRecentDose } from '@/core/recentDose';
import { getZoneAges, type ZoneAges } from '@/core/siteRotation';
import { suggestSiteZones } from '@/core/siteSuggestion';
import type { SiteZone } from '@/core/siteZones';
import { listCompounds } from './compounds';
import { cacheStatement, type Database } from './database';
import { findLatestDose } from './doseLogs';
import { findPreviousStep, listTrackedSchedules } from './dueDoses';
import { compounds, doseLogs, schedules } from './schema';
import { readSettings } from './settings';
import { listLatestSiteDoses } from './siteUsage';

export interface TodayDose extends ScheduledDose {
  suggestedZone: SiteZone | null;
  /** The schedule's last taken amount when it differs from this dose's: a new step. */
  previousStep: DoseAmount | null;
  /** For a due dose, when the compound was last taken, if that is recent. */
  recentDoseAt: RecordedDateTime | null;
}

/** A dose of another day has no suggestion and no step comparison. */
export type ShownDose = ScheduledDose & Partial<TodayDose>;

export interface TodayOverview {
  hasCompounds: boolean;
  /** True when a dose that is still to come has reminders on. */
  hasReminders: boolean;
  /** The dose nearest to `now` comes first; the others follow by time. */
  dueDoses: TodayDose[];
  earlierDoseCount: number;
  /** When nothing is due, the doses of the next day that has any. */
  nextDoses: TodayDose[];
  week: DayDoses[];
  zoneAges: ZoneAges;
  /** Compounds with neither a schedule nor a log. One taken as needed leaves with its first log. */
  unusedCompounds: Compound[];
}

export function readTodayOverview(database: Database, now: Date): TodayOverview {
  const today = toLocalDate(now);
  const range = getWeekRange(today);
  const trackedSchedules = listTrackedSchedules(database, today);
  const allCompounds = listCompounds(database);
  const siteDoses = listLatestSiteDoses(database);

  const { currentDoses, earlierDoses } = selectDueDoses(trackedSchedules, now);
  const nextDoses = listNextDoses(trackedSchedules, now);
  const nearestDose = findNearestDose(currentDoses, now);
  const shownDoses = nearestDose
    ? [nearestDose, ...currentDoses.filter((dose) => dose !== nearestDose)]
    : nextDoses.filter(({ date }) => date === nextDoses[0]?.date);
  const suggestedZones = suggestSiteZones(
    shownDoses.map(({ compound }) => compound.rotationZones),
    siteDoses,
  );
  const todayDoses = shownDoses.map((dose, index) => ({
    ...dose,
    suggestedZone: suggestedZones[index] ?? null,
    previousStep: findPreviousStep(database, dose),
    recentDoseAt: nearestDose && findRecentDoseTime(database, dose, { trackedSchedules, now }),
  }));

  return {
    hasCompounds: allCompounds.some(({ archived }) => !archived),
    hasReminders: nextDoses.some(({ schedule }) => schedule.remindersOn),
    dueDoses: nearestDose ? todayDoses : [],
    earlierDoseCount: earlierDoses.length,
    nextDoses: nearestDose ? [] : todayDoses,
    week: listDayDoses(trackedSchedules, listRangeLogs(database, range, allCompounds), {
      range,
      now,
    }),
    zoneAges: getZoneAges(siteDoses, {
      takenAt: toRecordedDateTime(now),
      rotationDays: readSettings(database).rotationDays,
    }),
    unusedCompounds: getUnusedCompoundsStatement(database).all(),
  };
}

function findRecentDoseTime(
  database: Database,
  { compound, dueAt }: ScheduledDose,
  { trackedSchedules, now }: { trackedSchedules: TrackedSchedule[]; now: Date },
): RecordedDateTime | null {
  const latestDose = findLatestDose(database, compound.id);
  const compoundSchedules = trackedSchedules.filter(
    (tracked) => tracked.compound.id === compound.id,
  );
  const isRecent =
    latestDose && isRecentDose(latestDose, { schedules: compoundSchedules, takenAt: now, dueAt });
  return isRecent ? latestDose.takenAt : null;
}

const getRangeLogsStatement = cacheStatement((database) => {
  const fromDate = sql.placeholder('fromDate');
  const isRecordedInRange = and(
    gte(doseLogs.takenAt, fromDate),
    lt(doseLogs.takenAt, sql.placeholder('followingDate')),
  );
  const isScheduledInRange = and(
    // Naming the schedules lets SQLite use the occurrence index.
    inArray(doseLogs.scheduleId, database.select({ id: schedules.id }).from(schedules)),
    between(doseLogs.scheduledDate, fromDate, sql.placeholder('toDate')),
  );
  return database
    .select()
    .from(doseLogs)
    .where(or(isRecordedInRange, isScheduledInRange))
    .prepare();
});

/** The logs recorded in `range` and those that clear an occurrence in it, oldest first. */
function listRangeLogs(
  database: Database,
  { fromDate, toDate }: DateRange,
  allCompounds: Compound[],
): CompoundDoseLog[] {
  const compoundsById = new Map(allCompounds.map((compound) => [compound.id, compound]));
  return getRangeLogsStatement(database)
    .all({ fromDate, toDate, followingDate: addDays(toDate, 1) })
    .sort((first, second) => (first.takenAt < second.takenAt ? -1 : 1))
    .flatMap((doseLog) => {
      const compound = compoundsById.get(doseLog.compoundId);
      return compound ? { doseLog, compound } : [];
    });
}

const getUnusedCompoundsStatement = cacheStatement((database) => {
  const hasNoRowsIn = (table: typeof schedules | typeof doseLogs) =>
    notExists(
      database.select({ id: table.id }).from(table).where(eq(table.compoundId, compounds.id)),
    );
  return database
    .select()
    .from(compounds)
    .where(and(eq(compounds.archived, false), hasNoRowsIn(schedules), hasNoRowsIn(doseLogs)))
    .orderBy(compounds.createdAt)
    .prepare();
});
