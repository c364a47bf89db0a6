import {
  buildBackupBytes,
  editDocument,
  findBackupProblem,
  restoreBackupBytes,
} from '@cadra/dev/testing/backupFiles';
import {
  buildLogbookTables,
  createLogbookServices,
  dumpDatabase,
} from '@cadra/dev/testing/logbookSamples';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { TABLE_NAMES } from '@/core/logbook';

const SEED = 20_270_111;
let backupBytes;

beforeAll(async () => {
  backupBytes = await buildBackupBytes();
});

test('random bytes are refused with a known problem', async () => {
  const signature = fc.constantFrom('', 'PK\x03\x04', 'PK\x01\x02', 'PK\x05\x06', 'PK\x06\x07');
  const segments = fc.array(fc.tuple(signature, fc.uint8Array({ maxLength: 60, size: 'max' })));
  await fc.assert(
    fc.asyncProperty(segments, async (parts) => {
      const bytes = Buffer.concat(parts.flat().map((part) => Buffer.from(part)));
      expect(await findBackupProblem(Uint8Array.from(bytes))).not.toBeNull();
    }),
    { seed: SEED, numRuns: 1_000 },
  );
});

test.each([
  ['as written', () => backupBytes],
  ['compressed', () => zipSync(unzipSync(backupBytes), { mtime: '2027-01-11' })],
])('a backup %s with changed bytes is refused or restores the same rows', async (_, getBytes) => {
  const originalBytes = getBytes();
  const services = await createLogbookServices();
  await restoreBackupBytes(services, originalBytes);
  const { progress_photos, ...expectedRows } = dumpDatabase(services.database);
  const lastOffset = originalBytes.length - 1;
  // Half of the changes hit the directory at the end, where every byte is structure.
  const offset = fc.oneof(
    fc.nat(lastOffset),
    fc.integer({ min: lastOffset - 150, max: lastOffset }),
  );
  const changes = fc.array(fc.tuple(offset, fc.nat(255)), { minLength: 1, maxLength: 4 });

  await fc.assert(
    fc.asyncProperty(changes, async (byteChanges) => {
      const bytes = originalBytes.slice();
      byteChanges.forEach(([index, value]) => (bytes[index] = value));
      if (await findBackupProblem(bytes)) return;
      await restoreBackupBytes(services, bytes);
      expect(dumpDatabase(services.database)).toMatchObject(expectedRows);
    }),
    { seed: SEED, numRuns: 1_000 },
  );
});

test('a document with any value in any field is refused or accepted by SQLite', async () => {
  const services = await createLogbookServices();
  const sampleTables = buildLogbookTables();
  const sampleValues = Object.values(sampleTables).flatMap(([row]) => Object.values(row));
  const location = fc.constantFrom(
    ...TABLE_NAMES.flatMap((tableName) =>
      Object.keys(sampleTables[tableName][0]).map((field) => ({ tableName, field })),
    ),
  );
  const value = fc.oneof(fc.jsonValue(), fc.constantFrom(...sampleValues, '', 0, [], undefined));
  let acceptedCount = 0;

  await fc.assert(
    fc.asyncProperty(location, value, fc.boolean(), async (target, newValue, isCopy) => {
      const bytes = editDocument(backupBytes, ({ tables }) => {
        const rows = tables[target.tableName];
        if (isCopy) rows.push({ ...rows[0], id: 'copy' });
        rows.at(-1)[target.field] = newValue;
      });
      if (await findBackupProblem(bytes)) return;
      await restoreBackupBytes(services, bytes);
      acceptedCount += 1;
    }),
    { seed: SEED, numRuns: 2_000 },
  );
  expect(acceptedCount).toBeGreaterThan(100);
});
