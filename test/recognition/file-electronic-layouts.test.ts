import { encodeJpeg, renderPdfPage } from '@shipiao/documents';
import { expect, test } from 'vitest';

import { recognizeFields } from './file-recognizer';
import { createSampleInvoice, renderPdf, renderPhoto } from '../fixtures';
import { Pen } from '../fixtures/drawing/pen';
import { drawFiscalReceipt, FISCAL_RECEIPT_FIELDS, renderTextPdf } from '../fixtures/files';
import { drawSampleInvoice } from '../fixtures/templates';

test.each([
  ['train_electronic', {}],
  ['train_electronic', { travelDate: '2024-12-30', isRefundFee: true }],
  ['train_electronic', { passengerName: 'SMITH JOHN', buyerName: null, buyerTaxId: null }],
  ['train_electronic', { destination: '香港西九龙', isInternational: true }],
  ['train_electronic', { totalAmount: -10_900 }],
  ['air_electronic', {}],
  [
    'air_electronic',
    { travelDate: '2024-12-30', passengerName: 'SMITH/JOHN', isInternational: true },
  ],
  ['air_electronic', { fareAmount: 1_284_400, buyerName: null, buyerTaxId: null }],
])('Every field of a %s with %o is read from its text', async (template, overrides) => {
  const sample = createSampleInvoice(template, overrides);
  expect(await recognizeFields(await renderPdf(sample))).toEqual([sample.fields]);
});

test('The original number on a reissued railway e-ticket is not its number', async () => {
  const sample = createSampleInvoice('train_electronic');
  const drawing = drawSampleInvoice(sample);
  new Pen(drawing.values, '#000000').drawText('原发票号码:25339000000000000017', 125, 100);
  expect(await recognizeFields(await renderTextPdf([drawing]))).toEqual([sample.fields]);
});

test.each([
  ['a company', {}],
  ['an individual', { buyerName: '周明', buyerTaxId: null }],
  ['an issuer that only its seal names', { sellerName: null }],
])('Every field of a fiscal receipt of %s is read from its text', async (_name, overrides) => {
  const fields = { ...FISCAL_RECEIPT_FIELDS, ...overrides };
  expect(await recognizeFields(await renderTextPdf([drawFiscalReceipt(fields)]))).toEqual([fields]);
});

test.each(['train_electronic', 'air_electronic'])(
  'A photo of a printed %s is read without its QR code',
  async (template) => {
    const sample = createSampleInvoice(template, { hasQrCode: false });
    const photo = await renderPhoto(sample, { hasDesk: true, rotationDegrees: 3 });
    expect(await recognizeFields(photo)).toEqual([sample.fields]);
  },
);

test('A photo of a printed fiscal receipt is read', async () => {
  const image = await renderPdfPage(await renderTextPdf([drawFiscalReceipt()]), 0, {
    maxSide: 1600,
  });
  expect(await recognizeFields(await encodeJpeg(image))).toEqual([FISCAL_RECEIPT_FIELDS]);
});
