import { buildDoseLog } from '@cadra/dev/testing/builders';
import {
  buildLogbookTables,
  createLogbookServices,
  dumpDatabase,
  storeLogbook,
} from '@cadra/dev/testing/logbookSamples';
import { sql } from 'drizzle-orm';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deleteAllData } from './deleteAllData';

let services;

beforeEach(async () => {
  services = await createLogbookServices(buildLogbookTables());
  services.fileExchange.createExport('cadra-csv.zip').close();
  await services.flags.setItem('installToken', 'token');
  for (const identifier of ['pending', 'delivered']) {
    await services.notifications.schedule({ identifier, fireAt: new Date(), title: '', body: '' });
  }
  services.notifications.deliver('delivered');
});

test('every table in the database is emptied', async () => {
  expect(Object.values(dumpDatabase(services.database))).not.toContainEqual([]);
  await deleteAllData(services);
  expect(Object.values(dumpDatabase(services.database)).flat()).toEqual([]);
});

test.each([
  ['photo', () => services.photos.listFileNames()],
  ['cached export', () => [...services.fileExchange.cachedExports]],
  ['flag', () => [...services.flags.values]],
  ['pending notification', () => services.notifications.listPending()],
  ['delivered notification', () => services.notifications.listDelivered()],
])('no %s remains', async (_, listRemaining) => {
  await deleteAllData(services);
  expect(listRemaining()).toEqual([]);
});

test('a failed row deletion deletes nothing', async () => {
  const initialRows = dumpDatabase(services.database);
  services.database.run(sql`
    CREATE TRIGGER fail BEFORE DELETE ON compounds BEGIN SELECT RAISE(ABORT, 'Injected'); END
  `);
  await expect(deleteAllData(services)).rejects.toMatchObject({ message: 'Injected' });
  expect(dumpDatabase(services.database)).toEqual(initialRows);
  expect(services.photos.listFileNames()).toEqual(['photo.jpg']);
});

test('a failed file deletion is returned and does not stop the other steps', async () => {
  services.photos.injectFailure('deleteFile');
  expect(await deleteAllData(services)).toEqual([new Error('Injected failure: deleteFile')]);
  expect(services.notifications.listPending()).toEqual([]);
});

describe('a database file', () => {
  const secret = 'a private note';
  let directory;

  function hasSecretOnDisk() {
    return readdirSync(directory).some((name) =>
      readFileSync(join(directory, name)).includes(secret),
    );
  }

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'cadra-'));
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  test.each(['WAL', 'DELETE'])('in %s mode holds no deleted text', async (journalMode) => {
    const fileServices = await createLogbookServices(undefined, join(directory, 'logbook.db'));
    const { database } = fileServices;
    database.all(sql.raw(`PRAGMA journal_mode = ${journalMode}`));
    const doseLogs = Array.from({ length: 300 }, (_, index) =>
      buildDoseLog({ id: `${index}`, note: secret }),
    );
    storeLogbook(fileServices, buildLogbookTables({ doseLogs }));
    expect(hasSecretOnDisk()).toBe(true);

    await deleteAllData(fileServices);
    expect(hasSecretOnDisk()).toBe(false);
    database.$client.close();
  });
});
