import { between, eq } from 'drizzle-orm';
import type { DateRange, LocalDate } from '@/core/calendar';
import type { CheckIn } from '@/core/model';
import type { Database, UndoWrite } from './database';
import { deleteRow, saveRow } from './rows';
import { checkIns } from './schema';

export function findCheckIn(database: Database, day: LocalDate): CheckIn | null {
  return database.select().from(checkIns).where(eq(checkIns.day, day)).all()[0] ?? null;
}

/** Oldest first. */
export function listCheckIns(database: Database, { fromDate, toDate }: DateRange): CheckIn[] {
  return database
    .select()
    .from(checkIns)
    .where(between(checkIns.day, fromDate, toDate))
    .orderBy(checkIns.day)
    .all();
}

export function findFirstCheckInDay(database: Database): LocalDate | null {
  const query = database.select({ day: checkIns.day }).from(checkIns).orderBy(checkIns.day);
  return query.limit(1).all()[0]?.day ?? null;
}

/** Replaces the check-in of the same day, which keeps its `id`. */
export function saveCheckIn(database: Database, checkIn: CheckIn): UndoWrite {
  const id = findCheckIn(database, checkIn.day)?.id ?? checkIn.id;
  return saveRow(database, checkIns, { ...checkIn, id });
}

export function deleteCheckIn(database: Database, id: string): UndoWrite {
  return deleteRow(database, checkIns, id);
}
