import { buildLogbookTables, dumpDatabase, storeLogbook } from '@cadra/dev/testing/logbookSamples';
import { fillField, pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { sql } from 'drizzle-orm';
import { screen } from 'expo-router/testing-library';
import { readSettings } from '@/db/settings';

let services;

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  services = await renderApp({
    url: '/settings',
    isPro: true,
    prepare: (_, fakes) => {
      fakes.notifications.permission = 'granted';
      storeLogbook(fakes, buildLogbookTables());
    },
  });
  await pressControl(/^Delete all data/);
});

afterEach(() => jest.mocked(console.error).mockRestore());

async function confirmDeletion() {
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete everything');
}

test('acceptance 11: Delete all data', async () => {
  expect(services.notifications.listPending()).not.toEqual([]);
  await confirmDeletion();
  await pressControl('I understand and accept');
  await pressControl('Skip');

  expect(await screen.findByRole('heading', { name: /^Add your first compound/ })).toBeVisible();
  await pressControl('Timeline', 'tab');
  expect(screen.queryByText(/Tirzepatide|Check-in$|Testosterone/)).toBeNull();
  const { settings, ...entryTables } = dumpDatabase(services.database);
  expect(Object.values(entryTables).flat()).toEqual([]);
  expect(services.notifications.listPending()).toEqual([]);
});

test.each(['delete', 'Delete ', 'ＤＥＬＥＴＥ'])('typing %j confirms', async (text) => {
  await fillField('Type DELETE to confirm', text);
  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeEnabled();
});

test.each(['', 'delet', 'yes'])('typing %j does not confirm', async (text) => {
  await fillField('Type DELETE to confirm', text);
  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('a subscriber keeps Pro', async () => {
  await confirmDeletion();
  await screen.findByText('All data deleted');
  expect(readSettings(services.database).isPro).toBe(true);
});

test('a failed deletion says that nothing was deleted', async () => {
  services.database.run(sql`
    CREATE TRIGGER fail BEFORE DELETE ON compounds BEGIN SELECT RAISE(ABORT, 'Injected'); END
  `);
  await confirmDeletion();
  expect(await screen.findByText(/^Nothing was deleted/)).toBeOnTheScreen();
});

test('a file that cannot be deleted is reported', async () => {
  services.photos.injectFailure('deleteFile');
  await confirmDeletion();
  expect(await screen.findByText(/some files or reminders may remain/)).toBeOnTheScreen();
});
