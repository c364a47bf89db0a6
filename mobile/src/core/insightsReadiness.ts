import { INSIGHTS_MINIMUMS, type InsightsSeries } from './insightsContract';

export type InsightSource = 'checkIns' | 'weights' | 'labs';

export interface SourceProgress {
  source: InsightSource;
  count: number;
  requiredCount: number;
}

const RESULTS_PER_LAB_CHANGE = 2;

/** How far each series is from the least data that can give a finding. */
export function listSourceProgress({ checkIns, weights, labs }: InsightsSeries): SourceProgress[] {
  const { checkInCount, weightCount, weightSpanDays } = INSIGHTS_MINIMUMS;
  const weightDays = weights.map((weight) => weight.dayOffset);
  const spansEnoughDays = Math.max(...weightDays) - Math.min(...weightDays) >= weightSpanDays;

  const drawDaysByMarker = new Map<string, Set<number>>();
  for (const { marker, dayOffset } of labs) {
    drawDaysByMarker.set(
      marker,
      (drawDaysByMarker.get(marker) ?? new Set<number>()).add(dayOffset),
    );
  }

  return [
    { source: 'checkIns', count: checkIns.length, requiredCount: checkInCount },
    {
      source: 'weights',
      // Until the weights span enough days, one more is always needed.
      count: spansEnoughDays ? weights.length : Math.min(weights.length, weightCount - 1),
      requiredCount: weightCount,
    },
    {
      source: 'labs',
      count: Math.max(0, ...Array.from(drawDaysByMarker.values(), (days) => days.size)),
      requiredCount: RESULTS_PER_LAB_CHANGE,
    },
  ];
}

export function hasEnoughInsightData(series: InsightsSeries): boolean {
  return listSourceProgress(series).some(({ count, requiredCount }) => count >= requiredCount);
}
