import { and, between, eq, sql } from 'drizzle-orm';
import { addDays, type DateRange, type LocalDate } from '@/core/calendar';
import { MAX_CYCLE_DAY } from '@/core/checkInAverages';
import type { CheckIn, Compound } from '@/core/model';
import { findFirstCheckInDay, listCheckIns } from './checkIns';
import { listCompounds } from './compounds';
import type { Database } from './database';
import { doseLogs } from './schema';

export interface DoseCycle {
  compound: Compound;
  /** The dates with a taken dose, in ascending order. */
  doseDates: LocalDate[];
}

export interface CheckInHistory {
  range: DateRange;
  checkIns: CheckIn[];
  firstCheckInDay: LocalDate | null;
  /** Compounds with the fewest dose days first, because a daily compound has no cycle to show. */
  cycles: DoseCycle[];
}

export function readCheckInHistory(database: Database, range: DateRange): CheckInHistory {
  const date = sql<LocalDate>`substr(${doseLogs.takenAt}, 1, 10)`;
  const doseDays = database
    .selectDistinct({ compoundId: doseLogs.compoundId, date })
    .from(doseLogs)
    .where(
      and(
        between(
          doseLogs.takenAt,
          addDays(range.fromDate, -MAX_CYCLE_DAY),
          addDays(range.toDate, 1),
        ),
        eq(doseLogs.status, 'taken'),
      ),
    )
    .orderBy(doseLogs.takenAt)
    .all();

  const cycles = listCompounds(database)
    .map((compound) => ({
      compound,
      doseDates: doseDays.filter((day) => day.compoundId === compound.id).map((day) => day.date),
    }))
    .filter(({ doseDates }) => doseDates.length > 0)
    .sort((first, second) => first.doseDates.length - second.doseDates.length);

  return {
    range,
    checkIns: listCheckIns(database, range),
    firstCheckInDay: findFirstCheckInDay(database),
    cycles,
  };
}
