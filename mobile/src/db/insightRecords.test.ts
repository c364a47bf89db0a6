import {
  buildCheckIn,
  buildCompound,
  buildDoseLog,
  buildLabResult,
  buildWeightEntry,
} from '../../../dev/testing/builders';
import { createTestDatabase } from '../../../dev/testing/createTestDatabase';
import { readInsightRecords } from './insightRecords';
import { insertRows } from './rows';
import { checkIns, compounds, doseLogs, labResults, weightEntries } from './schema';

const TODAY = '2027-01-11';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
  insertRows(database, compounds, [buildCompound()]);
});

test('reads today and the 89 days before it, oldest first', () => {
  for (const id of ['2027-01-12', '2027-01-11', '2026-10-14', '2026-10-13']) {
    const dateTime = `${id}T23:59:00-05:00`;
    insertRows(database, doseLogs, [buildDoseLog({ id, takenAt: dateTime })]);
    insertRows(database, checkIns, [buildCheckIn({ id, day: id })]);
    insertRows(database, weightEntries, [buildWeightEntry({ id, measuredAt: dateTime })]);
    insertRows(database, labResults, [buildLabResult({ id, drawnOn: id })]);
  }

  expect(readInsightRecords(database, TODAY)).toMatchObject({
    takenDoses: [
      { takenAt: '2026-10-14T23:59:00-05:00' },
      { takenAt: '2027-01-11T23:59:00-05:00' },
    ],
    checkIns: [{ day: '2026-10-14' }, { day: '2027-01-11' }],
    weights: [
      { measuredAt: '2026-10-14T23:59:00-05:00' },
      { measuredAt: '2027-01-11T23:59:00-05:00' },
    ],
    labs: [{ drawnOn: '2026-10-14' }, { drawnOn: '2027-01-11' }],
  });
});

test('leaves out skipped doses', () => {
  insertRows(database, doseLogs, [buildDoseLog({ status: 'skipped' })]);

  expect(readInsightRecords(database, TODAY).takenDoses).toEqual([]);
});

test('keeps the newest weights when there are more than the proxy accepts', () => {
  insertRows(database, weightEntries, [
    buildWeightEntry({ measuredAt: '2026-12-01T07:00:00+01:00', kg: 99 }),
    ...Array.from({ length: 1_000 }, (_, index) => buildWeightEntry({ id: `weight${index}` })),
  ]);

  const kgValues = readInsightRecords(database, TODAY).weights.map((weight) => weight.kg);

  expect(kgValues).toEqual(Array(1_000).fill(80));
});
