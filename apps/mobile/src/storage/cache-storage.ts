import { createMMKV } from 'react-native-mmkv';

import type { CacheStorage } from './types';

export function createCacheStorage(userId: string): CacheStorage {
  const mmkv = createMMKV({ id: `cache-${userId}` });
  return {
    getItem: async (key) => mmkv.getString(key) ?? null,
    async setItems(entries) {
      for (const [key, value] of entries) mmkv.set(key, value);
    },
    removeItem: async (key) => void mmkv.remove(key),
    clear: async () => mmkv.clearAll(),
  };
}
