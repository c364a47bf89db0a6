import type { ReactElement } from 'react';
import type { DoseUnit } from '@/core/model';
import { SuffixDropdown } from '@/design/Dropdown';
import type { ChoiceProps } from '@/design/Option';
import { useI18n } from '@/i18n/useI18n';

interface DoseUnitPickerProps<Unit extends DoseUnit> extends Omit<ChoiceProps<Unit>, 'options'> {
  units: readonly Unit[];
}

/** The `suffix` of an amount field. */
export function DoseUnitPicker<Unit extends DoseUnit>({
  units,
  ...choice
}: DoseUnitPickerProps<Unit>): ReactElement {
  const { t } = useI18n();
  const formatUnit = (unit: DoseUnit) => t(`common.units.${unit}`);
  const options = units.map((value) => ({ value, label: formatUnit(value) }));
  return <SuffixDropdown options={options} {...choice} />;
}
