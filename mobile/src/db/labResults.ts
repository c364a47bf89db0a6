import { and, desc, getTableColumns, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { LocalDate } from '@/core/calendar';
import { normalizeMarker } from '@/core/labMarkers';
import type { DatedLabMeasurement } from '@/core/labTrend';
import type { LabResult } from '@/core/model';
import type { Database, UndoWrite } from './database';
import { isBeforeCursor, type Page } from './paging';
import { deleteRow, findRow, saveRow } from './rows';
import { labResults } from './schema';

/** A result has no time of day, so results of one date are in insertion order. */
export interface LabCursor {
  drawnOn: LocalDate;
  rowId: number;
}

export interface LabListItem {
  result: LabResult;
  /** The marker's previous result; `null` for its oldest on or after the history start date. */
  previousResult: LabResult | null;
}

interface LabRow {
  result: LabResult;
  rowId: number;
}

const LAB_PAGE_SIZE = 40;

const { marker: markerColumn, drawnOn, value, unit } = labResults;
const rowId = sql<number>`${labResults}.rowid`;

export function findLabResult(database: Database, resultId: string): LabResult | null {
  return findRow(database, labResults, resultId);
}

export function saveLabResult(database: Database, result: LabResult): UndoWrite {
  return saveRow(database, labResults, result);
}

export function deleteLabResult(database: Database, resultId: string): UndoWrite {
  return deleteRow(database, labResults, resultId);
}

/** Every stored spelling of every marker. SQLite's `lower` covers ASCII only, so callers group. */
function listMarkerSpellings(database: Database): string[] {
  const rows = database.selectDistinct({ marker: markerColumn }).from(labResults).all();
  return rows.map((row) => row.marker);
}

function isOfMarker(database: Database, marker: string): SQL {
  const spellings = listMarkerSpellings(database).filter(
    (spelling) => normalizeMarker(spelling) === normalizeMarker(marker),
  );
  return inArray(markerColumn, spellings);
}

function selectNewestFirst(database: Database, where: SQL | undefined) {
  return database
    .select({ result: getTableColumns(labResults), rowId })
    .from(labResults)
    .where(where)
    .orderBy(desc(drawnOn), desc(rowId));
}

function toListItem({ result }: LabRow, previousRow: LabRow | undefined): LabListItem {
  return { result, previousResult: previousRow?.result ?? null };
}

export function findLatestLabResult(
  database: Database,
  startDate: LocalDate | null = null,
): LabResult | null {
  const [row] = selectNewestFirst(database, gte(drawnOn, startDate ?? ''))
    .limit(1)
    .all();
  return row?.result ?? null;
}

/** Without `marker`, considers all markers. */
export function hasLabResultsBefore(database: Database, date: LocalDate, marker?: string): boolean {
  const markerCondition = marker === undefined ? undefined : isOfMarker(database, marker);
  const rows = selectNewestFirst(database, and(markerCondition, lt(drawnOn, date)))
    .limit(1)
    .all();
  return rows.length > 0;
}

/** The latest result of each marker, newest first. */
export function listLatestLabResults(
  database: Database,
  startDate: LocalDate | null,
): LabListItem[] {
  const isAmongLatestTwo = sql`${rowId} IN (
    SELECT latest.rowid
    FROM (SELECT DISTINCT marker FROM ${labResults}) AS spelling
    JOIN ${labResults} AS latest ON latest.rowid IN (
      SELECT rowid FROM ${labResults}
      WHERE marker = spelling.marker AND drawn_on >= ${startDate ?? ''}
      ORDER BY drawn_on DESC, rowid DESC
      LIMIT 2
    )
  )`;
  const itemsByMarker = new Map<string, LabListItem>();
  for (const { result } of selectNewestFirst(database, isAmongLatestTwo).all()) {
    const marker = normalizeMarker(result.marker);
    const item = itemsByMarker.get(marker);
    if (item) item.previousResult ??= result;
    else itemsByMarker.set(marker, { result, previousResult: null });
  }
  return [...itemsByMarker.values()];
}

/** Newest first. `cursor` is the previous page's `nextCursor`, or `null` for the first page. */
export function readLabPage(
  database: Database,
  marker: string,
  { startDate, cursor }: { startDate: LocalDate | null; cursor: LabCursor | null },
): Page<LabListItem, LabCursor> {
  const where = and(
    isOfMarker(database, marker),
    gte(drawnOn, startDate ?? ''),
    cursor ? isBeforeCursor([drawnOn, rowId], [cursor.drawnOn, cursor.rowId]) : undefined,
  );
  // The extra row is the last item's previous result, and shows that another page exists.
  const rows = selectNewestFirst(database, where)
    .limit(LAB_PAGE_SIZE + 1)
    .all();
  const lastRow = rows.length > LAB_PAGE_SIZE ? rows[LAB_PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, LAB_PAGE_SIZE).map((row, index) => toListItem(row, rows[index + 1])),
    nextCursor: lastRow ? { drawnOn: lastRow.result.drawnOn, rowId: lastRow.rowId } : null,
  };
}

/** One marker's values for its trend chart, oldest first. */
export function listLabSeries(database: Database, marker: string): DatedLabMeasurement[] {
  return database
    .select({ marker: markerColumn, value, unit, drawnOn })
    .from(labResults)
    .where(isOfMarker(database, marker))
    .orderBy(drawnOn, rowId)
    .all();
}
