import SQLite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import type { Database } from '@/db/database';
import { migrateDatabase } from '@/db/migrateDatabase';

export interface ObservedDatabase {
  database: Database;
  connection: SQLite.Database;
  /** Called before each statement runs. If it throws, the statement fails with that error. */
  onStatement: ((source: string, params: unknown[]) => void) | null;
}

export async function createObservedDatabase(filePath = ':memory:'): Promise<ObservedDatabase> {
  const connection = new SQLite(filePath);
  const observed: ObservedDatabase = {
    database: drizzle(connection, {
      logger: { logQuery: (source, params) => observed.onStatement?.(source, params) },
    }),
    connection,
    onStatement: null,
  };
  await migrateDatabase(observed.database);
  return observed;
}
