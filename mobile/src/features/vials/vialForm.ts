import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import type { LocalDate } from '@/core/calendar';
import { MAX_AMOUNT } from '@/core/limits';
import type { Compound, Vial } from '@/core/model';
import { removeFloatError } from '@/core/rounding';
import { getVialContent, VIAL_CONTENT_UNITS, type VialContentUnit } from '@/core/vialRemainder';
import type { VialEditorData } from '@/db/vialOverview';
import {
  createAmountSchema,
  createOptionalDecimalSchema,
  createPastDateSchema,
  validateAmount,
} from '@/features/common/forms/fieldSchemas';
import type { I18n } from '@/i18n/createI18n';
import { useI18n } from '@/i18n/useI18n';

export const VIAL_TYPES = ['powder', 'premixed'] as const;

export type VialType = (typeof VIAL_TYPES)[number];

export interface VialFields extends Pick<Vial, 'openedOn' | 'finished'> {
  type: VialType;
  /** The content of a powder vial, or the strength per mL of a premixed one. */
  amount: string;
  unit: VialContentUnit;
  volumeMl: string;
}

export type VialValues = Omit<Vial, 'id' | 'compoundId'>;

export function createVialSchema(i18n: I18n): z.ZodType<VialValues, z.ZodTypeDef, VialFields> {
  const { t, formatNumber } = i18n;
  const sharedFields = z.object({
    amount: createAmountSchema(i18n),
    unit: z.enum(VIAL_CONTENT_UNITS),
    openedOn: createPastDateSchema(i18n),
    finished: z.boolean(),
  });
  const optionalVolume = createOptionalDecimalSchema(i18n, (value) => validateAmount(i18n, value));
  return z
    .discriminatedUnion('type', [
      sharedFields.extend({ type: z.literal('powder'), volumeMl: optionalVolume }),
      sharedFields.extend({ type: z.literal('premixed'), volumeMl: createAmountSchema(i18n) }),
    ])
    .refine((fields) => calculateContent(fields) <= MAX_AMOUNT, {
      path: ['amount'],
      message: t('vials.fields.contentTooLarge', { max: formatNumber(MAX_AMOUNT) }),
    })
    .transform((fields) => ({
      contentMg: fields.unit === 'mg' ? calculateContent(fields) : null,
      contentIu: fields.unit === 'iu' ? calculateContent(fields) : null,
      diluentMl: fields.volumeMl,
      isPremixed: fields.type === 'premixed',
      openedOn: fields.openedOn,
      finished: fields.finished,
    }));
}

function calculateContent(fields: { type: VialType; amount: number; volumeMl: number | null }) {
  const { type, amount, volumeMl } = fields;
  return type === 'premixed' && volumeMl !== null ? removeFloatError(amount * volumeMl) : amount;
}

/** A new vial starts with the size of the compound's previous one. */
export function getInitialFields(
  i18n: I18n,
  { compound, vial, previousVial }: VialEditorData,
  today: LocalDate,
): VialFields {
  const sizeSource = vial ?? previousVial;
  return {
    ...(sizeSource ? getSizeFields(i18n, sizeSource) : getEmptySizeFields(compound)),
    openedOn: vial?.openedOn ?? today,
    finished: vial?.finished ?? false,
  };
}

type SizeFields = Omit<VialFields, 'openedOn' | 'finished'>;

function getSizeFields({ formatInput }: I18n, vial: Vial): SizeFields {
  const { amount, unit } = getVialContent(vial);
  const { isPremixed, diluentMl } = vial;
  return {
    type: isPremixed ? 'premixed' : 'powder',
    amount: formatInput(isPremixed && diluentMl !== null ? amount / diluentMl : amount),
    unit,
    volumeMl: diluentMl === null ? '' : formatInput(diluentMl),
  };
}

function getEmptySizeFields({ category, unit }: Compound): SizeFields {
  const isHormoneSolution = (category === 'trt' || category === 'hrt') && unit !== 'iu';
  return {
    type: isHormoneSolution ? 'premixed' : 'powder',
    amount: '',
    unit: unit === 'iu' ? 'iu' : 'mg',
    volumeMl: '',
  };
}

/** The vial in the enclosing form, or `null` while a field is not valid. */
export function useEnteredVial(): VialValues | null {
  const { control } = useFormContext<VialFields>();
  return createVialSchema(useI18n()).safeParse(useWatch({ control })).data ?? null;
}
