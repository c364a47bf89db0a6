import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { Database } from './database';
import bundledMigrations from './migrations/migrations';

/** Applies pending migrations in one transaction, then sets the per-connection pragmas. */
export async function migrateDatabase(
  database: Database,
  migrations: Parameters<typeof migrate>[1] = bundledMigrations,
): Promise<void> {
  // With foreign keys on, a migration that rebuilds a table would cascade-delete its child rows.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  // The migrator uses only the dialect and the session, which every synchronous driver has.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  database.run(sql`PRAGMA foreign_keys = ON`);
  database.all(sql`PRAGMA secure_delete = ON`);
}
