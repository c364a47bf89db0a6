import {
  arbitraryNow,
  arbitraryTrackedSchedules,
  buildTrackedSchedule,
} from '@cadra/dev/testing/trackedSchedules';
import fc from 'fast-check';
import { toInstant, toRecordedDateTime } from './calendar';
import {
  findPreselectedDose,
  getDoseKey,
  getOverdueRange,
  listDismissedSchedules,
  listNextDoses,
  listOpenDoses,
  selectDueDoses,
} from './dueDoses';

const DAILY = { type: 'daily' };

function listDates(doses) {
  return doses.map(({ date }) => date);
}

function selectDueDates(tracked, date, time) {
  const { currentDoses, earlierDoses } = selectDueDoses([tracked], toInstant(date, time));
  return { current: listDates(currentDoses), earlier: listDates(earlierDoses) };
}

function clearOccurrence(tracked, date, takenAt) {
  const clearedDates = new Map([...tracked.clearedDates, [date, toRecordedDateTime(takenAt)]]);
  return { ...tracked, clearedDates };
}

describe('selectDueDoses', () => {
  test("today's dose is current before its time", () => {
    expect(selectDueDates(buildTrackedSchedule(), '2027-01-11', '00:00').current).toEqual([
      '2027-01-11',
    ]);
  });

  test("tomorrow's dose is not current", () => {
    expect(selectDueDates(buildTrackedSchedule(), '2027-01-10', '23:59').current).toEqual([]);
  });

  test('a missed weekly dose stays current for the rest of the week', () => {
    expect(selectDueDates(buildTrackedSchedule(), '2027-01-17', '12:00').current).toEqual([
      '2027-01-11',
    ]);
  });

  test('ten missed days give one overdue dose and nine earlier ones', () => {
    const { current, earlier } = selectDueDates(buildTrackedSchedule(DAILY), '2027-01-20', '09:00');
    expect(current).toEqual(['2027-01-20']);
    expect(earlier).toHaveLength(9);
  });

  test("at 07:30, today's 08:00 dose is current and yesterday's missed one is earlier", () => {
    expect(selectDueDates(buildTrackedSchedule(DAILY), '2027-01-12', '07:30')).toEqual({
      current: ['2027-01-12'],
      earlier: ['2027-01-11'],
    });
  });

  test("at 00:30, yesterday's missed 23:00 dose is current instead of tonight's", () => {
    const tracked = buildTrackedSchedule({ ...DAILY, timeOfDay: '23:00' });
    expect(selectDueDates(tracked, '2027-01-12', '00:30')).toEqual({
      current: ['2027-01-11'],
      earlier: [],
    });
  });

  test("logging today's dose early does not make yesterday's missed one current", () => {
    const takenAt = toInstant('2027-01-12', '07:30');
    const tracked = clearOccurrence(buildTrackedSchedule(DAILY), '2027-01-12', takenAt);
    expect(selectDueDates(tracked, '2027-01-12', '07:31')).toEqual({
      current: [],
      earlier: ['2027-01-11'],
    });
  });

  test("skipping tomorrow's dose leaves today's overdue one current", () => {
    const skippedAt = toInstant('2027-01-11', '09:00');
    const tracked = clearOccurrence(buildTrackedSchedule(DAILY), '2027-01-12', skippedAt);
    expect(selectDueDates(tracked, '2027-01-11', '09:01').current).toEqual(['2027-01-11']);
  });

  test('earlier doses cover today and the 29 days before', () => {
    expect(selectDueDates(buildTrackedSchedule(DAILY), '2027-03-30', '09:00').earlier[0]).toBe(
      '2027-03-01',
    );
  });

  test('a missed dose of a 60-day interval stays current after 30 days', () => {
    const tracked = buildTrackedSchedule({ type: 'everyN', intervalDays: 60 });
    expect(selectDueDates(tracked, '2027-03-01', '09:00').current).toEqual(['2027-01-11']);
  });

  test("an ended schedule's missed dose expires after 30 days", () => {
    const tracked = buildTrackedSchedule({ endDate: '2027-01-11' });
    expect(selectDueDates(tracked, '2027-02-10', '09:00').current).toEqual([]);
  });

  test('nothing before trackingStartDate is overdue', () => {
    const tracked = buildTrackedSchedule({ trackingStartDate: '2027-01-26' });
    expect(selectDueDates(tracked, '2027-01-26', '09:00')).toEqual({ current: [], earlier: [] });
  });
});

describe('findPreselectedDose', () => {
  function findDoseKey(schedules, date, time) {
    const dose = findPreselectedDose(schedules, toInstant(date, time));
    return dose && getDoseKey(dose);
  }

  test("a dose at 21:00 counts as today's open 08:00 dose, not tomorrow's", () => {
    const schedules = [buildTrackedSchedule(DAILY)];
    expect(findDoseKey(schedules, '2027-01-11', '21:00')).toBe('schedule@2027-01-11');
  });

  test('of two schedules, the nearer dose is preselected', () => {
    const schedules = [
      buildTrackedSchedule({ ...DAILY, id: 'morning' }),
      buildTrackedSchedule({ ...DAILY, id: 'evening', timeOfDay: '20:00' }),
    ];
    expect(findDoseKey(schedules, '2027-01-11', '19:00')).toBe('evening@2027-01-11');
  });

  test("a dose exactly 12 hours early counts as tomorrow's", () => {
    expect(findDoseKey([buildTrackedSchedule()], '2027-01-10', '20:00')).toBe(
      'schedule@2027-01-11',
    );
  });

  test("a dose more than 12 hours before tomorrow's is an extra dose", () => {
    expect(findDoseKey([buildTrackedSchedule()], '2027-01-10', '19:59')).toBeNull();
  });

  test("a second dose after today's is an extra dose", () => {
    const schedules = [buildTrackedSchedule(DAILY, ['2027-01-11'])];
    expect(findDoseKey(schedules, '2027-01-11', '09:00')).toBeNull();
  });
});

describe('listNextDoses', () => {
  const now = toInstant('2027-01-11', '09:00');

  test('a dose that was logged early is not the next dose', () => {
    const schedules = [buildTrackedSchedule({}, ['2027-01-18'])];
    expect(listDates(listNextDoses(schedules, now))).toEqual(['2027-01-25']);
  });

  test('the next dose can be a year away', () => {
    const schedules = [buildTrackedSchedule({ startDate: '2028-01-10' })];
    expect(listDates(listNextDoses(schedules, now))).toEqual(['2028-01-10']);
  });

  test('an ended schedule has no next dose', () => {
    expect(listNextDoses([buildTrackedSchedule({ endDate: '2027-01-17' })], now)).toEqual([]);
  });
});

describe('listDismissedSchedules', () => {
  test('tracking restarts today', () => {
    const now = toInstant('2027-01-20', '09:00');
    const [schedule] = listDismissedSchedules([buildTrackedSchedule(DAILY)], now);
    expect(schedule.trackingStartDate).toBe('2027-01-20');
  });

  test('a schedule without earlier doses is unchanged', () => {
    const now = toInstant('2027-01-13', '09:00');
    expect(listDismissedSchedules([buildTrackedSchedule()], now)).toEqual([]);
  });
});

describe('properties', () => {
  function assertProperty(predicate) {
    fc.assert(fc.property(arbitraryTrackedSchedules, arbitraryNow, predicate), {
      seed: 1,
      numRuns: 300,
    });
  }

  test('a schedule has at most one current dose', () => {
    assertProperty((schedules, now) => {
      const scheduleIds = selectDueDoses(schedules, now).currentDoses.map(
        ({ schedule }) => schedule.id,
      );
      expect(scheduleIds).toEqual([...new Set(scheduleIds)]);
    });
  });

  test('every overdue dose of the last 30 days is listed exactly once', () => {
    assertProperty((schedules, now) => {
      const range = getOverdueRange(now);
      const isRecentlyOverdue = ({ date, dueAt }) => date >= range.fromDate && dueAt <= now;
      const { currentDoses, earlierDoses } = selectDueDoses(schedules, now);
      const listedDoses = [...currentDoses.filter(isRecentlyOverdue), ...earlierDoses];
      const expectedDoses = listOpenDoses(schedules, range).filter(isRecentlyOverdue);
      expect(listedDoses.map(getDoseKey).sort()).toEqual(expectedDoses.map(getDoseKey).sort());
    });
  });

  test('a log clears exactly its preselected occurrence', () => {
    const range = { fromDate: '2027-01-01', toDate: '2027-05-01' };
    assertProperty((schedules, takenAt) => {
      const dose = findPreselectedDose(schedules, takenAt);
      fc.pre(dose !== null);
      const loggedSchedules = schedules.map((tracked) =>
        tracked.schedule === dose.schedule ? clearOccurrence(tracked, dose.date, takenAt) : tracked,
      );
      const openKeys = new Set(listOpenDoses(loggedSchedules, range).map(getDoseKey));
      const clearedKeys = listOpenDoses(schedules, range)
        .map(getDoseKey)
        .filter((key) => !openKeys.has(key));
      expect(clearedKeys).toEqual([getDoseKey(dose)]);
    });
  });

  test('dismissing removes the earlier doses and keeps the current ones', () => {
    assertProperty((schedules, now) => {
      const dismissedSchedules = schedules.map((tracked) => ({
        ...tracked,
        schedule: listDismissedSchedules([tracked], now)[0] ?? tracked.schedule,
      }));
      const { currentDoses, earlierDoses } = selectDueDoses(dismissedSchedules, now);
      expect([...currentDoses, ...earlierDoses].map(getDoseKey)).toEqual(
        selectDueDoses(schedules, now).currentDoses.map(getDoseKey),
      );
    });
  });
});
