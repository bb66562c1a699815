import type { NetworkState } from 'expo-network';

type Listener = (state: NetworkState) => void;

export { NetworkStateType } from 'expo-network/build/Network.types';

const listeners = new Set<Listener>();
let networkState: NetworkState = { isConnected: true };

export async function getNetworkStateAsync(): Promise<NetworkState> {
  return networkState;
}

export function addNetworkStateListener(listener: Listener): { remove: () => void } {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function setNetworkState(state: NetworkState): void {
  networkState = state;
  for (const listener of listeners) listener(state);
}
