import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { addDays, type LocalDate } from '@/core/calendar';
import { IconButton } from '@/design/Button';
import { Column, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';

/** The day of the check-in, with steps to the days around it. */
export function CheckInDayHeading({ day }: { day: LocalDate }): ReactElement {
  const { t, formatDate } = useI18n();
  const today = useToday();

  // Replacing the route, unlike changing its parameter, asks about unsaved changes.
  const openDay = (dayOffset: number) => router.replace(`/check-ins/${addDays(day, dayOffset)}`);

  return (
    <Row gap="none" style={styles.heading}>
      <Column gap="none" fill>
        <Text variant="headline" role="heading">
          {t(day === today ? 'checkIns.questionToday' : 'checkIns.questionPastDay')}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatDate(day, 'long', today)}
        </Text>
      </Column>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('checkIns.previousDay')}
        onPress={() => openDay(-1)}
      />
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={t('checkIns.nextDay')}
        disabled={day >= today}
        onPress={() => openDay(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: spacing.xs },
});
