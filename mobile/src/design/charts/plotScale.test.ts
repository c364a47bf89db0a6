import { dateToChartDay } from '@/core/chartSeries';
import { createPlotScale, findNearestPoint, listMarkedPoints } from './plotScale';

const AXIS = { min: 80, max: 90, ticks: [80, 85, 90] };

function buildPoints(xValues) {
  return xValues.map((x) => ({ x, y: 0 }));
}

test('horizontal distance is proportional to elapsed days', () => {
  const scale = createPlotScale(320, { fromDate: '2027-01-01', toDate: '2027-01-30' }, AXIS);
  const dates = ['2027-01-01', '2027-01-02', '2027-01-30'];
  expect(dates.map((date) => scale.getX(dateToChartDay(date)))).toEqual([15, 25, 305]);
});

test('a range of one date is centered', () => {
  const scale = createPlotScale(320, { fromDate: '2027-01-05', toDate: '2027-01-05' }, AXIS);
  expect(scale.getX(dateToChartDay('2027-01-05'))).toBe(160);
});

test('a tap selects the point nearest in time, whatever its height', () => {
  const points = [
    { x: 100, y: 10 },
    { x: 130, y: 170 },
  ];
  expect(findNearestPoint(points, { x: 105, y: 170 })).toBe(points[0]);
});

test('of two points at one time, a tap selects the one nearest in height', () => {
  const points = [
    { x: 100, y: 10 },
    { x: 100, y: 170 },
  ];
  expect(findNearestPoint(points, { x: 105, y: 150 })).toBe(points[1]);
});

test('both ends of a long gap and the last point are marked', () => {
  const points = buildPoints([10, 20, 30, 200, 210, 220]);
  expect(listMarkedPoints(points, false)).toEqual(buildPoints([30, 200, 220]));
});

test('a dense series has no marker on each point', () => {
  const points = buildPoints(Array.from({ length: 100 }, (_, index) => index * 3));
  expect(listMarkedPoints(points, true)).toEqual([points.at(-1)]);
});
