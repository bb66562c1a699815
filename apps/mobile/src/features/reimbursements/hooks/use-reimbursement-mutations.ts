import {
  reimbursementEndpoints,
  type NewReimbursement,
  type Reimbursement,
  type ReimbursementUpdate,
} from '@shipiao/domain';
import { useQueryClient } from '@tanstack/react-query';

import { useInvoiceStore } from '@/features/sync/hooks/use-invoices';
import { useApi } from '@/providers/session-context';

import { REIMBURSEMENTS_QUERY_KEY } from './use-reimbursements';

/** Each method rejects with an ApiError. */
interface ReimbursementMutations {
  createReimbursement: (body: NewReimbursement) => Promise<Reimbursement>;
  updateReimbursement: (id: string, body: ReimbursementUpdate) => Promise<Reimbursement>;
  generatePdf: (id: string) => Promise<Reimbursement>;
  deleteReimbursement: (id: string) => Promise<void>;
}

function replaceOrPrepend(list: Reimbursement[], item: Reimbursement): Reimbursement[] {
  if (!list.some(({ id }) => id === item.id)) return [item, ...list];
  return list.map((listedItem) => (listedItem.id === item.id ? item : listedItem));
}

export function useReimbursementMutations(): ReimbursementMutations {
  const api = useApi();
  const queryClient = useQueryClient();
  const invoiceStore = useInvoiceStore();

  function updateList(update: (list: Reimbursement[]) => Reimbursement[]): void {
    queryClient.setQueryData<Reimbursement[]>(REIMBURSEMENTS_QUERY_KEY, (list = []) =>
      update(list),
    );
  }

  function storeResult(reimbursement: Reimbursement): Reimbursement {
    updateList((list) => replaceOrPrepend(list, reimbursement));
    return reimbursement;
  }

  // Also runs after a failure, since a conflict means that the local copy is out of date.
  function refreshLocalData(): void {
    void queryClient.invalidateQueries({ queryKey: REIMBURSEMENTS_QUERY_KEY });
    void invoiceStore.refresh();
  }

  function applyWrite(request: Promise<Reimbursement>): Promise<Reimbursement> {
    return request.then(storeResult).finally(refreshLocalData);
  }

  return {
    createReimbursement: (body) => applyWrite(api.request(reimbursementEndpoints.create, { body })),
    updateReimbursement: (id, body) =>
      applyWrite(api.request(reimbursementEndpoints.update, { params: { id }, body })),
    generatePdf: (id) =>
      applyWrite(api.request(reimbursementEndpoints.generate, { params: { id } })),
    async deleteReimbursement(id) {
      await api
        .request(reimbursementEndpoints.delete, { params: { id } })
        .finally(refreshLocalData);
      updateList((list) => list.filter((item) => item.id !== id));
    },
  };
}
