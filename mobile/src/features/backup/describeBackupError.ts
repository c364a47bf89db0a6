import {
  BACKUP_LIMITS,
  BackupError,
  BYTES_PER_MEGABYTE,
  type BackupProblem,
} from '@/core/backupFormat';
import { MAX_NAME_LENGTH } from '@/core/limits';
import type { I18n } from '@/i18n/createI18n';

/** The cause in the user's words, or `null` when `error` is not a `BackupError`. */
export function describeBackupError(error: unknown, i18n: I18n): string | null {
  return error instanceof BackupError ? describeProblem(error.problem, i18n) : null;
}

function describeProblem(problem: BackupProblem, { t, formatNumber }: I18n): string {
  switch (problem.kind) {
    case 'unsafeEntryName':
      return t('backup.problems.unsafeEntryName', {
        name: problem.entryName.slice(0, MAX_NAME_LENGTH),
      });
    case 'limitExceeded': {
      const unitSize = problem.limit === 'photoCount' ? 1 : BYTES_PER_MEGABYTE;
      const limit = formatNumber(BACKUP_LIMITS[problem.limit] / unitSize);
      return t(`backup.problems.${problem.limit}`, { limit });
    }
    case 'invalidHeader':
      return t('backup.problems.invalidHeader', { field: t(`backup.fields.${problem.field}`) });
    case 'missingTable':
      return t('backup.problems.missingTable', { table: t(`backup.tables.${problem.tableName}`) });
    case 'invalidRow':
      return t('backup.problems.invalidRow', {
        table: t(`backup.tables.${problem.tableName}`),
        row: formatNumber(problem.rowNumber),
      });
    case 'invalidField':
      return t(`backup.problems.${problem.fault}`, {
        table: t(`backup.tables.${problem.tableName}`),
        row: formatNumber(problem.rowNumber),
        field: t(`backup.fields.${problem.field}`),
      });
    default:
      return t(`backup.problems.${problem.kind}`);
  }
}
