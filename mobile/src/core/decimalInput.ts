export type DecimalSeparator = '.' | ',';
export type DecimalInputError = 'empty' | 'invalid' | 'ambiguous';
export type DecimalInputResult = { value: number } | { error: DecimalInputError };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_THOUSAND_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Maps full-width digits and marks to ASCII. NFKC would also turn `²` and `①` into digits. */
function normalizeInput(text: string): string {
  return text
    .replace(/[０-９．，]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .trim();
}

/**
 * Reads a non-negative number with `.` or `,` as the decimal mark. `decimalSeparator` is always
 * decimal; the other mark is ambiguous where it could be a thousands separator, as in `5,000`.
 */
export function parseDecimalInput(
  text: string,
  decimalSeparator: DecimalSeparator,
): DecimalInputResult {
  const input = normalizeInput(text);
  if (input === '') return { error: 'empty' };
  if (!DECIMAL_PATTERN.test(input)) return { error: 'invalid' };
  if (GROUPED_THOUSAND_PATTERN.test(input) && !input.includes(decimalSeparator)) {
    return { error: 'ambiguous' };
  }
  const value = Number(input.replace(',', '.'));
  return Number.isFinite(value) ? { value } : { error: 'invalid' };
}

/** The two values that an ambiguous `text` can mean: `5,000` gives 5 and 5000. */
export function listAmbiguousReadings(text: string): [number, number] {
  const input = normalizeInput(text);
  return [Number(input.replace(',', '.')), Number(input.replace(/[.,]/, ''))];
}
