import { buildSchedule } from '@cadra/dev/testing/builders';
import { findStepDateError, getDefaultStepDate, listTitrationStages } from './titration';

const steps = [
  { fromDate: '2027-03-08', amount: 7.5 },
  { fromDate: '2027-02-08', amount: 5 },
];

test('stages are the starting amount and then the steps by date', () => {
  const stages = listTitrationStages(buildSchedule(), steps, '2027-01-11');
  expect(stages.map(({ amount }) => amount)).toEqual([2.5, 5, 7.5]);
});

test('a step on the start date replaces the starting amount', () => {
  const stages = listTitrationStages(
    buildSchedule({ startDate: '2027-02-08' }),
    steps,
    '2027-01-11',
  );
  expect(stages.map(({ amount }) => amount)).toEqual([5, 7.5]);
});

test.each([
  ['2027-01-01', 2.5],
  ['2027-02-07', 2.5],
  ['2027-02-08', 5],
  ['2028-01-01', 7.5],
])('on %s the current stage is %d', (today, amount) => {
  const stages = listTitrationStages(buildSchedule(), steps, today);
  expect(stages.filter(({ isCurrent }) => isCurrent)).toMatchObject([{ amount }]);
});

test.each([
  ['2027-01-10', 'beforeStart'],
  ['2027-01-11', null],
  ['2027-02-08', 'duplicate'],
])('a step from %s has the error %s', (fromDate, expected) => {
  expect(findStepDateError(fromDate, '2027-01-11', steps)).toBe(expected);
});

test.each([
  ['2027-01-11', '2027-04-05'],
  ['2027-06-01', '2027-06-01'],
])('on %s a new step defaults to %s', (today, expected) => {
  expect(getDefaultStepDate('2027-01-11', steps, today)).toBe(expected);
});
