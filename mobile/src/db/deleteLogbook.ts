import { sql } from 'drizzle-orm';
import { TABLE_NAMES } from '@/core/logbook';
import { runTransaction, type Database } from './database';
import { LOGBOOK_TABLES } from './logbookTables';
import { settings } from './schema';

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
