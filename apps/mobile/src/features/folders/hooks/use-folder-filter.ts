import { useState } from 'react';

import {
  useInvoiceFilter,
  type InvoiceFilterState,
} from '@/features/invoices/hooks/use-invoice-filter';

import { getAttentionGroups, type AttentionGroup, type AttentionReason } from '../model/attention';

import type { Invoice } from '@shipiao/domain';

export interface FolderFilterState extends InvoiceFilterState {
  attentionGroups: AttentionGroup[];
  attentionReason: AttentionReason | null;
  setAttentionReason: (reason: AttentionReason | null) => void;
}

/** The invoice filter, narrowed further by a folder's attention chips. */
export function useFolderFilter(invoices: readonly Invoice[]): FolderFilterState {
  const [attentionReason, setAttentionReason] = useState<AttentionReason | null>(null);
  const attentionGroups = getAttentionGroups(invoices);
  const activeGroup = attentionGroups.find((group) => group.reason === attentionReason);
  const filterState = useInvoiceFilter(activeGroup?.invoices ?? invoices);

  // A chip or legend row disappears with its last invoice, and its filter must not outlive it.
  if (attentionReason !== null && !activeGroup) setAttentionReason(null);
  const types = filterState.filter.types.filter((type) =>
    invoices.some((invoice) => invoice.type === type),
  );
  if (types.length < filterState.filter.types.length) filterState.updateFilter({ types });

  return {
    ...filterState,
    attentionGroups,
    attentionReason,
    setAttentionReason,
    clearAll: () => {
      setAttentionReason(null);
      filterState.clearAll();
    },
  };
}
