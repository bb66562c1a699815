import { createInvoiceCache } from '@/features/sync/invoice-cache';
import { createInvoiceStore, type InvoiceStore } from '@/features/sync/invoice-store';
import { createCacheStorage } from '@/storage/cache-storage';
import { createDownloadStorage } from '@/storage/file-storage';
import { endSession, type Session } from '@/stores/session-store';

import { createPersistOptions, createQueryClient, type PersistOptions } from './query-client';

import type { ApiClient, ApiClientFactory } from '@/services/api/api-client';
import type { CacheStorage, FileStorage } from '@/storage/types';
import type { QueryClient } from '@tanstack/react-query';

/** The objects that live as long as one session, so that no data passes between users. */
export interface SessionScope {
  session: Session;
  api: ApiClient;
  queryClient: QueryClient;
  persistOptions: PersistOptions;
  invoiceStore: InvoiceStore;
  downloadStorage: FileStorage;
  /** Deletes the user's offline copy and ignores later writes to it. */
  deleteCachedData(): Promise<void>;
}

export function createSessionScope(
  session: Session,
  createApiClient: ApiClientFactory,
): SessionScope {
  const api = createApiClient({
    token: session.token,
    onUnauthorized: () => void endSession(session, { isExpired: true }),
  });
  const downloadStorage = createDownloadStorage(session.user.id);
  const storage = createCacheStorage(session.user.id);

  // A pending sync or throttled query write must not recreate the cache after sign-out.
  let isWritable = true;
  const guardedStorage: CacheStorage = {
    ...storage,
    async setItems(entries) {
      if (isWritable) await storage.setItems(entries);
    },
  };

  return {
    session,
    api,
    queryClient: createQueryClient(),
    persistOptions: createPersistOptions(guardedStorage),
    invoiceStore: createInvoiceStore(api, createInvoiceCache(guardedStorage)),
    downloadStorage,
    async deleteCachedData() {
      isWritable = false;
      await Promise.all([storage.clear(), downloadStorage.clear()]);
    },
  };
}
