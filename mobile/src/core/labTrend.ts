import { dateToChartDay, type ChartPoint } from './chartSeries';
import { calculateLabChange } from './labChange';
import { convertLabValue, isSameLabUnit, type LabMeasurement } from './labUnits';
import type { LabResult } from './model';
import { roundHalfUp } from './rounding';

export type DatedLabMeasurement = LabMeasurement & Pick<LabResult, 'drawnOn'>;

/** `value` is in the trend's unit; `result` is as entered. */
export interface LabTrendPoint extends ChartPoint {
  result: DatedLabMeasurement;
}

export interface LabTrend {
  points: LabTrendPoint[];
  /** How many results are left out because their unit does not convert. */
  omittedCount: number;
}

/** The precision of a lab report, and of the least precise conversion factors. */
const SIGNIFICANT_DIGIT_COUNT = 3;

/** Rounds `value` at the third significant digit of `magnitude`, but keeps all integer digits. */
function roundConvertedValue(value: number, magnitude: number): number {
  if (magnitude === 0) return 0;
  const integerDigitCount = Math.floor(Math.log10(Math.abs(magnitude))) + 1;
  return roundHalfUp(value, Math.max(0, SIGNIFICANT_DIGIT_COUNT - integerDigitCount));
}

/** Exact within one unit; rounded across units, where further digits would be spurious. */
export function calculateDisplayedLabChange(
  previous: LabMeasurement,
  current: LabMeasurement,
): number | null {
  const change = calculateLabChange(previous, current);
  if (change === null || isSameLabUnit(previous.unit, current.unit)) return change;
  return roundConvertedValue(change, current.value || change);
}

function toTrendValue(result: LabMeasurement, unit: string): number | null {
  if (isSameLabUnit(result.unit, unit)) return result.value;
  const value = convertLabValue(result, unit);
  // HbA1c below 2.15% has no value in mmol/mol: the formula gives a negative number.
  return value === null || value < 0 ? null : roundConvertedValue(value, value);
}

/** Converts one marker's `results`, oldest first, to the unit of the latest. */
export function buildLabTrend(results: DatedLabMeasurement[]): LabTrend {
  const unit = results.at(-1)?.unit ?? '';
  const points = results.flatMap((result) => {
    const value = toTrendValue(result, unit);
    return value === null ? [] : [{ day: dateToChartDay(result.drawnOn), value, result }];
  });
  return { points, omittedCount: results.length - points.length };
}
