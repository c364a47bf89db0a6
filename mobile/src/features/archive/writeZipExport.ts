import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { FileExchange, WritableFile } from '@/services/files/Files';
import { withFile } from './fileChunks';

export interface ZipEntryWriter {
  /** The uncompressed size so far. */
  getByteCount(): number;
  appendBytes(bytes: Uint8Array): void;
  /** Appends `text` as UTF-8. */
  appendText(text: string): void;
  close(): void;
}

/** Starts an entry. Close it before starting the next. */
export type CreateZipEntry = (entryName: string) => ZipEntryWriter;

/** Streams the entries of `writeEntries` into the zip file `fileName` in the export cache. */
export async function writeZipExport(
  fileExchange: FileExchange,
  fileName: string,
  writeEntries: (createEntry: CreateZipEntry) => Promise<void>,
): Promise<void> {
  try {
    await withFile(fileExchange.createExport(fileName), (file) => writeZip(file, writeEntries));
  } catch (error) {
    // Replace the partial file with an empty one, since the likely cause is a full disk.
    fileExchange.createExport(fileName).close();
    throw error;
  }
}

async function writeZip(
  file: WritableFile,
  writeEntries: (createEntry: CreateZipEntry) => Promise<void>,
): Promise<void> {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    file.appendBytes(bytes);
  });
  await writeEntries((entryName) => {
    // Compression would double the time on an interpreter. Level 0 still writes Deflate framing,
    // which streaming unzip tools need to find the end of an entry.
    const entry = new ZipDeflate(entryName, { level: 0 });
    zip.add(entry);
    return {
      getByteCount: () => entry.size,
      appendBytes: (bytes) => entry.push(bytes),
      appendText: (text) => entry.push(strToU8(text)),
      close: () => entry.push(new Uint8Array(), true),
    };
  });
  zip.end();
}
