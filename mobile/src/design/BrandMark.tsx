import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { BRAND_MARK } from './brandMarkGeometry';

interface BrandMarkProps {
  size: number;
  /** The accent color on a plain background, white on the header gradient. */
  color: string;
}

/** Cadra's mark. It is decorative, so screen readers skip it. */
export function BrandMark({ size, color }: BrandMarkProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={BRAND_MARK.viewBox} aria-hidden>
      <Path
        d={BRAND_MARK.arcPath}
        fill="none"
        stroke={color}
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinecap="round"
      />
      <Circle {...BRAND_MARK.innerDot} fill={color} />
      <Circle {...BRAND_MARK.endDot} fill={BRAND_MARK.endDotColor} />
    </Svg>
  );
}
