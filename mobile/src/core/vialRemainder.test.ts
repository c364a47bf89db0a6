import { buildVial } from '@cadra/dev/testing/builders';
import { calculateVialRemainder, findDefaultVial } from './vialRemainder';

describe('calculateVialRemainder', () => {
  const vial = buildVial({ contentMg: 10, diluentMl: 2 });

  test.each([
    [2.5, 'mg', 7.5],
    [250, 'mcg', 9.75],
    [0.5, 'ml', 7.5],
    [12, 'mg', -2],
  ])('%p %s from 10 mg in 2 mL leaves %p mg', (amount, unit, expectedAmount) => {
    expect(calculateVialRemainder(vial, [{ amount, unit }])).toEqual({
      type: 'known',
      amount: expectedAmount,
    });
  });

  test('a hundred doses of 0.1 mg leave exactly nothing', () => {
    const doses = Array(100).fill({ amount: 0.1, unit: 'mg' });
    expect(calculateVialRemainder(vial, doses).amount).toBe(0);
  });

  test.each([
    ['iu', {}],
    ['mg', { contentMg: null, contentIu: 5000 }],
    ['ml', { diluentMl: null }],
  ])('a dose in %s from %p hides the remainder', (unit, overrides) => {
    expect(calculateVialRemainder(buildVial(overrides), [{ amount: 1, unit }])).toEqual({
      type: 'unknown',
      doseUnit: unit,
    });
  });
});

describe('findDefaultVial', () => {
  const oldVial = buildVial({ id: 'old', openedOn: '2026-12-01' });
  const newVial = buildVial({ id: 'new', openedOn: '2027-01-10' });
  const query = { date: '2027-01-11', dose: { amount: 2.5, unit: 'mg' }, previousVialId: 'old' };

  function buildUsage(vial, usedMg = 0) {
    return { vial, doseTotals: [{ amount: usedMg, unit: 'mg' }] };
  }

  test('stays with the previous vial while it holds a dose', () => {
    expect(findDefaultVial([buildUsage(newVial), buildUsage(oldVial, 7.5)], query)).toBe(oldVial);
  });

  test('moves to another vial when the previous one holds less than a dose', () => {
    expect(findDefaultVial([buildUsage(oldVial, 8), buildUsage(newVial)], query)).toBe(newVial);
  });

  test('takes the most recently opened vial for a first dose', () => {
    const usages = [buildUsage(oldVial), buildUsage(newVial)];
    expect(findDefaultVial(usages, { ...query, previousVialId: null })).toBe(newVial);
  });

  test('keeps an empty vial when no other is open', () => {
    expect(findDefaultVial([buildUsage(oldVial, 10)], query)).toBe(oldVial);
  });

  test.each([{ finished: true }, { openedOn: '2027-01-12' }])('ignores %p', (overrides) => {
    expect(findDefaultVial([buildUsage(buildVial(overrides))], query)).toBeNull();
  });
});
