import { encodeJpeg, renderPdfPage, type RasterImage } from '@shipiao/documents';
import { MAX_PRINT_INVOICE_COUNT, printEndpoints } from '@shipiao/domain';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { readBarcodes } from 'zxing-wasm/reader';

import { loadQrDecoder } from '../../packages/recognition/src/ocr/qr-decoder';
import { createSampleInvoice } from '../fixtures';
import { seedInvoices } from '../support/database-seed';
import { readPdfPageTexts } from '../support/document-readers';
import { seedSampleFiles, type SampleFile } from '../support/file-seed';
import { setUpTestServer } from '../support/test-server-hooks';

const getServer = setUpTestServer();

async function printFiles(files: SampleFile[]) {
  const client = await getServer().signIn();
  const invoices = await seedSampleFiles(getServer().context, client.user.id, files);
  const invoiceIds = invoices.map(({ id }) => id);
  const { key } = await client.request(printEndpoints.create, { body: { invoiceIds } });
  return { client, key, pdf: await client.downloadFile(key) };
}

function countRedPixels({ data }: RasterImage) {
  let count = 0;
  for (let offset = 0; offset < data.length; offset += 3) {
    if (data[offset] > 190 && data[offset + 1] < 100 && data[offset + 2] < 100) count += 1;
  }
  return count;
}

test('tickets are paired and each full invoice has its own page', async () => {
  const files = [
    { sample: createSampleInvoice('taxi', { seed: 1 }), format: 'pdf' },
    { sample: createSampleInvoice('digital_ordinary'), format: 'xml' },
    { sample: createSampleInvoice('taxi', { seed: 2 }), format: 'pdf' },
  ] as const;
  const numbers = files.map(({ sample }) => sample.fields.invoiceNumber);
  const pageTexts = await readPdfPageTexts((await printFiles([...files])).pdf);
  expect(pageTexts.map((text) => numbers.filter((number) => text.includes(number)))).toEqual([
    [numbers[0], numbers[2]],
    [numbers[1]],
  ]);
});

describe.each(['image', 'pdf', 'ofd'] as const)('an invoice printed from %s', (format) => {
  const sample = createSampleInvoice('digital_special');
  let page: RasterImage;

  beforeAll(async () => {
    page = await renderPdfPage((await printFiles([{ sample, format }])).pdf, 0, { maxSide: 2400 });
  });

  test('has a QR code that scans', async () => {
    await loadQrDecoder();
    const barcodes = await readBarcodes(await encodeJpeg(page), { formats: ['QRCode'] });
    expect(barcodes.map(({ text }) => text)).toEqual([sample.qrPayload]);
  });

  test('keeps its red seal', () => {
    expect(countRedPixels(page)).toBeGreaterThan(500);
  });
});

test('a job above the limit is rejected', async () => {
  const client = await getServer().signIn();
  const overridesList = Array(MAX_PRINT_INVOICE_COUNT + 1).fill({});
  const invoices = await seedInvoices(getServer().context, client.user.id, overridesList);
  const body = { invoiceIds: invoices.map(({ id }) => id) };
  await expect(client.request(printEndpoints.create, { body })).rejects.toMatchObject({
    status: 422,
    message: expect.stringContaining(`${MAX_PRINT_INVOICE_COUNT}`),
  });
});

describe('preview', () => {
  let job: Awaited<ReturnType<typeof printFiles>>;

  beforeAll(async () => {
    job = await printFiles([{ sample: createSampleInvoice('taxi'), format: 'pdf' }]);
  });

  test('a page is served as an A4 image', async () => {
    const response = await job.client.fetch(`/files/${job.key}/pages/0`);
    const { width, height } = await sharp(await response.arrayBuffer()).metadata();
    expect(width / height).toBeCloseTo(210 / 297);
  });

  test('a page after the last is not found', async () => {
    const { client, key } = job;
    const { pageCount } = await client.request(printEndpoints.countPages, { params: { key } });
    expect((await client.fetch(`/files/${key}/pages/${pageCount}`)).status).toBe(404);
  });

  test('another user’s page is not found', async () => {
    const otherClient = await getServer().signIn();
    expect((await otherClient.fetch(`/files/${job.key}/pages/0`)).status).toBe(404);
  });
});
