import { buildCompound, buildDoseLog, buildWeightEntry } from '@cadra/dev/testing/builders';
import { flushUpdates, pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { insertRows } from '@/db/rows';
import { compounds, doseLogs, weightEntries } from '@/db/schema';

const RECENT_WEIGHTS = { '2026-12-14': 89.6, '2027-01-08': 86.7, '2027-01-11': 86.4 };
const WEIGHTS_WITH_OLDER_ENTRY = { '2026-11-27': 92, ...RECENT_WEIGHTS };

function storeWeights(database, kgByDate) {
  const entries = Object.entries(kgByDate).map(([date, kg]) =>
    buildWeightEntry({ id: date, measuredAt: `${date}T07:00:00+01:00`, kg }),
  );
  insertRows(database, weightEntries, entries);
}

function renderWeights(kgByDate, options) {
  const prepare = (database) => storeWeights(database, kgByDate);
  return renderApp({ url: '/weight', prepare, ...options });
}

function storeTitration(database) {
  storeWeights(database, RECENT_WEIGHTS);
  insertRows(database, compounds, [
    buildCompound(),
    buildCompound({ id: 'bpc', name: 'BPC-157', category: 'peptide', unit: 'mcg' }),
  ]);
  insertRows(database, doseLogs, [
    buildDoseLog({ id: 'first', takenAt: '2026-12-14T08:00:00+01:00' }),
    buildDoseLog({ id: 'second', takenAt: '2026-12-21T08:00:00+01:00' }),
    buildDoseLog({ id: 'third', takenAt: '2026-12-28T08:00:00+01:00', amount: 5 }),
    buildDoseLog({ id: 'peptide', compoundId: 'bpc', amount: 250, unit: 'mcg' }),
  ]);
}

test('an empty logbook invites the first weight', async () => {
  await renderWeights({});
  await pressControl('Log your first weight');
  expect(screen).toHavePathname('/weight/new');
});

test('the pill shows the change over 30 days', async () => {
  await renderWeights(RECENT_WEIGHTS);
  expect(await screen.findByText('−3.2 kg in 30 days')).toBeOnTheScreen();
});

test('one entry has no change pill', async () => {
  await renderWeights({ '2027-01-11': 86.4 });
  await screen.findByRole('img', { name: 'Weight chart with one entry: 86.4 kg on Jan 11.' });
  expect(screen.queryByText(/in 30 days/)).toBeNull();
});

test('the chart has a summary for screen readers', async () => {
  await renderWeights(RECENT_WEIGHTS);
  expect(await screen.findByRole('img')).toHaveAccessibleName(
    'Weight chart from 89.6 kg on Dec 14, 2026 to 86.4 kg on Jan 11. Lowest 86.4 kg, highest 89.6 kg.',
  );
});

test('a row shows the change from the previous entry', async () => {
  await renderWeights(RECENT_WEIGHTS);
  const name = 'Today, 07:00, 86.4 kg, change of −0.3 kg';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a tap on the chart reads the nearest point', async () => {
  await renderWeights(RECENT_WEIGHTS);
  fireEvent(await screen.findByTestId('chartTouchArea'), 'responderRelease', {
    nativeEvent: { locationX: 30, locationY: 90 },
  });
  expect(screen.getByText('Dec 14, 2026, 07:00')).toBeOnTheScreen();
});

test('the chart marks each dose of the GLP-1', async () => {
  await renderApp({ url: '/weight', prepare: storeTitration });
  expect(await screen.findAllByTestId('doseMarker')).toHaveLength(3);
});

test('the chart labels each titration step', async () => {
  await renderApp({ url: '/weight', prepare: storeTitration });
  const labels = await screen.findAllByText(/^[\d.]+ mg$/);
  expect(labels.map(({ props }) => props.children)).toEqual(['2.5\u00A0mg', '5\u00A0mg']);
});

test('another compound can be chosen for the chart', async () => {
  await renderApp({ url: '/weight', prepare: storeTitration });
  await pressControl('Tirzepatide doses');
  await pressControl('BPC-157', 'radio');
  const name = /Doses of BPC-157: 250 mcg from Jan 11/;
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

describe('without Pro', () => {
  test('the Pro row replaces an older entry', async () => {
    await renderWeights(WEIGHTS_WITH_OLDER_ENTRY);
    expect(await screen.findByText('Older entries with Pro')).toBeOnTheScreen();
    expect(screen.queryByText('92 kg')).toBeNull();
  });

  test('there is no Pro row when nothing is hidden', async () => {
    await renderWeights(RECENT_WEIGHTS);
    await screen.findByText('89.6 kg');
    expect(screen.queryByText('Older entries with Pro')).toBeNull();
  });

  test('the chart is empty when every entry is older', async () => {
    await renderWeights({ '2026-11-27': 92 });
    expect(await screen.findByText('No weight logged in these dates')).toBeOnTheScreen();
  });

  test('the chart cannot be scrolled back', async () => {
    await renderWeights(WEIGHTS_WITH_OLDER_ENTRY);
    await screen.findByRole('img');
    expect(screen.queryByRole('button', { name: 'Show earlier weights' })).toBeNull();
  });

  test('a longer range opens the paywall', async () => {
    await renderWeights(WEIGHTS_WITH_OLDER_ENTRY);
    await pressControl('90 days', 'radio');
    expect(screen).toHavePathnameWithParams('/paywall?feature=history');
  });

  test('the chosen range shows after a purchase', async () => {
    await renderWeights(WEIGHTS_WITH_OLDER_ENTRY);
    await pressControl('90 days', 'radio');
    await pressControl(/^Subscribe/);
    expect(await screen.findByText('−5.6 kg in 90 days')).toBeOnTheScreen();
  });
});

describe('with Pro', () => {
  test('the range "All" includes the oldest entry', async () => {
    await renderWeights(WEIGHTS_WITH_OLDER_ENTRY, { isPro: true });
    await pressControl('All', 'radio');
    expect(await screen.findByText('−5.6 kg overall')).toBeOnTheScreen();
  });

  test('scrolling the chart shows the previous 30 days', async () => {
    await renderWeights(WEIGHTS_WITH_OLDER_ENTRY, { isPro: true });
    const { width } = Dimensions.get('window');
    fireEvent.scroll(await screen.findByTestId('weightChartPages'), {
      nativeEvent: {
        contentOffset: { x: width, y: 0 },
        contentSize: { width: 2 * width, height: 200 },
        layoutMeasurement: { width, height: 200 },
      },
    });
    await flushUpdates();
    expect(screen.getByText('Nov 13 – Dec 12, 2026')).toBeOnTheScreen();
  });
});

describe('the tile on Today', () => {
  test('shows the latest weight', async () => {
    await renderWeights(RECENT_WEIGHTS, { url: '/' });
    expect(await screen.findByRole('button', { name: 'Weight, 86.4 kg, Today' })).toBeOnTheScreen();
  });

  test('does not show a weight that the free limit hides', async () => {
    await renderWeights({ '2026-11-27': 92 }, { url: '/' });
    const name = 'Weight, None lately, Older entries with Pro';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('opens the editor in one tap', async () => {
    await renderWeights(RECENT_WEIGHTS, { url: '/' });
    await pressControl('Log weight');
    expect(screen).toHavePathname('/weight/new');
  });
});
