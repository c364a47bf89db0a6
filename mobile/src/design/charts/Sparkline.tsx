import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { ChartPoint } from '@/core/chartSeries';
import { useTheme } from '../theme';

interface SparklineProps {
  /** At least two, in time order. */
  points: ChartPoint[];
  /** Keeps a small variation from filling the whole height. */
  minimumSpan: number;
}

const WIDTH = 140;
const HEIGHT = 26;
const INSET = 2;

function buildLinePath({ points, minimumSpan }: SparklineProps): string {
  const days = points.map(({ day }) => day);
  const values = points.map(({ value }) => value);
  const firstDay = Math.min(...days);
  const daySpan = Math.max(...days) - firstDay || 1;
  const middleValue = (Math.min(...values) + Math.max(...values)) / 2;
  const valueSpan = Math.max(Math.max(...values) - Math.min(...values), minimumSpan);
  const vertices = points.map(({ day, value }) => {
    const x = INSET + ((day - firstDay) / daySpan) * (WIDTH - 2 * INSET);
    const y = HEIGHT / 2 - ((value - middleValue) / valueSpan) * (HEIGHT - 2 * INSET);
    return `${x} ${y}`;
  });
  return `M ${vertices.join(' L ')}`;
}

/** Decorative, and plain SVG, so that a screen that shows it does not load the chart library. */
export function Sparkline(props: SparklineProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const linePath = buildLinePath(props);
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.22} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${linePath} V ${HEIGHT} H ${INSET} Z`} fill={`url(#${gradientId})`} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT } });
