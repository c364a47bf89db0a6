import { buildDoseLog } from '@cadra/dev/testing/builders';
import { suggestSiteZone, suggestSiteZones } from './siteSuggestion';

const ZONES = ['leftAbdomen', 'rightAbdomen', 'leftThigh', 'rightThigh'];

/** One dose a day from 2027-01-01, in the order of `siteZones`. */
function buildDailyDoses(siteZones) {
  return siteZones.map((siteZone, index) =>
    buildDoseLog({ siteZone, takenAt: `2027-01-0${index + 1}T08:00:00+01:00` }),
  );
}

describe('suggestSiteZone', () => {
  test('starts with the first zone', () => {
    expect(suggestSiteZone(ZONES, [])).toBe('leftAbdomen');
  });

  test('suggests the least recently used zone', () => {
    const doses = buildDailyDoses([...ZONES, 'leftAbdomen']);
    expect(suggestSiteZone(ZONES, doses)).toBe('rightAbdomen');
  });

  test('prefers a zone that was never used', () => {
    expect(suggestSiteZone(ZONES, buildDailyDoses(ZONES.slice(0, 3)))).toBe('rightThigh');
  });

  test.each([
    ['leftGlute', 'rightAbdomen'],
    ['rightGlute', 'leftAbdomen'],
  ])('after %s, a tie goes to %s', (latestZone, expectedZone) => {
    expect(suggestSiteZone(ZONES, buildDailyDoses([latestZone]))).toBe(expectedZone);
  });

  test('ignores a skipped dose', () => {
    const skippedDose = buildDoseLog({ siteZone: 'leftAbdomen', status: 'skipped' });
    expect(suggestSiteZone(ZONES, [skippedDose])).toBe('leftAbdomen');
  });

  test('suggests nothing for a compound without zones', () => {
    expect(suggestSiteZone([], buildDailyDoses(ZONES))).toBeNull();
  });
});

describe('suggestSiteZones', () => {
  test('doses due together get different zones, on alternating sides', () => {
    expect(suggestSiteZones([ZONES, ZONES, ZONES], [])).toEqual(ZONES.slice(0, 3));
  });

  test('a compound with one zone keeps it', () => {
    expect(suggestSiteZones([ZONES, ['leftAbdomen']], [])).toEqual(['rightAbdomen', 'leftAbdomen']);
  });

  test('zones repeat only when there are more doses than zones', () => {
    const zones = ['leftThigh', 'rightThigh'];
    expect(suggestSiteZones([zones, zones, zones], [])).toEqual([...zones, 'leftThigh']);
  });

  test('an oral compound takes no zone', () => {
    expect(suggestSiteZones([[], ZONES], [])).toEqual([null, 'leftAbdomen']);
  });
});
