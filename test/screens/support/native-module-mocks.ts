import { jest } from '@jest/globals';

import type * as NodeCrypto from 'node:crypto';

// Reanimated and its companions.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
  __esModule: true,
}));

// FlashList renders only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Storage. MMKV has its own in-memory implementation, but it does not share data by id.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => jest.requireActual('./fake-mmkv'));
jest.mock('expo-secure-store', () => jest.requireActual('./fake-secure-store'));
jest.mock('zustand', () => jest.requireActual('./resettable-zustand'));

// Device features.
jest.mock('expo-network', () => jest.requireActual('./fake-network'));
jest.mock('expo-camera', () => jest.requireActual('./fake-camera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./fake-image-manipulator'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(async () => undefined),
  getSharedPayloads: jest.fn(() => []),
  getResolvedSharedPayloadsAsync: jest.fn(async () => []),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual<typeof NodeCrypto>('node:crypto');
  return {
    ...jest.requireActual<object>('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm: string, data: string) => crypto.hash(algorithm, data),
  };
});
