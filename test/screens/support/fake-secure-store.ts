import { createMMKV } from './fake-mmkv';

const keychain = createMMKV({ id: 'keychain' });

export function getItem(key: string): string | null {
  return keychain.getString(key) ?? null;
}

export async function setItemAsync(key: string, value: string): Promise<void> {
  keychain.set(key, value);
}

export async function deleteItemAsync(key: string): Promise<void> {
  keychain.remove(key);
}
