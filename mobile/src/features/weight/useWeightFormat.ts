import type { WeightUnit } from '@/core/model';
import { calculateWeightChange, toDisplayWeight } from '@/core/weightUnits';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';

export interface WeightFormat {
  /** The setting, or else the unit of the device's region. */
  unit: WeightUnit;
  /** "kg" */
  unitLabel: string;
  /** "86.4" */
  formatWeightValue(kg: number): string;
  /** "86.4 kg" */
  formatWeight(kg: number): string;
  /** "−0.3" */
  formatWeightChangeValue(previousKg: number, kg: number): string;
  /** "−0.3 kg" */
  formatWeightChange(previousKg: number, kg: number): string;
}

export function useWeightFormat(): WeightFormat {
  const { t, formatAmount, formatChange, formatNumber, regionWeightUnit } = useI18n();
  const unit = useSettings().weightUnit ?? regionWeightUnit;
  const unitLabel = t(`common.units.${unit}`);

  function formatWeightChangeValue(previousKg: number, kg: number): string {
    return formatChange(calculateWeightChange(previousKg, kg, unit));
  }

  return {
    unit,
    unitLabel,
    formatWeightValue: (kg) => formatNumber(toDisplayWeight(kg, unit)),
    formatWeight: (kg) => formatAmount(toDisplayWeight(kg, unit), unit),
    formatWeightChangeValue,
    formatWeightChange: (previousKg, kg) =>
      t('common.valueWithUnit', {
        value: formatWeightChangeValue(previousKg, kg),
        unit: unitLabel,
      }),
  };
}
