import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SCHEDULE_TYPES, type DoseUnit, type ScheduleType } from '@/core/model';
import { Card } from '@/design/Card';
import { Icon } from '@/design/Icon';
import { Row } from '@/design/Layout';
import { SegmentedControl } from '@/design/SegmentedControl';
import { SwitchRow } from '@/design/SwitchRow';
import { spacing } from '@/design/tokens';
import { FormDateField, FormTimeField } from '@/features/common/forms/dateFields';
import { FormDecimalField, FormTextField } from '@/features/common/forms/textFields';
import { useField } from '@/features/common/forms/useField';
import { useI18n } from '@/i18n/useI18n';
import { WeekdayPicker } from './WeekdayPicker';

interface RecurrenceCardProps {
  unit: DoseUnit;
  hasSteps: boolean;
  onRemindersEnabled: () => void;
}

const MIN_FIELD_WIDTH = 102;

export function RecurrenceCard({
  unit,
  hasSteps,
  onRemindersEnabled,
}: RecurrenceCardProps): ReactElement {
  const { t } = useI18n();
  const fieldWidth = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const type = useField<ScheduleType>('type');
  const remindersOn = useField<boolean>('remindersOn');

  function changeReminders(isOn: boolean): void {
    remindersOn.onChange(isOn);
    if (isOn) onRemindersEnabled();
  }

  return (
    <Card>
      <SegmentedControl
        accessibilityLabel={t('schedules.fields.type')}
        options={SCHEDULE_TYPES.map((value) => ({ value, label: t(`schedules.types.${value}`) }))}
        value={type.value}
        onChange={type.onChange}
      />
      {type.value === 'weekly' && <WeekdayPicker name="weekdays" />}
      {type.value === 'everyN' && (
        <FormTextField
          name="intervalDays"
          label={t('schedules.fields.intervalDays')}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      {/* A start date that needs more than its third moves to a line of its own. */}
      <Row gap="sm" align="flex-start" wrap>
        <View style={[styles.field, { flexBasis: fieldWidth }]}>
          <FormDecimalField
            name="amount"
            label={t(hasSteps ? 'schedules.fields.startingAmount' : 'schedules.fields.amount')}
            suffix={t(`common.units.${unit}`)}
          />
        </View>
        <View style={[styles.field, { minWidth: fieldWidth }]}>
          <FormTimeField name="timeOfDay" label={t('schedules.fields.time')} />
        </View>
        <View style={[styles.field, { minWidth: fieldWidth }]}>
          <FormDateField name="startDate" label={t('schedules.fields.startDate')} />
        </View>
      </Row>
      <View style={styles.switch}>
        <SwitchRow
          title={t('schedules.fields.reminders')}
          leading={<Icon icon={Bell} color="accent" />}
          value={remindersOn.value}
          onChange={changeReminders}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: '100%' },
  switch: { marginVertical: -spacing.md },
});
