import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState, type ReactElement } from 'react';
import { getRecordedDate } from '@/core/calendar';
import type { Compound } from '@/core/model';
import { getZoneAges, type SiteDose } from '@/core/siteRotation';
import type { SiteZone } from '@/core/siteZones';
import type { BodyMapZone } from '@/design/bodyMap/BodyMap';
import { ZoneLegend } from '@/design/bodyMap/ZoneLegend';
import { Card, CardList } from '@/design/Card';
import { Chip } from '@/design/Chip';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { Row } from '@/design/Layout';
import { useToday } from '@/features/common/clock';
import { useField } from '@/features/common/forms/useField';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { useDoseValue } from './doseForm';
import { ZoneMap } from './ZoneMap';
import { formatAgeLabel, formatZoneUse } from './zoneText';

interface SiteCardProps {
  compound: Compound;
  siteDoses: SiteDose[];
}

/** The body map, collapsed to one row for a compound that is not injected. */
export function SiteCard({ compound, siteDoses }: SiteCardProps): ReactElement {
  const { t } = useI18n();
  const siteZone = useDoseValue('siteZone');
  const [isExpanded, setIsExpanded] = useState(false);

  if (compound.rotationZones.length > 0 || siteZone !== null || isExpanded) {
    return <SitePicker siteDoses={siteDoses} />;
  }
  return (
    <CardList>
      <ItemRow
        title={t('doses.site.none')}
        subtitle={t('doses.site.add')}
        leading={<IconTile icon={MapPinPlus} color="secondaryText" />}
        onPress={() => setIsExpanded(true)}
      />
    </CardList>
  );
}

function SitePicker({ siteDoses }: { siteDoses: SiteDose[] }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const today = useToday();
  const { rotationDays } = useSettings();
  const { value: siteZone, onChange } = useField<SiteZone | null>('siteZone');
  const suggestedZone = useDoseValue('suggestedZone');
  const takenAt = useDoseValue('takenAt');
  const zoneAges = getZoneAges(siteDoses, { takenAt, rotationDays });
  const isDoseToday = getRecordedDate(takenAt) === today;

  function getZone(zone: SiteZone): BodyMapZone {
    const ageDays = zoneAges[zone];
    const isSuggested = zone === suggestedZone;
    const label =
      ageDays === undefined
        ? t(`common.zones.${zone}`)
        : formatZoneUse(i18n, 'zoneLabel', { zone, ageDays, isDoseToday });
    return {
      isSelected: zone === siteZone,
      isSuggested,
      ageDays,
      ageLabel: ageDays === undefined ? undefined : formatAgeLabel(i18n, ageDays),
      accessibilityLabel: isSuggested ? t('doses.site.suggestedZone', { zone: label }) : label,
    };
  }

  function describeSelection(): string {
    if (siteZone === null) return t('doses.site.choose');
    const lastUse = siteDoses.find((dose) => dose.siteZone === siteZone && dose.takenAt <= takenAt);
    if (!lastUse) return t('doses.site.neverUsed');
    const date = i18n.formatDay(getRecordedDate(lastUse.takenAt), today);
    return t('doses.site.lastUsed', { date });
  }

  const legendEntries = [
    { label: t('doses.site.legend.recent'), state: { ageDays: 0 } },
    { label: t('doses.site.legend.suggested'), state: { isSuggested: true } },
    { label: t('doses.site.legend.selected'), state: { isSelected: true } },
  ].filter(({ state }) => suggestedZone !== null || !state.isSuggested);

  return (
    <Card>
      <ZoneMap
        title={siteZone ? t(`common.zones.${siteZone}`) : t('doses.site.none')}
        subtitle={describeSelection()}
        focusedZone={siteZone}
        zoneRole="radio"
        accessibilityLabel={t('doses.site.title')}
        getZone={getZone}
        onPressZone={onChange}
        legend={<ZoneLegend entries={legendEntries} />}
      />
      <Row gap="sm" justify="center" wrap>
        {suggestedZone !== null && (
          <Chip
            label={t('doses.site.useSuggested', { zone: t(`common.zones.${suggestedZone}`) })}
            background="field"
            isSelected={siteZone === suggestedZone}
            onPress={() => onChange(suggestedZone)}
          />
        )}
        <Chip
          label={t('doses.site.none')}
          background="field"
          isSelected={siteZone === null}
          onPress={() => onChange(null)}
        />
      </Row>
    </Card>
  );
}
