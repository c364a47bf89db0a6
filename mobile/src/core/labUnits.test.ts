import fc from 'fast-check';
import { LAB_MARKER_KEYS, LAB_MARKER_UNITS } from './labMarkers';
import { convertLabValue, findListedUnit } from './labUnits';

test.each([
  ['totalTestosterone', 288.4, 'ng/dL', 10, 'nmol/L'],
  ['totalTestosterone', 5, 'ng/mL', 500, 'ng/dL'],
  ['freeTestosterone', 10, 'ng/dL', 346.7, 'pmol/L'],
  ['freeTestosterone', 0.35, 'nmol/L', 101, 'pg/mL'],
  ['estradiol', 100, 'pg/mL', 367, 'pmol/L'],
  ['progesterone', 10, 'ng/mL', 31.8, 'nmol/L'],
  ['lh', 5, 'mIU/mL', 5, 'IU/L'],
  ['prolactin', 10, 'µg/L', 212, 'mIU/L'],
  ['hematocrit', 45, '%', 0.45, 'L/L'],
  ['hemoglobin', 150, 'g/L', 9.31, 'mmol/L'],
  ['hba1c', 7, '%', 53, 'mmol/mol'],
  ['hba1c', 86, 'mmol/mol', 10, '%'],
  ['glucose', 180, 'mg/dL', 10, 'mmol/L'],
  ['insulin', 10, 'µIU/mL', 60, 'pmol/L'],
  ['igf1', 200, 'ng/mL', 26.1, 'nmol/L'],
  ['ldl', 100, 'mg/dL', 2.59, 'mmol/L'],
  ['triglycerides', 150, 'mg/dL', 1.69, 'mmol/L'],
  ['alt', 30, 'U/L', 0.5, 'µkat/L'],
  ['creatinine', 1, 'mg/dL', 88.4, 'µmol/L'],
])('%s of %d %s is %d %s', (marker, value, unit, expectedValue, targetUnit) => {
  expect(convertLabValue({ marker, value, unit }, targetUnit) / expectedValue).toBeCloseTo(1, 2);
});

test.each([
  ['totalTestosterone', 'NG/DL', 'ng/dL'],
  ['totalTestosterone', ' nmol / l ', 'nmol/L'],
  ['creatinine', 'umol/L', 'µmol/L'],
  ['creatinine', '\u03bcmol/L', 'µmol/L'],
  ['psa', 'mcg/L', 'µg/L'],
  ['insulin', 'uU/mL', 'µIU/mL'],
  ['alt', 'IU/L', 'U/L'],
  ['tsh', 'mU/L', 'mIU/L'],
  ['creatinine', 'mmol/L', null],
  ['Ferritin', 'ng/mL', null],
])('for %s, the typed unit "%s" is listed as %s', (marker, typedUnit, expectedUnit) => {
  expect(findListedUnit(marker, typedUnit)).toBe(expectedUnit);
});

test.each(LAB_MARKER_KEYS)('%s converts to any listed unit and back', (marker) => {
  const listedUnit = fc.constantFrom(...LAB_MARKER_UNITS[marker]);
  const labValue = fc.double({ min: 0, max: 10_000, noNaN: true });
  fc.assert(
    fc.property(labValue, listedUnit, listedUnit, (value, unit, otherUnit) => {
      const otherValue = convertLabValue({ marker, value, unit }, otherUnit);
      const roundTripValue = convertLabValue({ marker, value: otherValue, unit: otherUnit }, unit);
      expect(roundTripValue).toBeCloseTo(value, 5);
    }),
    { seed: 1 },
  );
});
