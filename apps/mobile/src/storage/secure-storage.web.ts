import type { SecureStorage } from './types';

/** Browsers have no keychain, so values last only as long as the tab. */
export const secureStorage: SecureStorage = {
  getItem: (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};
