import type { ReactElement } from 'react';
import { WEIGHT_UNITS, type WeightUnit } from '@/core/model';
import type { ChoiceProps } from '@/design/Option';
import { SegmentedControl } from '@/design/SegmentedControl';
import { useI18n } from '@/i18n/useI18n';

export function WeightUnitControl(
  props: Pick<ChoiceProps<WeightUnit>, 'value' | 'onChange'>,
): ReactElement {
  const { t } = useI18n();
  const options = WEIGHT_UNITS.map((unit) => ({ value: unit, label: t(`common.units.${unit}`) }));
  return <SegmentedControl accessibilityLabel={t('weight.unit')} options={options} {...props} />;
}
