import { linearRegression, linearRegressionLine } from 'simple-statistics';
import type { Candidate } from './Pattern';
import { MIN_SAMPLE_SIZE, type ScoreSeries } from './scoreSeries';
import { hasVaryingPredictor, testAssociation, type Point } from './testAssociation';

/** Tests whether `predictor` on one day goes with `outcome` on the next. */
export function compareLaggedScores(predictor: ScoreSeries, outcome: ScoreSeries): Candidate[] {
  const rows = [];
  for (const { dayOffset, detrendedValue } of outcome.scores) {
    const previousPredictor = predictor.scoresByDay.get(dayOffset - 1)?.detrendedValue;
    const previousOutcome = outcome.scoresByDay.get(dayOffset - 1)?.detrendedValue;
    if (previousPredictor === undefined || previousOutcome === undefined) continue;
    rows.push({ previousPredictor, previousOutcome, detrendedValue });
  }
  if (rows.length < MIN_SAMPLE_SIZE) return [];

  // Scores of one day move together, and each carries over to the next day. Only the part of the
  // predictor that the outcome's own previous score does not explain is evidence of a lag.
  const getSharedPart = linearRegressionLine(
    linearRegression(rows.map((row) => [row.previousOutcome, row.previousPredictor])),
  );
  const points = rows.map((row): Point => [
    row.previousPredictor - getSharedPart(row.previousOutcome),
    row.detrendedValue,
  ]);
  if (!hasVaryingPredictor(points)) return [];

  return [
    {
      comparisonCount: 1,
      pattern: {
        kind: 'metricLag',
        metric: outcome.metric,
        previousDayMetric: predictor.metric,
        effect: linearRegression(points).m,
        sampleSize: points.length,
        pValue: testAssociation(points),
      },
    },
  ];
}
