import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { Directory } from 'expo-file-system';
import {
  openDatabaseSync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { Services } from '../Services';

const DATABASE_FILE_NAME = 'logbook.db';

type RunStatement = (statement: SQLiteStatement) => SQLiteExecuteSyncResult<unknown>;

export function openDeviceDatabase(directory: Directory): Services['database'] {
  const connection = openDatabaseSync(DATABASE_FILE_NAME, {}, directory.uri);
  connection.execSync('PRAGMA journal_mode = WAL');
  return drizzle(createFinalizingClient(connection));
}

/**
 * Drizzle's driver never finalizes a statement, which leaks it and leaves a cursor open that fails
 * `VACUUM`. This client has the one method that the driver calls, and finalizes after each run.
 */
function createFinalizingClient(connection: SQLiteDatabase): SQLiteDatabase {
  function execute(source: string, runStatement: RunStatement): object {
    const statement = connection.prepareSync(source);
    try {
      const result = runStatement(statement);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0] ?? null,
      };
    } finally {
      statement.finalizeSync();
    }
  }

  return {
    prepareSync: (source: string) => ({
      executeSync: (params: SQLiteBindParams) =>
        execute(source, (statement) => statement.executeSync(params)),
      executeForRawResultSync: (params: SQLiteBindParams) =>
        execute(source, (statement) => statement.executeForRawResultSync(params)),
    }),
  } as SQLiteDatabase;
}
