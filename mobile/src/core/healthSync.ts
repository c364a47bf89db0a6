import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE, type RecordedDateTime } from './calendar';
import type { WeightEntry } from './model';
import { roundHalfUp } from './rounding';
import { isWeightInRange } from './weightUnits';

const DUPLICATE_MILLISECONDS = MILLISECONDS_PER_MINUTE;
const DUPLICATE_KG = 0.05;
/** A scale's app can deliver a sample long after it was measured, so each read overlaps the last. */
const READ_OVERLAP_DAY_COUNT = 90;

export interface Measurement {
  measuredAt: Date;
  kg: number;
}

export function toMeasurement({ id, measuredAt, kg }: WeightEntry): Measurement & { id: string } {
  return { id, measuredAt: new Date(measuredAt), kg };
}

export function isDuplicateMeasurement(first: Measurement, second: Measurement): boolean {
  return (
    Math.abs(first.measuredAt.getTime() - second.measuredAt.getTime()) <= DUPLICATE_MILLISECONDS &&
    roundHalfUp(Math.abs(first.kg - second.kg), 6) <= DUPLICATE_KG
  );
}

export function isImportableSample(sample: { kg: number; isOwnSample: boolean }): boolean {
  return !sample.isOwnSample && isWeightInRange(sample.kg);
}

function getBucketIndex({ measuredAt }: Measurement): number {
  return Math.floor(measuredAt.getTime() / DUPLICATE_MILLISECONDS);
}

/**
 * Drops each candidate that duplicates one of `knownMeasurements` or a candidate that was kept.
 * Measurements are bucketed by minute, so comparing two histories takes linear time.
 */
export function removeDuplicates<Candidate extends Measurement>(
  candidates: Candidate[],
  knownMeasurements: Measurement[],
): Candidate[] {
  const buckets = new Map<number, Measurement[]>();

  function addToBucket(measurement: Measurement): void {
    const index = getBucketIndex(measurement);
    buckets.set(index, [...(buckets.get(index) ?? []), measurement]);
  }

  function hasDuplicate(measurement: Measurement): boolean {
    const index = getBucketIndex(measurement);
    return [index - 1, index, index + 1].some((nearbyIndex) =>
      buckets.get(nearbyIndex)?.some((other) => isDuplicateMeasurement(measurement, other)),
    );
  }

  knownMeasurements.forEach(addToBucket);
  const uniqueCandidates: Candidate[] = [];
  for (const candidate of candidates) {
    if (hasDuplicate(candidate)) continue;
    addToBucket(candidate);
    uniqueCandidates.push(candidate);
  }
  return uniqueCandidates;
}

/**
 * The start of the period to read from Health: everything on the first sync. It also covers
 * `unexportedEntries`, so that a write that Health already has is recognized.
 */
export function getReadStart(
  lastSync: RecordedDateTime | null,
  unexportedEntries: WeightEntry[],
): Date {
  if (lastSync === null) return new Date(0);
  const startTime = unexportedEntries.reduce(
    (time, entry) => Math.min(time, Date.parse(entry.measuredAt) - DUPLICATE_MILLISECONDS),
    Date.parse(lastSync) - READ_OVERLAP_DAY_COUNT * MILLISECONDS_PER_DAY,
  );
  return new Date(startTime);
}
