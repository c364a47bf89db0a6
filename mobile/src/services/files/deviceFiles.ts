import { File, FileMode, type Directory } from 'expo-file-system';
import type { ReadableFile, WritableFile } from './Files';

const PLAIN_FILE_NAME_PATTERN = /^\w[\w.-]*$/;

/** Rejects a `fileName` that could resolve outside `directory`. */
export function resolveFile(directory: Directory, fileName: string): File {
  if (!PLAIN_FILE_NAME_PATTERN.test(fileName)) {
    throw new Error(`fileName "${fileName}" is not a plain file name`);
  }
  return new File(directory, fileName);
}

export function openReadableFile(file: File): ReadableFile {
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

export function createWritableFile(file: File): WritableFile {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    appendBytes: (bytes) => handle.writeBytes(bytes),
    close: () => handle.close(),
  };
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
