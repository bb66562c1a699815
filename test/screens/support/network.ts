import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { setNetworkState } from './fake-network';

/** Switches the device's connection, before or after the app is rendered. */
export function setOnline(isConnected: boolean): void {
  act(() => {
    setNetworkState({ isConnected });
    // Before rendering there is no listener yet, and the manager outlives each test's app.
    onlineManager.setOnline(isConnected);
  });
}
