import { eq, sql } from 'drizzle-orm';
import { getRecordedDate, type LocalDate } from '@/core/calendar';
import type { Compound } from '@/core/model';
import { cacheStatement, combineUndoWrites, type Database, type UndoWrite } from './database';
import { deleteRow, findRow, saveRow } from './rows';
import { listCompoundSchedules } from './schedules';
import { deleteSchedule } from './scheduleWrites';
import { compounds, doseLogs, schedules, vials } from './schema';

const getCompoundsStatement = cacheStatement((database) =>
  database
    .select()
    .from(compounds)
    .orderBy(sql`${compounds.name} COLLATE NOCASE`, compounds.id)
    .prepare(),
);

/** Every compound, archived ones included, ordered by name. */
export function listCompounds(database: Database): Compound[] {
  return getCompoundsStatement(database).all();
}

export function listUnarchivedCompounds(database: Database): Compound[] {
  return listCompounds(database).filter(({ archived }) => !archived);
}

export function findCompound(database: Database, id: string): Compound | null {
  return findRow(database, compounds, id);
}

/** `null` when the compound has no taken or skipped dose. */
export function findFirstLogDate(database: Database, compoundId: string): LocalDate | null {
  const [log] = database
    .select({ takenAt: doseLogs.takenAt })
    .from(doseLogs)
    .where(eq(doseLogs.compoundId, compoundId))
    .orderBy(doseLogs.takenAt)
    .limit(1)
    .all();
  return log ? getRecordedDate(log.takenAt) : null;
}

/** A schedule's amounts are in the compound's unit, so a new unit would rescale all of them. */
export function isUnitLocked(database: Database, compoundId: string): boolean {
  return listCompoundSchedules(database, compoundId).length > 0;
}

/** Inserts or updates `compound`. Throws when it changes a locked unit. */
export function saveCompound(database: Database, compound: Compound): UndoWrite {
  const previous = findCompound(database, compound.id);
  if (previous !== null && previous.unit !== compound.unit && isUnitLocked(database, compound.id)) {
    throw new Error(
      `unit must stay ${previous.unit} while the compound has a schedule, received ${compound.unit}`,
    );
  }
  return saveRow(database, compounds, compound);
}

/** Archives a compound that has logs. Otherwise deletes it with its schedules and vials. */
export function deleteCompound(database: Database, compound: Compound): UndoWrite {
  if (findFirstLogDate(database, compound.id) !== null) {
    return saveRow(database, compounds, { ...compound, archived: true });
  }
  const vialRows = database.select().from(vials).where(eq(vials.compoundId, compound.id)).all();
  return combineUndoWrites([
    ...listCompoundSchedules(database, compound.id).map(({ schedule }) =>
      deleteSchedule(database, schedule.id),
    ),
    ...vialRows.map((vial) => deleteRow(database, vials, vial.id)),
    deleteRow(database, compounds, compound.id),
  ]);
}

/** Tracking restarts today, so that the time in the archive leaves no overdue doses. */
export function restoreCompound(
  database: Database,
  compound: Compound,
  today: LocalDate,
): UndoWrite {
  return combineUndoWrites([
    saveRow(database, compounds, { ...compound, archived: false }),
    ...listCompoundSchedules(database, compound.id)
      .filter(({ schedule }) => schedule.trackingStartDate < today)
      .map(({ schedule }) =>
        saveRow(database, schedules, { ...schedule, trackingStartDate: today }),
      ),
  ]);
}
