import { and, count, desc, eq, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { toEpochDay, type DateRange } from '@/core/calendar';
import { getBucketDayCount, MAX_CHART_POINT_COUNT } from '@/core/chartSeries';
import type { Compound } from '@/core/model';
import type { DoseMarker, WeightSample, WeightSummary } from '@/core/weightChart';
import { isInRange } from './conditions';
import type { Database } from './database';
import { compounds, doseLogs, weightEntries } from './schema';

export interface WeightSeries {
  /** In time order. */
  samples: WeightSample[];
  /** `null` when the range has no entry. */
  summary: WeightSummary | null;
}

const UNIX_EPOCH_JULIAN_DAY = 2_440_587.5;

const { measuredAt, kg, id } = weightEntries;
const firstMeasuredAt = sql<string>`min(${measuredAt})`;
const lastMeasuredAt = sql<string>`max(${measuredAt})`;

/** `dateTimeToChartDay` in SQL: the offset is cut off, which leaves the wall-clock time. */
function toChartDay(dateTime: SQLiteColumn): SQL {
  return sql`(julianday(substr(${dateTime}, 1, 19)) - ${UNIX_EPOCH_JULIAN_DAY})`;
}

function toBucketIndex(dateTime: SQLiteColumn, range: DateRange): SQL {
  const dayOffset = sql`${toChartDay(dateTime)} - ${toEpochDay(range.fromDate)}`;
  return sql`CAST((${dayOffset}) / ${getBucketDayCount(range)} AS INTEGER)`;
}

function readWeightSummary(database: Database, range: DateRange): WeightSummary | null {
  const where = isInRange(measuredAt, range);
  const selectEdgeKg = (direction: SQL) => sql<number>`(
    SELECT ${kg} FROM ${weightEntries} WHERE ${where}
    ORDER BY ${measuredAt} ${direction}, ${id} ${direction} LIMIT 1
  )`;
  const [summary] = database
    .select({
      entryCount: count(),
      firstKg: selectEdgeKg(sql`ASC`),
      lastKg: selectEdgeKg(sql`DESC`),
      lowestKg: sql<number>`min(${kg})`,
      highestKg: sql<number>`max(${kg})`,
      firstMeasuredAt,
      lastMeasuredAt,
    })
    .from(weightEntries)
    .where(where)
    .all();
  return summary && summary.entryCount > 0 ? summary : null;
}

/** One sample per entry, or one mean per time bucket when there are too many entries to plot. */
export function readWeightSeries(database: Database, range: DateRange): WeightSeries {
  const summary = readWeightSummary(database, range);
  if (summary === null) return { samples: [], summary };
  const samples = database
    .select({
      day: sql<number>`avg(${toChartDay(measuredAt)})`,
      kg: sql<number>`avg(${kg})`,
      entryCount: count(),
      firstMeasuredAt,
      lastMeasuredAt,
    })
    .from(weightEntries)
    .where(isInRange(measuredAt, range))
    .groupBy(summary.entryCount > MAX_CHART_POINT_COUNT ? toBucketIndex(measuredAt, range) : id)
    .orderBy(firstMeasuredAt, id)
    .all();
  return { samples, summary };
}

/** The first taken dose of each amount in each time bucket, in time order. */
export function listDoseMarkers(
  database: Database,
  compoundId: string,
  range: DateRange,
): DoseMarker[] {
  const { takenAt, amount, unit, status } = doseLogs;
  const firstTakenAt = sql<string>`min(${takenAt})`;
  return database
    .select({ takenAt: firstTakenAt, amount, unit })
    .from(doseLogs)
    .where(and(eq(doseLogs.compoundId, compoundId), eq(status, 'taken'), isInRange(takenAt, range)))
    .groupBy(toBucketIndex(takenAt, range), amount, unit)
    .orderBy(firstTakenAt)
    .all();
}

/**
 * The compounds that have a taken dose, most relevant to weight first: active before archived,
 * GLP-1 before other categories, then by latest dose.
 */
export function listChartCompounds(database: Database): Compound[] {
  const latestTakenAt = sql`(${database
    .select({ takenAt: doseLogs.takenAt })
    .from(doseLogs)
    .where(and(eq(doseLogs.compoundId, compounds.id), eq(doseLogs.status, 'taken')))
    .orderBy(desc(doseLogs.takenAt))
    .limit(1)})`;
  return database
    .select()
    .from(compounds)
    .where(isNotNull(latestTakenAt))
    .orderBy(compounds.archived, ne(compounds.category, 'glp1'), desc(latestTakenAt))
    .all();
}
