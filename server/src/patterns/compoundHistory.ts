import { median } from 'simple-statistics';
import { calculateDoseRatio, type DoseAmount } from '../../../mobile/src/core/doseUnits';
import type { InsightsDose } from '../../../mobile/src/core/insightsContract';
import { groupBy, listAdjacentPairs, sortByDay } from './collections';

/** A period in which every regular dose had the same amount. Both ends are inclusive. */
export interface DoseLevel {
  dose: DoseAmount;
  fromDayOffset: number;
  toDayOffset: number;
}

export interface CompoundHistory {
  compound: string;
  /** The days with a dose, ascending. */
  doseDays: number[];
  levels: DoseLevel[];
}

interface DoseRun {
  dose: DoseAmount;
  firstDay: number;
  lastDay: number;
}

/** Bounds the work, and the correction for the number of comparisons. */
const MAX_COMPOUND_COUNT = 10;
/** A shorter run of one amount is a one-off, not a level. */
const MIN_RUN_SPAN_DAYS = 6;

/** Returns the histories of the compounds with the most doses. */
export function listCompoundHistories(doses: InsightsDose[]): CompoundHistory[] {
  return [...groupBy(sortByDay(doses), (dose) => dose.compound)]
    .sort(
      ([firstKey, first], [secondKey, second]) =>
        second.length - first.length || (firstKey < secondKey ? -1 : 1),
    )
    .slice(0, MAX_COMPOUND_COUNT)
    .map(([compound, compoundDoses]) => {
      const doseDays = [...new Set(compoundDoses.map((dose) => dose.dayOffset))];
      return { compound, doseDays, levels: listDoseLevels(compoundDoses, doseDays) };
    });
}

export function isInLevel({ dayOffset }: { dayOffset: number }, level: DoseLevel): boolean {
  return dayOffset >= level.fromDayOffset && dayOffset <= level.toDayOffset;
}

function listDoseLevels(doses: InsightsDose[], doseDays: number[]): DoseLevel[] {
  const singleDoseRuns = doses.map(({ amount, unit, dayOffset }) => ({
    dose: { amount, unit },
    firstDay: dayOffset,
    lastDay: dayOffset,
  }));
  const runs = mergeEqualRuns(
    mergeEqualRuns(singleDoseRuns).filter((run) => run.lastDay - run.firstDay >= MIN_RUN_SPAN_DAYS),
  );
  if (runs.length === 0) return [];

  const usualInterval = median(listAdjacentPairs(doseDays).map(([first, next]) => next - first));
  return runs.map((run, index) => ({
    dose: run.dose,
    fromDayOffset: run.firstDay,
    toDayOffset: Math.min(run.lastDay + usualInterval, runs[index + 1]?.firstDay ?? 1) - 1,
  }));
}

function mergeEqualRuns(runs: DoseRun[]): DoseRun[] {
  const mergedRuns: DoseRun[] = [];
  for (const run of runs) {
    const latestRun = mergedRuns.at(-1);
    if (latestRun && calculateDoseRatio(run.dose, latestRun.dose) === 1) {
      latestRun.lastDay = run.lastDay;
    } else {
      mergedRuns.push({ ...run });
    }
  }
  return mergedRuns;
}
