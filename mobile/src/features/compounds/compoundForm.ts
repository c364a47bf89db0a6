import { z } from 'zod/v3';
import {
  COMPOUND_TEMPLATES,
  getDefaultRotationZones,
  TEMPLATE_KEYS,
  type TemplateKey,
} from '@/core/compoundTemplates';
import {
  COMPOUND_CATEGORIES,
  DOSE_UNITS,
  type Compound,
  type CompoundCategory,
} from '@/core/model';
import { SITE_ZONES } from '@/core/siteZones';
import { createNameSchema, createNoteSchema } from '@/features/common/forms/fieldSchemas';
import type { I18n } from '@/i18n/createI18n';

export type CompoundValues = Omit<Compound, 'id' | 'archived' | 'createdAt'>;

export function createCompoundSchema(i18n: I18n): z.ZodType<CompoundValues> {
  return z.object({
    templateKey: z.enum(TEMPLATE_KEYS).nullable(),
    name: createNameSchema(i18n),
    category: z.enum(COMPOUND_CATEGORIES),
    unit: z.enum(DOSE_UNITS),
    rotationZones: z.array(z.enum(SITE_ZONES)),
    notes: createNoteSchema(i18n),
  });
}

/** The values that a template sets, or those of an unnamed compound in `fallbackCategory`. */
export function getTemplateValues(
  { t }: I18n,
  templateKey: TemplateKey | null,
  fallbackCategory: CompoundCategory,
): Omit<CompoundValues, 'notes'> {
  const { category, unit } =
    templateKey === null
      ? { category: fallbackCategory, unit: 'mg' as const }
      : COMPOUND_TEMPLATES[templateKey];
  return {
    templateKey,
    name: templateKey === null ? '' : t(`common.templates.${templateKey}`),
    category,
    unit,
    rotationZones: getDefaultRotationZones(category, unit),
  };
}
