import { randomBytes } from 'node:crypto';

import { inboxEndpoints, MAX_MAIL_BYTES } from '@shipiao/domain';
import { ApiError } from '@shipiao/server/http/api-error';
import { downloadLink } from '@shipiao/server/inbox/links';
import fastify from 'fastify';
import iconv from 'iconv-lite';
import nodemailer from 'nodemailer';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { createSampleInvoice, renderPdf } from '../fixtures';
import { createZip, renderOfd, renderXml } from '../fixtures/files';
import { sendMail } from '../support/mail-client';
import { listStoredPaths } from '../support/test-server-files';
import { setUpTestServer } from '../support/test-server-hooks';

// The host name "localhost" plays a public server, and the same server by address a private one.
const linkAddressFilter = {
  allowPrivateIPAddress: true,
  filter: (_address, { host }) => host === 'localhost',
};
const getServer = setUpTestServer({
  linkAddressFilter,
  verificationSource: null,
  env: { LOG_LEVEL: 'silent' },
});

const sample = createSampleInvoice('digital_ordinary');
const { invoiceNumber } = sample.fields;
const xml = renderXml(sample);
const pdf = await renderPdf(sample);
const ofd = await renderOfd(sample);
const unrelatedXml = '<?xml version="1.0"?><trips><trip>airport</trip></trips>';

let client;
beforeEach(async () => {
  client = await getServer().signIn();
});

async function listMessages() {
  return (await client.request(inboxEndpoints.listMessages)).messages;
}

async function deliverMail(message) {
  await sendMail(getServer().inboxPort, { to: client.user.inboxAddress, ...message });
  await getServer().waitForJobs();
  return { invoices: await client.listInvoices(), messages: await listMessages() };
}

function deliverFiles(contentByName) {
  const attachments = Object.entries(contentByName).map(([filename, content]) => ({
    filename,
    content,
  }));
  return deliverMail({ attachments });
}

describe('attachments', () => {
  it('saves an invoice to Unfiled with the new badge', async () => {
    const { invoices } = await deliverFiles({ 'invoice.ofd': ofd });
    expect(invoices).toMatchObject([
      { invoiceNumber, status: 'saved', source: 'inbox', folderId: null, isNew: true },
    ]);
  });

  it("logs the message with the sender's domain", async () => {
    const { messages } = await deliverFiles({ 'invoice.xml': xml });
    expect(messages).toMatchObject([
      { result: 'imported', fromDomain: 'seller.example', attachmentCount: 1, invoiceCount: 1 },
    ]);
  });

  it('keeps the attachment but not the message', async () => {
    const { invoices } = await deliverFiles({ 'invoice.xml': xml });
    const storedPaths = await listStoredPaths(getServer(), client.user.id);
    expect(storedPaths).toEqual([invoices[0].originalFileKey]);
  });

  it('leaves an invoice that fails validation as a draft', async () => {
    const futureSample = createSampleInvoice('digital_ordinary', { issueDate: '2099-01-01' });
    const { invoices } = await deliverFiles({ 'invoice.xml': renderXml(futureSample) });
    expect(invoices).toMatchObject([{ status: 'draft' }]);
  });

  it('creates one invoice from several formats, zipped or not', async () => {
    const zip = createZip({ 'invoice.ofd': ofd, 'invoice.xml': xml });
    const { invoices } = await deliverFiles({ 'invoice.zip': zip, 'invoice.pdf': pdf });
    expect(invoices).toMatchObject([{ invoiceNumber, originalFormat: 'pdf' }]);
  });

  it.each(['message/rfc822', 'application/octet-stream'])(
    'opens a forwarded message attached as %s',
    async (contentType) => {
      const { message: content } = await nodemailer
        .createTransport({ streamTransport: true, buffer: true })
        .sendMail({ attachments: [{ filename: 'invoice.pdf', content: pdf }] });

      const { invoices } = await deliverMail({
        attachments: [{ filename: 'forwarded.eml', contentType, content }],
      });

      expect(invoices).toMatchObject([{ invoiceNumber }]);
    },
  );

  it('imports the other parts of a message with a damaged part', async () => {
    const { messages } = await deliverFiles({ 'bad.pdf': pdf.subarray(0, 200), 'good.xml': xml });
    expect(messages).toMatchObject([
      { invoiceCount: 1, skippedParts: [{ fileName: 'bad.pdf', errorCode: 'corrupt_file' }] },
    ]);
  });

  it('retries a message instead of skipping a part during an outage', async () => {
    const outage = new ApiError('service_unavailable', 'The file store is unavailable');
    vi.spyOn(getServer().context.recognitionPool, 'run').mockRejectedValueOnce(outage);

    const { messages } = await deliverFiles({ 'invoice.xml': xml });

    expect(messages).toMatchObject([{ result: 'imported', skippedParts: [] }]);
  });

  it('decodes a GBK file name', async () => {
    const encodedName = `=?GBK?B?${iconv.encode('行程单.xml', 'gbk').toString('base64')}?=`;
    const raw = `Content-Type: application/xml; name="${encodedName}"\r\n\r\n${unrelatedXml}`;

    const { messages } = await deliverMail({ text: '见附件', attachments: [{ raw }] });

    expect(messages[0].skippedParts).toMatchObject([{ fileName: '行程单.xml' }]);
  });

  it('creates no draft for an image', async () => {
    const create = { width: 8, height: 8, channels: 3, background: 'red' };
    const { invoices } = await deliverFiles({
      'logo.png': await sharp({ create }).png().toBuffer(),
    });
    expect(invoices).toEqual([]);
  });

  it('offers a file without an invoice until it has been added anyway', async () => {
    const { messages } = await deliverFiles({ 'trips.xml': unrelatedXml });
    const [{ fileKey }] = messages[0].skippedParts;

    await client.recognizeFile(fileKey, { source: 'inbox', allowUnrecognized: true });

    expect(await listMessages()).toMatchObject([{ skippedParts: [{ fileKey: null }] }]);
  });
});

describe('repeated mail', () => {
  it('ignores a redelivered message', async () => {
    const message = {
      messageId: '<1@seller.example>',
      attachments: [{ filename: 'invoice.xml', content: xml }],
    };
    const firstResult = await deliverMail(message);

    expect(await deliverMail(message)).toEqual(firstResult);
  });

  it('logs another message with an imported file as rejected', async () => {
    await deliverFiles({ 'invoice.xml': xml });
    const { messages } = await deliverFiles({ 'invoice.xml': xml });

    expect(messages[0]).toMatchObject({
      result: 'rejected',
      skippedParts: [{ errorCode: 'duplicate_file' }],
    });
  });
});

describe('the SMTP listener', () => {
  it.each(['unknown@inbox.shipiao.localhost', 'someone@other.example'])(
    'refuses mail for %s',
    async (to) => {
      await expect(deliverMail({ to })).rejects.toMatchObject({ responseCode: 550 });
    },
  );

  it('accepts the address in upper case', async () => {
    const { messages } = await deliverMail({ to: client.user.inboxAddress.toUpperCase() });
    expect(messages).toMatchObject([{ result: 'no_invoice' }]);
  });

  it('refuses and logs a message over the size limit', async () => {
    await expect(deliverFiles({ 'large.pdf': randomBytes(MAX_MAIL_BYTES) })).rejects.toMatchObject({
      responseCode: 552,
    });
    expect(await listMessages()).toMatchObject([{ result: 'rejected' }]);
  });
});

describe('links', async () => {
  const requestedPaths = [];
  const fileServer = fastify({ forceCloseConnections: true });
  fileServer.addHook('onRequest', async (request) => {
    requestedPaths.push(request.url);
  });
  fileServer.get('/download', async ({ query }) => (query.id === '1' ? pdf : 'unknown id'));
  fileServer.get('/page', async () => '<!doctype html><html></html>');
  fileServer.get('/large.pdf', async () => Buffer.alloc(MAX_MAIL_BYTES + 1));
  fileServer.get('/redirect', (request, reply) => reply.redirect(request.query.to));
  const privateUrl = await fileServer.listen({ host: '127.0.0.1', port: 0 });
  const publicUrl = privateUrl.replace('127.0.0.1', 'localhost');
  afterAll(() => fileServer.close());

  it.each([
    ['an HTML anchor', { html: `<a href="${publicUrl}/download?a=0&amp;id=1">下载</a>` }],
    ['Chinese text', { text: `请点击${publicUrl}/download?id=1，下载发票。` }],
    ['a redirect', { text: `${publicUrl}/redirect?to=/download%3Fid=1` }],
  ])('imports a file linked by %s', async (_description, message) => {
    expect((await deliverMail(message)).invoices).toMatchObject([{ invoiceNumber }]);
  });

  it('logs a link to a web page as unavailable', async () => {
    const { messages } = await deliverMail({ text: `${publicUrl}/page` });
    expect(messages).toMatchObject([
      { result: 'no_invoice', skippedParts: [{ errorCode: 'link_unavailable' }] },
    ]);
  });

  it.each([
    ['address', privateUrl],
    ['name', publicUrl],
  ])('by default sends no request to loopback by %s', async (_description, baseUrl) => {
    await expect(downloadLink(`${baseUrl}/private`)).rejects.toThrow('not allowed');
    expect(requestedPaths).not.toContain('/private');
  });

  it('does not follow a redirect to a blocked address', async () => {
    const url = `${publicUrl}/redirect?to=${privateUrl}/private`;

    await expect(downloadLink(url, linkAddressFilter)).rejects.toThrow('not allowed');
    expect(requestedPaths.at(-1)).toMatch(/^\/redirect/);
  });

  it('abandons a download over the size limit', async () => {
    await expect(downloadLink(`${publicUrl}/large.pdf`, linkAddressFilter)).rejects.toThrow(
      'exceeds',
    );
  });
});
