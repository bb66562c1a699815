import { renderPreviewPage } from '@shipiao/recognition';
import { expect, test } from 'vitest';

import { recognizeFile } from './file-recognizer';
import { pickKeyFields, renderScene } from './photo-scene';
import { createSampleInvoice, renderPhoto } from '../fixtures';

const [firstTaxi, secondTaxi] = [1, 2].map((seed) => createSampleInvoice('taxi', { seed }));
const [firstTrain, secondTrain] = [1, 2].map((seed) =>
  createSampleInvoice('train_paper', { seed }),
);

async function recognizeKeyFields(photo: Uint8Array) {
  return (await recognizeFile(photo)).map(pickKeyFields);
}

test('Receipts side by side give one invoice each, from left to right', async () => {
  const samples = [firstTaxi, secondTaxi, firstTrain];
  const photo = await renderPhoto(samples, { paperSize: 1100, hasDesk: true, rotationDegrees: 4 });
  expect(await recognizeKeyFields(photo)).toEqual(samples.map(pickKeyFields));
});

test('Fixed-amount invoices that differ only in their last digit stay separate', async () => {
  const samples = ['40001231', '40001232'].map((invoiceNumber) =>
    createSampleInvoice('fixed_amount', { invoiceNumber }),
  );
  const photo = await renderPhoto(samples, { paperSize: 800 });
  expect(await recognizeKeyFields(photo)).toEqual(samples.map(pickKeyFields));
});

test.each([90, 180])(
  'A receipt rotated by %i° beside an upright one is found',
  async (rotationDegrees) => {
    const photo = await renderScene({ width: 1700, height: 1200 }, [
      { sample: firstTaxi, left: 30, top: 50, paperSize: 1100 },
      { sample: secondTaxi, left: 550, top: 50, paperSize: 1100, rotationDegrees },
    ]);
    expect(new Set(await recognizeKeyFields(photo))).toEqual(
      new Set([firstTaxi, secondTaxi].map(pickKeyFields)),
    );
  },
);

test('VAT invoices that touch one above the other keep their own totals and QR codes', async () => {
  const samples = [
    createSampleInvoice('vat_electronic', { hasQrCode: false }),
    createSampleInvoice('vat_electronic', { seed: 2 }),
  ];
  const placements = samples.map((sample, index) => ({
    sample,
    left: 0,
    top: index * 950,
    paperSize: 1500,
  }));
  const photo = await renderScene({ width: 1500, height: 1900 }, placements);
  expect(await recognizeKeyFields(photo)).toEqual(samples.map(pickKeyFields));
});

test('The edge of a neighboring ticket is not an invoice', async () => {
  const photo = await renderScene({ width: 1000, height: 760 }, [
    { sample: firstTrain, left: 50, top: 20, paperSize: 900 },
    { sample: secondTrain, left: 50, top: 610, paperSize: 900 },
  ]);
  expect(await recognizeKeyFields(photo)).toEqual([pickKeyFields(firstTrain)]);
});

test('The preview of a receipt on a sheet shows that receipt alone', async () => {
  const photo = await renderPhoto([firstTrain, secondTrain], {
    paperSize: 800,
    rotationDegrees: 96,
  });
  const [, invoice] = await recognizeFile(photo);
  const preview = await renderPreviewPage(photo, invoice, 0);
  expect(await recognizeKeyFields(preview)).toEqual([pickKeyFields(secondTrain)]);
});

test('Two invoices with the same date and total in a phone screenshot stay separate', async () => {
  const samples = [1, 2].map((seed) =>
    createSampleInvoice('digital_ordinary', { seed, issueDate: '2025-03-04', totalAmount: 56_500 }),
  );
  const placements = samples.map((sample, index) => ({
    sample,
    left: 0,
    top: 500 + index * 800,
    paperSize: 1170,
  }));
  const photo = await renderScene({ width: 1170, height: 2532 }, placements);
  expect(await recognizeKeyFields(photo)).toEqual(samples.map(pickKeyFields));
});
