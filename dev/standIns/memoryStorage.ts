import type { KeyValueStorage } from '@boothwalk/shared/types';

export function createMemoryStorage(
  entries = new Map<string, string>(),
): KeyValueStorage {
  return {
    getItem: async key => entries.get(key) ?? null,
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
  };
}
