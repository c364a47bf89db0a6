import { TABLE_NAMES, type LogbookTables } from '@/core/logbook';
import type { Settings } from '@/core/model';
import { runTransaction, type Database } from '@/db/database';
import { LOGBOOK_TABLES } from '@/db/logbookTables';
import { insertRows } from '@/db/rows';
import { updateSettings } from '@/db/settings';

/** Fills an empty database. */
export function fillLogbook(
  database: Database,
  tables: LogbookTables,
  settings: Partial<Settings>,
): void {
  runTransaction(database, (transaction) => {
    TABLE_NAMES.forEach((name) => insertRows(transaction, LOGBOOK_TABLES[name], tables[name]));
    updateSettings(transaction, settings);
  });
}
