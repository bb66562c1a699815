import { extractFromPage, needsSecondAttempt } from './extract-from-page';
import { runFirstPass, type FirstPass } from './first-pass';
import { mergeAttempts } from './merge-attempts';
import { splitSheet, type SheetPart } from './split-sheet';
import { getTextBounds } from './zoom';
import { getBottom, getCenterY } from '../extraction/rects';
import { fitBox, getCorners, measurePointDistance, toLocalRect } from '../ocr/oriented-box';

import type { OcrEngine, OcrPage } from '../ocr';
import type { FramedInvoice } from './photo-invoice';
import type { RasterImage, Rect } from '@shipiao/documents';
import type { InvoiceFields } from '@shipiao/domain';

// In line heights. Titles and totals under stamps are illegible at first, so a part's bounds may
// end several rows before its receipt does.
const HORIZONTAL_MARGIN = 2;
const VERTICAL_MARGIN = 5;
const CROP_MARGIN = 1;
/** Of the line count of the largest part of the same type. */
const MIN_WHOLE_LINE_FRACTION = 0.7;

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

async function extractCroppedInvoice(page: OcrPage): Promise<FramedInvoice | null> {
  const invoice = await extractFromPage(await runFirstPass(page));
  return invoice && { ...invoice, frame: page.frame, bounds: getTextBounds(page, CROP_MARGIN) };
}

/** Recognizes a part as if it had been photographed alone. */
async function recognizePart(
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
  return extractCroppedInvoice({
    ...surroundings,
    boxes: surroundings.boxes.filter(isNearestToPart),
  });
}

/** Extracts a part from the lines of the first pass over the whole sheet. */
async function extractPart(part: SheetPart): Promise<FramedInvoice | null> {
  const isInPart = (box: Rect): boolean =>
    measurePointDistance(part.bounds, part.page.getLineBox(box).center) < 0;
  return extractCroppedInvoice({ ...part.page, boxes: part.page.boxes.filter(isInPart) });
}

/** The visible edge of a neighbor shows its header or its values, but not both, and few lines. */
function isWholeInvoice(
  { fields }: FramedInvoice,
  part: SheetPart,
  parts: readonly SheetPart[],
): boolean {
  const identifier = fields.invoiceNumber ?? fields.invoiceCode;
  if (identifier !== null && (fields.totalAmount ?? fields.issueDate) !== null) return true;
  const siblings = parts.filter((other) => other !== part && other.fields.type === fields.type);
  const hasValues = fields.totalAmount !== null && fields.issueDate !== null;
  return (
    (hasValues || siblings.length > 0) &&
    siblings.every(({ boxes }) => part.boxes.length >= MIN_WHOLE_LINE_FRACTION * boxes.length)
  );
}

/** True for one half of a wide form whose other half has the number, and for a detached stub. */
function isFragmentOf(
  fields: InvoiceFields,
  other: InvoiceFields,
  isOtherEarlier: boolean,
): boolean {
  if (fields.type !== other.type || other.invoiceNumber === null) return false;
  if (fields.invoiceNumber !== null)
    return isOtherEarlier && fields.invoiceNumber === other.invoiceNumber;
  return (
    fields.issueDate === null && (other.totalAmount ?? fields.totalAmount) === fields.totalAmount
  );
}

/** Orders parts as a person reads the sheet: by row, then from left to right. */
function sortByPosition(parts: readonly SheetPart[]): SheetPart[] {
  const frame = parts[0]?.page.frame;
  if (!frame) return [];
  const positions = parts.map((part) => ({
    part,
    rect: toLocalRect(frame, fitBox(getCorners(part.bounds), frame.angle)),
  }));
  const getRowTop = (rect: Rect): number =>
    Math.min(
      ...positions
        .filter((other) => getBottom(other.rect) >= getCenterY(rect))
        .map((other) => other.rect.y),
    );
  return positions
    .toSorted(
      (first, second) =>
        getRowTop(first.rect) - getRowTop(second.rect) || first.rect.x - second.rect.x,
    )
    .map(({ part }) => part);
}

/** Returns the whole invoices among `parts`, each with its own crop. */
export async function recognizeSheet(
  engine: OcrEngine,
  image: RasterImage,
  parts: readonly SheetPart[],
): Promise<FramedInvoice[]> {
  const invoices: FramedInvoice[] = [];
  for (const part of sortByPosition(parts)) {
    let invoice = await recognizePart(engine, image, part, parts);
    if (needsSecondAttempt(invoice)) invoice = mergeAttempts(invoice, await extractPart(part));
    if (invoice && isWholeInvoice(invoice, part, parts)) invoices.push(invoice);
  }
  return invoices.filter(
    (invoice, index) =>
      !invoices.some((other, otherIndex) =>
        isFragmentOf(invoice.fields, other.fields, otherIndex < index),
      ),
  );
}
