import { linearRegression } from 'simple-statistics';
import { DAYS_PER_WEEK } from '../../../mobile/src/core/calendar';
import { COMPOUND_TEMPLATES, TEMPLATE_KEYS } from '../../../mobile/src/core/compoundTemplates';
import { INSIGHTS_MINIMUMS, type InsightsWeight } from '../../../mobile/src/core/insightsContract';
import { sortByDay } from './collections';
import { isInLevel, type CompoundHistory } from './compoundHistory';
import type { WeightTrendPattern } from './Pattern';

const MAX_TREND_COUNT = 8;

/** One trend per dose level, or one for the whole period when no level has enough weights. */
export function describeWeightTrends(
  weights: InsightsWeight[],
  histories: CompoundHistory[],
): WeightTrendPattern[] {
  const sortedWeights = sortByDay(weights);
  const trendsByCompound = histories
    .toSorted(
      (first, second) =>
        Number(isGlp1(second.compound)) - Number(isGlp1(first.compound)) ||
        second.levels.length - first.levels.length,
    )
    .map(({ compound, levels }) =>
      levels.flatMap((level) =>
        fitWeightTrend(sortedWeights.filter((weight) => isInLevel(weight, level))).map((trend) => ({
          ...trend,
          compound,
          dose: level.dose,
        })),
      ),
    )
    .filter((trends) => trends.length > 0);
  // A further compound at one constant amount would only repeat the first one's weights.
  const levelTrends = trendsByCompound
    .filter((trends, index) => index === 0 || trends.length > 1)
    .flat();
  return levelTrends.length > 0
    ? levelTrends.slice(0, MAX_TREND_COUNT)
    : fitWeightTrend(sortedWeights);
}

function isGlp1(compound: string): boolean {
  return TEMPLATE_KEYS.some(
    (key) => key === compound && COMPOUND_TEMPLATES[key].category === 'glp1',
  );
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
