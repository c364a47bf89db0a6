import type { DoseUnit } from './model';
import { removeFloatError } from './rounding';

export interface DoseAmount {
  amount: number;
  unit: DoseUnit;
}

const MICROGRAMS_PER_UNIT: Partial<Record<DoseUnit, number>> = { mg: 1_000, mcg: 1 };

/** Only mg and mcg convert. Returns `null` for any other pair of different units. */
export function convertDoseAmount({ amount, unit }: DoseAmount, toUnit: DoseUnit): number | null {
  if (unit === toUnit) return amount;
  const fromScale = MICROGRAMS_PER_UNIT[unit];
  const toScale = MICROGRAMS_PER_UNIT[toUnit];
  if (fromScale === undefined || toScale === undefined) return null;
  return removeFloatError((amount * fromScale) / toScale);
}

/** Returns `dose` divided by `reference`, or `null` when their units do not convert. */
export function calculateDoseRatio(dose: DoseAmount, reference: DoseAmount): number | null {
  const amount = convertDoseAmount(dose, reference.unit);
  return amount === null ? null : removeFloatError(amount / reference.amount);
}
