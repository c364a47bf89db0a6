import {
  buildCheckIn,
  buildCompound,
  buildDoseLog,
  buildLabResult,
  buildWeightEntry,
} from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { insertRows } from './rows';
import { checkIns, compounds, doseLogs, labResults, weightEntries } from './schema';
import { hasHiddenTimelineEntries, readTimelinePage, TIMELINE_TYPES } from './timeline';

const everything = { types: TIMELINE_TYPES, compoundId: null, startDate: null };
let database;

function listAllIds(filter) {
  const ids = [];
  let cursor = null;
  do {
    const page = readTimelinePage(database, filter, cursor);
    ids.push(...page.items.map((entry) => entry.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

const buildMany = (build, prefix, count) =>
  Array.from({ length: count }, (_, index) => build({ id: `${prefix}${index}` }));

beforeEach(async () => {
  database = await createTestDatabase();
  insertRows(database, compounds, [buildCompound(), buildCompound({ id: 'other' })]);
});

test('entries of all types are merged newest first', () => {
  insertRows(database, doseLogs, [buildDoseLog()]);
  insertRows(database, weightEntries, [buildWeightEntry()]);
  insertRows(database, checkIns, [buildCheckIn()]);
  insertRows(database, labResults, [buildLabResult()]);
  expect(listAllIds(everything)).toEqual(['dose', 'weight', 'checkIn', 'lab']);
});

test.each([
  ['doses', doseLogs, buildDoseLog],
  ['weights', weightEntries, buildWeightEntry],
  ['lab results', labResults, buildLabResult],
])('paging returns each of 100 simultaneous %s once', (_, table, build) => {
  const rows = buildMany(build, 'id', 100);
  insertRows(database, table, rows);
  expect(listAllIds(everything).sort()).toEqual(rows.map((row) => row.id).sort());
});

test('an entry keeps its recorded order after travel', () => {
  insertRows(database, doseLogs, [
    buildDoseLog({ id: 'berlin', takenAt: '2027-01-11T09:00:00+01:00' }),
    buildDoseLog({ id: 'newYork', takenAt: '2027-01-11T08:00:00-05:00' }),
  ]);
  expect(listAllIds(everything)).toEqual(['berlin', 'newYork']);
});

test('the compound filter keeps only its doses', () => {
  insertRows(database, doseLogs, [
    buildDoseLog(),
    buildDoseLog({ id: 'otherDose', compoundId: 'other' }),
  ]);
  expect(listAllIds({ ...everything, compoundId: 'other' })).toEqual(['otherDose']);
});

test('an entry on the start date is not hidden', () => {
  insertRows(database, checkIns, [buildCheckIn({ day: '2026-12-13' })]);
  expect(hasHiddenTimelineEntries(database, { ...everything, startDate: '2026-12-13' })).toBe(
    false,
  );
});

test('an entry on the day before the start date is hidden', () => {
  insertRows(database, doseLogs, [buildDoseLog({ takenAt: '2026-12-12T23:59:00+01:00' })]);
  expect(hasHiddenTimelineEntries(database, { ...everything, startDate: '2026-12-13' })).toBe(true);
});
