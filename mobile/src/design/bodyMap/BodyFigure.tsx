import { useId, type ReactElement } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { SiteZone } from '@/core/siteZones';
import { useTheme } from '../theme';
import {
  BODY_DETAILS,
  BODY_OUTLINE,
  BODY_SIZE,
  listViewZones,
  ZONE_GEOMETRY,
  type BodyView,
} from './bodyGeometry';
import type { ZonePaint } from './zonePaint';

interface BodyFigureProps {
  view: BodyView;
  width: number;
  /** Returns `null` to leave a zone out. */
  getZonePaint: (zone: SiteZone) => ZonePaint | null;
}

/** The figure is cropped at the neck and the knees, where it fades into the card. */
const FADE_STOPS = [
  { offset: 0.015, opacity: 1 },
  { offset: 0.08, opacity: 0 },
  { offset: 0.92, opacity: 0 },
  { offset: 0.985, opacity: 1 },
];

/** The drawing only. It must sit on a card's `surface` color. */
export function BodyFigure({ view, width, getZonePaint }: BodyFigureProps): ReactElement {
  const { colors } = useTheme();
  const fadeId = useId();
  const scale = width / BODY_SIZE.width;
  const line = { stroke: colors.outline, strokeWidth: Math.max(1.2, 0.9 / scale) };

  return (
    <Svg
      width={width}
      height={BODY_SIZE.height * scale}
      viewBox={`0 0 ${BODY_SIZE.width} ${BODY_SIZE.height}`}
    >
      <Defs>
        <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
          {FADE_STOPS.map(({ offset, opacity }) => (
            <Stop key={offset} offset={offset} stopColor={colors.surface} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={BODY_OUTLINE} fill={colors.field} strokeLinejoin="round" {...line} />
      {scale >= 1 && <Path d={BODY_DETAILS[view]} fill="none" strokeLinecap="round" {...line} />}
      {listViewZones(view).map((zone) => {
        const paint = getZonePaint(zone);
        if (paint === null) return null;
        // The surface under a translucent tint keeps the body's blue from graying it.
        return (
          <G key={zone}>
            <Path d={ZONE_GEOMETRY[zone].path} fill={colors.surface} />
            <Path d={ZONE_GEOMETRY[zone].path} {...paint} />
          </G>
        );
      })}
      <Rect y={-2} width={BODY_SIZE.width} height={BODY_SIZE.height + 4} fill={`url(#${fadeId})`} />
    </Svg>
  );
}
