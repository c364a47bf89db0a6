import { buildCheckIn, buildCompound, buildDoseLog } from '@cadra/dev/testing/builders';
import { pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { screen } from '@testing-library/react-native';
import { insertRows } from '@/db/rows';
import { checkIns, compounds, doseLogs } from '@/db/schema';

const url = '/check-ins';

function storeHistory(database) {
  insertRows(database, compounds, [buildCompound()]);
  insertRows(database, doseLogs, [buildDoseLog({ takenAt: '2027-01-04T08:00:00+01:00' })]);
  insertRows(database, checkIns, [
    buildCheckIn({ id: 'old', day: '2026-11-03', energy: 1 }),
    buildCheckIn({ id: 'first', day: '2027-01-05', energy: 2, mood: 5 }),
    buildCheckIn({ id: 'second', day: '2027-01-06', energy: 5, mood: 5 }),
  ]);
}

test('with no check-ins, the history offers to add one', async () => {
  await renderApp({ url });
  expect(screen.getByText('No check-ins yet')).toBeOnTheScreen();
});

test("a week's bar gives its average", async () => {
  await renderApp({ url, prepare: storeHistory });
  expect(screen.getByLabelText('Week of Jan 4: average 3.5, from 2 check-ins')).toBeOnTheScreen();
});

test('choosing another score changes the averages', async () => {
  await renderApp({ url, prepare: storeHistory });
  await pressControl('Mood', 'radio');
  expect(screen.getByLabelText(/^Week of Jan 4: average 5.0/)).toBeOnTheScreen();
});

test('scores are averaged by days since the last dose', async () => {
  await renderApp({ url, prepare: storeHistory });
  expect(screen.getByLabelText('Day 2: 5.0, from 1 check-in')).toBeOnTheScreen();
});

test('a free user is told about older check-ins', async () => {
  await renderApp({ url, prepare: storeHistory });
  expect(screen.getByText('Older entries with Pro')).toBeOnTheScreen();
});

test('a Pro user can move to earlier weeks', async () => {
  await renderApp({ url, isPro: true, prepare: storeHistory });
  await pressControl('Earlier weeks');
  expect(screen.getByLabelText('Week of Nov 2: 1.0, from 1 check-in')).toBeOnTheScreen();
});
