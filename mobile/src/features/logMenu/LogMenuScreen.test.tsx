import { buildCompound, buildDoseLog } from '@cadra/dev/testing/builders';
import { pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { screen } from '@testing-library/react-native';
import { insertRows } from '@/db/rows';
import { compounds, doseLogs } from '@/db/schema';

const url = '/log';

function storeDose(database) {
  insertRows(database, compounds, [buildCompound()]);
  insertRows(database, doseLogs, [buildDoseLog({ takenAt: '2027-01-08T08:00:00+01:00' })]);
}

test('the dose shortcut names the last dose', async () => {
  await renderApp({ url, prepare: storeDose });
  expect(screen.getByText('Last: Tirzepatide · 3 days ago')).toBeOnTheScreen();
});

test.each([
  [/^Dose,/, 'Save dose'],
  [/^Check-in,/, 'Save check-in'],
  [/^Weight,/, 'Save weight'],
  [/^Lab result,/, 'Save result'],
])('the shortcut %s opens its editor', async (shortcutName, submitLabel) => {
  await renderApp({ url, prepare: storeDose });
  await pressControl(shortcutName);
  expect(screen.getByRole('button', { name: submitLabel })).toBeOnTheScreen();
});

test('a saved check-in shows on its shortcut', async () => {
  await renderApp({ url });
  await pressControl(/^Check-in,/);
  await pressControl('Save check-in');
  expect(screen.getByText('Done today')).toBeOnTheScreen();
});
