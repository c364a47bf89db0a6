import { desc } from 'drizzle-orm';
import type { Insight } from '@/core/model';
import type { Database, UndoWrite } from './database';
import { isBeforeCursor, type Page } from './paging';
import { deleteRow, saveRow } from './rows';
import { insights } from './schema';

export type InsightCursor = Pick<Insight, 'createdAt' | 'id'>;

const INSIGHT_PAGE_SIZE = 10;

export function saveInsight(database: Database, insight: Insight): UndoWrite {
  return saveRow(database, insights, insight);
}

export function deleteInsight(database: Database, insightId: string): UndoWrite {
  return deleteRow(database, insights, insightId);
}

/** Newest first. `cursor` is the previous page's `nextCursor`, or `null` for the first page. */
export function readInsightPage(
  database: Database,
  cursor: InsightCursor | null,
): Page<Insight, InsightCursor> {
  const { createdAt, id } = insights;
  const rows = database
    .select()
    .from(insights)
    .where(cursor ? isBeforeCursor([createdAt, id], [cursor.createdAt, cursor.id]) : undefined)
    .orderBy(desc(createdAt), desc(id))
    .limit(INSIGHT_PAGE_SIZE + 1)
    .all();
  const items = rows.slice(0, INSIGHT_PAGE_SIZE);
  return { items, nextCursor: rows.length > items.length ? (items.at(-1) ?? null) : null };
}
