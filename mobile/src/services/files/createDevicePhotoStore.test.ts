import { Directory, File, Paths } from 'expo-file-system';
import { createDevicePhotoStore } from './createDevicePhotoStore';

const directory = new Directory(Paths.document, 'photos');
const photos = createDevicePhotoStore(directory);

beforeEach(() => directory.create());
afterEach(() => directory.delete());

function createCapture() {
  const capture = new File(Paths.cache, 'Camera', 'capture.jpg');
  capture.create({ intermediates: true, overwrite: true });
  return capture;
}

function writePhoto(fileName: string, ...chunks: number[][]) {
  const file = photos.createFile(fileName);
  chunks.forEach((chunk) => file.appendBytes(Uint8Array.from(chunk)));
  file.close();
}

it('copies a capture and leaves it in the cache for a retry', async () => {
  const capture = createCapture();

  await photos.importCapture(capture.uri, 'a.jpg');

  expect(photos.findUri('a.jpg')).toBe(new File(directory, 'a.jpg').uri);
  expect(capture.exists).toBe(true);
});

it('rejects a capture that the system has purged', async () => {
  const captureUri = new File(Paths.cache, 'purged.jpg').uri;

  await expect(photos.importCapture(captureUri, 'a.jpg')).rejects.toThrow();
  expect(photos.listFileNames()).toEqual([]);
});

it('deletes a discarded capture', () => {
  const capture = createCapture();

  photos.discardCapture(capture.uri);

  expect(capture.exists).toBe(false);
});

it('reads appended chunks from any offset', () => {
  writePhoto('a.jpg', [1, 2], [3, 4, 5]);
  const file = photos.openFile('a.jpg');

  expect(file.byteCount).toBe(5);
  expect([...file.readBytes(3, 10)]).toEqual([4, 5]);
  expect([...file.readBytes(1, 2)]).toEqual([2, 3]);
});

it('replaces a longer file completely', () => {
  writePhoto('a.jpg', [1, 2, 3]);
  writePhoto('a.jpg', [9]);

  expect([...photos.openFile('a.jpg').readBytes(0, 10)]).toEqual([9]);
});

it('lists only the files that were not deleted', () => {
  writePhoto('a.jpg', [1]);
  writePhoto('b.jpg', [2]);

  photos.deleteFile('a.jpg');

  expect(photos.listFileNames()).toEqual(['b.jpg']);
});

it('has no URI for a missing file', () => {
  expect(photos.findUri('missing.jpg')).toBeNull();
});

it('ignores the deletion of a missing file', () => {
  expect(() => photos.deleteFile('missing.jpg')).not.toThrow();
});

it.each(['../SQLite/logbook.db', '..', 'a/b.jpg', '%2e%2e', ''])(
  'refuses the name "%s"',
  (name) => {
    expect(() => photos.createFile(name)).toThrow('is not a plain file name');
  },
);
