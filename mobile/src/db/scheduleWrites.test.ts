import { buildCompound, buildDoseLog, buildSchedule } from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { toInstant, toRecordedDateTime } from '@/core/calendar';
import { saveCompound } from './compounds';
import { findDoseLog, saveDoseLog } from './doseLogs';
import { readDueDoses } from './dueDoses';
import { findSchedule } from './schedules';
import {
  createSchedule,
  deleteSchedule,
  setScheduleActive,
  updateSchedule,
} from './scheduleWrites';

const step = { id: 'step', scheduleId: 'schedule', fromDate: '2027-02-08', amount: 5 };
let database;

function addSchedule(overrides = {}, { trackingStart = 'startDate', today = '2027-01-11' } = {}) {
  const draft = { schedule: buildSchedule(overrides), titrationSteps: [step] };
  return createSchedule(database, draft, { trackingStart, today });
}

function editSchedule(changes, today) {
  const { schedule, titrationSteps } = findSchedule(database, 'schedule');
  return updateSchedule(database, { schedule: { ...schedule, ...changes }, titrationSteps }, today);
}

function logDose(id, date, time, overrides = {}) {
  const takenAt = toRecordedDateTime(toInstant(date, time));
  saveDoseLog(database, buildDoseLog({ id, takenAt, ...overrides }));
}

const linkTo = (scheduledDate) => ({ scheduleId: 'schedule', scheduledDate });

function listDueDates(date, time = '12:00') {
  const { earlierDoses, currentDoses } = readDueDoses(database, toInstant(date, time));
  return [...earlierDoses, ...currentDoses].map((dose) => dose.date);
}

beforeEach(async () => {
  database = await createTestDatabase();
  saveCompound(database, buildCompound());
});

describe('a new schedule', () => {
  test('tracked from its start date has overdue doses', () => {
    addSchedule({}, { trackingStart: 'startDate', today: '2027-01-20' });
    expect(listDueDates('2027-01-20')).toEqual(['2027-01-11', '2027-01-18']);
  });

  test('tracked from today has none', () => {
    addSchedule({}, { trackingStart: 'today', today: '2027-01-20' });
    expect(listDueDates('2027-01-20')).toEqual([]);
  });

  test('links a log 12 hours before an occurrence', () => {
    logDose('dose', '2027-01-10', '20:00');
    addSchedule();
    expect(findDoseLog(database, 'dose')).toMatchObject(linkTo('2027-01-11'));
  });

  test('leaves a log more than 12 hours away unlinked', () => {
    logDose('dose', '2027-01-11', '20:01');
    addSchedule();
    expect(findDoseLog(database, 'dose').scheduleId).toBeNull();
  });

  test("leaves another compound's log unlinked", () => {
    saveCompound(database, buildCompound({ id: 'other' }));
    logDose('dose', '2027-01-11', '08:00', { compoundId: 'other' });
    addSchedule();
    expect(findDoseLog(database, 'dose').scheduleId).toBeNull();
  });

  test("does not take over another schedule's log", () => {
    logDose('dose', '2027-01-11', '08:00');
    addSchedule();
    const draft = { schedule: buildSchedule({ id: 'second' }), titrationSteps: [] };
    createSchedule(database, draft, { trackingStart: 'today', today: '2027-01-11' });
    expect(findDoseLog(database, 'dose').scheduleId).toBe('schedule');
  });

  test('is undone with its links', () => {
    logDose('dose', '2027-01-11', '08:00');
    const unlinkedLog = findDoseLog(database, 'dose');
    addSchedule()(database);
    expect(findSchedule(database, 'schedule')).toBeNull();
    expect(findDoseLog(database, 'dose')).toEqual(unlinkedLog);
  });
});

describe('an edit', () => {
  test("of the time keeps today's dose cleared", () => {
    addSchedule({ timeOfDay: '09:00' });
    logDose('dose', '2027-01-11', '09:00', linkTo('2027-01-11'));
    editSchedule({ timeOfDay: '09:30' }, '2027-01-11');
    expect(listDueDates('2027-01-11', '09:10')).toEqual([]);
  });

  test('of the amount keeps a missed dose overdue', () => {
    addSchedule();
    editSchedule({ amount: 5 }, '2027-01-13');
    expect(listDueDates('2027-01-13')).toEqual(['2027-01-11']);
  });

  describe('to 5 mg on Fridays after two doses of 2.5 mg', () => {
    beforeEach(() => {
      addSchedule();
      logDose('first', '2027-01-11', '08:00', linkTo('2027-01-11'));
      logDose('second', '2027-01-18', '08:00', linkTo('2027-01-18'));
      editSchedule({ amount: 5, weekdays: [5] }, '2027-01-24');
    });

    test('keeps the amounts and occurrences of the logs', () => {
      expect(findDoseLog(database, 'first')).toMatchObject({
        amount: 2.5,
        ...linkTo('2027-01-11'),
      });
      expect(findDoseLog(database, 'second')).toMatchObject({
        amount: 2.5,
        ...linkTo('2027-01-18'),
      });
    });

    test('makes no past Friday overdue', () => {
      expect(listDueDates('2027-01-24')).toEqual([]);
    });
  });

  test("to today's weekday makes today's dose due", () => {
    addSchedule();
    logDose('dose', '2027-01-11', '08:00', linkTo('2027-01-11'));
    editSchedule({ weekdays: [4] }, '2027-01-14');
    expect(listDueDates('2027-01-14')).toEqual(['2027-01-14']);
  });

  test('to the day of a late dose does not offer that dose again', () => {
    addSchedule();
    logDose('dose', '2027-01-12', '09:00', linkTo('2027-01-11'));
    editSchedule({ weekdays: [2] }, '2027-01-12');
    expect(listDueDates('2027-01-12')).toEqual([]);
  });

  test('that extends an ended schedule makes the gap not overdue', () => {
    addSchedule({ endDate: '2027-01-11' });
    editSchedule({ endDate: null }, '2027-01-27');
    expect(listDueDates('2027-01-27')).toEqual([]);
  });

  test('is undone with its steps and tracking start', () => {
    addSchedule();
    const previous = findSchedule(database, 'schedule');
    const draft = { schedule: { ...previous.schedule, weekdays: [5] }, titrationSteps: [] };
    updateSchedule(database, draft, '2027-01-24')(database);
    expect(findSchedule(database, 'schedule')).toEqual(previous);
  });
});

describe('a pause', () => {
  beforeEach(() => {
    addSchedule();
    setScheduleActive(database, 'schedule', { active: false, today: '2027-01-11' });
  });

  test('leaves nothing due', () => {
    expect(listDueDates('2027-01-18')).toEqual([]);
  });

  test('leaves no overdue doses when it ends', () => {
    setScheduleActive(database, 'schedule', { active: true, today: '2027-01-25' });
    expect(listDueDates('2027-01-25')).toEqual(['2027-01-25']);
  });

  test('does not hold back the titration', () => {
    setScheduleActive(database, 'schedule', { active: true, today: '2027-02-08' });
    const { currentDoses } = readDueDoses(database, toInstant('2027-02-08', '07:00'));
    expect(currentDoses[0].amount).toBe(5);
  });
});

describe('deleting a schedule', () => {
  beforeEach(() => {
    addSchedule();
    logDose('dose', '2027-01-11', '08:00', linkTo('2027-01-11'));
  });

  test('keeps its logs', () => {
    deleteSchedule(database, 'schedule');
    expect(findDoseLog(database, 'dose')).toMatchObject({ scheduleId: null, amount: 2.5 });
  });

  test('is undone with its steps and links', () => {
    const previous = findSchedule(database, 'schedule');
    deleteSchedule(database, 'schedule')(database);
    expect(findSchedule(database, 'schedule')).toEqual(previous);
    expect(findDoseLog(database, 'dose')).toMatchObject(linkTo('2027-01-11'));
  });

  test('is undone without a log that became an extra dose in between', () => {
    const undoDelete = deleteSchedule(database, 'schedule');
    logDose('dose', '2027-01-11', '08:00');
    undoDelete(database);
    expect(findDoseLog(database, 'dose').scheduleId).toBeNull();
  });
});
