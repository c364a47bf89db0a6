import { loadSampleData } from '@cadra/dev/sampleData/loadSampleData';
import {
  buildBackupBytes,
  ignoreProgress,
  RESTORE_DATE,
  restoreBackupBytes,
  writeBackupBytes,
} from '@cadra/dev/testing/backupFiles';
import { buildProgressPhoto, buildSchedule } from '@cadra/dev/testing/builders';
import { logbookTablesArbitrary } from '@cadra/dev/testing/logbookArbitrary';
import {
  buildLogbookTables,
  createLogbookServices,
  dumpDatabase,
} from '@cadra/dev/testing/logbookSamples';
import fc from 'fast-check';
import { readLogbook } from '@/db/readLogbook';
import { deleteRow } from '@/db/rows';
import { progressPhotos } from '@/db/schema';
import { readSettings, updateSettings } from '@/db/settings';
import { deleteUnreferencedFiles } from '@/features/photos/photoFiles';

const SEED = 20_270_111;

async function readTables({ database }) {
  return (await readLogbook(database, ignoreProgress)).tables;
}

async function restoreToNewInstall(sourceServices) {
  const services = await createLogbookServices();
  await restoreBackupBytes(services, await writeBackupBytes(sourceServices));
  return services;
}

test('a restore carries every column of every table', async () => {
  const source = await createLogbookServices(buildLogbookTables());
  const restored = await restoreToNewInstall(source);
  const expectedDump = dumpDatabase(source.database);
  expectedDump.settings[0].last_backup_at = '2027-01-11T12:00:00+01:00';
  expect(dumpDatabase(restored.database)).toEqual(expectedDump);
});

test('any logbook restores to equal rows and photos', async () => {
  await fc.assert(
    fc.asyncProperty(logbookTablesArbitrary, async (tables) => {
      const source = await createLogbookServices(tables);
      const restored = await restoreToNewInstall(source);
      expect(await readTables(restored)).toEqual({
        ...tables,
        schedules: tables.schedules.map((row) => ({ ...row, trackingStartDate: RESTORE_DATE })),
      });
      expect(restored.photos.files).toEqual(source.photos.files);
    }),
    { seed: SEED, numRuns: 60 },
  );
});

test.each(['glp1', 'trt', 'hrt', 'peptides'])('the %s sample data restores', async (scenario) => {
  const source = await createLogbookServices();
  loadSampleData(source.database, scenario, new Date(2027, 0, 11), { dayCount: 400 });
  const restored = await restoreToNewInstall(source);
  expect(dumpDatabase(restored.database).dose_logs).toEqual(
    dumpDatabase(source.database).dose_logs,
  );
});

test.each([0, 1, 32_768, 65_535, 65_536, 98_304, 300_001])(
  'a photo of %i bytes that look like zip signatures restores unchanged',
  async (byteCount) => {
    const source = await createLogbookServices(buildLogbookTables());
    const bytes = Buffer.alloc(byteCount, 'PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06!', 'latin1');
    source.photos.files.set('photo.jpg', bytes);
    const restored = await restoreToNewInstall(source);
    expect(bytes.equals(restored.photos.files.get('photo.jpg'))).toBe(true);
  },
);

test('a restore removes the rows that the backup lacks', async () => {
  const services = await createLogbookServices(buildLogbookTables());
  await restoreBackupBytes(services, await buildBackupBytes({ checkIns: [] }));
  expect((await readTables(services)).checkIns).toEqual([]);
});

test('schedules track from the day of the restore', async () => {
  const services = await createLogbookServices();
  const schedule = buildSchedule({ startDate: '2026-03-02', trackingStartDate: '2026-03-02' });
  await restoreBackupBytes(services, await buildBackupBytes({ schedules: [schedule] }));
  expect((await readTables(services)).schedules[0].trackingStartDate).toBe(RESTORE_DATE);
});

test('a photo whose name is in use gets its own file', async () => {
  const services = await createLogbookServices(buildLogbookTables());
  const progressPhotos = [buildProgressPhoto({ id: 'other' })];
  await restoreBackupBytes(services, await buildBackupBytes({ progressPhotos }));
  const [{ filePath }] = (await readTables(services)).progressPhotos;
  expect(Buffer.from(services.photos.files.get(filePath)).toString()).toBe('photo of other');
});

test('a photo whose file was missing keeps its row', async () => {
  const source = await createLogbookServices(buildLogbookTables());
  source.photos.files.clear();
  const restored = await restoreToNewInstall(source);
  expect((await readTables(restored)).progressPhotos).toEqual([buildProgressPhoto()]);
});

describe('settings', () => {
  const preferences = {
    rotationDays: 12,
    weightUnit: 'lb',
    protocolType: 'hrt',
    showReminderDetails: true,
    tracksMorningErection: false,
  };
  const phoneSettings = {
    isPro: true,
    proExpiresAt: '2028-01-01T00:00:00+01:00',
    aiConsentAt: '2027-01-02T10:00:00+01:00',
    lockEnabled: true,
  };

  async function restoreSettings(sourceChanges, targetChanges) {
    const source = await createLogbookServices(buildLogbookTables());
    const target = await createLogbookServices();
    updateSettings(source.database, sourceChanges);
    updateSettings(target.database, targetChanges);
    await restoreBackupBytes(target, await writeBackupBytes(source));
    return readSettings(target.database);
  }

  test('the preferences come from the backup', async () => {
    expect(await restoreSettings(preferences, { rotationDays: 3 })).toMatchObject(preferences);
  });

  test('the phone keeps its Pro status, consent and lock', async () => {
    expect(await restoreSettings(preferences, phoneSettings)).toMatchObject(phoneSettings);
  });

  test('a backup grants no Pro status, consent or lock', async () => {
    expect(await restoreSettings(phoneSettings, preferences)).toMatchObject({
      isPro: false,
      aiConsentAt: null,
      lockEnabled: false,
    });
  });

  test('Health sync is switched off', async () => {
    const syncSettings = { healthSyncOn: true, lastHealthSync: '2027-01-10T10:00:00+01:00' };
    expect(await restoreSettings(syncSettings, syncSettings)).toMatchObject({
      healthSyncOn: false,
      lastHealthSync: null,
    });
  });

  test('every setting is restored, reset or kept on purpose', async () => {
    const { database } = await createLogbookServices();
    const otherNames = ['disclaimerAcceptedAt', 'healthSyncOn', 'lastHealthSync', 'lastBackupAt'];
    expect(Object.keys(readSettings(database)).sort()).toEqual(
      [...Object.keys({ ...preferences, ...phoneSettings }), ...otherNames].sort(),
    );
  });
});

test("a restored photo survives the expiry of the same photo's Undo during the restore", async () => {
  const photo = buildProgressPhoto();
  const services = await createLogbookServices({
    ...buildLogbookTables(),
    progressPhotos: [photo],
  });
  const bytes = await writeBackupBytes(services);
  deleteRow(services.database, progressPhotos, photo.id);
  const { createFile } = services.photos;
  jest.spyOn(services.photos, 'createFile').mockImplementation((fileName) => {
    const file = createFile(fileName);
    const close = () => {
      file.close();
      deleteUnreferencedFiles(services, [photo.filePath]);
    };
    return { ...file, close };
  });

  await restoreBackupBytes(services, bytes);
  const [{ filePath }] = (await readTables(services)).progressPhotos;
  expect(services.photos.findUri(filePath)).not.toBeNull();
});
