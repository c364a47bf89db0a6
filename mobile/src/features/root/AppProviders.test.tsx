import { createFakeServices } from '@cadra/dev/fakes/createFakeServices';
import { buildCompound } from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import {
  fillField,
  launchApp,
  pressControl,
  renderApp,
  setAppState,
} from '@cadra/dev/testing/renderApp';
import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { listCompounds, saveCompound } from '@/db/compounds';
import { updateSettings } from '@/db/settings';

const STARTUP_FAILURE_TITLE = 'Your logbook couldn’t be opened';

describe('failures', () => {
  let consoleError;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });

  afterEach(() => consoleError.mockRestore());

  test('a database that fails to open can be opened on retry', async () => {
    const database = await createTestDatabase();
    updateSettings(database, { protocolType: 'other' });
    const createServices = jest
      .fn()
      .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'))
      .mockResolvedValue(createFakeServices(database));
    await launchApp(createServices);
    expect(screen.getByText(STARTUP_FAILURE_TITLE)).toBeOnTheScreen();
    await pressControl('Try again');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  test('a failed migration resets nothing', async () => {
    const { database } = await renderApp({
      prepare: (database) => {
        saveCompound(database, buildCompound());
        // The migration runs again, and fails on the tables that exist.
        database.run(sql`DELETE FROM __drizzle_migrations`);
      },
    });
    expect(screen.getByText(STARTUP_FAILURE_TITLE)).toBeOnTheScreen();
    expect(listCompounds(database)).toEqual([buildCompound()]);
  });

  test('a failed read shows a retry in place of the list', async () => {
    await renderApp({
      url: '/timeline',
      prepare: (database) => database.run(sql`DROP TABLE lab_results`),
    });
    expect(screen.getByText('This couldn’t be loaded')).toBeOnTheScreen();
  });

  test('a render error shows the failure screen', async () => {
    await renderApp({
      url: '/timeline',
      prepare: (database) =>
        database.run(sql`INSERT INTO lab_results VALUES ('id', 'psa', 1, '', 'not a date', '')`),
    });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });
});

test('a deep link before first launch leads to the disclaimer', async () => {
  await renderApp({ url: '/check-ins/2027-01-11', isFirstLaunch: true });
  expect(screen.queryByRole('button', { name: 'Save check-in' })).toBeNull();
  expect(screen.getAllByText(/medical advice/i)[0]).toBeOnTheScreen();
});

test('an unknown link offers the way to Today', async () => {
  await renderApp({ url: '/unknown' });
  await pressControl('Go to Today');
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('a new time zone restarts the runtime on foreground', async () => {
  const { deviceLocale } = await renderApp();
  deviceLocale.updateSettings({ timeZone: 'America/New_York' });
  await setAppState('active');
  expect(deviceLocale.restartCount).toBe(1);
});

describe('a new time zone while a form has changes', () => {
  let deviceLocale;

  beforeEach(async () => {
    ({ deviceLocale } = await renderApp({ url: '/weight/new' }));
    await fillField('Weight in kg', '82.4');
    deviceLocale.updateSettings({ timeZone: 'America/New_York' });
    await setAppState('active');
  });

  test('does not restart the runtime', () => {
    expect(deviceLocale.restartCount).toBe(0);
  });

  test('restarts it on the first foreground after saving', async () => {
    await pressControl('Save weight');
    await setAppState('active');
    expect(deviceLocale.restartCount).toBe(1);
  });
});
