import { readDocumentText, writeBackupBytes } from '@cadra/dev/testing/backupFiles';
import { buildDoseLog } from '@cadra/dev/testing/builders';
import { buildLogbookTables, createLogbookServices } from '@cadra/dev/testing/logbookSamples';
import { unzipSync } from 'fflate';
import { BACKUP_LIMITS } from '@/core/backupFormat';
import { updateSettings } from '@/db/settings';

let services;

beforeEach(async () => {
  services = await createLogbookServices(buildLogbookTables());
});

test('a backup holds the document and the photos that rows refer to', async () => {
  services.photos.files.set('deleted.jpg', new Uint8Array(1));
  const entryNames = Object.keys(unzipSync(await writeBackupBytes(services)));
  expect(entryNames).toEqual(['logbook.json', 'photos/photo.jpg']);
});

test('a backup holds no Pro status, consent or lock', async () => {
  updateSettings(services.database, { isPro: true, lockEnabled: true });
  expect(readDocumentText(await writeBackupBytes(services))).not.toMatch(
    /isPro|proExpiresAt|aiConsentAt|lockEnabled/,
  );
});

test('progress never decreases and ends at 1', async () => {
  const fractions = [];
  await writeBackupBytes(services, async (fraction) => void fractions.push(fraction));
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('a photo is streamed, not read whole', async () => {
  services.photos.files.set('photo.jpg', new Uint8Array(1_000_000));
  const file = services.photos.openFile('photo.jpg');
  const readBytes = jest.spyOn(file, 'readBytes');
  services.photos.openFile = () => file;
  await writeBackupBytes(services);
  expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBeLessThan(100_000);
});

test('a row that a restore would refuse stops the backup', async () => {
  const doseLogs = [buildDoseLog({ takenAt: 'yesterday' })];
  await expect(
    writeBackupBytes(await createLogbookServices(buildLogbookTables({ doseLogs }))),
  ).rejects.toMatchObject({ problem: { tableName: 'doseLogs', field: 'takenAt' } });
});

test('a photo that a restore would refuse stops the backup', async () => {
  services.photos.files.set('photo.jpg', new Uint8Array(BACKUP_LIMITS.photoByteCount + 1));
  await expect(writeBackupBytes(services)).rejects.toMatchObject({
    problem: { kind: 'limitExceeded', limit: 'photoByteCount' },
  });
});

test('the document limit holds 100 years of entries that each have a 200-character note', async () => {
  const id = '00000000-0000-4000-8000-000000000000';
  const { doseLogs, checkIns, weightEntries, healthExports } = buildLogbookTables();
  const measureRow = (row) => JSON.stringify({ ...row, id, note: 'x'.repeat(200) }).length + 2;
  const doseByteCount = measureRow({ ...doseLogs[0], compoundId: id, vialId: id, scheduleId: id });
  const dayByteCount = [checkIns[0], weightEntries[0], healthExports[0]]
    .map(measureRow)
    .reduce((sum, byteCount) => sum + byteCount);
  expect(150_000 * doseByteCount + 36_525 * dayByteCount).toBeLessThan(
    BACKUP_LIMITS.documentByteCount,
  );
});

test.each([0, 1, 2, 3, 4])(
  'a failed write after %i writes leaves no partial file',
  async (successCount) => {
    services.fileExchange.injectFailure('appendBytes', successCount);
    await expect(writeBackupBytes(services)).rejects.toThrow('Injected failure');
    expect([...services.fileExchange.cachedExports.values()]).toEqual([new Uint8Array()]);
  },
);

test('an unreadable photo fails the backup', async () => {
  services.photos.injectFailure('readBytes');
  await expect(writeBackupBytes(services)).rejects.toThrow('Injected failure');
});
