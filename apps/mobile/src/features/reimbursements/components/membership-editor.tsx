import { useState, type ReactNode } from 'react';

import { useInvoiceSelection } from '@/features/invoices/hooks/use-invoice-selection';
import { getIds } from '@/features/invoices/model/collections';
import { commonTranslations, useTranslations } from '@/i18n';

import { InvoicePicker } from './invoice-picker';
import { useReimbursementInvoices } from '../hooks/use-reimbursement-invoices';
import { useSaveAndClose } from '../hooks/use-save-and-close';

import type { Reimbursement } from '@shipiao/domain';

function subtractIds(ids: Iterable<string>, excludedIds: ReadonlySet<string>): string[] {
  return [...ids].filter((id) => !excludedIds.has(id));
}

export function MembershipEditor({ reimbursement }: { reimbursement: Reimbursement }): ReactNode {
  const tCommon = useTranslations(commonTranslations);
  const members = useReimbursementInvoices(reimbursement.id);
  // Sending only the differences from this snapshot keeps changes made on another device.
  const [initialIds] = useState(() => new Set(getIds(members)));
  const selection = useInvoiceSelection({ isAlwaysActive: true, initialIds });
  const removedInvoiceIds = subtractIds(initialIds, selection.selectedIds);
  const hasChanges = removedInvoiceIds.length > 0 || selection.selectedIds.size > initialIds.size;
  const saveAndClose = useSaveAndClose(reimbursement, hasChanges);

  function saveSelection(invoiceIds: string[]): Promise<void> {
    return saveAndClose({
      addedInvoiceIds: subtractIds(invoiceIds, initialIds),
      removedInvoiceIds,
    });
  }

  return (
    <InvoicePicker
      reimbursementId={reimbursement.id}
      selection={selection}
      submitLabel={tCommon('save')}
      onSubmit={saveSelection}
    />
  );
}
