import { queryOptions, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useSessionScope } from '@/providers/session-context';
import { ApiError } from '@/services/api/api-error';
import { useIsOnline } from '@/services/connectivity';

import { CHECKING_SYNC_INTERVAL_MS, SYNC_INTERVAL_MS } from '../sync-interval';

import type { InvoiceStore } from '../invoice-store';
import type { Invoice } from '@shipiao/domain';

const SYNC_QUERY_NAME = 'invoice-sync';
const OFFLINE_ERROR = new ApiError('network_error');

interface InvoicesResult {
  /** All of the user's invoices, unsorted and without `fieldBoxes`. */
  invoices: readonly Invoice[];
  isLoading: boolean;
  /** The last sync's failure. `invoices` still holds the cached rows. */
  error: Error | null;
  refresh: () => Promise<unknown>;
}

export function useInvoiceStore(): InvoiceStore {
  return useSessionScope().invoiceStore;
}

function useSyncQueryOptions(): UseQueryOptions<string, Error, string, string[]> {
  const store = useInvoiceStore();
  return queryOptions({
    queryKey: [SYNC_QUERY_NAME],
    meta: { isTransient: true },
    // A query without data clears its error at every attempt, which would make the banner blink.
    initialData: '',
    async queryFn({ client, queryKey }) {
      const cursor = await store.sync();
      const previousCursor = client.getQueryData<string>(queryKey) || cursor;
      // A refetch during a mutation would overwrite its optimistic data, so it waits for a poll.
      if (cursor === previousCursor || client.isMutating() > 0) return previousCursor;

      // Every write advances the cursor, including writes to folders and reimbursements.
      void client.invalidateQueries(
        { predicate: (query) => query.queryKey[0] !== SYNC_QUERY_NAME },
        { cancelRefetch: false },
      );
      return cursor;
    },
  });
}

/** Syncs at start, on reconnect, on return to the foreground, and periodically while there. */
export function useInvoicePolling(): void {
  const isChecking = useStore(useInvoiceStore().state, ({ invoices }) =>
    invoices.some((invoice) => invoice.verifyStatus === 'checking'),
  );
  useQuery({
    ...useSyncQueryOptions(),
    refetchInterval: isChecking ? CHECKING_SYNC_INTERVAL_MS : SYNC_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

export function useInvoices(): InvoicesResult {
  const { invoices, status } = useStore(useInvoiceStore().state);
  const isOnline = useIsOnline();
  const { error: syncError, refetch } = useQuery({ ...useSyncQueryOptions(), enabled: false });

  const offlineError = status === 'uncached' ? OFFLINE_ERROR : null;
  const error = isOnline ? syncError : offlineError;
  return {
    invoices,
    isLoading: status !== 'ready' && error === null,
    error,
    // Offline, a refetch would stay pending until the device reconnects.
    refresh: async () => isOnline && refetch(),
  };
}

export function useInvoicesById(): ReadonlyMap<string, Invoice> {
  return useStore(useInvoiceStore().state, (state) => state.invoicesById);
}

export function useInvoice(invoiceId: string): Invoice | undefined {
  return useStore(useInvoiceStore().state, (state) => state.invoicesById.get(invoiceId));
}
