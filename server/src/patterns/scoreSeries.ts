import { linearRegression, linearRegressionLine, mean, mode } from 'simple-statistics';
import { INSIGHTS_MINIMUMS, type InsightsCheckIn } from '../../../mobile/src/core/insightsContract';
import { CHECK_IN_METRICS, type CheckInMetric } from '../../../mobile/src/core/model';
import { sortByDay } from './collections';
import type { ScoreGroup } from './Pattern';

export interface Score {
  dayOffset: number;
  value: number;
  /** `value` minus the metric's linear drift over the period. */
  detrendedValue: number;
}

export interface ScoreSeries {
  metric: CheckInMetric;
  /** In day order. */
  scores: Score[];
  scoresByDay: Map<number, Score>;
}

export const MIN_SAMPLE_SIZE = INSIGHTS_MINIMUMS.checkInCount;
export const MIN_GROUP_SIZE = 5;
/** With fewer departures from the usual score, one coincidence would look like a pattern. */
const MIN_NON_MODAL_COUNT = 8;

/** Returns one series for each metric that has enough check-ins, and varies enough, to test. */
export function listScoreSeries(checkIns: InsightsCheckIn[]): ScoreSeries[] {
  const sortedCheckIns = sortByDay(checkIns);
  return CHECK_IN_METRICS.flatMap((metric) => {
    const points = sortedCheckIns.flatMap((checkIn): [number, number][] => {
      const value = checkIn[metric];
      return value === null ? [] : [[checkIn.dayOffset, value]];
    });
    if (!isTestable(points.map(([, value]) => value))) return [];

    const getDrift = linearRegressionLine(linearRegression(points));
    const scores = points.map(([dayOffset, value]) => ({
      dayOffset,
      value,
      detrendedValue: value - getDrift(dayOffset),
    }));
    return [
      { metric, scores, scoresByDay: new Map(scores.map((score) => [score.dayOffset, score])) },
    ];
  });
}

export function summarizeScores(scores: Score[]): ScoreGroup {
  return { meanScore: mean(scores.map((score) => score.value)), sampleSize: scores.length };
}

function isTestable(values: number[]): boolean {
  if (values.length < MIN_SAMPLE_SIZE) return false;
  const modalValue = mode(values);
  return values.filter((value) => value !== modalValue).length >= MIN_NON_MODAL_COUNT;
}
