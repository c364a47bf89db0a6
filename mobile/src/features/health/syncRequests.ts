import type { SyncOptions } from './syncWeights';

/** `HealthSync` runs every sync under this key; screens read the latest one's state. */
export const SYNC_MUTATION_KEY = ['healthSync'];

const listeners = new Set<(options: SyncOptions) => void>();

/** Asks `HealthSync` to sync, so that the sync outlives the screen that started it. */
export function requestSync(options: SyncOptions): void {
  listeners.forEach((listener) => listener(options));
}

export function subscribeToSyncRequests(listener: (options: SyncOptions) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
