import { createI18n } from './createI18n';

const settings = {
  languageTags: ['en-US'],
  decimalSeparator: '.',
  uses24HourClock: false,
  firstWeekday: 0,
  regionWeightUnit: 'lb',
};
const english = createI18n(settings);
const germanRegion = createI18n({ ...settings, languageTags: ['en-DE'], decimalSeparator: ',' });

test.each([
  [0.075, '0.08'],
  [10, '10.00'],
  [0.004, '<0.01'],
  [0, '0.00'],
])('formatFixed(%d, 2) is %s', (value, expected) => {
  expect(english.formatFixed(value, 2)).toBe(expected);
});

test.each([
  [150, '+150'],
  [-0.25, '−0.3'],
  [-0.01, '0'],
])('formatChange(%d, 1) is %s', (value, expected) => {
  expect(english.formatChange(value, 1)).toBe(expected);
});

test("a prefilled number has the device's decimal mark and no grouping", () => {
  expect(germanRegion.formatInput(5000.5)).toBe('5000,5');
});

test('a tiny prefilled number has no exponent', () => {
  expect(english.formatInput(1e-7)).toBe('0.0000001');
});

test('a datetime shows the wall-clock time at which it was recorded', () => {
  expect(english.formatDateTime('2027-01-10T21:00:00-08:00', '2027-01-11')).toMatch(
    /^Yesterday, 9:00\sPM$/,
  );
});

test("a time follows the device's 24-hour setting", () => {
  expect(createI18n({ ...settings, uses24HourClock: true }).formatTime('21:00')).toBe('21:00');
});

test('a date in another year shows its year', () => {
  expect(english.formatDay('2026-12-13', '2027-01-11')).toBe('Dec 13, 2026');
});

test('a placeholder inside a value stays text', () => {
  expect(english.t('common.valueWithUnit', { value: '%{unit} $&', unit: 'mg' })).toBe(
    '%{unit} $& mg',
  );
});

test('a language with no catalog falls back to English', () => {
  expect(createI18n({ ...settings, languageTags: ['it-IT'] }).language).toBe('en');
});
