import { buildCompound, buildDoseLog, buildSchedule } from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { toInstant } from '@/core/calendar';
import { readAdherence } from './adherence';
import { saveDoseLog } from './doseLogs';
import { saveRow } from './rows';
import { listSchedules } from './schedules';
import { compounds, schedules } from './schema';

let database;

function logDose(date, scheduledDate, status = 'taken') {
  const scheduleId = scheduledDate === null ? null : 'schedule';
  const takenAt = `${date}T07:00:00+01:00`;
  saveDoseLog(database, buildDoseLog({ id: date, takenAt, scheduleId, scheduledDate, status }));
}

function readAdherenceAt(date, time = '12:00') {
  const query = { compoundId: 'compound', schedules: listSchedules(database) };
  return readAdherence(database, query, toInstant(date, time));
}

beforeEach(async () => {
  database = await createTestDatabase();
  saveRow(database, compounds, buildCompound());
  saveRow(database, schedules, buildSchedule());
});

test('each passed occurrence is taken, skipped or missed', () => {
  logDose('2027-01-12', '2027-01-11');
  logDose('2027-01-18', '2027-01-18', 'skipped');
  expect(readAdherenceAt('2027-01-26')).toMatchObject({
    counts: { taken: 1, skipped: 1, missed: 1 },
    scheduledCount: 3,
  });
});

test('a dose still to come today is not counted', () => {
  expect(readAdherenceAt('2027-01-11', '07:30').scheduledCount).toBe(0);
});

test('a dose taken early today is counted', () => {
  logDose('2027-01-11', '2027-01-11');
  expect(readAdherenceAt('2027-01-11', '07:30').counts.taken).toBe(1);
});

test('a dose taken before the 30 days counts for its occurrence within them', () => {
  logDose('2027-01-10', '2027-01-11');
  expect(readAdherenceAt('2027-02-09').counts.taken).toBe(1);
});

test('an extra dose is shown on its day but not counted', () => {
  logDose('2027-01-13', null);
  const { counts, days } = readAdherenceAt('2027-01-13');
  expect(counts.taken).toBe(0);
  expect(days.at(-1)).toEqual({ date: '2027-01-13', outcomes: ['taken'] });
});

test('occurrences before trackingStartDate are not counted', () => {
  saveRow(database, schedules, buildSchedule({ trackingStartDate: '2027-01-19' }));
  expect(readAdherenceAt('2027-01-26').scheduledCount).toBe(1);
});

test('a paused schedule has no missed doses', () => {
  saveRow(database, schedules, buildSchedule({ active: false }));
  expect(readAdherenceAt('2027-01-26').counts.missed).toBe(0);
});
