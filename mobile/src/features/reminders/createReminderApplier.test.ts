import { createFakeNotifications } from '@cadra/dev/fakes/createFakeNotifications';
import { buildCompound, buildDoseLog, buildSchedule } from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { toInstant, toLocalDate, toRecordedDateTime, toTimeOfDay } from '@/core/calendar';
import { saveDoseLog } from '@/db/doseLogs';
import { readOccurrenceChoices } from '@/db/dueDoses';
import { deleteRow, saveRow } from '@/db/rows';
import { compounds, schedules } from '@/db/schema';
import { updateSettings } from '@/db/settings';
import { createReminderApplier } from './createReminderApplier';

const texts = {
  channelName: 'Reminders',
  formatReminder: (_, showsDetails) => ({ title: 'Cadra', body: showsDetails ? 'Details' : 'Due' }),
};

let database;
let notifications;
let applyReminders;

beforeEach(async () => {
  database = await createTestDatabase();
  notifications = createFakeNotifications();
  notifications.permission = 'granted';
  applyReminders = createReminderApplier(database, notifications);
  jest.useFakeTimers({ now: toInstant('2027-01-11', '07:00') });
  saveRow(database, compounds, buildCompound());
  saveDailySchedule();
});

afterEach(() => {
  jest.useRealTimers();
});

function saveDailySchedule(overrides = {}) {
  saveRow(database, schedules, buildSchedule({ type: 'daily', ...overrides }));
}

/** Logs a dose at the given time against the occurrence that Log Dose preselects. */
function logDoseAt(date, time) {
  const takenAt = toInstant(date, time);
  jest.setSystemTime(takenAt);
  const { preselectedDose } = readOccurrenceChoices(database, { compoundId: 'compound', takenAt });
  const link = { scheduleId: preselectedDose.schedule.id, scheduledDate: preselectedDose.date };
  return saveDoseLog(database, buildDoseLog({ ...link, takenAt: toRecordedDateTime(takenAt) }));
}

function getFirstPendingTime() {
  const [{ fireAt }] = notifications.listPending();
  return `${toLocalDate(fireAt)} ${toTimeOfDay(fireAt)}`;
}

test("a 23:00 dose logged at 00:30 keeps that night's reminder", async () => {
  saveDailySchedule({ timeOfDay: '23:00' });
  logDoseAt('2027-01-12', '00:30');
  await applyReminders(texts);
  expect(getFirstPendingTime()).toBe('2027-01-12 23:00');
});

test('moving the time of a dose that is logged brings no second reminder today', async () => {
  saveDailySchedule({ timeOfDay: '09:00' });
  logDoseAt('2027-01-11', '09:00');
  saveDailySchedule({ timeOfDay: '09:30' });
  await applyReminders(texts);
  expect(getFirstPendingTime()).toBe('2027-01-12 09:30');
});

describe('a 20:00 dose logged at 19:50', () => {
  let undoLog;

  beforeEach(async () => {
    saveDailySchedule({ timeOfDay: '20:00' });
    await applyReminders(texts);
    undoLog = logDoseAt('2027-01-11', '19:50');
    await applyReminders(texts);
  });

  test('has its notification cancelled', () => {
    expect(getFirstPendingTime()).toBe('2027-01-12 20:00');
  });

  test('has its notification restored by an undo at 19:55', async () => {
    jest.setSystemTime(toInstant('2027-01-11', '19:55'));
    undoLog(database);
    await applyReminders(texts);
    expect(getFirstPendingTime()).toBe('2027-01-11 20:00');
  });
});

test('logging a dose dismisses its delivered notification', async () => {
  await applyReminders(texts);
  notifications.deliver('schedule@2027-01-11');
  logDoseAt('2027-01-11', '08:05');
  await applyReminders(texts);
  expect(notifications.listDelivered()).toEqual([]);
});

test('two concurrent runs schedule each occurrence once', async () => {
  const schedule = jest.spyOn(notifications, 'schedule');
  await Promise.all([applyReminders(texts), applyReminders(texts)]);
  expect(schedule).toHaveBeenCalledTimes(30);
});

test.each([
  ['reminders are switched off', () => saveDailySchedule({ remindersOn: false })],
  ['the schedule is paused', () => saveDailySchedule({ active: false })],
  ['the schedule is deleted', () => deleteRow(database, schedules, 'schedule')],
  [
    'the compound is archived',
    () => saveRow(database, compounds, buildCompound({ archived: true })),
  ],
  ['the compound is deleted', () => deleteRow(database, compounds, 'compound')],
])('nothing is pending after %s', async (_, write) => {
  await applyReminders(texts);
  write();
  await applyReminders(texts);
  expect(notifications.listPending()).toEqual([]);
});

test('a changed time replaces the pending requests', async () => {
  await applyReminders(texts);
  saveDailySchedule({ timeOfDay: '09:30' });
  await applyReminders(texts);
  expect(notifications.listPending().map(({ fireAt }) => toTimeOfDay(fireAt))).toEqual(
    Array(30).fill('09:30'),
  );
});

test('a changed text replaces the pending requests', async () => {
  await applyReminders(texts);
  updateSettings(database, { showReminderDetails: true });
  await applyReminders(texts);
  expect(notifications.listPending().map(({ body }) => body)).toEqual(Array(30).fill('Details'));
});

test('the first run after a launch registers every request again', async () => {
  await applyReminders(texts);
  const schedule = jest.spyOn(notifications, 'schedule');
  await createReminderApplier(database, notifications)(texts);
  expect(schedule).toHaveBeenCalledTimes(30);
});

test('a request that the system lost is registered again', async () => {
  await applyReminders(texts);
  await notifications.removeAll();
  await applyReminders(texts);
  expect(notifications.listPending()).toHaveLength(30);
});

test('a new schedule displaces the most distant of 64 requests, not the nearest', async () => {
  saveDailySchedule({ id: 'noon', timeOfDay: '12:00' });
  saveDailySchedule({ id: 'evening', timeOfDay: '20:00' });
  await applyReminders(texts);
  saveDailySchedule({ id: 'night', timeOfDay: '23:00' });
  await applyReminders(texts);
  const pendingDates = notifications.listPending().map(({ fireAt }) => toLocalDate(fireAt));
  expect([pendingDates.length, pendingDates[0], pendingDates.at(-1)]).toEqual([
    64,
    '2027-01-11',
    '2027-01-26',
  ]);
});

test('nothing is scheduled without permission', async () => {
  notifications.permission = 'denied';
  await applyReminders(texts);
  expect(notifications.listPending()).toEqual([]);
});

describe('one rejected request', () => {
  let failure;

  beforeEach(async () => {
    notifications.rejectNextRequest();
    failure = await applyReminders(texts).catch((error) => error);
  });

  test('is reported', () => {
    expect(failure.errors).toHaveLength(1);
  });

  test('does not drop the others', () => {
    expect(notifications.listPending()).toHaveLength(29);
  });

  test('is retried by the next run', async () => {
    await applyReminders(texts);
    expect(getFirstPendingTime()).toBe('2027-01-11 08:00');
  });
});
