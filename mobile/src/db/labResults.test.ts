import { buildLabResult } from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import {
  hasLabResultsBefore,
  listLabSeries,
  listLatestLabResults,
  readLabPage,
} from './labResults';
import { insertRows } from './rows';
import { labResults } from './schema';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

/** The ids descend, so that an order by id fails the tests of insertion order. */
function insertResults(overridesList) {
  const results = overridesList.map((overrides, index) =>
    buildLabResult({ id: `result-${999 - index}`, ...overrides }),
  );
  insertRows(database, labResults, results);
  return results;
}

function readAllItems(marker, cursor = null) {
  const { items, nextCursor } = readLabPage(database, marker, { startDate: null, cursor });
  return nextCursor ? [...items, ...readAllItems(marker, nextCursor)] : items;
}

test('each marker is listed once, with its latest two results', () => {
  const [, july, october, estradiol] = insertResults([
    { drawnOn: '2026-04-02' },
    { drawnOn: '2026-07-06' },
    { drawnOn: '2026-10-09' },
    { drawnOn: '2026-07-06', marker: 'estradiol' },
  ]);
  expect(listLatestLabResults(database, null)).toEqual([
    { result: october, previousResult: july },
    { result: estradiol, previousResult: null },
  ]);
});

test('free-text markers group regardless of case and outer spaces', () => {
  const [, previousResult, result] = insertResults([
    { drawnOn: '2026-04-02', marker: 'ÖSTRON' },
    { drawnOn: '2026-07-06', marker: ' östron ' },
    { drawnOn: '2026-10-09', marker: 'Östron' },
  ]);
  expect(listLatestLabResults(database, null)).toEqual([{ result, previousResult }]);
});

test('the list reveals nothing from before the start date', () => {
  const [, , result] = insertResults([
    { drawnOn: '2026-12-12', marker: 'estradiol' },
    { drawnOn: '2026-12-12' },
    { drawnOn: '2026-12-13' },
  ]);
  expect(listLatestLabResults(database, '2026-12-13')).toEqual([{ result, previousResult: null }]);
});

test('of two results on one date, the one entered later is the latest', () => {
  const [previousResult, result] = insertResults([{ value: 500 }, { value: 650 }]);
  expect(listLatestLabResults(database, null)).toEqual([{ result, previousResult }]);
});

test('pages return each result once when all have the same date', () => {
  const results = insertResults(Array(100).fill({}));
  expect(readAllItems('totalTestosterone').map(({ result }) => result)).toEqual(results.reverse());
});

test('a series has one marker in all its spellings, oldest first', () => {
  insertResults([
    { drawnOn: '2026-10-09', marker: 'Ferritin', value: 95 },
    { drawnOn: '2026-07-06', marker: 'estradiol', value: 30 },
    { drawnOn: '2026-04-02', marker: 'ferritin', value: 80 },
  ]);
  expect(listLabSeries(database, 'FERRITIN').map(({ value }) => value)).toEqual([80, 95]);
});

test('older results of another marker do not count as hidden', () => {
  insertResults([{ drawnOn: '2026-04-02', marker: 'estradiol' }]);
  expect(hasLabResultsBefore(database, '2026-12-13', 'totalTestosterone')).toBe(false);
});
