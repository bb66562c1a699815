import { embedImage, type EmbeddedImage } from './embed-image';
import { isLatin1 } from './text-code';
import { ignoreDocumentError } from '../errors';
import { POINTS_PER_MILLIMETER } from '../geometry';
import { CHINESE_FONT_NAME, writePdf } from '../pdf/write-pdf';

import type { OfdImage, OfdPage, OfdPath, OfdText } from './model';

const FULL_WIDTH_PERCENT = 100;

/** @types/pdfkit lacks this documented option. */
type TextOptions = PDFKit.Mixins.TextOptions & { horizontalScaling: number };

/** The value is undefined for an image that cannot be decoded. It is left out of the page. */
type EmbeddedImages = Map<Uint8Array, EmbeddedImage | undefined>;

function drawText(pdf: PDFKit.PDFDocument, object: OfdText): void {
  pdf.fontSize(object.fontSize).fillColor(object.fill.rgb, object.fill.opacity);
  for (const { text, x, y, advance } of object.characters) {
    if (text.trim() === '') continue;
    pdf.font(object.isMonospaced && isLatin1(text) ? 'Courier' : CHINESE_FONT_NAME);
    // The substitute font's Latin letters are wider than the original's and would overlap.
    const width = pdf.widthOfString(text);
    const horizontalScaling = FULL_WIDTH_PERCENT * (width > 0 ? Math.min(1, advance / width) : 1);
    const options: TextOptions = { lineBreak: false, baseline: 'alphabetic', horizontalScaling };
    pdf.text(text, x, y, options);
  }
}

function drawPath(pdf: PDFKit.PDFDocument, path: OfdPath): void {
  const { stroke, fill, fillRule } = path;
  if (!path.svgPath.startsWith('M') || !(stroke || fill)) return;
  if (stroke) pdf.strokeColor(stroke.rgb, stroke.opacity).lineWidth(path.lineWidth);
  if (fill) pdf.fillColor(fill.rgb, fill.opacity);
  if (path.dashPattern.length > 0) pdf.dash(path.dashPattern);

  pdf.path(path.svgPath);
  if (stroke && fill) pdf.fillAndStroke(fillRule);
  else if (fill) pdf.fill(fillRule);
  else pdf.stroke();
}

/** PDFKit has no call for blend modes. */
function setMultiplyBlendMode(pdf: PDFKit.PDFDocument): void {
  const graphicsState = pdf.ref({ Type: 'ExtGState', BM: 'Multiply' });
  graphicsState.end(undefined);
  pdf.page.ext_gstates.Multiply = graphicsState;
  pdf.addContent('/Multiply gs');
}

function drawImage(pdf: PDFKit.PDFDocument, object: OfdImage, images: EmbeddedImages): void {
  const image = images.get(object.bytes);
  if (!image) return;
  // Transparent pixels were decoded as white, which the multiply mode leaves invisible.
  if (object.isOverprinted || image.hadAlpha) setMultiplyBlendMode(pdf);
  const name = `Image${image.reference.id}`;
  pdf.page.xobjects[name] = image.reference;
  // In PDF image space the first row is at y = 1.
  pdf.fillOpacity(object.opacity).transform(1, 0, 0, -1, 0, 1).addContent(`/${name} Do`);
}

function drawPage(pdf: PDFKit.PDFDocument, page: OfdPage, images: EmbeddedImages): void {
  const size = [page.width * POINTS_PER_MILLIMETER, page.height * POINTS_PER_MILLIMETER];
  pdf.addPage({ size, margin: 0 }).scale(POINTS_PER_MILLIMETER);
  for (const object of page.objects) {
    pdf.save().transform(...object.matrix);
    if (object.type === 'text') drawText(pdf, object);
    else if (object.type === 'path') drawPath(pdf, object);
    else drawImage(pdf, object, images);
    pdf.restore();
  }
}

/** Returns a PDF with one page for each of `pages`. */
export function drawPages(pages: OfdPage[]): Promise<Buffer> {
  return writePdf(async (pdf) => {
    const images: EmbeddedImages = new Map();
    for (const object of pages.flatMap((page) => page.objects)) {
      if (object.type !== 'image' || images.has(object.bytes)) continue;
      images.set(object.bytes, await embedImage(pdf, object.bytes).catch(ignoreDocumentError));
    }
    for (const page of pages) drawPage(pdf, page, images);
  });
}
