import type { FlagStore } from '@/services/Services';

export interface FakeFlagStore extends FlagStore {
  values: Map<string, string>;
}

export function createFakeFlagStore(): FakeFlagStore {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    clear: async () => values.clear(),
  };
}
