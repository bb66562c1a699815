import { inboxEndpoints, invoiceEndpoints, type InboxMessage } from '@shipiao/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';

import { useInvoiceStore } from '@/features/sync/hooks/use-invoices';
import { SYNC_INTERVAL_MS } from '@/features/sync/sync-interval';
import { useApi } from '@/providers/session-context';

const INBOX_MESSAGES_QUERY_KEY = ['inbox-messages'];

export function useInboxMessages(): UseQueryResult<InboxMessage[]> {
  const api = useApi();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: INBOX_MESSAGES_QUERY_KEY,
    queryFn: async () => (await api.request(inboxEndpoints.listMessages)).messages,
    refetchInterval: SYNC_INTERVAL_MS,
    // Tab screens stay mounted; this stops the polling while another screen is in front.
    subscribed: isFocused,
  });
}

/** Returns a function that creates a draft from a skipped attachment and opens it in Review. */
export function useAddSkippedFile(): (fileKey: string) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const invoiceStore = useInvoiceStore();

  return async (fileKey) => {
    const { invoices } = await api.request(invoiceEndpoints.recognize, {
      body: { fileKey, source: 'inbox', allowUnrecognized: true },
    });
    invoiceStore.storeInvoices(invoices);
    await queryClient.invalidateQueries({ queryKey: INBOX_MESSAGES_QUERY_KEY });

    const [draft] = invoices;
    if (draft)
      router.navigate({ pathname: '/review/[invoiceId]', params: { invoiceId: draft.id } });
  };
}
