import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { listMarkerUnits } from '@/core/labMarkers';
import { DropdownField } from '@/design/Dropdown';
import { FieldRow } from '@/design/Field';
import { FormDecimalField, FormTextField } from '@/features/common/forms/textFields';
import { useField } from '@/features/common/forms/useField';
import { useI18n } from '@/i18n/useI18n';
import type { LabFields } from './labForm';

const OTHER_UNIT = 'other';

/** The form's `value` and `unit`. A marker chosen from the list offers its units and "Other". */
export function LabValueFields(): ReactElement {
  const { t } = useI18n();
  const [marker, isMarkerTyped] = useWatch<LabFields, ['marker', 'isMarkerTyped']>({
    name: ['marker', 'isMarkerTyped'],
  });
  const { value: unit, onChange: setUnit } = useField<string>('unit');
  const { value: isUnitTyped, onChange: setIsUnitTyped } = useField<boolean>('isUnitTyped');
  const listedUnits = isMarkerTyped ? [] : listMarkerUnits(marker);
  const hasUnitList = listedUnits.length > 0;

  function selectUnit(option: string): void {
    setIsUnitTyped(option === OTHER_UNIT);
    setUnit(option === OTHER_UNIT ? '' : option);
  }

  function renderUnitTextField(label: string): ReactElement {
    return <FormTextField name="unit" label={label} autoCapitalize="none" autoCorrect={false} />;
  }

  return (
    <>
      <FieldRow>
        <FormDecimalField name="value" label={t('labs.editor.value')} />
        {hasUnitList ? (
          <DropdownField
            label={t('labs.editor.unit')}
            options={[
              ...listedUnits.map((listedUnit) => ({ value: listedUnit, label: listedUnit })),
              { value: OTHER_UNIT, label: t('labs.editor.otherUnit') },
            ]}
            value={isUnitTyped ? OTHER_UNIT : unit}
            onChange={selectUnit}
          />
        ) : (
          renderUnitTextField(t('labs.editor.unit'))
        )}
      </FieldRow>
      {hasUnitList && isUnitTyped && renderUnitTextField(t('labs.editor.typedUnit'))}
    </>
  );
}
