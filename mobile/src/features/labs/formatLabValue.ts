import type { LabResult } from '@/core/model';
import type { I18n } from '@/i18n/createI18n';

/** "650 ng/dL", or the number alone for a result without a unit, such as a ratio. */
export function formatLabValue(
  { t, formatNumber }: I18n,
  { value, unit }: Pick<LabResult, 'value' | 'unit'>,
): string {
  return t('common.valueWithUnit', { value: formatNumber(value), unit }).trim();
}
