import { and, desc, eq, gte, inArray, isNotNull, isNull } from 'drizzle-orm';
import { addDays, type LocalDate } from '@/core/calendar';
import type { DoseLog, Schedule, TitrationStep } from '@/core/model';
import {
  getTrackingRestartDate,
  matchLogsToOccurrences,
  shouldRestartTracking,
  type ScheduleFields,
} from '@/core/scheduleTracking';
import { combineUndoWrites, type Database, type UndoWrite } from './database';
import { listDoseLogIds } from './doseLogs';
import { deleteRow, findRow, insertRows, saveRow } from './rows';
import { doseLogs, schedules, titrationSteps } from './schema';

export interface ScheduleDraft {
  schedule: ScheduleFields;
  titrationSteps: TitrationStep[];
}

/** The answer to the question about a new schedule's occurrences before today. */
export type TrackingStart = 'startDate' | 'today';

/** Also links the compound's unlinked logs that lie within 12 hours of an occurrence. */
export function createSchedule(
  database: Database,
  draft: ScheduleDraft,
  { trackingStart, today }: { trackingStart: TrackingStart; today: LocalDate },
): UndoWrite {
  const trackingStartDate = trackingStart === 'today' ? today : draft.schedule.startDate;
  const schedule = { ...draft.schedule, trackingStartDate };
  return combineUndoWrites([
    saveRow(database, schedules, schedule),
    replaceTitrationSteps(database, schedule.id, draft.titrationSteps),
    linkUnlinkedLogs(database, schedule),
  ]);
}

/** Changes no log. `trackingStartDate` moves when the edit would make past doses overdue. */
export function updateSchedule(
  database: Database,
  draft: ScheduleDraft,
  today: LocalDate,
): UndoWrite {
  return combineUndoWrites([
    updateScheduleFields(database, draft.schedule, today),
    replaceTitrationSteps(database, draft.schedule.id, draft.titrationSteps),
  ]);
}

export function setScheduleActive(
  database: Database,
  id: string,
  { active, today }: { active: boolean; today: LocalDate },
): UndoWrite {
  return updateScheduleFields(database, { ...readSchedule(database, id), active }, today);
}

/** The schedule's logs are kept without a schedule. The undo links them again. */
export function deleteSchedule(database: Database, id: string): UndoWrite {
  const logIds = listDoseLogIds(database, eq(doseLogs.scheduleId, id));
  const relinkLogs: UndoWrite = (undoDatabase) => {
    // The foreign key leaves `scheduledDate`. A log that was edited since then stays as edited.
    const isUnchanged = and(isNull(doseLogs.scheduleId), isNotNull(doseLogs.scheduledDate));
    undoDatabase
      .update(doseLogs)
      .set({ scheduleId: id })
      .where(and(inArray(doseLogs.id, logIds), isUnchanged))
      .run();
  };
  return combineUndoWrites([
    relinkLogs,
    replaceTitrationSteps(database, id, []),
    deleteRow(database, schedules, id),
  ]);
}

function readSchedule(database: Database, id: string): Schedule {
  const schedule = findRow(database, schedules, id);
  if (schedule === null) throw new Error(`No schedule has the id ${id}`);
  return schedule;
}

function updateScheduleFields(
  database: Database,
  fields: ScheduleFields,
  today: LocalDate,
): UndoWrite {
  const previous = readSchedule(database, fields.id);
  const trackingStartDate = shouldRestartTracking(previous, fields, today)
    ? getTrackingRestartDate(fields, findLatestTakenLog(database, fields.id), today)
    : previous.trackingStartDate;
  return saveRow(database, schedules, { ...fields, trackingStartDate });
}

function findLatestTakenLog(database: Database, scheduleId: string): DoseLog | null {
  const [log] = database
    .select()
    .from(doseLogs)
    .where(and(eq(doseLogs.scheduleId, scheduleId), eq(doseLogs.status, 'taken')))
    .orderBy(desc(doseLogs.scheduledDate))
    .limit(1)
    .all();
  return log ?? null;
}

function replaceTitrationSteps(
  database: Database,
  scheduleId: string,
  steps: TitrationStep[],
): UndoWrite {
  const isOfSchedule = eq(titrationSteps.scheduleId, scheduleId);
  const previousSteps = database.select().from(titrationSteps).where(isOfSchedule).all();
  database.delete(titrationSteps).where(isOfSchedule).run();
  insertRows(database, titrationSteps, steps);
  return (undoDatabase) => replaceTitrationSteps(undoDatabase, scheduleId, previousSteps);
}

function linkUnlinkedLogs(database: Database, schedule: Schedule): UndoWrite {
  const unlinkedLogs = database
    .select({ id: doseLogs.id, takenAt: doseLogs.takenAt, status: doseLogs.status })
    .from(doseLogs)
    .where(
      and(
        eq(doseLogs.compoundId, schedule.compoundId),
        // Two days cover the 12 hours and a log that was recorded in another time zone.
        gte(doseLogs.takenAt, addDays(schedule.startDate, -2)),
        isNull(doseLogs.scheduleId),
      ),
    )
    .all();
  for (const { logId, scheduledDate } of matchLogsToOccurrences(schedule, unlinkedLogs)) {
    database
      .update(doseLogs)
      .set({ scheduleId: schedule.id, scheduledDate })
      .where(eq(doseLogs.id, logId))
      .run();
  }
  return (undoDatabase) => {
    undoDatabase
      .update(doseLogs)
      .set({ scheduleId: null, scheduledDate: null })
      .where(eq(doseLogs.scheduleId, schedule.id))
      .run();
  };
}
