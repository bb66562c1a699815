import { invoiceEndpoints } from '@shipiao/domain';
import { createInMemoryBackend } from '@shipiao/test/fakes/in-memory-backend';
import { createInvoice } from '@shipiao/test/fakes/records';
import { describe, expect, it } from 'vitest';

import { ApiError } from '@/services/api/api-error';

import { createInvoiceCache } from './invoice-cache';
import { createInvoiceStore } from './invoice-store';

function createStorage() {
  return {
    entries: new Map(),
    remainingWriteCount: Infinity,
    async getItem(key) {
      return this.entries.get(key) ?? null;
    },
    async setItems(entries) {
      for (const [key, value] of entries) {
        if (this.remainingWriteCount-- <= 0) throw new Error('Disk is full');
        this.entries.set(key, value);
      }
    },
  };
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}

async function setUpSyncedStore() {
  const invoice = createInvoice();
  const backend = createInMemoryBackend({ invoices: [invoice] });
  const storage = createStorage();

  async function startStore() {
    const store = createInvoiceStore(backend.createApiClient(), createInvoiceCache(storage));
    await new Promise((resolve) => store.state.subscribe(resolve));
    return store;
  }

  const store = await startStore();
  await store.sync();
  return { invoice, backend, storage, store, startStore };
}

function getInvoices(store) {
  return store.state.getState().invoices;
}

describe('sync', () => {
  it('applies additions, edits and deletions', async () => {
    const { invoice, backend, store } = await setUpSyncedStore();
    const addedInvoice = backend.putInvoice(createInvoice());
    backend.updateInvoice(addedInvoice.id, { totalAmount: 500 });
    backend.deleteInvoice(invoice.id);

    await store.sync();

    expect(getInvoices(store)).toMatchObject([{ id: addedInvoice.id, totalAmount: 500 }]);
  });

  it('follows the cursor through every page', async () => {
    const { backend, store } = await setUpSyncedStore();
    backend.handle(invoiceEndpoints.listChanges, ({ querystring }) => {
      const cursor = Number(querystring.since) + 1;
      return {
        invoices: [createInvoice()],
        deletedIds: [],
        cursor: `${cursor}`,
        hasMore: cursor < 4,
      };
    });

    await store.sync();

    expect(getInvoices(store)).toHaveLength(4);
  });

  it('publishes nothing when nothing changed', async () => {
    const { store } = await setUpSyncedStore();
    const previousState = store.state.getState();

    await store.sync();

    expect(store.state.getState()).toBe(previousState);
  });

  it('replaces the offline copy when the server rejects the cursor', async () => {
    const { backend, store, startStore } = await setUpSyncedStore();
    const invoices = [createInvoice()];
    backend.handle(invoiceEndpoints.listChanges, () => ({
      invoices,
      deletedIds: [],
      cursor: '1',
      hasMore: false,
    }));
    backend.rejectNextRequest(invoiceEndpoints.listChanges, new ApiError('validation_failed'));

    await store.sync();

    expect(getInvoices(await startStore())).toEqual(invoices);
  });
});

describe('offline copy', () => {
  it('is restored without a connection', async () => {
    const { invoice, backend, startStore } = await setUpSyncedStore();
    backend.isReachable = false;

    expect(getInvoices(await startStore())).toEqual([invoice]);
  });

  it.each([
    ['an unreadable shard', 'invoices/3', '[{"id":'],
    ['another version', 'invoices/manifest', '{"version":"0","cursor":"1"}'],
  ])('is fetched again if it has %s', async (_description, key, value) => {
    const { invoice, backend, storage, startStore } = await setUpSyncedStore();
    storage.entries.set(key, value);

    const store = await startStore();
    await store.sync();

    expect(
      backend.getRequests(invoiceEndpoints.listChanges).at(-1).querystring.since,
    ).toBeUndefined();
    expect(getInvoices(store)).toEqual([invoice]);
  });

  it('catches up after a write that a full disk interrupted', async () => {
    const { backend, storage, store, startStore } = await setUpSyncedStore();
    for (let index = 0; index < 50; index++) backend.putInvoice(createInvoice());
    storage.remainingWriteCount = 1;
    await store.sync();

    const restartedStore = await startStore();
    await restartedStore.sync();

    expect(getInvoices(store)).toHaveLength(51);
    expect(getInvoices(restartedStore)).toHaveLength(51);
  });
});

describe('optimistic changes', () => {
  it('stay visible through a sync that does not include them yet', async () => {
    const { invoice, backend, store } = await setUpSyncedStore();
    const patch = { invoiceIds: [invoice.id], fields: { folderId: 'travel' } };
    void store.updateOptimistically([patch], () => createDeferred().promise);

    backend.updateInvoice(invoice.id, { verifyStatus: 'genuine' });
    await store.sync();

    expect(getInvoices(store)).toMatchObject([{ folderId: 'travel', verifyStatus: 'genuine' }]);
  });

  it('roll back to the latest server state when the request fails', async () => {
    const { invoice, backend, store } = await setUpSyncedStore();
    const response = createDeferred();
    const deletion = store.deleteOptimistically([invoice.id], () => response.promise);
    backend.updateInvoice(invoice.id, { verifyStatus: 'genuine' });
    await store.sync();

    response.reject(new ApiError('reimbursement_paid'));

    await expect(deletion).rejects.toMatchObject({ code: 'reimbursement_paid' });
    expect(getInvoices(store)).toMatchObject([{ verifyStatus: 'genuine' }]);
  });

  it('give way to later changes on the server', async () => {
    const { invoice, backend, store } = await setUpSyncedStore();
    store.storeInvoices([backend.updateInvoice(invoice.id, { verifyStatus: 'checking' })]);

    backend.updateInvoice(invoice.id, { verifyStatus: 'genuine' });
    await store.sync();

    expect(getInvoices(store)).toMatchObject([{ verifyStatus: 'genuine' }]);
  });
});
