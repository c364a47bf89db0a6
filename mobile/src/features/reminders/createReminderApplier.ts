import { toLocalDate } from '@/core/calendar';
import { planReminders, selectObsoleteIdentifiers, type Reminder } from '@/core/reminderPlan';
import type { Database } from '@/db/database';
import { listTrackedSchedules } from '@/db/dueDoses';
import { readSettings } from '@/db/settings';
import type {
  NotificationRequest,
  NotificationScheduler,
} from '@/services/notifications/NotificationScheduler';

export interface ReminderTexts {
  channelName: string;
  formatReminder(
    reminder: Reminder,
    showsDetails: boolean,
  ): Pick<NotificationRequest, 'title' | 'body'>;
}

/** Rejects with an `AggregateError` after it has tried every request, if any of them failed. */
export type ApplyReminders = (texts: ReminderTexts) => Promise<void>;

/** Returns the function that makes the device's notifications match the logbook. */
export function createReminderApplier(
  database: Database,
  notifications: NotificationScheduler,
): ApplyReminders {
  // Empty at launch, so that the first run registers everything: Android lists a request as pending
  // even after the system has dropped its alarm.
  let registeredContents = new Map<string, string>();
  let previousRun: Promise<unknown> = Promise.resolve();

  async function applyPlan({ channelName, formatReminder }: ReminderTexts): Promise<void> {
    const [permission, pendingIdentifiers, deliveredIdentifiers] = await Promise.all([
      notifications.getPermission(),
      notifications.listPendingIdentifiers(),
      notifications.listDeliveredIdentifiers(),
    ]);
    const now = new Date();
    const schedules = listTrackedSchedules(database, toLocalDate(now));
    const { showReminderDetails } = readSettings(database);
    const requests = planReminders(schedules, now).map((reminder) => ({
      identifier: reminder.identifier,
      fireAt: reminder.fireAt,
      ...formatReminder(reminder, showReminderDetails),
    }));

    const plannedIdentifiers = new Set(requests.map(({ identifier }) => identifier));
    const keptIdentifiers = pendingIdentifiers.filter((id) => plannedIdentifiers.has(id));
    const staleIdentifiers = pendingIdentifiers.filter((id) => !plannedIdentifiers.has(id));
    const obsoleteIdentifiers = selectObsoleteIdentifiers(deliveredIdentifiers, schedules, now);
    registeredContents = new Map(
      [...registeredContents].filter(([identifier]) => keptIdentifiers.includes(identifier)),
    );

    // Stale requests go first: past its limit, iOS keeps the last added requests, not the nearest.
    const results = await Promise.allSettled([
      ...staleIdentifiers.map((identifier) => notifications.cancel(identifier)),
      ...obsoleteIdentifiers.map((identifier) => notifications.dismiss(identifier)),
    ]);
    if (permission === 'granted') {
      await notifications.registerChannel(channelName);
      results.push(...(await Promise.allSettled(requests.map(registerRequest))));
    }

    const errors = results.flatMap((result) => (result.status === 'rejected' ? result.reason : []));
    if (errors.length > 0) {
      throw new AggregateError(errors, `${errors.length} notification requests failed`);
    }
  }

  async function registerRequest(request: NotificationRequest): Promise<void> {
    const content = JSON.stringify(request);
    if (registeredContents.get(request.identifier) === content) return;
    await notifications.schedule(request);
    registeredContents.set(request.identifier, content);
  }

  return (texts) => {
    const run = previousRun.then(() => applyPlan(texts));
    previousRun = Promise.allSettled([run]);
    return run;
  };
}
