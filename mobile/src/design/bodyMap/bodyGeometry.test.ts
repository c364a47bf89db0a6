import { BODY_VIEWS, listViewZones, ZONE_GEOMETRY } from './bodyGeometry';

function isOverlapping(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

describe.each(BODY_VIEWS)('the %s view', (view) => {
  const hitRects = listViewZones(view).map((zone) => ZONE_GEOMETRY[zone].hitRect);

  test('has targets of at least 44 points', () => {
    const sides = hitRects.flatMap(({ width, height }) => [width, height]);
    expect(Math.min(...sides)).toBeGreaterThanOrEqual(44);
  });

  test('has no overlapping targets', () => {
    const overlappingRects = hitRects.filter((rect) =>
      hitRects.some((otherRect) => otherRect !== rect && isOverlapping(rect, otherRect)),
    );
    expect(overlappingRects).toEqual([]);
  });
});
