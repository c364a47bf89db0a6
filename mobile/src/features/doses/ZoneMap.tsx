import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SiteZone } from '@/core/siteZones';
import { BODY_VIEWS, ZONE_GEOMETRY, type BodyView } from '@/design/bodyMap/bodyGeometry';
import { BodyMap } from '@/design/bodyMap/BodyMap';
import { Column, Row } from '@/design/Layout';
import { SegmentedControl } from '@/design/SegmentedControl';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useIsLargeText } from '@/design/useIsLargeText';
import { useI18n } from '@/i18n/useI18n';

interface ZoneMapProps extends Omit<ComponentProps<typeof BodyMap>, 'view' | 'sideLabels'> {
  title: string;
  subtitle: string;
  /** The map opens on this zone's view, and turns to it whenever it changes. */
  focusedZone: SiteZone | null;
  legend?: ReactNode;
}

/** The body map under a heading with the front and back switch. */
export function ZoneMap({
  title,
  subtitle,
  focusedZone,
  legend,
  ...map
}: ZoneMapProps): ReactElement {
  const { t } = useI18n();
  const [view, setView] = useBodyView(focusedZone);
  const isLargeText = useIsLargeText();
  return (
    <Column gap="xs">
      <Row gap="sm" wrap style={!isLargeText && styles.heading}>
        <Column gap="none" style={[styles.titles, isLargeText && styles.fullWidth]}>
          <Text variant="cardTitle" role="heading" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        </Column>
        <View style={styles.viewSwitch}>
          <SegmentedControl
            accessibilityLabel={t('doses.map.view')}
            options={BODY_VIEWS.map((value) => ({ value, label: t(`doses.map.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </View>
      </Row>
      <BodyMap
        {...map}
        view={view}
        sideLabels={{ left: t('doses.map.left'), right: t('doses.map.right') }}
      />
      {legend}
    </Column>
  );
}

function useBodyView(focusedZone: SiteZone | null): [BodyView, (view: BodyView) => void] {
  const [view, setView] = useState(focusedZone ? ZONE_GEOMETRY[focusedZone].view : 'front');
  const [previousZone, setPreviousZone] = useState(focusedZone);
  if (focusedZone !== previousZone) {
    setPreviousZone(focusedZone);
    if (focusedZone) setView(ZONE_GEOMETRY[focusedZone].view);
  }
  return [view, setView];
}

const styles = StyleSheet.create({
  // Has room for a two-line title, so that the map does not move under the finger when it changes.
  heading: { minHeight: 62, marginTop: -6, marginBottom: -spacing.xs, alignContent: 'center' },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  fullWidth: { flexBasis: '100%' },
  title: { lineHeight: 22 },
  viewSwitch: { minWidth: 132 },
});
