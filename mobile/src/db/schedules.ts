import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { ScheduleDetails } from '@/core/scheduleDetails';
import { cacheStatement, type Database } from './database';
import { compounds, schedules, titrationSteps } from './schema';

type SelectSchedules = (database: Database, values?: Record<string, string>) => ScheduleDetails[];

const isActive = and(eq(schedules.active, true), eq(compounds.archived, false));
const isOfCompound = eq(schedules.compoundId, sql.placeholder('compoundId'));

const selectAll = defineScheduleQuery(undefined);
const selectActive = defineScheduleQuery(isActive);
const selectByCompound = defineScheduleQuery(isOfCompound);
const selectActiveByCompound = defineScheduleQuery(and(isActive, isOfCompound));
const selectById = defineScheduleQuery(eq(schedules.id, sql.placeholder('id')));

/** Every schedule, including paused ones and those of archived compounds. */
export function listSchedules(database: Database): ScheduleDetails[] {
  return selectAll(database);
}

/** The schedules that produce due doses and reminders: not paused, compound not archived. */
export function listActiveSchedules(database: Database, compoundId?: string): ScheduleDetails[] {
  if (compoundId === undefined) return selectActive(database);
  return selectActiveByCompound(database, { compoundId });
}

export function listCompoundSchedules(database: Database, compoundId: string): ScheduleDetails[] {
  return selectByCompound(database, { compoundId });
}

export function findSchedule(database: Database, id: string): ScheduleDetails | null {
  return selectById(database, { id })[0] ?? null;
}

/** The query runs two statements for any number of schedules, which it orders by time of day. */
function defineScheduleQuery(condition: SQL | undefined): SelectSchedules {
  const getScheduleStatement = cacheStatement((database) =>
    database
      .select({ schedule: schedules, compound: compounds })
      .from(schedules)
      .innerJoin(compounds, eq(compounds.id, schedules.compoundId))
      .where(condition)
      .orderBy(schedules.timeOfDay, compounds.name, schedules.id)
      .prepare(),
  );
  const getStepStatement = cacheStatement((database) =>
    database
      .select(getTableColumns(titrationSteps))
      .from(titrationSteps)
      .innerJoin(schedules, eq(schedules.id, titrationSteps.scheduleId))
      .innerJoin(compounds, eq(compounds.id, schedules.compoundId))
      .where(condition)
      .orderBy(titrationSteps.fromDate)
      .prepare(),
  );
  return (database, values) => {
    const rows = getScheduleStatement(database).all(values);
    const steps = getStepStatement(database).all(values);
    return rows.map((row) => ({
      ...row,
      titrationSteps: steps.filter((step) => step.scheduleId === row.schedule.id),
    }));
  };
}
