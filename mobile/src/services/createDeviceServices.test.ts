import { openDatabaseSync } from 'expo-sqlite';
import { createDeviceServices } from './createDeviceServices';

const mockExcludedUris: string[] = [];

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: (name: string) =>
    name === 'BackupExclusion'
      ? { excludeDirectory: (uri: string) => mockExcludedUris.push(uri) }
      : jest.requireActual('expo').requireNativeModule(name),
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn(() => ({ execSync: jest.fn() })) }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

afterEach(() => {
  delete process.env.EXPO_PUBLIC_INSIGHTS_URL;
});

it('keeps the database in a directory that is excluded from backups', async () => {
  await createDeviceServices();

  const [, , directoryUri] = jest.mocked(openDatabaseSync).mock.lastCall;
  expect(mockExcludedUris).toContain(directoryUri);
});

it('keeps photos in a directory that is excluded from backups', async () => {
  const { photos } = await createDeviceServices();
  photos.createFile('a.jpg').close();

  expect(mockExcludedUris).toContain(photos.findUri('a.jpg').replace(/\/a\.jpg$/, ''));
});

it('has no insights client without a proxy address', async () => {
  expect((await createDeviceServices()).insights).toBeNull();
});

it('has an insights client with a proxy address', async () => {
  process.env.EXPO_PUBLIC_INSIGHTS_URL = 'https://insights.example.com';

  expect((await createDeviceServices()).insights).not.toBeNull();
});
