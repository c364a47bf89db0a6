import type { DoseAmount } from '@/core/doseUnits';
import { INSIGHTS_DAY_COUNT, type InsightsSeries } from '@/core/insightsContract';
import { SCORE_RANGE } from '@/core/limits';
import { CHECK_IN_METRICS, type CheckInMetric } from '@/core/model';
import type { DrawNumber } from '../sampleData/createRandom';

export interface SimulatedProtocol {
  compound: string;
  /** The days of each week with a dose, from 0 to 6. */
  weekdays: number[];
  getDose(dayIndex: number): DoseAmount;
}

export interface SeriesShape {
  protocols: SimulatedProtocol[];
  checkInRate: number;
  /** The standard deviation of a score before it is rounded. */
  noise: number;
  autocorrelation: number;
  /** The correlation between the noise of two metrics on one day. */
  sameDayCorrelation: number;
  /** The points to add to a score. `previousNoise` is each metric's noise on the day before. */
  getShift(metric: CheckInMetric, dayIndex: number, previousNoise: Noise): number;
}

type Noise = Record<CheckInMetric, number>;

export const WEEKLY_PROTOCOL: SimulatedProtocol = {
  compound: 'tirzepatide',
  weekdays: [0],
  getDose: () => ({ amount: 5, unit: 'mg' }),
};

const DEFAULT_SHAPE: SeriesShape = {
  protocols: [WEEKLY_PROTOCOL],
  checkInRate: 0.8,
  noise: 0.7,
  autocorrelation: 0.5,
  sameDayCorrelation: 0,
  getShift: () => 0,
};

const BASELINE_SCORE = 3;

/** Simulates 90 days of doses and check-ins, with first-order autoregressive noise. */
export function simulateSeries(
  drawNumber: DrawNumber,
  overrides: Partial<SeriesShape> = {},
): InsightsSeries {
  const shape = { ...DEFAULT_SHAPE, ...overrides };
  const series: InsightsSeries = { doses: [], checkIns: [], weights: [], labs: [] };
  let noise = drawNoise(drawNumber, shape);

  for (let dayIndex = 0; dayIndex < INSIGHTS_DAY_COUNT; dayIndex++) {
    const dayOffset = dayIndex + 1 - INSIGHTS_DAY_COUNT;
    for (const { compound, weekdays, getDose } of shape.protocols) {
      if (weekdays.includes(dayIndex % 7)) {
        series.doses.push({ dayOffset, compound, ...getDose(dayIndex) });
      }
    }

    const previousNoise = noise;
    const innovation = drawNoise(drawNumber, shape);
    noise = mapMetrics((metric) =>
      mixNoise(previousNoise[metric], innovation[metric], shape.autocorrelation),
    );
    if (drawNumber(0, 1) >= shape.checkInRate) continue;
    const scores = mapMetrics((metric) =>
      toScore(BASELINE_SCORE + noise[metric] + shape.getShift(metric, dayIndex, previousNoise)),
    );
    series.checkIns.push({ dayOffset, ...scores });
  }
  return series;
}

function drawNoise(drawNumber: DrawNumber, { noise, sameDayCorrelation }: SeriesShape): Noise {
  const sharedNoise = drawNormal(drawNumber);
  return mapMetrics(
    () => noise * mixNoise(sharedNoise, drawNormal(drawNumber), Math.sqrt(sameDayCorrelation)),
  );
}

/** Keeps the variance of two independent inputs, and has the given correlation with the first. */
function mixNoise(first: number, second: number, correlation: number): number {
  return correlation * first + Math.sqrt(1 - correlation ** 2) * second;
}

/** The Box–Muller transform. */
function drawNormal(drawNumber: DrawNumber): number {
  return Math.sqrt(-2 * Math.log(drawNumber(0, 1))) * Math.cos(drawNumber(0, 2 * Math.PI));
}

function toScore(value: number): number {
  return Math.min(SCORE_RANGE.max, Math.max(SCORE_RANGE.min, Math.round(value)));
}

function mapMetrics(getValue: (metric: CheckInMetric) => number): Noise {
  return Object.fromEntries(CHECK_IN_METRICS.map((metric) => [metric, getValue(metric)])) as Noise;
}
