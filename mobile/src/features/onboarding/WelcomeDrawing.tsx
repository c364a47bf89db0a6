import type { ReactElement } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { BODY_DETAILS, BODY_OUTLINE, ZONE_GEOMETRY } from '@/design/bodyMap/bodyGeometry';
import { useTheme } from '@/design/theme';

const CARD_BORDER = { strokeOpacity: 0.18, strokeWidth: 1 };
const RAMP_HEIGHTS = [20, 36, 54];
const WEEK_DOT_COUNT = 5;
const LOGGED_DOT_COUNT = 3;

/** Three of the app's cards, fanned out: a titration ramp, the body map and a weight trend. */
export function WelcomeDrawing(): ReactElement {
  const { colors } = useTheme();
  const card = { ...CARD_BORDER, fill: colors.surface, stroke: colors.onGradient, rx: 18 };
  return (
    <Svg width="100%" height="100%" viewBox="0 0 340 200" aria-hidden>
      <Defs>
        <ClipPath id="bodyCard">
          <Rect x={108} y={14} width={124} height={172} rx={22} />
        </ClipPath>
      </Defs>

      <G transform="rotate(-9 66 112)">
        <Rect {...card} x={12} y={54} width={108} height={116} />
        {Array.from({ length: WEEK_DOT_COUNT }, (_, index) => (
          <Circle
            key={index}
            cx={30 + index * 15}
            cy={74}
            r={4.5}
            fill={index < LOGGED_DOT_COUNT ? colors.accent : colors.divider}
          />
        ))}
        {RAMP_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={25 + index * 25}
            y={156 - height}
            width={21}
            height={height}
            rx={6}
            fill={index === 1 ? colors.accent : colors.accentContainer}
          />
        ))}
      </G>

      <G transform="rotate(9 274 112)" strokeLinecap="round">
        <Rect {...card} x={220} y={54} width={108} height={116} />
        <Path d="M248 74h36" stroke={colors.outline} strokeWidth={7} />
        <Path d="M244 104h70M244 128h70M244 152h70" stroke={colors.divider} strokeWidth={1.5} />
        <Path
          d="M244 98c12 0 12 18 24 18s10 2 18 12 12 14 24 14"
          fill="none"
          stroke={colors.trt}
          strokeWidth={3.5}
        />
        <Circle cx={310} cy={142} r={5} fill={colors.trt} stroke={colors.surface} strokeWidth={2} />
      </G>

      <Rect x={103} y={11} width={134} height={182} rx={27} fill={colors.scrim} opacity={0.14} />
      <Rect {...card} x={108} y={14} width={124} height={172} rx={22} />
      <G clipPath="url(#bodyCard)">
        <G transform="translate(98.6 12) scale(0.51)" stroke={colors.outline} strokeWidth={2.4}>
          <Path d={BODY_OUTLINE} fill={colors.field} />
          <Path d={BODY_DETAILS.front} fill="none" strokeWidth={1.6} />
          <G stroke="none">
            <Path d={ZONE_GEOMETRY.leftAbdomen.path} fill={colors.recentZone} />
            <Path d={ZONE_GEOMETRY.rightLowerAbdomen.path} fill={colors.recentZone} opacity={0.5} />
            <Path d={ZONE_GEOMETRY.rightThigh.path} fill={colors.accent} />
          </G>
        </G>
      </G>

      <Circle cx={228} cy={22} r={17} fill={colors.successContainer} />
      <Path
        d="m220.5 22.5 5 5 10-11"
        fill="none"
        stroke={colors.success}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
