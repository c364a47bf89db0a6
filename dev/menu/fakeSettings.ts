import type { DevServices } from '../DevServices';

/** One field of a fake, with the values that the menu offers for it. */
export interface FakeSetting {
  title: string;
  options: { label: string; isSelected: boolean; select(): void }[];
}

const PERMISSIONS = { 'Not asked': 'undetermined', Granted: 'granted', Denied: 'denied' } as const;

function defineSetting<Fake, Field extends keyof Fake>(
  title: string,
  fake: Fake,
  field: Field,
  valuesByLabel: Record<string, Fake[Field]>,
): FakeSetting {
  const options = Object.entries(valuesByLabel).map(([label, value]) => ({
    label,
    isSelected: fake[field] === value,
    select() {
      fake[field] = value;
    },
  }));
  return { title, options };
}

/** Reads the fakes' current values, so call it again after each `select`. */
export function readFakeSettings(services: DevServices): FakeSetting[] {
  const { billing, insights, health, browserFakes } = services;
  const sharedSettings = [
    defineSetting('Purchase result', billing, 'purchaseResult', {
      Purchased: 'purchased',
      Cancelled: 'cancelled',
      Refused: 'refused',
    }),
    defineSetting('Store', billing, 'isStoreReachable', { Reachable: true, Unreachable: false }),
    defineSetting('Insights result', insights, 'failure', {
      Card: null,
      Timeout: 'timeout',
      'Network error': 'network',
      'Daily limit': 'dailyLimit',
      Refused: 'refused',
    }),
    defineSetting('Insights delay', insights, 'delayMs', { None: 0, '3 s': 3000, '20 s': 20_000 }),
    defineSetting('Health permission', health, 'permission', PERMISSIONS),
    defineSetting('Health writes', health, 'shouldFailWrites', { Succeed: false, Fail: true }),
  ];
  if (!browserFakes) return sharedSettings;

  const { notifications, authenticator } = browserFakes;
  return [
    ...sharedSettings,
    defineSetting('Notification permission', notifications, 'permission', PERMISSIONS),
    defineSetting('Unlock prompt', authenticator, 'promptResult', {
      Succeeds: 'success',
      Cancelled: 'cancelled',
      Fails: 'failed',
    }),
    defineSetting('Device passcode', authenticator, 'hasPasscode', { Set: true, None: false }),
  ];
}
