import { useInvoiceOutputActions } from '@/features/export/hooks/use-invoice-output-actions';
import { useTranslations } from '@/i18n';

import { invoiceListTranslations } from '../list-translations';

import type { BarAction } from '@/components/action-bar';
import type { Invoice } from '@shipiao/domain';

/** The entries that the selection's action bar and a folder's menu have in common. */
export function useOutputActions(
  invoices: readonly Invoice[],
  folderName?: string,
): Record<'claim' | 'print' | 'export', BarAction> {
  const t = useTranslations(invoiceListTranslations);
  const { claimInvoices, printInvoices, exportInvoices } = useInvoiceOutputActions();

  return {
    claim: {
      label: t('selection.claim'),
      icon: 'wallet-outline',
      onPress: () => claimInvoices(invoices, folderName),
    },
    print: {
      label: t('selection.print'),
      icon: 'print-outline',
      onPress: () => printInvoices(invoices),
    },
    export: {
      label: t('selection.export'),
      icon: 'share-outline',
      onPress: () => exportInvoices(invoices, folderName),
    },
  };
}
