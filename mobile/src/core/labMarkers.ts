/** The units of each listed marker, conventional first. Display names are in the catalogs. */
export const LAB_MARKER_UNITS = {
  totalTestosterone: ['ng/dL', 'nmol/L', 'ng/mL'],
  freeTestosterone: ['pg/mL', 'pmol/L', 'ng/dL', 'nmol/L'],
  estradiol: ['pg/mL', 'pmol/L'],
  progesterone: ['ng/mL', 'nmol/L'],
  shbg: ['nmol/L'],
  lh: ['mIU/mL', 'IU/L'],
  fsh: ['mIU/mL', 'IU/L'],
  prolactin: ['ng/mL', 'µg/L', 'mIU/L'],
  psa: ['ng/mL', 'µg/L'],
  hematocrit: ['%', 'L/L'],
  hemoglobin: ['g/dL', 'g/L', 'mmol/L'],
  hba1c: ['%', 'mmol/mol'],
  glucose: ['mg/dL', 'mmol/L'],
  insulin: ['µIU/mL', 'pmol/L'],
  igf1: ['ng/mL', 'nmol/L'],
  tsh: ['µIU/mL', 'mIU/L'],
  totalCholesterol: ['mg/dL', 'mmol/L'],
  ldl: ['mg/dL', 'mmol/L'],
  hdl: ['mg/dL', 'mmol/L'],
  triglycerides: ['mg/dL', 'mmol/L'],
  alt: ['U/L', 'µkat/L'],
  ast: ['U/L', 'µkat/L'],
  creatinine: ['mg/dL', 'µmol/L'],
} as const;

export type LabMarkerKey = keyof typeof LAB_MARKER_UNITS;

export const LAB_MARKER_KEYS = Object.keys(LAB_MARKER_UNITS) as [LabMarkerKey, ...LabMarkerKey[]];

/** Markers are the same regardless of case and outer spaces. */
export function normalizeMarker(marker: string): string {
  return marker.trim().toLowerCase();
}

const MARKER_KEYS_BY_NORMALIZED_KEY = new Map(
  LAB_MARKER_KEYS.map((markerKey) => [normalizeMarker(markerKey), markerKey]),
);

/** Returns `null` for a free-text marker. */
export function findMarkerKey(marker: string): LabMarkerKey | null {
  return MARKER_KEYS_BY_NORMALIZED_KEY.get(normalizeMarker(marker)) ?? null;
}

/** Empty for a free-text marker. */
export function listMarkerUnits(marker: string): readonly string[] {
  const markerKey = findMarkerKey(marker);
  return markerKey === null ? [] : LAB_MARKER_UNITS[markerKey];
}
