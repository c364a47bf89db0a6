import { removeFloatError } from './rounding';

export interface ValueAxis {
  min: number;
  max: number;
  /** Ascending and evenly spaced, from `min` to `max`. */
  ticks: number[];
}

const MAX_INTERVAL_COUNT = 4;
const ROUND_MANTISSAS = [1, 2, 5, 10, 20];
/** The span of an axis around equal values, as a fraction of the value. */
const EQUAL_VALUES_SPAN_RATIO = 0.2;

function roundOutward(low: number, high: number, step: number): { first: number; last: number } {
  return {
    first: Math.floor(removeFloatError(low / step)),
    last: Math.ceil(removeFloatError(high / step)),
  };
}

/**
 * The tightest axis over the non-negative `values` whose ticks are multiples of 1, 2 or 5 times a
 * power of ten. `minimumSpan` keeps a small variation from filling the whole plot.
 */
export function calculateValueAxis(values: number[], minimumSpan = 0): ValueAxis {
  const lowest = values.length > 0 ? Math.min(...values) : 0;
  const highest = values.length > 0 ? Math.max(...values) : 0;
  const span = Math.max(highest - lowest, minimumSpan) || highest * EQUAL_VALUES_SPAN_RATIO || 1;
  const low = Math.max(0, (lowest + highest - span) / 2);
  const high = low + span;

  const magnitude = 10 ** Math.floor(Math.log10(span / MAX_INTERVAL_COUNT));
  const candidateSteps = ROUND_MANTISSAS.map((mantissa) => mantissa * magnitude);
  const step =
    candidateSteps.find((candidateStep) => {
      const { first, last } = roundOutward(low, high, candidateStep);
      return last - first <= MAX_INTERVAL_COUNT;
    }) ?? span;

  const { first, last } = roundOutward(low, high, step);
  const ticks = Array.from({ length: last - first + 1 }, (_, index) =>
    removeFloatError((first + index) * step),
  );
  return { min: Math.min(...ticks), max: Math.max(...ticks), ticks };
}
