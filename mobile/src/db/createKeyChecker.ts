import { getTableColumns } from 'drizzle-orm';
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { BackupField } from '@/core/backupFormat';
import type { TableName, UntypedRow } from '@/core/logbook';
import { LOGBOOK_TABLES } from './logbookTables';

export interface KeyViolation {
  field: BackupField;
  fault: 'duplicate' | 'unknownReference';
}

type FindKeyViolation = (row: UntypedRow) => KeyViolation | null;

/**
 * Applies the schema's unique and foreign keys to rows that are not stored yet, so that a violation
 * can be reported with its row and field. Check a table after the tables that it refers to.
 */
export function createKeyChecker(): (tableName: TableName) => FindKeyViolation {
  const idsByTable = new Map<SQLiteTable, Set<unknown>>();

  return (tableName) => {
    const table = LOGBOOK_TABLES[tableName];
    const ids = new Set<unknown>();
    idsByTable.set(table, ids);
    const uniqueKeys = listUniqueKeys(table).map((fields) => ({ fields, keys: new Set<string>() }));
    const references = getTableConfig(table).foreignKeys.map((foreignKey) => {
      const { columns, foreignTable } = foreignKey.reference();
      return { field: getFieldName(table, columns[0]), ids: idsByTable.get(foreignTable) };
    });

    return (row) => {
      if (ids.has(row.id)) return { field: 'id', fault: 'duplicate' };
      ids.add(row.id);
      for (const { field, ids: referencedIds } of references) {
        if (row[field] !== null && !referencedIds?.has(row[field])) {
          return { field, fault: 'unknownReference' };
        }
      }
      for (const { fields, keys } of uniqueKeys) {
        const values = fields.map((field) => row[field]);
        // SQLite treats each NULL as distinct.
        if (values.includes(null)) continue;
        const key = JSON.stringify(values);
        if (keys.has(key)) return { field: fields.at(-1) ?? 'id', fault: 'duplicate' };
        keys.add(key);
      }
      return null;
    };
  };
}

/** The field names of each unique column and unique index. */
function listUniqueKeys(table: SQLiteTable): BackupField[][] {
  const { columns, indexes } = getTableConfig(table);
  return [
    ...columns.filter((column) => column.isUnique).map((column) => [column]),
    ...indexes.filter(({ config }) => config.unique).map(({ config }) => config.columns),
  ].map((keyColumns) => keyColumns.map((column) => getFieldName(table, column)));
}

function getFieldName(table: SQLiteTable, column: unknown): BackupField {
  const entry = Object.entries(getTableColumns(table)).find(([, value]) => value === column);
  if (!entry) throw new Error(`A key of "${getTableConfig(table).name}" is not a plain column`);
  return entry[0] as BackupField;
}
