import { linearRegression } from 'simple-statistics';
import { INSIGHTS_MINIMUMS, type InsightsWeight } from '../../../mobile/src/core/insightsContract';
import { sortByDay } from './collections';
import { isInLevel, type CompoundHistory } from './compoundHistory';
import type { WeightTrendPattern } from './Pattern';

const MAX_TREND_COUNT = 8;
const DAYS_PER_WEEK = 7;

/** One trend per dose level, or one for the whole period when no level has enough weights. */
export function describeWeightTrends(
  weights: InsightsWeight[],
  histories: CompoundHistory[],
): WeightTrendPattern[] {
  const sortedWeights = sortByDay(weights);
  // A compound whose amount changed says most about weight per level, so it comes first.
  const levelTrends = histories
    .toSorted((first, second) => second.levels.length - first.levels.length)
    .flatMap(({ compound, levels }) =>
      levels.flatMap((level) =>
        fitWeightTrend(sortedWeights.filter((weight) => isInLevel(weight, level))).map((trend) => ({
          ...trend,
          compound,
          dose: level.dose,
        })),
      ),
    );
  return levelTrends.length > 0
    ? levelTrends.slice(0, MAX_TREND_COUNT)
    : fitWeightTrend(sortedWeights);
}

function fitWeightTrend(weights: InsightsWeight[]): WeightTrendPattern[] {
  const [first, last] = [weights.at(0), weights.at(-1)];
  if (!first || !last || weights.length < INSIGHTS_MINIMUMS.weightCount) return [];
  if (last.dayOffset - first.dayOffset < INSIGHTS_MINIMUMS.weightSpanDays) return [];

  const kgPerDay = linearRegression(weights.map(({ dayOffset, kg }) => [dayOffset, kg])).m;
  return [
    {
      kind: 'weightTrend',
      metric: 'weight',
      effect: kgPerDay * DAYS_PER_WEEK,
      sampleSize: weights.length,
      first,
      last,
    },
  ];
}
