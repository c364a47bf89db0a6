import { groupByPanel } from './labPanels';

function groupMarkers(markers) {
  return groupByPanel(markers, (marker) => marker);
}

test('listed markers are grouped by panel, in list order', () => {
  expect(groupMarkers(['ldl', 'estradiol', 'totalTestosterone'])).toEqual([
    { panel: 'hormones', items: ['totalTestosterone', 'estradiol'] },
    { panel: 'lipids', items: ['ldl'] },
  ]);
});

test('free-text markers come last, in alphabetical order', () => {
  expect(groupMarkers(['Vitamin D', 'ferritin', 'psa']).at(-1)).toEqual({
    panel: 'custom',
    items: ['ferritin', 'Vitamin D'],
  });
});
