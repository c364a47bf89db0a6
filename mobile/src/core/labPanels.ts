import { findMarkerKey, LAB_MARKER_KEYS, normalizeMarker, type LabMarkerKey } from './labMarkers';

/** The sections of a lab report, in display order. `custom` holds the free-text markers. */
const LAB_PANELS = ['hormones', 'metabolic', 'lipids', 'blood', 'organs', 'custom'] as const;

export type LabPanel = (typeof LAB_PANELS)[number];

const PANELS_BY_MARKER: Record<LabMarkerKey, LabPanel> = {
  totalTestosterone: 'hormones',
  freeTestosterone: 'hormones',
  estradiol: 'hormones',
  progesterone: 'hormones',
  shbg: 'hormones',
  lh: 'hormones',
  fsh: 'hormones',
  prolactin: 'hormones',
  igf1: 'hormones',
  tsh: 'hormones',
  hba1c: 'metabolic',
  glucose: 'metabolic',
  insulin: 'metabolic',
  totalCholesterol: 'lipids',
  ldl: 'lipids',
  hdl: 'lipids',
  triglycerides: 'lipids',
  hematocrit: 'blood',
  hemoglobin: 'blood',
  alt: 'organs',
  ast: 'organs',
  creatinine: 'organs',
  psa: 'organs',
};

function getPanel(marker: string): LabPanel {
  const markerKey = findMarkerKey(marker);
  return markerKey === null ? 'custom' : PANELS_BY_MARKER[markerKey];
}

/** Listed markers are in list order, and free-text markers in alphabetical order. */
function compareMarkers(firstMarker: string, secondMarker: string): number {
  const firstKey = findMarkerKey(firstMarker);
  const secondKey = findMarkerKey(secondMarker);
  return firstKey && secondKey
    ? LAB_MARKER_KEYS.indexOf(firstKey) - LAB_MARKER_KEYS.indexOf(secondKey)
    : normalizeMarker(firstMarker).localeCompare(normalizeMarker(secondMarker));
}

/** Returns only the panels that have an item. */
export function groupByPanel<Item>(
  items: Item[],
  getMarker: (item: Item) => string,
): { panel: LabPanel; items: Item[] }[] {
  return LAB_PANELS.map((panel) => ({
    panel,
    items: items
      .filter((item) => getPanel(getMarker(item)) === panel)
      .sort((first, second) => compareMarkers(getMarker(first), getMarker(second))),
  })).filter((group) => group.items.length > 0);
}
