import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createDeviceFileExchange } from './createDeviceFileExchange';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileExchange = createDeviceFileExchange();

afterEach(() => jest.restoreAllMocks());

function createFile(file: File) {
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.of(1, 2, 3));
  return file;
}

/** Returns a separate instance, because `move` changes the URI of the picker's own. */
function preparePickedFile() {
  const { uri } = createFile(new File(Paths.document, 'backup.zip'));
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: new File(uri) });
  return new File(uri);
}

it('shares an export as a zip file and keeps it for the receiving app', async () => {
  const file = fileExchange.createExport('cadra.zip');
  file.appendBytes(Uint8Array.of(7));
  file.close();

  await fileExchange.shareExport('cadra.zip');

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(options).toEqual({ mimeType: 'application/zip', UTI: 'public.zip-archive' });
  expect([...new File(uri).bytesSync()]).toEqual([7]);
});

it('returns null when the picker is cancelled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

  expect(await fileExchange.pickFile()).toBeNull();
});

it.each(['ios', 'android'])('reads the picked file on %s', async (os) => {
  jest.replaceProperty(Platform, 'OS', os);
  preparePickedFile();

  const file = await fileExchange.pickFile();

  expect([...file.readBytes(0, file.byteCount)]).toEqual([1, 2, 3]);
});

it("leaves the user's own file in place on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const originalFile = preparePickedFile();

  await fileExchange.pickFile();
  fileExchange.clearCache();

  expect(originalFile.exists).toBe(true);
});

it('clears exports, captures and the copy that the iOS picker made', async () => {
  const pickerCopy = preparePickedFile();
  await fileExchange.pickFile();
  fileExchange.createExport('cadra.zip').close();
  createFile(new File(Paths.cache, 'Camera', 'capture.jpg'));

  fileExchange.clearCache();

  expect(Paths.cache.list()).toEqual([]);
  expect(pickerCopy.exists).toBe(false);
});
