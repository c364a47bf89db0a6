import { calculateReconstitution, findVolumeExcess } from './reconstitution';

const input = {
  contentAmount: 5,
  contentUnit: 'mg',
  diluentMl: 2,
  doseAmount: 0.25,
  doseUnit: 'mg',
};

test.each([
  [{}, [2.5, 0.1, 10]],
  [{ doseAmount: 250, doseUnit: 'mcg' }, [2.5, 0.1, 10]],
  [{ doseAmount: 0.3, doseUnit: 'ml' }, [2.5, 0.3, 30]],
  [{ contentAmount: 5000, contentUnit: 'iu', doseAmount: 500, doseUnit: 'iu' }, [2500, 0.2, 20]],
  [{ contentAmount: 10, diluentMl: 3, doseAmount: 1 }, [10 / 3, 0.3, 30]],
])('%p gives %p', (overrides, [concentration, volumeMl, syringeUnits]) => {
  expect(calculateReconstitution({ ...input, ...overrides })).toEqual({
    concentration: expect.closeTo(concentration, 10),
    volumeMl: expect.closeTo(volumeMl, 10),
    syringeUnits: expect.closeTo(syringeUnits, 10),
  });
});

describe.each(['contentAmount', 'diluentMl', 'doseAmount'])('%s', (field) => {
  test.each([0, -1, null, NaN, Infinity])('of %p gives no result', (value) => {
    expect(calculateReconstitution({ ...input, [field]: value })).toBeNull();
  });
});

test.each([{ doseUnit: 'iu' }, { contentUnit: 'iu' }])('%p: IU is not mass', (overrides) => {
  expect(calculateReconstitution({ ...input, ...overrides })).toBeNull();
});

test.each([
  [2.5, null],
  [2.51, 'syringe'],
  [5, 'syringe'],
  [250, 'vial'],
])('%p mg from 5 mg in 2 mL exceeds: %p', (doseAmount, expectedExcess) => {
  const result = calculateReconstitution({ ...input, doseAmount });
  expect(findVolumeExcess(result, input.diluentMl)).toBe(expectedExcess);
});
