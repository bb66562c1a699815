export interface Exclusion<Item, Reason> {
  invoice: Item;
  reason: Reason;
}

export interface InvoicePartition<Item, Reason> {
  included: Item[];
  excluded: Exclusion<Item, Reason>[];
}

/** Splits `invoices`, in order, by whether `getReason` returns a reason to exclude them. */
export function partitionInvoices<Item, Reason>(
  invoices: readonly Item[],
  getReason: (invoice: Item) => Reason | null,
): InvoicePartition<Item, Reason> {
  const partition: InvoicePartition<Item, Reason> = { included: [], excluded: [] };
  for (const invoice of invoices) {
    const reason = getReason(invoice);
    if (reason === null) partition.included.push(invoice);
    else partition.excluded.push({ invoice, reason });
  }
  return partition;
}
