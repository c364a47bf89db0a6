import { buildCompound, buildDoseLog, buildSchedule } from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { toInstant } from '@/core/calendar';
import {
  findLastTakenAmount,
  findScheduledDose,
  listTrackedSchedules,
  readOccurrenceChoices,
} from './dueDoses';
import { saveRow } from './rows';
import { compounds, doseLogs, schedules, titrationSteps } from './schema';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  saveRow(database, compounds, buildCompound());
  saveRow(database, schedules, buildSchedule());
});

function logOccurrence(scheduledDate, overrides = {}) {
  const link = { id: scheduledDate, scheduleId: 'schedule', scheduledDate };
  const takenAt = `${scheduledDate}T08:00:00+01:00`;
  saveRow(database, doseLogs, buildDoseLog({ ...link, takenAt, ...overrides }));
}

function readChoices(date, time, overrides = {}) {
  const takenAt = toInstant(date, time);
  return readOccurrenceChoices(database, { compoundId: 'compound', takenAt, ...overrides });
}

function findDose(scheduledDate) {
  return findScheduledDose(database, { scheduleId: 'schedule', scheduledDate });
}

describe('listTrackedSchedules', () => {
  test('taken and skipped logs both clear their occurrences', () => {
    logOccurrence('2027-01-11');
    logOccurrence('2027-01-18', { status: 'skipped' });
    const [{ clearedDates }] = listTrackedSchedules(database, '2027-01-20');
    expect([...clearedDates.keys()]).toEqual(['2027-01-11', '2027-01-18']);
  });

  test('logs from before the lookback date are not read', () => {
    logOccurrence('2027-01-11');
    expect(listTrackedSchedules(database, '2027-03-01')[0].clearedDates.size).toBe(0);
  });

  test('an extra dose clears nothing', () => {
    saveRow(database, doseLogs, buildDoseLog());
    expect(listTrackedSchedules(database, '2027-01-11')[0].clearedDates.size).toBe(0);
  });
});

describe('readOccurrenceChoices', () => {
  test('the choices are the open passed doses and the next one, nearest first', () => {
    logOccurrence('2027-01-18');
    const { openDoses } = readChoices('2027-01-26', '09:00');
    expect(openDoses.map(({ date }) => date)).toEqual(['2027-01-25', '2027-02-01', '2027-01-11']);
  });

  test("another compound's schedules are not offered", () => {
    expect(readChoices('2027-01-11', '08:00', { compoundId: 'other' })).toEqual({
      openDoses: [],
      preselectedDose: null,
    });
  });

  test('the occurrence of the log being edited counts as open', () => {
    logOccurrence('2027-01-11');
    const { preselectedDose } = readChoices('2027-01-11', '08:00', { editedLogId: '2027-01-11' });
    expect(preselectedDose.date).toBe('2027-01-11');
  });

  test('a back-dated dose is linked to the occurrence that was overdue at its time', () => {
    logOccurrence('2027-01-18');
    expect(readChoices('2027-01-13', '09:00').preselectedDose.date).toBe('2027-01-11');
  });
});

describe('findScheduledDose', () => {
  test('the amount follows the titration step on that date', () => {
    const step = { id: 'step', scheduleId: 'schedule', fromDate: '2027-01-18', amount: 5 };
    saveRow(database, titrationSteps, step);
    expect(findDose('2027-01-18').amount).toBe(5);
  });

  test('an unknown schedule gives null', () => {
    const link = { scheduleId: 'unknown', scheduledDate: '2027-01-11' };
    expect(findScheduledDose(database, link)).toBeNull();
  });
});

describe('findLastTakenAmount', () => {
  test('a skipped dose is not the last taken dose', () => {
    logOccurrence('2027-01-11', { amount: 2.5 });
    logOccurrence('2027-01-18', { amount: 5, status: 'skipped' });
    expect(findLastTakenAmount(database, findDose('2027-01-25'))).toEqual({
      amount: 2.5,
      unit: 'mg',
    });
  });

  test('a back-filled dose is not compared with a later one', () => {
    logOccurrence('2027-01-18');
    expect(findLastTakenAmount(database, findDose('2027-01-11'))).toBeNull();
  });
});
