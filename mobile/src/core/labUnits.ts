import {
  findMarkerKey,
  listMarkerUnits,
  type LAB_MARKER_UNITS,
  type LabMarkerKey,
} from './labMarkers';
import type { LabResult } from './model';
import { removeFloatError } from './rounding';

export type LabMeasurement = Pick<LabResult, 'marker' | 'value' | 'unit'>;

/** `valueInUnit = (conventionalValue - offset) * factor` */
interface UnitScale {
  factor: number;
  offset?: number;
}

const IDENTITY: UnitScale = { factor: 1 };
const GONADOTROPIN_SCALES = { 'mIU/mL': IDENTITY, 'IU/L': IDENTITY };
const CHOLESTEROL_SCALES = { 'mg/dL': IDENTITY, 'mmol/L': { factor: 0.02586 } };
const ENZYME_SCALES = { 'U/L': IDENTITY, 'µkat/L': { factor: 1 / 60 } };

/** docs/weight-and-labs.md gives the basis of each factor. */
const UNIT_SCALES: {
  [Key in LabMarkerKey]: Record<(typeof LAB_MARKER_UNITS)[Key][number], UnitScale>;
} = {
  totalTestosterone: {
    'ng/dL': IDENTITY,
    'nmol/L': { factor: 0.03467 },
    'ng/mL': { factor: 0.01 },
  },
  freeTestosterone: {
    'pg/mL': IDENTITY,
    'pmol/L': { factor: 3.467 },
    'ng/dL': { factor: 0.1 },
    'nmol/L': { factor: 0.003467 },
  },
  estradiol: { 'pg/mL': IDENTITY, 'pmol/L': { factor: 3.671 } },
  progesterone: { 'ng/mL': IDENTITY, 'nmol/L': { factor: 3.18 } },
  shbg: { 'nmol/L': IDENTITY },
  lh: GONADOTROPIN_SCALES,
  fsh: GONADOTROPIN_SCALES,
  prolactin: { 'ng/mL': IDENTITY, 'µg/L': IDENTITY, 'mIU/L': { factor: 21.2 } },
  psa: { 'ng/mL': IDENTITY, 'µg/L': IDENTITY },
  hematocrit: { '%': IDENTITY, 'L/L': { factor: 0.01 } },
  hemoglobin: { 'g/dL': IDENTITY, 'g/L': { factor: 10 }, 'mmol/L': { factor: 0.6206 } },
  hba1c: { '%': IDENTITY, 'mmol/mol': { factor: 10.929, offset: 2.15 } },
  glucose: { 'mg/dL': IDENTITY, 'mmol/L': { factor: 0.05551 } },
  insulin: { 'µIU/mL': IDENTITY, 'pmol/L': { factor: 6 } },
  igf1: { 'ng/mL': IDENTITY, 'nmol/L': { factor: 0.1307 } },
  tsh: { 'µIU/mL': IDENTITY, 'mIU/L': IDENTITY },
  totalCholesterol: CHOLESTEROL_SCALES,
  ldl: CHOLESTEROL_SCALES,
  hdl: CHOLESTEROL_SCALES,
  triglycerides: { 'mg/dL': IDENTITY, 'mmol/L': { factor: 0.01129 } },
  alt: ENZYME_SCALES,
  ast: ENZYME_SCALES,
  creatinine: { 'mg/dL': IDENTITY, 'µmol/L': { factor: 88.4 } },
};

/** Ignores case and spaces. The micro sign, Greek mu, `u` and `mc` are equal, as are IU and U. */
function normalizeUnit(unit: string): string {
  return unit
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[\u00b5\u03bc]|^mc/g, 'u')
    .replace('iu', 'u');
}

export function isSameLabUnit(firstUnit: string, secondUnit: string): boolean {
  return firstUnit === secondUnit || normalizeUnit(firstUnit) === normalizeUnit(secondUnit);
}

/** The listed spelling of `unit`, or `null` when the marker does not list it. */
export function findListedUnit(marker: string, unit: string): string | null {
  return listMarkerUnits(marker).find((listedUnit) => isSameLabUnit(listedUnit, unit)) ?? null;
}

function findUnitScale(marker: string, unit: string): UnitScale | null {
  const markerKey = findMarkerKey(marker);
  const listedUnit = findListedUnit(marker, unit);
  if (markerKey === null || listedUnit === null) return null;
  const scales: Record<string, UnitScale> = UNIT_SCALES[markerKey];
  return scales[listedUnit] ?? null;
}

/** Returns `null` when the units differ and the marker does not list both. */
export function convertLabValue(
  { marker, value, unit }: LabMeasurement,
  targetUnit: string,
): number | null {
  if (isSameLabUnit(unit, targetUnit)) return value;
  const source = findUnitScale(marker, unit);
  const target = findUnitScale(marker, targetUnit);
  if (source === null || target === null) return null;
  const conventionalValue = value / source.factor + (source.offset ?? 0);
  return removeFloatError((conventionalValue - (target.offset ?? 0)) * target.factor);
}
