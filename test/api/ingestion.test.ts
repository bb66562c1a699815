import { folderEndpoints, invoiceEndpoints, verificationEndpoints } from '@shipiao/domain';
import { listOriginalFiles } from '@shipiao/server/invoices/invoice-files';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createSampleInvoice, renderPdf, renderPhoto } from '../fixtures';
import { createZip, renderOfd, renderXml } from '../fixtures/files';
import { listStoredPaths } from '../support/test-server-files';
import { setUpTestServer } from '../support/test-server-hooks';

const getServer = setUpTestServer();

const sample = createSampleInvoice('digital_ordinary');
const otherSample = createSampleInvoice('digital_special', { seed: 2 });
const xml = renderXml(sample);
const pdf = await renderPdf(sample);
const ofd = await renderOfd(sample);
const twoInvoicePdf = await renderPdf([sample, otherSample]);
const twoFormatZip = createZip({ 'invoice.ofd': ofd, 'invoice.pdf': pdf });
const unrelatedXml = Buffer.from('<?xml version="1.0"?><menu><dish>noodles</dish></menu>');

let client;
beforeEach(async () => {
  client = await getServer().signIn();
});
afterEach(() => vi.restoreAllMocks());

describe('recognizing an upload', () => {
  it('creates a draft with the recognized fields', async () => {
    expect(await client.importFile(pdf, { source: 'share' })).toMatchObject([
      { ...sample.fields, status: 'draft', source: 'share', originalFormat: 'pdf' },
    ]);
  });

  it('keeps a photo as the image of its draft', async () => {
    const fileKey = await client.uploadFile(await renderPhoto(sample));
    expect(await client.recognizeFile(fileKey)).toMatchObject([
      { imageFileKey: fileKey, originalFileKey: null, originalFormat: 'none' },
    ]);
  });

  it('creates the draft in the requested folder', async () => {
    const { id: folderId } = await client.request(folderEndpoints.create, { body: { name: 'A' } });
    expect(await client.importFile(xml, { folderId })).toMatchObject([{ folderId }]);
  });

  it('creates the draft in Unfiled if the folder has been deleted', async () => {
    const { id } = await client.request(folderEndpoints.create, { body: { name: 'A' } });
    await client.request(folderEndpoints.delete, { params: { id } });

    expect(await client.importFile(xml, { folderId: id })).toMatchObject([{ folderId: null }]);
  });

  it.each([
    ['unsupported_format', Buffer.from('plain text')],
    ['corrupt_file', pdf.subarray(0, 200)],
    ['no_invoice', unrelatedXml],
  ])('answers 422 %s and creates nothing', async (code, content) => {
    await expect(client.importFile(content)).rejects.toMatchObject({ status: 422, code });
    expect(await client.listInvoices()).toEqual([]);
  });

  it('does not turn a stored certificate into an invoice', async () => {
    const [{ id }] = await client.importFile(xml);
    await client.updateInvoice(id, { status: 'saved' });
    await getServer().waitForJobs();
    const result = await client.request(verificationEndpoints.getResult, { params: { id } });

    await expect(
      client.recognizeFile(result.certificateFileKey, { allowUnrecognized: true }),
    ).rejects.toMatchObject({ code: 'no_invoice' });
  });

  it('creates an empty draft for a file without an invoice if allowUnrecognized is set', async () => {
    expect(await client.importFile(unrelatedXml, { allowUnrecognized: true })).toMatchObject([
      { status: 'draft', invoiceNumber: null, originalFormat: 'xml' },
    ]);
  });
});

describe('repeated requests', () => {
  it('returns the same drafts for the same file key', async () => {
    const fileKey = await client.uploadFile(twoInvoicePdf);
    const drafts = await client.recognizeFile(fileKey);

    expect(drafts).toHaveLength(2);
    expect(await client.recognizeFile(fileKey)).toEqual(drafts);
  });

  it('returns the same draft to concurrent requests for one file key', async () => {
    const fileKey = await client.uploadFile(xml);

    const results = await Promise.all([1, 2, 3].map(() => client.recognizeFile(fileKey)));

    expect(results).toEqual(Array(3).fill(await client.listInvoices()));
  });

  it.each([
    ['PDF', pdf],
    ['ZIP', twoFormatZip],
  ])('rejects a second upload of a %s before recognizing it', async (_format, content) => {
    const [{ id: invoiceId }] = await client.importFile(content);
    const runTask = vi.spyOn(getServer().context.recognitionPool, 'run');

    await expect(client.importFile(content)).rejects.toMatchObject({ status: 409, invoiceId });
    expect(runTask).not.toHaveBeenCalled();
  });

  it('accepts one of several concurrent uploads of the same bytes', async () => {
    const results = await Promise.allSettled([1, 2, 3].map(() => client.importFile(xml)));

    const outcomes = results.map((result) => result.reason?.code ?? 'created').sort();
    expect(outcomes).toEqual(['created', 'duplicate_file', 'duplicate_file']);
  });

  it('accepts bytes that only another user has imported', async () => {
    await (await getServer().signIn()).importFile(xml);
    expect(await client.importFile(xml)).toMatchObject([{ duplicateOfId: null }]);
  });

  it('recreates only the deleted invoices of a file that is uploaded again', async () => {
    const [, second] = await client.importFile(twoInvoicePdf);
    await client.deleteInvoice(second.id);

    expect(await client.importFile(twoInvoicePdf)).toMatchObject([otherSample.fields]);
  });

  it('links the same invoice from different bytes as a duplicate', async () => {
    const [original] = await client.importFile(pdf);
    expect(await client.importFile(xml)).toMatchObject([{ duplicateOfId: original.id }]);
  });
});

describe('ZIP uploads', () => {
  it('archives every format of one invoice with a single draft', async () => {
    const invoiceIds = (await client.importFile(twoFormatZip)).map((invoice) => invoice.id);

    const scope = { db: getServer().context.db, userId: client.user.id };
    const files = await listOriginalFiles(scope, invoiceIds);
    expect(invoiceIds).toHaveLength(1);
    expect(files.map((file) => file.format).sort()).toEqual(['ofd', 'pdf']);
  });

  it('serves the unchanged PDF entry as the original', async () => {
    const [invoice] = await client.importFile(twoFormatZip);
    expect(pdf.equals(await client.downloadFile(invoice.originalFileKey))).toBe(true);
  });

  it('skips an entry that was imported before', async () => {
    await client.importFile(xml);
    const zip = createZip({ 'old.xml': xml, 'new.xml': renderXml(otherSample) });

    expect(await client.importFile(zip)).toMatchObject([otherSample.fields]);
  });

  it('creates one draft for identical entries', async () => {
    expect(await client.importFile(createZip({ 'a.xml': xml, 'b.xml': xml }))).toHaveLength(1);
  });

  it('counts the damaged entries beside a readable one', async () => {
    const zip = createZip({ 'good.xml': xml, 'damaged.pdf': pdf.subarray(0, 200) });
    const body = { fileKey: await client.uploadFile(zip), source: 'file' };

    const response = await client.request(invoiceEndpoints.recognize, { body });

    expect(response).toMatchObject({ invoices: [sample.fields], skippedFileCount: 1 });
  });
});

describe('red invoices', () => {
  const { invoiceCode, invoiceNumber } = sample.fields;
  const reversedInvoice = { invoiceCode, invoiceNumber };
  const redXml = renderXml(createSampleInvoice('digital_ordinary', { seed: 3, reversedInvoice }));

  it('marks the named invoice as reversed', async () => {
    const [{ id }] = await client.importFile(xml);
    await client.importFile(redXml);

    expect(await client.getInvoice(id)).toMatchObject({ verifyStatus: 'red_reversed' });
  });

  it('marks the named invoice as reversed when it arrives second', async () => {
    await client.importFile(redXml);
    expect(await client.importFile(xml)).toMatchObject([{ verifyStatus: 'red_reversed' }]);
  });

  it('keeps the mark through an edit', async () => {
    await client.importFile(redXml);
    const [{ id }] = await client.importFile(xml);

    const { verifyStatus } = await client.updateInvoice(id, { sellerName: '另一家公司' });
    expect(verifyStatus).toBe('red_reversed');
  });

  it('removes the mark when the red invoice is deleted', async () => {
    const [redInvoice] = await client.importFile(redXml);
    const [{ id }] = await client.importFile(xml);

    await client.deleteInvoice(redInvoice.id);

    expect(await client.getInvoice(id)).toMatchObject({ verifyStatus: 'unchecked' });
  });
});

describe('previews', () => {
  it('renders a page once, on its first request', async () => {
    const runTask = vi.spyOn(getServer().context.documentPool, 'run');
    const [{ id }] = await client.importFile(pdf);
    expect(runTask).not.toHaveBeenCalled();

    await client.fetch(`/invoices/${id}/pages/0`);
    const response = await client.fetch(`/invoices/${id}/pages/0`);

    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect(runTask).toHaveBeenCalledOnce();
  });

  it('answers 404 beyond the last page', async () => {
    const [{ id, pageCount }] = await client.importFile(pdf);
    expect((await client.fetch(`/invoices/${id}/pages/${pageCount}`)).status).toBe(404);
  });
});

describe('file lifetime', () => {
  it('keeps a file while one of its invoices remains', async () => {
    const [first, second] = await client.importFile(twoInvoicePdf);

    await client.deleteInvoice(first.id);
    await getServer().waitForJobs();

    expect(twoInvoicePdf.equals(await client.downloadFile(second.originalFileKey))).toBe(true);
  });

  it('deletes the ZIP, its entries and their previews with the last invoice', async () => {
    const [{ id }] = await client.importFile(twoFormatZip);
    await client.fetch(`/invoices/${id}/pages/0`);

    await client.deleteInvoice(id);
    await getServer().waitForJobs();

    expect(await listStoredPaths(getServer(), client.user.id)).toEqual([]);
  });
});
