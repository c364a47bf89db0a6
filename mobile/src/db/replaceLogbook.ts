import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { iteratePages, TABLE_NAMES, type LogbookTables, type UntypedRow } from '@/core/logbook';
import type { Settings } from '@/core/model';
import { runTransaction, type Database } from './database';
import { LOGBOOK_TABLES } from './logbookTables';
import { insertRows } from './rows';
import { settings } from './schema';
import { updateSettings } from './settings';

const BATCH_ROW_COUNT = 50;

/** Replaces every row and applies `settingsChanges` in one transaction. */
export function replaceLogbook(
  database: Database,
  tables: LogbookTables,
  settingsChanges: Partial<Settings>,
): void {
  runTransaction(database, (transaction) => {
    deleteLogbookRows(transaction);
    for (const tableName of TABLE_NAMES) {
      insertRowsInBulk(transaction, LOGBOOK_TABLES[tableName], tables[tableName]);
    }
    updateSettings(transaction, settingsChanges);
  });
}

/** Deletes every row, the settings included, in one transaction. */
export function deleteLogbook(database: Database): void {
  runTransaction(database, (transaction) => {
    deleteLogbookRows(transaction);
    transaction.delete(settings).run();
  });
}

/** Removes deleted content from the free pages of the database file and from its write-ahead log. */
export function purgeDeletedContent(database: Database): void {
  database.run(sql`VACUUM`);
  database.all(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}

export function deleteLogbookRows(database: Database): void {
  for (const tableName of [...TABLE_NAMES].reverse()) {
    database.delete(LOGBOOK_TABLES[tableName]).run();
  }
}

/**
 * Runs one prepared statement for all full batches. `insertRows` builds SQL for each value, which
 * takes about ten times as long on an interpreter.
 */
function insertRowsInBulk(database: Database, table: SQLiteTable, rows: UntypedRow[]): void {
  const fields = Object.keys(getTableColumns(table));
  const placeholderRows = Array.from({ length: BATCH_ROW_COUNT }, (_, rowIndex) =>
    Object.fromEntries(
      fields.map((field, fieldIndex) => [
        field,
        sql.placeholder(String(rowIndex * fields.length + fieldIndex)),
      ]),
    ),
  );
  const insertBatch = database.insert(table).values(placeholderRows).prepare();

  for (const batch of iteratePages(rows, BATCH_ROW_COUNT)) {
    if (batch.length < BATCH_ROW_COUNT) {
      insertRows(database, table, batch);
    } else {
      insertBatch.run(listPlaceholderValues(batch, fields));
    }
  }
}

/** Keyed by position in the statement. */
function listPlaceholderValues(rows: UntypedRow[], fields: string[]): Record<number, unknown> {
  const values: Record<number, unknown> = {};
  let position = 0;
  for (const row of rows) {
    for (const field of fields) values[position++] = row[field];
  }
  return values;
}
