import { BackupError, type BackupDocument } from '@/core/backupFormat';
import { createProgressCounter, splitProgress, type ReportProgress } from '@/core/progress';
import type { ReadableFile } from '@/services/files/Files';
import { locateBackupEntries } from './locateBackupEntries';
import { readZipDirectory, type ZipEntry } from './readZipDirectory';
import { readZipEntry } from './readZipEntry';
import { validateBackupDocument } from './validateBackupDocument';

/** A backup that passed every check. `file` must stay open until the restore ends. */
export interface ValidBackup {
  file: ReadableFile;
  document: BackupDocument;
  /** By `filePath`. A photo whose file was missing at backup time has no entry. */
  photoEntries: Map<string, ZipEntry>;
}

/** Checks all of `file` and writes nothing. Throws a `BackupError` for the first problem. */
export async function inspectBackup(
  file: ReadableFile,
  reportProgress: ReportProgress,
): Promise<ValidBackup> {
  const entries = locateBackupEntries(readZipDirectory(file));
  const progress = splitProgress(reportProgress, {
    read: entries.documentEntry.byteCount,
    validate: entries.documentEntry.byteCount,
    photos: sumByteCounts(entries.photoEntries.values()),
  });
  const json = await readJsonEntry(file, entries.documentEntry, progress.read);
  const document = await validateBackupDocument(json, progress.validate);

  const photoEntries = new Map<string, ZipEntry>();
  for (const { filePath } of document.tables.progressPhotos) {
    const entry = entries.photoEntries.get(filePath);
    if (entry) photoEntries.set(filePath, entry);
  }
  const advanceProgress = createProgressCounter(
    progress.photos,
    sumByteCounts(photoEntries.values()),
  );
  for (const entry of photoEntries.values()) {
    // Reading an entry verifies its size and CRC.
    for (const chunk of readZipEntry(file, entry)) await advanceProgress(chunk.length);
  }
  return { file, document, photoEntries };
}

export function sumByteCounts(files: Iterable<{ byteCount: number }>): number {
  return [...files].reduce((sum, { byteCount }) => sum + byteCount, 0);
}

async function readJsonEntry(
  file: ReadableFile,
  entry: ZipEntry,
  reportProgress: ReportProgress,
): Promise<unknown> {
  const progress = splitProgress(reportProgress, { read: 3, decode: 1 });

  // Read to the end before decoding, so that a damaged entry is reported as such.
  const chunks: Uint8Array[] = [];
  const advanceRead = createProgressCounter(progress.read, entry.byteCount);
  for (const chunk of readZipEntry(file, entry)) {
    chunks.push(chunk);
    await advanceRead(chunk.length);
  }

  const decoder = new TextDecoder('utf-8', { fatal: true });
  const textParts: string[] = [];
  for (const [index, chunk] of chunks.entries()) {
    try {
      textParts.push(decoder.decode(chunk, { stream: index < chunks.length - 1 }));
    } catch (error) {
      throw new BackupError({ kind: 'invalidEncoding' }, { cause: error });
    }
    await progress.decode((index + 1) / chunks.length);
  }

  try {
    return JSON.parse(textParts.join(''));
  } catch (error) {
    throw new BackupError({ kind: 'invalidJson' }, { cause: error });
  }
}
