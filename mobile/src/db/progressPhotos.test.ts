import {
  buildCompound,
  buildDoseLog,
  buildProgressPhoto,
  buildWeightEntry,
} from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { readPhotoPage, PHOTO_PAGE_SIZE, readPhotoRecords } from './progressPhotos';
import { insertRows } from './rows';
import { compounds, doseLogs, progressPhotos, weightEntries } from './schema';

const takenAt = '2027-01-11T07:30:00+01:00';
let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test('pages list every photo once when all have the same time', () => {
  const photos = Array.from({ length: PHOTO_PAGE_SIZE + 5 }, (_, index) =>
    buildProgressPhoto({ id: `photo-${index + 10}`, filePath: `${index}.jpg` }),
  );
  insertRows(database, progressPhotos, photos);
  const firstPage = readPhotoPage(database, null);
  const secondPage = readPhotoPage(database, firstPage.nextCursor);
  expect([...firstPage.items, ...secondPage.items]).toEqual(photos.reverse());
});

test("a photo's doses are those taken on its date", () => {
  insertRows(database, compounds, [buildCompound()]);
  insertRows(database, doseLogs, [
    buildDoseLog({ id: 'dayBefore', takenAt: '2027-01-10T23:59:00+01:00' }),
    buildDoseLog({ id: 'sameDay', takenAt: '2027-01-11T23:59:00+01:00' }),
    buildDoseLog({ id: 'skipped', status: 'skipped' }),
    buildDoseLog({ id: 'dayAfter', takenAt: '2027-01-12T00:00:00+01:00' }),
  ]);
  expect(readPhotoRecords(database, takenAt).doses).toMatchObject([{ id: 'sameDay' }]);
});

test.each([
  [['2027-01-02', '2027-01-10', '2027-01-13'], '2027-01-10'],
  [['2027-01-08', '2027-01-12', '2027-01-20'], '2027-01-12'],
  [['2026-03-01'], '2026-03-01'],
  [['2027-02-01'], '2027-02-01'],
  [[], undefined],
])('of weights on %j, the nearest to January 11 is %s', (dates, expectedDate) => {
  const entries = dates.map((id) => buildWeightEntry({ id, measuredAt: `${id}T07:00:00+01:00` }));
  insertRows(database, weightEntries, entries);
  expect(readPhotoRecords(database, takenAt).nearestWeight?.id).toBe(expectedDate);
});
