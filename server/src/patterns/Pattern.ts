import type { DoseAmount } from '../../../mobile/src/core/doseUnits';
import type { CheckInMetric } from '../../../mobile/src/core/model';

interface TestResult {
  metric: CheckInMetric;
  /** In score points. */
  effect: number;
  /** The number of check-ins that the test used. */
  sampleSize: number;
  pValue: number;
}

export interface ScoreGroup {
  meanScore: number;
  sampleSize: number;
}

/** `effect` is the mean score on `cycleDays` minus the mean on the cycle's other days. */
export interface DaysSinceDosePattern extends TestResult {
  kind: 'daysSinceDose';
  compound: string;
  /** Days since the latest dose; 0 is the day of the dose. */
  cycleDays: number[];
  cycleDayCount: number;
  onCycleDays: ScoreGroup;
  onOtherDays: ScoreGroup;
  /** Other compounds with whose cycle the same score varies, less clearly. */
  alternativeCompounds: string[];
}

/** `effect` is the mean score after the change minus the mean before it. */
export interface DoseAmountPattern extends TestResult {
  kind: 'doseAmount';
  compound: string;
  changeDayOffset: number;
  before: ScoreGroup & DoseAmount;
  after: ScoreGroup & DoseAmount;
}

/** `effect` is the change in `metric` per point of `previousDayMetric` on the day before. */
export interface MetricLagPattern extends TestResult {
  kind: 'metricLag';
  previousDayMetric: CheckInMetric;
}

/** `effect` is the least-squares slope in kg per week. */
export interface WeightTrendPattern {
  kind: 'weightTrend';
  metric: 'weight';
  /** With `dose`, absent when no dose level has enough weights. */
  compound?: string;
  dose?: DoseAmount;
  effect: number;
  sampleSize: number;
  first: { dayOffset: number; kg: number };
  last: { dayOffset: number; kg: number };
}

export interface DoseTally extends DoseAmount {
  compound: string;
  doseCount: number;
}

/** `metric` is the marker, and `effect` is the change in `current.unit`. */
export interface LabChangePattern {
  kind: 'labChange';
  metric: string;
  effect: number;
  sampleSize: 2;
  previous: { dayOffset: number; value: number; unit: string | null };
  current: { dayOffset: number; value: number; unit: string | null };
  dosesBetween: DoseTally[];
}

export type TestedPattern = DaysSinceDosePattern | DoseAmountPattern | MetricLagPattern;
export type Pattern = TestedPattern | WeightTrendPattern | LabChangePattern;

/** The outcome of a search through `comparisonCount` hypotheses, with an unadjusted `pValue`. */
export interface Candidate {
  comparisonCount: number;
  pattern: TestedPattern;
}
