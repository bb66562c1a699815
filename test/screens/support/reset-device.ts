import { beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';

import { setCameraState } from './fake-camera';
import { resetMmkv } from './fake-mmkv';
import { setOnline } from './network';
import { resetStores } from './resettable-zustand';

// In fake time. It covers the two retries of a failed read.
configure({ asyncUtilTimeout: 5_000 });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  setOnline(true);
  setCameraState('available');
  resetStores();
  resetMmkv();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});
