import { buildCompound, buildSchedule } from '@cadra/dev/testing/builders';
import { isRecentDose } from './recentDose';

const SCHEDULES = {
  weekly: [{}],
  weekdays: [{ weekdays: [1, 2, 3, 4, 5] }],
  twiceDaily: [{ type: 'daily' }, { type: 'daily', timeOfDay: '20:00' }],
  none: [],
};

const parseJanuaryTime = (dayAndTime) => new Date(`2027-01-${dayAndTime}:00+01:00`);

// January 11 and 18 are Mondays.
test.each([
  ['weekly', '17T18:00', '18T08:00', '18T08:00', true],
  ['weekly', '12T09:00', '18T08:00', '18T08:00', false],
  ['weekly', '11T08:00', '12T08:00', null, true],
  ['weekdays', '14T08:00', '15T08:00', '15T08:00', false],
  ['twiceDaily', '12T08:05', '12T08:10', '12T20:00', true],
  ['twiceDaily', '12T08:05', '12T20:00', '12T20:00', false],
  ['none', '12T08:00', '12T19:59', null, true],
  ['none', '12T08:00', '12T20:00', null, false],
])(
  'with schedules %s, a dose of %s seen at %s for the occurrence %s is recent: %s',
  (scheduleKey, previousTime, takenTime, dueTime, expected) => {
    const schedules = SCHEDULES[scheduleKey].map((overrides) => ({
      schedule: buildSchedule(overrides),
      titrationSteps: [],
      compound: buildCompound(),
    }));
    const previousDose = { takenAt: parseJanuaryTime(previousTime).toISOString() };
    const takenAt = parseJanuaryTime(takenTime);
    const dueAt = dueTime ? parseJanuaryTime(dueTime) : undefined;
    expect(isRecentDose(previousDose, { schedules, takenAt, dueAt })).toBe(expected);
  },
);
