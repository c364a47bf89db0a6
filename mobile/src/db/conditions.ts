import { and, gte, lt, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { addDays, type DateRange } from '@/core/calendar';

/** `column` holds a `LocalDate` or a `RecordedDateTime`. */
export function isInRange(column: SQLiteColumn, { fromDate, toDate }: DateRange): SQL | undefined {
  return and(gte(column, fromDate), lt(column, addDays(toDate, 1)));
}
