import { convertDoseAmount } from '../../../mobile/src/core/doseUnits';
import type { InsightsDose, InsightsLab } from '../../../mobile/src/core/insightsContract';
import { calculateLabChange } from '../../../mobile/src/core/labChange';
import { groupBy, listAdjacentPairs, sortByDay } from './collections';
import type { DoseTally, LabChangePattern } from './Pattern';

const MAX_CHANGE_COUNT = 12;
const MAX_TALLY_COUNT = 8;

/** The latest changes between consecutive results of a marker, newest first. */
export function describeLabChanges(labs: InsightsLab[], doses: InsightsDose[]): LabChangePattern[] {
  const dosesByAmount = [...groupBy(sortByDay(doses), getAmountKey).values()];
  return [...groupBy(sortByDay(labs), (lab) => lab.marker).values()]
    .flatMap(listAdjacentPairs)
    .flatMap(([previous, current]) => {
      // The app gives each typed unit its own marker key, so two null units are the same unit.
      const effect = calculateLabChange(
        { ...previous, unit: previous.unit ?? '' },
        { ...current, unit: current.unit ?? '' },
      );
      const isSameDraw = previous.dayOffset === current.dayOffset;
      return effect === null || isSameDraw ? [] : [{ previous, current, effect }];
    })
    .sort(
      ({ current: first }, { current: second }) =>
        second.dayOffset - first.dayOffset || (first.marker < second.marker ? -1 : 1),
    )
    .slice(0, MAX_CHANGE_COUNT)
    .map(({ previous, current, effect }) => ({
      kind: 'labChange',
      metric: current.marker,
      effect,
      sampleSize: 2,
      previous: { dayOffset: previous.dayOffset, value: previous.value, unit: previous.unit },
      current: { dayOffset: current.dayOffset, value: current.value, unit: current.unit },
      dosesBetween: tallyDoses(dosesByAmount, previous.dayOffset, current.dayOffset),
    }));
}

/** Equal for equal doses of a compound, whether they were logged in mg or mcg. */
function getAmountKey(dose: InsightsDose): string {
  const micrograms = convertDoseAmount(dose, 'mcg');
  return `${dose.compound} ${micrograms ?? `${dose.amount} ${dose.unit}`}`;
}

/** Counts from the first draw's day to the day before the second: a draw usually comes first. */
function tallyDoses(dosesByAmount: InsightsDose[][], fromDay: number, toDay: number): DoseTally[] {
  return dosesByAmount
    .flatMap((equalDoses) => {
      const doses = equalDoses.filter(({ dayOffset }) => dayOffset >= fromDay && dayOffset < toDay);
      return doses
        .slice(0, 1)
        .map(({ compound, amount, unit }) => ({ compound, amount, unit, doseCount: doses.length }));
    })
    .sort((first, second) => second.doseCount - first.doseCount)
    .slice(0, MAX_TALLY_COUNT);
}
