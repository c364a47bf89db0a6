import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme, type Theme } from './theme';

type Drawing = (colors: Theme['colors']) => ReactElement;

/** Each drawing fills a 200 × 140 view box and inherits a 2-point round stroke in the accent. */
const DRAWINGS = {
  vials: (colors) => (
    <>
      <G stroke={colors.peptide} transform="rotate(10 130 90)">
        <Rect x={114} y={64} width={34} height={50} rx={9} fill={colors.surface} />
        <Path
          d="M115 90h32v15a8 8 0 0 1-8 8h-16a8 8 0 0 1-8-8z"
          fill={colors.peptide}
          opacity={0.3}
        />
        <Rect x={120} y={52} width={22} height={12} rx={4} fill={colors.peptide} />
      </G>
      <Rect x={58} y={44} width={50} height={72} rx={12} fill={colors.surface} />
      <Path
        d="M59 80h48v24a11 11 0 0 1-11 11h-26a11 11 0 0 1-11-11z"
        fill={colors.accent}
        opacity={0.25}
      />
      <Rect x={72} y={35} width={22} height={9} fill={colors.surface} />
      <Rect x={67} y={23} width={32} height={13} rx={4} fill={colors.accent} />
      <Path d="M96 60h12M100 70h8" />
    </>
  ),
  timeline: (colors) => (
    <>
      <Path d="M52 34v72" stroke={colors.outline} strokeDasharray="1 6" />
      {[colors.accent, colors.trt, colors.peptide].map((color, index) => (
        <G key={color} transform={`translate(0 ${index * 35})`} stroke={color}>
          <Circle cx={52} cy={35} r={6} fill={color} />
          <Rect x={68} y={22} width={88} height={26} rx={9} fill={colors.surface} />
          <Path d={`M80 35h${52 - index * 12}`} strokeWidth={4} opacity={0.4} />
        </G>
      ))}
    </>
  ),
  calendar: (colors) => (
    <>
      <Rect x={52} y={30} width={96} height={84} rx={14} fill={colors.surface} />
      <Path d="M52 54h96M76 22v16M124 22v16" />
      <Path
        d="M72 72h.01M91 72h.01M110 72h.01M129 72h.01M72 94h.01M91 94h.01"
        stroke={colors.outline}
        strokeWidth={7}
      />
      <Circle cx={122} cy={95} r={12} fill={colors.accent} />
      <Path d="m116.5 95 4 4 7-8" stroke={colors.onAccent} />
    </>
  ),
  chart: (colors) => (
    <>
      <Rect x={42} y={28} width={116} height={84} rx={14} fill={colors.surface} />
      <Path d="M56 54h88M56 76h88M56 98h88" stroke={colors.divider} />
      <Path d="M56 48c14 0 16 18 30 18s14-4 24 4 18 18 32 18" strokeWidth={3} />
      <Circle cx={142} cy={88} r={5} fill={colors.accent} stroke={colors.surface} />
    </>
  ),
  sliders: (colors) => (
    <>
      <Rect x={44} y={28} width={112} height={84} rx={14} fill={colors.surface} />
      {[122, 92, 110].map((thumbX, index) => (
        <G key={thumbX} transform={`translate(0 ${49 + index * 21})`}>
          <Path d="M60 0h80" stroke={colors.divider} strokeWidth={5} />
          <Path d={`M60 0H${thumbX}`} strokeWidth={5} />
          <Circle cx={thumbX} cy={0} r={7} fill={colors.surface} />
        </G>
      ))}
    </>
  ),
  labs: (colors) => (
    <>
      {[colors.trt, colors.accent, colors.hrt].map((color, index) => (
        <G key={color} transform={`translate(${60 + index * 30} 0)`} stroke={color}>
          <Path d="M0 30v72a10 10 0 0 0 20 0V30z" fill={colors.surface} />
          <Path
            d={`M0 ${78 - index * 12}V102a10 10 0 0 0 20 0V${78 - index * 12}z`}
            fill={color}
            opacity={0.3}
          />
          <Rect x={-2} y={22} width={24} height={10} rx={3} fill={color} />
        </G>
      ))}
    </>
  ),
  photos: (colors) => (
    <>
      <Rect
        x={52}
        y={32}
        width={58}
        height={76}
        rx={10}
        fill={colors.surface}
        stroke={colors.outline}
        transform="rotate(-10 81 70)"
      />
      <G transform="rotate(7 118 70)">
        <Rect x={88} y={28} width={62} height={84} rx={10} fill={colors.surface} />
        <Circle cx={119} cy={60} r={11} fill={colors.accentContainer} />
        <Path d="M100 102c0-28 38-28 38 0z" fill={colors.accentContainer} />
      </G>
    </>
  ),
  insights: (colors) => (
    <>
      <Rect x={44} y={36} width={100} height={76} rx={14} fill={colors.surface} />
      <Path d="M62 96V82M78 96V64M94 96V72M110 96V84M126 96V78" strokeWidth={8} opacity={0.35} />
      <Path d="M78 96V64" strokeWidth={8} />
      <Path
        d="M142 16c2 14 6 18 20 20-14 2-18 6-20 20-2-14-6-18-20-20 14-2 18-6 20-20z"
        fill={colors.peptide}
        stroke={colors.surface}
      />
    </>
  ),
  error: (colors) => (
    <>
      <Rect x={62} y={24} width={70} height={90} rx={12} fill={colors.surface} />
      <Path d="M78 48h38M78 62h38M78 76h20" stroke={colors.outline} strokeWidth={4} />
      <Circle cx={132} cy={98} r={19} fill={colors.warningContainer} stroke={colors.warning} />
      <Path d="M132 89v10M132 106h.01" stroke={colors.warning} strokeWidth={3.5} />
    </>
  ),
} satisfies Record<string, Drawing>;

export type IllustrationName = keyof typeof DRAWINGS;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export function Illustration({ name, width = 180 }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.7} viewBox="0 0 200 140">
        <Circle cx={100} cy={70} r={66} fill={colors.accentContainer} />
        <Circle cx={24} cy={98} r={5} fill={colors.accentContainer} />
        <Circle cx={178} cy={84} r={3.5} fill={colors.recentZone} />
        <Circle cx={30} cy={34} r={3} fill={colors.accent} opacity={0.5} />
        <G
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {DRAWINGS[name](colors)}
        </G>
      </Svg>
    </View>
  );
}
