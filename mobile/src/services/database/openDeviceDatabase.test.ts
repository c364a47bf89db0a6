import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { sql } from 'drizzle-orm';
import { Directory } from 'expo-file-system';
import { migrateDatabase } from '@/db/migrateDatabase';
import { compounds, vials } from '@/db/schema';
import { buildCompound, buildVial } from '../../../../dev/testing/builders';
import { openStatements } from '../../../../dev/testing/nativeSqliteModule';
import { openDeviceDatabase } from './openDeviceDatabase';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: (name: string) =>
    name === 'ExpoSQLite'
      ? jest.requireActual('../../../../dev/testing/nativeSqliteModule').nativeSqliteModule
      : jest.requireActual('expo').requireNativeModule(name),
}));

jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));

let directoryPath: string;

beforeEach(() => {
  directoryPath = fs.mkdtempSync(path.join(os.tmpdir(), 'cadra-database-'));
});

afterEach(() => fs.rmSync(directoryPath, { recursive: true }));

function openDatabase() {
  return openDeviceDatabase(new Directory(pathToFileURL(directoryPath).href));
}

async function openDatabaseWithCompound() {
  const database = openDatabase();
  await migrateDatabase(database);
  database.insert(compounds).values(buildCompound()).run();
  return database;
}

it('keeps a row for the next launch', async () => {
  await openDatabaseWithCompound();

  expect(openDatabase().select().from(compounds).all()).toEqual([buildCompound()]);
});

it('uses write-ahead logging', () => {
  expect(openDatabase().get(sql`PRAGMA journal_mode`)).toEqual({ journal_mode: 'wal' });
});

it('leaves no statement open after migrating, writing and reading', async () => {
  const database = await openDatabaseWithCompound();
  database.select().from(compounds).all();

  expect(openStatements.size).toBe(0);
});

it('finalizes a statement that fails', async () => {
  const database = await openDatabaseWithCompound();
  const orphanVial = buildVial({ compoundId: 'missing' });

  expect(() => database.insert(vials).values(orphanVial).run()).toThrow('FOREIGN KEY');
  expect(openStatements.size).toBe(0);
});

it('can vacuum after reading only the first row of a query', async () => {
  const database = await openDatabaseWithCompound();
  database.get(sql`SELECT name FROM sqlite_master`);

  expect(() => database.run(sql`VACUUM`)).not.toThrow();
});

it('runs a prepared query more than once', async () => {
  const database = await openDatabaseWithCompound();
  const query = database.select({ id: compounds.id }).from(compounds).prepare();

  expect([query.all(), query.all()]).toEqual([[{ id: 'compound' }], [{ id: 'compound' }]]);
});

it('rolls a failed transaction back', async () => {
  const database = await openDatabaseWithCompound();

  expect(() =>
    database.transaction((transaction) => {
      transaction.delete(compounds).run();
      transaction.insert(vials).values(buildVial()).run();
    }),
  ).toThrow('FOREIGN KEY');
  expect(database.select().from(compounds).all()).toHaveLength(1);
});

it('rolls back on a full disk, and writes again once there is space', async () => {
  const database = await openDatabaseWithCompound();
  const replaceCompounds = () =>
    database.transaction((transaction) => {
      transaction.delete(compounds).run();
      transaction
        .insert(compounds)
        .values(buildCompound({ notes: 'x'.repeat(100_000) }))
        .run();
    });

  database.all(sql`PRAGMA max_page_count = 1`);
  expect(replaceCompounds).toThrow();
  expect(database.select().from(compounds).all()).toEqual([buildCompound()]);

  database.all(sql`PRAGMA max_page_count = 1000`);
  expect(replaceCompounds).not.toThrow();
});

it('throws on a corrupt file and leaves it as it is', () => {
  const filePath = path.join(directoryPath, 'logbook.db');
  const content = 'not a database'.repeat(100);
  fs.writeFileSync(filePath, content);

  expect(openDatabase).toThrow('file is not a database');
  expect(fs.readFileSync(filePath, 'utf8')).toBe(content);
});
