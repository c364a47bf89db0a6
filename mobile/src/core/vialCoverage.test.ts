import { buildCompound, buildSchedule, buildVial } from '@cadra/dev/testing/builders';
import { calculateVialCoverage } from './vialCoverage';

function buildTrackedSchedule(overrides) {
  return {
    schedule: buildSchedule(),
    titrationSteps: [],
    compound: buildCompound(),
    clearedDates: new Map(),
    ...overrides,
  };
}

function calculateCoverage(remainingAmount, ...schedules) {
  return calculateVialCoverage({
    vial: buildVial(),
    remainingAmount,
    schedules: schedules.map(buildTrackedSchedule),
    today: '2027-01-11',
  });
}

test('counts the whole doses that are left, and dates the last one', () => {
  expect(calculateCoverage(9, {})).toEqual({ doseCount: 3, lastDate: '2027-01-25', runsOut: true });
});

test('applies a titration step on its date', () => {
  const titrationSteps = [{ fromDate: '2027-01-18', amount: 5 }];
  expect(calculateCoverage(10, { titrationSteps }).doseCount).toBe(2);
});

test('does not count a dose that is already logged', () => {
  const clearedDates = new Map([['2027-01-11', '2027-01-11T08:00:00+01:00']]);
  expect(calculateCoverage(2.5, { clearedDates }).lastDate).toBe('2027-01-18');
});

test('merges the schedules of a compound', () => {
  const thursdays = { schedule: buildSchedule({ id: 'thursdays', weekdays: [4] }) };
  expect(calculateCoverage(10, {}, thursdays).lastDate).toBe('2027-01-21');
});

test('counts daily doses in mcg across several windows', () => {
  const daily = {
    schedule: buildSchedule({ type: 'daily', amount: 100 }),
    compound: buildCompound({ unit: 'mcg' }),
  };
  expect(calculateCoverage(10, daily)).toMatchObject({ doseCount: 100, lastDate: '2027-04-20' });
});

test('counts no dose when less than one is left', () => {
  expect(calculateCoverage(1, {})).toEqual({ doseCount: 0, lastDate: null, runsOut: true });
});

test('does not run out when the schedule ends first', () => {
  const schedule = buildSchedule({ endDate: '2027-01-18' });
  expect(calculateCoverage(10, { schedule })).toMatchObject({ doseCount: 2, runsOut: false });
});

test('has no result without a schedule', () => {
  expect(calculateCoverage(10)).toBeNull();
});

test('has no result for doses in IU from a vial in mg', () => {
  expect(calculateCoverage(10, { compound: buildCompound({ unit: 'iu' }) })).toBeNull();
});
