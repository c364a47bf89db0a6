import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '@/core/calendar';
import { Card } from '@/design/Card';
import { Icon } from '@/design/Icon';
import { SwitchRow } from '@/design/SwitchRow';
import { spacing } from '@/design/tokens';
import { FormDateField } from '@/features/common/forms/dateFields';
import { useField } from '@/features/common/forms/useField';
import { useI18n } from '@/i18n/useI18n';
import { ClearableFields } from './ClearableFields';

interface ScheduleEndCardProps {
  startDate: LocalDate;
  canPause: boolean;
}

export function ScheduleEndCard({ startDate, canPause }: ScheduleEndCardProps): ReactElement {
  const { t } = useI18n();
  const endDate = useField<LocalDate | null>('endDate');
  const isPaused = useField<boolean>('isPaused');
  return (
    <Card>
      <ClearableFields
        clearLabel={t('schedules.fields.clearEndDate')}
        onClear={endDate.value === null ? undefined : () => endDate.onChange(null)}
      >
        <FormDateField
          name="endDate"
          label={t('schedules.fields.endDate')}
          emptyText={t('schedules.fields.noEndDate')}
          dateStyle="shortWithWeekday"
          minDate={startDate}
        />
      </ClearableFields>
      {canPause && (
        <View style={styles.switch}>
          <SwitchRow
            title={t('schedules.fields.pause')}
            subtitle={t('schedules.fields.pauseHint')}
            leading={<Icon icon={Pause} color="accent" />}
            value={isPaused.value}
            onChange={isPaused.onChange}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  switch: { marginVertical: -spacing.sm },
});
