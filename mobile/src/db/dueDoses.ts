import { and, between, desc, eq, inArray, lt, ne, sql } from 'drizzle-orm';
import { addDays, toLocalDate, type LocalDate, type RecordedDateTime } from '@/core/calendar';
import { calculateDoseRatio, type DoseAmount } from '@/core/doseUnits';
import {
  findPreselectedDose,
  getLookbackDate,
  listDismissedSchedules,
  listNextDoses,
  listOpenDoses,
  selectDueDoses,
  sortByDistance,
  type DueDoses,
  type ScheduledDose,
  type TrackedSchedule,
} from '@/core/dueDoses';
import { INTERVAL_DAYS_RANGE } from '@/core/limits';
import type { DoseLog } from '@/core/model';
import { getOccurrence } from '@/core/occurrences';
import type { ScheduleDetails } from '@/core/scheduleDetails';
import { cacheStatement, combineUndoWrites, type Database, type UndoWrite } from './database';
import { saveRow } from './rows';
import { findSchedule, listActiveSchedules } from './schedules';
import { doseLogs, schedules as schedulesTable } from './schema';

export interface OccurrenceChoices {
  /** The open doses of the 30 days up to `takenAt` and each schedule's next one, nearest first. */
  openDoses: ScheduledDose[];
  /** `null` means an extra dose. */
  preselectedDose: ScheduledDose | null;
}

interface OccurrenceChoicesQuery {
  compoundId: string;
  takenAt: Date;
  /** The log being edited, whose own occurrence counts as open. */
  editedLogId?: string;
}

interface ClearedDatesQuery {
  today: LocalDate;
  toDate?: LocalDate;
  excludedLogId?: string;
}

/** The active schedules, with everything cleared from their lookback dates on. */
export function listTrackedSchedules(
  database: Database,
  today: LocalDate,
  compoundId?: string,
): TrackedSchedule[] {
  return attachClearedDates(database, listActiveSchedules(database, compoundId), { today });
}

export function readDueDoses(database: Database, now: Date): DueDoses {
  return selectDueDoses(listTrackedSchedules(database, toLocalDate(now)), now);
}

/** Stops counting the earlier overdue doses. It writes no logs. */
export function dismissEarlierDoses(database: Database, now: Date): UndoWrite {
  const schedules = listTrackedSchedules(database, toLocalDate(now));
  return combineUndoWrites(
    listDismissedSchedules(schedules, now).map((schedule) =>
      saveRow(database, schedulesTable, schedule),
    ),
  );
}

/** What the "Counts as" row of Log Dose offers for a dose of `compoundId` at `takenAt`. */
export function readOccurrenceChoices(
  database: Database,
  { compoundId, takenAt, editedLogId }: OccurrenceChoicesQuery,
): OccurrenceChoices {
  const today = toLocalDate(takenAt);
  const toDate = addDays(today, INTERVAL_DAYS_RANGE.max);
  const schedules = attachClearedDates(database, listActiveSchedules(database, compoundId), {
    today,
    toDate,
    excludedLogId: editedLogId,
  });
  const passedDoses = schedules
    .flatMap((tracked) =>
      listOpenDoses([tracked], {
        fromDate: getLookbackDate(tracked.schedule, today),
        toDate: today,
      }),
    )
    .filter(({ dueAt }) => dueAt <= takenAt);
  const nextDoses = listNextDoses(schedules, takenAt).filter(({ date }) => date <= toDate);
  return {
    openDoses: sortByDistance([...passedDoses, ...nextDoses], takenAt),
    preselectedDose: findPreselectedDose(schedules, takenAt),
  };
}

/** Resolves a log's link, whether or not it is open. `null` when the schedule was deleted. */
export function findScheduledDose(
  database: Database,
  { scheduleId, scheduledDate }: { scheduleId: string; scheduledDate: LocalDate },
): ScheduledDose | null {
  const details = findSchedule(database, scheduleId);
  if (details === null) return null;
  const { schedule, titrationSteps, compound } = details;
  return { ...getOccurrence(schedule, titrationSteps, scheduledDate), schedule, compound };
}

const getLastTakenStatement = cacheStatement((database) =>
  database
    .select({ amount: doseLogs.amount, unit: doseLogs.unit })
    .from(doseLogs)
    .where(
      and(
        eq(doseLogs.scheduleId, sql.placeholder('scheduleId')),
        lt(doseLogs.scheduledDate, sql.placeholder('date')),
        eq(doseLogs.status, 'taken'),
      ),
    )
    .orderBy(desc(doseLogs.scheduledDate))
    .limit(1)
    .prepare(),
);

/** The schedule's last taken dose before `dose`, which the "New step" notice compares with. */
export function findLastTakenAmount(
  database: Database,
  { schedule, date }: ScheduledDose,
): Pick<DoseLog, 'amount' | 'unit'> | null {
  return getLastTakenStatement(database).all({ scheduleId: schedule.id, date })[0] ?? null;
}

/** The schedule's last taken amount when it differs from that of `dose`. */
export function findPreviousStep(database: Database, dose: ScheduledDose): DoseAmount | null {
  const lastTaken = findLastTakenAmount(database, dose);
  if (lastTaken === null) return null;
  const ratio = calculateDoseRatio({ amount: dose.amount, unit: dose.compound.unit }, lastTaken);
  // Amounts whose units do not convert, such as mg and mL, cannot be compared.
  return ratio === null || ratio === 1 ? null : lastTaken;
}

const LAST_DATE = '9999-12-31';

type ClearedDateRow = [scheduleId: string, date: LocalDate, takenAt: RecordedDateTime];

const getClearedDatesStatement = cacheStatement((database) => {
  const { id, scheduleId, scheduledDate, takenAt } = doseLogs;
  return database
    .select({ scheduleId, scheduledDate, takenAt })
    .from(doseLogs)
    .where(
      and(
        inArray(scheduleId, sql`(SELECT value FROM json_each(${sql.placeholder('scheduleIds')}))`),
        between(scheduledDate, sql.placeholder('fromDate'), sql.placeholder('toDate')),
        ne(id, sql.placeholder('excludedLogId')),
      ),
    )
    .prepare();
});

/** Runs one statement for any number of schedules. */
function attachClearedDates(
  database: Database,
  schedules: ScheduleDetails[],
  { today, toDate = LAST_DATE, excludedLogId = '' }: ClearedDatesQuery,
): TrackedSchedule[] {
  const [fromDate] = schedules.map(({ schedule }) => getLookbackDate(schedule, today)).sort();
  if (fromDate === undefined) return [];
  const scheduleIds = JSON.stringify(schedules.map(({ schedule }) => schedule.id));
  const parameters = { scheduleIds, fromDate, toDate, excludedLogId };
  // `values` skips Drizzle's mapping of each row, which takes longer than the query.
  const rows = getClearedDatesStatement(database).values(parameters) as ClearedDateRow[];

  const datesById = new Map(
    schedules.map(({ schedule }) => [schedule.id, new Map<LocalDate, RecordedDateTime>()]),
  );
  for (const [scheduleId, date, takenAt] of rows) datesById.get(scheduleId)?.set(date, takenAt);
  return schedules.map((details) => ({
    ...details,
    clearedDates: datesById.get(details.schedule.id) ?? new Map(),
  }));
}
