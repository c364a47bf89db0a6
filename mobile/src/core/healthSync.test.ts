import { buildWeightEntry } from '@cadra/dev/testing/builders';
import fc from 'fast-check';
import { getReadStart, isDuplicateMeasurement, removeDuplicates } from './healthSync';

function buildMeasurement(seconds, kg) {
  return { measuredAt: new Date(seconds * 1000), kg };
}

test.each([
  [60, 399, true],
  [61, 399, false],
  [0, 399.05, true],
  [0, 399.06, false],
  [-60, 398.95, true],
])('%i seconds after 399 kg, %d kg is a duplicate: %s', (seconds, kg, expected) => {
  expect(isDuplicateMeasurement(buildMeasurement(0, 399), buildMeasurement(seconds, kg))).toBe(
    expected,
  );
});

test('bucketing finds the same duplicates as a pairwise comparison', () => {
  const measurement = fc
    .tuple(fc.integer({ min: -600, max: 600 }), fc.integer({ min: 8000, max: 8020 }))
    .map(([seconds, decagrams]) => buildMeasurement(seconds, decagrams / 100));
  fc.assert(
    fc.property(fc.array(measurement), measurement, (measurements, candidate) => {
      expect(removeDuplicates([candidate], measurements).length === 0).toBe(
        measurements.some((other) => isDuplicateMeasurement(candidate, other)),
      );
    }),
    { seed: 6, numRuns: 500 },
  );
});

test('the first sync reads all of Health', () => {
  expect(getReadStart(null, [])).toEqual(new Date(0));
});

test('a later sync reads from 90 days before the last one', () => {
  expect(getReadStart('2027-04-01T00:00:00Z', [])).toEqual(new Date('2027-01-01T00:00:00Z'));
});

test('the read also covers an older entry that is still to be written', () => {
  const entry = buildWeightEntry({ measuredAt: '2025-01-01T08:00:00Z' });
  expect(getReadStart('2027-04-01T00:00:00Z', [entry])).toEqual(new Date('2025-01-01T07:59:00Z'));
});
