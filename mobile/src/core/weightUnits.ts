import { WEIGHT_KG_RANGE } from './limits';
import type { WeightUnit } from './model';
import { removeFloatError, roundHalfUp } from './rounding';

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

/** The most fraction digits that a typed weight may have. */
export const MAX_WEIGHT_FRACTION_DIGITS = 3;

export function convertToKg(value: number, unit: WeightUnit): number {
  return value * KG_PER_UNIT[unit];
}

export function convertFromKg(kg: number, unit: WeightUnit): number {
  return removeFloatError(kg / KG_PER_UNIT[unit]);
}

export function hasWeightPrecision(value: number): boolean {
  return roundHalfUp(value, MAX_WEIGHT_FRACTION_DIGITS) === value;
}

/** A weight that was typed in `unit` is returned as typed; any other is rounded to a tenth. */
export function toDisplayWeight(kg: number, unit: WeightUnit): number {
  const value = convertFromKg(kg, unit);
  return hasWeightPrecision(value) ? value : roundHalfUp(value, 1);
}

/** Subtracts the displayed values, so that a change agrees with the weights shown beside it. */
export function calculateWeightChange(previousKg: number, kg: number, unit: WeightUnit): number {
  const change = toDisplayWeight(kg, unit) - toDisplayWeight(previousKg, unit);
  return roundHalfUp(change, MAX_WEIGHT_FRACTION_DIGITS);
}

export function isWeightInRange(kg: number): boolean {
  return kg >= WEIGHT_KG_RANGE.min && kg <= WEIGHT_KG_RANGE.max;
}

/** The limits in `unit`, rounded inward to a tenth so that both are accepted. */
export function getWeightLimits(unit: WeightUnit): { min: number; max: number } {
  return {
    min: Math.ceil(convertFromKg(WEIGHT_KG_RANGE.min, unit) * 10) / 10,
    max: Math.floor(convertFromKg(WEIGHT_KG_RANGE.max, unit) * 10) / 10,
  };
}
