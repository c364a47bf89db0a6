import { buildCompound, buildSchedule } from '@cadra/dev/testing/builders';
import { createI18n } from '@/i18n/createI18n';
import { formatSchedules } from './scheduleSummary';

const daily = { type: 'daily', weekdays: [] };

function summarize(schedules, { firstWeekday = 0, titrationSteps = [] } = {}) {
  const i18n = createI18n({ languageTags: ['en-US'], decimalSeparator: '.', firstWeekday });
  const details = schedules.map((overrides) => ({
    schedule: buildSchedule(overrides),
    compound: buildCompound(),
    titrationSteps,
  }));
  return formatSchedules(i18n, details, '2027-02-10').replace(/\s/g, ' ');
}

test.each([
  [[], 'No schedule'],
  [[{}], '2.5 mg · Mondays'],
  [[{ weekdays: [1, 4] }], '2.5 mg · Mon, Thu'],
  [[{ weekdays: [1, 2, 3, 4, 5] }], '2.5 mg · Weekdays'],
  [[{ weekdays: [0, 1, 2, 3, 4, 5, 6] }], '2.5 mg · Daily'],
  [[{ type: 'everyN', intervalDays: 3 }], '2.5 mg · Every 3 days'],
  [[daily, { ...daily, timeOfDay: '20:00' }], '2.5 mg · Twice daily'],
  [[{}, { weekdays: [4], amount: 5 }], '2.5 mg · Mondays + 5 mg · Thursdays'],
  [[daily, daily, daily], '3 schedules'],
  [[{ active: false }], 'Paused'],
  [[{ endDate: '2027-02-09' }], 'Schedule ended'],
  [[{ endDate: '2027-02-09' }, daily], '2.5 mg · Daily'],
])('%j is summarized as %s', (schedules, expected) => {
  expect(summarize(schedules)).toBe(expected);
});

test('the amount is that of the current step', () => {
  const titrationSteps = [{ fromDate: '2027-02-08', amount: 5 }];
  expect(summarize([{}], { titrationSteps })).toBe('5 mg · Mondays');
});

test("weekdays follow the order of the device's calendar", () => {
  expect(summarize([{ weekdays: [0, 3] }], { firstWeekday: 1 })).toBe('2.5 mg · Wed, Sun');
});
