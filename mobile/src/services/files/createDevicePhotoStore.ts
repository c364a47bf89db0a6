import { File, type Directory } from 'expo-file-system';
import { createWritableFile, deleteIfExists, openReadableFile, resolveFile } from './deviceFiles';
import type { PhotoStore } from './Files';

export function createDevicePhotoStore(directory: Directory): PhotoStore {
  return {
    importCapture: async (captureUri, fileName) =>
      new File(captureUri).copy(resolveFile(directory, fileName)),
    discardCapture: (captureUri) => deleteIfExists(new File(captureUri)),
    findUri(fileName) {
      const file = resolveFile(directory, fileName);
      return file.exists ? file.uri : null;
    },
    listFileNames: () => directory.list().map(({ name }) => name),
    openFile: (fileName) => openReadableFile(resolveFile(directory, fileName)),
    createFile: (fileName) => createWritableFile(resolveFile(directory, fileName)),
    deleteFile: (fileName) => deleteIfExists(resolveFile(directory, fileName)),
  };
}
