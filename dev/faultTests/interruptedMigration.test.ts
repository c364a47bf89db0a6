import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { migrateDatabase } from '@/db/migrateDatabase';
import bundledMigrations from '@/db/migrations/migrations';
import { createObservedDatabase } from '../testing/createObservedDatabase';
import { buildLogbookTables, dumpDatabase } from '../testing/logbookSamples';
import { fillLogbook } from '../testing/fillLogbook';

/** Changes rows, and rebuilds a parent table in the way that drizzle-kit does. */
const STATEMENTS = [
  `UPDATE dose_logs SET note = printf('%100000s', 'migrated')`,
  'CREATE TABLE new_schedules AS SELECT * FROM schedules',
  'DROP TABLE schedules',
  'ALTER TABLE new_schedules RENAME TO schedules',
  'CREATE UNIQUE INDEX schedules_by_id ON schedules (id)',
];

let directoryPath;
let observed;
let initialState;

function appendMigration(statements) {
  const { journal, migrations } = bundledMigrations;
  const lastEntry = journal.entries.at(-1);
  const entry = { ...lastEntry, idx: lastEntry.idx + 1, when: lastEntry.when + 1 };
  const key = `m${String(entry.idx).padStart(4, '0')}`;
  return {
    journal: { entries: [...journal.entries, entry] },
    migrations: { ...migrations, [key]: statements.join('--> statement-breakpoint') },
  };
}

function readState({ database, connection }) {
  return {
    rows: dumpDatabase(database),
    schema: connection.prepare('SELECT sql FROM sqlite_master ORDER BY name').all(),
    appliedMigrations: connection.prepare('SELECT * FROM __drizzle_migrations').all(),
    integrity: connection.pragma('integrity_check'),
  };
}

/** Copies the database and its write-ahead log as a killed process would leave them. */
function copyFiles() {
  const copyPath = fs.mkdtempSync(path.join(directoryPath, 'copy-'));
  for (const fileName of ['logbook.db', 'logbook.db-wal']) {
    fs.copyFileSync(path.join(directoryPath, fileName), path.join(copyPath, fileName));
  }
  return path.join(copyPath, 'logbook.db');
}

async function readStateAfterRelaunch(filePath) {
  const reopened = await createObservedDatabase(filePath);
  const state = readState(reopened);
  reopened.connection.close();
  return state;
}

beforeEach(async () => {
  directoryPath = fs.mkdtempSync(path.join(os.tmpdir(), 'cadra-migration-'));
  observed = await createObservedDatabase(path.join(directoryPath, 'logbook.db'));
  observed.connection.pragma('journal_mode = WAL');
  // A small cache makes SQLite write uncommitted pages to the file, as a large migration would.
  observed.connection.pragma('cache_size = 1');
  fillLogbook(observed.database, buildLogbookTables(), { protocolType: 'glp1' });
  initialState = readState(observed);
});

afterEach(() => {
  observed.connection.close();
  fs.rmSync(directoryPath, { recursive: true });
});

test.each(STATEMENTS.map((_, index) => index + 1))(
  'a migration that fails after %i statements leaves the old database whole',
  async (statementCount) => {
    const migrations = appendMigration([
      ...STATEMENTS.slice(0, statementCount),
      'DROP TABLE absent',
    ]);
    await expect(migrateDatabase(observed.database, migrations)).rejects.toBeDefined();
    expect(await readStateAfterRelaunch(copyFiles())).toEqual(initialState);
  },
);

test('a migration that fills the disk leaves the old database whole', async () => {
  observed.connection.pragma('max_page_count = 1');
  await expect(
    migrateDatabase(observed.database, appendMigration(STATEMENTS)),
  ).rejects.toBeDefined();
  expect(await readStateAfterRelaunch(copyFiles())).toEqual(initialState);
});

test('a kill at any point before the commit leaves the old database whole', async () => {
  const filePaths = [];
  observed.onStatement = (source) => {
    filePaths.push(copyFiles());
    if (source === 'COMMIT') observed.onStatement = null;
  };
  await migrateDatabase(observed.database, appendMigration(STATEMENTS));

  expect(filePaths.length).toBeGreaterThan(STATEMENTS.length);
  for (const filePath of filePaths) {
    expect(await readStateAfterRelaunch(filePath)).toEqual(initialState);
  }
});

test('a failed migration is applied by the next attempt', async () => {
  const failingMigrations = appendMigration([...STATEMENTS, 'DROP TABLE absent']);
  await expect(migrateDatabase(observed.database, failingMigrations)).rejects.toBeDefined();
  await migrateDatabase(observed.database, appendMigration(STATEMENTS));
  expect(dumpDatabase(observed.database).dose_logs[0].note).toContain('migrated');
});

test('rebuilding a table keeps the rows that refer to it', async () => {
  await migrateDatabase(observed.database, appendMigration(STATEMENTS));
  expect(dumpDatabase(observed.database).titration_steps).toEqual(
    initialState.rows.titration_steps,
  );
});
