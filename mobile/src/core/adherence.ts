import {
  addDays,
  getRangeEndingOn,
  getRecordedDate,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from './calendar';
import type { DoseLog, DoseStatus, Schedule } from './model';
import { listOccurrences } from './occurrences';

const ADHERENCE_DAY_COUNT = 30;

export type DoseOutcome = DoseStatus | 'missed';
export type AdherenceLog = Pick<DoseLog, 'scheduleId' | 'scheduledDate' | 'takenAt' | 'status'>;

export interface Adherence {
  /** The outcomes of the tracked occurrences that have passed or have a log. */
  counts: Record<DoseOutcome, number>;
  scheduledCount: number;
  /** Oldest first. A day also shows its logs that count as no tracked occurrence. */
  days: { date: LocalDate; outcomes: DoseOutcome[] }[];
}

interface DatedOutcome {
  date: LocalDate;
  outcome: DoseOutcome;
}

export function getAdherenceRange(now: Date): DateRange {
  return getRangeEndingOn(toLocalDate(now), ADHERENCE_DAY_COUNT);
}

/** `schedules` are those that count: a paused one has no record of when it last ran. */
export function summarizeAdherence(
  schedules: Schedule[],
  logs: AdherenceLog[],
  now: Date,
): Adherence {
  const range = getAdherenceRange(now);
  const uncountedLogs = new Set(logs);
  const counts = { taken: 0, skipped: 0, missed: 0 };
  const datedOutcomes: DatedOutcome[] = [];

  for (const schedule of schedules) {
    const logsByDate = new Map(
      logs.filter((log) => log.scheduleId === schedule.id).map((log) => [log.scheduledDate, log]),
    );
    for (const { date, dueAt } of listOccurrences(schedule, [], range)) {
      const log = logsByDate.get(date);
      if (date < schedule.trackingStartDate || (log === undefined && dueAt > now)) continue;
      if (log !== undefined) uncountedLogs.delete(log);
      const outcome = log?.status ?? 'missed';
      counts[outcome] += 1;
      datedOutcomes.push({ date, outcome });
    }
  }
  for (const { scheduledDate, takenAt, status } of uncountedLogs) {
    const hasPassed = scheduledDate !== null && scheduledDate <= range.toDate;
    datedOutcomes.push({
      date: hasPassed ? scheduledDate : getRecordedDate(takenAt),
      outcome: status,
    });
  }

  const days = Array.from({ length: ADHERENCE_DAY_COUNT }, (_, dayIndex) => {
    const date = addDays(range.fromDate, dayIndex);
    const outcomes = datedOutcomes.filter((entry) => entry.date === date);
    return { date, outcomes: outcomes.map(({ outcome }) => outcome) };
  });
  return { counts, scheduledCount: counts.taken + counts.skipped + counts.missed, days };
}
