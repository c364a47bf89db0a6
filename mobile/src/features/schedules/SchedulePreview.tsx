import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toLocalDate } from '@/core/calendar';
import type { DoseUnit } from '@/core/model';
import type { AmountStep, Recurrence } from '@/core/occurrences';
import { hasPassedToday, listPreviewDoses } from '@/core/schedulePreview';
import { Card } from '@/design/Card';
import { CardHeading } from '@/design/Heading';
import { Column, Row } from '@/design/Layout';
import { Notice } from '@/design/Notice';
import { Pill } from '@/design/Pill';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useNow } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';

interface SchedulePreviewProps {
  /** `null` while the days are missing or invalid. */
  recurrence: Recurrence | null;
  amount: number | null;
  steps: AmountStep[];
  unit: DoseUnit;
  isPaused: boolean;
  isNew: boolean;
}

export function SchedulePreview({
  recurrence,
  amount,
  steps,
  unit,
  isPaused,
  isNew,
}: SchedulePreviewProps): ReactElement {
  const { t, formatAmount, formatDay, formatTime } = useI18n();
  const now = useNow();
  if (isPaused) return <EmptyPreview hint={t('schedules.preview.paused')} />;
  if (recurrence === null) return <EmptyPreview hint={t('schedules.preview.incomplete')} />;
  const doses = listPreviewDoses(recurrence, { amount, steps }, now);
  if (doses.length === 0) return <EmptyPreview hint={t('schedules.preview.none')} />;

  const time = formatTime(recurrence.timeOfDay);
  return (
    <Card>
      <CardHeading title={t('schedules.preview.title', { count: doses.length })} />
      <Column gap="sm" role="list">
        {doses.map((dose) => (
          <Row key={dose.date} gap="sm" role="listitem" accessible>
            <Row gap="none" align="baseline" wrap style={styles.date}>
              <Text>{formatDay(dose.date, toLocalDate(now), 'shortWithWeekday')}</Text>
              <Text variant="caption" color="secondaryText">
                {time}
              </Text>
              {dose.isNewStep && <Pill label={t('schedules.preview.newStep')} />}
            </Row>
            {dose.amount !== null && (
              <Text variant="bodyStrong" style={styles.amount}>
                {formatAmount(dose.amount, unit)}
              </Text>
            )}
          </Row>
        ))}
      </Column>
      {isNew && hasPassedToday(recurrence, now) && (
        <Notice tone="neutral" message={t('schedules.preview.passedToday', { time })} />
      )}
    </Card>
  );
}

function EmptyPreview({ hint }: { hint: string }): ReactElement {
  const { t } = useI18n();
  return (
    <Card>
      <CardHeading title={t('schedules.preview.emptyTitle')} />
      <Text variant="caption" color="secondaryText">
        {hint}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1, columnGap: spacing.sm },
  amount: { flexShrink: 0 },
});
