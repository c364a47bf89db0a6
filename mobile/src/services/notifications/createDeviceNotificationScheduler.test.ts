import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createDeviceNotificationScheduler } from './createDeviceNotificationScheduler';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const REQUEST = { identifier: 'dose', fireAt: new Date(2027, 0, 18, 8, 30), title: 'T', body: 'B' };

afterEach(() => {
  jest.restoreAllMocks();
  Object.values(library)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
});

function createAndroidScheduler(apiLevel = 34) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return createDeviceNotificationScheduler();
}

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (status, expected) => {
    library.getPermissionsAsync.mockResolvedValue(status);

    expect(await createDeviceNotificationScheduler().getPermission()).toBe(expected);
  });

  it('creates the Android channel first, without which no prompt shows', async () => {
    library.requestPermissionsAsync.mockImplementation(async () => ({
      granted: library.setNotificationChannelAsync.mock.calls.length > 0,
    }));

    expect(await createAndroidScheduler().requestPermission('Reminders')).toBe('granted');
  });
});

describe('scheduling', () => {
  const getLastTrigger = () => library.scheduleNotificationAsync.mock.lastCall[0].trigger;

  it('uses a wall-clock trigger with a 1-based month and no time zone on iOS', async () => {
    await createDeviceNotificationScheduler().schedule(REQUEST);

    expect(getLastTrigger()).toEqual({
      type: 'calendar',
      ...{ year: 2027, month: 1, day: 18, hour: 8, minute: 30, second: 0 },
    });
  });

  it('uses a date trigger on the registered channel on Android', async () => {
    const scheduler = createAndroidScheduler();
    await scheduler.registerChannel('Reminders');
    await scheduler.schedule(REQUEST);

    const [channelId] = library.setNotificationChannelAsync.mock.lastCall;
    expect(getLastTrigger()).toEqual({ type: 'date', date: REQUEST.fireAt, channelId });
  });

  it('rejects when the system refuses the request', async () => {
    library.scheduleNotificationAsync.mockRejectedValue(new Error('Trigger is in the past'));

    await expect(createDeviceNotificationScheduler().schedule(REQUEST)).rejects.toThrow('past');
  });

  it('lists pending and delivered notifications by identifier', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'pending' }]);
    library.getPresentedNotificationsAsync.mockResolvedValue([{ request: { identifier: 'seen' } }]);
    const scheduler = createDeviceNotificationScheduler();

    expect(await scheduler.listPendingIdentifiers()).toEqual(['pending']);
    expect(await scheduler.listDeliveredIdentifiers()).toEqual(['seen']);
  });

  it('removes delivered notifications as well as pending ones', async () => {
    await createDeviceNotificationScheduler().removeAll();

    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('shows a reminder while the app is in the foreground', async () => {
    createDeviceNotificationScheduler();
    const [handler] = library.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

describe('taps', () => {
  const responseListeners = new Set();
  let lastResponse;

  function tapNotification(identifier: string) {
    lastResponse = { notification: { date: 1, request: { identifier } } };
    responseListeners.forEach((listener) => listener(lastResponse));
  }

  function subscribe() {
    const identifiers: string[] = [];
    const unsubscribe = createDeviceNotificationScheduler().subscribeToTaps((identifier) =>
      identifiers.push(identifier),
    );
    return { identifiers, unsubscribe };
  }

  beforeEach(() => {
    responseListeners.clear();
    lastResponse = null;
    library.getLastNotificationResponse.mockImplementation(() => lastResponse);
    library.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
    library.addNotificationResponseReceivedListener.mockImplementation((listener) => {
      responseListeners.add(listener);
      return { remove: () => responseListeners.delete(listener) };
    });
  });

  it('reports the tap that launched the app', () => {
    tapNotification('launch');

    expect(subscribe().identifiers).toEqual(['launch']);
  });

  it('reports the launch tap once when it also arrives as an event', () => {
    tapNotification('launch');
    const { identifiers } = subscribe();
    tapNotification('launch');

    expect(identifiers).toEqual(['launch']);
  });

  it('does not replay a reported tap to the next subscriber', () => {
    const { unsubscribe } = subscribe();
    tapNotification('dose');
    unsubscribe();

    expect(subscribe().identifiers).toEqual([]);
  });

  it('stops reporting after unsubscribing', () => {
    const { identifiers, unsubscribe } = subscribe();
    tapNotification('first');
    unsubscribe();
    tapNotification('second');

    expect(identifiers).toEqual(['first']);
  });
});

describe('the "Alarms & reminders" page', () => {
  it('opens from Android 12', async () => {
    await createAndroidScheduler(31).openExactAlarmSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });

  it('does not exist before Android 12', () => {
    expect(createAndroidScheduler(30).openExactAlarmSettings).toBeNull();
  });

  it('does not exist on iOS', () => {
    expect(createDeviceNotificationScheduler().openExactAlarmSettings).toBeNull();
  });
});
