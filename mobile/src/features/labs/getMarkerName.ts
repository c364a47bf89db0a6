import { findMarkerKey } from '@/core/labMarkers';
import type { Translate } from '@/i18n/catalogTypes';

/** A listed marker's name in the user's language, or a free-text marker as it was typed. */
export function getMarkerName(t: Translate, marker: string): string {
  const markerKey = findMarkerKey(marker);
  return markerKey === null ? marker.trim() : t(`labs.markers.${markerKey}`);
}
