import { buildCheckIn } from '@cadra/dev/testing/builders';
import { listCycleAverages, listWeeklyAverages } from './checkInAverages';

const buildMood = (day, mood) => buildCheckIn({ day, mood });
const range = { fromDate: '2026-12-30', toDate: '2027-01-11' };

test("weeks start on the device's first weekday", () => {
  const weeks = listWeeklyAverages([], 'mood', range, 1);
  expect(weeks.map((week) => week.weekStartDate)).toEqual([
    '2026-12-28',
    '2027-01-04',
    '2027-01-11',
  ]);
});

test('a week averages its own check-ins', () => {
  const checkIns = [buildMood('2027-01-04', 2), buildMood('2027-01-10', 5)];
  const weeks = listWeeklyAverages(checkIns, 'mood', range, 1);
  expect(weeks.map((week) => week.average)).toEqual([null, 3.5, null]);
});

test('a score that does not apply is left out of the average', () => {
  const checkIns = [
    buildCheckIn({ day: '2027-01-04', morningErection: 4 }),
    buildCheckIn({ day: '2027-01-05', morningErection: null }),
  ];
  const weeks = listWeeklyAverages(checkIns, 'morningErection', range, 1);
  expect(weeks[1]).toMatchObject({ average: 4, checkInCount: 1 });
});

test('a cycle day counts from the latest dose', () => {
  const checkIns = [
    buildMood('2027-01-04', 5),
    buildMood('2027-01-06', 2),
    buildMood('2027-01-07', 4),
  ];
  const days = listCycleAverages(checkIns, 'mood', ['2027-01-04', '2027-01-07']);
  expect(days.map((day) => day.average)).toEqual([4.5, null, 2]);
});

test('a check-in before the first dose or long after the last is in no cycle', () => {
  const checkIns = [buildMood('2026-11-30', 5), buildMood('2026-12-15', 2)];
  expect(listCycleAverages(checkIns, 'mood', ['2026-12-01'])).toEqual([]);
});
