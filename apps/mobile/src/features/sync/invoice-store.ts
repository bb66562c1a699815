import { createStore, type StoreApi } from 'zustand/vanilla';

import { fetchInvoiceChanges } from './fetch-invoice-changes';

import type { InvoiceCache, InvoiceSnapshot } from './invoice-cache';
import type { ApiClient } from '@/services/api/api-client';
import type { Invoice } from '@shipiao/domain';

interface InvoiceState {
  invoices: readonly Invoice[];
  invoicesById: ReadonlyMap<string, Invoice>;
  /** `uncached`: there was no cache and no sync has succeeded yet. */
  status: 'restoring' | 'uncached' | 'ready';
}

interface InvoicePatch {
  invoiceIds: readonly string[];
  fields: Partial<Invoice>;
}

/** A local change that is applied on top of the snapshot until a sync includes it. */
interface Overlay {
  apply(invoicesById: Map<string, Invoice>): void;
  isCommitted: boolean;
}

export interface InvoiceStore {
  state: StoreApi<InvoiceState>;
  /** Fetches changes and resolves with the new cursor. Calls run one at a time. */
  sync(): Promise<string>;
  /** Like `sync`, but never rejects: polling repeats a failed sync. */
  refresh(): Promise<void>;
  /** Shows invoices that a write returned, ahead of the next sync. */
  storeInvoices(invoices: readonly Invoice[]): void;
  /** Shows `patches` immediately. Rolls back and rethrows if `sendRequest` rejects. */
  updateOptimistically<Result>(
    patches: readonly InvoicePatch[],
    sendRequest: () => Promise<Result>,
  ): Promise<Result>;
  deleteOptimistically<Result>(
    invoiceIds: readonly string[],
    sendRequest: () => Promise<Result>,
  ): Promise<Result>;
}

function applyPatches(invoicesById: Map<string, Invoice>, patches: readonly InvoicePatch[]): void {
  for (const { invoiceIds, fields } of patches) {
    for (const invoiceId of invoiceIds) {
      const invoice = invoicesById.get(invoiceId);
      if (invoice) invoicesById.set(invoiceId, { ...invoice, ...fields });
    }
  }
}

/**
 * Holds one user's invoices. Only a sync changes the snapshot; local changes are overlays, so a
 * slow sync response cannot revert an edit and a rollback cannot discard another device's change.
 */
export function createInvoiceStore(api: ApiClient, cache: InvoiceCache): InvoiceStore {
  const state = createStore<InvoiceState>(() => ({
    invoices: [],
    invoicesById: new Map(),
    status: 'restoring',
  }));
  const overlays = new Set<Overlay>();
  let snapshot: InvoiceSnapshot | null = null;
  let lastTask: Promise<unknown> = restoreSnapshot();

  function publishState(): void {
    const invoicesById = new Map(snapshot?.invoicesById);
    for (const overlay of overlays) overlay.apply(invoicesById);
    const status = snapshot ? 'ready' : 'uncached';
    state.setState({ invoices: [...invoicesById.values()], invoicesById, status });
  }

  async function restoreSnapshot(): Promise<void> {
    snapshot = await cache.load();
    publishState();
  }

  async function pullChanges(): Promise<string> {
    const includedOverlays = [...overlays].filter((overlay) => overlay.isCommitted);
    const changes = await fetchInvoiceChanges(api, snapshot);
    const hasChanges = changes.snapshot.invoicesById !== snapshot?.invoicesById;

    snapshot = changes.snapshot;
    for (const overlay of includedOverlays) overlays.delete(overlay);
    if (hasChanges || includedOverlays.length > 0) publishState();
    await cache.save(snapshot, changes.changedIds);
    return snapshot.cursor;
  }

  function sync(): Promise<string> {
    const task = lastTask.then(pullChanges, pullChanges);
    lastTask = task;
    return task;
  }

  async function refresh(): Promise<void> {
    await Promise.allSettled([sync()]);
  }

  async function sendWithOverlay<Result>(
    apply: Overlay['apply'],
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    const overlay = { apply, isCommitted: false };
    overlays.add(overlay);
    publishState();
    try {
      const result = await sendRequest();
      overlay.isCommitted = true;
      return result;
    } catch (error) {
      overlays.delete(overlay);
      publishState();
      throw error;
    } finally {
      // Also after a failure: the server may have applied a request whose response was lost.
      void refresh();
    }
  }

  return {
    state,
    sync,
    refresh,
    storeInvoices(invoices) {
      overlays.add({
        apply: (invoicesById) =>
          invoices.forEach((invoice) => invoicesById.set(invoice.id, invoice)),
        isCommitted: true,
      });
      publishState();
      void refresh();
    },
    updateOptimistically: (patches, sendRequest) =>
      sendWithOverlay((invoicesById) => applyPatches(invoicesById, patches), sendRequest),
    deleteOptimistically: (invoiceIds, sendRequest) =>
      sendWithOverlay(
        (invoicesById) => invoiceIds.forEach((invoiceId) => invoicesById.delete(invoiceId)),
        sendRequest,
      ),
  };
}
