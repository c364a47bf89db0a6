import { buildDoseLog } from '@cadra/dev/testing/builders';
import { findRotationConflict, getZoneAges } from './siteRotation';

const check = { siteZone: 'leftAbdomen', takenAt: '2027-01-11T08:00:00+01:00', rotationDays: 7 };

function buildAbdomenDose(takenAt, overrides) {
  return buildDoseLog({ id: takenAt, siteZone: 'leftAbdomen', takenAt, ...overrides });
}

describe('findRotationConflict', () => {
  test.each([
    ['earlier on the same day', '2027-01-11T06:00:00+01:00', true],
    ['7 calendar days before, though over 168 hours', '2027-01-04T00:05:00+01:00', true],
    ['8 calendar days before', '2027-01-03T23:55:00+01:00', false],
    ['7 calendar days after', '2027-01-18T23:00:00+01:00', true],
    ['8 calendar days after', '2027-01-19T00:10:00+01:00', false],
    ['8 days before in the zone where it was recorded', '2027-01-03T22:00:00-08:00', false],
  ])('a dose %s: %s conflicts is %p', (_, takenAt, isConflict) => {
    const dose = buildAbdomenDose(takenAt);
    expect(findRotationConflict([dose], check)).toBe(isConflict ? dose : null);
  });

  test('returns the nearest of several conflicts', () => {
    const nearestDose = buildAbdomenDose('2027-01-12T08:00:00+01:00');
    const doses = [buildAbdomenDose('2027-01-08T08:00:00+01:00'), nearestDose];
    expect(findRotationConflict(doses, check)).toBe(nearestDose);
  });

  test('counts a dose of another compound', () => {
    const dose = buildAbdomenDose('2027-01-10T08:00:00+01:00', { compoundId: 'other' });
    expect(findRotationConflict([dose], check)).toBe(dose);
  });

  test.each([{ status: 'skipped' }, { siteZone: 'rightAbdomen' }])('ignores %p', (overrides) => {
    const dose = buildAbdomenDose('2027-01-10T08:00:00+01:00', overrides);
    expect(findRotationConflict([dose], check)).toBeNull();
  });

  test('two doses without a site do not conflict', () => {
    expect(findRotationConflict([buildDoseLog()], { ...check, siteZone: null })).toBeNull();
  });
});

describe('getZoneAges', () => {
  const doses = [
    buildAbdomenDose('2027-01-04T08:00:00+01:00'),
    buildAbdomenDose('2027-01-01T08:00:00+01:00', { siteZone: 'leftThigh' }),
  ];

  test('covers 7 days when the rotation window is shorter', () => {
    expect(getZoneAges(doses, { ...check, rotationDays: 3 })).toEqual({ leftAbdomen: 7 });
  });

  test('covers a longer rotation window', () => {
    expect(getZoneAges(doses, { ...check, rotationDays: 10 })).toEqual({
      leftAbdomen: 7,
      leftThigh: 10,
    });
  });

  test('gives a later dose a negative age', () => {
    const laterDose = buildAbdomenDose('2027-01-13T08:00:00+01:00');
    expect(getZoneAges([laterDose], check)).toEqual({ leftAbdomen: -2 });
  });
});
