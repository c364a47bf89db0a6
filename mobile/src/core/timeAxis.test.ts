import fc from 'fast-check';
import { addDays } from './calendar';
import { listTimeTicks } from './timeAxis';

const dateRange = fc
  .tuple(fc.integer({ min: 0, max: 365 }), fc.integer({ min: 1, max: 7_300 }))
  .map(([endOffset, dayCount]) => {
    const toDate = addDays('2027-01-01', endOffset);
    return { fromDate: addDays(toDate, -dayCount), toDate };
  });

test.each([
  ['one day', '2027-01-11', 'day', ['2027-01-11']],
  ['30 days', '2026-12-13', 'day', ['2026-12-14', '2026-12-28', '2027-01-11']],
  ['90 days', '2026-10-14', 'day', ['2026-10-19', '2026-11-16', '2026-12-14', '2027-01-11']],
  ['a year', '2026-01-12', 'month', ['2026-04-01', '2026-07-01', '2026-10-01', '2027-01-01']],
  ['ten years', '2017-01-11', 'year', ['2019-01-01', '2022-01-01', '2025-01-01']],
])('the ticks of %s are on calendar intervals', (_, fromDate, unit, dates) => {
  expect(listTimeTicks({ fromDate, toDate: '2027-01-11' })).toEqual({ unit, dates });
});

test('a range of several days has two to four ticks', () => {
  fc.assert(
    fc.property(dateRange, (range) => {
      expect([2, 3, 4]).toContain(listTimeTicks(range).dates.length);
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

test('every tick is inside the range', () => {
  fc.assert(
    fc.property(dateRange, (range) => {
      const { dates } = listTimeTicks(range);
      expect(dates.filter((date) => date < range.fromDate || date > range.toDate)).toEqual([]);
    }),
    { seed: 1, numRuns: 1_000 },
  );
});
