import { listDoseSteps, listPeriodRanges } from './weightChart';

const today = '2027-01-11';
const LAST_30_DAYS = { fromDate: '2026-12-13', toDate: today };

test('30 days are today and the 29 before', () => {
  expect(listPeriodRanges('month', { earliestDate: '2026-12-13', today })).toEqual([LAST_30_DAYS]);
});

test('ranges continue back without a gap to the earliest entry', () => {
  expect(listPeriodRanges('month', { earliestDate: '2026-12-12', today })).toEqual([
    LAST_30_DAYS,
    { fromDate: '2026-11-13', toDate: '2026-12-12' },
  ]);
});

test('all time is one range from the earliest entry', () => {
  expect(listPeriodRanges('all', { earliestDate: '2017-01-11', today })).toEqual([
    { fromDate: '2017-01-11', toDate: today },
  ]);
});

test('all time is at least 30 days', () => {
  expect(listPeriodRanges('all', { earliestDate: today, today })).toEqual([LAST_30_DAYS]);
});

test('a step starts at each change of amount, down as well as up', () => {
  const markers = [2.5, 2.5, 5, 5, 2.5].map((amount, index) => ({
    takenAt: `2027-01-0${index + 1}T08:00:00+01:00`,
    amount,
    unit: 'mg',
  }));
  expect(listDoseSteps(markers)).toEqual([markers[0], markers[2], markers[4]]);
});
