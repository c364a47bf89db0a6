import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CurveType, LineChart } from 'react-native-gifted-charts';
import { useTheme } from '../theme';
import { GRID_HEIGHT, PLOT_INSET, type Coordinates } from './plotScale';

interface ChartLineProps {
  /** In time order. */
  points: Coordinates[];
  plotWidth: number;
  hasArea: boolean;
}

/** The library draws its plot one point above the space that `yAxisExtraHeight` reserves. */
const LIBRARY_TOP_OFFSET = 1;

/** Draws the line only. The library's own axes space their labels by index, not by time. */
export function ChartLine({ points, plotWidth, hasArea }: ChartLineProps): ReactElement | null {
  const { colors } = useTheme();
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || firstPoint === lastPoint) return null;

  const data = points.map(({ x, y }, index) => ({
    value: PLOT_INSET + GRID_HEIGHT - y,
    spacing: (points[index + 1]?.x ?? x) - x,
  }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <LineChart
        data={data}
        width={plotWidth}
        height={GRID_HEIGHT}
        maxValue={GRID_HEIGHT}
        initialSpacing={firstPoint.x}
        // The library closes the area at `spacing` times the interval count.
        spacing={(lastPoint.x - firstPoint.x) / (points.length - 1)}
        endSpacing={plotWidth - lastPoint.x}
        yAxisExtraHeight={PLOT_INSET + LIBRARY_TOP_OFFSET}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        hideDataPoints
        disableScroll
        color={colors.accent}
        thickness={2.5}
        strokeLinecap="round"
        curved={hasArea}
        // Level at every point, so unlike the cubic curve it never overshoots a value.
        curveType={CurveType.QUADRATIC}
        areaChart={hasArea}
        startFillColor={colors.accent}
        endFillColor={colors.accent}
        startOpacity={0.22}
        endOpacity={0}
      />
    </View>
  );
}
