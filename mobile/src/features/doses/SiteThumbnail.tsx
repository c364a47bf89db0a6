import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ZoneAges } from '@/core/siteRotation';
import type { SiteZone } from '@/core/siteZones';
import { BodyFigure } from '@/design/bodyMap/BodyFigure';
import { ZONE_GEOMETRY } from '@/design/bodyMap/bodyGeometry';
import { getZonePaint } from '@/design/bodyMap/zonePaint';
import { useTheme } from '@/design/theme';

interface SiteThumbnailProps {
  siteZone: SiteZone;
  zoneAges: ZoneAges;
  width?: number;
}

/** A small figure with `siteZone` filled and the recent zones tinted. Text beside it names the zone. */
export function SiteThumbnail({
  siteZone,
  zoneAges,
  width = 92,
}: SiteThumbnailProps): ReactElement {
  const theme = useTheme();

  function getThumbnailPaint(zone: SiteZone) {
    if (zone === siteZone) return getZonePaint({ isSelected: true }, theme);
    const ageDays = zoneAges[zone];
    return ageDays === undefined ? null : getZonePaint({ ageDays }, theme);
  }

  return (
    <View aria-hidden>
      <BodyFigure
        view={ZONE_GEOMETRY[siteZone].view}
        width={width}
        getZonePaint={getThumbnailPaint}
      />
    </View>
  );
}
