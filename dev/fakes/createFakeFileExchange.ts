import type { FileExchange } from '@/services/files/Files';
import { createFailureInjector, type FailureInjector } from './createFailureInjector';
import { createMemoryFile, getFileBytes, openMemoryFile } from './memoryFiles';

type ExchangeOperation =
  'createExport' | 'appendBytes' | 'shareExport' | 'pickFile' | 'readBytes' | 'clearCache';

export interface FakeFileExchange extends FileExchange {
  /** The export cache: content by file name. */
  cachedExports: Map<string, Uint8Array>;
  /** Every file that reached the share sheet, oldest first. */
  sharedFiles: { fileName: string; bytes: Uint8Array }[];
  /** The content that `pickFile` returns next; `null` cancels the picker. */
  nextPickedFile: Uint8Array | null;
  injectFailure: FailureInjector<ExchangeOperation>['injectFailure'];
}

export function createFakeFileExchange(): FakeFileExchange {
  const { injectFailure, throwIfInjected } = createFailureInjector<ExchangeOperation>();

  const fake: FakeFileExchange = {
    cachedExports: new Map(),
    sharedFiles: [],
    nextPickedFile: null,
    injectFailure,

    createExport(fileName) {
      throwIfInjected('createExport');
      return createMemoryFile(
        (bytes) => fake.cachedExports.set(fileName, bytes),
        () => throwIfInjected('appendBytes'),
      );
    },
    async shareExport(fileName) {
      throwIfInjected('shareExport');
      fake.sharedFiles.push({ fileName, bytes: getFileBytes(fake.cachedExports, fileName) });
    },
    async pickFile() {
      throwIfInjected('pickFile');
      const bytes = fake.nextPickedFile;
      fake.nextPickedFile = null;
      return bytes && openMemoryFile(bytes, () => throwIfInjected('readBytes'));
    },
    clearCache() {
      throwIfInjected('clearCache');
      fake.cachedExports.clear();
    },
  };
  return fake;
}
