import { and, eq, gte, notInArray, sql } from 'drizzle-orm';
import type { LocalDate } from '@/core/calendar';
import type { WeightEntry } from '@/core/model';
import { runTransaction, type Database } from './database';
import { insertRows } from './rows';
import { healthExports, healthImports, weightEntries } from './schema';

export function listUnexportedEntries(database: Database): WeightEntry[] {
  const exportedIds = database.select({ id: healthExports.id }).from(healthExports);
  return database
    .select()
    .from(weightEntries)
    .where(and(eq(weightEntries.source, 'manual'), notInArray(weightEntries.id, exportedIds)))
    .all();
}

export function recordExports(database: Database, entryIds: string[]): void {
  const rows = entryIds.map((id) => ({ id }));
  runTransaction(database, (transaction) => insertRows(transaction, healthExports, rows));
}

/** The `sampleIds` that no earlier sync has handled. One JSON parameter holds any number of them. */
export function findNewSampleIds(database: Database, sampleIds: string[]): Set<string> {
  const rows = database.all<{ value: string }>(sql`
    SELECT value FROM json_each(${JSON.stringify(sampleIds)})
    WHERE value NOT IN (SELECT ${healthImports.id} FROM ${healthImports})
      AND NOT EXISTS (SELECT 1 FROM ${weightEntries} WHERE ${weightEntries.healthId} = value)
  `);
  return new Set(rows.map((row) => row.value));
}

export function listEntriesSince(database: Database, fromDate: LocalDate): WeightEntry[] {
  return database.select().from(weightEntries).where(gte(weightEntries.measuredAt, fromDate)).all();
}

/** `sampleIds` also holds the samples that were skipped as duplicates. */
export function recordImport(
  database: Database,
  sampleIds: string[],
  entries: WeightEntry[],
): void {
  const imports = sampleIds.map((id) => ({ id }));
  runTransaction(database, (transaction) => {
    insertRows(transaction, weightEntries, entries);
    insertRows(transaction, healthImports, imports);
  });
}
