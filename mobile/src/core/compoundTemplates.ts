import type { CompoundCategory, DoseUnit } from './model';
import type { SiteZone } from './siteZones';

/** A template never holds a dose. Its display name is in the catalogs, under the same key. */
export const COMPOUND_TEMPLATES = {
  tirzepatide: { category: 'glp1', unit: 'mg' },
  semaglutide: { category: 'glp1', unit: 'mg' },
  retatrutide: { category: 'glp1', unit: 'mg' },
  testosteroneCypionate: { category: 'trt', unit: 'mg' },
  hcg: { category: 'trt', unit: 'iu' },
  estradiol: { category: 'hrt', unit: 'mg' },
  progesterone: { category: 'hrt', unit: 'mg' },
  bpc157: { category: 'peptide', unit: 'mcg' },
  ipamorelin: { category: 'peptide', unit: 'mcg' },
  cjc1295: { category: 'peptide', unit: 'mcg' },
  sermorelin: { category: 'peptide', unit: 'mcg' },
  ghkCu: { category: 'peptide', unit: 'mg' },
  tb500: { category: 'peptide', unit: 'mg' },
} as const satisfies Record<string, { category: CompoundCategory; unit: DoseUnit }>;

export type TemplateKey = keyof typeof COMPOUND_TEMPLATES;

export const TEMPLATE_KEYS = Object.keys(COMPOUND_TEMPLATES) as [TemplateKey, ...TemplateKey[]];

export const TEMPLATE_CATEGORIES = ['glp1', 'trt', 'hrt', 'peptide'] as const;

export type TemplateCategory = (typeof TEMPLATE_CATEGORIES)[number];

const SUBCUTANEOUS_ZONES: SiteZone[] = [
  'leftAbdomen',
  'rightAbdomen',
  'leftLowerAbdomen',
  'rightLowerAbdomen',
  'leftThigh',
  'rightThigh',
  'leftUpperArm',
  'rightUpperArm',
];

const INTRAMUSCULAR_ZONES: SiteZone[] = [
  'leftGlute',
  'rightGlute',
  'leftHip',
  'rightHip',
  'leftThigh',
  'rightThigh',
  'leftDeltoid',
  'rightDeltoid',
];

export function getDefaultRotationZones(category: CompoundCategory, unit: DoseUnit): SiteZone[] {
  if (category === 'hrt') return [];
  return category === 'trt' && unit !== 'iu' ? INTRAMUSCULAR_ZONES : SUBCUTANEOUS_ZONES;
}
