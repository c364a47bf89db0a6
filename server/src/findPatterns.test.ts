import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createRandom } from '../../dev/sampleData/createRandom';
import { buildLargestRequest, buildTypicalRequest } from '../../dev/server/buildRequests';
import {
  measureMatchRate,
  NULL_SCENARIOS,
  PLANTED_SCENARIOS,
} from '../../dev/server/patternScenarios';
import { simulateSeries, WEEKLY_PROTOCOL } from '../../dev/server/simulateSeries';
import { findPatterns } from './findPatterns';

const SEED = 20_270_111;
const EMPTY_SERIES = { doses: [], checkIns: [], weights: [], labs: [] };

const simulate = (shape) => simulateSeries(createRandom(SEED), { noise: 0.5, ...shape });
const findKind = (kind, series) =>
  findPatterns({ ...EMPTY_SERIES, ...series }).filter((pattern) => pattern.kind === kind);

/** Weekly doses from day -84, one for each of `amounts`. */
const buildWeeklyDoses = (amounts, unit = 'mg') =>
  amounts.map((amount, week) => ({ dayOffset: 7 * week - 84, compound: 'custom1', amount, unit }));

describe('on 200 seeded series', () => {
  test('a one-point shift on two days of a weekly cycle is found in at least 80%', () => {
    const scenario = PLANTED_SCENARIOS['weekly dose, 1 point on two adjacent days'];

    expect(measureMatchRate(scenario, SEED, 200)).toBeGreaterThanOrEqual(0.8);
  });

  test.each([
    'weekly dose',
    'four compounds',
    'scores that move together',
    'nearly constant scores',
    'all scores drift 2 points',
  ])('at most 20 report a tested kind with nothing planted: %s', (name) => {
    expect(measureMatchRate(NULL_SCENARIOS[name], SEED, 200)).toBeLessThanOrEqual(0.1);
  });
});

describe('daysSinceDose', () => {
  const shiftLibidoOn = (weekdays) => (metric, dayIndex) =>
    metric === 'libido' && weekdays.includes(dayIndex % 7) ? 1.5 : 0;

  test('names the days, the effect and the sample sizes', () => {
    const series = simulate({ checkInRate: 1, getShift: shiftLibidoOn([1, 2]) });

    expect(findKind('daysSinceDose', series)).toMatchObject([
      {
        metric: 'libido',
        compound: 'tirzepatide',
        cycleDays: [1, 2],
        effect: expect.closeTo(1.5, 0),
        onCycleDays: { sampleSize: 26 },
        onOtherDays: { sampleSize: 64 },
      },
    ]);
  });

  test('a missed dose does not lengthen the cycle', () => {
    const series = simulate({ getShift: shiftLibidoOn([1, 2]) });
    series.doses.splice(5, 1);

    expect(findKind('daysSinceDose', series)).toMatchObject([{ cycleDayCount: 7 }]);
  });

  test('one rhythm that fits two compounds is reported once, with both', () => {
    const protocols = [WEEKLY_PROTOCOL, { ...WEEKLY_PROTOCOL, compound: 'hcg' }];
    const series = simulate({ protocols, getShift: shiftLibidoOn([1, 2]) });

    expect(findKind('daysSinceDose', series)).toMatchObject([
      { compound: 'hcg', alternativeCompounds: ['tirzepatide'] },
    ]);
  });

  test('a daily dose has no cycle', () => {
    const protocols = [{ ...WEEKLY_PROTOCOL, weekdays: [0, 1, 2, 3, 4, 5, 6] }];
    const series = simulate({ protocols, getShift: shiftLibidoOn([1, 2]) });

    expect(findKind('daysSinceDose', series)).toEqual([]);
  });
});

describe('doseAmount', () => {
  const simulateChange = (before, after, getShift) =>
    simulate({
      protocols: [{ ...WEEKLY_PROTOCOL, getDose: (dayIndex) => (dayIndex < 42 ? before : after) }],
      getShift,
    });
  const stepMood = (metric, dayIndex) => (metric === 'mood' ? (dayIndex < 42 ? -1 : 1) : 0);
  const lowDose = { amount: 0.25, unit: 'mg' };
  const highDose = { amount: 500, unit: 'mcg' };

  test('names both amounts and the day of the change', () => {
    expect(findKind('doseAmount', simulateChange(lowDose, highDose, stepMood))).toMatchObject([
      {
        metric: 'mood',
        changeDayOffset: -47,
        before: lowDose,
        after: highDose,
        effect: expect.closeTo(2, 0),
      },
    ]);
  });

  test.each([
    ['the same amount in another unit', { amount: 250, unit: 'mcg' }],
    ['an amount that does not convert', { amount: 1, unit: 'ml' }],
  ])('%s is not a change', (_name, after) => {
    expect(findKind('doseAmount', simulateChange(lowDose, after, stepMood))).toEqual([]);
  });

  test('a steady drift is not attributed to the change', () => {
    const driftMood = (metric, dayIndex) => (metric === 'mood' ? (dayIndex - 45) / 30 : 0);

    expect(findKind('doseAmount', simulateChange(lowDose, highDose, driftMood))).toEqual([]);
  });
});

describe('metricLag', () => {
  test('names the earlier score and the later one', () => {
    const series = simulate({ ...PLANTED_SCENARIOS['next-day slope 1'].shape, noise: 0.7 });

    expect(findKind('metricLag', series)).toMatchObject([
      { previousDayMetric: 'sleep', metric: 'energy' },
    ]);
  });

  test('two scores that follow the doses a day apart are not a lag', () => {
    const dipDays = { sleep: 1, energy: 2 };
    const getShift = (metric, dayIndex) => (dayIndex % 7 === dipDays[metric] ? -2 : 0);

    expect(findKind('metricLag', simulate({ getShift }))).toEqual([]);
  });

  test('scores that are always equal do not predict each other', () => {
    const series = simulate({ noise: 1, autocorrelation: 0.9, sameDayCorrelation: 1 });

    expect(findKind('metricLag', series)).toEqual([]);
  });
});

describe('weightTrend', () => {
  const weights = Array.from({ length: 57 }, (_, day) => ({
    dayOffset: day - 84,
    kg: 90 - Math.max(0, day - 28) / 7,
  }));

  test('gives kg per week for each dose level', () => {
    const doses = buildWeeklyDoses([2.5, 2.5, 2.5, 2.5, 5, 5, 5, 5]);

    expect(findKind('weightTrend', { doses, weights })).toMatchObject([
      { dose: { amount: 2.5 }, effect: 0, sampleSize: 28 },
      { dose: { amount: 5 }, effect: expect.closeTo(-1), sampleSize: 28 },
    ]);
  });

  test('of several compounds at a constant amount, describes the GLP-1 only', () => {
    const doses = ['bpc157', 'semaglutide', 'tb500'].flatMap((compound) =>
      buildWeeklyDoses([1, 1, 1, 1]).map((dose) => ({ ...dose, compound })),
    );

    expect(findKind('weightTrend', { doses, weights })).toMatchObject([
      { compound: 'semaglutide' },
    ]);
  });

  test('one odd dose does not split a level', () => {
    const doses = buildWeeklyDoses([5, 5, 5, 2.5, 5, 5, 5, 5]);

    expect(findKind('weightTrend', { doses, weights })).toMatchObject([{ dose: { amount: 5 } }]);
  });

  test('covers the whole period when there is no dose level', () => {
    expect(findKind('weightTrend', { weights })).toMatchObject([{ sampleSize: 57 }]);
  });

  test('needs weights that span a week', () => {
    expect(findKind('weightTrend', { weights: weights.slice(0, 7) })).toEqual([]);
  });
});

describe('labChange', () => {
  const previous = { dayOffset: -84, marker: 'totalTestosterone', value: 500, unit: 'ng/dL' };
  const current = { ...previous, dayOffset: -56, value: 22.5, unit: 'nmol/L' };

  test("converts to the later result's unit", () => {
    expect(findKind('labChange', { labs: [current, previous] })).toMatchObject([
      { metric: 'totalTestosterone', effect: expect.closeTo(5.2, 1) },
    ]);
  });

  test('counts the doses in between, mg and mcg together', () => {
    const doses = buildWeeklyDoses([1, 1, 1, 1, 1, 1]);
    Object.assign(doses[1], { amount: 1_000, unit: 'mcg' });

    expect(findKind('labChange', { doses, labs: [previous, current] })[0].dosesBetween).toEqual([
      { compound: 'custom1', amount: 1, unit: 'mg', doseCount: 4 },
    ]);
  });

  test('leaves out results whose units do not convert', () => {
    expect(findKind('labChange', { labs: [previous, { ...current, unit: '%' }] })).toEqual([]);
  });
});

describe('any input', () => {
  test('is left unchanged', () => {
    const series = buildTypicalRequest();

    findPatterns(series);

    expect(series).toEqual(buildTypicalRequest());
  });

  test('gives the same patterns in reverse order', () => {
    const { doses, checkIns, weights, labs } = buildTypicalRequest();
    const reversedSeries = {
      doses: doses.toReversed(),
      checkIns: checkIns.toReversed(),
      weights: weights.toReversed(),
      labs: labs.toReversed(),
    };

    expect(findPatterns(reversedSeries)).toEqual(findPatterns({ doses, checkIns, weights, labs }));
  });

  test('gives at most 28 patterns', () => {
    expect(findPatterns(buildLargestRequest()).length).toBeLessThanOrEqual(28);
  });

  test('gives finite effects', () => {
    const dayOffset = fc.integer({ min: -89, max: 0 });
    const score = fc.integer({ min: 1, max: 5 });
    const checkIn = fc.record({
      dayOffset,
      energy: score,
      mood: fc.constant(3),
      sleep: fc.constantFrom(1, 5),
      libido: score,
      morningErection: fc.option(score),
    });
    const dose = fc.record({
      dayOffset,
      compound: fc.constantFrom('hcg', 'custom1'),
      amount: fc.constantFrom(1, 1, 1, 1_000),
      unit: fc.constantFrom('mg', 'mg', 'mg', 'mcg', 'iu'),
    });
    const series = fc.record({
      doses: fc.array(dose, { maxLength: 60, size: 'max' }),
      checkIns: fc.uniqueArray(checkIn, {
        selector: (entry) => entry.dayOffset,
        maxLength: 90,
        size: 'max',
      }),
      weights: fc.array(fc.record({ dayOffset, kg: fc.integer({ min: 20, max: 400 }) })),
      labs: fc.constant([]),
    });

    fc.assert(
      fc.property(series, (input) => findPatterns(input).every((p) => Number.isFinite(p.effect))),
      { seed: SEED, numRuns: 300 },
    );
  });
});
