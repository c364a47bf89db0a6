import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { createPrivateDirectory } from './createPrivateDirectory';

const mockExcludeDirectory = jest.fn();

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: (name: string) =>
    name === 'BackupExclusion'
      ? { excludeDirectory: mockExcludeDirectory }
      : jest.requireActual('expo').requireNativeModule(name),
}));

afterEach(() => {
  jest.restoreAllMocks();
  mockExcludeDirectory.mockClear();
});

it('excludes the directory from iOS backups at every launch', () => {
  createPrivateDirectory('photos');
  const { uri } = createPrivateDirectory('photos');

  expect(mockExcludeDirectory.mock.calls).toEqual([[uri], [uri]]);
});

it('keeps the files of an earlier launch', () => {
  const file = new File(createPrivateDirectory('photos'), 'a.jpg');
  file.create();

  createPrivateDirectory('photos');

  expect(file.exists).toBe(true);
});

it('does not load the iOS module on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(createPrivateDirectory('SQLite').exists).toBe(true);
  expect(mockExcludeDirectory).not.toHaveBeenCalled();
});
