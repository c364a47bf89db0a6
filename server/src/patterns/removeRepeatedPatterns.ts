import type { CheckInMetric } from '../../../mobile/src/core/model';
import type { TestedPattern } from './Pattern';

/** Reports once what several tests saw. `patterns` is ordered from most to least certain. */
export function removeRepeatedPatterns(patterns: TestedPattern[]): TestedPattern[] {
  const cyclePatterns = patterns.filter((pattern) => pattern.kind === 'daysSinceDose');
  const followsDoses = (metric: CheckInMetric) =>
    patterns.some((pattern) => pattern.kind !== 'metricLag' && pattern.metric === metric);

  return patterns.flatMap((pattern): TestedPattern[] => {
    // Two scores that both follow the doses predict each other for that reason alone.
    if (pattern.kind === 'metricLag') {
      return followsDoses(pattern.metric) && followsDoses(pattern.previousDayMetric)
        ? []
        : [pattern];
    }
    if (pattern.kind === 'doseAmount') return [pattern];

    // Weekly schedules run in step, so one weekly rhythm fits the cycle of each compound.
    const [clearest, ...others] = cyclePatterns.filter(({ metric }) => metric === pattern.metric);
    const alternativeCompounds = others.map(({ compound }) => compound);
    return pattern === clearest ? [{ ...pattern, alternativeCompounds }] : [];
  });
}
