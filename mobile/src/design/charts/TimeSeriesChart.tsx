import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { DateRange, LocalDate } from '@/core/calendar';
import { dateToChartDay, downsamplePoints, type ChartPoint } from '@/core/chartSeries';
import { listTimeTicks, type TimeTickUnit } from '@/core/timeAxis';
import { calculateValueAxis, type ValueAxis } from '@/core/valueAxis';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { spacing } from '../tokens';
import { getValueAxisWidth, TimeAxis, ValueGrid } from './ChartAxes';
import { ChartLine } from './ChartLine';
import { ChartMarker, ChartReadout, type PointDescription } from './ChartMarkers';
import {
  createPlotScale,
  findNearestPoint,
  listMarkedPoints,
  PLOT_HEIGHT,
  type PlotScale,
} from './plotScale';
import { useChartWidth } from './useChartWidth';

export interface AxisFormat {
  formatValueTick(value: number): string;
  formatTimeTick(date: LocalDate, unit: TimeTickUnit): string;
}

interface TimeSeriesChartProps<Point extends ChartPoint> {
  /** In time order and inside `range`. A long series is downsampled. */
  points: Point[];
  range: DateRange;
  /** `area` is a filled curve, for frequent values; `points` marks each value on a straight line. */
  variant: 'area' | 'points';
  /** Defaults to the tightest round axis over `points`. */
  valueAxis?: ValueAxis;
  axisFormat: AxisFormat;
  /** What a screen reader says in place of the drawing. Without points, it is also shown. */
  summary: string;
  /** The text of a tapped point. */
  describePoint: (point: Point) => PointDescription;
  /** Content between the plot and the time labels, on the same time scale. */
  renderBand?: (scale: PlotScale) => ReactNode;
}

export function TimeSeriesChart<Point extends ChartPoint>({
  points,
  range,
  variant,
  valueAxis,
  axisFormat,
  summary,
  describePoint,
  renderBand,
}: TimeSeriesChartProps<Point>): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useChartWidth();
  const [tappedPoint, setTappedPoint] = useState<ChartPoint | null>(null);

  const visiblePoints = downsamplePoints(points);
  const axis = valueAxis ?? calculateValueAxis(visiblePoints.map(({ value }) => value));
  const plotWidth = width - getValueAxisWidth(axis.ticks.map(axisFormat.formatValueTick));
  const scale = createPlotScale(plotWidth, range, axis);
  const plottedPoints = visiblePoints.map((point) => ({
    point,
    x: scale.getX(point.day),
    y: scale.getY(point.value),
  }));
  // Matched by content, so that the selection ends when its entry is edited or deleted.
  const selection = plottedPoints.find(
    ({ point }) => point.day === tappedPoint?.day && point.value === tappedPoint.value,
  );

  const valueTicks = axis.ticks.map((value) => ({
    label: points.length > 0 ? axisFormat.formatValueTick(value) : '',
    offset: scale.getY(value),
  }));
  const { unit: timeTickUnit, dates: tickDates } = listTimeTicks(range);
  const timeTicks = tickDates.map((date) => ({
    label: axisFormat.formatTimeTick(date, timeTickUnit),
    offset: scale.getX(dateToChartDay(date)),
  }));

  function toggleSelection({ nativeEvent }: GestureResponderEvent): void {
    const touch = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    const nearest = findNearestPoint(plottedPoints, touch);
    setTappedPoint(nearest && nearest !== selection ? nearest.point : null);
  }

  return (
    <View accessible role="img" accessibilityLabel={summary} onLayout={onLayout}>
      <View style={styles.plot}>
        <ValueGrid ticks={valueTicks} plotWidth={plotWidth} />
        <ChartLine points={plottedPoints} plotWidth={plotWidth} hasArea={variant === 'area'} />
        <View style={[styles.overlay, { width: plotWidth }]}>
          {listMarkedPoints(plottedPoints, variant === 'points').map(({ x, y }, index) => (
            <ChartMarker key={index} x={x} y={y} isHollow={variant === 'points'} />
          ))}
          {selection && (
            <ChartReadout
              x={selection.x}
              y={selection.y}
              plotWidth={plotWidth}
              {...describePoint(selection.point)}
            />
          )}
          {points.length === 0 && (
            <Text variant="caption" color="secondaryText" align="center" style={styles.emptyText}>
              {summary}
            </Text>
          )}
        </View>
        {/* It has no children, so that a touch's location is relative to the plot. */}
        <View
          testID="chartTouchArea"
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={toggleSelection}
        />
      </View>
      {renderBand?.(scale)}
      <TimeAxis ticks={timeTicks} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plot: { height: PLOT_HEIGHT, overflow: 'hidden' },
  overlay: { height: PLOT_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  emptyText: { paddingHorizontal: spacing.md, backgroundColor: colors.surface },
}));
