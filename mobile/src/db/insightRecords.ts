import { and, desc, eq } from 'drizzle-orm';
import type { LocalDate } from '@/core/calendar';
import { INSIGHTS_ENTRY_LIMITS } from '@/core/insightsContract';
import { getInsightsPeriod, type InsightRecords } from '@/core/insightsPayload';
import { isInRange } from './conditions';
import type { Database } from './database';
import { checkIns, compounds, doseLogs, labResults, weightEntries } from './schema';

/** Reads the 90 days up to `today`. A series past its limit keeps its newest entries. */
export function readInsightRecords(database: Database, today: LocalDate): InsightRecords {
  const period = getInsightsPeriod(today);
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
      .where(and(isInRange(takenAt, period), eq(doseLogs.status, 'taken')))
      .orderBy(desc(takenAt), desc(doseLogs.id))
      .limit(INSIGHTS_ENTRY_LIMITS.doses)
      .all()
      .reverse(),
    checkIns: database
      .select({ day, energy, mood, sleep, libido, morningErection })
      .from(checkIns)
      .where(isInRange(day, period))
      .orderBy(day)
      .all(),
    weights: database
      .select({ measuredAt, kg })
      .from(weightEntries)
      .where(isInRange(measuredAt, period))
      .orderBy(desc(measuredAt), desc(weightEntries.id))
      .limit(INSIGHTS_ENTRY_LIMITS.weights)
      .all()
      .reverse(),
    labs: database
      .select({ marker, value, unit: labResults.unit, drawnOn })
      .from(labResults)
      .where(isInRange(drawnOn, period))
      .orderBy(desc(drawnOn), desc(labResults.id))
      .limit(INSIGHTS_ENTRY_LIMITS.labs)
      .all()
      .reverse(),
  };
}
