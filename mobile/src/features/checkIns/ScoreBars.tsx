import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SCORE_RANGE } from '@/core/limits';
import { CHECK_IN_METRICS, type CheckIn } from '@/core/model';
import { createThemedStyles } from '@/design/theme';
import { radius } from '@/design/tokens';

/** A small picture of a check-in's scores. The text beside it gives the values. */
export function ScoreBars({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bars}>
      {CHECK_IN_METRICS.map((metric) => {
        const score = checkIn[metric];
        if (score === null) return null;
        const height = (score / SCORE_RANGE.max) * MAX_BAR_HEIGHT;
        return <View key={metric} style={[styles.bar, { height }]} />;
      })}
    </View>
  );
}

const MAX_BAR_HEIGHT = 26;

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 5, borderRadius: radius.full, backgroundColor: colors.accent },
}));
