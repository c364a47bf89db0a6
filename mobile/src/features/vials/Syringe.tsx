import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
import { SYRINGE_UNITS_PER_ML } from '@/core/reconstitution';
import { useTheme } from '@/design/theme';
import { fontFamily } from '@/design/tokens';

const VIEW_BOX = { width: 326, height: 72 };
const ZERO_MARK_X = 38;
const WIDTH_PER_UNIT = 2.4;
const STOPPER_WIDTH = 7;
const TICK_TOP = 44;

function getMarkX(units: number): number {
  return ZERO_MARK_X + units * WIDTH_PER_UNIT;
}

function listMarks(step: number): number[] {
  return Array.from({ length: SYRINGE_UNITS_PER_ML / step + 1 }, (_, index) => index * step);
}

const TICKS_PATH = listMarks(2)
  .map((units) => `M${getMarkX(units)} ${TICK_TOP}v${units % 10 === 0 ? 9 : 4}`)
  .join('');

/** A U-100 syringe drawn to `syringeUnits`, from 0 to 100. The figures beside it say the same. */
export function Syringe({ syringeUnits }: { syringeUnits: number }): ReactElement {
  const { colors } = useTheme();
  const stopperX = getMarkX(syringeUnits);
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Path d="M1 25h22" stroke={colors.secondaryText} strokeWidth={1.5} strokeLinecap="round" />
        <Rect x={21} y={19} width={14} height={12} rx={3} fill={colors.outline} />
        <Rect
          x={32}
          y={9}
          width={260}
          height={32}
          rx={6}
          fill={colors.field}
          stroke={colors.outline}
          strokeWidth={1.4}
        />
        <Rect x={stopperX} y={22} width={320 - stopperX} height={6} fill={colors.outline} />
        <Rect x={319} y={12} width={6} height={26} rx={3} fill={colors.outline} />
        <Rect x={290} y={1} width={5} height={48} rx={2.5} fill={colors.outline} />
        <Rect
          x={ZERO_MARK_X}
          y={12}
          width={stopperX - ZERO_MARK_X}
          height={26}
          fill={colors.accent}
        />
        <Rect x={stopperX} y={11} width={STOPPER_WIDTH} height={28} rx={1.5} fill={colors.text} />
        <Path d={TICKS_PATH} stroke={colors.secondaryText} strokeWidth={0.9} />
        {listMarks(20).map((units) => (
          <SvgText
            key={units}
            x={getMarkX(units)}
            y={68}
            fill={colors.secondaryText}
            fontFamily={fontFamily.semibold}
            fontSize={11}
            textAnchor="middle"
          >
            {units}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: VIEW_BOX.width / VIEW_BOX.height },
});
