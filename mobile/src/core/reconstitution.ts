import { convertDoseAmount, type DoseAmount } from './doseUnits';
import type { DoseUnit } from './model';
import { removeFloatError } from './rounding';
import { getVialContent, type VialSize } from './vialRemainder';

/** A U-100 syringe holds 1 mL, marked as 100 units. */
export const SYRINGE_UNITS_PER_ML = 100;
/** Results are rounded for display only. */
export const RECONSTITUTION_FRACTION_DIGITS = 2;

/** `null` stands for an empty field. */
export interface ReconstitutionInput {
  contentAmount: number | null;
  contentUnit: DoseUnit;
  diluentMl: number | null;
  doseAmount: number | null;
  doseUnit: DoseUnit;
}

export interface Reconstitution {
  /** In `contentUnit` per mL. */
  concentration: number;
  volumeMl: number;
  /** On a U-100 syringe. */
  syringeUnits: number;
}

export type VolumeExcess = 'vial' | 'syringe';

function isPositive(value: number | null): value is number {
  return value !== null && Number.isFinite(value) && value > 0;
}

/** Unrounded. `null` when an input is not positive, or `doseUnit` does not convert. */
export function calculateReconstitution({
  contentAmount,
  contentUnit,
  diluentMl,
  doseAmount,
  doseUnit,
}: ReconstitutionInput): Reconstitution | null {
  if (!isPositive(contentAmount) || !isPositive(diluentMl) || !isPositive(doseAmount)) return null;
  const concentration = contentAmount / diluentMl;
  const contentPerDose =
    doseUnit === 'ml'
      ? doseAmount * concentration
      : convertDoseAmount({ amount: doseAmount, unit: doseUnit }, contentUnit);
  if (contentPerDose === null) return null;
  const volumeMl = contentPerDose / concentration;
  return { concentration, volumeMl, syringeUnits: volumeMl * SYRINGE_UNITS_PER_ML };
}

export function calculateVialDraw(vial: VialSize, dose: DoseAmount): Reconstitution | null {
  const content = getVialContent(vial);
  return calculateReconstitution({
    contentAmount: content.amount,
    contentUnit: content.unit,
    diluentMl: vial.diluentMl,
    doseAmount: dose.amount,
    doseUnit: dose.unit,
  });
}

/** What the dose's volume does not fit in. The vial takes precedence over the syringe. */
export function findVolumeExcess(
  { volumeMl, syringeUnits }: Reconstitution,
  diluentMl: number,
): VolumeExcess | null {
  if (removeFloatError(volumeMl) > diluentMl) return 'vial';
  return removeFloatError(syringeUnits) > SYRINGE_UNITS_PER_ML ? 'syringe' : null;
}
