import { computeTotals, folderEndpoints, invoiceEndpoints } from '@shipiao/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { seedInvoices } from '../support/database-seed';
import { setUpTestServer } from '../support/test-server-hooks';

const getServer = setUpTestServer();

const INVOICE_COUNT = 6;

/** Applies each action both to the server and to an in-memory model of the expected state. */
class FilingScenario {
  createdFolderCount = 0;
  folderIds = [];
  undoActions = [];

  constructor(client, invoiceIds) {
    this.client = client;
    this.invoiceIds = invoiceIds;
    this.folderIdByInvoiceId = Object.fromEntries(invoiceIds.map((id) => [id, null]));
  }

  filterByFolder(invoiceIds, folderId) {
    return invoiceIds.filter((id) => this.folderIdByInvoiceId[id] === folderId);
  }

  setFolder(invoiceIds, folderId) {
    const existingFolderId = this.folderIds.includes(folderId) ? folderId : null;
    for (const id of invoiceIds) this.folderIdByInvoiceId[id] = existingFolderId;
  }

  async createFolder() {
    this.createdFolderCount += 1;
    const body = { name: `Folder ${this.createdFolderCount}` };
    this.folderIds.push((await this.client.request(folderEndpoints.create, { body })).id);
  }

  async moveInvoices({ index, invoiceIndexes }) {
    const folderId = this.folderIds[index % (this.folderIds.length + 1)] ?? null;
    const invoiceIds = invoiceIndexes.map((invoiceIndex) => this.invoiceIds[invoiceIndex]);
    const previousFolders = [null, ...this.folderIds].map((id) => ({
      folderId: id,
      invoiceIds: this.filterByFolder(invoiceIds, id),
    }));
    await this.client.request(invoiceEndpoints.move, { body: { invoiceIds, folderId } });
    this.setFolder(invoiceIds, folderId);

    this.undoActions.push(async () => {
      await this.client.request(invoiceEndpoints.undoMove, { body: { folderId, previousFolders } });
      for (const previous of previousFolders) {
        this.setFolder(this.filterByFolder(previous.invoiceIds, folderId), previous.folderId);
      }
    });
  }

  async deleteFolder({ index }) {
    if (this.folderIds.length === 0) return;
    const [id] = this.folderIds.splice(index % this.folderIds.length, 1);
    const invoiceIds = this.filterByFolder(this.invoiceIds, id);
    await this.client.request(folderEndpoints.delete, { params: { id } });
    this.setFolder(invoiceIds, null);

    this.undoActions.push(async () => {
      await this.client.request(folderEndpoints.restore, { params: { id } });
      this.folderIds.push(id);
      this.setFolder(this.filterByFolder(invoiceIds, null), id);
    });
  }

  /** Undoes any earlier action, as a second device with a stale toast could. */
  async undoAction({ index }) {
    if (this.undoActions.length === 0) return;
    const [undo] = this.undoActions.splice(index % this.undoActions.length, 1);
    await undo();
  }
}

const actionArbitrary = fc.record({
  name: fc.constantFrom(
    'createFolder',
    'moveInvoices',
    'moveInvoices',
    'deleteFolder',
    'undoAction',
  ),
  index: fc.nat(100),
  invoiceIndexes: fc.uniqueArray(fc.nat(INVOICE_COUNT - 1), { minLength: 1 }),
});
const actionsArbitrary = fc.array(actionArbitrary, { minLength: 15, maxLength: 25 });
const invoicesArbitrary = fc.array(fc.record({ totalAmount: fc.integer({ min: 1, max: 1e9 }) }), {
  minLength: INVOICE_COUNT,
  maxLength: INVOICE_COUNT,
});

async function checkScenario(overridesList, actions) {
  const client = await getServer().signIn();
  const invoices = await seedInvoices(getServer().context, client.user.id, overridesList);
  const scenario = new FilingScenario(
    client,
    invoices.map((invoice) => invoice.id),
  );
  const syncedInvoiceById = new Map();
  let page;

  for (const action of actions) {
    await scenario[action.name](action);

    page = await client.listChanges(page?.cursor);
    for (const invoice of page.invoices) syncedInvoiceById.set(invoice.id, invoice);
    const synced = [...syncedInvoiceById.values()];
    const { folders } = await client.request(folderEndpoints.list);
    const folderTotal = [null, ...folders.map((folder) => folder.id)]
      .map((id) => computeTotals(synced.filter((invoice) => invoice.folderId === id)).totalAmount)
      .reduce((sum, total) => sum + total);

    expect(page.deletedIds).toEqual([]);
    expect(folderTotal).toBe(computeTotals(invoices).totalAmount);
    expect(Object.fromEntries(synced.map(({ id, folderId }) => [id, folderId]))).toEqual(
      scenario.folderIdByInvoiceId,
    );
  }
}

it('keeps every invoice in its expected folder through any creates, moves, deletes and undos', async () => {
  await fc.assert(fc.asyncProperty(invoicesArbitrary, actionsArbitrary, checkScenario), {
    numRuns: 20,
  });
});
