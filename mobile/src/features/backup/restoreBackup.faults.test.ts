import { openMemoryFile } from '@cadra/dev/fakes/memoryFiles';
import {
  buildBackupBytes,
  ignoreProgress,
  RESTORE_DATE,
  restoreBackupBytes,
} from '@cadra/dev/testing/backupFiles';
import { buildCompound, buildProgressPhoto } from '@cadra/dev/testing/builders';
import {
  buildLogbookTables,
  createLogbookServices,
  dumpDatabase,
} from '@cadra/dev/testing/logbookSamples';
import { getTableName, sql } from 'drizzle-orm';
import * as schema from '@/db/schema';
import { inspectBackup } from './inspectBackup';
import { restoreBackup } from './restoreBackup';

const SQL_TABLE_NAMES = Object.values(schema).map(getTableName);
let backupBytes;
let services;
let initialState;

function readState() {
  return { rows: dumpDatabase(services.database), files: new Map(services.photos.files) };
}

beforeEach(async () => {
  backupBytes = await buildBackupBytes({
    compounds: [buildCompound({ name: 'From the backup' })],
    // The first file name is in use on the phone; the second is not.
    progressPhotos: [
      buildProgressPhoto({ id: 'first' }),
      buildProgressPhoto({ id: 'second', filePath: 'second.jpg' }),
    ],
  });
  services = await createLogbookServices(buildLogbookTables());
  initialState = readState();
});

test.each([
  ['createFile', 0],
  ['createFile', 1],
  ['appendBytes', 0],
  ['appendBytes', 1],
])('a failed %s after %i calls leaves the logbook unchanged', async (operation, successCount) => {
  services.photos.injectFailure(operation, successCount);
  await expect(restoreBackupBytes(services, backupBytes)).rejects.toThrow('Injected failure');
  expect(readState()).toEqual(initialState);
});

test.each([0, 1, 2, 3])(
  'a failed read after %i reads leaves the logbook unchanged',
  async (successCount) => {
    const backup = await inspectBackup(openMemoryFile(backupBytes), ignoreProgress);
    let readCount = 0;
    const file = openMemoryFile(backupBytes, () => {
      if (readCount++ === successCount) throw new Error('Injected failure');
    });
    await expect(
      restoreBackup(services, { ...backup, file }, RESTORE_DATE, ignoreProgress),
    ).rejects.toThrow('Injected failure');
    expect(readState()).toEqual(initialState);
  },
);

test.each([
  ...SQL_TABLE_NAMES.map((name) => ['INSERT', name]),
  ...SQL_TABLE_NAMES.filter((name) => name !== 'settings').map((name) => ['DELETE', name]),
])('a failed %s on %s leaves the logbook unchanged', async (event, tableName) => {
  services.database.run(
    sql.raw(`CREATE TRIGGER fail BEFORE ${event} ON ${tableName}
      BEGIN SELECT RAISE(ABORT, 'Injected failure'); END`),
  );
  // better-sqlite3's errors can come from another Jest realm, which `toThrow` does not recognize.
  await expect(restoreBackupBytes(services, backupBytes)).rejects.toMatchObject({
    message: 'Injected failure',
  });
  expect(readState()).toEqual(initialState);
});

test('a full disk leaves the logbook unchanged', async () => {
  const compounds = Array.from({ length: 200 }, (_, index) => buildCompound({ id: `${index}` }));
  const largeBackup = await buildBackupBytes({ compounds: [buildCompound(), ...compounds] });
  services.database.all(sql`PRAGMA max_page_count = 1`);
  await expect(restoreBackupBytes(services, largeBackup)).rejects.toMatchObject({
    code: 'SQLITE_FULL',
  });
  expect(readState()).toEqual(initialState);
});

test('a cancellation leaves the logbook unchanged', async () => {
  async function cancelAtHalf(fraction) {
    if (fraction > 0.5) throw new Error('Cancelled');
  }
  await expect(restoreBackupBytes(services, backupBytes, cancelAtHalf)).rejects.toThrow();
  expect(readState()).toEqual(initialState);
});

test('a kill at any point before the commit finds the old rows and their photos', async () => {
  const states = [];
  await restoreBackupBytes(services, backupBytes, async () => void states.push(readState()));
  expect(states.length).toBeGreaterThan(2);
  for (const { rows, files } of states) {
    expect(rows).toEqual(initialState.rows);
    expect(files.get('photo.jpg')).toEqual(initialState.files.get('photo.jpg'));
  }
});

test('a kill right after the commit finds the new rows and their photos', async () => {
  await restoreBackupBytes(services, backupBytes);
  const { rows, files } = readState();
  const contents = rows.progress_photos.map((row) => Buffer.from(files.get(row.file_path)));
  expect(contents.map(String)).toEqual(['photo of first', 'photo of second']);
});

test('a restore succeeds after a cancelled one', async () => {
  async function cancelAtEnd(fraction) {
    if (fraction === 1) throw new Error('Cancelled');
  }
  const backup = await inspectBackup(openMemoryFile(backupBytes), ignoreProgress);
  await expect(restoreBackup(services, backup, RESTORE_DATE, cancelAtEnd)).rejects.toThrow();
  await restoreBackupBytes(services, backupBytes);
  expect(readState().rows.compounds).toMatchObject([{ name: 'From the backup' }]);
});
