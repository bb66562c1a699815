import { buffer as readStream } from 'node:stream/consumers';

import { create as parseFont } from 'fontkit';
import PDFDocument from 'pdfkit';

import { loadFontBytes } from '../font';

export const CHINESE_FONT_NAME = 'Chinese';

let parsedFont: unknown;

/** Creates a PDF without pages, with the Chinese font selected, and lets `draw` fill it. */
export async function writePdf(
  draw: (pdf: PDFKit.PDFDocument) => void | Promise<void>,
): Promise<Buffer> {
  const pdf = new PDFDocument({ autoFirstPage: false });
  // Parsing the font's tables takes longer than drawing a page, so documents share one instance.
  // PDFKit accepts a fontkit font, but @types/pdfkit does not declare that.
  parsedFont ??= parseFont(loadFontBytes());
  pdf.registerFont(CHINESE_FONT_NAME, parsedFont as PDFKit.Mixins.PDFFontSource);
  pdf.font(CHINESE_FONT_NAME);
  await draw(pdf);
  pdf.end();
  return readStream(pdf);
}
