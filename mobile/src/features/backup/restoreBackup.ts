import { getRestoredSettings } from '@/core/backupFormat';
import type { LocalDate } from '@/core/calendar';
import { createProgressCounter, splitProgress, type ReportProgress } from '@/core/progress';
import { listUnreferencedFileNames } from '@/db/progressPhotos';
import { replaceLogbook } from '@/db/replaceLogbook';
import { readSettings } from '@/db/settings';
import { withFile } from '@/features/archive/fileChunks';
import type { Services } from '@/services/Services';
import { sumByteCounts, type ValidBackup } from './inspectBackup';
import { readZipEntry } from './readZipEntry';

type RestoreServices = Pick<Services, 'database' | 'photos' | 'createId'>;

/**
 * Replaces the logbook with `backup`, or throws and leaves it unchanged.
 *
 * The photos are first copied to file names that the current logbook does not use; then one
 * transaction swaps the rows. Wherever the process is killed, every row therefore has its own
 * photo. `deleteOrphanedPhotos` removes the other logbook's files afterwards.
 */
export async function restoreBackup(
  services: RestoreServices,
  backup: ValidBackup,
  today: LocalDate,
  reportProgress: ReportProgress,
): Promise<void> {
  const { database, photos } = services;
  const { document, photoEntries } = backup;
  const progress = splitProgress(reportProgress, { photos: photoEntries.size, rows: 1 });
  const advanceProgress = createProgressCounter(
    progress.photos,
    sumByteCounts(photoEntries.values()),
  );
  const unreferencedNames = new Set(listUnreferencedFileNames(database, [...photoEntries.keys()]));
  // A deleted photo's file is removed when its Undo expires, which can happen during the copy.
  photos.listFileNames().forEach((fileName) => unreferencedNames.delete(fileName));
  const copiedNames = new Map<string, string>();

  try {
    for (const [filePath, entry] of photoEntries) {
      const fileName = unreferencedNames.has(filePath) ? filePath : `${services.createId()}.jpg`;
      copiedNames.set(filePath, fileName);
      await withFile(photos.createFile(fileName), async (photoFile) => {
        for (const chunk of readZipEntry(backup.file, entry)) {
          photoFile.appendBytes(chunk);
          await advanceProgress(chunk.length);
        }
      });
    }

    const tables = {
      ...document.tables,
      schedules: document.tables.schedules.map((row) => ({ ...row, trackingStartDate: today })),
      progressPhotos: document.tables.progressPhotos.map((row) => ({
        ...row,
        filePath: copiedNames.get(row.filePath) ?? row.filePath,
      })),
    };
    const getSettings = () => getRestoredSettings(document, readSettings(database));
    await replaceLogbook(database, tables, getSettings, progress.rows);
  } catch (error) {
    copiedNames.forEach((fileName) => photos.deleteFile(fileName));
    throw error;
  }
}
