import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// `isInternetReachable` is ignored: Android probes a Google host, which is blocked in China.
function applyNetworkState({ isConnected, type }: NetworkState): void {
  // Android reports a transport that expo-network cannot name, such as USB, as not connected.
  onlineManager.setOnline(isConnected !== false || type === NetworkStateType.UNKNOWN);
}

/** Feeds the device's network and foreground state to react-query. Returns the stop function. */
export function startConnectivityMonitor(): () => void {
  void getNetworkStateAsync().then(applyNetworkState);
  const networkSubscription = addNetworkStateListener(applyNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState !== 'background');
    // A suspended app receives no network events.
    if (appState === 'active') void getNetworkStateAsync().then(applyNetworkState);
  });
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
