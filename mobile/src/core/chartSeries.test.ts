import fc from 'fast-check';
import {
  dateTimeToChartDay,
  dateToChartDay,
  downsamplePoints,
  MAX_CHART_POINT_COUNT,
} from './chartSeries';

const dailySeries = fc
  .array(fc.integer({ min: 0, max: 1_000 }), { minLength: 121, maxLength: 3_653, size: 'max' })
  .map((values) => values.map((value, day) => ({ day, value })));

function checkDownsampling(assertResult) {
  fc.assert(
    fc.property(dailySeries, (points) => assertResult(downsamplePoints(points), points)),
    { seed: 1, numRuns: 30 },
  );
}

function getExtremes(points) {
  const values = points.map(({ value }) => value);
  return [Math.min(...values), Math.max(...values)];
}

test('a time is plotted at its recorded wall-clock position', () => {
  expect(dateTimeToChartDay('2027-01-11T12:00:00+09:00')).toBe(dateToChartDay('2027-01-11'));
});

test('a short series is not downsampled', () => {
  const points = Array.from({ length: MAX_CHART_POINT_COUNT }, (_, day) => ({ day, value: 1 }));
  expect(downsamplePoints(points)).toEqual(points);
});

test('a downsampled series has at most 120 points', () => {
  checkDownsampling((result) => expect(result.length).toBeLessThanOrEqual(120));
});

test('downsampling keeps the lowest and highest value', () => {
  checkDownsampling((result, points) => expect(getExtremes(result)).toEqual(getExtremes(points)));
});

test('downsampling keeps the first and last point', () => {
  checkDownsampling((result, points) =>
    expect([result[0], result.at(-1)]).toEqual([points[0], points.at(-1)]),
  );
});
