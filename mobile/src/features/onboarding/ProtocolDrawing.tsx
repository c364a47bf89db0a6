import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { TemplateCategory } from '@/core/compoundTemplates';
import { useTheme } from '@/design/theme';

interface DrawingColors {
  color: string;
  surface: string;
}

const TINT_OPACITY = 0.28;
const PEPTIDE_CHAIN = [
  { cx: 22, cy: 66, r: 9 },
  { cx: 42, cy: 38, r: 12 },
  { cx: 66, cy: 64, r: 10 },
  { cx: 84, cy: 30, r: 8 },
  { cx: 101, cy: 56, r: 10 },
];

/** Each drawing fills a 120 × 100 view box and inherits a round stroke in its category's color. */
const DRAWINGS: Record<TemplateCategory, (colors: DrawingColors) => ReactElement> = {
  // An injector pen.
  glp1: ({ color, surface }) => (
    <G transform="rotate(-38 60 50)">
      <Path d="M4 50h12" />
      <Rect x={15} y={44} width={12} height={12} rx={3} fill={surface} />
      <Rect x={97} y={42} width={15} height={16} rx={4} fill={color} />
      <Rect x={25} y={38} width={75} height={24} rx={8} fill={surface} />
      <Rect x={32} y={44} width={26} height={12} rx={4} fill={color} fillOpacity={TINT_OPACITY} />
      <Path d="M66 38v24M80 46v8M86 46v8M92 46v8" />
    </G>
  ),
  // A vial and a syringe.
  trt: ({ color, surface }) => (
    <>
      <Rect x={24} y={34} width={38} height={52} rx={10} fill={surface} />
      <Path
        d="M24 58h38v18a10 10 0 0 1-10 10H34a10 10 0 0 1-10-10z"
        fill={color}
        fillOpacity={TINT_OPACITY}
      />
      <Rect x={35} y={27} width={16} height={7} fill={surface} />
      <Rect x={31} y={18} width={24} height={9} rx={3} fill={color} />
      <G transform="rotate(14 86 50)">
        <Path d="M86 6v16M86 72v16M79 88h14" />
        <Rect x={79} y={24} width={14} height={48} rx={4} fill={surface} />
        <Path
          d="M79 28a4 4 0 0 1 4-4h6a4 4 0 0 1 4 4v22H79z"
          fill={color}
          fillOpacity={TINT_OPACITY}
        />
        <Path d="M75 72h22M79 58h5M79 65h5" />
      </G>
    </>
  ),
  // A patch and a capsule.
  hrt: ({ color, surface }) => (
    <>
      <G transform="rotate(-12 50 44)">
        <Rect x={22} y={16} width={56} height={56} rx={16} fill={surface} />
        <Circle cx={50} cy={44} r={15} fill={color} fillOpacity={TINT_OPACITY} />
        <Path d="M45 39h.01M55 39h.01M45 49h.01M55 49h.01" strokeWidth={3.5} />
      </G>
      <G transform="rotate(-42 84 68)">
        <Rect x={60} y={57} width={48} height={22} rx={11} fill={surface} />
        <Path d="M84 57h13a11 11 0 0 1 0 22H84z" fill={color} />
      </G>
    </>
  ),
  // A chain of amino acids.
  peptide: ({ color, surface }) => (
    <>
      <Path d={`M${PEPTIDE_CHAIN.map(({ cx, cy }) => `${cx} ${cy}`).join('L')}`} />
      {PEPTIDE_CHAIN.map((circle, index) => (
        <G key={circle.cx}>
          <Circle {...circle} fill={surface} />
          <Circle {...circle} fill={color} fillOpacity={[0, 1, TINT_OPACITY][index % 3]} />
        </G>
      ))}
    </>
  ),
};

export function ProtocolDrawing({ category }: { category: TemplateCategory }): ReactElement {
  const { colors, isDark } = useTheme();
  const color = colors[category];
  return (
    <Svg width={132} height={110} viewBox="0 0 120 100" aria-hidden>
      <Circle cx={60} cy={50} r={47} fill={color} opacity={isDark ? 0.16 : 0.1} />
      <G fill="none" stroke={color} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
        {DRAWINGS[category]({ color, surface: colors.surface })}
      </G>
    </Svg>
  );
}
