import { drawTextDocument, renderTextPdf } from '@shipiao/test/fixtures/files';
import { getPixelColor } from '@shipiao/test/fixtures/files/pixels';
import { renderDrawingsToPdf } from '@shipiao/test/fixtures/rendering/pdf';
import { readPdfPageTexts } from '@shipiao/test/support/document-readers';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createPrintPdf } from './create-print-pdf';
import { A4_SIZE, computePlacement } from './placement';
import { transformRect } from '../geometry';
import { renderPdfPage } from '../pdf/open-pdf';

async function createPhoto(background) {
  const size = { width: 300, height: 200 };
  const bytes = await sharp({ create: { ...size, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { type: 'jpeg', bytes, ...size };
}

function printFirstPage(bytes) {
  return createPrintPdf([{ slotCount: 1, sources: [{ type: 'pdf', bytes, pageIndex: 0 }] }]);
}

test('Two sources fill a sheet from top to bottom', async () => {
  const sources = [await createPhoto('red'), await createPhoto('blue')];
  const image = await renderPdfPage(await createPrintPdf([{ slotCount: 2, sources }]), 0, {
    maxSide: 200,
  });
  expect([0.25, 0.5, 0.75].map((y) => getPixelColor(image, 0.5, y))).toEqual([
    '#f00',
    '#fff',
    '#00f',
  ]);
});

test('A page with embedded fonts keeps its text', async () => {
  const bytes = await printFirstPage(await renderDrawingsToPdf([drawTextDocument('电子', [])]));
  expect(await readPdfPageTexts(bytes)).toEqual(['电子']);
});

test('A page with an unembedded Chinese font is printed as an image', async () => {
  const bytes = await printFirstPage(await renderTextPdf([drawTextDocument('电子', [])]));
  const image = await renderPdfPage(bytes, 0, { maxSide: 1200 });
  expect(await readPdfPageTexts(bytes)).toEqual(['']);
  expect(image.data.some((value) => value < 100)).toBe(true);
});

test.each(['Stamp', 'Widget'])('A seal in a %s annotation is printed', async (stamp) => {
  const bytes = await printFirstPage(await renderTextPdf([drawTextDocument('', [])], { stamp }));
  expect(getPixelColor(await renderPdfPage(bytes, 0, { maxSide: 200 }), 0.12, 0.9)).toBe('#f00');
});

test('A source of any size stays inside its slot and is never enlarged', () => {
  const side = fc.integer({ min: 1, max: 5000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const { matrix, scale } = computePlacement({ width, height }, { index: 1, count: 2 });
      const box = transformRect({ x: 0, y: 0, width, height }, matrix);
      expect(scale).toBeLessThanOrEqual(1);
      expect(Math.min(box.x, box.y)).toBeGreaterThan(0);
      expect(box.x + box.width).toBeLessThan(A4_SIZE.width);
      expect(box.y + box.height).toBeLessThan(A4_SIZE.height / 2);
    }),
  );
});
