import { z } from 'zod/v3';
import type { RecordedDateTime } from '@/core/calendar';
import { WEIGHT_UNITS, type WeightUnit } from '@/core/model';
import {
  convertToKg,
  getWeightLimits,
  hasWeightPrecision,
  isWeightInRange,
  MAX_WEIGHT_FRACTION_DIGITS,
} from '@/core/weightUnits';
import {
  createDecimalSchema,
  createPastDateTimeSchema,
} from '@/features/common/forms/fieldSchemas';
import type { I18n } from '@/i18n/createI18n';

export interface WeightValues {
  /** In `unit`. */
  weight: number;
  unit: WeightUnit;
  measuredAt: RecordedDateTime;
}

export type WeightFields = Omit<WeightValues, 'weight'> & { weight: string };

export function createWeightSchema(
  i18n: I18n,
): z.ZodType<WeightValues, z.ZodTypeDef, WeightFields> {
  const { t, formatAmount, formatNumber } = i18n;
  return z
    .object({
      weight: createDecimalSchema(i18n, (weight) =>
        hasWeightPrecision(weight)
          ? null
          : t('weight.editor.tooPrecise', { max: MAX_WEIGHT_FRACTION_DIGITS }),
      ),
      unit: z.enum(WEIGHT_UNITS),
      measuredAt: createPastDateTimeSchema(i18n),
    })
    .refine(
      ({ weight, unit }) => isWeightInRange(convertToKg(weight, unit)),
      ({ unit }) => {
        const { min, max } = getWeightLimits(unit);
        const limits = { min: formatNumber(min), max: formatAmount(max, unit) };
        return { path: ['weight'], message: t('weight.editor.outOfRange', limits) };
      },
    );
}
