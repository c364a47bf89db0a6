import {
  errorFunction,
  linearRegression,
  linearRegressionLine,
  sampleCovariance,
  sampleVariance,
} from 'simple-statistics';
import { listAdjacentPairs } from './collections';

export type Point = [predictor: number, outcome: number];

/** A variance below this is floating-point error around a constant. */
const MIN_VARIANCE = 1e-9;
const MAX_AUTOCORRELATION = 0.95;
/** Fisher's transformation takes 3; differencing and estimating the autocorrelation take 2. */
const LOST_DEGREES_OF_FREEDOM = 5;

export function hasVaryingPredictor(points: Point[]): boolean {
  return sampleVariance(points.map((point) => point[0])) >= MIN_VARIANCE;
}

/** Pearson's correlation, or 0 when either coordinate is constant. */
export function calculateCorrelation(points: Point[]): number {
  const predictors = points.map((point) => point[0]);
  const outcomes = points.map((point) => point[1]);
  const varianceProduct = sampleVariance(predictors) * sampleVariance(outcomes);
  if (varianceProduct < MIN_VARIANCE) return 0;
  const correlation = sampleCovariance(predictors, outcomes) / Math.sqrt(varianceProduct);
  return Math.max(-1, Math.min(1, correlation));
}

/**
 * Returns the two-sided p-value for "the outcome does not depend on the predictor", given
 * `points` in time order. A Cochrane–Orcutt step removes what each outcome carries over from the
 * one before; Fisher's z then tests the correlation that remains.
 */
export function testAssociation(points: Point[]): number {
  const autocorrelation = estimateAutocorrelation(points);
  const whitenedPoints = listAdjacentPairs(points).map(([previous, current]): Point => [
    current[0] - autocorrelation * previous[0],
    current[1] - autocorrelation * previous[1],
  ]);
  const zScore =
    Math.atanh(Math.abs(calculateCorrelation(whitenedPoints))) *
    Math.sqrt(points.length - LOST_DEGREES_OF_FREEDOM);
  return Math.min(1, 1 - errorFunction(zScore / Math.SQRT2));
}

/** What remains of each outcome after fitting a straight line to `points`. */
export function listResiduals(points: Point[]): number[] {
  const predictOutcome = linearRegressionLine(linearRegression(points));
  return points.map((point) => point[1] - predictOutcome(point[0]));
}

function estimateAutocorrelation(points: Point[]): number {
  const estimate = calculateCorrelation(listAdjacentPairs(listResiduals(points)));
  // The estimate runs low in a short series, by about this much after fitting a line.
  const bias = (2 + 4 * estimate) / points.length;
  return Math.max(0, Math.min(MAX_AUTOCORRELATION, estimate + bias));
}
