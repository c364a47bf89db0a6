import type { ReadableFile } from '@/services/files/Files';

/** Small enough that inflating one chunk does not hold up a frame for long. */
const CHUNK_BYTE_COUNT = 32 * 1024;

export function* readFileChunks(
  file: ReadableFile,
  offset = 0,
  byteCount = file.byteCount,
): Generator<Uint8Array> {
  const endOffset = offset + byteCount;
  for (let chunkOffset = offset; chunkOffset < endOffset; chunkOffset += CHUNK_BYTE_COUNT) {
    yield file.readBytes(chunkOffset, Math.min(CHUNK_BYTE_COUNT, endOffset - chunkOffset));
  }
}

/** Closes `file` when `operation` settles. */
export async function withFile<File extends { close(): void }, Result>(
  file: File,
  operation: (file: File) => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation(file);
  } finally {
    file.close();
  }
}
