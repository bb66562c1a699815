import { verificationEndpoints, type Invoice } from '@shipiao/domain';

import { showErrorToast, showToast } from '@/components/toast';
import { useInvoiceStore } from '@/features/sync/hooks/use-invoices';
import { useApi } from '@/providers/session-context';

import { useMissingInputsMessage } from './use-missing-inputs-message';

export function useVerifyInvoice(invoice: Invoice): () => Promise<void> {
  const api = useApi();
  const invoiceStore = useInvoiceStore();
  const missingInputsMessage = useMissingInputsMessage(invoice);

  return async () => {
    if (missingInputsMessage !== null) {
      showToast({ message: missingInputsMessage, tone: 'warning' });
      return;
    }
    await invoiceStore
      .updateOptimistically(
        [{ invoiceIds: [invoice.id], fields: { verifyStatus: 'checking', riskFlags: [] } }],
        () => api.request(verificationEndpoints.verify, { params: { id: invoice.id } }),
      )
      .catch(showErrorToast);
  };
}
