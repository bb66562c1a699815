import { reimbursementEndpoints, type Reimbursement } from '@shipiao/domain';
import { useQuery } from '@tanstack/react-query';

import { getQueryLoadState } from '@/components/query-load-state';
import { useApi } from '@/providers/session-context';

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
  return { reimbursements: query.data ?? [], ...getQueryLoadState(query) };
}

export function useReimbursement(reimbursementId: string | null): Reimbursement | undefined {
  return useReimbursements().reimbursements.find(({ id }) => id === reimbursementId);
}
