import {
  assertWithinLimit,
  BackupError,
  DOCUMENT_ENTRY_NAME,
  PHOTO_ENTRY_PREFIX,
} from '@/core/backupFormat';
import type { ZipEntry } from './readZipDirectory';

/** An absolute path, a drive letter, a `..` segment or a control character. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)|[\0-\x1f]/i;
const CSV_EXPORT_MARKER = 'dose_logs.csv';

export interface BackupEntries {
  documentEntry: ZipEntry;
  /** By path inside the photo directory. */
  photoEntries: Map<string, ZipEntry>;
}

/**
 * Finds the document and the photo directory beside it, at any depth, since a desktop that zips an
 * extracted backup adds an enclosing directory. Other entries, such as `__MACOSX`, are ignored.
 */
export function locateBackupEntries(zipEntries: ZipEntry[]): BackupEntries {
  // Some Windows tools separate path segments with backslashes.
  const entries = zipEntries.map((entry) => ({ ...entry, name: entry.name.replace(/\\/g, '/') }));
  const unsafeEntry = entries.find(({ name }) => UNSAFE_PATH_PATTERN.test(name));
  if (unsafeEntry) throw new BackupError({ kind: 'unsafeEntryName', entryName: unsafeEntry.name });

  const [documentEntry, secondDocumentEntry] = filterByBaseName(entries, DOCUMENT_ENTRY_NAME);
  if (!documentEntry) {
    const isCsvExport = filterByBaseName(entries, CSV_EXPORT_MARKER).length > 0;
    throw new BackupError({ kind: isCsvExport ? 'csvExport' : 'notBackup' });
  }
  if (secondDocumentEntry) throw new BackupError({ kind: 'multipleBackups' });
  assertWithinLimit('documentByteCount', documentEntry.byteCount);

  const photoPrefix = documentEntry.name.slice(0, -DOCUMENT_ENTRY_NAME.length) + PHOTO_ENTRY_PREFIX;
  const photoEntries = new Map<string, ZipEntry>();
  for (const entry of entries.filter(({ name }) => name.startsWith(photoPrefix))) {
    assertWithinLimit('photoByteCount', entry.byteCount);
    photoEntries.set(entry.name.slice(photoPrefix.length), entry);
  }
  return { documentEntry, photoEntries };
}

function filterByBaseName(entries: ZipEntry[], baseName: string): ZipEntry[] {
  return entries.filter(({ name }) => name === baseName || name.endsWith(`/${baseName}`));
}
