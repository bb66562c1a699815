import { jest } from '@jest/globals';

import type * as Mmkv from 'react-native-mmkv';

const actualMmkv = jest.requireActual<typeof Mmkv>('react-native-mmkv');
const instances = new Map<string, Mmkv.MMKV>();

export function createMMKV({ id }: Mmkv.Configuration): Mmkv.MMKV {
  const instance = instances.get(id) ?? actualMmkv.createMMKV({ id });
  instances.set(id, instance);
  return instance;
}

export function resetMmkv(): void {
  for (const instance of instances.values()) instance.clearAll();
}
