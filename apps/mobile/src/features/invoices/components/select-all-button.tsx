import { Button } from '@/components/button';
import { useTranslations } from '@/i18n';

import { areAllSelected, type InvoiceSelection } from '../hooks/use-invoice-selection';
import { invoiceListTranslations } from '../list-translations';
import { getIds } from '../model/collections';

import type { Invoice } from '@shipiao/domain';
import type { ReactNode } from 'react';

interface SelectAllButtonProps {
  selection: InvoiceSelection;
  /** The invoices that the list currently shows. */
  invoices: readonly Invoice[];
}

export function SelectAllButton({ selection, invoices }: SelectAllButtonProps): ReactNode {
  const t = useTranslations(invoiceListTranslations);
  const invoiceIds = getIds(invoices);
  const isAllSelected = areAllSelected(selection.selectedIds, invoiceIds);

  return (
    <Button
      variant="text"
      label={t(isAllSelected ? 'selection.deselectAll' : 'selection.selectAll')}
      disabled={invoices.length === 0}
      onPress={() => selection.toggle(invoiceIds)}
    />
  );
}
