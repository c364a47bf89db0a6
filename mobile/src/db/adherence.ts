import { and, eq, gte, inArray, or } from 'drizzle-orm';
import { getAdherenceRange, summarizeAdherence, type Adherence } from '@/core/adherence';
import type { ScheduleDetails } from '@/core/scheduleDetails';
import type { Database } from './database';
import { doseLogs } from './schema';

export function readAdherence(
  database: Database,
  { compoundId, schedules }: { compoundId: string; schedules: ScheduleDetails[] },
  now: Date,
): Adherence {
  const { fromDate } = getAdherenceRange(now);
  const countedSchedules = schedules
    .filter(({ schedule, compound }) => schedule.active && !compound.archived)
    .map(({ schedule }) => schedule);
  const scheduleIds = countedSchedules.map((schedule) => schedule.id);
  const logs = database
    .select({
      scheduleId: doseLogs.scheduleId,
      scheduledDate: doseLogs.scheduledDate,
      takenAt: doseLogs.takenAt,
      status: doseLogs.status,
    })
    .from(doseLogs)
    .where(
      or(
        and(eq(doseLogs.compoundId, compoundId), gte(doseLogs.takenAt, fromDate)),
        // A dose taken early, before the range, can clear an occurrence within it.
        scheduleIds.length === 0
          ? undefined
          : and(inArray(doseLogs.scheduleId, scheduleIds), gte(doseLogs.scheduledDate, fromDate)),
      ),
    )
    .all();
  return summarizeAdherence(countedSchedules, logs, now);
}
