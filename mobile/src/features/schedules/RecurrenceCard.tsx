import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCHEDULE_TYPES, type DoseUnit, type ScheduleType } from '@/core/model';
import { Card } from '@/design/Card';
import { FieldRow } from '@/design/Field';
import { Icon } from '@/design/Icon';
import { SegmentedControl } from '@/design/SegmentedControl';
import { SwitchRow } from '@/design/SwitchRow';
import { spacing } from '@/design/tokens';
import { useI18n } from '@/i18n/useI18n';
import { FormDateField, FormTimeField } from '../common/forms/dateFields';
import { FormDecimalField, FormTextField } from '../common/forms/textFields';
import { useField } from '../common/forms/useField';
import { WeekdayPicker } from './WeekdayPicker';

interface RecurrenceCardProps {
  unit: DoseUnit;
  hasSteps: boolean;
  /** A date with its year needs a row of its own. Changing this closes the field's open picker. */
  showsStartYear: boolean;
  onRemindersEnabled: () => void;
}

export function RecurrenceCard({
  unit,
  hasSteps,
  showsStartYear,
  onRemindersEnabled,
}: RecurrenceCardProps): ReactElement {
  const { t } = useI18n();
  const type = useField<ScheduleType>('type');
  const remindersOn = useField<boolean>('remindersOn');

  function changeReminders(isOn: boolean): void {
    remindersOn.onChange(isOn);
    if (isOn) onRemindersEnabled();
  }

  const amountField = (
    <FormDecimalField
      key="amount"
      name="amount"
      label={t(hasSteps ? 'schedules.fields.startingAmount' : 'schedules.fields.amount')}
      suffix={t(`common.units.${unit}`)}
    />
  );
  const timeField = (
    <FormTimeField key="time" name="timeOfDay" label={t('schedules.fields.time')} />
  );
  const startField = (
    <FormDateField key="start" name="startDate" label={t('schedules.fields.startDate')} />
  );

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
      <FieldRow>
        {showsStartYear ? [amountField, timeField] : [amountField, timeField, startField]}
      </FieldRow>
      {showsStartYear && startField}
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
  switch: { marginVertical: -spacing.md },
});
