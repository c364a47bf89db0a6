import { toEpochDay, type DateRange } from '@/core/calendar';
import { countRangeDays } from '@/core/chartSeries';
import type { ValueAxis } from '@/core/valueAxis';

/** Maps days and values to coordinates in the plot, whose origin is its top left corner. */
export interface PlotScale {
  width: number;
  getX(day: number): number;
  getY(value: number): number;
}

export interface Coordinates {
  x: number;
  y: number;
}

/** The height between the lowest and the highest grid line. */
export const GRID_HEIGHT = 168;
/** Leaves room on every side for a marker on the edge of the grid. */
export const PLOT_INSET = 10;
export const PLOT_HEIGHT = GRID_HEIGHT + 2 * PLOT_INSET;

export function createPlotScale(width: number, range: DateRange, axis: ValueAxis): PlotScale {
  const firstDay = toEpochDay(range.fromDate);
  const dayWidth = (width - 2 * PLOT_INSET) / countRangeDays(range);
  return {
    width,
    getX: (day) => PLOT_INSET + (day - firstDay) * dayWidth,
    getY: (value) => PLOT_INSET + ((axis.max - value) / (axis.max - axis.min)) * GRID_HEIGHT,
  };
}

/** Vertical distance only separates points that are at nearly the same time. */
const VERTICAL_DISTANCE_WEIGHT = 0.05;

export function findNearestPoint<Plotted extends Coordinates>(
  points: Plotted[],
  touch: Coordinates,
): Plotted | undefined {
  const distances = points.map(
    ({ x, y }) => Math.abs(x - touch.x) + Math.abs(y - touch.y) * VERTICAL_DISTANCE_WEIGHT,
  );
  return points[distances.indexOf(Math.min(...distances))];
}

const LONG_GAP_WIDTH = 48;
/** Above this count, a marker on each point would hide the line. */
const MAX_MARKED_POINT_COUNT = 24;

/** The last point and both ends of each long gap, so that a line is not mistaken for data. */
export function listMarkedPoints<Plotted extends Coordinates>(
  points: Plotted[],
  marksEveryPoint: boolean,
): Plotted[] {
  if (marksEveryPoint && points.length <= MAX_MARKED_POINT_COUNT) return points;
  return points.filter(({ x }, index) => {
    const previousX = points[index - 1]?.x ?? x;
    const nextX = points[index + 1]?.x ?? Infinity;
    return Math.max(x - previousX, nextX - x) > LONG_GAP_WIDTH;
  });
}
