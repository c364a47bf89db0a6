import {
  countDaysBetween,
  MILLISECONDS_PER_DAY,
  toEpochDay,
  type DateRange,
  type LocalDate,
  type RecordedDateTime,
} from './calendar';

export interface ChartPoint {
  /** Wall-clock time as a fractional count of days from 1970-01-01. */
  day: number;
  value: number;
}

/** About one point for every 2.5 points of a phone-width plot. */
export const MAX_CHART_POINT_COUNT = 120;

/** A date has no time of day, so it is plotted at its noon. */
export function dateToChartDay(date: LocalDate): number {
  return toEpochDay(date) + 0.5;
}

export function dateTimeToChartDay(dateTime: RecordedDateTime): number {
  return Date.parse(`${dateTime.slice(0, 19)}Z`) / MILLISECONDS_PER_DAY;
}

export function countRangeDays({ fromDate, toDate }: DateRange): number {
  return countDaysBetween(fromDate, toDate) + 1;
}

/** The smallest whole number of days that divides `range` into few enough buckets to plot. */
export function getBucketDayCount(range: DateRange): number {
  return Math.ceil(countRangeDays(range) / MAX_CHART_POINT_COUNT);
}

/**
 * Keeps the first and last point, and the lowest and highest of each equal time bucket, so that
 * every returned point is a real one and no extreme is lost. `points` is in time order.
 */
export function downsamplePoints<Point extends ChartPoint>(points: Point[]): Point[] {
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || points.length <= MAX_CHART_POINT_COUNT) return points;

  const bucketCount = MAX_CHART_POINT_COUNT / 2 - 1;
  const bucketWidth = (lastPoint.day - firstPoint.day + 1) / bucketCount;
  const buckets = new Map<number, { lowest: Point; highest: Point }>();
  for (const point of points) {
    const bucketIndex = Math.floor((point.day - firstPoint.day) / bucketWidth);
    const bucket = buckets.get(bucketIndex);
    if (!bucket) buckets.set(bucketIndex, { lowest: point, highest: point });
    else if (point.value < bucket.lowest.value) bucket.lowest = point;
    else if (point.value > bucket.highest.value) bucket.highest = point;
  }
  const keptPoints = new Set([firstPoint, lastPoint]);
  buckets.forEach(({ lowest, highest }) => keptPoints.add(lowest).add(highest));
  return points.filter((point) => keptPoints.has(point));
}
