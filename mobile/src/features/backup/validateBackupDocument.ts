import { z } from 'zod/v3';
import {
  assertWithinLimit,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  backupSettingsSchema,
  type BackupDocument,
  type BackupField,
} from '@/core/backupFormat';
import {
  countRows,
  createEmptyTables,
  iteratePages,
  recordedDateTimeSchema,
  ROW_SCHEMAS,
  TABLE_NAMES,
  type LogbookTables,
  type TableName,
  type UntypedRow,
} from '@/core/logbook';
import { createProgressCounter, type ReportProgress } from '@/core/progress';
import { createKeyChecker } from '@/db/createKeyChecker';

type UncheckedTables = Record<TableName, unknown[]>;

const identitySchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown() });

const envelopeSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: recordedDateTimeSchema,
  settings: backupSettingsSchema,
  tables: z.record(z.unknown()),
});

/** Returns `json` without unknown fields, or throws a `BackupError` for its first problem. */
export async function validateBackupDocument(
  json: unknown,
  reportProgress: ReportProgress,
): Promise<BackupDocument> {
  const identity = identitySchema.safeParse(json).data;
  if (!identity) throw new BackupError({ kind: 'notBackup' });
  if (typeof identity.version === 'number' && identity.version > BACKUP_VERSION) {
    throw new BackupError({ kind: 'newerVersion' });
  }
  const envelope = parseEnvelope(json);
  const uncheckedTables = parseTableArrays(envelope.tables);
  assertWithinLimit('photoCount', uncheckedTables.progressPhotos.length);
  return { ...identity, ...envelope, tables: await parseTables(uncheckedTables, reportProgress) };
}

function parseEnvelope(json: unknown): z.infer<typeof envelopeSchema> {
  const result = envelopeSchema.safeParse(json);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.at(-1) as BackupField;
  throw new BackupError({ kind: 'invalidHeader', field });
}

function parseTableArrays(values: Record<string, unknown>): UncheckedTables {
  const tables: UncheckedTables = createEmptyTables();
  for (const tableName of TABLE_NAMES) {
    const rows = values[tableName];
    if (!Array.isArray(rows)) throw new BackupError({ kind: 'missingTable', tableName });
    tables[tableName] = rows;
  }
  return tables;
}

async function parseTables(
  uncheckedTables: UncheckedTables,
  reportProgress: ReportProgress,
): Promise<LogbookTables> {
  const tables = createEmptyTables();
  const checkTable = createKeyChecker();
  const advanceProgress = createProgressCounter(reportProgress, countRows(uncheckedTables));

  for (const tableName of TABLE_NAMES) {
    const rows: UntypedRow[] = tables[tableName];
    const findKeyViolation = checkTable(tableName);
    for (const page of iteratePages(uncheckedTables[tableName])) {
      for (const value of page) {
        const rowNumber = rows.length + 1;
        const row = parseRow(value, tableName, rowNumber);
        const violation = findKeyViolation(row);
        if (violation) {
          throw new BackupError({ kind: 'invalidField', tableName, rowNumber, ...violation });
        }
        rows.push(row);
      }
      await advanceProgress(page.length);
    }
  }
  return tables;
}

function parseRow(value: unknown, tableName: TableName, rowNumber: number): UntypedRow {
  const result = ROW_SCHEMAS[tableName].safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path[0] as BackupField | undefined;
  if (field === undefined) throw new BackupError({ kind: 'invalidRow', tableName, rowNumber });
  const isMissing =
    issue?.code === 'invalid_type' && ['undefined', 'null'].includes(issue.received);
  const fault = isMissing ? 'missing' : 'invalid';
  throw new BackupError({ kind: 'invalidField', tableName, rowNumber, field, fault });
}
