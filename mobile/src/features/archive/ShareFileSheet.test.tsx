import {
  advanceTime,
  flushUpdates,
  pressControl,
  renderApp,
  setAppState,
} from '@cadra/dev/testing/renderApp';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { updateSettings } from '@/db/settings';

test('the sheet is gone before the system share sheet opens', async () => {
  const { fileExchange } = await renderApp({ url: '/settings' });
  const sheetButtonsWhileSharing = [];
  jest.spyOn(fileExchange, 'shareExport').mockImplementation(async () => {
    sheetButtonsWhileSharing.push(screen.queryByRole('button', { name: 'Cancel' }));
  });
  await pressControl('Back up now');
  await pressControl('Create backup');
  await waitFor(() => expect(sheetButtonsWhileSharing).toEqual([null]));
});

describe('when the app locks during the write', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({
      url: '/settings',
      prepare: (database) => updateSettings(database, { lockEnabled: true }),
    });
    services.authenticator.promptResult = 'pending';
    await pressControl('Back up now');
    fireEvent.press(screen.getByRole('button', { name: 'Create backup' }));
    await setAppState('background');
    await advanceTime(90_000);
    await setAppState('active');
  });

  test('a file that is finished while the app is locked is not shared', () => {
    expect([...services.fileExchange.cachedExports.keys()]).toEqual([
      'cadra-backup-2027-01-11.zip',
    ]);
    expect(services.fileExchange.sharedFiles).toEqual([]);
  });

  test('the file is shared after unlocking', async () => {
    services.authenticator.resolvePrompt('success');
    await flushUpdates();
    expect(services.fileExchange.sharedFiles).toHaveLength(1);
  });
});
