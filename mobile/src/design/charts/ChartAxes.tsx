import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from '../Text';
import { createThemedStyles } from '../theme';
import { spacing, typography } from '../tokens';

export interface AxisTick {
  label: string;
  /** The y coordinate of a value tick, or the x coordinate of a time tick. */
  offset: number;
}

/** A chart has a fixed size, so its labels grow less than other text; its summary has no limit. */
const MAX_LABEL_FONT_SCALE = 1.2;
const LABEL_HEIGHT = Math.ceil(typography.micro.lineHeight * MAX_LABEL_FONT_SCALE);
const MAX_DIGIT_WIDTH = 8;
const TIME_LABEL_WIDTH = 80;
export const TIME_AXIS_HEIGHT = spacing.xs + LABEL_HEIGHT;

export function ChartLabel(props: TextProps): ReactElement {
  return (
    <Text
      variant="micro"
      color="secondaryText"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      {...props}
    />
  );
}

export function estimateLabelWidth(label: string): number {
  return label.length * MAX_DIGIT_WIDTH;
}

export function getValueAxisWidth(labels: string[]): number {
  return spacing.md + Math.max(...labels.map(estimateLabelWidth));
}

/** Grid lines across `plotWidth`, each with its label at the right. */
export function ValueGrid({
  ticks,
  plotWidth,
}: {
  ticks: AxisTick[];
  plotWidth: number;
}): ReactElement[] {
  const styles = useStyles();
  return ticks.map(({ label, offset }) => (
    <View key={offset} style={[styles.gridRow, { top: offset - LABEL_HEIGHT / 2 }]}>
      <View style={[styles.gridLine, { width: plotWidth }]} />
      <ChartLabel>{label}</ChartLabel>
    </View>
  ));
}

export function TimeAxis({ ticks }: { ticks: AxisTick[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.timeAxis}>
      {ticks.map(({ label, offset }) => {
        // A label that would cross the left edge starts at the edge.
        const isCentered = offset >= estimateLabelWidth(label) / 2 + spacing.xs;
        return (
          <ChartLabel
            key={offset}
            align={isCentered ? 'center' : 'left'}
            style={[styles.timeLabel, { left: isCentered ? offset - TIME_LABEL_WIDTH / 2 : 0 }]}
          >
            {label}
          </ChartLabel>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  gridRow: {
    ...StyleSheet.absoluteFill,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  gridLine: { height: 1, backgroundColor: colors.divider },
  timeAxis: { height: LABEL_HEIGHT, marginTop: spacing.xs },
  timeLabel: { position: 'absolute', width: TIME_LABEL_WIDTH },
}));
