import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { LogbookRow, TableName } from '@/core/logbook';
import * as schema from './schema';

/** Every table except `settings`. The type fails when a column's type and its row schema differ. */
export const LOGBOOK_TABLES: {
  [Name in TableName]: SQLiteTable & { $inferSelect: LogbookRow<Name> };
} = schema;
