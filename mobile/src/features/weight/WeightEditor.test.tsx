import { buildWeightEntry } from '@cadra/dev/testing/builders';
import { fillField, pickDateTime, pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { weightEntries } from '@/db/schema';
import { updateSettings } from '@/db/settings';
import { saveWeightEntry } from '@/db/weightEntries';

const storedEntry = buildWeightEntry({ kg: 80, measuredAt: '2027-01-10T07:00:00+01:00' });
const listStoredEntries = (database) => database.select().from(weightEntries).all();

function renderEditor(url, weightUnit = 'kg') {
  return renderApp({
    url,
    prepare: (database) => {
      updateSettings(database, { weightUnit });
      saveWeightEntry(database, storedEntry);
    },
  });
}

async function saveWeight(text) {
  await fillField(/^Weight in/, text);
  await pressControl('Save weight');
}

test('a typed weight is saved with the current time', async () => {
  const { database } = await renderApp({ url: '/weight/new' });
  await saveWeight('86,4');
  expect(listStoredEntries(database)).toMatchObject([
    { kg: 86.4, measuredAt: '2027-01-11T09:41:00+01:00', source: 'manual' },
  ]);
});

test('the default unit follows the region of the device', async () => {
  await renderApp({
    url: '/weight/new',
    prepare: (_, { deviceLocale }) => deviceLocale.updateSettings({ regionWeightUnit: 'lb' }),
  });
  expect(await screen.findByLabelText('Weight in lb')).toBeOnTheScreen();
});

test('pounds come back as typed, even when the unit was kilograms', async () => {
  await renderEditor('/weight');
  await pressControl('Log weight');
  await fillField('Weight in kg', '180.25');
  await pressControl('lb', 'radio');
  await pressControl('Save weight');
  expect(await screen.findByRole('button', { name: /^Today, .* 180\.25 lb/ })).toBeOnTheScreen();
});

test.each([
  ['kg', '19.9', 'Enter a weight from 20 to 400 kg.'],
  ['kg', '400.1', 'Enter a weight from 20 to 400 kg.'],
  ['lb', '44', 'Enter a weight from 44.1 to 881.8 lb.'],
  ['kg', '', 'Enter a number.'],
  ['kg', '80 kg', 'Use digits only, like 1.5.'],
  ['kg', '80.1234', 'Use 3 decimal places or fewer.'],
])('in %s, "%s" is refused at the field', async (unit, text, expectedMessage) => {
  await renderEditor('/weight/new', unit);
  await saveWeight(text);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('switching to the intended unit clears the range error', async () => {
  await renderEditor('/weight/new');
  await saveWeight('410');
  await pressControl('lb', 'radio');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an ambiguous number offers its readings', async () => {
  await renderEditor('/weight/new');
  await fillField('Weight in kg', '80,125');
  await pressControl('80.125');
  expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('80.125');
});

test('a time in the future is refused', async () => {
  await renderEditor('/weight/new');
  await pickDateTime(/^When/, '2027-01-11T18:00');
  await saveWeight('80');
  expect(screen.getByRole('alert')).toHaveTextContent('This can’t be in the future.');
});

test('the step buttons start from the last weight', async () => {
  await renderEditor('/weight/new');
  await pressControl('Decrease by 0.1 kg');
  await pressControl('Decrease by 0.1 kg');
  expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('79.8');
});

test('editing only the date in pounds does not alter the stored kilograms', async () => {
  const { database } = await renderEditor('/weight/weight', 'lb');
  await pickDateTime(/^When/, '2027-01-09T08:00');
  await pressControl('Save weight');
  expect(listStoredEntries(database)).toEqual([
    { ...storedEntry, measuredAt: '2027-01-09T08:00:00+01:00' },
  ]);
});

test('switching the unit converts a stored weight', async () => {
  await renderEditor('/weight/weight');
  await pressControl('lb', 'radio');
  expect(screen.getByLabelText('Weight in lb')).toHaveDisplayValue('176.4');
});

test('a weight can be deleted', async () => {
  const { database } = await renderEditor('/weight/weight');
  await pressControl('Delete weight');
  expect(listStoredEntries(database)).toEqual([]);
});

test('Undo restores a deleted weight', async () => {
  const { database } = await renderEditor('/weight/weight');
  await pressControl('Delete weight');
  await pressControl('Undo');
  expect(listStoredEntries(database)).toEqual([storedEntry]);
});

test('a failed save keeps the typed weight and says so', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { database } = await renderEditor('/weight/new');
  database.run(sql`PRAGMA query_only = ON`);
  await saveWeight('81');
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('81');
  consoleError.mockRestore();
});
