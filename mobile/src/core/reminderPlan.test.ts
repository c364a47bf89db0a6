import {
  arbitraryNow,
  arbitraryTrackedSchedules,
  buildTrackedSchedule,
} from '@cadra/dev/testing/trackedSchedules';
import fc from 'fast-check';
import { addDays, toInstant, toLocalDate, toRecordedDateTime, toTimeOfDay } from './calendar';
import { getDoseKey } from './dueDoses';
import { listOccurrences } from './occurrences';
import { planReminders, selectObsoleteIdentifiers } from './reminderPlan';

const NOW = toInstant('2027-01-11', '07:00');
const DAILY = { type: 'daily' };

function listFireTimes(reminders) {
  return reminders.map(({ fireAt }) => toRecordedDateTime(fireAt));
}

function listOpenAppIdentifiers(schedules) {
  return planReminders(schedules, NOW)
    .filter(({ asksToOpenApp }) => asksToOpenApp)
    .map(({ identifier }) => identifier);
}

describe('planReminders', () => {
  test('a daily schedule has 30 reminders', () => {
    expect(planReminders([buildTrackedSchedule(DAILY)], NOW)).toHaveLength(30);
  });

  test('doses due in the same minute share a reminder', () => {
    const schedules = [buildTrackedSchedule({ id: 'a' }), buildTrackedSchedule({ id: 'b' })];
    expect(planReminders(schedules, NOW)[0].identifier).toBe('a@2027-01-11,b@2027-01-11');
  });

  test("a schedule's next dose has a reminder however far away it is", () => {
    const schedules = [buildTrackedSchedule({ startDate: '2027-06-07' })];
    expect(listFireTimes(planReminders(schedules, NOW))).toEqual(['2027-06-07T08:00:00+02:00']);
  });

  test('reminders keep their wall-clock time across a daylight-saving change', () => {
    const recurrence = { type: 'everyN', intervalDays: 2, startDate: '2027-03-26' };
    const schedules = [buildTrackedSchedule({ ...recurrence, endDate: '2027-03-30' })];
    expect(listFireTimes(planReminders(schedules, toInstant('2027-03-25', '12:00')))).toEqual([
      '2027-03-26T08:00:00+01:00',
      '2027-03-28T08:00:00+02:00',
      '2027-03-30T08:00:00+02:00',
    ]);
  });

  test.each([
    ['2027-03-28', '2027-03-28T03:30:00+02:00'],
    ['2027-10-31', '2027-10-31T02:30:00+02:00'],
  ])('a daily 02:30 dose has one reminder on %s', (date, expected) => {
    const schedules = [buildTrackedSchedule({ ...DAILY, timeOfDay: '02:30', endDate: date })];
    expect(listFireTimes(planReminders(schedules, toInstant(date, '00:00')))).toEqual([expected]);
  });

  test('the last reminder of a continuing schedule asks to open the app', () => {
    expect(listOpenAppIdentifiers([buildTrackedSchedule()])).toEqual(['schedule@2027-02-08']);
  });

  test('no reminder asks to open the app when the schedule ends within the plan', () => {
    expect(listOpenAppIdentifiers([buildTrackedSchedule({ endDate: '2027-02-08' })])).toEqual([]);
  });

  test("a distant reminder does not postpone the request past another schedule's gap", () => {
    const distantSchedule = buildTrackedSchedule({ id: 'distant', startDate: '2027-06-07' });
    expect(listOpenAppIdentifiers([buildTrackedSchedule(), distantSchedule])).toEqual([
      'schedule@2027-02-08',
      'distant@2027-06-07',
    ]);
  });
});

describe('selectObsoleteIdentifiers', () => {
  const now = toInstant('2027-01-11', '09:00');

  test('the notification of an overdue dose stays', () => {
    const identifiers = ['schedule@2027-01-11'];
    expect(selectObsoleteIdentifiers(identifiers, [buildTrackedSchedule()], now)).toEqual([]);
  });

  test('a shared notification is obsolete once one of its doses is cleared', () => {
    const schedules = [
      buildTrackedSchedule({ id: 'a' }),
      buildTrackedSchedule({ id: 'b' }, ['2027-01-11']),
    ];
    const identifiers = ['a@2027-01-11,b@2027-01-11'];
    expect(selectObsoleteIdentifiers(identifiers, schedules, now)).toEqual(identifiers);
  });
});

describe('properties', () => {
  function assertProperty(predicate) {
    fc.assert(fc.property(arbitraryTrackedSchedules, arbitraryNow, predicate), {
      seed: 1,
      numRuns: 300,
    });
  }

  /** Every open future dose of the schedules with reminders on, by exhaustive search. */
  function listFutureDoses(schedules, now) {
    const range = { fromDate: '2027-03-01', toDate: '2027-12-31' };
    return schedules
      .filter(({ schedule }) => schedule.remindersOn)
      .flatMap(({ schedule, clearedDates }) =>
        listOccurrences(schedule, [], range)
          .filter(({ date }) => date >= schedule.trackingStartDate && !clearedDates.has(date))
          .filter(({ dueAt }) => dueAt > now)
          .map((occurrence, index) => ({ ...occurrence, schedule, isNext: index === 0 })),
      );
  }

  function listPlannedKeys(reminders) {
    return reminders.flatMap(({ doses }) => doses.map(getDoseKey));
  }

  test('the plan has at most 64 reminders', () => {
    assertProperty((schedules, now) => {
      expect(planReminders(schedules, now).length).toBeLessThanOrEqual(64);
    });
  });

  test('no reminder is past or for a cleared dose', () => {
    assertProperty((schedules, now) => {
      const futureKeys = new Set(listFutureDoses(schedules, now).map(getDoseKey));
      const plannedKeys = listPlannedKeys(planReminders(schedules, now));
      expect(plannedKeys.filter((key) => !futureKeys.has(key))).toEqual([]);
    });
  });

  test('no dose is planned twice', () => {
    assertProperty((schedules, now) => {
      const plannedKeys = listPlannedKeys(planReminders(schedules, now));
      expect(plannedKeys).toEqual([...new Set(plannedKeys)]);
    });
  });

  test('the reminders are at the nearest 64 candidate times', () => {
    assertProperty((schedules, now) => {
      const horizon = toInstant(addDays(toLocalDate(now), 30), toTimeOfDay(now));
      const candidateTimes = listFutureDoses(schedules, now)
        .filter(({ dueAt, isNext }) => dueAt <= horizon || isNext)
        .map(({ dueAt }) => dueAt.getTime());
      const expectedTimes = [...new Set(candidateTimes)].sort((a, b) => a - b).slice(0, 64);
      const plannedTimes = planReminders(schedules, now).map(({ fireAt }) => fireAt.getTime());
      expect(plannedTimes).toEqual(expectedTimes);
    });
  });

  test('the last reminder asks to open the app exactly when a dose has no reminder', () => {
    assertProperty((schedules, now) => {
      const reminders = planReminders(schedules, now);
      const hasGap = listFutureDoses(schedules, now).length > listPlannedKeys(reminders).length;
      expect(reminders.at(-1)?.asksToOpenApp ?? false).toBe(hasGap);
    });
  });
});
