import type { LocalDate } from '@/core/calendar';
import type { Vial } from '@/core/model';
import { getVialContent, type VialRemainder, type VialSize } from '@/core/vialRemainder';
import type { I18n } from '@/i18n/createI18n';

/** Shows a remainder in mg to the microgram. */
export const REMAINDER_DISPLAY_DIGITS = 3;

/** "5 mg in 2 mL" for powder, and "200 mg/mL · 10 mL" for a premixed vial. */
export function formatVialSize({ t, formatAmount, formatNumber }: I18n, vial: Vial): string {
  const { amount, unit } = getVialContent(vial);
  if (vial.diluentMl === null) return formatAmount(amount, unit);
  const volume = formatAmount(vial.diluentMl, 'ml');
  if (!vial.isPremixed)
    return t('vials.size.powder', { content: formatAmount(amount, unit), volume });
  const strength = t('common.valueWithUnit', {
    value: formatNumber(amount / vial.diluentMl),
    unit: t(`vials.unitsPerMl.${unit}`),
  });
  return t('vials.size.premixed', { strength, volume });
}

/** "3.25 mg left", "Empty" or "Remainder unknown". */
export function formatRemainder(
  { t, formatAmount }: I18n,
  vial: VialSize,
  remainder: VialRemainder,
): string {
  if (remainder.type === 'unknown') return t('vials.remainder.unknown');
  if (remainder.amount <= 0) return t('vials.remainder.empty');
  const amount = formatAmount(
    remainder.amount,
    getVialContent(vial).unit,
    REMAINDER_DISPLAY_DIGITS,
  );
  return t('vials.remainder.left', { amount });
}

/** Why a dose in `doseUnit` hides the remainder. */
export function formatUnknownReason(
  { t }: I18n,
  vial: VialSize,
  { doseUnit }: Extract<VialRemainder, { type: 'unknown' }>,
): string {
  if (doseUnit === 'ml') return t('vials.remainder.needsVolume');
  return t('vials.remainder.unitMismatch', {
    doseUnit: t(`common.units.${doseUnit}`),
    vialUnit: t(`common.units.${getVialContent(vial).unit}`),
  });
}

/** The values of a message that names a vial by its opening date and remainder. */
export function describeVial(
  i18n: I18n,
  { vial, remainder }: { vial: Vial; remainder: VialRemainder },
  today: LocalDate,
): { date: string; remainder: string } {
  return {
    date: i18n.formatDate(vial.openedOn, 'short', today),
    remainder: formatRemainder(i18n, vial, remainder),
  };
}
