import { buildWeightEntry } from '@cadra/dev/testing/builders';
import { createSimulatedHealthModule } from '@cadra/dev/testing/createSimulatedHealthModule';
import {
  advanceTime,
  fillField,
  flushUpdates,
  pressControl,
  renderApp,
  setAppState,
} from '@cadra/dev/testing/renderApp';
import { screen } from 'expo-router/testing-library';
import { NativeModules } from 'react-native';
import { saveRow } from '@/db/rows';
import { weightEntries } from '@/db/schema';
import { readSettings, updateSettings } from '@/db/settings';
import { createAppleHealthClient } from '@/services/health/createAppleHealthClient';

jest.mock('expo-application', () => ({ applicationId: 'app.cadra.logbook' }));

const HEALTH_URL = '/settings/health';
const scaleSample = { measuredAt: new Date('2027-01-10T07:00:00+01:00'), kg: 82 };
const listEntries = (database) => database.select().from(weightEntries).all();

function createAdapter(store) {
  NativeModules.AppleHealthKit = createSimulatedHealthModule(store, 'app.cadra.logbook');
  return createAppleHealthClient();
}

/** Returns the fake's `store`, which holds the samples behind whichever client the app uses. */
async function renderWithSyncOn({ url, isPro = true, createClient = (store) => store }) {
  let store;
  const { database } = await renderApp({
    url,
    isPro,
    prepare: async (database, services) => {
      updateSettings(database, { healthSyncOn: true, weightUnit: 'kg' });
      store = services.health;
      store.permission = 'granted';
      services.health = await createClient(store);
    },
  });
  return { database, store };
}

async function saveWeight(text) {
  await fillField('Weight in kg', text);
  await pressControl('Save weight');
}

async function waitUntilUndoExpires() {
  await advanceTime(10_000);
  await flushUpdates();
}

describe.each([
  ['the fake', (store) => store],
  ['the adapter over a simulated native module', createAdapter],
])('through %s', (_, createClient) => {
  test('acceptance 10: Health sync, no echo', async () => {
    const { database, store } = await renderWithSyncOn({ url: '/weight/new', createClient });
    await saveWeight('80');
    await waitUntilUndoExpires();
    expect(store.samples).toMatchObject([{ kg: 80 }]);

    await setAppState('active');
    expect(listEntries(database)).toMatchObject([{ kg: 80, source: 'manual' }]);
    expect(store.samples).toHaveLength(1);
  });
});

test('a foreground sync does not write a weight that can still be undone', async () => {
  const { store } = await renderWithSyncOn({ url: '/weight/new' });
  await saveWeight('80');
  await setAppState('active');
  expect(store.samples).toEqual([]);
});

test('an undone weight never reaches Health', async () => {
  const { store } = await renderWithSyncOn({ url: '/weight/new' });
  await saveWeight('80');
  await pressControl('Undo');
  await waitUntilUndoExpires();
  expect(store.samples).toEqual([]);
});

test('a new sample is imported on foreground', async () => {
  const { database, store } = await renderWithSyncOn({ url: HEALTH_URL });
  store.addExternalSample(scaleSample);
  await setAppState('active');
  expect(listEntries(database)).toMatchObject([{ kg: 82, source: 'health' }]);
});

test('two syncs at once write an entry once', async () => {
  const { database, store } = await renderWithSyncOn({ url: HEALTH_URL });
  const { saveWeight: writeSample } = store;
  store.saveWeight = (sample) =>
    new Promise((resolve) => setTimeout(() => resolve(writeSample(sample)), 1_000));
  saveRow(database, weightEntries, buildWeightEntry());
  await setAppState('active');
  await setAppState('active');
  await advanceTime(5_000);
  expect(store.samples).toHaveLength(1);
});

test('nothing is synced without Pro', async () => {
  const { database, store } = await renderWithSyncOn({ url: HEALTH_URL, isPro: false });
  store.addExternalSample(scaleSample);
  await setAppState('active');
  expect(listEntries(database)).toEqual([]);
});

test('switching sync on carries earlier weights both ways', async () => {
  const { database, health } = await renderApp({ url: HEALTH_URL, isPro: true });
  saveRow(database, weightEntries, buildWeightEntry());
  health.addExternalSample(scaleSample);
  await pressControl('Sync weight', 'switch');
  expect(listEntries(database)).toHaveLength(2);
  expect(health.samples).toHaveLength(2);
});

test('a denied permission leaves the setting off with an explanation', async () => {
  const { health } = await renderApp({ url: HEALTH_URL, isPro: true });
  health.promptResult = 'denied';
  await pressControl('Sync weight', 'switch');
  expect(screen.getByRole('switch', { name: 'Sync weight' })).not.toBeChecked();
  expect(screen.getByText('Cadra isn’t allowed to use Health')).toBeOnTheScreen();
});

test('a permission that is removed later switches the setting off with an explanation', async () => {
  const { database, store } = await renderWithSyncOn({ url: HEALTH_URL });
  store.permission = 'denied';
  await setAppState('active');
  expect(readSettings(database).healthSyncOn).toBe(false);
  expect(screen.getByText('Cadra isn’t allowed to use Health')).toBeOnTheScreen();
});

test('a failed sync is shown', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const { database, store } = await renderWithSyncOn({ url: HEALTH_URL });
  saveRow(database, weightEntries, buildWeightEntry());
  store.shouldFailWrites = true;
  await pressControl('Sync now');
  expect(screen.getByText('The last sync didn’t finish')).toBeOnTheScreen();
});

test('"Sync now" reads all of Health', async () => {
  const { database, store } = await renderWithSyncOn({ url: HEALTH_URL });
  store.addExternalSample({ measuredAt: new Date('2020-01-01T07:00:00Z'), kg: 99 });
  await pressControl('Sync now');
  expect(listEntries(database)).toMatchObject([{ kg: 99 }]);
});

test('Settings has no Health row on Android', async () => {
  await renderApp({ url: '/settings', prepare: (_, services) => (services.health = null) });
  expect(screen.getByText('Restore purchases')).toBeOnTheScreen();
  expect(screen.queryByText('Apple Health')).toBeNull();
});
