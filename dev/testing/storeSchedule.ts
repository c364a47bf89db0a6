import type { Compound, Schedule } from '@/core/model';
import type { Database } from '@/db/database';
import { saveRow } from '@/db/rows';
import { compounds, schedules } from '@/db/schema';
import { buildCompound, buildSchedule } from './builders';

/** Stores a schedule and its compound, with the builders' defaults. */
export function storeSchedule(
  database: Database,
  scheduleOverrides: Partial<Schedule> = {},
  compoundOverrides: Partial<Compound> = {},
): void {
  const compound = buildCompound(compoundOverrides);
  saveRow(database, compounds, compound);
  saveRow(database, schedules, buildSchedule({ ...scheduleOverrides, compoundId: compound.id }));
}
