import type { LocalDate } from './calendar';
import { convertDoseAmount, type DoseAmount } from './doseUnits';
import type { DoseUnit, Vial } from './model';
import { roundHalfUp } from './rounding';

export const VIAL_CONTENT_UNITS = ['mg', 'iu'] as const;

export type VialContentUnit = (typeof VIAL_CONTENT_UNITS)[number];

export type VialSize = Pick<Vial, 'contentMg' | 'contentIu' | 'diluentMl'>;

export interface VialUsage {
  vial: Vial;
  /** The sum of the vial's taken doses, one entry per unit. */
  doseTotals: DoseAmount[];
}

export type VialRemainder =
  /** In the vial's content unit. `amount` is negative when the logs exceed the content. */
  | { type: 'known'; amount: number }
  /** A dose in `doseUnit` does not convert to the vial's content unit. */
  | { type: 'unknown'; doseUnit: DoseUnit };

interface DefaultVialQuery {
  date: LocalDate;
  /** The dose to draw, or `null` when its amount is not known. */
  dose: DoseAmount | null;
  /** The vial of the compound's previous dose. */
  previousVialId: string | null;
}

/** Subtraction leaves an absolute error, so a remainder is rounded at a fixed position. */
const REMAINDER_FRACTION_DIGITS = 8;

export function getVialContent({ contentMg, contentIu }: VialSize): {
  amount: number;
  unit: VialContentUnit;
} {
  if (contentMg !== null) return { amount: contentMg, unit: 'mg' };
  if (contentIu !== null) return { amount: contentIu, unit: 'iu' };
  throw new TypeError('One of contentMg and contentIu must be set, received null for both');
}

/** A dose in mL converts through the concentration, which needs `diluentMl`. */
export function convertToContentUnit(dose: DoseAmount, vial: VialSize): number | null {
  const content = getVialContent(vial);
  if (dose.unit !== 'ml') return convertDoseAmount(dose, content.unit);
  return vial.diluentMl === null ? null : (dose.amount * content.amount) / vial.diluentMl;
}

export function calculateVialRemainder(
  vial: VialSize,
  doses: readonly DoseAmount[],
): VialRemainder {
  let amount = getVialContent(vial).amount;
  for (const dose of doses) {
    const doseAmount = convertToContentUnit(dose, vial);
    if (doseAmount === null) return { type: 'unknown', doseUnit: dose.unit };
    amount -= doseAmount;
  }
  return { type: 'known', amount: roundHalfUp(amount, REMAINDER_FRACTION_DIGITS) };
}

export function isVialEmpty(remainder: VialRemainder): boolean {
  return remainder.type === 'known' && remainder.amount <= 0;
}

export function isEmptiedByDose({ vial, doseTotals }: VialUsage, dose: DoseAmount): boolean {
  return isVialEmpty(calculateVialRemainder(vial, [...doseTotals, dose]));
}

export function isExceededByDose({ vial, doseTotals }: VialUsage, dose: DoseAmount): boolean {
  const remainder = calculateVialRemainder(vial, [...doseTotals, dose]);
  return remainder.type === 'known' && remainder.amount < 0;
}

/**
 * The vial that Log Dose preselects, among those open on `date`: the previous dose's vial until
 * it no longer holds `dose`, then the most recently opened one.
 */
export function findDefaultVial(
  vialUsages: readonly VialUsage[],
  { date, dose, previousVialId }: DefaultVialQuery,
): Vial | null {
  const openVials = vialUsages
    .filter(({ vial }) => !vial.finished && vial.openedOn <= date)
    .sort((first, second) => second.vial.openedOn.localeCompare(first.vial.openedOn));
  const usableVials = openVials.filter((usage) => dose === null || !isExceededByDose(usage, dose));
  const previousVial = usableVials.find(({ vial }) => vial.id === previousVialId);
  return (previousVial ?? usableVials[0] ?? openVials[0])?.vial ?? null;
}
