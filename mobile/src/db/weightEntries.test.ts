import { buildWeightEntry } from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { addDays } from '@/core/calendar';
import { insertRows } from './rows';
import { weightEntries } from './schema';
import { deleteWeightEntry, findLatestWeightEntry, readWeightPage } from './weightEntries';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function insertEntries(dateTimes) {
  const entries = dateTimes.map((measuredAt, index) =>
    buildWeightEntry({ id: `entry-${String(index).padStart(3, '0')}`, measuredAt }),
  );
  insertRows(database, weightEntries, entries);
  return entries;
}

function readAllItems(startDate = null, cursor = null) {
  const { items, nextCursor } = readWeightPage(database, { startDate, cursor });
  return nextCursor ? [...items, ...readAllItems(startDate, nextCursor)] : items;
}

test('the latest entry is the last by wall-clock time, not by instant', () => {
  const [evening] = insertEntries(['2027-01-10T21:00:00+09:00', '2027-01-10T18:00:00-05:00']);
  expect(findLatestWeightEntry(database)).toEqual(evening);
});

test('the latest entry is hidden when it precedes the start date', () => {
  insertEntries(['2026-12-12T23:59:00+01:00']);
  expect(findLatestWeightEntry(database, '2026-12-13')).toBeNull();
});

test('undoing a delete restores the entry', () => {
  const [entry] = insertEntries(['2027-01-10T07:00:00+01:00']);
  deleteWeightEntry(database, entry.id)(database);
  expect(findLatestWeightEntry(database)).toEqual(entry);
});

test('pages return each entry once when all have the same time', () => {
  const entries = insertEntries(Array(100).fill('2027-01-10T07:00:00+01:00'));
  expect(readAllItems().map(({ entry }) => entry)).toEqual(entries.reverse());
});

test('each item has its previous entry across page boundaries', () => {
  const dates = Array.from({ length: 100 }, (_, index) => addDays('2027-01-10', -index));
  const entries = insertEntries(dates.map((date) => `${date}T07:00:00+01:00`));
  expect(readAllItems().map((item) => item.previousEntry)).toEqual([...entries.slice(1), null]);
});

test('a page reveals nothing from before the start date', () => {
  const [, entry] = insertEntries(['2026-12-12T07:00:00+01:00', '2026-12-13T07:00:00+01:00']);
  expect(readAllItems('2026-12-13')).toEqual([{ entry, previousEntry: null }]);
});
