import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { DoseUnit } from '@/core/model';
import { getDefaultStepDate, type TitrationStage } from '@/core/titration';
import { TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { FieldRow } from '@/design/Field';
import { CardHeading } from '@/design/Heading';
import { Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { useToday } from '@/features/common/clock';
import { FormDateField } from '@/features/common/forms/dateFields';
import { FormDecimalField } from '@/features/common/forms/textFields';
import { useI18n } from '@/i18n/useI18n';
import { ClearableFields } from './ClearableFields';
import type { ScheduleInput } from './scheduleForm';
import { TitrationRamp } from './TitrationRamp';

interface TitrationCardProps {
  input: Pick<ScheduleInput, 'startDate' | 'steps'>;
  stages: TitrationStage[];
  unit: DoseUnit;
}

export function TitrationCard({ input, stages, unit }: TitrationCardProps): ReactElement {
  const { t } = useI18n();
  const today = useToday();
  const { fields, append, remove } = useFieldArray<ScheduleInput, 'steps'>({ name: 'steps' });
  const { errors } = useFormState<ScheduleInput>();
  const [isEditing, setIsEditing] = useState(false);
  const showsFields = isEditing || errors.steps !== undefined;

  function addStep(): void {
    setIsEditing(true);
    append(
      { fromDate: getDefaultStepDate(input.startDate, input.steps, today), amount: '' },
      { focusName: `steps.${fields.length}.amount` },
    );
  }

  return (
    <Card>
      <CardHeading title={t('schedules.titration.title')}>
        <Row gap="lg" justify="flex-end" wrap style={styles.actions}>
          {fields.length > 0 && !showsFields && (
            <TextButton
              icon={Pencil}
              label={t('common.edit')}
              accessibilityLabel={t('schedules.titration.edit')}
              onPress={() => setIsEditing(true)}
            />
          )}
          <TextButton icon={Plus} label={t('schedules.titration.add')} onPress={addStep} />
        </Row>
      </CardHeading>
      {fields.length === 0 && (
        <Text variant="caption" color="secondaryText">
          {t('schedules.titration.hint')}
        </Text>
      )}
      {fields.length > 0 && stages.length > 0 && <TitrationRamp stages={stages} unit={unit} />}
      {showsFields &&
        fields.map((field, index) => (
          <ClearableFields
            key={field.id}
            clearLabel={t('schedules.titration.remove', { number: index + 1 })}
            onClear={() => remove(index)}
          >
            <FieldRow>
              <FormDateField
                name={`steps.${index}.fromDate`}
                label={t('schedules.titration.stepDate', { number: index + 1 })}
                minDate={input.startDate}
              />
              <FormDecimalField
                name={`steps.${index}.amount`}
                label={t('schedules.titration.stepAmount', { number: index + 1 })}
                suffix={t(`common.units.${unit}`)}
              />
            </FieldRow>
          </ClearableFields>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexShrink: 1 },
});
