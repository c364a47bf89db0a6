import { findUnusualAmount } from './unusualAmount';

const previous = { amount: 250, unit: 'mcg' };

test.each([
  [250, 'mg', { direction: 'larger', factor: 1000 }],
  [1.25, 'mg', { direction: 'larger', factor: 5 }],
  [50, 'mcg', { direction: 'smaller', factor: 5 }],
  [0.25, 'mcg', { direction: 'smaller', factor: 1000 }],
])('%p %s after 250 mcg is %p', (amount, unit, expected) => {
  expect(findUnusualAmount({ amount, unit }, { scheduled: null, previous })).toEqual({
    referenceType: 'previous',
    reference: previous,
    ...expected,
  });
});

test.each([
  [1249, 'mcg'],
  [51, 'mcg'],
  [0.25, 'mg'],
  [5000, 'iu'],
])('%p %s after 250 mcg is not unusual', (amount, unit) => {
  expect(findUnusualAmount({ amount, unit }, { scheduled: null, previous })).toBeNull();
});

test('the scheduled amount takes precedence', () => {
  const result = findUnusualAmount({ amount: 5, unit: 'mg' }, { scheduled: previous, previous });
  expect(result.referenceType).toBe('scheduled');
});

test('a dose as scheduled is still compared with the previous one', () => {
  const scheduled = { amount: 2500, unit: 'mcg' };
  expect(findUnusualAmount(scheduled, { scheduled, previous }).referenceType).toBe('previous');
});
