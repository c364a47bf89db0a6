import type { DoseAmount } from '../../../mobile/src/core/doseUnits';
import { formatPlaceholder, getUnitKey } from '../../../mobile/src/core/insightPlaceholders';
import type { CheckInMetric, DoseUnit } from '../../../mobile/src/core/model';
import { roundHalfUp } from '../../../mobile/src/core/rounding';
import type {
  LabChangePattern,
  Pattern,
  ScoreGroup,
  TestedPattern,
  WeightTrendPattern,
} from '../patterns/Pattern';

const METRIC_NAMES: Record<CheckInMetric, string> = {
  energy: 'Energy',
  mood: 'Mood',
  sleep: 'Sleep',
  libido: 'Libido',
  morningErection: 'Morning erection',
};
const UNIT_SYMBOLS: Record<DoseUnit, string> = { mg: 'mg', mcg: 'mcg', iu: 'IU', ml: 'mL' };

/** States `pattern` in plain English, so that the model has nothing to calculate or interpret. */
export function toFindings(pattern: Pattern): string[] {
  if (pattern.kind === 'labChange') return [describeDosesBetween(pattern), describeLab(pattern)];
  return [pattern.kind === 'weightTrend' ? describeWeight(pattern) : describeScore(pattern)];
}

function describeScore(pattern: TestedPattern): string {
  const metric = METRIC_NAMES[pattern.metric];
  const direction = pattern.effect > 0 ? 'higher' : 'lower';
  switch (pattern.kind) {
    case 'daysSinceDose':
      return (
        `${metric} was ${direction} ${formatCycleDays(pattern.cycleDays)} after a dose of ` +
        `${formatName(pattern.compound)}: ${formatGroup(pattern.onCycleDays)}, against ` +
        `${formatGroup(pattern.onOtherDays)} on the other days.` +
        pattern.alternativeCompounds
          .map((compound) => ` It also varied with ${formatName(compound)}.`)
          .join('')
      );
    case 'doseAmount':
      return (
        `${metric} was ${direction} after ${formatName(pattern.compound)} went from ` +
        `${formatDose(pattern.before)} to ${formatDose(pattern.after)} on ` +
        `${formatDate(pattern.changeDayOffset)}: ${formatGroup(pattern.after)}, against ` +
        `${formatGroup(pattern.before)} before.`
      );
    case 'metricLag':
      return (
        `${metric} was ${direction} the day after a higher ` +
        `${METRIC_NAMES[pattern.previousDayMetric].toLowerCase()} score, by about ` +
        `${roundHalfUp(Math.abs(pattern.effect), 1)} points per point, over ` +
        `${pattern.sampleSize} pairs of days.`
      );
  }
}

function describeWeight(pattern: WeightTrendPattern): string {
  const { compound, dose, first, last, effect, sampleSize } = pattern;
  const level = compound && dose ? ` At ${formatDose(dose)} of ${formatName(compound)}.` : '';
  const trend =
    roundHalfUp(effect, 1) === 0
      ? 'was steady'
      : `${effect > 0 ? 'rose' : 'fell'} by about ${formatWeight(Math.abs(effect))} a week`;
  return (
    `Weight ${trend}: ${formatWeight(first.kg)} on ${formatDate(first.dayOffset)} and ` +
    `${formatWeight(last.kg)} on ${formatDate(last.dayOffset)}, over ${sampleSize} entries.${level}`
  );
}

function describeLab({ metric, previous, current }: LabChangePattern): string {
  const [previousResult, currentResult] = [previous, current].map(
    ({ value, unit, dayOffset }) =>
      `${value} ${unit ?? formatName(getUnitKey(metric))} on ${formatDate(dayOffset)}`,
  );
  return `${formatName(metric)} was ${previousResult} and ${currentResult}.`;
}

function describeDosesBetween({ previous, current, dosesBetween }: LabChangePattern): string {
  const draws = `Between the draws of ${formatDate(previous.dayOffset)} and ${formatDate(current.dayOffset)}`;
  const doses = dosesBetween.map(
    (tally) => `${tally.doseCount} × ${formatDose(tally)} of ${formatName(tally.compound)}`,
  );
  return doses.length > 0
    ? `${draws}, doses included ${doses.join(', ')}.`
    : `${draws}, no dose was logged.`;
}

function formatCycleDays(cycleDays: number[]): string {
  const days = cycleDays.toSorted((first, second) => first - second).join(', ');
  const dayZeroNote = cycleDays.includes(0) ? ' (0 is the day itself)' : '';
  return `on ${cycleDays.length === 1 ? 'day' : 'days'} ${days}${dayZeroNote}`;
}

function formatGroup({ meanScore, sampleSize }: ScoreGroup): string {
  return `${roundHalfUp(meanScore, 1).toFixed(1)} on average over ${sampleSize} check-ins`;
}

function formatDose({ amount, unit }: DoseAmount): string {
  return `${amount} ${UNIT_SYMBOLS[unit]}`;
}

function formatName(nameKey: string): string {
  return formatPlaceholder({ nameKey });
}

function formatDate(dayOffset: number): string {
  return formatPlaceholder({ dayOffset });
}

function formatWeight(kg: number): string {
  return formatPlaceholder({ kg: roundHalfUp(kg, 2) });
}
