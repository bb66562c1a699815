import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { isTransientError } from '@/services/api/api-error';

import type { CacheStorage } from '@/storage/types';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

const MAX_READ_RETRY_COUNT = 2;
const MAX_PERSISTED_AGE_MS = 60 * 24 * 60 * 60 * 1000;

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Garbage collection would also remove a query from the offline copy.
        gcTime: Infinity,
        retry: (retryCount, error) => retryCount < MAX_READ_RETRY_COUNT && isTransientError(error),
      },
      // A retried or deferred write could spend one of an invoice's five daily verifications.
      mutations: { retry: false, networkMode: 'always' },
    },
  });
}

// The default predicate drops a query's data as soon as one refetch fails.
function shouldDehydrateQuery({ state, meta }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_PERSISTED_AGE_MS;
  return state.data !== undefined && isRecent && meta?.isTransient !== true;
}

/** Keeps query data readable offline. A query opts out with `meta: { isTransient: true }`. */
export function createPersistOptions(storage: CacheStorage): PersistOptions {
  return {
    persister: createAsyncStoragePersister({
      key: 'queries',
      storage: { ...storage, setItem: (key, value) => storage.setItems([[key, value]]) },
    }),
    buster: Constants.expoConfig?.version,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  };
}
