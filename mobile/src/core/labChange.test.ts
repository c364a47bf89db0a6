import { calculateLabChange } from './labChange';

function calculateChange(marker, [previousValue, previousUnit], [value, unit]) {
  return calculateLabChange(
    { marker, value: previousValue, unit: previousUnit },
    { marker, value, unit },
  );
}

test('results in one unit subtract', () => {
  expect(calculateChange('totalTestosterone', [500, 'ng/dL'], [650, 'ng/dL'])).toBe(150);
});

test('a change has no floating-point error', () => {
  expect(calculateChange('hba1c', [5.7, '%'], [5.4, '%'])).toBe(-0.3);
});

test('testosterone of 500 ng/dL, then 22.5 nmol/L, changes by about +5.2 nmol/L', () => {
  expect(calculateChange('totalTestosterone', [500, 'ng/dL'], [22.5, 'nmol/L'])).toBeCloseTo(
    5.2,
    1,
  );
});

test('HbA1c converts the previous value, not the difference', () => {
  expect(calculateChange('hba1c', [6.5, '%'], [42, 'mmol/mol'])).toBeCloseTo(-5.5, 1);
});

test('a previous value of zero has a change', () => {
  expect(calculateChange('psa', [0, 'ng/mL'], [0.4, 'ng/mL'])).toBe(0.4);
});

test('a unit that the marker does not list has no change', () => {
  expect(calculateChange('estradiol', [30, 'pg/mL'], [30, 'mg'])).toBeNull();
});

test('a free-text marker does not convert', () => {
  expect(calculateChange('Vitamin D', [30, 'ng/mL'], [80, 'nmol/L'])).toBeNull();
});

test('free-text markers compare regardless of case and outer spaces', () => {
  const previous = { marker: ' ferritin ', value: 80, unit: 'ug/l' };
  expect(calculateLabChange(previous, { marker: 'Ferritin', value: 95, unit: 'µg/L' })).toBe(15);
});

test('results of different markers have no change', () => {
  const previous = { marker: 'ldl', value: 100, unit: 'mg/dL' };
  expect(calculateLabChange(previous, { ...previous, marker: 'hdl' })).toBeNull();
});
