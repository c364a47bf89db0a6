import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { LogbookTables } from '@/core/logbook';
import type { Database } from '@/db/database';
import { createFakeFileExchange } from '../fakes/createFakeFileExchange';
import { createFakeFlagStore } from '../fakes/createFakeFlagStore';
import { createFakeNotifications } from '../fakes/createFakeNotifications';
import { createFakePhotoStore } from '../fakes/createFakePhotoStore';
import type { FakeServices } from '../fakes/createFakeServices';
import {
  buildCheckIn,
  buildCompound,
  buildDoseLog,
  buildLabResult,
  buildProgressPhoto,
  buildSchedule,
  buildVial,
  buildWeightEntry,
} from './builders';
import { createTestDatabase } from './createTestDatabase';
import { fillLogbook } from './fillLogbook';

/** The fakes that hold a logbook. Unlike `createFakeServices`, they load without React Native. */
export type LogbookServices = Pick<
  FakeServices,
  'database' | 'createId' | 'photos' | 'fileExchange' | 'flags' | 'notifications'
>;

/** One row in every table, with the references between them set. */
export function buildLogbookTables(overrides?: Partial<LogbookTables>): LogbookTables {
  return {
    compounds: [buildCompound()],
    vials: [buildVial()],
    schedules: [buildSchedule()],
    titrationSteps: [{ id: 'step', scheduleId: 'schedule', fromDate: '2027-02-08', amount: 5 }],
    doseLogs: [
      buildDoseLog({
        vialId: 'vial',
        scheduleId: 'schedule',
        scheduledDate: '2027-01-11',
        siteZone: 'leftAbdomen',
      }),
    ],
    checkIns: [buildCheckIn()],
    weightEntries: [buildWeightEntry()],
    healthImports: [{ id: 'sample' }],
    healthExports: [{ id: 'weight' }],
    labResults: [buildLabResult()],
    progressPhotos: [buildProgressPhoto()],
    insights: [
      {
        id: 'insight',
        createdAt: '2027-01-11T09:00:00+01:00',
        periodStart: '2026-10-14',
        periodEnd: '2027-01-11',
        language: 'en',
        body: 'Energy was **lower** on the day after a dose.',
      },
    ],
    ...overrides,
  };
}

/** Stores `tables`, and a file for each photo that holds `photo of <id>`. */
export function storeLogbook({ database, photos }: LogbookServices, tables: LogbookTables): void {
  fillLogbook(database, tables, {
    disclaimerAcceptedAt: '2027-01-01T09:00:00+01:00',
    protocolType: 'glp1',
  });
  for (const { id, filePath } of tables.progressPhotos) {
    photos.files.set(filePath, Uint8Array.from(Buffer.from(`photo of ${id}`)));
  }
}

/** Fake services on a new database that holds `tables`, or on a new install's without them. */
export async function createLogbookServices(
  tables?: LogbookTables,
  databasePath?: string,
): Promise<LogbookServices> {
  const services = {
    database: await createTestDatabase(databasePath),
    createId: randomUUID,
    photos: createFakePhotoStore(),
    fileExchange: createFakeFileExchange(),
    flags: createFakeFlagStore(),
    notifications: createFakeNotifications(),
  };
  if (tables) storeLogbook(services, tables);
  return services;
}

/** The raw rows of every table that SQLite lists, by SQL name, without Drizzle's own table. */
export function dumpDatabase(database: Database): Record<string, Record<string, unknown>[]> {
  const tables = database.all<{ name: string }>(
    sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name <> '__drizzle_migrations'`,
  );
  return Object.fromEntries(
    tables.map(({ name }) => [
      name,
      database.all<Record<string, unknown>>(
        sql`SELECT * FROM ${sql.identifier(name)} ORDER BY rowid`,
      ),
    ]),
  );
}
