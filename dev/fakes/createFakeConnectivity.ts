import type { Connectivity } from '@/services/connectivity/Connectivity';

export interface FakeConnectivity extends Connectivity {
  /** Changes the state and notifies the subscribers. */
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;

  return {
    checkOnline: async () => isCurrentlyOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
