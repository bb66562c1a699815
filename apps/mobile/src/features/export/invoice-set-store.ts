import { create } from 'zustand';

import type { Invoice } from '@shipiao/domain';

/** Invoices that one screen passes to another. Thousands of ids would not fit in a URL. */
export interface InvoiceSet {
  invoiceIds: string[];
  /** The name of the folder that the invoices came from. */
  name?: string;
}

const useInvoiceSetStore = create<{ latestId: number; latestSet?: InvoiceSet }>(() => ({
  latestId: 0,
}));

/** Replaces the stored set and returns the `invoiceSetId` route parameter that refers to it. */
export function storeInvoiceSet(latestSet: InvoiceSet): string {
  const latestId = useInvoiceSetStore.getState().latestId + 1;
  useInvoiceSetStore.setState({ latestId, latestSet });
  return String(latestId);
}

export function useInvoiceSet(invoiceSetId: string | undefined): InvoiceSet | undefined {
  return useInvoiceSetStore(({ latestId, latestSet }) =>
    String(latestId) === invoiceSetId ? latestSet : undefined,
  );
}

export function filterByInvoiceSet(invoices: readonly Invoice[], set: InvoiceSet): Invoice[] {
  const invoiceIds = new Set(set.invoiceIds);
  return invoices.filter(({ id }) => invoiceIds.has(id));
}
