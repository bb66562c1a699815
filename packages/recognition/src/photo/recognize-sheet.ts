import { CONFIDENCE_THRESHOLD, type InvoiceFields } from '@shipiao/domain';

import { extractFromPage, needsSecondAttempt } from './extract-from-page';
import { runFirstPass, type FirstPass } from './first-pass';
import { mergeAttempts } from './merge-attempts';
import { splitSheet, type SheetPart } from './split-sheet';
import { getCenterY } from '../extraction/rects';
import { fitBox, getCorners, measurePointDistance, toLocalRect } from '../ocr/oriented-box';

import type { OcrEngine, OcrPage } from '../ocr';
import type { FramedInvoice } from './photo-invoice';
import type { Point, RasterImage, Rect } from '@shipiao/documents';

// In line heights. Titles and totals under stamps are illegible at first, so a part's bounds may
// end several rows before its receipt does.
const HORIZONTAL_MARGIN = 2;
const VERTICAL_MARGIN = 5;
const CROP_MARGIN = 1;

// A part without a total is a faded invoice if it has this fraction of the lines of another part of
// its type or, if there is none, this many lines.
const MIN_WHOLE_LINE_FRACTION = 0.6;
const MIN_WHOLE_LINE_COUNT = 18;

/** Returns the invoices that the first pass found, in every reading direction. */
export async function findSheetParts(firstPass: FirstPass): Promise<SheetPart[]> {
  const { page } = firstPass;
  const rotatedParts: SheetPart[] = [];
  for (const rotatedPage of await page.openRotatedPages()) {
    rotatedParts.push(...(await splitSheet(await runFirstPass(rotatedPage))));
  }
  // Digits on an upside-down receipt are also legible in the page's direction.
  const isInRotatedPart = (box: Rect): boolean =>
    rotatedParts.some(
      ({ bounds }) => measurePointDistance(bounds, page.getLineBox(box).center) < 0,
    );
  const lines = firstPass.lines.filter(
    ({ box, text }) => /\p{Script=Han}/u.test(text) || !isInRotatedPart(box),
  );
  return [...(await splitSheet({ ...firstPass, lines })), ...rotatedParts];
}

async function extractCroppedInvoice(page: OcrPage): Promise<FramedInvoice | null> {
  return extractFromPage(await runFirstPass(page), CROP_MARGIN);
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
  const isNearestToPart = (point: Point): boolean =>
    parts.every(
      (other) => measurePointDistance(bounds, point) <= measurePointDistance(other.bounds, point),
    );
  const page = await engine.openPage(image, { region: { ...bounds, width, height } });
  const invoice = await extractCroppedInvoice(page.restrictTo(isNearestToPart));
  if (!needsSecondAttempt(invoice)) return invoice;

  // The boxes detected on the whole sheet are an independent second attempt.
  const sheetPage = part.page.restrictTo((point) => measurePointDistance(bounds, point) < 0);
  return mergeAttempts(invoice, await extractCroppedInvoice(sheetPage));
}

/** The visible edge of a neighbor has few lines, and its header or its values but not both. */
function isWholeInvoice(
  { fields, confidence }: FramedInvoice,
  part: SheetPart,
  parts: readonly SheetPart[],
): boolean {
  const hasIdentifier = (fields.invoiceNumber ?? fields.invoiceCode) !== null;
  const hasConfidentType = (confidence.type ?? 0) >= CONFIDENCE_THRESHOLD;
  if (fields.totalAmount !== null) return hasIdentifier || hasConfidentType;

  const siblings = parts.filter((other) => other !== part && other.fields.type === fields.type);
  if (siblings.length === 0) return hasIdentifier && part.boxes.length >= MIN_WHOLE_LINE_COUNT;
  return siblings.some(({ boxes }) => part.boxes.length >= MIN_WHOLE_LINE_FRACTION * boxes.length);
}

/** True for a detached stub, and for the half of a wide form that lacks the number. */
function isFragmentOf(fields: InvoiceFields, whole: InvoiceFields): boolean {
  if (fields.type !== whole.type || whole.invoiceNumber === null) return false;
  if (fields.invoiceNumber !== null) return fields.invoiceNumber === whole.invoiceNumber;
  const hasOtherTotal = whole.totalAmount !== null && whole.totalAmount !== fields.totalAmount;
  return fields.issueDate === null && whole.issueDate !== null && !hasOtherTotal;
}

function removeFragments(invoices: readonly FramedInvoice[]): FramedInvoice[] {
  const remaining = new Set(invoices);
  for (const invoice of invoices) {
    const others = [...remaining].filter((other) => other !== invoice);
    if (others.some(({ fields }) => isFragmentOf(invoice.fields, fields)))
      remaining.delete(invoice);
  }
  return [...remaining];
}

/** Orders parts as a person reads the sheet: by row, then from left to right. */
function sortByPosition(parts: readonly SheetPart[]): SheetPart[] {
  const frame = parts[0]?.page.frame;
  if (!frame) return [];
  const positions = parts.map((part) => ({
    part,
    rect: toLocalRect(frame, fitBox(getCorners(part.bounds), frame.angle)),
  }));
  const getRowTop = ({ y }: Rect): number =>
    Math.min(...positions.filter(({ rect }) => getCenterY(rect) > y).map(({ rect }) => rect.y));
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
    const invoice = await recognizePart(engine, image, part, parts);
    if (invoice && isWholeInvoice(invoice, part, parts)) invoices.push(invoice);
  }
  return removeFragments(invoices);
}
