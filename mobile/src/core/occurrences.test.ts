import { buildSchedule } from '@cadra/dev/testing/builders';
import fc from 'fast-check';
import { addDays, toInstant, toRecordedDateTime } from './calendar';
import {
  findLatestOccurrence,
  getAmountOnDate,
  listNextOccurrences,
  listOccurrences,
} from './occurrences';

function listDueTimes(overrides, fromDate, toDate) {
  return listOccurrences(buildSchedule(overrides), [], { fromDate, toDate }).map(({ dueAt }) =>
    toRecordedDateTime(dueAt),
  );
}

describe('daylight saving in Berlin', () => {
  const nightly = { type: 'daily', timeOfDay: '02:30' };

  test('every 2 days stays at 08:00 local', () => {
    const schedule = { type: 'everyN', intervalDays: 2, startDate: '2027-03-26' };
    expect(listDueTimes(schedule, '2027-03-26', '2027-03-30')).toEqual([
      '2027-03-26T08:00:00+01:00',
      '2027-03-28T08:00:00+02:00',
      '2027-03-30T08:00:00+02:00',
    ]);
  });

  test('a skipped 02:30 moves to 03:30', () => {
    expect(listDueTimes(nightly, '2027-03-28', '2027-03-28')).toEqual([
      '2027-03-28T03:30:00+02:00',
    ]);
  });

  test('a repeated 02:30 occurs once, the first time', () => {
    expect(listDueTimes(nightly, '2027-10-31', '2027-10-31')).toEqual([
      '2027-10-31T02:30:00+02:00',
    ]);
  });
});

test.each([0, 61, 1.5, null])('an interval of %s days is rejected', (intervalDays) => {
  expect(() => listDueTimes({ type: 'everyN', intervalDays }, '2027-01-11', '2027-01-12')).toThrow(
    `intervalDays must be an integer from 1 to 60, received ${intervalDays}`,
  );
});

test.each([
  ['2027-02-07', 2.5],
  ['2027-02-08', 5],
  ['2027-03-08', 7.5],
])('with unordered steps, the amount on %s is %d', (date, expected) => {
  const steps = [
    { fromDate: '2027-03-08', amount: 7.5 },
    { fromDate: '2027-02-08', amount: 5 },
  ];
  expect(getAmountOnDate(buildSchedule(), steps, date)).toBe(expected);
});

describe('an occurrence due at the given instant', () => {
  const instant = toInstant('2027-01-11', '08:00');

  test('is the latest one', () => {
    expect(findLatestOccurrence(buildSchedule(), [], instant).date).toBe('2027-01-11');
  });

  test('is not the next one', () => {
    const [next] = listNextOccurrences(buildSchedule(), [], { after: instant, count: 1 });
    expect(next.date).toBe('2027-01-18');
  });
});

describe('compared with a search of every date', () => {
  const date = fc.integer({ min: 0, max: 400 }).map((offset) => addDays('2027-01-01', offset));
  const timeOfDay = fc.constantFrom('00:00', '02:30', '08:00', '23:59');
  const instant = fc.tuple(date, timeOfDay).map(([day, time]) => toInstant(day, time));
  const schedule = fc
    .record({
      type: fc.constantFrom('daily', 'weekly', 'everyN'),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      intervalDays: fc.integer({ min: 1, max: 60 }),
      timeOfDay,
      startDate: date,
      endDate: fc.option(date, { freq: 2 }),
    })
    .map(buildSchedule);
  const listAll = (recurrence) =>
    listOccurrences(recurrence, [], { fromDate: '2027-01-01', toDate: '2029-01-01' });

  test('listNextOccurrences finds the same occurrences', () => {
    fc.assert(
      fc.property(schedule, instant, (recurrence, after) => {
        const expected = listAll(recurrence).filter(({ dueAt }) => dueAt > after);
        expect(listNextOccurrences(recurrence, [], { after, count: 5 })).toEqual(
          expected.slice(0, 5),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('findLatestOccurrence finds the same occurrence', () => {
    fc.assert(
      fc.property(schedule, instant, (recurrence, now) => {
        const expected = listAll(recurrence).findLast(({ dueAt }) => dueAt <= now) ?? null;
        expect(findLatestOccurrence(recurrence, [], now)).toEqual(expected);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
