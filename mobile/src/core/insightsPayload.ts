import {
  countDaysBetween,
  getRangeEndingOn,
  getRecordedDate,
  type DateRange,
  type LocalDate,
} from './calendar';
import { getUnitKey } from './insightPlaceholders';
import { INSIGHTS_DAY_COUNT, type InsightsLab, type InsightsSeries } from './insightsContract';
import { findMarkerKey, listMarkerUnits, normalizeMarker } from './labMarkers';
import type { CheckIn, Compound, DoseLog, LabResult, WeightEntry } from './model';
import { roundHalfUp } from './rounding';

/** The records of the period, oldest first. */
export interface InsightRecords {
  takenDoses: (Pick<DoseLog, 'compoundId' | 'amount' | 'unit' | 'takenAt'> &
    Pick<Compound, 'name' | 'templateKey'>)[];
  checkIns: Omit<CheckIn, 'id' | 'note'>[];
  weights: Pick<WeightEntry, 'measuredAt' | 'kg'>[];
  labs: Omit<LabResult, 'id' | 'note'>[];
}

export interface InsightsPayload {
  /** The only part that is sent. */
  series: InsightsSeries;
  /** The text that each key in `series` stands for. */
  namesByKey: Map<string, string>;
  periodStart: LocalDate;
  periodEnd: LocalDate;
}

export function getInsightsPeriod(today: LocalDate): DateRange {
  return getRangeEndingOn(today, INSIGHTS_DAY_COUNT);
}

/** Replaces dates with day offsets, and everything that the user typed with keys. */
export function buildInsightsPayload(
  records: InsightRecords,
  today: LocalDate,
  getMarkerName: (marker: string) => string,
): InsightsPayload {
  const namesByKey = new Map<string, string>();
  const keysBySubject = new Map<string, string>();
  let customKeyCount = 0;

  /** A second compound made from one template gets a custom key, so the two stay apart. */
  function assignKey(subject: string, listedKey: string | null, name: string): string {
    const assignedKey = keysBySubject.get(subject);
    if (assignedKey) return assignedKey;
    const key = listedKey && !namesByKey.has(listedKey) ? listedKey : `custom${++customKeyCount}`;
    keysBySubject.set(subject, key);
    namesByKey.set(key, name);
    return key;
  }

  function toLab({ marker, value, unit, drawnOn }: InsightRecords['labs'][number]): InsightsLab {
    const dayOffset = getDayOffset(drawnOn);
    const name = getMarkerName(marker);
    const subject = normalizeMarker(marker);
    if (listMarkerUnits(marker).includes(unit)) {
      return { dayOffset, marker: assignKey(subject, findMarkerKey(marker), name), value, unit };
    }
    // The unit is not sent, so each one needs its own key or the proxy would compare across units.
    const key = assignKey(JSON.stringify([subject, unit.trim().toLowerCase()]), null, name);
    namesByKey.set(getUnitKey(key), unit);
    return { dayOffset, marker: key, value, unit: null };
  }

  function getDayOffset(dateOrDateTime: string): number {
    return countDaysBetween(today, getRecordedDate(dateOrDateTime));
  }

  const series: InsightsSeries = {
    doses: records.takenDoses.map(({ compoundId, templateKey, name, amount, unit, takenAt }) => ({
      dayOffset: getDayOffset(takenAt),
      compound: assignKey(compoundId, templateKey, name),
      amount,
      unit,
    })),
    checkIns: records.checkIns.map(({ day, energy, mood, sleep, libido, morningErection }) => ({
      dayOffset: getDayOffset(day),
      energy,
      mood,
      sleep,
      libido,
      morningErection,
    })),
    weights: records.weights.map(({ measuredAt, kg }) => ({
      dayOffset: getDayOffset(measuredAt),
      kg: roundHalfUp(kg, 2),
    })),
    labs: records.labs.map(toLab),
  };
  return { series, namesByKey, periodStart: getInsightsPeriod(today).fromDate, periodEnd: today };
}
