import { sum } from 'simple-statistics';
import { groupBy } from './collections';
import type { DoseCycle } from './doseCycle';
import type { Candidate } from './Pattern';
import {
  MIN_GROUP_SIZE,
  MIN_SAMPLE_SIZE,
  summarizeScores,
  type Score,
  type ScoreSeries,
} from './scoreSeries';
import { testAssociation } from './testAssociation';

/** Tests the set of cycle days that differs most. Every set counts as a comparison. */
export function compareCycleDays(
  compound: string,
  cycle: DoseCycle,
  { metric, scores }: ScoreSeries,
): Candidate[] {
  const cycleScores = scores.filter((score) => cycle.cycleDayByOffset.has(score.dayOffset));
  if (cycleScores.length < MIN_SAMPLE_SIZE) return [];
  const cycleDays = findMostDistinctDaySet(cycle, cycleScores);
  if (cycleDays === null) return [];

  const isOnCycleDays = (score: Score) =>
    cycleDays.some((day) => day === cycle.cycleDayByOffset.get(score.dayOffset));
  const onCycleDays = summarizeScores(cycleScores.filter(isOnCycleDays));
  const onOtherDays = summarizeScores(cycleScores.filter((score) => !isOnCycleDays(score)));
  const pValue = testAssociation(
    cycleScores.map((score) => [Number(isOnCycleDays(score)), score.detrendedValue]),
  );
  return [
    {
      comparisonCount: cycle.daySets.length,
      pattern: {
        kind: 'daysSinceDose',
        metric,
        compound,
        cycleDays,
        cycleDayCount: cycle.dayCount,
        onCycleDays,
        onOtherDays,
        alternativeCompounds: [],
        effect: onCycleDays.meanScore - onOtherDays.meanScore,
        sampleSize: cycleScores.length,
        pValue,
      },
    },
  ];
}

/** Returns the set whose split of `scores` has the largest between-group sum of squares. */
function findMostDistinctDaySet(cycle: DoseCycle, scores: Score[]): number[] | null {
  const sumScores = (group: Score[]) => sum(group.map((score) => score.detrendedValue));
  const overallMean = sumScores(scores) / scores.length;
  const scoresByDay = groupBy(scores, (score) => cycle.cycleDayByOffset.get(score.dayOffset));
  const sumByDay = new Map([...scoresByDay].map(([day, group]) => [day, sumScores(group)]));

  let bestDaySet: number[] | null = null;
  let bestSumOfSquares = -1;
  for (const daySet of cycle.daySets) {
    // A set must not name a day that has no check-in.
    if (!daySet.every((day) => scoresByDay.has(day))) continue;
    const size = daySet.reduce((total, day) => total + (scoresByDay.get(day)?.length ?? 0), 0);
    const otherSize = scores.length - size;
    if (Math.min(size, otherSize) < MIN_GROUP_SIZE) continue;

    const setSum = daySet.reduce((total, day) => total + (sumByDay.get(day) ?? 0), 0);
    const sumOfSquares = ((setSum - size * overallMean) ** 2 * scores.length) / (size * otherSize);
    if (sumOfSquares > bestSumOfSquares) {
      bestDaySet = daySet;
      bestSumOfSquares = sumOfSquares;
    }
  }
  return bestDaySet;
}
