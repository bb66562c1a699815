import { MAX_BULK_INVOICE_COUNT } from '@shipiao/domain';

import { useErrorMessages } from '@/i18n';
import { useOfflineReason } from '@/services/use-offline-reason';

/** Returns why the server cannot act on `invoiceCount` invoices now, or undefined if it can. */
export function useBulkActionBlocker(invoiceCount: number): string | undefined {
  const { getErrorCodeMessage } = useErrorMessages();
  const offlineReason = useOfflineReason();

  if (offlineReason) return offlineReason;
  if (invoiceCount > MAX_BULK_INVOICE_COUNT) return getErrorCodeMessage('too_many_invoices');
  return undefined;
}
