import { createFakeNotifications, type FakeNotifications } from '../fakes/createFakeNotifications';

const PERMISSION_STORAGE_KEY = 'cadra.notificationPermission';

/** The fake, with a permission that survives a reload as it does on a phone. */
export function createBrowserNotifications(): FakeNotifications {
  const fake = createFakeNotifications();
  const storedPermission = sessionStorage.getItem(PERMISSION_STORAGE_KEY);
  if (storedPermission === 'granted' || storedPermission === 'denied') {
    fake.permission = storedPermission;
  }
  window.addEventListener('pagehide', () =>
    sessionStorage.setItem(PERMISSION_STORAGE_KEY, fake.permission),
  );
  return fake;
}
