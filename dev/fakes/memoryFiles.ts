import type { ReadableFile, WritableFile } from '@/services/files/Files';

export function openMemoryFile(bytes: Uint8Array, beforeRead?: () => void): ReadableFile {
  return {
    byteCount: bytes.length,
    readBytes(offset, length) {
      beforeRead?.();
      return bytes.slice(offset, offset + length);
    },
    close() {},
  };
}

/** Calls `storeBytes` with an empty file at once, and with the whole content on `close`. */
export function createMemoryFile(
  storeBytes: (bytes: Uint8Array) => void,
  beforeAppend?: () => void,
): WritableFile {
  const chunks: Uint8Array[] = [];
  storeBytes(new Uint8Array());
  return {
    appendBytes(bytes) {
      beforeAppend?.();
      chunks.push(bytes.slice());
    },
    close: () => storeBytes(concatenateChunks(chunks)),
  };
}

export function getFileBytes(files: Map<string, Uint8Array>, fileName: string): Uint8Array {
  const bytes = files.get(fileName);
  if (!bytes) throw new Error(`File "${fileName}" does not exist`);
  return bytes;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
