import { z } from 'zod/v3';
import type { RecordedDateTime } from './calendar';
import { ROTATION_DAYS_RANGE } from './limits';
import {
  defineIntegerRange,
  recordedDateTimeSchema,
  type LogbookRow,
  type LogbookTables,
  type TableName,
} from './logbook';
import { COMPOUND_CATEGORIES, WEIGHT_UNITS, type Settings } from './model';

export const BACKUP_FORMAT = 'cadra-backup';
export const BACKUP_VERSION = 1;
export const DOCUMENT_ENTRY_NAME = 'logbook.json';
export const PHOTO_ENTRY_PREFIX = 'photos/';

export const BYTES_PER_MEGABYTE = 1_000_000;

export const BACKUP_LIMITS = {
  /** Hermes cannot hold a string of more than 268 million characters. */
  documentByteCount: 200 * BYTES_PER_MEGABYTE,
  photoByteCount: 50 * BYTES_PER_MEGABYTE,
  photoCount: 50_000,
} as const;

export type BackupLimit = keyof typeof BACKUP_LIMITS;

/** The settings that travel with a logbook. The rest belong to the phone. */
export const backupSettingsSchema = z.object({
  rotationDays: defineIntegerRange(ROTATION_DAYS_RANGE),
  weightUnit: z.enum(WEIGHT_UNITS).nullable(),
  disclaimerAcceptedAt: recordedDateTimeSchema.nullable(),
  protocolType: z.enum(COMPOUND_CATEGORIES).nullable(),
  showReminderDetails: z.boolean(),
  tracksMorningErection: z.boolean(),
});

export type BackupSettings = z.infer<typeof backupSettingsSchema>;

/** The content of `logbook.json`. */
export interface BackupDocument {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  createdAt: RecordedDateTime;
  settings: BackupSettings;
  tables: LogbookTables;
}

/** Every field that validation can name. */
export type BackupField =
  | Exclude<keyof BackupDocument, 'format'>
  | keyof BackupSettings
  | { [Name in TableName]: keyof LogbookRow<Name> }[TableName];

export type FieldFault = 'missing' | 'invalid' | 'duplicate' | 'unknownReference';

/** Why a file cannot be restored. */
export type BackupProblem =
  | {
      kind:
        | 'notBackup'
        | 'csvExport'
        | 'multipleBackups'
        | 'truncated'
        | 'corrupt'
        | 'unsupportedZip'
        | 'invalidEncoding'
        | 'invalidJson'
        | 'newerVersion';
    }
  | { kind: 'unsafeEntryName'; entryName: string }
  | { kind: 'limitExceeded'; limit: BackupLimit }
  | { kind: 'invalidHeader'; field: BackupField }
  | { kind: 'missingTable'; tableName: TableName }
  | { kind: 'invalidRow'; tableName: TableName; rowNumber: number }
  | {
      kind: 'invalidField';
      tableName: TableName;
      /** Counted from 1. */
      rowNumber: number;
      field: BackupField;
      fault: FieldFault;
    };

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, options?: ErrorOptions) {
    super(`Invalid backup: ${JSON.stringify(problem)}`, options);
    this.problem = problem;
  }
}

export function assertWithinLimit(limit: BackupLimit, value: number): void {
  if (value > BACKUP_LIMITS[limit]) throw new BackupError({ kind: 'limitExceeded', limit });
}

/** The settings that a restore changes. Pro status, consent and the lock stay as they are. */
export function getRestoredSettings(
  document: BackupDocument,
  currentSettings: Settings,
): Partial<Settings> {
  const { settings } = document;
  return {
    ...settings,
    disclaimerAcceptedAt: currentSettings.disclaimerAcceptedAt ?? settings.disclaimerAcceptedAt,
    // `null` would send the user back to the first-launch choice.
    protocolType: settings.protocolType ?? 'other',
    healthSyncOn: false,
    lastHealthSync: null,
    lastBackupAt: document.createdAt,
  };
}
