import { sum } from 'simple-statistics';
import type { InsightsSeries } from '../../mobile/src/core/insightsContract';
import { compareCycleDays } from './patterns/compareCycleDays';
import { compareDoseAmounts } from './patterns/compareDoseAmounts';
import { compareLaggedScores } from './patterns/compareLaggedScores';
import { listCompoundHistories } from './patterns/compoundHistory';
import { describeLabChanges } from './patterns/describeLabChanges';
import { describeWeightTrends } from './patterns/describeWeightTrends';
import { findDoseCycle } from './patterns/doseCycle';
import type { Candidate, Pattern, TestedPattern } from './patterns/Pattern';
import { removeRepeatedPatterns } from './patterns/removeRepeatedPatterns';
import { listScoreSeries } from './patterns/scoreSeries';

/** Each tested kind's share of the nominal 5% chance that noise alone reports anything. */
const SIGNIFICANCE_LEVELS = { daysSinceDose: 0.03, doseAmount: 0.01, metricLag: 0.01 };
/** In score points. A smaller effect is not worth a sentence, however certain it is. */
const MIN_EFFECT = 0.3;
const MAX_TESTED_PATTERN_COUNT = 8;

/** Pure and deterministic. Tested patterns come first, the most certain one leading. */
export function findPatterns({ doses, checkIns, weights, labs }: InsightsSeries): Pattern[] {
  const histories = listCompoundHistories(doses);
  const allSeries = listScoreSeries(checkIns);

  const cycleCandidates = histories.flatMap(({ compound, doseDays }) => {
    const cycle = findDoseCycle(doseDays);
    return cycle ? allSeries.flatMap((series) => compareCycleDays(compound, cycle, series)) : [];
  });
  const amountCandidates = histories.flatMap((history) =>
    allSeries.flatMap((series) => compareDoseAmounts(history, series)),
  );
  const lagCandidates = allSeries.flatMap((predictor) =>
    allSeries
      .filter((outcome) => outcome !== predictor)
      .flatMap((outcome) => compareLaggedScores(predictor, outcome)),
  );

  const significantPatterns = [cycleCandidates, amountCandidates, lagCandidates]
    .flatMap(selectSignificantPatterns)
    .sort((first, second) => first.pValue - second.pValue);
  return [
    ...removeRepeatedPatterns(significantPatterns).slice(0, MAX_TESTED_PATTERN_COUNT),
    ...describeWeightTrends(weights, histories),
    ...describeLabChanges(labs, doses),
  ];
}

/** Applies Bonferroni's correction to the candidates of one kind. */
function selectSignificantPatterns(candidates: Candidate[]): TestedPattern[] {
  const comparisonCount = sum(candidates.map((candidate) => candidate.comparisonCount));
  return candidates
    .map(({ pattern }) => ({ ...pattern, pValue: pattern.pValue * comparisonCount }))
    .filter(
      ({ kind, pValue, effect }) =>
        pValue <= SIGNIFICANCE_LEVELS[kind] && Math.abs(effect) >= MIN_EFFECT,
    );
}
