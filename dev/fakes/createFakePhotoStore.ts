import type { PhotoStore } from '@/services/files/Files';
import { createFailureInjector, type FailureInjector } from './createFailureInjector';
import { createMemoryFile, getFileBytes, openMemoryFile } from './memoryFiles';

type PhotoOperation =
  'importCapture' | 'openFile' | 'readBytes' | 'createFile' | 'appendBytes' | 'deleteFile';

export interface FakePhotoStore extends PhotoStore {
  /** Content by file name. An imported capture holds its `captureUri` as UTF-8. */
  files: Map<string, Uint8Array>;
  discardedCaptureUris: string[];
  injectFailure: FailureInjector<PhotoOperation>['injectFailure'];
}

export function createFakePhotoStore(): FakePhotoStore {
  const files = new Map<string, Uint8Array>();
  const discardedCaptureUris: string[] = [];
  const { injectFailure, throwIfInjected } = createFailureInjector<PhotoOperation>();

  return {
    files,
    discardedCaptureUris,
    injectFailure,

    async importCapture(captureUri, fileName) {
      throwIfInjected('importCapture');
      files.set(fileName, new TextEncoder().encode(captureUri));
    },
    discardCapture(captureUri) {
      discardedCaptureUris.push(captureUri);
    },
    findUri: (fileName) => (files.has(fileName) ? `file:///photos/${fileName}` : null),
    listFileNames: () => [...files.keys()],
    openFile(fileName) {
      throwIfInjected('openFile');
      return openMemoryFile(getFileBytes(files, fileName), () => throwIfInjected('readBytes'));
    },
    createFile(fileName) {
      throwIfInjected('createFile');
      return createMemoryFile(
        (bytes) => files.set(fileName, bytes),
        () => throwIfInjected('appendBytes'),
      );
    },
    deleteFile(fileName) {
      throwIfInjected('deleteFile');
      files.delete(fileName);
    },
  };
}
