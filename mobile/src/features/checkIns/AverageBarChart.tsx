import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScoreAverage } from '@/core/checkInAverages';
import { SCORE_RANGE } from '@/core/limits';
import { Text } from '@/design/Text';
import { createThemedStyles, useTheme } from '@/design/theme';
import { spacing, type ColorName } from '@/design/tokens';
import { useI18n } from '@/i18n/useI18n';

export interface AverageBar extends ScoreAverage {
  axisLabel: string;
  /** Names the bar for screen readers. */
  name: string;
}

interface AverageBarChartProps {
  bars: AverageBar[];
  color?: ColorName;
}

/** One bar per average, on the full scale of the score, with its value written above it. */
export function AverageBarChart({ bars, color = 'accent' }: AverageBarChartProps): ReactElement {
  const { t, formatFixed } = useI18n();
  const { colors } = useTheme();
  const styles = useStyles();
  // Narrow columns break every date, so that the labels do not touch and are of one height.
  const hasNarrowColumns = bars.length > 5;

  return (
    <View style={styles.chart}>
      {bars.map(({ name, axisLabel, average, checkInCount }) => {
        const averageText = average === null ? '–' : formatFixed(average, 1);
        const height = ((average ?? 0) / SCORE_RANGE.max) * TRACK_HEIGHT;
        const summary =
          average === null
            ? t('checkIns.history.noAverage', { label: name })
            : t('checkIns.history.average', {
                label: name,
                average: averageText,
                count: checkInCount,
              });
        return (
          <View key={name} accessible role="img" accessibilityLabel={summary} style={styles.column}>
            <Text variant={bars.length > 8 ? 'micro' : 'captionStrong'} maxFontSizeMultiplier={1.2}>
              {averageText}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, { height, backgroundColor: colors[color] }]} />
            </View>
            <Text variant="micro" color="secondaryText" align="center" maxFontSizeMultiplier={1.2}>
              {hasNarrowColumns ? axisLabel.replace(/ |(月)/, '$1\n') : axisLabel}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const TRACK_HEIGHT = 110;

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  track: {
    width: '100%',
    maxWidth: 28,
    height: TRACK_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: 9,
    backgroundColor: colors.field,
  },
  bar: { borderRadius: 9 },
}));
