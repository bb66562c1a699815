import { randomUUID } from 'node:crypto';

import { getLowConfidenceFields, invoiceEndpoints } from '@shipiao/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { seedInvoices } from '../support/database-seed';
import { setUpTestServer } from '../support/test-server-hooks';

const getServer = setUpTestServer({ verificationSource: null });
const invoiceNumber = '25339000000000000010';

let client;
beforeEach(async () => {
  client = await getServer().signIn();
});

function addInvoices(...overridesList) {
  return seedInvoices(getServer().context, client.user.id, overridesList);
}

describe('editing', () => {
  it('normalizes values as people type them', async () => {
    const [{ id }] = await addInvoices({});

    const invoice = await client.updateInvoice(id, {
      invoiceNumber: '２５３３ 9000 0000 0000 0010',
      issueDate: '2025年3月1日',
    });

    expect(invoice).toMatchObject({ invoiceNumber, issueDate: '2025-03-01' });
  });

  it('accepts an incomplete draft', async () => {
    const [{ id }] = await addInvoices({ status: 'draft' });
    expect((await client.updateInvoice(id, { totalAmount: null })).totalAmount).toBeNull();
  });

  it('names the invalid field of a save and stores nothing', async () => {
    const [draft] = await addInvoices({ status: 'draft' });

    await expect(
      client.updateInvoice(draft.id, { status: 'saved', invoiceNumber: '1234567' }),
    ).rejects.toMatchObject({ status: 422, fields: { invoiceNumber: 'number_not_20_digits' } });
    expect(await client.getInvoice(draft.id)).toEqual(draft);
  });

  it.each([
    [{ totalAmount: 0 }, { totalAmount: 'total_not_positive' }],
    [{ totalAmount: 1.5 }, { totalAmount: 'invalid' }],
    [{ issueDate: '2025-02-30' }, { issueDate: 'invalid_date' }],
  ])('rejects the change %o to a saved invoice', async (changes, fields) => {
    const [{ id }] = await addInvoices({});
    await expect(client.updateInvoice(id, changes)).rejects.toMatchObject({ status: 422, fields });
  });

  it('ignores fields that only the server sets', async () => {
    const [{ id }] = await addInvoices({});
    const { verifyStatus } = await client.updateInvoice(id, { verifyStatus: 'genuine' });
    expect(verifyStatus).toBe('unchecked');
  });

  it('clears the low-confidence mark of edited and confirmed fields only', async () => {
    const ocrConfidence = { totalAmount: 0.5, invoiceNumber: 0.5, issueDate: 0.5 };
    const [{ id, issueDate }] = await addInvoices({ ocrConfidence });

    const changes = { totalAmount: 1, confirmedFields: ['invoiceNumber'], issueDate };
    const invoice = await client.updateInvoice(id, changes);

    expect(getLowConfidenceFields(invoice.ocrConfidence)).toEqual(['issueDate']);
  });
});

describe('deleting several invoices', () => {
  it('deletes none if one id is unknown', async () => {
    const [invoice] = await addInvoices({});
    const body = { invoiceIds: [invoice.id, randomUUID()] };

    await expect(client.request(invoiceEndpoints.deleteMany, { body })).rejects.toMatchObject({
      status: 404,
    });
    expect(await client.listInvoices()).toEqual([invoice]);
  });
});

describe('duplicates', () => {
  it('links an invoice whose number is edited to match another', async () => {
    const [original] = await addInvoices({ invoiceNumber });
    const [{ id }] = await addInvoices({});

    expect((await client.updateInvoice(id, { invoiceNumber })).duplicateOfId).toBe(original.id);
  });

  it('unlinks a duplicate when the number of the original is corrected', async () => {
    const [original, duplicate] = await addInvoices({ invoiceNumber }, { invoiceNumber });
    expect(duplicate.duplicateOfId).toBe(original.id);

    await client.updateInvoice(original.id, { invoiceNumber: '25339000000000000020' });

    expect((await client.getInvoice(duplicate.id)).duplicateOfId).toBeNull();
  });

  it('promotes the next copy when the original is deleted', async () => {
    const [first, second, third] = await addInvoices(...Array(3).fill({ invoiceNumber }));

    await client.deleteInvoice(first.id);

    expect((await client.getInvoice(second.id)).duplicateOfId).toBeNull();
    expect((await client.getInvoice(third.id)).duplicateOfId).toBe(second.id);
  });

  it('makes the copy that is saved first the original', async () => {
    const [older, newer] = await addInvoices(...Array(2).fill({ invoiceNumber, status: 'draft' }));

    await client.updateInvoice(newer.id, { status: 'saved' });
    const savedSecond = await client.updateInvoice(older.id, { status: 'saved' });

    expect(savedSecond.duplicateOfId).toBe(newer.id);
  });
});

describe('sync', () => {
  it('returns nothing and the same cursor when nothing changed', async () => {
    await addInvoices({});
    const { cursor } = await client.listChanges();

    const expectedPage = { invoices: [], deletedIds: [], cursor, hasMore: false };
    expect(await client.listChanges(cursor)).toEqual(expectedPage);
  });

  it('returns only what was edited or deleted since the cursor', async () => {
    const [edited, deleted] = await addInvoices({}, {}, {});
    const { cursor } = await client.listChanges();

    await client.updateInvoice(edited.id, { totalAmount: 1 });
    await client.deleteInvoice(deleted.id);

    expect(await client.listChanges(cursor)).toMatchObject({
      invoices: [{ id: edited.id, totalAmount: 1 }],
      deletedIds: [deleted.id],
    });
  });

  it('omits the field boxes on request', async () => {
    const fieldBoxes = { totalAmount: { pageIndex: 0, x: 0, y: 0, width: 1, height: 1 } };
    const [invoice] = await addInvoices({ fieldBoxes });

    const querystring = { omit: 'fieldBoxes' };
    const page = await client.request(invoiceEndpoints.listChanges, { querystring });

    expect(page.invoices).toEqual([{ ...invoice, fieldBoxes: {} }]);
  });

  it('pages through a write that is larger than a page', async () => {
    const invoices = await addInvoices(...Array(1100).fill({}));
    expect(await client.listInvoices()).toEqual(invoices);
  });

  it('reports changes to invoices of an earlier page on a later page', async () => {
    await addInvoices(...Array(501).fill({}));
    const firstPage = await client.listChanges();
    const [edited, deleted] = firstPage.invoices;
    await client.updateInvoice(edited.id, { totalAmount: 1 });
    await client.deleteInvoice(deleted.id);

    expect(await client.listChanges(firstPage.cursor)).toMatchObject({
      invoices: [{}, { id: edited.id }],
      deletedIds: [deleted.id],
    });
  });

  it('misses no write that commits while a client is polling', async () => {
    const invoices = await addInvoices(...Array(30).fill({}));
    let { cursor } = await client.listChanges();
    const syncedIds = new Set();
    async function countSyncedInvoices() {
      const page = await client.listChanges(cursor);
      cursor = page.cursor;
      for (const { id } of page.invoices) syncedIds.add(id);
      return syncedIds.size;
    }

    const edits = Promise.all(
      invoices.map(({ id }) => client.updateInvoice(id, { totalAmount: 1 })),
    );

    await expect.poll(countSyncedInvoices, { interval: 1 }).toBe(invoices.length);
    await edits;
  });

  it.each(['not-a-cursor', '999999'])('rejects the unknown cursor %s', async (since) => {
    await expect(client.listChanges(since)).rejects.toMatchObject({ fields: { since: 'invalid' } });
  });
});
