import {
  addDays,
  countDaysBetween,
  getRecordedDate,
  getWeekday,
  toInstant,
  toRecordedDateTime,
} from './calendar';

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-12-31', 1, '2027-01-01'],
  ['2027-03-01', -1, '2027-02-28'],
])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('countDaysBetween counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test.each([
  ['2027-01-10', 0],
  ['2027-01-11', 1],
  ['1969-12-27', 6],
])('getWeekday(%s) is %i', (date, expected) => {
  expect(getWeekday(date)).toBe(expected);
});

test('a recorded datetime keeps the date of the zone where it was recorded', () => {
  expect(getRecordedDate('2027-01-11T23:30:00-08:00')).toBe('2027-01-11');
});

test('a recorded datetime parses back to the same instant', () => {
  const instant = toInstant('2027-01-11', '21:00');
  expect(new Date(toRecordedDateTime(instant))).toEqual(instant);
});
