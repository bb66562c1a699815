import { reimbursementEndpoints, verificationEndpoints } from '@shipiao/domain';
import { describe, expect, test, vi } from 'vitest';

import { readPdfPageTexts, readWorksheetRecords } from '../support/document-readers';
import { createReimbursement, seedReimbursement } from '../support/reimbursement-seed';
import { setUpTestServer } from '../support/test-server-hooks';

const getServer = setUpTestServer();

const PAID_ERROR = { status: 409, code: 'reimbursement_paid' };
const VOIDED_NUMBER = '25339000000000009003';

describe('membership', () => {
  test('a new reimbursement is a draft whose total is the sum of its invoices', async () => {
    const { getCurrent } = await seedReimbursement(getServer(), {
      members: [{ totalAmount: 1001 }, { totalAmount: 2002 }],
    });
    expect(await getCurrent()).toMatchObject({
      state: 'draft',
      department: null,
      invoiceCount: 2,
      totalAmount: 3003,
      pdfFileKey: null,
    });
  });

  test('of concurrent requests for one invoice, exactly one succeeds', async () => {
    const { client, otherIds } = await seedReimbursement(getServer(), { others: [{}] });
    const results = await Promise.allSettled(
      Array.from({ length: 6 }, () => createReimbursement(client, otherIds)),
    );
    const errors = results.flatMap((result) => (result.status === 'rejected' ? result.reason : []));
    expect(errors).toMatchObject(Array(5).fill({ status: 409, code: 'invoice_already_claimed' }));
  });

  test.each([
    ['draft', { status: 'draft' }],
    ['duplicate', { invoiceNumber: '25339000000000000001' }],
    ['voided', { verifyStatus: 'voided' }],
  ] as const)('a request with a %s invoice creates nothing', async (reason, overrides) => {
    const { client, otherIds } = await seedReimbursement(getServer(), {
      others: [{ invoiceNumber: '25339000000000000001' }, overrides],
    });
    await expect(createReimbursement(client, otherIds)).rejects.toMatchObject({
      status: 409,
      fields: { invoiceIds: reason },
    });
    expect((await client.request(reimbursementEndpoints.list)).reimbursements).toHaveLength(1);
  });

  test('another user’s invoice is not found', async () => {
    const { otherIds } = await seedReimbursement(getServer(), { others: [{}] });
    const otherClient = await getServer().signIn();
    await expect(createReimbursement(otherClient, otherIds)).rejects.toMatchObject({ status: 404 });
  });

  test('invoiceIds replaces the invoices, and the sync cursor reports both changes', async () => {
    const { client, id, memberIds, otherIds, update } = await seedReimbursement(getServer(), {
      others: [{}],
    });
    const { cursor } = await client.listChanges();
    await update({ invoiceIds: otherIds });
    const { invoices } = await client.listChanges(cursor);
    expect(Object.fromEntries(invoices.map((item) => [item.id, item.reimbursementId]))).toEqual({
      [memberIds[0]]: null,
      [otherIds[0]]: id,
    });
  });

  test('adding and removing invoices leaves the others in place', async () => {
    const { memberIds, otherIds, update } = await seedReimbursement(getServer(), {
      members: [{ totalAmount: 1 }, { totalAmount: 20 }],
      others: [{ totalAmount: 300 }],
    });
    const updated = await update({ addedInvoiceIds: otherIds, removedInvoiceIds: [memberIds[0]] });
    expect(updated.totalAmount).toBe(320);
  });

  test('deleting a reimbursement frees its invoices', async () => {
    const { client, id, memberIds } = await seedReimbursement(getServer());
    await client.request(reimbursementEndpoints.delete, { params: { id } });
    expect(await createReimbursement(client, memberIds)).toMatchObject({ invoiceCount: 1 });
  });
});

describe('state', () => {
  test.each([
    ['draft', 'generated'],
    ['draft', 'paid'],
    ['generated', 'paid'],
    ['submitted', 'draft'],
  ] as const)('%s cannot be set to %s', async (state, requestedState) => {
    const { update } = await seedReimbursement(getServer(), { state });
    await expect(update({ state: requestedState })).rejects.toMatchObject({
      status: 409,
      code: 'invalid_state_transition',
    });
  });

  test('repeating a state change succeeds', async () => {
    const { update } = await seedReimbursement(getServer(), { state: 'paid' });
    expect(await update({ state: 'paid' })).toMatchObject({ state: 'paid' });
  });

  test('a paid reimbursement cannot be edited or deleted', async () => {
    const { client, id, update } = await seedReimbursement(getServer(), { state: 'paid' });
    await expect(update({ title: 'Other' })).rejects.toMatchObject(PAID_ERROR);
    await expect(update({ invoiceIds: [] })).rejects.toMatchObject(PAID_ERROR);
    await expect(update({ state: 'submitted' })).rejects.toMatchObject(PAID_ERROR);
    await expect(
      client.request(reimbursementEndpoints.delete, { params: { id } }),
    ).rejects.toMatchObject(PAID_ERROR);
  });

  test('an invoice of a paid reimbursement keeps its amount and cannot be deleted', async () => {
    const { client, memberIds } = await seedReimbursement(getServer(), { state: 'paid' });
    await expect(client.updateInvoice(memberIds[0], { totalAmount: 1 })).rejects.toMatchObject(
      PAID_ERROR,
    );
    await expect(client.deleteInvoice(memberIds[0])).rejects.toMatchObject(PAID_ERROR);
  });

  test('a field that the PDF does not show stays editable after payment', async () => {
    const { client, memberIds } = await seedReimbursement(getServer(), { state: 'paid' });
    const invoice = await client.updateInvoice(memberIds[0], {
      passengerName: '林晓',
      totalAmount: 10_000,
    });
    expect(invoice.passengerName).toBe('林晓');
  });
});

describe('stale PDFs', () => {
  test.each([
    ['editing the title', ({ update }) => update({ title: 'Other' })],
    ['removing an invoice', ({ update }) => update({ invoiceIds: [] })],
    [
      'editing an amount',
      ({ client, memberIds }) => client.updateInvoice(memberIds[0], { totalAmount: 1 }),
    ],
    ['deleting an invoice', ({ client, memberIds }) => client.deleteInvoice(memberIds[0])],
  ])('%s returns the reimbursement to draft and deletes its PDF', async (_name, applyChange) => {
    const seed = await seedReimbursement(getServer(), { state: 'submitted' });
    const { pdfFileKey } = await seed.getCurrent();
    await applyChange(seed);
    expect(await seed.getCurrent()).toMatchObject({ state: 'draft', pdfFileKey: null });
    await expect(seed.client.downloadFile(pdfFileKey)).rejects.toMatchObject({ status: 404 });
  });

  test('an update that changes nothing keeps the PDF', async () => {
    const { getCurrent, memberIds, update } = await seedReimbursement(getServer(), {
      state: 'generated',
    });
    const before = await getCurrent();
    expect(await update({ title: before.title, invoiceIds: memberIds })).toEqual(before);
  });

  test('a PDF is discarded if an invoice changes while it is rendered', async () => {
    const { client, generatePdf, memberIds } = await seedReimbursement(getServer());
    const { documentPool } = getServer().context;
    vi.spyOn(documentPool, 'run').mockImplementationOnce(async (...task) => {
      await client.updateInvoice(memberIds[0], { totalAmount: 1 });
      return documentPool.run(...task);
    });
    await expect(generatePdf()).rejects.toMatchObject({ code: 'reimbursement_changed' });
  });

  test('concurrent requests to generate agree on one PDF', async () => {
    const { generatePdf } = await seedReimbursement(getServer());
    const [first, second] = await Promise.all([generatePdf(), generatePdf()]);
    expect(first).toEqual(second);
  });

  test.each([
    ['generated', { state: 'draft', invoiceCount: 1, releasedInvoiceCount: 1 }],
    ['paid', { state: 'paid', invoiceCount: 2, releasedInvoiceCount: 0 }],
  ] as const)('a %s reimbursement whose invoice proves voided is %j', async (state, expected) => {
    const { client, getCurrent, memberIds } = await seedReimbursement(getServer(), {
      members: [{ invoiceNumber: VOIDED_NUMBER }, {}],
      state,
    });
    await client.request(verificationEndpoints.verify, { params: { id: memberIds[0] } });
    expect(await getCurrent()).toMatchObject(expected);
  });

  test('an invoice edited into a copy of a paid one leaves its reimbursement', async () => {
    const invoiceNumber = '25339000000000000001';
    const { client, memberIds, otherIds } = await seedReimbursement(getServer(), {
      members: [{ invoiceNumber }],
      others: [{ savedAt: new Date(0) }],
      state: 'paid',
    });
    await createReimbursement(client, otherIds);
    expect(await client.updateInvoice(otherIds[0], { invoiceNumber })).toMatchObject({
      duplicateOfId: memberIds[0],
      reimbursementId: null,
    });
  });
});

describe('documents', () => {
  test('the form shows subtotals by type and the total in figures and words', async () => {
    const { client, generatePdf } = await seedReimbursement(getServer(), {
      members: [
        { totalAmount: 100_000 },
        { type: 'taxi', totalAmount: 450 },
        { type: 'taxi', totalAmount: 401 },
      ],
    });
    const [form] = await readPdfPageTexts(
      await client.downloadFile((await generatePdf()).pdfFileKey),
    );
    expect(form).toContain('出租车发票2025-06-012¥8.51');
    expect(form).toContain('合计3¥1,008.51');
    expect(form).toContain('人民币壹仟零捌元伍角壹分');
  });

  test('a long detail sheet lists every invoice and repeats its header on each page', async () => {
    const numbers = Array.from({ length: 90 }, (_, index) => `2533900000000000${1000 + index}`);
    const { client, generatePdf } = await seedReimbursement(getServer(), {
      members: numbers.map((invoiceNumber) => ({ invoiceNumber })),
    });
    const [, ...pages] = await readPdfPageTexts(
      await client.downloadFile((await generatePdf()).pdfFileKey),
    );
    expect(pages).toEqual(Array(3).fill(expect.stringContaining('序号开票日期')));
    expect(pages.join().match(/25339\d{15}/g)).toEqual(numbers);
  });

  test('a reimbursement without invoices cannot be generated', async () => {
    const { generatePdf } = await seedReimbursement(getServer(), { members: [], others: [{}] });
    await expect(generatePdf()).rejects.toMatchObject({ code: 'reimbursement_empty' });
  });

  test('the spreadsheet has one row per invoice, with numbers as text and amounts in yuan', async () => {
    const identity = {
      type: 'vat_ordinary',
      invoiceCode: '011002500104',
      invoiceNumber: '00000042',
    } as const;
    const { client, id } = await seedReimbursement(getServer(), {
      members: [{ ...identity, totalAmount: 1999, sellerName: '=1+1' }],
    });
    const { key } = await client.request(reimbursementEndpoints.exportSpreadsheet, {
      params: { id },
    });
    expect(await readWorksheetRecords(await client.downloadFile(key))).toMatchObject([
      {
        报销事由: '拜访客户',
        发票代码: '011002500104',
        发票号码: '00000042',
        价税合计: 19.99,
        销售方名称: '=1+1',
      },
    ]);
  });
});
