import type { DecimalSeparator } from '@/core/decimalInput';
import type { DoseUnit, WeightUnit } from '@/core/model';
import { removeFloatError, roundHalfUp } from '@/core/rounding';
import type { Translate } from './catalogTypes';

export interface NumberFormatter {
  /** Rounds half up and drops trailing zeros. */
  formatNumber(value: number, maxFractionDigits?: number): string;
  /** Keeps trailing zeros. A positive value that rounds to zero shows as "<0.01". */
  formatFixed(value: number, fractionDigits: number): string;
  /** With a plus or minus sign, unless it rounds to zero. */
  formatChange(value: number, maxFractionDigits?: number): string;
  /** For prefilling a field: unrounded, ungrouped, with the device's decimal mark. */
  formatInput(value: number): string;
  /** "2.5 mg" */
  formatAmount(value: number, unit: DoseUnit | WeightUnit, maxFractionDigits?: number): string;
}

/** Enough to show any amount as it was typed. */
const DEFAULT_FRACTION_DIGITS = 6;

export function createNumberFormatter(
  t: Translate,
  localeTag: string,
  decimalSeparator: DecimalSeparator,
): NumberFormatter {
  // Constructing an Intl formatter is slow on Hermes.
  const formats = new Map<string, Intl.NumberFormat>();

  function formatDigits(value: number, minDigits: number, maxDigits: number): string {
    const key = `${minDigits}-${maxDigits}`;
    const format =
      formats.get(key) ??
      new Intl.NumberFormat(localeTag, {
        numberingSystem: 'latn',
        minimumFractionDigits: minDigits,
        maximumFractionDigits: maxDigits,
      });
    formats.set(key, format);
    return format.format(roundHalfUp(value, maxDigits));
  }

  function formatNumber(value: number, maxFractionDigits = DEFAULT_FRACTION_DIGITS): string {
    return formatDigits(value, 0, maxFractionDigits);
  }

  return {
    formatNumber,
    formatFixed: (value, digits) =>
      value > 0 && roundHalfUp(value, digits) === 0
        ? `<${formatDigits(10 ** -digits, digits, digits)}`
        : formatDigits(value, digits, digits),
    formatChange: (value, maxFractionDigits = DEFAULT_FRACTION_DIGITS) => {
      const magnitude = formatNumber(Math.abs(value), maxFractionDigits);
      if (roundHalfUp(value, maxFractionDigits) === 0) return magnitude;
      return `${value > 0 ? '+' : '−'}${magnitude}`;
    },
    formatInput: (value) => {
      const text = String(removeFloatError(value));
      // Below 1e-6, `String` uses an exponent, which the number parser rejects.
      return (text.includes('e') ? value.toFixed(20).replace(/0+$/, '') : text).replace(
        '.',
        decimalSeparator,
      );
    },
    formatAmount: (value, unit, maxFractionDigits) =>
      t('common.valueWithUnit', {
        value: formatNumber(value, maxFractionDigits),
        unit: t(`common.units.${unit}`),
      }),
  };
}
