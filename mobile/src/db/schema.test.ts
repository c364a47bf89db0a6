import {
  buildCheckIn,
  buildCompound,
  buildDoseLog,
  buildSchedule,
  buildVial,
  buildWeightEntry,
} from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { deleteRow, findRow, saveRow } from './rows';
import { checkIns, compounds, doseLogs, schedules, vials, weightEntries } from './schema';

const occurrence = { scheduleId: 'schedule', scheduledDate: '2027-01-11' };
let database;

beforeEach(async () => {
  database = await createTestDatabase();
  saveRow(database, compounds, buildCompound());
  saveRow(database, schedules, buildSchedule());
});

test.each([
  ['a dose of an unknown compound', doseLogs, buildDoseLog({ compoundId: 'unknown' })],
  ['a dose of zero', doseLogs, buildDoseLog({ amount: 0 })],
  ['a vial in both mg and IU', vials, buildVial({ contentMg: 5, contentIu: 5 })],
  ['a weekly schedule with no weekday', schedules, buildSchedule({ weekdays: [] })],
  ['an interval of 61 days', schedules, buildSchedule({ type: 'everyN', intervalDays: 61 })],
  ['a score of 6', checkIns, buildCheckIn({ mood: 6 })],
  ['a weight of 19 kg', weightEntries, buildWeightEntry({ kg: 19 })],
])('the schema rejects %s', (_, table, row) => {
  expect(() => saveRow(database, table, row)).toThrow(/constraint failed/);
});

test('two logs cannot clear one occurrence', () => {
  saveRow(database, doseLogs, buildDoseLog({ id: 'first', ...occurrence }));
  expect(() => saveRow(database, doseLogs, buildDoseLog({ id: 'second', ...occurrence }))).toThrow(
    /UNIQUE/,
  );
});

test('a log outlives its schedule', () => {
  saveRow(database, doseLogs, buildDoseLog(occurrence));
  deleteRow(database, schedules, 'schedule');
  expect(findRow(database, doseLogs, 'dose')).toMatchObject({ scheduleId: null, amount: 2.5 });
});
