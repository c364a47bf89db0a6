import { eq } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database, UndoWrite } from './database';

type EntityTable = SQLiteTable & { id: SQLiteColumn };
type Row<Table extends SQLiteTable> = Table['$inferSelect'];

/** Keeps a statement of the widest table far below SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 500;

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
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const batch = rows.slice(offset, offset + INSERT_BATCH_SIZE);
    database.insert<SQLiteTable>(table).values(batch).run();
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
