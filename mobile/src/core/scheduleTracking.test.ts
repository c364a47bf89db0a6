import { buildDoseLog, buildSchedule } from '@cadra/dev/testing/builders';
import fc from 'fast-check';
import { MILLISECONDS_PER_HOUR, toInstant, toRecordedDateTime } from './calendar';
import { matchLogsToOccurrences, shouldRestartTracking } from './scheduleTracking';

test.each([
  [{ weekdays: [1] }, true],
  [{ type: 'daily' }, true],
  [{ startDate: '2027-01-04' }, true],
  [{ weekdays: [4, 1] }, false],
  [{ timeOfDay: '21:00' }, false],
  [{ amount: 5 }, false],
  [{ remindersOn: false }, false],
  [{ endDate: '2027-03-01' }, false],
  [{ active: false }, false],
])('changing a Monday and Thursday schedule by %j restarts tracking: %s', (changes, expected) => {
  const previous = buildSchedule({ weekdays: [1, 4] });
  expect(shouldRestartTracking(previous, { ...previous, ...changes }, '2027-02-01')).toBe(expected);
});

describe('matchLogsToOccurrences', () => {
  const daily = buildSchedule({ type: 'daily' });
  const buildLogAt = (id, time, status = 'taken') =>
    buildDoseLog({ id, status, takenAt: `2027-01-11T${time}:00+01:00` });

  test('links the nearer of two logs', () => {
    const logs = [buildLogAt('far', '11:00'), buildLogAt('near', '08:30')];
    expect(matchLogsToOccurrences(daily, logs)).toEqual([
      { logId: 'near', scheduledDate: '2027-01-11' },
    ]);
  });

  test('prefers a taken dose to a nearer skipped one', () => {
    const logs = [buildLogAt('skipped', '08:00', 'skipped'), buildLogAt('taken', '11:00')];
    expect(matchLogsToOccurrences(daily, logs)).toEqual([
      { logId: 'taken', scheduledDate: '2027-01-11' },
    ]);
  });

  test('uses each log and each occurrence at most once', () => {
    const startTime = toInstant('2027-01-10', '00:00').getTime();
    fc.assert(
      fc.property(fc.array(fc.nat(24 * 5), { maxLength: 20 }), (hours) => {
        const logs = hours.map((hour, index) =>
          buildDoseLog({
            id: `log-${index}`,
            takenAt: toRecordedDateTime(new Date(startTime + hour * MILLISECONDS_PER_HOUR)),
          }),
        );
        const links = matchLogsToOccurrences(daily, logs);
        expect(new Set(links.map((link) => link.logId)).size).toBe(links.length);
        expect(new Set(links.map((link) => link.scheduledDate)).size).toBe(links.length);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
