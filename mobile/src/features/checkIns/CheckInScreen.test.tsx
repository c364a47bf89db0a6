import { buildCheckIn } from '@cadra/dev/testing/builders';
import { fillField, flushUpdates, pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import Slider from '@react-native-community/slider';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { saveCheckIn } from '@/db/checkIns';
import { checkIns } from '@/db/schema';
import { readSettings } from '@/db/settings';

const url = '/check-ins/2027-01-11';
const storeCheckIn = (database) => saveCheckIn(database, buildCheckIn());
const listStoredCheckIns = (database) => database.select().from(checkIns).all();

async function setScore(label, score) {
  const slider = within(await screen.findByLabelText(label)).UNSAFE_getByType(Slider);
  fireEvent(slider, 'valueChange', score);
  await flushUpdates();
}

test('acceptance 5: One check-in per day', async () => {
  const { database } = await renderApp({ url, prepare: storeCheckIn });
  await setScore('Energy', 5);
  await setScore('Mood', 1);
  await pressControl('Save check-in');
  expect(listStoredCheckIns(database)).toEqual([buildCheckIn({ energy: 5, mood: 1 })]);
});

test('Undo restores the replaced check-in', async () => {
  const { database } = await renderApp({ url, prepare: storeCheckIn });
  await setScore('Energy', 5);
  await pressControl('Save check-in');
  await pressControl('Undo');
  expect(listStoredCheckIns(database)).toEqual([buildCheckIn()]);
});

test('a check-in can be deleted', async () => {
  const { database } = await renderApp({ url, prepare: storeCheckIn });
  await pressControl('Delete check-in');
  expect(listStoredCheckIns(database)).toEqual([]);
});

test('"Doesn’t apply to me" stores no fifth score', async () => {
  const { database } = await renderApp({ url });
  await pressControl('Doesn’t apply to me');
  await pressControl('Save check-in');
  expect(listStoredCheckIns(database)).toMatchObject([{ morningErection: null }]);
});

test('"Doesn’t apply to me" is remembered', async () => {
  const { database } = await renderApp({ url });
  await pressControl('Doesn’t apply to me');
  expect(readSettings(database).tracksMorningErection).toBe(false);
});

test('a past day can be filled in', async () => {
  const { database } = await renderApp({ url });
  await pressControl('Previous day');
  await pressControl('Save check-in');
  expect(listStoredCheckIns(database)).toMatchObject([{ day: '2027-01-10' }]);
});

test('a future day cannot be filled in', async () => {
  await renderApp({ url: '/check-ins/2027-01-12' });
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

test('a note past the limit gets a message at its field', async () => {
  await renderApp({ url });
  await fillField('Note', 'a'.repeat(2_001));
  await pressControl('Save check-in');
  expect(screen.getByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
  await renderApp({ url });
  await fillField('Note', 'Slept well');
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('discarding the changes leaves the form', async () => {
  await renderApp({ url });
  await fillField('Note', 'Slept well');
  await pressControl('Back');
  await pressControl('Discard');
  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('a failed save keeps the form and says so', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const { database } = await renderApp({ url });
  await fillField('Note', 'Slept well');
  database.run(sql`PRAGMA query_only = ON`);
  await pressControl('Save check-in');
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slept well');
});

test('a failed Undo can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const { database } = await renderApp({ url, prepare: storeCheckIn });
  await pressControl('Delete check-in');
  database.run(sql`PRAGMA query_only = ON`);
  await pressControl('Undo');
  database.run(sql`PRAGMA query_only = OFF`);
  await pressControl('Undo');
  expect(listStoredCheckIns(database)).toEqual([buildCheckIn()]);
});
