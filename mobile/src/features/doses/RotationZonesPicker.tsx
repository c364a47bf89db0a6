import { useState, type ReactElement } from 'react';
import { SITE_ZONES, type SiteZone } from '@/core/siteZones';
import { ZONE_GEOMETRY } from '@/design/bodyMap/bodyGeometry';
import { TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { useI18n } from '@/i18n/useI18n';
import { ZoneMap } from './ZoneMap';

interface RotationZonesPickerProps {
  value: SiteZone[];
  /** Receives the zones in the order of `SITE_ZONES`. */
  onChange: (zones: SiteZone[]) => void;
}

/** A card for choosing the zones that a compound rotates through. */
export function RotationZonesPicker({ value, onChange }: RotationZonesPickerProps): ReactElement {
  const { t } = useI18n();
  const [initialZone] = useState(value[0] ?? null);
  const frontCount = value.filter((zone) => ZONE_GEOMETRY[zone].view === 'front').length;
  const hasZones = value.length > 0;

  function toggleZone(toggledZone: SiteZone): void {
    const nextZones = value.includes(toggledZone)
      ? value.filter((zone) => zone !== toggledZone)
      : [...value, toggledZone];
    onChange(SITE_ZONES.filter((zone) => nextZones.includes(zone)));
  }

  return (
    <Card>
      <ZoneMap
        title={t('doses.rotationZones.title')}
        subtitle={
          hasZones
            ? t('doses.rotationZones.counts', { frontCount, backCount: value.length - frontCount })
            : t('doses.rotationZones.notInjected')
        }
        focusedZone={initialZone}
        zoneRole="checkbox"
        accessibilityLabel={t('doses.rotationZones.title')}
        getZone={(zone) => ({
          isSelected: value.includes(zone),
          accessibilityLabel: t(`common.zones.${zone}`),
        })}
        onPressZone={toggleZone}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t(hasZones ? 'doses.rotationZones.hint' : 'doses.rotationZones.emptyHint')}
      </Text>
      {hasZones && (
        <Row justify="center">
          <TextButton label={t('doses.rotationZones.clear')} onPress={() => onChange([])} />
        </Row>
      )}
    </Card>
  );
}
