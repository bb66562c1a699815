import type { Invoice } from './invoice';

type SummableInvoice = Pick<Invoice, 'status' | 'duplicateOfId' | 'totalAmount'>;

export interface InvoiceTotals {
  /** Number of invoices included in `totalAmount`. */
  count: number;
  totalAmount: number;
  draftCount: number;
  /** Saved duplicates. A duplicate draft counts in `draftCount` only. */
  duplicateCount: number;
}

/** Sums a month, folder or selection. Drafts and duplicates are counted but not added. */
export function computeTotals(invoices: Iterable<SummableInvoice>): InvoiceTotals {
  const totals = { count: 0, totalAmount: 0, draftCount: 0, duplicateCount: 0 };
  for (const invoice of invoices) {
    if (invoice.status === 'draft') {
      totals.draftCount += 1;
    } else if (invoice.duplicateOfId !== null) {
      totals.duplicateCount += 1;
    } else {
      totals.count += 1;
      totals.totalAmount += invoice.totalAmount ?? 0;
    }
  }
  return totals;
}
