import { Inflate, ZipPassThrough } from 'fflate';
import { BackupError } from '@/core/backupFormat';
import { readFileChunks } from '@/features/archive/fileChunks';
import type { ReadableFile } from '@/services/files/Files';
import { assertIntact, readDataOffset, type ZipEntry } from './readZipDirectory';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Yields the entry's content. Throws, at the latest after the last chunk, if size or CRC differ. */
export function* readZipEntry(file: ReadableFile, entry: ZipEntry): Generator<Uint8Array> {
  if (entry.isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(entry.compressionMethod)) {
    throw new BackupError({ kind: 'unsupportedZip' });
  }
  const rawChunks = readFileChunks(file, readDataOffset(file, entry), entry.compressedByteCount);
  const chunks = entry.compressionMethod === DEFLATE_METHOD ? inflateChunks(rawChunks) : rawChunks;

  // fflate exposes its CRC-32 only through the entries that it writes.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => {};
  for (const chunk of chunks) {
    assertIntact(checksum.size + chunk.length <= entry.byteCount);
    checksum.push(chunk);
    yield chunk;
  }
  checksum.push(new Uint8Array(), true);
  assertIntact(checksum.size === entry.byteCount && checksum.crc === entry.crc);
}

function* inflateChunks(rawChunks: Iterable<Uint8Array>): Generator<Uint8Array> {
  const inflatedChunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => inflatedChunks.push(chunk));
  for (const rawChunk of rawChunks) {
    try {
      inflater.push(rawChunk);
    } catch (error) {
      throw new BackupError({ kind: 'corrupt' }, { cause: error });
    }
    yield* inflatedChunks.splice(0);
  }
}
