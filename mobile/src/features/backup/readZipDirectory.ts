import { strFromU8 } from 'fflate';
import { BackupError, BYTES_PER_MEGABYTE } from '@/core/backupFormat';
import type { ReadableFile } from '@/services/files/Files';

// Field offsets follow PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3.
const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const ZIP64_END_RECORD_BYTE_COUNT = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
/** Stands for a value that is in the Zip64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
/** Holds the entries of `BACKUP_LIMITS.photoCount` photos and the metadata that macOS adds. */
const MAX_DIRECTORY_BYTE_COUNT = 32 * BYTES_PER_MEGABYTE;

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

/**
 * Lists the entries from the central directory. fflate's `unzipSync` needs the whole file in
 * memory, and its streaming `Unzip` ends an entry at any bytes that look like a zip signature.
 */
export function readZipDirectory(file: ReadableFile): ZipEntry[] {
  const { offset, byteCount } = locateDirectory(file);
  if (byteCount > MAX_DIRECTORY_BYTE_COUNT) {
    throw new BackupError({ kind: 'limitExceeded', limit: 'photoCount' });
  }
  const directory = readView(file, offset, byteCount);
  const entries: ZipEntry[] = [];
  for (let headerOffset = 0; headerOffset < byteCount;) {
    const header = sliceView(directory, headerOffset, DIRECTORY_HEADER.byteCount);
    assertIntact(header.getUint32(0, true) === DIRECTORY_HEADER.signature);
    const name = sliceView(directory, headerOffset + header.byteLength, header.getUint16(28, true));
    const extraOffset = headerOffset + header.byteLength + name.byteLength;
    const extra = sliceView(directory, extraOffset, header.getUint16(30, true));
    entries.push(parseEntry(header, name, extra));
    headerOffset = extraOffset + extra.byteLength + header.getUint16(32, true);
  }
  return entries;
}

/** The offset of the entry's data, which follows its local header. */
export function readDataOffset(file: ReadableFile, entry: ZipEntry): number {
  const header = readView(file, entry.headerOffset, LOCAL_HEADER.byteCount);
  assertIntact(header.getUint32(0, true) === LOCAL_HEADER.signature);
  const variableByteCount = header.getUint16(26, true) + header.getUint16(28, true);
  const dataOffset = entry.headerOffset + header.byteLength + variableByteCount;
  assertIntact(dataOffset + entry.compressedByteCount <= file.byteCount);
  return dataOffset;
}

export function assertIntact(condition: boolean): void {
  if (!condition) throw new BackupError({ kind: 'corrupt' });
}

function locateDirectory(file: ReadableFile): { offset: number; byteCount: number } {
  const endOffset = findEndRecordOffset(file);
  if (endOffset >= ZIP64_LOCATOR.byteCount) {
    const locator = readView(file, endOffset - ZIP64_LOCATOR.byteCount, ZIP64_LOCATOR.byteCount);
    if (locator.getUint32(0, true) === ZIP64_LOCATOR.signature) {
      const record = readView(file, getUint64(locator, 8), ZIP64_END_RECORD_BYTE_COUNT);
      return { byteCount: getUint64(record, 40), offset: getUint64(record, 48) };
    }
  }
  const record = readView(file, endOffset, END_RECORD.byteCount);
  return { byteCount: record.getUint32(12, true), offset: record.getUint32(16, true) };
}

function findEndRecordOffset(file: ReadableFile): number {
  const tailOffset = Math.max(0, file.byteCount - END_RECORD.byteCount - MAX_COMMENT_BYTE_COUNT);
  const tail = readView(file, tailOffset, file.byteCount - tailOffset);
  for (let offset = tail.byteLength - END_RECORD.byteCount; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) return tailOffset + offset;
  }
  const isTruncated =
    file.byteCount < 4 || readView(file, 0, 4).getUint32(0, true) === LOCAL_HEADER.signature;
  throw new BackupError({ kind: isTruncated ? 'truncated' : 'notBackup' });
}

function parseEntry(header: DataView, name: DataView, extra: DataView): ZipEntry {
  let zip64ValueCount = 0;
  function readWideField(offset: number): number {
    const value = header.getUint32(offset, true);
    if (value !== ZIP64_MARKER) return value;
    zip64ValueCount += 1;
    return getUint64(sliceView(findZip64Field(extra), (zip64ValueCount - 1) * 8, 8), 0);
  }

  return {
    name: strFromU8(new Uint8Array(name.buffer, name.byteOffset, name.byteLength)),
    isEncrypted: (header.getUint16(8, true) & 1) === 1,
    compressionMethod: header.getUint16(10, true),
    crc: header.getInt32(16, true),
    // The Zip64 field holds these three in this order.
    byteCount: readWideField(24),
    compressedByteCount: readWideField(20),
    headerOffset: readWideField(42),
  };
}

function findZip64Field(extra: DataView): DataView {
  for (let offset = 0; ;) {
    const fieldHeader = sliceView(extra, offset, 4);
    const field = sliceView(extra, offset + 4, fieldHeader.getUint16(2, true));
    if (fieldHeader.getUint16(0, true) === ZIP64_EXTRA_FIELD_ID) return field;
    offset += 4 + field.byteLength;
  }
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function readView(file: ReadableFile, offset: number, byteCount: number): DataView {
  assertIntact(offset + byteCount <= file.byteCount);
  const bytes = file.readBytes(offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function sliceView(view: DataView, offset: number, byteCount: number): DataView {
  assertIntact(offset + byteCount <= view.byteLength);
  return new DataView(view.buffer, view.byteOffset + offset, byteCount);
}
