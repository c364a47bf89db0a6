import type {
  NotificationPermission,
  NotificationRequest,
  NotificationScheduler,
} from '@/services/notifications/NotificationScheduler';

const IOS_PENDING_LIMIT = 64;

export interface FakeNotifications extends NotificationScheduler {
  permission: NotificationPermission;
  /** The user's answer to the system prompt, which shows only while `undetermined`. */
  promptResult: 'granted' | 'denied';
  promptCount: number;
  channelName: string | null;
  /** Sorted by `fireAt`. */
  listPending(): NotificationRequest[];
  listDelivered(): NotificationRequest[];
  /** Moves a pending request to the delivered list. */
  deliver(identifier: string): void;
  /** Without a subscriber, the tap is held for the first one, like the tap that launches the app. */
  tap(identifier: string): void;
  /** Makes the next `schedule` call reject. */
  rejectNextRequest(): void;
}

export function createFakeNotifications(): FakeNotifications {
  const pendingRequests = new Map<string, NotificationRequest>();
  const deliveredRequests = new Map<string, NotificationRequest>();
  const tapListeners = new Set<(identifier: string) => void>();
  const unreportedTaps: string[] = [];
  let shouldRejectNextRequest = false;

  const fake: FakeNotifications = {
    permission: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
    channelName: null,
    openExactAlarmSettings: null,

    getPermission: async () => fake.permission,
    async requestPermission(channelName) {
      fake.channelName = channelName;
      if (fake.permission === 'undetermined') {
        fake.promptCount += 1;
        fake.permission = fake.promptResult;
      }
      return fake.permission;
    },
    async registerChannel(channelName) {
      fake.channelName = channelName;
    },
    async schedule(request) {
      if (shouldRejectNextRequest) {
        shouldRejectNextRequest = false;
        throw new Error(`Injected failure: schedule(${request.identifier})`);
      }
      pendingRequests.delete(request.identifier);
      pendingRequests.set(request.identifier, request);
      // iOS keeps the most recently added requests, not the nearest.
      const evictedIdentifiers = [...pendingRequests.keys()].slice(0, -IOS_PENDING_LIMIT);
      evictedIdentifiers.forEach((identifier) => pendingRequests.delete(identifier));
    },
    async cancel(identifier) {
      pendingRequests.delete(identifier);
    },
    listPendingIdentifiers: async () => [...pendingRequests.keys()],
    listDeliveredIdentifiers: async () => [...deliveredRequests.keys()],
    async dismiss(identifier) {
      deliveredRequests.delete(identifier);
    },
    async removeAll() {
      pendingRequests.clear();
      deliveredRequests.clear();
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      unreportedTaps.splice(0).forEach((identifier) => listener(identifier));
      return () => tapListeners.delete(listener);
    },

    listPending: () =>
      [...pendingRequests.values()].sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime()),
    listDelivered: () => [...deliveredRequests.values()],
    deliver(identifier) {
      const request = pendingRequests.get(identifier);
      if (!request) throw new Error(`No pending notification has identifier "${identifier}"`);
      pendingRequests.delete(identifier);
      deliveredRequests.set(identifier, request);
    },
    tap(identifier) {
      deliveredRequests.delete(identifier);
      if (tapListeners.size === 0) unreportedTaps.push(identifier);
      tapListeners.forEach((listener) => listener(identifier));
    },
    rejectNextRequest() {
      shouldRejectNextRequest = true;
    },
  };
  return fake;
}
