import { groupBy, type Invoice } from '@shipiao/domain';

import { useFolders } from '@/features/folders/hooks/use-folders';
import { sortFoldersByName } from '@/features/folders/model/folder-order';
import { folderTranslations } from '@/features/folders/translations';
import { useInvoices } from '@/features/sync/hooks/use-invoices';
import { useTranslations } from '@/i18n';

import { filterByInvoiceSet, type InvoiceSet } from '../invoice-set-store';
import { exportTranslations } from '../translations';

import type { IconName } from '@/components/icon';

export const ALL_INVOICES_SCOPE_ID = 'all';

export interface ExportScope {
  id: string;
  label: string;
  icon: IconName;
  invoices: readonly Invoice[];
}

/** Lists the sets of invoices that can be exported. The first one is the default. */
export function useExportScopes(invoiceSet?: InvoiceSet): [ExportScope, ...ExportScope[]] {
  const t = useTranslations(exportTranslations);
  const tFolders = useTranslations(folderTranslations);
  const { invoices } = useInvoices();
  const { folders } = useFolders();
  const invoicesByFolderId = groupBy(invoices, ({ folderId }) => folderId);

  const scopes: [ExportScope, ...ExportScope[]] = [
    { id: ALL_INVOICES_SCOPE_ID, label: t('allInvoices'), icon: 'receipt-outline', invoices },
    {
      id: 'unfiled',
      label: tFolders('unfiled'),
      icon: 'file-tray-outline',
      invoices: invoicesByFolderId.get(null) ?? [],
    },
    ...sortFoldersByName(folders).map(({ id, name }): ExportScope => ({
      id,
      label: name,
      icon: 'folder-outline',
      invoices: invoicesByFolderId.get(id) ?? [],
    })),
  ];
  if (!invoiceSet) return scopes;

  const selectedInvoices = filterByInvoiceSet(invoices, invoiceSet);
  const label = invoiceSet.name ?? t('selectedInvoices', { invoiceCount: selectedInvoices.length });
  const icon = invoiceSet.name ? 'folder-outline' : 'checkmark-circle-outline';
  return [
    { id: 'selection', label, icon, invoices: selectedInvoices },
    ...scopes.filter((scope) => scope.label !== invoiceSet.name),
  ];
}
