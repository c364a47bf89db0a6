import { buildCompound, buildDoseLog, buildWeightEntry } from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { addDays } from '@/core/calendar';
import { dateTimeToChartDay } from '@/core/chartSeries';
import { insertRows } from './rows';
import { compounds, doseLogs, weightEntries } from './schema';
import { listChartCompounds, listDoseMarkers, readWeightSeries } from './weightChart';

const LAST_30_DAYS = { fromDate: '2026-12-13', toDate: '2027-01-11' };
const TEN_YEARS = { fromDate: '2017-01-11', toDate: '2027-01-11' };
const DAILY_TIMES = Array.from(
  { length: 3_653 },
  (_, index) => `${addDays(TEN_YEARS.fromDate, index)}T07:00:00+01:00`,
);

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  insertRows(database, compounds, [
    buildCompound(),
    buildCompound({ id: 'other', category: 'peptide' }),
  ]);
});

function insertWeights(overridesList) {
  const rows = overridesList.map((row, index) => buildWeightEntry({ id: `id-${index}`, ...row }));
  insertRows(database, weightEntries, rows);
}

function insertDoses(overridesList) {
  const rows = overridesList.map((row, index) => buildDoseLog({ id: `id-${index}`, ...row }));
  insertRows(database, doseLogs, rows);
}

test('a range without entries has no summary', () => {
  expect(readWeightSeries(database, LAST_30_DAYS)).toEqual({ samples: [], summary: null });
});

test('a range includes the whole of its first and last day', () => {
  insertWeights([
    { measuredAt: '2026-12-12T23:59:59+01:00', kg: 91 },
    { measuredAt: '2026-12-13T00:00:00+01:00', kg: 90 },
    { measuredAt: '2027-01-11T23:59:59+01:00', kg: 86 },
    { measuredAt: '2027-01-12T00:00:00+01:00', kg: 85 },
  ]);
  expect(readWeightSeries(database, LAST_30_DAYS).samples.map(({ kg }) => kg)).toEqual([90, 86]);
});

test('a sample is at its recorded wall-clock time', () => {
  const measuredAt = '2027-01-10T21:00:00-05:00';
  insertWeights([{ measuredAt }]);
  const [sample] = readWeightSeries(database, LAST_30_DAYS).samples;
  expect(sample.day).toBeCloseTo(dateTimeToChartDay(measuredAt), 5);
});

test('ten years of daily entries become means of 31 days', () => {
  insertWeights(DAILY_TIMES.map((measuredAt, index) => ({ measuredAt, kg: 80 + (index % 31) })));
  const { samples } = readWeightSeries(database, TEN_YEARS);
  expect(samples).toHaveLength(118);
  expect(samples[0]).toMatchObject({ kg: 95, entryCount: 31 });
});

test('the summary of a downsampled range describes the entries, not the means', () => {
  const kgByIndex = { 0: 95, 100: 99, 200: 70, 3_652: 75 };
  insertWeights(
    DAILY_TIMES.map((measuredAt, index) => ({ measuredAt, kg: kgByIndex[index] ?? 80 })),
  );
  expect(readWeightSeries(database, TEN_YEARS).summary).toMatchObject({
    entryCount: 3_653,
    firstKg: 95,
    lastKg: 75,
    lowestKg: 70,
    highestKg: 99,
  });
});

test('markers are the taken doses of one compound', () => {
  insertDoses([
    { takenAt: '2027-01-04T08:00:00+01:00' },
    { takenAt: '2027-01-05T08:00:00+01:00', compoundId: 'other' },
    { takenAt: '2027-01-11T08:00:00+01:00', status: 'skipped' },
  ]);
  expect(listDoseMarkers(database, 'compound', LAST_30_DAYS)).toEqual([
    { takenAt: '2027-01-04T08:00:00+01:00', amount: 2.5, unit: 'mg' },
  ]);
});

test('downsampled markers keep the first dose of a new amount', () => {
  insertDoses(DAILY_TIMES.map((takenAt, index) => ({ takenAt, amount: index < 40 ? 2.5 : 5 })));
  const markers = listDoseMarkers(database, 'compound', TEN_YEARS);
  expect(markers).toHaveLength(119);
  expect(markers.find(({ amount }) => amount === 5).takenAt).toBe(DAILY_TIMES[40]);
});

test('a compound without a taken dose is not offered for the chart', () => {
  insertDoses([{ compoundId: 'compound', status: 'skipped' }, { compoundId: 'other' }]);
  expect(listChartCompounds(database).map(({ id }) => id)).toEqual(['other']);
});

test('a GLP-1 is offered before a compound with a later dose', () => {
  insertDoses([{ takenAt: '2027-01-04T08:00:00+01:00' }, { compoundId: 'other' }]);
  expect(listChartCompounds(database).map(({ id }) => id)).toEqual(['compound', 'other']);
});
