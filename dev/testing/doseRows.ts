import type { Compound, DoseLog, Schedule, TitrationStep, Vial } from '@/core/model';
import type { Database } from '@/db/database';
import { insertRows } from '@/db/rows';
import { compounds, doseLogs, schedules, titrationSteps, vials } from '@/db/schema';
import { buildCompound } from './builders';

export interface DoseRows {
  /** Defaults to `buildCompound()`. */
  compounds?: Compound[];
  schedules?: Schedule[];
  titrationSteps?: TitrationStep[];
  vials?: Vial[];
  doseLogs?: DoseLog[];
}

export function insertDoseRows(database: Database, rows: DoseRows): void {
  insertRows(database, compounds, rows.compounds ?? [buildCompound()]);
  insertRows(database, schedules, rows.schedules ?? []);
  insertRows(database, titrationSteps, rows.titrationSteps ?? []);
  insertRows(database, vials, rows.vials ?? []);
  insertRows(database, doseLogs, rows.doseLogs ?? []);
}

/** Oldest first. */
export function listDoseLogs(database: Database): DoseLog[] {
  return database.select().from(doseLogs).orderBy(doseLogs.takenAt).all();
}
