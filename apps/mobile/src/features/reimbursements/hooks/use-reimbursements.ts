import { reimbursementEndpoints, type Reimbursement } from '@shipiao/domain';
import { onlineManager, useQuery } from '@tanstack/react-query';

import { useApi } from '@/providers/session-context';
import { ApiError } from '@/services/api/api-error';

import type { LoadState } from '@/components/data-boundary';

export const REIMBURSEMENTS_QUERY_KEY = ['reimbursements'];

interface ReimbursementsResult extends LoadState {
  /** Newest first. */
  reimbursements: Reimbursement[];
}

export function useReimbursements(): ReimbursementsResult {
  const api = useApi();
  const query = useQuery({
    queryKey: REIMBURSEMENTS_QUERY_KEY,
    queryFn: async () => (await api.request(reimbursementEndpoints.list)).reimbursements,
  });
  const error = query.isPaused && !query.data ? new ApiError('network_error') : query.error;
  return {
    reimbursements: query.data ?? [],
    isLoading: !query.data && !error,
    error,
    refresh: async () => onlineManager.isOnline() && query.refetch(),
  };
}
