import SQLite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import type { Database } from '@/db/database';
import { migrateDatabase } from '@/db/migrateDatabase';

/** Opens real SQLite, in memory by default, with the app's migrations applied. */
export async function createTestDatabase(filePath = ':memory:'): Promise<Database> {
  const database = drizzle(new SQLite(filePath));
  await migrateDatabase(database);
  return database;
}
