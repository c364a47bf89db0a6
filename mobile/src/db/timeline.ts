import { and, desc, eq, gte, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { LocalDate } from '@/core/calendar';
import type { CheckIn, Compound, DoseLog, LabResult, ProgressPhoto } from '@/core/model';
import { listCompounds } from './compounds';
import type { Database } from './database';
import { isBeforeCursor, type Page } from './paging';
import { checkIns, doseLogs, labResults, progressPhotos } from './schema';
import { readWeightPage, type WeightListItem } from './weightEntries';

export const TIMELINE_TYPES = ['dose', 'checkIn', 'weight', 'lab', 'photo'] as const;

export type TimelineType = (typeof TIMELINE_TYPES)[number];

/** Entries sort by `sortKey`, a recorded datetime or a date, and then by `id`. */
export interface TimelineCursor {
  sortKey: string;
  id: string;
}

export type TimelineEntry = TimelineCursor &
  (
    | { type: 'dose'; doseLog: DoseLog; compound: Compound }
    | { type: 'checkIn'; checkIn: CheckIn }
    | ({ type: 'weight' } & WeightListItem)
    | { type: 'lab'; labResult: LabResult }
    | { type: 'photo'; photo: ProgressPhoto }
  );

export interface TimelineFilter {
  types: readonly TimelineType[];
  /** Narrows the doses. */
  compoundId: string | null;
  startDate: LocalDate | null;
}

interface SourceQuery extends TimelineFilter {
  cursor: TimelineCursor | null;
}

const TIMELINE_PAGE_SIZE = 30;

/** One more than a page, which shows whether another page exists. */
const SOURCE_ROW_LIMIT = TIMELINE_PAGE_SIZE + 1;

function listNewestRows<Table extends SQLiteTable & { id: SQLiteColumn }>(
  database: Database,
  table: Table,
  sortColumn: SQLiteColumn,
  { startDate, cursor }: SourceQuery,
  condition?: SQL,
): Table['$inferSelect'][] {
  const where = and(
    condition,
    startDate ? gte(sortColumn, startDate) : undefined,
    cursor ? isBeforeCursor([sortColumn, table.id], [cursor.sortKey, cursor.id]) : undefined,
  );
  return database
    .select()
    .from(table)
    .where(where)
    .orderBy(desc(sortColumn), desc(table.id))
    .limit(SOURCE_ROW_LIMIT)
    .all();
}

/** Each source returns its newest entries after the cursor: over a page of them if it has that many. */
const SOURCES: Record<TimelineType, (database: Database, query: SourceQuery) => TimelineEntry[]> = {
  dose(database, query) {
    const isOfCompound = query.compoundId ? eq(doseLogs.compoundId, query.compoundId) : undefined;
    const compounds = new Map(listCompounds(database).map((compound) => [compound.id, compound]));
    return listNewestRows(database, doseLogs, doseLogs.takenAt, query, isOfCompound).map(
      (doseLog) => ({
        type: 'dose',
        sortKey: doseLog.takenAt,
        id: doseLog.id,
        doseLog,
        // A foreign key guarantees the compound.
        compound: compounds.get(doseLog.compoundId)!,
      }),
    );
  },
  checkIn: (database, query) =>
    listNewestRows(database, checkIns, checkIns.day, query).map((checkIn) => ({
      type: 'checkIn',
      sortKey: checkIn.day,
      id: checkIn.id,
      checkIn,
    })),
  weight: (database, { startDate, cursor }) =>
    readWeightPage(database, {
      startDate,
      cursor: cursor && { measuredAt: cursor.sortKey, id: cursor.id },
    }).items.map((item) => ({
      type: 'weight',
      sortKey: item.entry.measuredAt,
      id: item.entry.id,
      ...item,
    })),
  lab: (database, query) =>
    listNewestRows(database, labResults, labResults.drawnOn, query).map((labResult) => ({
      type: 'lab',
      sortKey: labResult.drawnOn,
      id: labResult.id,
      labResult,
    })),
  photo: (database, query) =>
    listNewestRows(database, progressPhotos, progressPhotos.takenAt, query).map((photo) => ({
      type: 'photo',
      sortKey: photo.takenAt,
      id: photo.id,
      photo,
    })),
};

/** Compares code units, as SQLite does. `localeCompare` would disagree with the cursor. */
function compareNewestFirst(first: TimelineCursor, second: TimelineCursor): number {
  if (first.sortKey !== second.sortKey) return first.sortKey < second.sortKey ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

/** Newest first. Entries that have only a date come last in their day. */
export function readTimelinePage(
  database: Database,
  filter: TimelineFilter,
  cursor: TimelineCursor | null,
): Page<TimelineEntry, TimelineCursor> {
  const entries = filter.types
    .flatMap((type) => SOURCES[type](database, { ...filter, cursor }))
    .sort(compareNewestFirst);
  const lastEntry = entries.length > TIMELINE_PAGE_SIZE ? entries[TIMELINE_PAGE_SIZE - 1] : null;
  return {
    items: entries.slice(0, TIMELINE_PAGE_SIZE),
    nextCursor: lastEntry ? { sortKey: lastEntry.sortKey, id: lastEntry.id } : null,
  };
}

/** Whether `filter.startDate` hides any entry that the rest of the filter selects. */
export function hasHiddenTimelineEntries(database: Database, filter: TimelineFilter): boolean {
  if (filter.startDate === null) return false;
  const query = { ...filter, startDate: null, cursor: { sortKey: filter.startDate, id: '' } };
  return filter.types.some((type) => SOURCES[type](database, query).length > 0);
}
