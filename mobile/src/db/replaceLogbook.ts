import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { customType, sqliteTable, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import { iteratePages, TABLE_NAMES, type LogbookTables, type UntypedRow } from '@/core/logbook';
import type { Settings } from '@/core/model';
import { createProgressCounter, type ReportProgress } from '@/core/progress';
import { runTransaction, type Database } from './database';
import { deleteLogbookRows } from './deleteLogbook';
import { LOGBOOK_TABLES } from './logbookTables';
import { insertRows } from './rows';
import { updateSettings } from './settings';

/** A table with the columns and value encoding of `table`, and none of its constraints. */
function defineStagingTable(table: SQLiteTable): SQLiteTable {
  const columns = Object.entries(getTableColumns(table)).map(([field, column]) => [
    field,
    customType({
      dataType: () => column.getSQLType(),
      toDriver: (value) => column.mapToDriverValue(value),
    })(column.name),
  ]);
  return sqliteTable(`staged_${getTableName(table)}`, Object.fromEntries(columns));
}

/**
 * Replaces every row and applies the settings changes in one transaction. That transaction blocks
 * the UI, so the rows first go to temporary tables page by page, and it only copies inside SQLite.
 */
export async function replaceLogbook(
  database: Database,
  tables: LogbookTables,
  getSettingsChanges: () => Partial<Settings>,
  reportProgress: ReportProgress,
): Promise<void> {
  const stages = TABLE_NAMES.map((tableName) => ({
    table: LOGBOOK_TABLES[tableName] as SQLiteTable,
    stagingTable: defineStagingTable(LOGBOOK_TABLES[tableName]),
    rows: tables[tableName] as UntypedRow[],
  }));
  const rowCount = stages.reduce((count, { rows }) => count + rows.length, 0);
  const advanceProgress = createProgressCounter(reportProgress, rowCount);

  try {
    for (const { table, stagingTable, rows } of stages) {
      database.run(sql`CREATE TEMP TABLE ${stagingTable} AS SELECT * FROM ${table} WHERE 0`);
      for (const page of iteratePages(rows)) {
        insertRows(database, stagingTable, page);
        await advanceProgress(page.length);
      }
    }
    runTransaction(database, (transaction) => {
      deleteLogbookRows(transaction);
      for (const { table, stagingTable } of stages) {
        transaction.insert(table).select(transaction.select().from(stagingTable)).run();
        // Dropped before the commit, so that nothing can fail after it.
        transaction.run(sql`DROP TABLE ${stagingTable}`);
      }
      updateSettings(transaction, getSettingsChanges());
    });
  } catch (error) {
    stages.forEach(({ stagingTable }) => database.run(sql`DROP TABLE IF EXISTS ${stagingTable}`));
    throw error;
  }
}
