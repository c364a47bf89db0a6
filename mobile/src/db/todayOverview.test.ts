import { buildCompound, buildDoseLog, buildSchedule } from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { toInstant } from '@/core/calendar';
import { saveDoseLog } from './doseLogs';
import { saveRow } from './rows';
import { compounds, schedules } from './schema';
import { readTodayOverview } from './todayOverview';

const MONDAY_LINK = { scheduleId: 'schedule', scheduledDate: '2027-01-11' };
let database;

beforeEach(async () => {
  database = await createTestDatabase();
  saveRow(database, compounds, buildCompound());
  saveRow(database, schedules, buildSchedule());
});

function readOverview(date, time = '09:00') {
  return readTodayOverview(database, toInstant(date, time));
}

function findDay({ week }, date) {
  return week.find((day) => day.date === date);
}

describe('due doses', () => {
  test('the dose nearest to now comes first', () => {
    saveRow(database, schedules, buildSchedule({ id: 'evening', timeOfDay: '20:00' }));
    const { dueDoses } = readOverview('2027-01-11', '19:00');
    expect(dueDoses.map(({ schedule }) => schedule.id)).toEqual(['evening', 'schedule']);
  });

  test('doses due together get different zones', () => {
    saveRow(database, schedules, buildSchedule({ id: 'second' }));
    const [first, second] = readOverview('2027-01-11').dueDoses;
    expect(first.suggestedZone).not.toBe(second.suggestedZone);
  });

  test("Thursday does not suggest the zone of Monday's dose", () => {
    saveRow(database, compounds, buildCompound({ rotationZones: ['leftThigh', 'rightThigh'] }));
    saveRow(database, schedules, buildSchedule({ id: 'thursday', weekdays: [4] }));
    saveDoseLog(database, buildDoseLog({ ...MONDAY_LINK, siteZone: 'leftThigh' }));
    expect(readOverview('2027-01-14').dueDoses[0].suggestedZone).toBe('rightThigh');
  });

  test('an oral compound has no suggested zone', () => {
    saveRow(database, compounds, buildCompound({ rotationZones: [] }));
    expect(readOverview('2027-01-11').dueDoses[0].suggestedZone).toBeNull();
  });

  test('with nothing due, the next dose is given', () => {
    saveDoseLog(database, buildDoseLog(MONDAY_LINK));
    expect(readOverview('2027-01-11')).toMatchObject({
      dueDoses: [],
      nextDoses: [{ date: '2027-01-18' }],
    });
  });
});

describe('new step', () => {
  test.each([
    [
      { amount: 1.25, unit: 'mg' },
      { amount: 1.25, unit: 'mg' },
    ],
    [{ amount: 2.5, unit: 'mg' }, null],
    [{ amount: 2_500, unit: 'mcg' }, null],
    [{ amount: 0.5, unit: 'ml' }, null],
  ])('after a dose of %j, the previous step of 2.5 mg is %j', (lastDose, expected) => {
    saveDoseLog(database, buildDoseLog({ ...MONDAY_LINK, ...lastDose }));
    expect(readOverview('2027-01-18').dueDoses[0].previousStep).toEqual(expected);
  });
});

describe('week', () => {
  test('the week is the three days on each side of today', () => {
    const { week } = readOverview('2027-01-11');
    expect([week.length, week[0].date, week[6].date]).toEqual([7, '2027-01-08', '2027-01-14']);
  });

  test.each([
    ['07:00', 'scheduled'],
    ['09:00', 'overdue'],
  ])('at %s, a day with an open 08:00 dose is %s', (time, expected) => {
    expect(findDay(readOverview('2027-01-11', time), '2027-01-11').status).toBe(expected);
  });

  test.each(['taken', 'skipped'])('a day whose dose was %s has that status', (status) => {
    saveDoseLog(database, buildDoseLog({ ...MONDAY_LINK, status }));
    expect(findDay(readOverview('2027-01-12'), '2027-01-11').status).toBe(status);
  });

  test('a late dose is on its scheduled day and on the day that it was taken', () => {
    saveDoseLog(database, buildDoseLog({ ...MONDAY_LINK, takenAt: '2027-01-12T09:00:00+01:00' }));
    const loggedDays = readOverview('2027-01-12').week.filter(({ logs }) => logs.length > 0);
    expect(loggedDays.map(({ date }) => date)).toEqual(['2027-01-11', '2027-01-12']);
  });

  test('a dose taken before the week is on its scheduled day', () => {
    saveDoseLog(database, buildDoseLog({ ...MONDAY_LINK, takenAt: '2027-01-10T21:00:00+01:00' }));
    expect(findDay(readOverview('2027-01-14'), '2027-01-11').logs).toHaveLength(1);
  });

  test('a dose recorded in another time zone keeps its day', () => {
    saveDoseLog(database, buildDoseLog({ takenAt: '2027-01-09T21:00:00-05:00' }));
    expect(findDay(readOverview('2027-01-11'), '2027-01-09').logs).toHaveLength(1);
  });
});

describe('unused compounds', () => {
  beforeEach(() => {
    saveRow(database, compounds, buildCompound({ id: 'new' }));
  });

  test('a compound without a schedule is listed', () => {
    expect(readOverview('2027-01-11').unusedCompounds.map(({ id }) => id)).toEqual(['new']);
  });

  test('a compound that is taken as needed is not listed', () => {
    saveDoseLog(database, buildDoseLog({ compoundId: 'new' }));
    expect(readOverview('2027-01-11').unusedCompounds).toEqual([]);
  });
});
