import { buyerProfileEndpoints, type BuyerProfile, type BuyerProfileInput } from '@shipiao/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useInvoiceStore } from '@/features/sync/hooks/use-invoices';
import { VERIFICATION_QUERY_KEY } from '@/features/verification/hooks/use-verification-result';
import { useApi } from '@/providers/session-context';

const BUYER_PROFILES_QUERY_KEY = ['buyer-profiles'];

export function useBuyerProfiles(): UseQueryResult<BuyerProfile[]> {
  const api = useApi();
  return useQuery({
    queryKey: BUYER_PROFILES_QUERY_KEY,
    queryFn: async () => (await api.request(buyerProfileEndpoints.list)).buyerProfiles,
  });
}

interface BuyerProfileActions {
  /** Creates a profile if `id` is undefined. */
  saveProfile: (id: string | undefined, input: BuyerProfileInput) => Promise<void>;
  deleteProfile: (id: string) => Promise<void>;
}

export function useBuyerProfileActions(): BuyerProfileActions {
  const api = useApi();
  const queryClient = useQueryClient();
  const invoiceStore = useInvoiceStore();

  // The server recomputes the risk flags of genuine invoices whenever a profile changes.
  async function refreshDependentData(): Promise<void> {
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: BUYER_PROFILES_QUERY_KEY }),
      queryClient.invalidateQueries({ queryKey: VERIFICATION_QUERY_KEY }),
      invoiceStore.refresh(),
    ]);
  }

  return {
    saveProfile: async (id, body) => {
      if (id === undefined) await api.request(buyerProfileEndpoints.create, { body });
      else await api.request(buyerProfileEndpoints.update, { params: { id }, body });
      await refreshDependentData();
    },
    deleteProfile: async (id) => {
      await api.request(buyerProfileEndpoints.delete, { params: { id } });
      await refreshDependentData();
    },
  };
}
