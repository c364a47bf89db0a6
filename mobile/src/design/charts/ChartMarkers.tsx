import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { radius, spacing } from '../tokens';
import { GRID_HEIGHT, PLOT_HEIGHT, PLOT_INSET, type Coordinates } from './plotScale';

export interface PointDescription {
  value: string;
  date: string;
}

const MARKER_SIZE = 14;

export function ChartMarker({ x, y, isHollow }: Coordinates & { isHollow: boolean }): ReactElement {
  const styles = useStyles();
  const position = { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 };
  return <View testID="chartMarker" style={[styles.marker, isHollow && styles.hollow, position]} />;
}

interface ChartReadoutProps extends Coordinates, PointDescription {
  plotWidth: number;
}

/** Marks the tapped point, and names it in the half of the plot that the point is not in. */
export function ChartReadout({ x, y, plotWidth, value, date }: ChartReadoutProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.cursor, { left: x - 0.5 }]} />
      <ChartMarker x={x} y={y} isHollow={false} />
      <View style={[styles.readoutRow, y < PLOT_HEIGHT / 2 && styles.atBottom]}>
        {/* Spacers in proportion to x keep the label over the cursor and inside the plot. */}
        <View style={{ flexGrow: x }} />
        <View style={styles.readout}>
          <Text variant="label" color="onToast" align="center">
            {value}
          </Text>
          <Text variant="micro" color="onToast" align="center">
            {date}
          </Text>
        </View>
        <View style={{ flexGrow: plotWidth - x }} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  hollow: { borderColor: colors.accent, backgroundColor: colors.surface },
  cursor: {
    position: 'absolute',
    top: PLOT_INSET,
    width: 1,
    height: GRID_HEIGHT,
    backgroundColor: colors.outline,
  },
  readoutRow: { ...StyleSheet.absoluteFill, flexDirection: 'row', alignItems: 'flex-start' },
  atBottom: { alignItems: 'flex-end' },
  readout: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: 12,
    backgroundColor: colors.toast,
  },
}));
