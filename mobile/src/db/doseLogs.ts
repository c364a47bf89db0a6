import { and, desc, eq, gte, lte, ne, sql, type SQL } from 'drizzle-orm';
import { toRecordedDateTime, type LocalDate } from '@/core/calendar';
import type { Compound, DoseLog } from '@/core/model';
import { cacheStatement, type Database, type UndoWrite } from './database';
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

function selectNewestLogs(database: Database, condition: SQL | undefined, limit: number) {
  return database
    .select()
    .from(doseLogs)
    .where(condition)
    .orderBy(desc(doseLogs.takenAt), desc(doseLogs.id))
    .limit(limit);
}

export function findDoseLog(database: Database, id: string): DoseLog | null {
  return findRow(database, doseLogs, id);
}

export function findOccurrenceLog(database: Database, link: OccurrenceLink): DoseLog | null {
  const condition = and(
    eq(doseLogs.scheduleId, link.scheduleId),
    eq(doseLogs.scheduledDate, link.scheduledDate),
  );
  return selectNewestLogs(database, condition, 1).all()[0] ?? null;
}

/** The latest taken dose of `compoundId`, or of any compound when it is omitted. */
export function findLatestDose(database: Database, compoundId?: string): DoseLog | null {
  const isOfCompound = compoundId === undefined ? undefined : eq(doseLogs.compoundId, compoundId);
  return selectNewestLogs(database, and(isTaken, isOfCompound), 1).all()[0] ?? null;
}

const getPreviousDoseStatement = cacheStatement((database) => {
  const condition = and(
    isTaken,
    eq(doseLogs.compoundId, sql.placeholder('compoundId')),
    lte(doseLogs.takenAt, sql.placeholder('takenAt')),
    ne(doseLogs.id, sql.placeholder('id')),
  );
  return selectNewestLogs(database, condition, 1).prepare();
});

/** The last other taken dose of the same compound, up to the time of `dose`. */
export function findPreviousDose(
  database: Database,
  dose: Pick<DoseLog, 'id' | 'compoundId' | 'takenAt'>,
): DoseLog | null {
  return getPreviousDoseStatement(database).all(dose)[0] ?? null;
}

/** A compound's taken and skipped logs, newest first. A `fromDate` of `null` sets no bound. */
export function listRecentDoseLogs(
  database: Database,
  compoundId: string,
  { fromDate, limit }: { fromDate: LocalDate | null; limit: number },
): DoseLog[] {
  const isInRange = fromDate === null ? undefined : gte(doseLogs.takenAt, fromDate);
  return selectNewestLogs(
    database,
    and(eq(doseLogs.compoundId, compoundId), isInRange),
    limit,
  ).all();
}

export function listDoseLogIds(database: Database, condition: SQL): string[] {
  const rows = database.select({ id: doseLogs.id }).from(doseLogs).where(condition).all();
  return rows.map((row) => row.id);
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
