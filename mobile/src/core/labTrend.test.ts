import { buildLabTrend, calculateDisplayedLabChange } from './labTrend';

function buildResult(value, unit) {
  return { marker: 'totalTestosterone', value, unit, drawnOn: '2027-01-05' };
}

test.each([
  [500, 'ng/dL', 22.5, 'nmol/L', 5.2],
  [22.5, 'nmol/L', 500, 'ng/dL', -149],
  [500, 'ng/dL', 0, 'nmol/L', -17.3],
  [500.25, 'ng/dL', 650, 'ng/dL', 149.75],
])(
  '%d %s, then %d %s, shows a change of %d',
  (previousValue, previousUnit, value, unit, change) => {
    const previous = buildResult(previousValue, previousUnit);
    expect(calculateDisplayedLabChange(previous, buildResult(value, unit))).toBe(change);
  },
);

test('a trend is in the unit of the latest result', () => {
  const { points } = buildLabTrend([buildResult(500, 'ng/dL'), buildResult(22.5, 'nmol/L')]);
  expect(points.map(({ value }) => value)).toEqual([17.3, 22.5]);
});

test('a result that does not convert is counted, not plotted', () => {
  const trend = buildLabTrend([buildResult(5, 'mg'), buildResult(650, 'ng/dL')]);
  expect(trend).toMatchObject({ points: [{ value: 650 }], omittedCount: 1 });
});
