import {
  assertWithinLimit,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  DOCUMENT_ENTRY_NAME,
  PHOTO_ENTRY_PREFIX,
  type BackupDocument,
} from '@/core/backupFormat';
import { toLocalDate, toRecordedDateTime } from '@/core/calendar';
import { countRows, iteratePages, TABLE_NAMES } from '@/core/logbook';
import { splitProgress, createProgressCounter, type ReportProgress } from '@/core/progress';
import { readLogbook } from '@/db/readLogbook';
import { readFileChunks, withFile } from '@/features/archive/fileChunks';
import { writeZipExport, type CreateZipEntry } from '@/features/archive/writeZipExport';
import type { PhotoStore } from '@/services/files/Files';
import type { Services } from '@/services/Services';
import { validateBackupDocument } from './validateBackupDocument';

/**
 * Writes a backup into the export cache and returns its file name. Throws a `BackupError` for a
 * logbook that a restore would refuse.
 */
export async function writeBackup(
  { database, photos, fileExchange }: Pick<Services, 'database' | 'photos' | 'fileExchange'>,
  now: Date,
  reportProgress: ReportProgress,
): Promise<string> {
  const progress = splitProgress(reportProgress, {
    read: 1,
    validate: 1,
    write: 2,
    photos: photos.listFileNames().length,
  });
  const logbook = await readLogbook(database, progress.read);
  const header = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: toRecordedDateTime(now),
  };
  // Validation also drops the settings that belong to the phone.
  const document = await validateBackupDocument({ ...header, ...logbook }, progress.validate);

  const fileName = `cadra-backup-${toLocalDate(now)}.zip`;
  await writeZipExport(fileExchange, fileName, async (createEntry) => {
    await writeDocument(createEntry, document, progress.write);
    const photoFileNames = document.tables.progressPhotos.map(({ filePath }) => filePath);
    await writePhotos(createEntry, photos, photoFileNames, progress.photos);
  });
  return fileName;
}

/** Writes the JSON a page at a time, with one row per line. */
async function writeDocument(
  createEntry: CreateZipEntry,
  { tables, ...header }: BackupDocument,
  reportProgress: ReportProgress,
): Promise<void> {
  const advanceProgress = createProgressCounter(reportProgress, countRows(tables));
  const entry = createEntry(DOCUMENT_ENTRY_NAME);
  const headerMembers = Object.entries(header).map(
    ([key, value]) => `"${key}":${JSON.stringify(value)},\n`,
  );
  entry.appendText(`{\n${headerMembers.join('')}"tables":{`);
  for (const [tableIndex, tableName] of TABLE_NAMES.entries()) {
    entry.appendText(`${tableIndex === 0 ? '' : ','}\n"${tableName}":[`);
    let separator = '\n';
    for (const page of iteratePages<unknown>(tables[tableName])) {
      entry.appendText(separator + page.map((row) => JSON.stringify(row)).join(',\n'));
      separator = ',\n';
      await advanceProgress(page.length);
    }
    entry.appendText('\n]');
  }
  entry.appendText('\n}\n}\n');
  assertWithinLimit('documentByteCount', entry.getByteCount());
  entry.close();
}

/** Skips a photo whose file is missing; its date and note are still in the document. */
async function writePhotos(
  createEntry: CreateZipEntry,
  photos: PhotoStore,
  fileNames: string[],
  reportProgress: ReportProgress,
): Promise<void> {
  for (const [index, fileName] of fileNames.entries()) {
    if (photos.findUri(fileName) === null) continue;
    await withFile(photos.openFile(fileName), async (file) => {
      assertWithinLimit('photoByteCount', file.byteCount);
      const entry = createEntry(PHOTO_ENTRY_PREFIX + fileName);
      for (const chunk of readFileChunks(file)) {
        entry.appendBytes(chunk);
        await reportProgress((index + entry.getByteCount() / file.byteCount) / fileNames.length);
      }
      entry.close();
    });
  }
}
