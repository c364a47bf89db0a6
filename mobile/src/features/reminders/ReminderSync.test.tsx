import { buildDoseLog } from '@cadra/dev/testing/builders';
import {
  fillField,
  flushUpdates,
  pressControl,
  renderApp,
  setAppState,
} from '@cadra/dev/testing/renderApp';
import { storeSchedule } from '@cadra/dev/testing/storeSchedule';
import { act, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';
import { saveDoseLog } from '@/db/doseLogs';
import { updateSettings } from '@/db/settings';

const MONDAY_IDENTIFIER = 'schedule@2027-01-11';
const LOG_DOSE_URL =
  '/doses/new?compoundId=compound&scheduleId=schedule&scheduledDate=2027-01-11&siteZone=leftAbdomen';

/** Starts at 07:00 on the Monday of a weekly 08:00 schedule. */
function renderWithSchedule({ permission = 'granted', url = '/', prepare } = {}) {
  return renderApp({
    url,
    now: '2027-01-11T07:00:00',
    prepare(database, services) {
      services.notifications.permission = permission;
      storeSchedule(database);
      prepare?.(database, services);
    },
  });
}

function listPendingIdentifiers(notifications) {
  return notifications.listPending().map(({ identifier }) => identifier);
}

async function tapNotification(notifications, identifier) {
  act(() => notifications.tap(identifier));
  await flushUpdates();
}

describe('sync', () => {
  test('a launch schedules the next 30 days', async () => {
    const { notifications } = await renderWithSchedule();
    expect(notifications.listPending()).toHaveLength(5);
  });

  test('a skip cancels its reminder', async () => {
    const { notifications } = await renderWithSchedule();
    await pressControl(/^Skip dose/);
    expect(listPendingIdentifiers(notifications)).not.toContain(MONDAY_IDENTIFIER);
  });

  test('undoing a skip restores its reminder', async () => {
    const { notifications } = await renderWithSchedule();
    await pressControl(/^Skip dose/);
    await pressControl('Undo');
    expect(listPendingIdentifiers(notifications)).toContain(MONDAY_IDENTIFIER);
  });

  test('returning to the foreground extends the plan', async () => {
    const { notifications } = await renderWithSchedule();
    await setAppState('background');
    jest.setSystemTime(new Date('2027-02-01T07:00:00'));
    await setAppState('active');
    expect(listPendingIdentifiers(notifications).at(-1)).toBe('schedule@2027-03-01');
  });

  test('a change of locale rewrites the texts', async () => {
    const prepare = (database) => updateSettings(database, { showReminderDetails: true });
    const { notifications, deviceLocale } = await renderWithSchedule({ prepare });
    deviceLocale.updateSettings({ languageTags: ['en-DE'], decimalSeparator: ',' });
    await setAppState('active');
    expect(notifications.listPending()[0].body).toBe('Tirzepatide 2,5 mg');
  });
});

describe('text', () => {
  test('by default it names no compound or amount', async () => {
    const { notifications } = await renderWithSchedule();
    expect(notifications.listPending()[0]).toMatchObject({
      title: 'Reminder',
      body: 'You have 1 entry due.',
    });
  });

  test('the setting adds the compound and amount', async () => {
    const { notifications } = await renderWithSchedule({ url: '/settings' });
    await pressControl('Details in reminders', 'switch');
    expect(notifications.listPending()[0].body).toBe('Tirzepatide 2.5 mg');
  });

  test('the last reminder asks to open the app', async () => {
    const { notifications } = await renderWithSchedule();
    expect(notifications.listPending().at(-1).body).toMatch(/Open Cadra to keep/);
  });
});

describe('taps', () => {
  test('a tap for one due dose opens Log Dose prefilled', async () => {
    const { notifications } = await renderWithSchedule();
    await tapNotification(notifications, MONDAY_IDENTIFIER);
    expect(routerScreen).toHavePathnameWithParams(LOG_DOSE_URL);
  });

  test('a tap for the dose whose form is open keeps that form', async () => {
    const { notifications } = await renderWithSchedule();
    await pressControl(/^Log dose: Tirzepatide/);
    await fillField('Amount', '2');
    await tapNotification(notifications, MONDAY_IDENTIFIER);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2');
  });

  test('the tap that launched the app opens Log Dose', async () => {
    const prepare = (_, { notifications }) => notifications.tap(MONDAY_IDENTIFIER);
    await renderWithSchedule({ prepare });
    expect(routerScreen).toHavePathnameWithParams(LOG_DOSE_URL);
  });

  test('a tap for a dose that was logged since opens Today', async () => {
    const link = { scheduleId: 'schedule', scheduledDate: '2027-01-11' };
    const prepare = (database) => saveDoseLog(database, buildDoseLog(link));
    const { notifications } = await renderWithSchedule({ url: '/log', prepare });
    await tapNotification(notifications, MONDAY_IDENTIFIER);
    expect(routerScreen).toHavePathname('/');
  });

  test('a tap for several doses closes the open screen and shows Today', async () => {
    const prepare = (database) => storeSchedule(database, { id: 'second' });
    const { notifications } = await renderWithSchedule({ prepare });
    await pressControl('Compounds');
    await tapNotification(notifications, notifications.listPending()[0].identifier);
    expect(routerScreen).toHavePathname('/');
  });

  test('a tap waits until the app is unlocked', async () => {
    const { authenticator } = await renderWithSchedule({
      prepare(database, services) {
        updateSettings(database, { lockEnabled: true });
        services.authenticator.promptResult = 'cancelled';
        services.notifications.tap(MONDAY_IDENTIFIER);
      },
    });
    expect(routerScreen).toHavePathname('/');
    authenticator.promptResult = 'success';
    await pressControl(/Unlock/);
    expect(routerScreen).toHavePathnameWithParams(LOG_DOSE_URL);
  });
});

describe('banner', () => {
  test('a launch does not ask for permission', async () => {
    const { notifications } = await renderWithSchedule({ permission: 'undetermined' });
    expect(notifications.promptCount).toBe(0);
  });

  test('a permission that was never requested can be granted from Today', async () => {
    const { notifications } = await renderWithSchedule({ permission: 'undetermined' });
    await pressControl('Allow notifications');
    expect(listPendingIdentifiers(notifications)).toContain(MONDAY_IDENTIFIER);
  });

  test('a denied permission links to the system settings', async () => {
    const { callCounts } = await renderWithSchedule({ permission: 'denied' });
    await pressControl('Open settings');
    expect(callCounts.openSystemSettings).toBe(1);
  });

  test('granting the permission in the system settings removes the banner', async () => {
    const { notifications } = await renderWithSchedule({ permission: 'denied' });
    notifications.permission = 'granted';
    await setAppState('active');
    expect(screen.queryByText('Reminders can’t reach you')).toBeNull();
  });

  test('a denied permission is not mentioned while reminders are off', async () => {
    const prepare = (database) => storeSchedule(database, { remindersOn: false });
    await renderWithSchedule({ permission: 'denied', prepare });
    expect(screen.queryByText('Reminders can’t reach you')).toBeNull();
  });

  test('a rejected request is reported and can be retried', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { notifications } = await renderWithSchedule();
    await pressControl(/^Skip dose/);
    notifications.rejectNextRequest();
    await pressControl('Undo');
    await pressControl('Try again');
    expect(listPendingIdentifiers(notifications)).toContain(MONDAY_IDENTIFIER);
  });
});

test("on Android, Settings opens the system's exact alarm page", async () => {
  const openExactAlarmSettings = jest.fn().mockResolvedValue(undefined);
  const prepare = (_, { notifications }) =>
    Object.assign(notifications, { openExactAlarmSettings });
  await renderWithSchedule({ url: '/settings', prepare });
  await pressControl(/^On-time reminders/);
  expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
});
