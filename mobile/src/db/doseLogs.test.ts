import { buildCompound, buildDoseLog, buildSchedule } from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import {
  deleteDoseLog,
  findDoseLog,
  findLatestDose,
  findPreviousDose,
  listRecentDoseLogs,
  saveDoseLog,
  skipOccurrence,
} from './doseLogs';
import { insertRows } from './rows';
import { compounds, doseLogs, schedules } from './schema';

const occurrenceLink = { scheduleId: 'schedule', scheduledDate: '2027-01-11' };
let database;

beforeEach(async () => {
  database = await createTestDatabase();
  insertRows(database, compounds, [buildCompound(), buildCompound({ id: 'other' })]);
  insertRows(database, schedules, [buildSchedule()]);
});

describe('writes', () => {
  const skip = {
    id: 'skip',
    compound: buildCompound(),
    scheduleId: 'schedule',
    occurrence: { date: '2027-01-11', dueAt: new Date(2027, 0, 11, 8), amount: 5 },
  };

  test('a second log cannot clear the same occurrence', () => {
    saveDoseLog(database, buildDoseLog(occurrenceLink));
    const secondLog = buildDoseLog({ ...occurrenceLink, id: 'second' });
    expect(() => saveDoseLog(database, secondLog)).toThrow(/UNIQUE/);
  });

  test('undoing a delete restores the link to the occurrence', () => {
    saveDoseLog(database, buildDoseLog(occurrenceLink));
    deleteDoseLog(database, 'dose')(database);
    expect(findDoseLog(database, 'dose')).toMatchObject(occurrenceLink);
  });

  test('skipping an overdue occurrence dates the log when it was due', () => {
    skipOccurrence(database, { ...skip, now: new Date(2027, 0, 13, 9) });
    expect(findDoseLog(database, 'skip')).toMatchObject({
      ...occurrenceLink,
      status: 'skipped',
      amount: 5,
      takenAt: '2027-01-11T08:00:00+01:00',
    });
  });

  test('skipping ahead of time does not date the log in the future', () => {
    skipOccurrence(database, { ...skip, now: new Date(2027, 0, 11, 6) });
    expect(findDoseLog(database, 'skip').takenAt).toBe('2027-01-11T06:00:00+01:00');
  });
});

describe('reads', () => {
  beforeEach(() => {
    insertRows(database, doseLogs, [
      buildDoseLog({ id: 'first', takenAt: '2027-01-01T08:00:00+01:00' }),
      buildDoseLog({ id: 'second', takenAt: '2027-01-04T08:00:00+01:00' }),
      buildDoseLog({ id: 'other', takenAt: '2027-01-05T08:00:00+01:00', compoundId: 'other' }),
      buildDoseLog({ id: 'skipped', takenAt: '2027-01-11T08:00:00+01:00', status: 'skipped' }),
    ]);
  });

  test('the latest dose is the last taken one of any compound', () => {
    expect(findLatestDose(database).id).toBe('other');
  });

  test('the latest dose can be limited to a compound', () => {
    expect(findLatestDose(database, 'compound').id).toBe('second');
  });

  test('a dose that is moved later is not its own previous dose', () => {
    const movedDose = buildDoseLog({ id: 'second', takenAt: '2027-01-12T08:00:00+01:00' });
    expect(findPreviousDose(database, movedDose).id).toBe('first');
  });

  test.each([
    [{ fromDate: null, limit: 5 }, ['skipped', 'second', 'first']],
    [{ fromDate: null, limit: 1 }, ['skipped']],
    [{ fromDate: '2027-01-04', limit: 5 }, ['skipped', 'second']],
  ])('the recent logs for %p are %p', (bounds, expectedIds) => {
    const logs = listRecentDoseLogs(database, 'compound', bounds);
    expect(logs.map((log) => log.id)).toEqual(expectedIds);
  });
});
