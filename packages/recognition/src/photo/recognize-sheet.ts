import { extractFromPage } from './extract-from-page';
import { runFirstPass, type FirstPass } from './first-pass';
import { splitSheet, type SheetPart } from './split-sheet';
import { getTextBounds } from './zoom';
import { measurePointDistance } from '../ocr/oriented-box';

import type { OcrEngine } from '../ocr';
import type { FramedInvoice } from './photo-invoice';
import type { RasterImage, Rect } from '@shipiao/documents';

// In line heights. Titles and totals under stamps are illegible at first, so a part's bounds may
// end several rows before its receipt does.
const HORIZONTAL_MARGIN = 2;
const VERTICAL_MARGIN = 5;
const CROP_MARGIN = 1;

/** Returns the invoices that the first pass found, in every reading direction. */
export async function findSheetParts(firstPass: FirstPass): Promise<SheetPart[]> {
  const { page } = firstPass;
  const rotatedParts: SheetPart[] = [];
  for (const rotatedPage of await page.openRotatedPages()) {
    rotatedParts.push(...(await splitSheet(await runFirstPass(rotatedPage))));
  }
  // Digits on an upside-down receipt are also legible in the page's direction.
  const lines = firstPass.lines.filter(({ box }) =>
    rotatedParts.every(
      ({ bounds }) => measurePointDistance(bounds, page.getLineBox(box).center) > 0,
    ),
  );
  return [...(await splitSheet({ ...firstPass, lines })), ...rotatedParts];
}

/** Recognizes a part as if it had been photographed alone. */
export async function recognizePart(
  engine: OcrEngine,
  image: RasterImage,
  part: SheetPart,
  parts: readonly SheetPart[],
): Promise<FramedInvoice | null> {
  const { bounds } = part;
  const width = bounds.width + 2 * HORIZONTAL_MARGIN * part.page.lineHeight;
  const height = bounds.height + 2 * VERTICAL_MARGIN * part.page.lineHeight;
  const surroundings = await engine.openPage(image, { region: { ...bounds, width, height } });
  const isNearestToPart = (box: Rect): boolean => {
    const { center } = surroundings.getLineBox(box);
    const distance = measurePointDistance(bounds, center);
    return parts.every((other) => distance <= measurePointDistance(other.bounds, center));
  };
  const page = { ...surroundings, boxes: surroundings.boxes.filter(isNearestToPart) };
  const invoice = await extractFromPage(await runFirstPass(page));
  return invoice && { ...invoice, frame: page.frame, bounds: getTextBounds(page, CROP_MARGIN) };
}
