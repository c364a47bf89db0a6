import { linearRegression, linearRegressionLine } from 'simple-statistics';
import type { Candidate } from './Pattern';
import { MIN_SAMPLE_SIZE, type ScoreSeries } from './scoreSeries';
import { calculateCorrelation, testAssociation, type Point } from './testAssociation';

/** Tests whether `predictor` on one day goes with `outcome` on the next. */
export function compareLaggedScores(predictor: ScoreSeries, outcome: ScoreSeries): Candidate[] {
  const predictorByDay = indexByDay(predictor);
  const outcomeByDay = indexByDay(outcome);
  const rows = outcome.scores.flatMap(({ dayOffset, detrendedValue }) => {
    const previousPredictor = predictorByDay.get(dayOffset - 1);
    const previousOutcome = outcomeByDay.get(dayOffset - 1);
    if (previousPredictor === undefined || previousOutcome === undefined) return [];
    return [{ previousPredictor, previousOutcome, detrendedValue }];
  });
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
  if (calculateCorrelation(points) === 0) return [];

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

function indexByDay({ scores }: ScoreSeries): Map<number, number> {
  return new Map(scores.map((score) => [score.dayOffset, score.detrendedValue]));
}
