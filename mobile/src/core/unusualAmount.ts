import { calculateDoseRatio, type DoseAmount } from './doseUnits';
import { removeFloatError } from './rounding';

const UNUSUAL_FACTOR = 5;

export interface AmountReferences {
  scheduled: DoseAmount | null;
  previous: DoseAmount | null;
}

export interface UnusualAmount {
  referenceType: keyof AmountReferences;
  reference: DoseAmount;
  direction: 'larger' | 'smaller';
  /** The larger amount divided by the smaller one. */
  factor: number;
}

/** Finds a reference that `dose` differs from by a factor of 5 or more, the scheduled one first. */
export function findUnusualAmount(
  dose: DoseAmount,
  references: AmountReferences,
): UnusualAmount | null {
  for (const referenceType of ['scheduled', 'previous'] as const) {
    const reference = references[referenceType];
    const ratio = reference && calculateDoseRatio(dose, reference);
    if (reference === null || ratio === null) continue;
    const factor = ratio >= 1 ? ratio : removeFloatError(1 / ratio);
    if (factor >= UNUSUAL_FACTOR) {
      return { referenceType, reference, direction: ratio >= 1 ? 'larger' : 'smaller', factor };
    }
  }
  return null;
}
