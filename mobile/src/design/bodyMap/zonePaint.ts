import type { Theme } from '../theme';
import type { ColorName } from '../tokens';

export interface ZoneState {
  isSelected?: boolean;
  isSuggested?: boolean;
  /** Days between the zone's use and the dose, for a recently used zone. Either sign. */
  ageDays?: number;
}

export interface ZonePaint {
  fill: string;
  fillOpacity?: number;
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
}

const FRESH_AGE_DAYS = 2;
const FADED_AGE_DAYS = 5;

/** Three steps, because neither label color has 4.5:1 on the opacities between the first two. */
function getTintOpacity(ageDays: number): number {
  if (Math.abs(ageDays) <= FRESH_AGE_DAYS) return 0.95;
  return Math.abs(ageDays) <= FADED_AGE_DAYS ? 0.52 : 0.28;
}

export function getAgeLabelColor(ageDays: number, { isDark }: Theme): ColorName {
  return isDark && Math.abs(ageDays) <= FRESH_AGE_DAYS ? 'background' : 'text';
}

/** The fill shows recent use, and the outline shows the selection or the suggestion. */
export function getZonePaint(
  { isSelected, isSuggested, ageDays }: ZoneState,
  { colors }: Theme,
): ZonePaint {
  const tint =
    ageDays === undefined
      ? null
      : { fill: colors.recentZone, fillOpacity: getTintOpacity(ageDays) };
  if (isSelected) {
    return { fill: colors.accent, ...tint, stroke: colors.accent, strokeWidth: tint ? 3 : 1.2 };
  }
  if (isSuggested) {
    const dashedOutline = { stroke: colors.accent, strokeWidth: 1.8, strokeDasharray: '4 3' };
    return { fill: colors.accentContainer, ...tint, ...dashedOutline };
  }
  const stroke = tint ? colors.recentZone : colors.outline;
  return { fill: colors.surface, ...tint, stroke, strokeWidth: 1.2 };
}
