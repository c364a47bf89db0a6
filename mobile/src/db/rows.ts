import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { UntypedRow } from '@/core/logbook';
import type { Database, UndoWrite } from './database';

type EntityTable = SQLiteTable & { id: SQLiteColumn };
type Row<Table extends SQLiteTable> = Table['$inferSelect'];

const INSERT_BATCH_SIZE = 50;

export function findRow<Table extends EntityTable>(
  database: Database,
  table: Table,
  id: string,
): Row<Table> | null {
  const rows: Row<Table>[] = database.select().from(table).where(eq(table.id, id)).all();
  return rows[0] ?? null;
}

/** Inserts `row`, or updates the row with its `id`. */
export function saveRow<Table extends EntityTable>(
  database: Database,
  table: Table,
  row: Row<Table> & { id: string },
): UndoWrite {
  const previousRow = findRow(database, table, row.id);
  if (previousRow === null) {
    insertRows(database, table, [row]);
    return (undoDatabase) => deleteRow(undoDatabase, table, row.id);
  }
  updateRow(database, table, row.id, row);
  return (undoDatabase) => updateRow(undoDatabase, table, row.id, previousRow);
}

/** The returned undo restores this row only, not rows that a foreign key deleted or unlinked. */
export function deleteRow(database: Database, table: EntityTable, id: string): UndoWrite {
  const previousRow = findRow(database, table, id);
  database.delete(table).where(eq(table.id, id)).run();
  return (undoDatabase) => insertRows(undoDatabase, table, previousRow ? [previousRow] : []);
}

export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Row<Table>[],
): void {
  const fullBatchRowCount = rows.length - (rows.length % INSERT_BATCH_SIZE);
  if (fullBatchRowCount > 0) insertFullBatches(database, table, rows.slice(0, fullBatchRowCount));
  const otherRows = rows.slice(fullBatchRowCount);
  if (otherRows.length > 0) database.insert<SQLiteTable>(table).values(otherRows).run();
}

/** Reuses one statement. Building SQL for each value takes about ten times as long. */
function insertFullBatches(database: Database, table: SQLiteTable, rows: UntypedRow[]): void {
  const columns = Object.entries(getTableColumns(table)).map(([field, column]) => ({
    field,
    column,
  }));
  // Drizzle fills a placeholder inside `sql` faster than a column's, but does not encode its value.
  const placeholderRows = Array.from({ length: INSERT_BATCH_SIZE }, (_, rowIndex) =>
    Object.fromEntries(
      columns.map(({ field }, columnIndex) => [
        field,
        sql`${sql.placeholder(String(rowIndex * columns.length + columnIndex))}`,
      ]),
    ),
  );
  const insertBatch = database.insert(table).values(placeholderRows).prepare();

  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const values: Record<number, unknown> = {};
    let position = 0;
    for (const row of rows.slice(offset, offset + INSERT_BATCH_SIZE)) {
      for (const { field, column } of columns) {
        values[position++] = column.mapToDriverValue(row[field]);
      }
    }
    insertBatch.run(values);
  }
}

function updateRow(
  database: Database,
  table: EntityTable,
  id: string,
  row: Row<EntityTable>,
): void {
  database.update(table).set(row).where(eq(table.id, id)).run();
}
