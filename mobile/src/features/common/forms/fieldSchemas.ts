import { z } from 'zod/v3';
import { toLocalDate } from '@/core/calendar';
import { parseDecimalInput } from '@/core/decimalInput';
import { MAX_AMOUNT, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/core/limits';
import type { I18n } from '@/i18n/createI18n';

/** Takes a field's text and gives `Output`. Its messages are in the user's language. */
type TextSchema<Output> = z.ZodType<Output, z.ZodTypeDef, string>;

/** Returns the message for a number that is not allowed, or `null`. */
type ValidateNumber = (value: number) => string | null;

/** A number as people type it, or `null` for an empty field. */
export function createOptionalDecimalSchema(
  { t, formatInput, decimalSeparator }: I18n,
  validate: ValidateNumber,
): TextSchema<number | null> {
  return z.string().transform((text, context) => {
    const result = parseDecimalInput(text, decimalSeparator);
    if ('value' in result) {
      const message = validate(result.value);
      return message === null ? result.value : rejectField(context, message);
    }
    if (result.error === 'empty') return null;
    return rejectField(
      context,
      result.error === 'ambiguous'
        ? t('common.validation.numberAmbiguous')
        : t('common.validation.numberInvalid', { example: formatInput(1.5) }),
    );
  });
}

export function createDecimalSchema(i18n: I18n, validate: ValidateNumber): TextSchema<number> {
  return createOptionalDecimalSchema(i18n, validate).transform(
    (value, context) => value ?? rejectField(context, i18n.t('common.validation.numberRequired')),
  );
}

/** From 0 to `MAX_AMOUNT`. */
export function validateMagnitude({ t, formatNumber }: I18n, value: number): string | null {
  return value > MAX_AMOUNT
    ? t('common.validation.numberTooLarge', { max: formatNumber(MAX_AMOUNT) })
    : null;
}

/** Above 0, up to `MAX_AMOUNT`. */
export function validateAmount(i18n: I18n, value: number): string | null {
  return value > 0 ? validateMagnitude(i18n, value) : i18n.t('common.validation.numberNotPositive');
}

export function createAmountSchema(i18n: I18n): TextSchema<number> {
  return createDecimalSchema(i18n, (value) => validateAmount(i18n, value));
}

export function createTextSchema({ t, formatNumber }: I18n, maxLength: number): z.ZodString {
  const message = t('common.validation.textTooLong', { max: formatNumber(maxLength) });
  return z.string().trim().max(maxLength, message);
}

export function createNameSchema(i18n: I18n): z.ZodString {
  return createTextSchema(i18n, MAX_NAME_LENGTH).min(1, i18n.t('common.validation.required'));
}

export function createNoteSchema(i18n: I18n): z.ZodString {
  return createTextSchema(i18n, MAX_NOTE_LENGTH);
}

/** A `LocalDate` up to today. */
export function createPastDateSchema({ t }: I18n): TextSchema<string> {
  return z
    .string()
    .refine((date) => date <= toLocalDate(new Date()), t('common.validation.futureDate'));
}

/** A `RecordedDateTime` up to now. */
export function createPastDateTimeSchema({ t }: I18n): TextSchema<string> {
  return z
    .string()
    .refine((dateTime) => new Date(dateTime) <= new Date(), t('common.validation.futureDate'));
}

/** A fatal issue keeps the form's cross-field checks from running on a missing value. */
function rejectField(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message, fatal: true });
  return z.NEVER;
}
