import { and, desc, eq, gte, lt, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { addDays, type LocalDate } from '@/core/calendar';
import { INSIGHTS_ENTRY_LIMITS } from '@/core/insightsContract';
import { getInsightsPeriodStart, type InsightRecords } from '@/core/insightsPayload';
import type { Database } from './database';
import { checkIns, compounds, doseLogs, labResults, weightEntries } from './schema';

/** Reads the 90 days up to `today`. A series past its limit keeps its newest entries. */
export function readInsightRecords(database: Database, today: LocalDate): InsightRecords {
  const isInPeriod = (column: SQLiteColumn): SQL | undefined =>
    and(gte(column, getInsightsPeriodStart(today)), lt(column, addDays(today, 1)));
  const { compoundId, amount, takenAt } = doseLogs;
  const { name, templateKey } = compounds;
  const { day, energy, mood, sleep, libido, morningErection } = checkIns;
  const { measuredAt, kg } = weightEntries;
  const { marker, value, drawnOn } = labResults;

  return {
    takenDoses: database
      .select({ compoundId, name, templateKey, amount, unit: doseLogs.unit, takenAt })
      .from(doseLogs)
      .innerJoin(compounds, eq(compounds.id, compoundId))
      .where(and(isInPeriod(takenAt), eq(doseLogs.status, 'taken')))
      .orderBy(desc(takenAt), desc(doseLogs.id))
      .limit(INSIGHTS_ENTRY_LIMITS.doses)
      .all()
      .reverse(),
    checkIns: database
      .select({ day, energy, mood, sleep, libido, morningErection })
      .from(checkIns)
      .where(isInPeriod(day))
      .orderBy(day)
      .all(),
    weights: database
      .select({ measuredAt, kg })
      .from(weightEntries)
      .where(isInPeriod(measuredAt))
      .orderBy(desc(measuredAt), desc(weightEntries.id))
      .limit(INSIGHTS_ENTRY_LIMITS.weights)
      .all()
      .reverse(),
    labs: database
      .select({ marker, value, unit: labResults.unit, drawnOn })
      .from(labResults)
      .where(isInPeriod(drawnOn))
      .orderBy(desc(drawnOn), desc(labResults.id))
      .limit(INSIGHTS_ENTRY_LIMITS.labs)
      .all()
      .reverse(),
  };
}
