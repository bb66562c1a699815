import { jest } from '@jest/globals';

import type * as Zustand from 'zustand';

const actualZustand = jest.requireActual<typeof Zustand>('zustand');
const stores: Zustand.StoreApi<unknown>[] = [];

function createTrackedStore(initializer: Zustand.StateCreator<unknown>): unknown {
  const store = actualZustand.create(initializer);
  stores.push(store);
  return store;
}

export const { useStore } = actualZustand;

/** Supports both `create(initializer)` and the curried `create<State>()(initializer)`. */
export function create(initializer?: Zustand.StateCreator<unknown>): unknown {
  return initializer ? createTrackedStore(initializer) : createTrackedStore;
}

export function resetStores(): void {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
