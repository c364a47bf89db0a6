import { findPatterns } from '../../server/src/findPatterns';
import type { Pattern } from '../../server/src/patterns/Pattern';
import { createRandom } from '../sampleData/createRandom';
import {
  simulateSeries,
  WEEKLY_PROTOCOL,
  type SeriesShape,
  type SimulatedProtocol,
} from './simulateSeries';

export interface PatternScenario {
  shape: Partial<SeriesShape>;
  /** A series counts when one of its patterns matches. */
  isMatch(pattern: Pattern): boolean;
}

const CHANGE_DAY_INDEX = 42;

const TWICE_WEEKLY = { ...WEEKLY_PROTOCOL, compound: 'testosteroneCypionate', weekdays: [0, 3] };
const DAILY = { ...WEEKLY_PROTOCOL, compound: 'bpc157', weekdays: [0, 1, 2, 3, 4, 5, 6] };
const ONE_CHANGE: SimulatedProtocol = {
  ...WEEKLY_PROTOCOL,
  getDose: (dayIndex) => ({ amount: dayIndex < CHANGE_DAY_INDEX ? 2.5 : 5, unit: 'mg' }),
};
const MIXED_UNITS: SimulatedProtocol = {
  ...DAILY,
  getDose: (dayIndex) =>
    dayIndex < CHANGE_DAY_INDEX ? { amount: 0.25, unit: 'mg' } : { amount: 250, unit: 'mcg' },
};
export const FOUR_PROTOCOLS = [
  ONE_CHANGE,
  TWICE_WEEKLY,
  DAILY,
  { ...WEEKLY_PROTOCOL, compound: 'hcg', weekdays: [1, 3, 5] },
];

function plantNothing(shape: Partial<SeriesShape>): PatternScenario {
  return { shape, isMatch: (pattern) => 'pValue' in pattern };
}

/** Lowers energy by one point on `weekdays`. */
function plantCycle(weekdays: number[], shape: Partial<SeriesShape> = {}): PatternScenario {
  return {
    shape: {
      ...shape,
      getShift: (metric, dayIndex) =>
        metric === 'energy' && weekdays.includes(dayIndex % 7) ? -1 : 0,
    },
    isMatch: ({ kind, metric }) => kind === 'daysSinceDose' && metric === 'energy',
  };
}

function plantStep(points: number): PatternScenario {
  return {
    shape: {
      protocols: [ONE_CHANGE],
      getShift: (metric, dayIndex) =>
        metric === 'mood' ? (dayIndex < CHANGE_DAY_INDEX ? -points : points) / 2 : 0,
    },
    isMatch: ({ kind, metric }) => kind === 'doseAmount' && metric === 'mood',
  };
}

function plantLag(slope: number): PatternScenario {
  return {
    shape: {
      getShift: (metric, _dayIndex, previousNoise) =>
        metric === 'energy' ? slope * previousNoise.sleep : 0,
    },
    isMatch: ({ kind, metric }) => kind === 'metricLag' && metric === 'energy',
  };
}

/** Raises every score by `points` over the period. */
function defineDrift(points: number): SeriesShape['getShift'] {
  return (_metric, dayIndex) => points * (dayIndex / 89 - 0.5);
}

export const PLANTED_SCENARIOS = {
  'weekly dose, 1 point on two adjacent days': plantCycle([5, 6]),
  'weekly dose, 1 point on two separate days': plantCycle([1, 4]),
  'weekly dose, no autocorrelation': plantCycle([5, 6], { autocorrelation: 0 }),
  'weekly dose, autocorrelation 0.8': plantCycle([5, 6], { autocorrelation: 0.8 }),
  'weekly dose, noise 0.8': plantCycle([5, 6], { noise: 0.8 }),
  'weekly dose, check-ins on 40% of days': plantCycle([5, 6], { checkInRate: 0.4 }),
  'twice weekly, 1 point the day after': plantCycle([1, 4], { protocols: [TWICE_WEEKLY] }),
  'four compounds, 1 point on two days': plantCycle([5, 6], { protocols: FOUR_PROTOCOLS }),
  'dose change, 1 point': plantStep(1),
  'dose change, 1.5 points': plantStep(1.5),
  'dose change, 2 points': plantStep(2),
  'next-day slope 0.5': plantLag(0.5),
  'next-day slope 1': plantLag(1),
};

export const NULL_SCENARIOS = {
  'weekly dose': plantNothing({}),
  'twice-weekly dose': plantNothing({ protocols: [TWICE_WEEKLY] }),
  'daily dose': plantNothing({ protocols: [DAILY] }),
  'daily dose, logged in mg, then in mcg': plantNothing({ protocols: [MIXED_UNITS] }),
  'four compounds': plantNothing({ protocols: FOUR_PROTOCOLS }),
  'dose change': plantNothing({ protocols: [ONE_CHANGE] }),
  'dose change, no autocorrelation': plantNothing({ protocols: [ONE_CHANGE], autocorrelation: 0 }),
  'dose change, autocorrelation 0.8': plantNothing({
    protocols: [ONE_CHANGE],
    autocorrelation: 0.8,
  }),
  'scores that move together': plantNothing({ sameDayCorrelation: 0.6 }),
  'nearly constant scores': plantNothing({ noise: 0.33 }),
  'constant scores': plantNothing({ noise: 0 }),
  'check-ins on 30% of days': plantNothing({ protocols: [ONE_CHANGE], checkInRate: 0.3 }),
  'all scores drift 2 points': plantNothing({ getShift: defineDrift(2) }),
  'dose change, all scores drift 1 point': plantNothing({
    protocols: [ONE_CHANGE],
    getShift: defineDrift(1),
  }),
  'dose change, all scores drift 2 points': plantNothing({
    protocols: [ONE_CHANGE],
    getShift: defineDrift(2),
  }),
};

/** Returns the share of simulated series in which `findPatterns` reports a match. */
export function measureMatchRate(
  { shape, isMatch }: PatternScenario,
  seed: number,
  seriesCount: number,
): number {
  const drawNumber = createRandom(seed);
  const results = Array.from({ length: seriesCount }, () =>
    findPatterns(simulateSeries(drawNumber, shape)).some(isMatch),
  );
  return results.filter(Boolean).length / seriesCount;
}
