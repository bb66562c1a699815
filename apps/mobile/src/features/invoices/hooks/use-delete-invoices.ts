import { invoiceEndpoints, type Invoice } from '@shipiao/domain';

import { requestConfirmation } from '@/components/confirm-dialog';
import { showToast } from '@/components/toast';
import { useDeletionWarning } from '@/features/reimbursements/hooks/use-deletion-warning';
import { useInvoiceStore } from '@/features/sync/hooks/use-invoices';
import { commonTranslations, translateError, useTranslations } from '@/i18n';
import { useApi } from '@/providers/session-context';

import { invoiceListTranslations } from '../list-translations';
import { getIds } from '../model/collections';

/** The returned function resolves with true once the user confirms, before the server answers. */
export function useDeleteInvoices(): (invoices: readonly Invoice[]) => Promise<boolean> {
  const t = useTranslations(invoiceListTranslations);
  const tCommon = useTranslations(commonTranslations);
  const api = useApi();
  const invoiceStore = useInvoiceStore();
  const appendDeletionWarning = useDeletionWarning();

  return async (invoices) => {
    const count = invoices.length;
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title', { count }),
      message: appendDeletionWarning(t('deletion.message', { count }), invoices),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    const body = { invoiceIds: getIds(invoices) };
    invoiceStore
      .deleteOptimistically(body.invoiceIds, () =>
        api.request(invoiceEndpoints.deleteMany, { body }),
      )
      .then(() => showToast({ message: t('deletion.done', { count }) }))
      .catch((error: unknown) => {
        const message = t('deletion.failed', { reason: translateError(error) });
        showToast({ message, tone: 'danger' });
      });
    return true;
  };
}
