import History from 'lucide-react-native/icons/history';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ZoneAges } from '@/core/siteRotation';
import type { TodayDose } from '@/db/todayOverview';
import { Column, Row } from '@/design/Layout';
import { Notice } from '@/design/Notice';
import { Numeral } from '@/design/Numeral';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useIsLargeText } from '@/design/useIsLargeText';
import { CompoundIcon } from '@/features/common/CompoundIcon';
import { SiteThumbnail } from '@/features/doses/SiteThumbnail';
import { useI18n } from '@/i18n/useI18n';
import { useDoseTexts } from './useDoseTexts';

interface DoseSummaryProps {
  dose: TodayDose;
  zoneAges: ZoneAges;
  pill: ReactNode;
}

/** The large presentation of one dose: name, amount, suggested site and any notices. */
export function DoseSummary({ dose, zoneAges, pill }: DoseSummaryProps): ReactElement {
  const { t, formatNumber } = useI18n();
  const { site, newStep, recentDose } = useDoseTexts(dose);
  const isLargeText = useIsLargeText();
  const { compound, suggestedZone } = dose;
  const picture = suggestedZone ? (
    <SiteThumbnail siteZone={suggestedZone} zoneAges={zoneAges} />
  ) : (
    <View style={styles.icon}>
      <CompoundIcon compound={compound} size="large" />
    </View>
  );
  return (
    <>
      <Row gap="sm">
        <Column gap="none" fill>
          <Row style={styles.pill}>{pill}</Row>
          <Text variant="cardTitle" role="heading">
            {compound.name}
          </Text>
          <Numeral value={formatNumber(dose.amount)} unit={t(`common.units.${compound.unit}`)} />
          {site && (
            <Row gap="none" wrap accessible style={styles.site}>
              <Text variant="caption" color="secondaryText">
                {t('today.dose.suggestedSite')}
              </Text>
              <Text variant="captionStrong">{site}</Text>
            </Row>
          )}
        </Column>
        {!isLargeText && picture}
      </Row>
      {recentDose && <Notice icon={History} message={recentDose} />}
      {newStep && <Notice message={newStep} />}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { marginBottom: spacing.sm },
  site: { columnGap: spacing.xs },
  icon: { alignSelf: 'flex-start' },
});
