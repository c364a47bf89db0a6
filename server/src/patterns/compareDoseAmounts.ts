import { calculateDoseRatio } from '../../../mobile/src/core/doseUnits';
import { listAdjacentPairs } from './collections';
import { isInLevel, type CompoundHistory } from './compoundHistory';
import type { Candidate } from './Pattern';
import { MIN_GROUP_SIZE, MIN_SAMPLE_SIZE, summarizeScores, type ScoreSeries } from './scoreSeries';
import {
  calculateCorrelation,
  listResiduals,
  testAssociation,
  type Point,
} from './testAssociation';

const STEP_SIGNIFICANCE_LEVEL = 0.01;

/** Compares the scores at each dose level with those at the level before it. */
export function compareDoseAmounts(
  { compound, levels }: CompoundHistory,
  { metric, scores }: ScoreSeries,
): Candidate[] {
  return listAdjacentPairs(levels).flatMap(([previousLevel, level]): Candidate[] => {
    // 0.5 mL and 100 mg may well be the same dose.
    if (calculateDoseRatio(level.dose, previousLevel.dose) === null) return [];
    const scoresBefore = scores.filter((score) => isInLevel(score, previousLevel));
    const scoresAfter = scores.filter((score) => isInLevel(score, level));
    const bothLevels = [...scoresBefore, ...scoresAfter];
    if (Math.min(scoresBefore.length, scoresAfter.length) < MIN_GROUP_SIZE) return [];
    if (bothLevels.length < MIN_SAMPLE_SIZE) return [];

    const stepPoints = bothLevels.map((score): Point => [
      Number(isInLevel(score, level)),
      score.value,
    ]);
    const days = bothLevels.map((score) => score.dayOffset);
    const before = { ...previousLevel.dose, ...summarizeScores(scoresBefore) };
    const after = { ...level.dose, ...summarizeScores(scoresAfter) };
    return [
      {
        comparisonCount: 1,
        pattern: {
          kind: 'doseAmount',
          metric,
          compound,
          changeDayOffset: level.fromDayOffset,
          before,
          after,
          effect: after.meanScore - before.meanScore,
          sampleSize: bothLevels.length,
          pValue: isStep(stepPoints, days) ? testAssociation(stepPoints) : 1,
        },
      },
    ];
  });
}

/** A steady drift differs before and after any day, so the step has to outlast its removal. */
function isStep(points: Point[], days: number[]): boolean {
  const removeDrift = (coordinate: 0 | 1) =>
    listResiduals(points.map((point, index) => [days[index] ?? 0, point[coordinate]]));
  const outcomes = removeDrift(1);
  const detrendedPoints = removeDrift(0).map((step, index): Point => [step, outcomes[index] ?? 0]);
  const hasSameSign = calculateCorrelation(detrendedPoints) * calculateCorrelation(points) > 0;
  return hasSameSign && testAssociation(detrendedPoints) <= STEP_SIGNIFICANCE_LEVEL;
}
