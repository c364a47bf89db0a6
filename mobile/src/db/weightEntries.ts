import { and, asc, desc, gte, type SQL } from 'drizzle-orm';
import type { LocalDate } from '@/core/calendar';
import type { WeightEntry } from '@/core/model';
import type { Database, UndoWrite } from './database';
import { isBeforeCursor, type Page } from './paging';
import { deleteRow, findRow, saveRow } from './rows';
import { weightEntries } from './schema';

export type WeightCursor = Pick<WeightEntry, 'measuredAt' | 'id'>;

export interface WeightListItem {
  entry: WeightEntry;
  /** `null` for the oldest entry on or after the history start date. */
  previousEntry: WeightEntry | null;
}

const WEIGHT_PAGE_SIZE = 40;

const { measuredAt, id } = weightEntries;

export function findWeightEntry(database: Database, entryId: string): WeightEntry | null {
  return findRow(database, weightEntries, entryId);
}

export function saveWeightEntry(database: Database, entry: WeightEntry): UndoWrite {
  return saveRow(database, weightEntries, entry);
}

export function deleteWeightEntry(database: Database, entryId: string): UndoWrite {
  return deleteRow(database, weightEntries, entryId);
}

function isInHistory(startDate: LocalDate | null): SQL | undefined {
  return startDate === null ? undefined : gte(measuredAt, startDate);
}

function listNewestFirst(database: Database, where: SQL | undefined, limit: number): WeightEntry[] {
  return database
    .select()
    .from(weightEntries)
    .where(where)
    .orderBy(desc(measuredAt), desc(id))
    .limit(limit)
    .all();
}

/** With `startDate`, an entry from before that date is not returned. */
export function findLatestWeightEntry(
  database: Database,
  startDate: LocalDate | null = null,
): WeightEntry | null {
  return listNewestFirst(database, isInHistory(startDate), 1)[0] ?? null;
}

export function findEarliestWeightEntry(
  database: Database,
  startDate: LocalDate | null = null,
): WeightEntry | null {
  const [entry] = database
    .select()
    .from(weightEntries)
    .where(isInHistory(startDate))
    .orderBy(asc(measuredAt), asc(id))
    .limit(1)
    .all();
  return entry ?? null;
}

/** Newest first. `cursor` is the previous page's `nextCursor`, or `null` for the first page. */
export function readWeightPage(
  database: Database,
  { startDate, cursor }: { startDate: LocalDate | null; cursor: WeightCursor | null },
): Page<WeightListItem, WeightCursor> {
  const where = and(
    cursor ? isBeforeCursor([measuredAt, id], [cursor.measuredAt, cursor.id]) : undefined,
    isInHistory(startDate),
  );
  // The extra row is the last item's previous entry, and shows that another page exists.
  const entries = listNewestFirst(database, where, WEIGHT_PAGE_SIZE + 1);
  const items = entries
    .slice(0, WEIGHT_PAGE_SIZE)
    .map((entry, index) => ({ entry, previousEntry: entries[index + 1] ?? null }));
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem?.previousEntry ? lastItem.entry : null };
}
