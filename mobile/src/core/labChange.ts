import { normalizeMarker } from './labMarkers';
import { convertLabValue, type LabMeasurement } from './labUnits';
import { roundHalfUp } from './rounding';

/** Finer than any lab report, and coarser than the error of subtracting doubles below 1,000,000. */
const CHANGE_FRACTION_DIGITS = 8;

/** The difference in `current.unit`, or `null` when the two results cannot be compared. */
export function calculateLabChange(
  previous: LabMeasurement,
  current: LabMeasurement,
): number | null {
  if (normalizeMarker(previous.marker) !== normalizeMarker(current.marker)) return null;
  const previousValue = convertLabValue(previous, current.unit);
  if (previousValue === null) return null;
  return roundHalfUp(current.value - previousValue, CHANGE_FRACTION_DIGITS);
}
