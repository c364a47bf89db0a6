import { calculateDoseRatio, convertDoseAmount } from './doseUnits';

test.each([
  [250, 'mcg', 'mg', 0.25],
  [1.1, 'mg', 'mcg', 1100],
  [500, 'iu', 'iu', 500],
  [500, 'iu', 'mg', null],
  [5, 'mg', 'iu', null],
  [0.5, 'ml', 'mg', null],
])('%p %s in %s is %p', (amount, unit, toUnit, expected) => {
  expect(convertDoseAmount({ amount, unit }, toUnit)).toBe(expected);
});

test('a ratio converts mass units first', () => {
  expect(calculateDoseRatio({ amount: 250, unit: 'mg' }, { amount: 250, unit: 'mcg' })).toBe(1000);
});

test('a ratio has no floating-point error', () => {
  expect(calculateDoseRatio({ amount: 0.3, unit: 'mg' }, { amount: 0.1, unit: 'mg' })).toBe(3);
});

test('IU and mass have no ratio', () => {
  expect(calculateDoseRatio({ amount: 5, unit: 'iu' }, { amount: 5, unit: 'mg' })).toBeNull();
});
