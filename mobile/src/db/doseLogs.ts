import { and, desc, eq, gte, lte, ne, type SQL } from 'drizzle-orm';
import { toRecordedDateTime, type LocalDate } from '@/core/calendar';
import type { Compound, DoseLog } from '@/core/model';
import type { Database, UndoWrite } from './database';
import { deleteRow, findRow, saveRow } from './rows';
import { doseLogs } from './schema';

/** Identifies the occurrence that a log clears. */
export interface OccurrenceLink {
  scheduleId: string;
  scheduledDate: LocalDate;
}

export interface OccurrenceSkip {
  /** The id of the new log. */
  id: string;
  compound: Pick<Compound, 'id' | 'unit'>;
  scheduleId: string;
  occurrence: { date: LocalDate; dueAt: Date; amount: number };
  now: Date;
}

const isTaken = eq(doseLogs.status, 'taken');

function listNewestLogs(database: Database, condition: SQL | undefined, limit: number): DoseLog[] {
  return database
    .select()
    .from(doseLogs)
    .where(condition)
    .orderBy(desc(doseLogs.takenAt), desc(doseLogs.id))
    .limit(limit)
    .all();
}

export function findDoseLog(database: Database, id: string): DoseLog | null {
  return findRow(database, doseLogs, id);
}

export function findOccurrenceLog(database: Database, link: OccurrenceLink): DoseLog | null {
  const condition = and(
    eq(doseLogs.scheduleId, link.scheduleId),
    eq(doseLogs.scheduledDate, link.scheduledDate),
  );
  return listNewestLogs(database, condition, 1)[0] ?? null;
}

/** The latest taken dose of `compoundId`, or of any compound when it is omitted. */
export function findLatestDose(database: Database, compoundId?: string): DoseLog | null {
  const isOfCompound = compoundId === undefined ? undefined : eq(doseLogs.compoundId, compoundId);
  return listNewestLogs(database, and(isTaken, isOfCompound), 1)[0] ?? null;
}

/** The last other taken dose of the same compound, up to the time of `dose`. */
export function findPreviousDose(
  database: Database,
  dose: Pick<DoseLog, 'id' | 'compoundId' | 'takenAt'>,
): DoseLog | null {
  const condition = and(
    isTaken,
    eq(doseLogs.compoundId, dose.compoundId),
    lte(doseLogs.takenAt, dose.takenAt),
    ne(doseLogs.id, dose.id),
  );
  return listNewestLogs(database, condition, 1)[0] ?? null;
}

/** A compound's taken and skipped logs, newest first. A `fromDate` of `null` sets no bound. */
export function listRecentDoseLogs(
  database: Database,
  compoundId: string,
  { fromDate, limit }: { fromDate: LocalDate | null; limit: number },
): DoseLog[] {
  const isInRange = fromDate === null ? undefined : gte(doseLogs.takenAt, fromDate);
  return listNewestLogs(database, and(eq(doseLogs.compoundId, compoundId), isInRange), limit);
}

/** Inserts or updates `doseLog`. Throws when another log already clears its occurrence. */
export function saveDoseLog(database: Database, doseLog: DoseLog): UndoWrite {
  return saveRow(database, doseLogs, doseLog);
}

export function deleteDoseLog(database: Database, id: string): UndoWrite {
  return deleteRow(database, doseLogs, id);
}

/** The log is dated when the occurrence was due, or `now` if that is earlier. */
export function skipOccurrence(
  database: Database,
  { id, compound, scheduleId, occurrence, now }: OccurrenceSkip,
): UndoWrite {
  return saveDoseLog(database, {
    id,
    compoundId: compound.id,
    vialId: null,
    scheduleId,
    scheduledDate: occurrence.date,
    amount: occurrence.amount,
    unit: compound.unit,
    takenAt: toRecordedDateTime(occurrence.dueAt < now ? occurrence.dueAt : now),
    siteZone: null,
    note: '',
    status: 'skipped',
  });
}
