import { createDeviceServices } from '@/services/createDeviceServices';
import type { NotificationScheduler } from '@/services/notifications/NotificationScheduler';
import type { DevServices } from '../DevServices';
import { createFakeBilling } from '../fakes/createFakeBilling';
import { createFakeHealthClient } from '../fakes/createFakeHealthClient';
import { createFakeInsightsClient } from '../fakes/createFakeInsightsClient';
import { createFakeNotifications } from '../fakes/createFakeNotifications';

/** The real services, except those that need a store, a proxy or Apple Health. */
export async function createPhoneServices(): Promise<DevServices> {
  const services = await createDeviceServices();
  return {
    ...services,
    notifications: mirrorNotifications(services.notifications),
    billing: createFakeBilling(),
    insights: createFakeInsightsClient(),
    health: createFakeHealthClient(),
  };
}

/** Repeats each request to a fake, from which the dev menu can list it and tap it. */
function mirrorNotifications(scheduler: NotificationScheduler): DevServices['notifications'] {
  const mirror = createFakeNotifications();
  const targets = [scheduler, mirror];
  return {
    ...scheduler,
    listPending: mirror.listPending,
    tap: mirror.tap,
    async schedule(request) {
      for (const target of targets) await target.schedule(request);
    },
    async cancel(identifier) {
      for (const target of targets) await target.cancel(identifier);
    },
    async removeAll() {
      for (const target of targets) await target.removeAll();
    },
    subscribeToTaps(listener) {
      const unsubscribers = targets.map((target) => target.subscribeToTaps(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
