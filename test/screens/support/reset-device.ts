import { beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Dimensions } from 'react-native';

import { setCameraState } from './fake-camera';
import { resetMmkv } from './fake-mmkv';
import { setOnline } from './network';
import { resetStores } from './resettable-zustand';

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

// In fake time. It covers the two retries of a failed read.
configure({ asyncUtilTimeout: 5_000 });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
  setOnline(true);
  setCameraState('available');
  resetStores();
  resetMmkv();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});
