import type { ReactElement } from 'react';
import type { LocalDate } from '@/core/calendar';
import type { TrackingStart } from '@/db/scheduleWrites';
import { Button } from '@/design/Button';
import { Sheet } from '@/design/Sheet';
import { Text } from '@/design/Text';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';

interface PastDosesSheetProps {
  isVisible: boolean;
  startDate: LocalDate;
  onAnswer: (trackingStart: TrackingStart) => void;
  onClose: () => void;
}

/** Asks what to do with a new schedule's occurrences before today. */
export function PastDosesSheet({
  startDate,
  onAnswer,
  ...sheet
}: PastDosesSheetProps): ReactElement {
  const { t, formatDate } = useI18n();
  const today = useToday();
  const footer = (
    <>
      <Button label={t('schedules.pastDoses.trackFromToday')} onPress={() => onAnswer('today')} />
      <Button
        label={t('schedules.pastDoses.countAsOverdue')}
        variant="secondary"
        onPress={() => onAnswer('startDate')}
      />
    </>
  );
  return (
    <Sheet {...sheet} title={t('schedules.pastDoses.title')} footer={footer}>
      <Text color="secondaryText">
        {t('schedules.pastDoses.message', { date: formatDate(startDate, 'long', today) })}
      </Text>
    </Sheet>
  );
}
