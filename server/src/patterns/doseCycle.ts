import { combinations } from 'simple-statistics';
import { DAYS_PER_WEEK } from '../../../mobile/src/core/calendar';
import { listAdjacentPairs } from './collections';

export interface DoseCycle {
  dayCount: number;
  /** Maps a `dayOffset` to its days since the latest dose, for the days inside a cycle. */
  cycleDayByOffset: Map<number, number>;
  /** The sets of cycle days to compare with the rest of the cycle. */
  daySets: number[][];
}

/** A day belongs to the cycle when this many intervals reach it, so a missed dose adds none. */
const MIN_CYCLE_COUNT = 4;

/** Returns `null` when there is no cycle: daily doses, or too few doses. */
export function findDoseCycle(doseDays: number[]): DoseCycle | null {
  // The last interval is still open, and ends with today.
  const intervals = listAdjacentPairs([...doseDays, 1]).map(([doseDay, nextDoseDay]) => ({
    doseDay,
    length: nextDoseDay - doseDay,
  }));
  const descendingLengths = intervals.map(({ length }) => length).sort((a, b) => b - a);
  const dayCount = descendingLengths[MIN_CYCLE_COUNT - 1] ?? 0;
  if (dayCount < 2) return null;

  const cycleDayByOffset = new Map<number, number>();
  for (const { doseDay, length } of intervals) {
    for (const cycleDay of listIntegers(Math.min(length, dayCount))) {
      cycleDayByOffset.set(doseDay + cycleDay, cycleDay);
    }
  }
  return { dayCount, cycleDayByOffset, daySets: listDaySets(dayCount) };
}

/** Every run of consecutive days up to half the cycle and, up to a week, any two days. */
function listDaySets(dayCount: number): number[][] {
  const cycleDays = listIntegers(dayCount);
  const runs = listIntegers(Math.floor(dayCount / 2)).flatMap((lastIndex) =>
    cycleDays.map((firstDay) =>
      listIntegers(lastIndex + 1).map((index) => (firstDay + index) % dayCount),
    ),
  );
  const separatedPairs = combinations(dayCount <= DAYS_PER_WEEK ? cycleDays : [], 2).filter(
    ([first = 0, second = 0]) => second - first > 1 && second - first < dayCount - 1,
  );
  return [...runs, ...separatedPairs];
}

/** Returns 0 to `count - 1`. */
function listIntegers(count: number): number[] {
  return [...Array(count).keys()];
}
