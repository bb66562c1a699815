import { decodeImage } from '@shipiao/documents';
import { renderPreviewPage } from '@shipiao/recognition';
import { createOcrEngine } from '@shipiao/recognition/ocr';
import { afterAll, expect, test } from 'vitest';

import { pickKeyFields, renderScene } from './photo-scene';
import { recognizePhoto } from '../../packages/recognition/src/photo';
import { runFirstPass } from '../../packages/recognition/src/photo/first-pass';
import { createSampleInvoice, renderPhoto } from '../fixtures';

const engine = await createOcrEngine();
afterAll(() => engine.dispose());

async function recognizeJpeg(photo: Uint8Array) {
  return recognizePhoto(engine, await decodeImage(photo));
}

async function openSample(...args: Parameters<typeof renderPhoto>) {
  return engine.openPage(await decodeImage(await renderPhoto(...args)));
}

test.each([0, 90, 180, 270, 25])(
  'A page rotated by %i° is opened upright',
  async (rotationDegrees) => {
    const { frame } = await openSample(createSampleInvoice('taxi'), {
      paperSize: 900,
      rotationDegrees,
    });
    expect(Math.cos(frame.angle - (rotationDegrees * Math.PI) / 180)).toBeGreaterThan(0.9998);
  },
);

test('The QR code of a skewed, shaded photo is decoded', async () => {
  const sample = createSampleInvoice('digital_ordinary');
  const page = await openSample(sample, {
    hasDesk: true,
    rotationDegrees: 100,
    shadowOpacity: 0.3,
  });
  expect(await page.decodeQrCodes()).toEqual([sample.qrPayload]);
});

test('The first pass skips at least a third of the text of a VAT invoice', async () => {
  const { page, lines } = await runFirstPass(await openSample(createSampleInvoice('vat_special')));
  const sumWidths = (boxes) => boxes.reduce((sum, { width }) => sum + width, 0);
  expect(sumWidths(lines.map(({ box }) => box)) / sumWidths(page.boxes)).toBeLessThan(2 / 3);
});

test('Skipping boxes keeps the tax rate and the passenger fields', async () => {
  const sample = createSampleInvoice('digital_ordinary', { isPassengerTransport: true });
  const [invoice] = await recognizeJpeg(await renderPhoto(sample, { hasDesk: true }));
  expect(invoice.fields).toEqual(sample.fields);
});

test('A field box encloses its value in the preview of a rotated photo', async () => {
  const sample = createSampleInvoice('train_paper');
  const photo = await renderScene({ width: 1800, height: 1400 }, [
    { sample, left: 1000, top: 80, paperSize: 800, rotationDegrees: 257 },
  ]);
  const [{ fields, boxes, region }] = await recognizeJpeg(photo);
  const location = { entryIndexes: [], format: 'image', pages: [{ pageIndex: 0, ...region }] };
  const preview = await engine.openPage(
    await decodeImage(await renderPreviewPage(photo, { fields, location }, 0)),
  );
  const { width, height } = preview.frame;
  const box = boxes.invoiceNumber;
  const line = await preview.recognizeLine({
    x: box.x * width,
    y: box.y * height,
    width: box.width * width,
    height: box.height * height,
  });
  expect(line.text).toBe(sample.fields.invoiceNumber);
});

test('An invoice that is small in a large frame is recognized', async () => {
  const sample = createSampleInvoice('vat_ordinary', { hasQrCode: false });
  const photo = await renderScene({ width: 4000, height: 3000 }, [
    { sample, left: 2300, top: 400, paperSize: 1300 },
  ]);
  expect((await recognizeJpeg(photo)).map(pickKeyFields)).toEqual([pickKeyFields(sample)]);
});

test('An invoice in a long screenshot is recognized', async () => {
  const sample = createSampleInvoice('digital_special', { hasQrCode: false });
  const photo = await renderScene({ width: 1170, height: 7000 }, [
    { sample, left: 0, top: 4200, paperSize: 1170 },
  ]);
  expect((await recognizeJpeg(photo)).map(pickKeyFields)).toEqual([pickKeyFields(sample)]);
});

test.each([
  [1, 1],
  [30_000, 6],
  [640, 480],
])('A blank image of %i x %i pixels has no invoice', async (width, height) => {
  const data = new Uint8Array(width * height * 3).fill(255);
  expect(await recognizePhoto(engine, { data, width, height })).toEqual([]);
});
