import { expect, test } from 'vitest';
import { buildPrompt } from './buildPrompt';

test("the instructions name the device's language", () => {
  expect(buildPrompt([], 'pt-BR').instructions).toContain('in Brazilian Portuguese');
});

test('the instructions forbid dosing advice', () => {
  expect(buildPrompt([], 'en').instructions).toContain('Never give dosing advice');
});

test('without a tested pattern, the findings say that nothing stood out', () => {
  expect(buildPrompt([], 'en').findings).toBe(
    '## Check-ins\n- Nothing stood out in the check-ins of these 90 days.',
  );
});

test.each([
  [
    {
      kind: 'doseAmount',
      metric: 'mood',
      compound: 'custom1',
      changeDayOffset: -40,
      effect: 1.25,
      before: { amount: 250, unit: 'iu', meanScore: 2.75, sampleSize: 30 },
      after: { amount: 500, unit: 'iu', meanScore: 4, sampleSize: 32 },
    },
    'Mood was higher after {custom1} went from 250 IU to 500 IU on {date-40}: 4.0 on average over 32 check-ins, against 2.8 on average over 30 check-ins before.',
  ],
  [
    {
      kind: 'metricLag',
      metric: 'energy',
      previousDayMetric: 'sleep',
      effect: -0.64,
      sampleSize: 55,
    },
    'Energy was lower the day after a higher sleep score, by about 0.6 points per point, over 55 pairs of days.',
  ],
  [
    {
      kind: 'weightTrend',
      compound: 'tirzepatide',
      dose: { amount: 5, unit: 'mg' },
      effect: -0.456,
      sampleSize: 9,
      first: { dayOffset: -28, kg: 88.123 },
      last: { dayOffset: 0, kg: 86.4 },
    },
    'Weight fell by about {0.46 kg} a week: {88.12 kg} on {date-28} and {86.4 kg} on {date-0}, over 9 entries. At 5 mg of {tirzepatide}.',
  ],
  [
    {
      kind: 'labChange',
      metric: 'custom2',
      previous: { dayOffset: -60, value: 50, unit: null },
      current: { dayOffset: -4, value: 80, unit: null },
      dosesBetween: [{ compound: 'hcg', amount: 500, unit: 'iu', doseCount: 16 }],
    },
    'Between the draws of {date-60} and {date-4}, doses included 16 × 500 IU of {hcg}.\n- {custom2} was 50 {custom2.unit} on {date-60} and 80 {custom2.unit} on {date-4}.',
  ],
])('states a $kind pattern with its figures', (pattern, expected) => {
  expect(buildPrompt([pattern], 'en').findings).toContain(expected);
});
