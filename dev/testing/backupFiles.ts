import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { BackupError, DOCUMENT_ENTRY_NAME, type BackupProblem } from '@/core/backupFormat';
import type { LogbookTables } from '@/core/logbook';
import type { ReportProgress } from '@/core/progress';
import { inspectBackup } from '@/features/backup/inspectBackup';
import { restoreBackup } from '@/features/backup/restoreBackup';
import { writeBackup } from '@/features/backup/writeBackup';
import { getFileBytes, openMemoryFile } from '../fakes/memoryFiles';
import { buildLogbookTables, createLogbookServices, type LogbookServices } from './logbookSamples';

export const BACKUP_INSTANT = new Date('2027-01-11T12:00:00+01:00');
/** The `trackingStartDate` of `buildSchedule`, so that a restored sample equals its source. */
export const RESTORE_DATE = '2027-01-11';

export const ignoreProgress: ReportProgress = async () => {};

export async function writeBackupBytes(
  services: LogbookServices,
  reportProgress = ignoreProgress,
): Promise<Uint8Array> {
  const fileName = await writeBackup(services, BACKUP_INSTANT, reportProgress);
  return getFileBytes(services.fileExchange.cachedExports, fileName);
}

export async function buildBackupBytes(overrides?: Partial<LogbookTables>): Promise<Uint8Array> {
  return writeBackupBytes(await createLogbookServices(buildLogbookTables(overrides)));
}

export async function restoreBackupBytes(
  services: LogbookServices,
  bytes: Uint8Array,
  reportProgress = ignoreProgress,
): Promise<void> {
  const backup = await inspectBackup(openMemoryFile(bytes), ignoreProgress);
  await restoreBackup(services, backup, RESTORE_DATE, reportProgress);
}

/** Returns `null` for a valid backup. Any error but a `BackupError` is thrown. */
export async function findBackupProblem(bytes: Uint8Array): Promise<BackupProblem | null> {
  try {
    await inspectBackup(openMemoryFile(bytes), ignoreProgress);
    return null;
  } catch (error) {
    if (error instanceof BackupError) return error.problem;
    throw error;
  }
}

export function readDocumentText(bytes: Uint8Array): string {
  return strFromU8(unzipSync(bytes)[DOCUMENT_ENTRY_NAME] ?? new Uint8Array());
}

export function replaceDocumentText(bytes: Uint8Array, text: string): Uint8Array {
  return zipSync({ ...unzipSync(bytes), [DOCUMENT_ENTRY_NAME]: strToU8(text) }, { level: 0 });
}

/** Returns the backup with its JSON as `mutateDocument` leaves it. */
export function editDocument(
  bytes: Uint8Array,
  mutateDocument: (document: Record<string, unknown>) => void,
): Uint8Array {
  const document = JSON.parse(readDocumentText(bytes));
  mutateDocument(document);
  return replaceDocumentText(bytes, JSON.stringify(document));
}
