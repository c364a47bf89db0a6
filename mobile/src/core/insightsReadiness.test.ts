import { hasEnoughInsightData } from './insightsReadiness';

const onDays = (dayOffsets, fields = {}) =>
  dayOffsets.map((dayOffset) => ({ dayOffset, ...fields }));
const onLastDays = (dayCount) => onDays(Array.from({ length: dayCount }, (_, index) => -index));

test.each([
  ['nothing', {}, false],
  ['doses alone', { doses: onLastDays(90) }, false],
  ['13 check-ins', { checkIns: onLastDays(13) }, false],
  ['14 check-ins', { checkIns: onLastDays(14) }, true],
  ['2 weights a month apart', { weights: onDays([-30, 0]) }, false],
  ['7 weights within a week', { weights: onLastDays(7) }, false],
  ['3 weights that span a week', { weights: onDays([-7, -3, 0]) }, true],
  ['2 results of a marker on one day', { labs: onDays([0, 0], { marker: 'ldl' }) }, false],
  ['2 results of a marker on two days', { labs: onDays([-30, 0], { marker: 'ldl' }) }, true],
  [
    '1 result each of two markers',
    { labs: [...onDays([-30], { marker: 'ldl' }), ...onDays([0], { marker: 'hdl' })] },
    false,
  ],
])('%s', (_name, series, expected) => {
  expect(hasEnoughInsightData({ doses: [], checkIns: [], weights: [], labs: [], ...series })).toBe(
    expected,
  );
});
