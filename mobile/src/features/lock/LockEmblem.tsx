import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { BrandMark } from '@/design/BrandMark';
import { useTheme } from '@/design/theme';

const MARK_SIZE = 104;
const RINGS_SIZE = 640;
const RINGS = [
  { radius: 124, dotCount: 28, dotSize: 7, opacity: 0.4 },
  { radius: 164, dotCount: 42, dotSize: 6, opacity: 0.26 },
  { radius: 208, dotCount: 56, dotSize: 5, opacity: 0.17 },
  { radius: 256, dotCount: 70, dotSize: 4, opacity: 0.11 },
  { radius: 308, dotCount: 84, dotSize: 4, opacity: 0.06 },
];

/** The brand mark inside rings of dots. The rings take no space in the layout. */
export function LockEmblem(): ReactElement {
  const { colors } = useTheme();
  const center = { cx: RINGS_SIZE / 2, cy: RINGS_SIZE / 2 };

  return (
    <View aria-hidden style={styles.emblem}>
      <Svg width={RINGS_SIZE} height={RINGS_SIZE} style={styles.rings}>
        <Circle {...center} r={88} fill={colors.gradientContainer} />
        {RINGS.map(({ radius, dotCount, dotSize, opacity }) => (
          <Circle
            key={radius}
            {...center}
            r={radius}
            fill="none"
            stroke={colors.onGradient}
            strokeOpacity={opacity}
            strokeWidth={dotSize}
            strokeLinecap="round"
            strokeDasharray={[0.01, (2 * Math.PI * radius) / dotCount - 0.01]}
          />
        ))}
      </Svg>
      <BrandMark size={MARK_SIZE} color={colors.onGradient} />
    </View>
  );
}

const RINGS_OFFSET = (MARK_SIZE - RINGS_SIZE) / 2;

const styles = StyleSheet.create({
  emblem: { width: MARK_SIZE, height: MARK_SIZE, pointerEvents: 'none' },
  rings: { position: 'absolute', top: RINGS_OFFSET, left: RINGS_OFFSET },
});
