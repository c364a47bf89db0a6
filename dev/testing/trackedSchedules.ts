import fc from 'fast-check';
import { addDays, toInstant, toRecordedDateTime, type LocalDate } from '@/core/calendar';
import type { TrackedSchedule } from '@/core/dueDoses';
import { SCHEDULE_TYPES, type Schedule } from '@/core/model';
import { buildCompound, buildSchedule } from './builders';

/** Each of `clearedDates` has a log at the schedule's time on that date. */
export function buildTrackedSchedule(
  overrides: Partial<Schedule> = {},
  clearedDates: LocalDate[] = [],
): TrackedSchedule {
  const schedule = buildSchedule(overrides);
  return {
    schedule,
    titrationSteps: [],
    compound: buildCompound(),
    clearedDates: new Map(
      clearedDates.map((date) => [date, toRecordedDateTime(toInstant(date, schedule.timeOfDay))]),
    ),
  };
}

/** The generated dates surround the start of daylight saving in Europe. */
const BASE_DATE = '2027-03-28';

function generateDate(minOffset: number, maxOffset: number): fc.Arbitrary<LocalDate> {
  return fc.integer({ min: minOffset, max: maxOffset }).map((offset) => addDays(BASE_DATE, offset));
}

const timeOfDay = fc.constantFrom('00:00', '02:30', '08:00', '08:01', '13:15', '20:00', '23:59');

const trackedSchedule = fc
  .record({
    type: fc.constantFrom(...SCHEDULE_TYPES),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    intervalDays: fc.integer({ min: 1, max: 60 }),
    timeOfDay,
    startDate: generateDate(-90, 60),
    trackingStartDate: generateDate(-90, 0),
    dayCount: fc.option(fc.nat(150), { freq: 2 }),
    remindersOn: fc.constantFrom(true, true, true, false),
    clearedDates: fc.array(generateDate(-30, 30), { maxLength: 20 }),
  })
  .map(({ dayCount, clearedDates, intervalDays, ...fields }) =>
    buildTrackedSchedule(
      {
        ...fields,
        intervalDays: fields.type === 'everyN' ? intervalDays : null,
        endDate: dayCount === null ? null : addDays(fields.startDate, dayCount),
      },
      clearedDates,
    ),
  );

export const arbitraryTrackedSchedules: fc.Arbitrary<TrackedSchedule[]> = fc
  .array(trackedSchedule, { maxLength: 12, size: 'max' })
  .map((schedules) =>
    schedules.map((tracked, index) => ({
      ...tracked,
      schedule: { ...tracked.schedule, id: `schedule-${index}` },
    })),
  );

export const arbitraryNow: fc.Arbitrary<Date> = fc
  .tuple(generateDate(-10, 20), timeOfDay)
  .map(([date, time]) => toInstant(date, time));
