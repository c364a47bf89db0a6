import { openMemoryFile } from '@cadra/dev/fakes/memoryFiles';
import {
  BACKUP_INSTANT,
  buildBackupBytes,
  editDocument,
  findBackupProblem,
  ignoreProgress,
  readDocumentText,
  replaceDocumentText,
} from '@cadra/dev/testing/backupFiles';
import { buildLogbookTables, createLogbookServices } from '@cadra/dev/testing/logbookSamples';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { BACKUP_LIMITS } from '@/core/backupFormat';
import { writeCsvExport } from '@/features/export/writeCsvExport';
import { inspectBackup } from './inspectBackup';

const DIRECTORY_SIGNATURE = 'PK\x01\x02';
let backupBytes;

beforeAll(async () => {
  backupBytes = await buildBackupBytes();
});

function renameEntries(renameEntry) {
  const entries = Object.entries(unzipSync(backupBytes));
  return Object.fromEntries(entries.map(([name, bytes]) => [renameEntry(name), bytes]));
}

/** Overwrites a 32-bit field in the central directory header of `entryName`. */
function editDirectoryHeader(entryName, fieldOffset, value) {
  const bytes = Buffer.from(backupBytes);
  const headerOffset = bytes.lastIndexOf(DIRECTORY_SIGNATURE, bytes.lastIndexOf(entryName));
  bytes.writeUInt32LE(value, headerOffset + fieldOffset);
  return Uint8Array.from(bytes);
}

async function expectSampleContent(bytes) {
  const { document, photoEntries } = await inspectBackup(openMemoryFile(bytes), ignoreProgress);
  expect(document.tables).toEqual(buildLogbookTables());
  expect([...photoEntries.keys()]).toEqual(['photo.jpg']);
}

describe('a backup that was extracted and zipped again', () => {
  test.each([0, 6, 9])('opens at compression level %i', async (level) => {
    await expectSampleContent(zipSync(unzipSync(backupBytes), { level }));
  });

  test('opens inside a directory, with the metadata of macOS', async () => {
    await expectSampleContent(
      zipSync({
        ...renameEntries((name) => `Cadra バックアップ/${name}`),
        'Cadra バックアップ/.DS_Store': new Uint8Array(8),
        '__MACOSX/Cadra バックアップ/._logbook.json': new Uint8Array(8),
      }),
    );
  });

  test('opens with backslashes as separators', async () => {
    await expectSampleContent(zipSync(renameEntries((name) => `b\\${name.replace('/', '\\')}`)));
  });

  test('opens with a byte order mark and CRLF', async () => {
    const text = `\uFEFF${readDocumentText(backupBytes).replaceAll('\n', '\r\n')}`;
    await expectSampleContent(replaceDocumentText(backupBytes, text));
  });

  test('opens with a Zip64 directory', async () => {
    const fillerEntries = Array.from({ length: 65_536 }, (_, index) => [index, new Uint8Array()]);
    const entries = { ...Object.fromEntries(fillerEntries), ...unzipSync(backupBytes) };
    await expectSampleContent(zipSync(entries, { level: 0 }));
  });
});

describe('the archive', () => {
  test.each([0, 3, 100, -30, -1])('cut at byte %i is truncated', async (endOffset) => {
    expect(await findBackupProblem(backupBytes.slice(0, endOffset))).toEqual({ kind: 'truncated' });
  });

  test.each([
    ['a text file', () => strToU8('Date,Weight\n2027-01-11,80\n')],
    ['another zip', () => zipSync({ 'notes.txt': strToU8('text') })],
    ['an empty zip', () => zipSync({})],
    ["another app's logbook.json", () => replaceDocumentText(backupBytes, '{"flights":[]}')],
  ])('%s is not a backup', async (_, createBytes) => {
    expect(await findBackupProblem(createBytes())).toEqual({ kind: 'notBackup' });
  });

  test('the CSV export is recognized', async () => {
    const services = await createLogbookServices(buildLogbookTables());
    const fileName = await writeCsvExport(services, BACKUP_INSTANT, ignoreProgress);
    const bytes = services.fileExchange.cachedExports.get(fileName);
    expect(await findBackupProblem(bytes)).toEqual({ kind: 'csvExport' });
  });

  test('two backups in one zip are refused', async () => {
    const bytes = zipSync({ ...unzipSync(backupBytes), ...renameEntries((name) => `old/${name}`) });
    expect(await findBackupProblem(bytes)).toEqual({ kind: 'multipleBackups' });
  });

  test.each(['../logbook.db', 'photos/../../a.jpg', '/etc/a', 'C:/a.jpg', 'photos/a\0.jpg'])(
    'the entry name %j is unsafe',
    async (entryName) => {
      const bytes = zipSync({ ...unzipSync(backupBytes), [entryName]: new Uint8Array(1) });
      expect(await findBackupProblem(bytes)).toEqual({ kind: 'unsafeEntryName', entryName });
    },
  );

  test.each(['Tirzepatide', 'photo of photo'])(
    'a changed byte in %j fails the CRC',
    async (text) => {
      const bytes = Buffer.from(backupBytes);
      bytes[bytes.indexOf(text)] ^= 1;
      expect(await findBackupProblem(Uint8Array.from(bytes))).toEqual({ kind: 'corrupt' });
    },
  );

  test.each([5, 1_000])('a wrong entry size of %i bytes is corrupt', async (byteCount) => {
    const bytes = editDirectoryHeader('photos/photo.jpg', 24, byteCount);
    expect(await findBackupProblem(bytes)).toEqual({ kind: 'corrupt' });
  });

  test.each([
    ['logbook.json', 'documentByteCount'],
    ['photos/photo.jpg', 'photoByteCount'],
  ])('%s past its limit is refused by its declared size', async (entryName, limit) => {
    const bytes = editDirectoryHeader(entryName, 24, BACKUP_LIMITS[limit] + 1);
    expect(await findBackupProblem(bytes)).toEqual({ kind: 'limitExceeded', limit });
  });

  test('a password-protected entry is unsupported', async () => {
    const bytes = editDirectoryHeader('logbook.json', 8, 1);
    expect(await findBackupProblem(bytes)).toEqual({ kind: 'unsupportedZip' });
  });
});

describe('the document', () => {
  test('of a newer version is refused before its rows are read', async () => {
    const bytes = replaceDocumentText(backupBytes, '{"format":"cadra-backup","version":2}');
    expect(await findBackupProblem(bytes)).toEqual({ kind: 'newerVersion' });
  });

  test('with a syntax error is refused', async () => {
    const bytes = replaceDocumentText(backupBytes, readDocumentText(backupBytes).slice(0, -5));
    expect(await findBackupProblem(bytes)).toEqual({ kind: 'invalidJson' });
  });

  test('in another encoding is refused, not misread', async () => {
    const text = readDocumentText(backupBytes).replace('Tirzepatide', 'Östradiol');
    const bytes = zipSync({ 'logbook.json': Uint8Array.from(Buffer.from(text, 'latin1')) });
    expect(await findBackupProblem(bytes)).toEqual({ kind: 'invalidEncoding' });
  });

  test('without a table is refused, not restored as empty', async () => {
    const bytes = editDocument(backupBytes, ({ tables }) => delete tables.vials);
    expect(await findBackupProblem(bytes)).toEqual({ kind: 'missingTable', tableName: 'vials' });
  });

  test('with too many photos is refused', async () => {
    const bytes = editDocument(backupBytes, ({ tables }) => {
      tables.progressPhotos = Array(BACKUP_LIMITS.photoCount + 1).fill({});
    });
    expect(await findBackupProblem(bytes)).toEqual({ kind: 'limitExceeded', limit: 'photoCount' });
  });

  test('names an invalid setting', async () => {
    const bytes = editDocument(backupBytes, ({ settings }) => (settings.rotationDays = 15));
    expect(await findBackupProblem(bytes)).toEqual({
      kind: 'invalidHeader',
      field: 'rotationDays',
    });
  });

  test.each([
    ['compounds', 'name', undefined, 'missing'],
    ['compounds', 'name', 'x'.repeat(81), 'invalid'],
    ['compounds', 'rotationZones', ['leftEar'], 'invalid'],
    ['vials', 'contentMg', null, 'invalid'],
    ['schedules', 'weekdays', [], 'invalid'],
    ['schedules', 'endDate', '2020-01-01', 'invalid'],
    ['schedules', 'timeOfDay', '24:00', 'invalid'],
    ['titrationSteps', 'scheduleId', 'other', 'unknownReference'],
    ['doseLogs', 'amount', '2,5', 'invalid'],
    ['doseLogs', 'amount', 0, 'invalid'],
    ['doseLogs', 'takenAt', '2027-02-30T08:00:00+01:00', 'invalid'],
    ['doseLogs', 'takenAt', '2027-01-11T08:00:00', 'invalid'],
    ['doseLogs', 'vialId', 'other', 'unknownReference'],
    ['checkIns', 'day', '01/02/2027', 'invalid'],
    ['weightEntries', 'kg', 401, 'invalid'],
    ['progressPhotos', 'filePath', '../logbook.db', 'invalid'],
  ])('names %s.%s when it is %j', async (tableName, field, value, fault) => {
    const bytes = editDocument(backupBytes, ({ tables }) => (tables[tableName][0][field] = value));
    const expectedProblem = { kind: 'invalidField', tableName, rowNumber: 1, field, fault };
    expect(await findBackupProblem(bytes)).toEqual(expectedProblem);
  });

  test.each([
    ['compounds', 'id', 'compound'],
    ['titrationSteps', 'fromDate', 'copy'],
    ['doseLogs', 'scheduledDate', 'copy'],
    ['checkIns', 'day', 'copy'],
    ['progressPhotos', 'filePath', 'copy'],
  ])('names the row of %s that repeats %s', async (tableName, field, id) => {
    const bytes = editDocument(backupBytes, ({ tables }) => {
      tables[tableName].push({ ...tables[tableName][0], id });
    });
    expect(await findBackupProblem(bytes)).toMatchObject({
      rowNumber: 2,
      field,
      fault: 'duplicate',
    });
  });
});
