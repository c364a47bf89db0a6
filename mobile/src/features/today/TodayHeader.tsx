import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { countDaysBetween, getWeekday, type LocalDate } from '@/core/calendar';
import { Button } from '@/design/Button';
import { Column, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';

export function TodayHeader({ date }: { date: LocalDate }): ReactElement {
  const { t, formatDate, formatDay, formatWeekday } = useI18n();
  const today = useToday();
  const hasDayName = Math.abs(countDaysBetween(today, date)) <= 1;
  return (
    <Row justify="space-between" gap="sm" wrap style={styles.header}>
      <Column gap="none">
        <Text variant="captionStrong" color="onGradient">
          {formatDate(date, 'long')}
        </Text>
        <Text variant="screenTitle" color="onGradient" role="heading">
          {hasDayName ? formatDay(date, today) : formatWeekday(getWeekday(date), 'long')}
        </Text>
      </Column>
      <Button
        label={t('today.compounds')}
        icon={FlaskConical}
        variant="onGradient"
        size="small"
        onPress={() => router.navigate('/compounds')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs },
});
