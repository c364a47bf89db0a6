import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getRecordedDate } from '@/core/calendar';
import { Icon } from '@/design/Icon';
import { IconTile } from '@/design/IconTile';
import { Column } from '@/design/Layout';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';
import type { LatestEntries } from './useLatestEntries';

export function DoseShortcut({ dose }: Pick<LatestEntries, 'dose'>): ReactElement {
  const { t, formatDayDistance } = useI18n();
  const { colors } = useTheme();
  const today = useToday();
  const title = t('logMenu.dose');
  const status = dose
    ? t('logMenu.lastDose', {
        compound: dose.compound.name,
        when: formatDayDistance(getRecordedDate(dose.doseLog.takenAt), today),
      })
    : t('logMenu.noDose');

  return (
    <Touchable
      accessibilityLabel={`${title}, ${status}`}
      onPress={() => router.navigate('/doses/new')}
    >
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <IconTile icon={Syringe} color="onGradient" size="large" />
        <Column gap="none" fill>
          <Text variant="cardTitle" color="onGradient">
            {title}
          </Text>
          <Text variant="captionStrong" color="onGradient">
            {status}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="onGradient" />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 18,
    borderRadius: radius.card,
  },
});
