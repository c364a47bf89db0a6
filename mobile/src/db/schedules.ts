import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { ScheduleDetails } from '@/core/scheduleDetails';
import type { Database } from './database';
import { compounds, schedules, titrationSteps } from './schema';

/** Every schedule, including paused ones and those of archived compounds. */
export function listSchedules(database: Database): ScheduleDetails[] {
  return selectSchedules(database, undefined);
}

/** The schedules that produce due doses and reminders: not paused, compound not archived. */
export function listActiveSchedules(database: Database): ScheduleDetails[] {
  return selectSchedules(database, and(eq(schedules.active, true), eq(compounds.archived, false)));
}

export function listCompoundSchedules(database: Database, compoundId: string): ScheduleDetails[] {
  return selectSchedules(database, eq(schedules.compoundId, compoundId));
}

export function findSchedule(database: Database, id: string): ScheduleDetails | null {
  return selectSchedules(database, eq(schedules.id, id))[0] ?? null;
}

/** Runs two statements for any number of schedules, which it orders by time of day. */
function selectSchedules(database: Database, condition: SQL | undefined): ScheduleDetails[] {
  const rows = database
    .select({ schedule: schedules, compound: compounds })
    .from(schedules)
    .innerJoin(compounds, eq(compounds.id, schedules.compoundId))
    .where(condition)
    .orderBy(schedules.timeOfDay, compounds.name, schedules.id)
    .all();
  const steps = database
    .select(getTableColumns(titrationSteps))
    .from(titrationSteps)
    .innerJoin(schedules, eq(schedules.id, titrationSteps.scheduleId))
    .innerJoin(compounds, eq(compounds.id, schedules.compoundId))
    .where(condition)
    .orderBy(titrationSteps.fromDate)
    .all();
  return rows.map((row) => ({
    ...row,
    titrationSteps: steps.filter((step) => step.scheduleId === row.schedule.id),
  }));
}
