import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

export interface Page<Item, Cursor> {
  items: Item[];
  /** Pass it to read the next page. `null` on the last page. */
  nextCursor: Cursor | null;
}

/** Selects the rows that follow a cursor in a list ordered by two descending columns. */
export function isBeforeCursor(
  [sortColumn, idColumn]: [SQLWrapper, SQLWrapper],
  [sortKey, id]: [string, string | number],
): SQL {
  return sql`(${sortColumn}, ${idColumn}) < (${sortKey}, ${id})`;
}
