import { clear, createStore, del, get, setMany } from 'idb-keyval';

import type { CacheStorage } from './types';

/** Uses IndexedDB, because localStorage (MMKV's browser backend) is limited to 5 MB. */
export function createCacheStorage(userId: string): CacheStorage {
  const store = createStore(`cache-${userId}`, 'entries');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItems: (entries) => setMany(entries, store),
    removeItem: (key) => del(key, store),
    clear: () => clear(store),
  };
}
