import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import { radius, type ColorName } from './tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  color?: ColorName;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color = 'accent',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.field }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: radius.full, overflow: 'hidden' },
});
