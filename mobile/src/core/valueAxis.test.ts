import fc from 'fast-check';
import { calculateValueAxis } from './valueAxis';

const labValues = fc.array(
  fc
    .tuple(fc.integer({ min: 0, max: 1_000_000 }), fc.constantFrom(1, 100, 10_000))
    .map(([digits, divisor]) => digits / divisor),
  { minLength: 1, maxLength: 4 },
);

test.each([
  ['weights', [89.6, 86.4], [86, 87, 88, 89, 90]],
  ['testosterone', [359, 650], [300, 400, 500, 600, 700]],
  ['fractions', [0.41, 0.47], [0.4, 0.42, 0.44, 0.46, 0.48]],
  ['scores', [1, 5], [1, 2, 3, 4, 5]],
  ['one value', [500], [450, 500, 550]],
  ['equal values', [30, 30], [26, 28, 30, 32, 34]],
  ['zero', [0], [0, 0.5, 1]],
  ['no values', [], [0, 0.5, 1]],
])('the ticks for %s are round', (_, values, expectedTicks) => {
  expect(calculateValueAxis(values).ticks).toEqual(expectedTicks);
});

test('minimumSpan keeps a small variation small', () => {
  expect(calculateValueAxis([80, 80.1], 2)).toMatchObject({ min: 79, max: 82 });
});

test('the axis never goes below zero', () => {
  expect(calculateValueAxis([0.1], 2).min).toBe(0);
});

test('the axis contains every value', () => {
  fc.assert(
    fc.property(labValues, (values) => {
      const { min, max } = calculateValueAxis(values);
      expect(values.filter((value) => value < min || value > max)).toEqual([]);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});

test('the axis has three to five ticks', () => {
  fc.assert(
    fc.property(labValues, (values) => {
      expect([3, 4, 5]).toContain(calculateValueAxis(values).ticks.length);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});
