import { buildLabResult } from '@cadra/dev/testing/builders';
import { pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { screen } from '@testing-library/react-native';
import { insertRows } from '@/db/rows';
import { labResults } from '@/db/schema';

const TREND_URL = '/labs/trend?marker=totalTestosterone';
const OCTOBER = { drawnOn: '2026-10-09', value: 500 };
const DECEMBER = { drawnOn: '2026-12-20', value: 600 };
const JANUARY = { drawnOn: '2027-01-05', value: 650 };

function renderResults(overridesList, options) {
  const results = overridesList.map((row, index) => buildLabResult({ id: `id-${index}`, ...row }));
  return renderApp({
    prepare: (database) => insertRows(database, labResults, results),
    ...options,
  });
}

test('acceptance 7: Lab change pill', async () => {
  await renderResults([OCTOBER, JANUARY], { url: '/labs', isPro: true });
  await pressControl(/^Total testosterone/);
  const name = /^Chart from 500 ng\/dL on Oct 9, 2026 to 650 ng\/dL on Jan 5, 2027/;
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  expect(screen.getAllByTestId('chartMarker')).toHaveLength(2);
  // One pill is above the chart, and one in the result's row.
  expect(screen.getAllByText('+150')).toHaveLength(2);
});

describe('the trend', () => {
  const options = { url: TREND_URL, isPro: true };

  test('shows +5.2 for 500 ng/dL, then 22.5 nmol/L', async () => {
    await renderResults([OCTOBER, { ...JANUARY, value: 22.5, unit: 'nmol/L' }], options);
    expect(await screen.findAllByText('+5.2')).toHaveLength(2);
  });

  test('is charted in the unit of the latest result', async () => {
    await renderResults([OCTOBER, { ...JANUARY, value: 22.5, unit: 'nmol/L' }], options);
    const name = /^Chart from 17\.3 nmol\/L \(entered as 500 ng\/dL\)/;
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  test('explains a result that does not convert, and gives it no pill', async () => {
    await renderResults([{ ...OCTOBER, unit: 'mg' }, JANUARY], options);
    expect(await screen.findByText(/^1 result is not on the chart/)).toBeOnTheScreen();
    expect(screen.queryByText('+150')).toBeNull();
  });

  test('asks for a second result when it has one', async () => {
    await renderResults([JANUARY], options);
    expect(await screen.findByText('Add another result to see the change.')).toBeOnTheScreen();
  });

  test('opens the editor with its marker and latest unit', async () => {
    await renderResults([{ ...JANUARY, unit: 'nmol/L' }], options);
    await pressControl('Add lab result');
    expect(await screen.findByLabelText('Marker, Total testosterone')).toBeOnTheScreen();
    expect(screen.getByLabelText('Unit, nmol/L')).toBeOnTheScreen();
  });

  test('is empty after its only result is deleted', async () => {
    await renderResults([JANUARY], options);
    await pressControl(/^Jan 5, 2027/);
    await pressControl('Delete result');
    expect(await screen.findByText('No lab results yet')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('invites the first result when it is empty', async () => {
    await renderResults([], { url: '/labs' });
    await pressControl('Add a result');
    expect(screen).toHavePathname('/labs/new');
  });

  test('has one row for all spellings of a free-text marker', async () => {
    const results = [
      { ...DECEMBER, marker: 'ferritin' },
      { ...JANUARY, marker: 'Ferritin' },
    ];
    await renderResults(results, { url: '/labs' });
    expect(await screen.findAllByRole('button', { name: /^ferritin/i })).toHaveLength(1);
  });
});

describe('without Pro', () => {
  test('the upgrade prompt replaces the chart', async () => {
    await renderResults([DECEMBER, JANUARY], { url: TREND_URL });
    expect(await screen.findByRole('button', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
    expect(screen.queryByRole('img')).toBeNull();
  });

  test('a result has no change pill', async () => {
    await renderResults([DECEMBER, JANUARY], { url: '/labs' });
    await screen.findByText('650');
    expect(screen.queryByText('+50')).toBeNull();
  });

  test('each result of the last 30 days can be opened', async () => {
    await renderResults([DECEMBER, JANUARY], { url: TREND_URL });
    await pressControl(/^Dec 20, 2026/);
    expect(await screen.findByLabelText('Value')).toHaveDisplayValue('600');
  });

  test.each(['/labs', TREND_URL])('on %s, the Pro row replaces an older result', async (url) => {
    await renderResults([OCTOBER], { url });
    expect(await screen.findByText('Older entries with Pro')).toBeOnTheScreen();
    expect(screen.queryByText('500')).toBeNull();
  });
});
