import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NotificationPermission, NotificationScheduler } from './NotificationScheduler';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;

export function createDeviceNotificationScheduler(): NotificationScheduler {
  // Without a handler, nothing shows while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission(channelName) {
      await registerChannel(channelName);
      const options = { ios: { allowAlert: true, allowSound: true } };
      return toPermission(await Notifications.requestPermissionsAsync(options));
    },
    registerChannel,
    async schedule({ identifier, fireAt, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true },
        trigger: createTrigger(fireAt),
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async listPendingIdentifiers() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async listDeliveredIdentifiers() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },
    dismiss: Notifications.dismissNotificationAsync,
    async removeAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL
        ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : null,
  };
}

/** A fresh install on Android 13 reports `denied`, so `canAskAgain` decides, not `status`. */
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function registerChannel(channelName: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** A calendar trigger follows the wall clock into another time zone, but only iOS has one. */
function createTrigger(fireAt: Date): Notifications.SchedulableNotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date: fireAt, channelId: CHANNEL_ID };
  return {
    type: CALENDAR,
    year: fireAt.getFullYear(),
    month: fireAt.getMonth() + 1,
    day: fireAt.getDate(),
    hour: fireAt.getHours(),
    minute: fireAt.getMinutes(),
    second: fireAt.getSeconds(),
  };
}

function subscribeToTaps(listener: (identifier: string) => void): () => void {
  let lastTapKey: string | null = null;

  function reportTap({ notification }: Notifications.NotificationResponse): void {
    // Cleared so that the next subscriber does not take it for the tap that launched the app.
    Notifications.clearLastNotificationResponse();
    // The tap that launched the app can arrive both as the last response and as an event.
    const tapKey = `${notification.request.identifier}@${notification.date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    listener(notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}
