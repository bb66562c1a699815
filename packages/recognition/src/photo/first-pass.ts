import { findCipherBoxes, isSingleCharacter, selectSkippedVatBoxes } from './vat-box-selection';
import { findVatForm, type VatForm } from './vat-form';

import type { OcrPage } from '../ocr';
import type { TextLine } from '../page-content';
import type { Rect } from '@shipiao/documents';

/** A page with the lines that can hold a field. */
export interface FirstPass {
  page: OcrPage;
  lines: TextLine[];
  forms: VatForm[];
}

const TAXI_LABELS = [/上.?下?车/, /里程/, /等候/, /车号/];
const MIN_TAXI_LABEL_COUNT = 2;
/** More boxes than this are several receipts, which may be of several types. */
const MAX_TAXI_BOX_COUNT = 75;
const MIN_SMALL_PRINT_ASPECT_RATIO = 11.5;

// Distances are in line heights.
const MAX_TAXI_WIDTH = 12;
const MAX_NOISE_HEIGHT = 0.65;

function isNoise(box: Rect, lineHeight: number): boolean {
  return box.height < MAX_NOISE_HEIGHT * lineHeight && box.width < lineHeight;
}

/** Stamp characters, web addresses and the printer's imprint. A train ticket needs such boxes. */
function isTaxiDecoration(box: Rect, lineHeight: number): boolean {
  const isSmallPrint =
    box.width > MIN_SMALL_PRINT_ASPECT_RATIO * box.height &&
    box.width < MAX_TAXI_WIDTH * lineHeight;
  return isSmallPrint || isSingleCharacter(box);
}

function isSingleTaxiReceipt(page: OcrPage, lines: readonly TextLine[]): boolean {
  const labels = TAXI_LABELS.filter((label) => lines.some(({ text }) => label.test(text)));
  return labels.length >= MIN_TAXI_LABEL_COUNT && page.boxes.length <= MAX_TAXI_BOX_COUNT;
}

/**
 * Recognizes a page from top to bottom. Boxes that probably hold no field wait until the other
 * lines have shown what the page is, and are skipped only on a VAT form or a taxi receipt.
 */
export async function runFirstPass(page: OcrPage): Promise<FirstPass> {
  const { boxes, lineHeight } = page;
  const decorations = boxes.filter((box) => isTaxiDecoration(box, lineHeight));
  const deferredBoxes = new Set([...decorations, ...findCipherBoxes(boxes)]);
  const skippedBoxes = new Set(boxes.filter((box) => isNoise(box, lineHeight)));
  const forms: VatForm[] = [];
  const linesAbove: TextLine[] = [];
  const isPending = (box: Rect): boolean => !deferredBoxes.has(box) && !skippedBoxes.has(box);
  for (const [index, box] of boxes.entries()) {
    if (!isPending(box)) continue;
    page.prefetchBoxes(boxes.slice(index).filter(isPending));
    const [line] = await page.recognizeBoxes([box]);
    if (!line || forms.some((form) => form.boxes.includes(box))) continue;
    const form = await findVatForm(page, line, linesAbove);
    linesAbove.push(line);
    if (!form) continue;
    forms.push(form);
    for (const skippedBox of await selectSkippedVatBoxes(page, form)) skippedBoxes.add(skippedBox);
  }
  if (isSingleTaxiReceipt(page, linesAbove)) for (const box of decorations) skippedBoxes.add(box);
  const isNeeded = (box: Rect): boolean => page.isRecognized(box) || !skippedBoxes.has(box);
  return { page, lines: await page.recognizeBoxes(boxes.filter(isNeeded)), forms };
}
