import type { KeyValueStorage } from '@boothwalk/shared/types';

export function createBrowserStorage(): KeyValueStorage {
  let persistenceRequest: Promise<boolean> | undefined;
  return {
    getItem: async key => localStorage.getItem(key),
    removeItem: async key => localStorage.removeItem(key),
    async setItem(key, value) {
      localStorage.setItem(key, value);
      // Once the visitor has something to lose, ask the browser not to evict this site's data.
      persistenceRequest ??= navigator.storage?.persist();
    },
  };
}
