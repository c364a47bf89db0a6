import {
  buildCheckIn,
  buildCompound,
  buildDoseLog,
  buildLabResult,
  buildWeightEntry,
} from '../../../dev/testing/builders';
import { insightsRequestSchema } from './insightsContract';
import { buildInsightsPayload } from './insightsPayload';

const TODAY = '2027-01-11';

function buildPayload(records) {
  const allRecords = { takenDoses: [], checkIns: [], weights: [], labs: [], ...records };
  return buildInsightsPayload(allRecords, TODAY, (marker) => `Name of ${marker}`);
}

const buildDose = (overrides = {}) => ({ ...buildCompound(), ...buildDoseLog(), ...overrides });

test('the series hold day offsets and no date, id, note or typed text', () => {
  const { series } = buildPayload({
    takenDoses: [buildDose({ templateKey: null, name: 'My blend', note: 'Sore' })],
    checkIns: [buildCheckIn({ day: '2027-01-10', morningErection: null, note: 'Tired' })],
    weights: [buildWeightEntry({ measuredAt: '2026-10-14T00:10:00+09:00', kg: 81.646626 })],
    labs: [buildLabResult({ marker: 'Ferritin', unit: 'drops', note: 'Fasted' })],
  });

  expect(series).toEqual({
    doses: [{ dayOffset: 0, compound: 'custom1', amount: 2.5, unit: 'mg' }],
    checkIns: [{ dayOffset: -1, energy: 3, mood: 3, sleep: 3, libido: 3, morningErection: null }],
    weights: [{ dayOffset: -89, kg: 81.65 }],
    labs: [{ dayOffset: -6, marker: 'custom2', value: 500, unit: null }],
  });
});

test("the series pass the proxy's schema", () => {
  const { series } = buildPayload({
    takenDoses: [buildDose()],
    checkIns: [buildCheckIn()],
    weights: [buildWeightEntry()],
    labs: [buildLabResult(), buildLabResult({ marker: 'Ferritin' })],
  });

  const request = { installToken: 'a'.repeat(36), language: 'en', ...series };

  expect(insightsRequestSchema.parse(request)).toEqual(request);
});

test("a renamed template compound is sent as its key, and keeps the user's name", () => {
  const { series, namesByKey } = buildPayload({ takenDoses: [buildDose({ name: 'Sunday shot' })] });

  expect(series.doses[0].compound).toBe('tirzepatide');
  expect(namesByKey.get('tirzepatide')).toBe('Sunday shot');
});

test('two compounds from one template stay apart', () => {
  const takenDoses = ['pen', 'vial', 'pen', 'vial'].map((compoundId) => buildDose({ compoundId }));

  expect(buildPayload({ takenDoses }).series.doses.map((dose) => dose.compound)).toEqual([
    'tirzepatide',
    'custom1',
    'tirzepatide',
    'custom1',
  ]);
});

test.each([
  ['listed units of a listed marker', ['estradiol', 'pg/mL'], ['estradiol', 'pmol/L'], true],
  ['a typed marker in either case', ['Ferritin', 'ng/mL'], [' ferritin', 'ng/ml'], true],
  ['two units of a typed marker', ['Ferritin', 'ng/mL'], ['Ferritin', 'pmol/L'], false],
  ['a listed and a typed unit', ['estradiol', 'pg/mL'], ['estradiol', 'drops'], false],
])('%s, %j and %j, share a key: %s', (_name, first, second, expected) => {
  const labs = [first, second].map(([marker, unit]) => buildLabResult({ marker, unit }));

  const [firstLab, secondLab] = buildPayload({ labs }).series.labs;

  expect(firstLab.marker === secondLab.marker).toBe(expected);
});

test('a typed marker and its unit can be put back', () => {
  const labs = [buildLabResult({ marker: 'Ferritin', unit: 'ng/mL' })];

  expect(Object.fromEntries(buildPayload({ labs }).namesByKey)).toEqual({
    custom1: 'Name of Ferritin',
    'custom1.unit': 'ng/mL',
  });
});
