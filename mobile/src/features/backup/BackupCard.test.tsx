import { findBackupProblem } from '@cadra/dev/testing/backupFiles';
import { buildLogbookTables, storeLogbook } from '@cadra/dev/testing/logbookSamples';
import { flushUpdates, pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

let services;

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  services = await renderApp({
    url: '/settings',
    prepare: (_, fakes) => storeLogbook(fakes, buildLogbookTables()),
  });
  await pressControl('Back up now');
});

afterEach(() => jest.mocked(console.error).mockRestore());

test('a valid backup reaches the share sheet under the day’s date', async () => {
  await pressControl('Create backup');
  await waitFor(() => expect(services.fileExchange.sharedFiles).not.toEqual([]));
  const [{ fileName, bytes }] = services.fileExchange.sharedFiles;
  expect(fileName).toBe('cadra-backup-2027-01-11.zip');
  expect(await findBackupProblem(bytes)).toBeNull();
});

test('the card shows when the last backup was made', async () => {
  await pressControl('Create backup');
  expect(await screen.findByText('Last backup: Today')).toBeVisible();
});

test('progress shows while the backup is written', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Create backup' }));
  expect(screen.getByRole('progressbar', { name: 'Making your backup…' })).toBeOnTheScreen();
  await flushUpdates();
});

test('a double tap shares one file', async () => {
  const button = screen.getByRole('button', { name: 'Create backup' });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Last backup: Today');
  expect(services.fileExchange.sharedFiles).toHaveLength(1);
});

test('a cancelled backup shares nothing', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Create backup' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull());
  await flushUpdates();
  expect(services.fileExchange.sharedFiles).toEqual([]);
});

test.each(['appendBytes', 'shareExport'])(
  'a failed %s is shown and does not count as a backup',
  async (operation) => {
    services.fileExchange.injectFailure(operation);
    await pressControl('Create backup');
    expect(await screen.findByText(/^The file couldn’t be made/)).toBeOnTheScreen();
    expect(screen.getByText('No backup yet', { includeHiddenElements: true })).toBeOnTheScreen();
  },
);
