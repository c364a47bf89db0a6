import assert from 'node:assert/strict';
import { getDoseKey } from '@/core/dueDoses';
import type { LogbookTables } from '@/core/logbook';
import { calculateVialRemainder } from '@/core/vialRemainder';
import type { Database } from '@/db/database';
import { readLogbook } from '@/db/readLogbook';
import { readTimelinePage, TIMELINE_TYPES, type TimelineCursor } from '@/db/timeline';
import { readTodayOverview } from '@/db/todayOverview';
import { readVialData } from '@/db/vialOverview';
import type { FakeNotifications } from '../../fakes/createFakeNotifications';
import {
  countEarlierDoses,
  expandSchedules,
  findDueDose,
  getRemainingAmount,
  getToday,
  listReminders,
  listTimelineIds,
  shiftDate,
  type ExpectedSchedule,
} from './oracle';
import type { Simulation } from './Simulation';

const AMOUNT_TOLERANCE = 1e-6;

/** Throws unless what the screens read, and the notifications, agree with the stored rows. */
export async function assertConsistency({ database, notifications }: Simulation): Promise<void> {
  const now = new Date();
  const { tables } = await readLogbook(database, async () => {});
  const schedules = expandSchedules(tables, now);
  assertDueDoses(database, schedules, now);
  assertWeek(database, tables, schedules, now);
  assertTimeline(database, tables);
  assertVialAmounts(database, tables, now);
  assertNotifications(notifications, schedules, now);
}

function assertDueDoses(database: Database, schedules: ExpectedSchedule[], now: Date): void {
  const { dueDoses, earlierDoseCount } = readTodayOverview(database, now);
  assert.deepEqual(
    dueDoses.map((dose) => [getDoseKey(dose), dose.dueAt.getTime(), dose.amount]).sort(),
    schedules
      .flatMap((expected) => findDueDose(expected, now) ?? [])
      .map(({ key, time, amount }) => [key, time, amount])
      .sort(),
  );
  assert.equal(
    earlierDoseCount,
    schedules.reduce((count, expected) => count + countEarlierDoses(expected, now), 0),
  );
}

function assertWeek(
  database: Database,
  { doseLogs }: LogbookTables,
  schedules: ExpectedSchedule[],
  now: Date,
): void {
  const openDoses = schedules.flatMap(({ doses }) => doses).filter(({ isOpen }) => isOpen);
  assert.deepEqual(
    readTodayOverview(database, now).week.map((day) => ({
      date: day.date,
      openKeys: day.openDoses.map(getDoseKey).sort(),
      logIds: day.logs.map(({ doseLog }) => doseLog.id).sort(),
    })),
    [-3, -2, -1, 0, 1, 2, 3]
      .map((dayCount) => shiftDate(getToday(now), dayCount))
      .map((date) => ({
        date,
        openKeys: openDoses
          .filter((dose) => dose.date === date)
          .map(({ key }) => key)
          .sort(),
        logIds: doseLogs
          .filter(
            ({ takenAt, scheduleId, scheduledDate }) =>
              takenAt.startsWith(date) || (scheduleId !== null && scheduledDate === date),
          )
          .map(({ id }) => id)
          .sort(),
      })),
  );
}

function assertTimeline(database: Database, tables: LogbookTables): void {
  const filter = { types: TIMELINE_TYPES, compoundId: null, startDate: null };
  const ids: string[] = [];
  let cursor: TimelineCursor | null = null;
  do {
    const page = readTimelinePage(database, filter, cursor);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor !== null);
  assert.deepEqual(ids, listTimelineIds(tables));
}

function assertVialAmounts(database: Database, tables: LogbookTables, now: Date): void {
  for (const vial of tables.vials) {
    const data = readVialData(database, vial.id, getToday(now));
    assert(data, `readVialData returned null for ${vial.id}`);
    const remainder = calculateVialRemainder(vial, data.doseTotals);
    const expectedAmount = getRemainingAmount(tables, vial);
    assert(
      remainder.type === 'known'
        ? Math.abs(remainder.amount - expectedAmount) < AMOUNT_TOLERANCE
        : Number.isNaN(expectedAmount),
      `Vial ${vial.id} has remainder ${JSON.stringify(remainder)}, expected ${expectedAmount}`,
    );
  }
}

function assertNotifications(
  notifications: FakeNotifications,
  schedules: ExpectedSchedule[],
  now: Date,
): void {
  assert.deepEqual(
    notifications.listPending().map(({ fireAt, identifier }) => ({
      time: fireAt.getTime(),
      keys: identifier.split(',').sort(),
    })),
    listReminders(schedules, now),
  );
  const openDoses = schedules.flatMap(({ doses }) => doses).filter(({ isOpen }) => isOpen);
  for (const key of notifications
    .listDelivered()
    .flatMap(({ identifier }) => identifier.split(','))) {
    assert(
      openDoses.some((dose) => dose.key === key),
      `A delivered notification names ${key}, which is not open`,
    );
  }
}
