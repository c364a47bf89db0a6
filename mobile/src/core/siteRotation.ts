import {
  countDaysBetween,
  getRecordedDate,
  type LocalDate,
  type RecordedDateTime,
} from './calendar';
import type { DoseLog } from './model';
import { SITE_ZONES, type SiteZone } from './siteZones';

export type SiteDose = Pick<DoseLog, 'siteZone' | 'takenAt' | 'status'>;

export interface RotationCheck {
  siteZone: SiteZone | null;
  takenAt: RecordedDateTime;
  rotationDays: number;
}

/** Calendar days since each recently used zone was used. Negative for a later dose. */
export type ZoneAges = Partial<Record<SiteZone, number>>;

const MIN_TINT_DAY_COUNT = 7;

/** Negative when `dose` was recorded on a later day than `date`. */
export function countDaysSinceDose(dose: SiteDose, date: LocalDate): number {
  return countDaysBetween(getRecordedDate(dose.takenAt), date);
}

/**
 * Returns the taken dose in `siteZone` that is nearest in time to `takenAt`, among those at most
 * `rotationDays` calendar days before or after it.
 */
export function findRotationConflict<Dose extends SiteDose>(
  otherDoses: readonly Dose[],
  { siteZone, takenAt, rotationDays }: RotationCheck,
): Dose | null {
  if (siteZone === null) return null;
  const date = getRecordedDate(takenAt);
  const getDistance = (dose: Dose) => Math.abs(Date.parse(dose.takenAt) - Date.parse(takenAt));
  const conflicts = otherDoses
    .filter((dose) => dose.status === 'taken' && dose.siteZone === siteZone)
    .filter((dose) => Math.abs(countDaysSinceDose(dose, date)) <= rotationDays)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return conflicts[0] ?? null;
}

function getTintDayCount(rotationDays: number): number {
  return Math.max(MIN_TINT_DAY_COUNT, rotationDays);
}

/** The zones that the body map tints for a dose at `takenAt`. */
export function getZoneAges(
  otherDoses: readonly SiteDose[],
  { takenAt, rotationDays }: Omit<RotationCheck, 'siteZone'>,
): ZoneAges {
  const tintWindow = { takenAt, rotationDays: getTintDayCount(rotationDays) };
  const zoneAges: ZoneAges = {};
  for (const siteZone of SITE_ZONES) {
    const dose = findRotationConflict(otherDoses, { ...tintWindow, siteZone });
    if (dose) zoneAges[siteZone] = countDaysSinceDose(dose, getRecordedDate(takenAt));
  }
  return zoneAges;
}
