import { sql, type SQL } from 'drizzle-orm';
import {
  createEmptyTables,
  PAGE_ROW_COUNT,
  TABLE_NAMES,
  type Logbook,
  type TableName,
  type UntypedRow,
} from '@/core/logbook';
import type { ReportProgress } from '@/core/progress';
import type { Database } from './database';
import { LOGBOOK_TABLES } from './logbookTables';
import { readSettings } from './settings';

/** Reads every row, in insertion order, as of one instant. */
export async function readLogbook(
  database: Database,
  reportProgress: ReportProgress,
): Promise<Logbook> {
  const initialChangeCount = countChanges(database);
  const pages = readPages(database);
  let step = pages.next();
  while (!step.done) {
    await reportProgress(step.value);
    step = pages.next();
  }
  if (countChanges(database) === initialChangeCount) return step.value;

  // A write, such as a Health sync, ran between two pages. Read again without yielding.
  const repeatedPages = readPages(database);
  do step = repeatedPages.next();
  while (!step.done);
  return step.value;
}

export function countTableRows(database: Database): Record<TableName, number> {
  const rowCounts = {} as Record<TableName, number>;
  for (const name of TABLE_NAMES) {
    rowCounts[name] = readNumber(database, sql`SELECT count(*) FROM ${LOGBOOK_TABLES[name]}`);
  }
  return rowCounts;
}

/** Yields the completed fraction after each page. */
function* readPages(database: Database): Generator<number, Logbook> {
  const tables = createEmptyTables();
  const pages = TABLE_NAMES.flatMap((tableName) => {
    const maxRowId = readNumber(database, sql`SELECT max(rowid) FROM ${LOGBOOK_TABLES[tableName]}`);
    return Array.from({ length: Math.ceil(maxRowId / PAGE_ROW_COUNT) }, (_, pageIndex) => ({
      tableName,
      offset: pageIndex * PAGE_ROW_COUNT,
    }));
  });
  for (const [pageIndex, { tableName, offset }] of pages.entries()) {
    const rows: UntypedRow[] = tables[tableName];
    const page = database
      .select()
      .from(LOGBOOK_TABLES[tableName])
      .where(sql`rowid > ${offset} AND rowid <= ${offset + PAGE_ROW_COUNT}`)
      .orderBy(sql`rowid`)
      .all();
    rows.push(...page);
    yield (pageIndex + 1) / pages.length;
  }
  return { tables, settings: readSettings(database) };
}

function countChanges(database: Database): number {
  return readNumber(database, sql`SELECT total_changes()`);
}

function readNumber(database: Database, query: SQL): number {
  return database.values<[number | null]>(query)[0]?.[0] ?? 0;
}
