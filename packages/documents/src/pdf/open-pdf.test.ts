import { drawTextDocument, renderTextPdf } from '@shipiao/test/fixtures/files';
import { getPixelColor } from '@shipiao/test/fixtures/files/pixels';
import { expect, test } from 'vitest';

import { countPdfPages, renderPdfPage } from './open-pdf';
import { writePdf } from './write-pdf';
import { createPrintPdf } from '../print/create-print-pdf';
import { withDocument } from '../with-document';

const page = drawTextDocument('国', []);

async function extractText(options) {
  const bytes = await renderTextPdf([page], options);
  return withDocument({ bytes, format: 'pdf' }, (document) => document.extractText(0));
}

test('Text in an unembedded Chinese font is extracted with its position in points', async () => {
  const { glyphs } = await extractText();
  expect(glyphs).toEqual([
    {
      text: '国',
      angleDegrees: 0,
      box: {
        x: expect.closeTo(289, 0),
        y: expect.closeTo(56, 0),
        width: expect.closeTo(17, 0),
        height: expect.closeTo(17, 0),
      },
    },
  ]);
});

test('Positions on a rotated page are those of the displayed page', async () => {
  expect(await extractText({ rotationDegrees: 90 })).toMatchObject({
    width: expect.closeTo(842, 0),
    glyphs: [{ angleDegrees: 90, box: { x: expect.closeTo(769, 0), y: expect.closeTo(289, 0) } }],
  });
});

test('An /ActualText character stays in its line when its page is placed on a sheet', async () => {
  const bytes = await writePdf((pdf) => {
    pdf.addPage().fontSize(20).text('电', 100, 100);
    pdf.markContent('Span', { actual: '子' }).text('子', 120, 100).endMarkedContent();
  });
  const sheet = await createPrintPdf([
    { slotCount: 1, sources: [{ type: 'pdf', bytes, pageIndex: 0 }] },
  ]);
  const { glyphs } = await withDocument({ bytes: sheet, format: 'pdf' }, (document) =>
    document.extractText(0),
  );
  const [{ box }, secondGlyph] = glyphs;
  expect(secondGlyph.box).toMatchObject({
    x: expect.closeTo(box.x + box.width, 0),
    y: expect.closeTo(box.y, 0),
  });
});

test('Invisible text is not extracted', async () => {
  expect((await extractText({ isTextInvisible: true })).glyphs).toEqual([]);
});

test('Text in an unembedded Chinese font is drawn', async () => {
  const image = await renderPdfPage(await renderTextPdf([page]), 0, { maxSide: 1200 });
  expect(image.data.some((value) => value < 100)).toBe(true);
});

test.each(['Stamp', 'Widget'])('A seal in a %s annotation is drawn', async (stamp) => {
  const image = await renderPdfPage(await renderTextPdf([page], { stamp }), 0, { maxSide: 200 });
  expect(getPixelColor(image, 0.08, 0.94)).toBe('#f00');
});

test('A PDF that needs a password is reported as password-protected', async () => {
  const bytes = await renderTextPdf([page], { userPassword: 'secret' });
  await expect(countPdfPages(bytes)).rejects.toMatchObject({ code: 'password_protected' });
});

test('A PDF that ends inside an incremental update is reported as truncated', async () => {
  const bytes = Buffer.concat([await renderTextPdf([page]), Buffer.from('40 0 obj\n<< /Type')]);
  await expect(countPdfPages(bytes)).rejects.toThrow('truncated');
});

test('Padding after the end of a PDF is ignored', async () => {
  expect(
    await countPdfPages(Buffer.concat([await renderTextPdf([page]), Buffer.alloc(8192)])),
  ).toBe(1);
});
