import {
  buildCheckIn,
  buildCompound,
  buildDoseLog,
  buildLabResult,
  buildProgressPhoto,
  buildWeightEntry,
} from '@cadra/dev/testing/builders';
import { pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { screen } from '@testing-library/react-native';
import { insertRows } from '@/db/rows';
import {
  checkIns,
  compounds,
  doseLogs,
  labResults,
  progressPhotos,
  weightEntries,
} from '@/db/schema';
import { updateSettings } from '@/db/settings';

const url = '/timeline';

function storeEntries(database) {
  updateSettings(database, { weightUnit: 'kg' });
  insertRows(database, compounds, [buildCompound(), buildCompound({ id: 'hcg', name: 'HCG' })]);
  insertRows(database, doseLogs, [
    buildDoseLog(),
    buildDoseLog({ id: 'hcgDose', compoundId: 'hcg', amount: 500, unit: 'iu' }),
  ]);
  insertRows(database, checkIns, [buildCheckIn()]);
  insertRows(database, labResults, [buildLabResult()]);
  insertRows(database, progressPhotos, [buildProgressPhoto({ note: 'Week one' })]);
  insertRows(database, weightEntries, [
    buildWeightEntry(),
    buildWeightEntry({ id: 'old', kg: 91, measuredAt: '2026-11-27T07:00:00+01:00' }),
  ]);
}

test('an empty Timeline offers to add an entry', async () => {
  await renderApp({ url });
  expect(screen.getByRole('button', { name: 'Add an entry' })).toBeOnTheScreen();
});

test('entries are grouped under their day', async () => {
  await renderApp({ url, prepare: storeEntries });
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Timeline', 'Today', 'Tuesday, January 5']);
});

test('a free user sees the Pro row in place of a 45-day-old weight', async () => {
  await renderApp({ url, prepare: storeEntries });
  expect(screen.queryByText('91 kg')).toBeNull();
  expect(screen.getByText('Older entries with Pro')).toBeOnTheScreen();
});

test('a Pro user sees a 45-day-old weight', async () => {
  await renderApp({ url, isPro: true, prepare: storeEntries });
  expect(screen.getByText('91 kg')).toBeOnTheScreen();
});

test('the Pro row is absent when the limit hides nothing', async () => {
  await renderApp({ url, prepare: storeEntries });
  await pressControl('Doses', 'radio');
  expect(screen.queryByText('Older entries with Pro')).toBeNull();
});

test('a free user sees no photos', async () => {
  await renderApp({ url, prepare: storeEntries });
  expect(screen.queryByText(/Week one/)).toBeNull();
});

test('the type filter keeps only that type', async () => {
  await renderApp({ url, prepare: storeEntries });
  await pressControl('Labs', 'radio');
  expect(screen.getByText('Total testosterone · 500 ng/dL')).toBeOnTheScreen();
  expect(screen.queryByText('80 kg')).toBeNull();
});

test("the compound filter keeps only that compound's doses", async () => {
  await renderApp({ url, prepare: storeEntries });
  await pressControl('Compound, All compounds');
  await pressControl('HCG', 'radio');
  expect(screen.getByText('HCG · 500 IU')).toBeOnTheScreen();
  expect(screen.queryByText('Tirzepatide · 2.5 mg')).toBeNull();
});

test.each([
  [/^Tirzepatide/, 'Delete dose'],
  [/^Check-in,/, 'Delete check-in'],
  [/^80 kg/, 'Delete weight'],
  [/^Total testosterone/, 'Delete result'],
])('deleting the entry behind the row %s removes the row', async (rowName, deleteLabel) => {
  await renderApp({ url, prepare: storeEntries });
  await pressControl(rowName);
  await pressControl(deleteLabel);
  expect(screen.getByRole('radio', { name: 'All' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: rowName })).toBeNull();
});
