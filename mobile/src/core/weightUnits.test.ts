import fc from 'fast-check';
import {
  calculateWeightChange,
  convertToKg,
  getWeightLimits,
  isWeightInRange,
  toDisplayWeight,
} from './weightUnits';

test('pounds come back as typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 44_100, max: 881_800 }), (thousandths) => {
      const pounds = thousandths / 1000;
      expect(toDisplayWeight(convertToKg(pounds, 'lb'), 'lb')).toBe(pounds);
    }),
    { seed: 1, numRuns: 5_000 },
  );
});

test('kilograms come back as typed', () => {
  expect(toDisplayWeight(convertToKg(86.45, 'kg'), 'kg')).toBe(86.45);
});

test.each([
  [80, 'lb', 176.4],
  [convertToKg(180, 'lb'), 'kg', 81.6],
])('%d kg from the other unit is rounded to a tenth of a %s', (kg, unit, expectedValue) => {
  expect(toDisplayWeight(kg, unit)).toBe(expectedValue);
});

test('a change is the difference of the displayed values', () => {
  // 176.37 lb and 176.81 lb display as 176.4 and 176.8.
  expect(calculateWeightChange(80.2, 80, 'lb')).toBe(-0.4);
});

test.each([
  [19.99, false],
  [20, true],
  [400, true],
  [400.01, false],
])('%d kg is in range: %s', (kg, isExpectedInRange) => {
  expect(isWeightInRange(kg)).toBe(isExpectedInRange);
});

test('the limits in pounds lie inside 20 to 400 kg', () => {
  expect(getWeightLimits('lb')).toEqual({ min: 44.1, max: 881.8 });
});
