import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// `isInternetReachable` is ignored: Android probes a Google host, which is blocked in China.
function applyNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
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
