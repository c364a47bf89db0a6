import {
  INSIGHTS_DAY_COUNT,
  INSIGHTS_ENTRY_LIMITS,
  type InsightsRequest,
} from '@/core/insightsContract';
import { createRandom } from '../sampleData/createRandom';
import { FOUR_PROTOCOLS, PLANTED_SCENARIOS } from './patternScenarios';
import { simulateSeries } from './simulateSeries';

const SEED = 7_654_321;

export const INSTALL_TOKEN = '0b9f6c1e-5d47-4a38-9e21-7c3f8a6d4b50';

/** Weekly tirzepatide, with energy one point lower on days 5 and 6 of each cycle. */
export function buildRequest(overrides: Partial<InsightsRequest> = {}): InsightsRequest {
  const { shape } = PLANTED_SCENARIOS['weekly dose, 1 point on two adjacent days'];
  const series = simulateSeries(createRandom(SEED), { ...shape, noise: 0.4 });
  return { installToken: INSTALL_TOKEN, language: 'en', ...series, ...overrides };
}

/** Four compounds, daily weights and two draws of four markers. */
export function buildTypicalRequest(): InsightsRequest {
  return buildRequest({
    ...simulateSeries(createRandom(SEED), { protocols: FOUR_PROTOCOLS }),
    weights: buildEntries(INSIGHTS_DAY_COUNT, (index) => ({ kg: 80 + index / 20 })),
    labs: (['totalCholesterol', 'ldl', 'hdl', 'glucose'] as const).flatMap((marker) => [
      { dayOffset: -80, marker, value: 100, unit: 'mg/dL' },
      { dayOffset: -5, marker, value: 90, unit: 'mg/dL' },
    ]),
  });
}

/** Every series at its limit, with a dose cycle and frequent changes for each compound. */
export function buildLargestRequest(): InsightsRequest {
  const doses = buildEntries(INSIGHTS_ENTRY_LIMITS.doses, (index) => {
    const weekIndex = index % 13;
    return {
      dayOffset: -7 * weekIndex,
      compound: `custom${1 + (Math.floor(index / 13) % 20)}`,
      amount: 1 + Math.floor(weekIndex / 2),
      unit: 'mg' as const,
    };
  });
  return buildRequest({
    checkIns: simulateSeries(createRandom(SEED), { checkInRate: 1 }).checkIns,
    doses,
    weights: buildEntries(INSIGHTS_ENTRY_LIMITS.weights, (index) => ({ kg: 80 + index / 997 })),
    labs: buildEntries(INSIGHTS_ENTRY_LIMITS.labs, (index) => ({
      marker: `custom${21 + (index % 7)}`,
      value: index,
      unit: null,
    })),
  });
}

function buildEntries<Fields>(
  count: number,
  getFields: (index: number) => Fields,
): ({ dayOffset: number } & Fields)[] {
  return Array.from({ length: count }, (_, index) => ({
    dayOffset: 0 - (index % INSIGHTS_DAY_COUNT),
    ...getFields(index),
  }));
}
