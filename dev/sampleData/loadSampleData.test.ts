import { addDays, toInstant } from '@/core/calendar';
import { listOccurrences } from '@/core/occurrences';
import { listCompounds } from '@/db/compounds';
import { listActiveSchedules } from '@/db/schedules';
import { doseLogs } from '@/db/schema';
import { readSettings } from '@/db/settings';
import { readNewVialData } from '@/db/vialOverview';
import { createTestDatabase } from '../testing/createTestDatabase';
import { loadSampleData } from './loadSampleData';

const TODAY = '2027-01-11';
const NOW = toInstant(TODAY, '00:05');
const PROTOCOLS = ['glp1', 'trt', 'hrt', 'peptides'] as const;
let database;

const listDoseLogs = () => database.select().from(doseLogs).all();

beforeEach(async () => {
  database = await createTestDatabase();
});

describe.each(PROTOCOLS)('%s', (scenario) => {
  test('has a dose due today on every weekday', () => {
    for (let offset = 0; offset < 7; offset += 1) {
      const date = addDays(TODAY, offset);
      loadSampleData(database, scenario, toInstant(date, '09:00'));
      const occurrences = listActiveSchedules(database).flatMap(({ schedule }) =>
        listOccurrences(schedule, [], { fromDate: date, toDate: date }),
      );
      expect(occurrences).not.toEqual([]);
    }
  });

  test('has no open vial that holds less than the next dose', () => {
    loadSampleData(database, scenario, NOW);
    const spentVials = listCompounds(database).flatMap(
      ({ id }) => readNewVialData(database, id, TODAY).replacedVial ?? [],
    );
    expect(spentVials).toEqual([]);
  });

  test('has a skipped dose', () => {
    loadSampleData(database, scenario, NOW);
    expect(listDoseLogs()).toContainEqual(expect.objectContaining({ status: 'skipped' }));
  });

  test('has no dose in the future', () => {
    loadSampleData(database, scenario, NOW);
    expect(listDoseLogs().filter((log) => new Date(log.takenAt) > NOW)).toEqual([]);
  });
});

test('loading a scenario twice gives the same rows', () => {
  loadSampleData(database, 'peptides', NOW);
  const firstLogs = listDoseLogs();
  loadSampleData(database, 'peptides', NOW);
  expect(listDoseLogs()).toEqual(firstLogs);
});

test('empty removes the previous scenario', () => {
  loadSampleData(database, 'trt', NOW);
  loadSampleData(database, 'empty', NOW);
  expect(listCompounds(database)).toEqual([]);
});

test('empty marks first launch as done', () => {
  loadSampleData(database, 'empty', NOW);
  expect(readSettings(database).protocolType).toBe('other');
});

test('tenYears has about 15,000 doses', () => {
  loadSampleData(database, 'tenYears', NOW);
  expect(listDoseLogs().length / 15_000).toBeCloseTo(1, 1);
});

test('dayCount overrides the length of the history', () => {
  loadSampleData(database, 'glp1', NOW, { dayCount: 21 });
  expect(listDoseLogs()).toHaveLength(3);
});
