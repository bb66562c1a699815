import {
  createImagePipeline,
  createPrintPdf,
  decodeImage,
  encodeJpeg,
  renderPdfPage,
} from '@shipiao/documents';
import { EMPTY_INVOICE_FIELDS } from '@shipiao/domain';
import { loadPrintSource, renderPreviewPage } from '@shipiao/recognition';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readBarcodes } from 'zxing-wasm/reader';

import { recognizeFile } from './file-recognizer';
import { createSampleInvoice, renderPdf } from '../fixtures';
import { createZip, renderOfd, renderXml } from '../fixtures/files';
import { getPixelColor } from '../fixtures/files/pixels';
import { readPdfPageTexts } from '../support/document-readers';

const sample = createSampleInvoice('digital_special');

async function computeInkFraction(image, box) {
  const pixels = await createImagePipeline(image)
    .extract({
      left: Math.floor(box.x * image.width),
      top: Math.floor(box.y * image.height),
      width: Math.floor(box.width * image.width),
      height: Math.floor(box.height * image.height),
    })
    .raw()
    .toBuffer();
  return pixels.filter((value) => value < 128).length / pixels.length;
}

test.each([renderPdf, renderOfd, renderXml])(
  'The box of the invoice number covers text in the preview of a zipped %o file',
  async (render) => {
    const bytes = createZip({ invoice: await render(sample) });
    const [invoice] = await recognizeFile(bytes);
    const preview = await decodeImage(await renderPreviewPage(bytes, invoice, 0));
    expect(await computeInkFraction(preview, invoice.boxes.invoiceNumber)).toBeGreaterThan(0.05);
  },
);

test('A photo is rotated clockwise before it is cropped', async () => {
  const bytes = await sharp({ create: { width: 100, height: 80, channels: 3, background: 'red' } })
    .extend({ right: 100, background: 'blue' })
    .png()
    .toBuffer();
  const region = {
    pageIndex: 0,
    rotationDegrees: 90,
    crop: { x: 0, y: 0.5, width: 1, height: 0.5 },
  };
  const location = { entryIndexes: [], format: 'image', pages: [region] };
  const preview = await decodeImage(
    await renderPreviewPage(bytes, { location, fields: EMPTY_INVOICE_FIELDS }, 0),
  );
  expect(preview).toMatchObject({ width: 80, height: 100 });
  expect(getPixelColor(preview, 0.5, 0.5)).toBe('#00f');
});

test('The data page of an XML shows the values of the file and not the edited ones', async () => {
  const bytes = renderXml(sample);
  const [{ location }] = await recognizeFile(bytes);
  const [source] = await loadPrintSource(bytes, { location, fields: EMPTY_INVOICE_FIELDS });
  const [text] = await readPdfPageTexts(source.bytes);
  expect(text).toContain(`发票号码${sample.fields.invoiceNumber}`);
  expect(text).toContain(`销售方名称${sample.fields.sellerName}`);
});

// The recognizer has already loaded zxing's WebAssembly from its package.
test.each([renderPdf, renderOfd])(
  'The QR code of a %o file scans from a half-page print',
  async (render) => {
    const bytes = await render(sample);
    const sources = await loadPrintSource(bytes, (await recognizeFile(bytes))[0]);
    const sheet = await renderPdfPage(await createPrintPdf([{ slotCount: 2, sources }]), 0, {
      maxSide: 2000,
    });
    expect(await readBarcodes(await encodeJpeg(sheet), { formats: ['QRCode'] })).toMatchObject([
      { text: sample.qrPayload },
    ]);
  },
);
