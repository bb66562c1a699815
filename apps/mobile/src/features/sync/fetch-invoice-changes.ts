import { invoiceEndpoints, type Invoice } from '@shipiao/domain';

import { hasErrorCode } from '@/services/api/api-error';

import type { InvoiceSnapshot } from './invoice-cache';
import type { ApiClient } from '@/services/api/api-client';

interface InvoiceChanges {
  snapshot: InvoiceSnapshot;
  changedIds: string[];
}

/** A null value in `changes` is a deletion. Returns `invoicesById` itself if nothing changed. */
function applyChanges(
  invoicesById: ReadonlyMap<string, Invoice>,
  changes: ReadonlyMap<string, Invoice | null>,
): ReadonlyMap<string, Invoice> {
  if (changes.size === 0) return invoicesById;
  const result = new Map(invoicesById);
  for (const [invoiceId, invoice] of changes) {
    if (invoice) result.set(invoiceId, invoice);
    else result.delete(invoiceId);
  }
  return result;
}

async function fetchAllPages(
  api: ApiClient,
  previousSnapshot: InvoiceSnapshot | null,
): Promise<InvoiceChanges> {
  const changes = new Map<string, Invoice | null>();
  let since = previousSnapshot?.cursor;
  for (;;) {
    // Field boxes are half of an invoice's size and only Review needs them, so it loads its own.
    const querystring = { since, omit: 'fieldBoxes' } as const;
    const page = await api.request(invoiceEndpoints.listChanges, { querystring });
    for (const invoice of page.invoices) changes.set(invoice.id, invoice);
    for (const invoiceId of page.deletedIds) changes.set(invoiceId, null);
    since = page.cursor;
    if (!page.hasMore) break;
  }

  const invoicesById = applyChanges(previousSnapshot?.invoicesById ?? new Map(), changes);
  return { snapshot: { cursor: since, invoicesById }, changedIds: [...changes.keys()] };
}

/** Brings `previousSnapshot` up to date, or fetches every invoice if it is null. */
export async function fetchInvoiceChanges(
  api: ApiClient,
  previousSnapshot: InvoiceSnapshot | null,
): Promise<InvoiceChanges> {
  try {
    return await fetchAllPages(api, previousSnapshot);
  } catch (error) {
    // The server rejects a cursor that it does not know, as after a restore from backup.
    if (!previousSnapshot || !hasErrorCode(error, 'validation_failed')) throw error;
    const { snapshot, changedIds } = await fetchAllPages(api, null);
    return { snapshot, changedIds: [...changedIds, ...previousSnapshot.invoicesById.keys()] };
  }
}
