import type { Adherence } from '@/core/adherence';
import { toLocalDate, type LocalDate } from '@/core/calendar';
import { listCurrentDoses, listNextDoses, type ScheduledDose } from '@/core/dueDoses';
import type { Compound, DoseLog } from '@/core/model';
import type { ScheduleDetails } from '@/core/scheduleDetails';
import { readAdherence } from './adherence';
import { findCompound, findFirstLogDate } from './compounds';
import type { Database } from './database';
import { listRecentDoseLogs } from './doseLogs';
import { listTrackedSchedules } from './dueDoses';
import { listCompoundSchedules } from './schedules';

export interface CompoundOverview {
  compound: Compound;
  schedules: ScheduleDetails[];
  /** The earliest dose that Today shows, which can be overdue, or else the next one. */
  nextDose: ScheduledDose | null;
  adherence: Adherence;
  recentLogs: DoseLog[];
  hasLogs: boolean;
  /** More logs follow `recentLogs` within the visible history. */
  hasMoreLogs: boolean;
  /** Some logs precede `historyStartDate`. */
  hasHiddenLogs: boolean;
}

interface CompoundOverviewQuery {
  compoundId: string;
  now: Date;
  historyStartDate: LocalDate | null;
  logLimit: number;
}

export function readCompoundOverview(
  database: Database,
  { compoundId, now, historyStartDate, logLimit }: CompoundOverviewQuery,
): CompoundOverview | null {
  const compound = findCompound(database, compoundId);
  if (compound === null) return null;
  const schedules = listCompoundSchedules(database, compoundId);
  const trackedSchedules = listTrackedSchedules(database, toLocalDate(now), compoundId);
  const firstLogDate = findFirstLogDate(database, compoundId);
  const logs = listRecentDoseLogs(database, compoundId, {
    fromDate: historyStartDate,
    limit: logLimit + 1,
  });
  return {
    compound,
    schedules,
    nextDose:
      listCurrentDoses(trackedSchedules, now)[0] ?? listNextDoses(trackedSchedules, now)[0] ?? null,
    adherence: readAdherence(database, { compoundId, schedules }, now),
    recentLogs: logs.slice(0, logLimit),
    hasLogs: firstLogDate !== null,
    hasMoreLogs: logs.length > logLimit,
    hasHiddenLogs:
      firstLogDate !== null && historyStartDate !== null && firstLogDate < historyStartDate,
  };
}
