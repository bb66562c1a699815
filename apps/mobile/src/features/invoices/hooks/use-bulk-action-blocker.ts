import { MAX_BULK_INVOICE_COUNT } from '@shipiao/domain';

import { commonTranslations, useErrorMessages, useTranslations } from '@/i18n';
import { useIsOnline } from '@/services/connectivity';

/** Returns why the server cannot act on `invoiceCount` invoices now, or undefined if it can. */
export function useBulkActionBlocker(invoiceCount: number): string | undefined {
  const t = useTranslations(commonTranslations);
  const { getErrorCodeMessage } = useErrorMessages();
  const isOnline = useIsOnline();

  if (!isOnline) return t('needsConnection');
  if (invoiceCount > MAX_BULK_INVOICE_COUNT) return getErrorCodeMessage('too_many_invoices');
  return undefined;
}
