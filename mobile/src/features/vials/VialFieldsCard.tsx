import type { ReactElement } from 'react';
import type { LocalDate } from '@/core/calendar';
import { VIAL_CONTENT_UNITS, type VialContentUnit } from '@/core/vialRemainder';
import { Card } from '@/design/Card';
import { FieldRow } from '@/design/Field';
import { SegmentedControl } from '@/design/SegmentedControl';
import { useToday } from '@/features/common/clock';
import { FormDateField } from '@/features/common/forms/dateFields';
import { FormDecimalField } from '@/features/common/forms/textFields';
import { useField } from '@/features/common/forms/useField';
import { DoseUnitPicker } from '@/features/doses/DoseUnitPicker';
import { useI18n } from '@/i18n/useI18n';
import { VIAL_TYPES, type VialType } from './vialForm';

export function VialFieldsCard(): ReactElement {
  const { t, formatDayDistance } = useI18n();
  const today = useToday();
  const type = useField<VialType>('type');
  const unit = useField<VialContentUnit>('unit');
  const openedOn = useField<LocalDate>('openedOn').value;
  const isPremixed = type.value === 'premixed';

  const unitPicker = (
    <DoseUnitPicker
      accessibilityLabel={t('vials.fields.contentUnit')}
      units={VIAL_CONTENT_UNITS}
      value={unit.value}
      onChange={unit.onChange}
    />
  );

  return (
    <Card>
      <SegmentedControl
        accessibilityLabel={t('vials.type.label')}
        options={VIAL_TYPES.map((value) => ({ value, label: t(`vials.type.${value}`) }))}
        value={type.value}
        onChange={type.onChange}
      />
      <FieldRow>
        <FormDecimalField
          name="amount"
          label={t(isPremixed ? 'vials.fields.strength' : 'vials.fields.content')}
          suffix={unitPicker}
        />
        <FormDecimalField
          name="volumeMl"
          label={t(isPremixed ? 'vials.fields.volume' : 'vials.fields.diluent')}
          suffix={t('common.units.ml')}
        />
      </FieldRow>
      <FormDateField
        name="openedOn"
        label={t('vials.fields.opened')}
        dateStyle="withYear"
        maxDate={today}
        suffix={formatDayDistance(openedOn, today)}
      />
    </Card>
  );
}
