import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createWritableFile, deleteIfExists, openReadableFile, resolveFile } from './deviceFiles';
import type { FileExchange } from './Files';

/** Mail and cloud providers report a zip file as any of these. */
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

export function createDeviceFileExchange(): FileExchange {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  const cameraDirectory = new Directory(Paths.cache, 'Camera');
  const getPickedFileCopy = (): File => new File(Paths.cache, 'picked.zip');

  return {
    createExport: (fileName) => createWritableFile(resolveFile(exportDirectory, fileName)),
    shareExport: async (fileName) =>
      shareAsync(resolveFile(exportDirectory, fileName).uri, {
        mimeType: 'application/zip',
        UTI: 'public.zip-archive',
      }),
    async pickFile() {
      const { result: pickedFile } = await File.pickFileAsync({ mimeTypes: ZIP_MIME_TYPES });
      if (!pickedFile) return null;
      // iOS hands over a temporary copy. Android hands over the original, which may not be seekable.
      if (Platform.OS === 'ios') await pickedFile.move(getPickedFileCopy(), { overwrite: true });
      else await pickedFile.copy(getPickedFileCopy(), { overwrite: true });
      return openReadableFile(getPickedFileCopy());
    },
    clearCache: () =>
      [exportDirectory, cameraDirectory, getPickedFileCopy()].forEach(deleteIfExists),
  };
}
