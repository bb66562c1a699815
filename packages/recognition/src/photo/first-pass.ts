import { findVatForm, TAX_ID_LABEL, type VatForm } from './vat-form';

import type { OcrPage } from '../ocr';
import type { TextLine } from '../page-content';
import type { Rect } from '@shipiao/documents';

/** A page with the lines that can hold a field. */
export interface FirstPass {
  page: OcrPage;
  lines: TextLine[];
  forms: VatForm[];
}

const MIN_CIPHER_ASPECT_RATIO = 8;
const MIN_CIPHER_LINE_COUNT = 3;

/** The cipher block (密码区) of a VAT invoice is four long lines with the same two edges. */
function findCipherBoxes(boxes: readonly Rect[]): Rect[] {
  const longBoxes = boxes.filter(({ width, height }) => width > MIN_CIPHER_ASPECT_RATIO * height);
  return longBoxes.filter((box) => {
    const block = longBoxes.filter(
      ({ x, y, width }) =>
        Math.abs(x - box.x) < box.height / 2 &&
        Math.abs(width - box.width) < box.height / 2 &&
        Math.abs(y - box.y) < MIN_CIPHER_LINE_COUNT * box.height,
    );
    return block.length >= MIN_CIPHER_LINE_COUNT;
  });
}

/** Recognizes a page from top to bottom, except the parts of VAT forms that hold no field. */
export async function runFirstPass(page: OcrPage): Promise<FirstPass> {
  const cipherBoxes = findCipherBoxes(page.boxes);
  const skippedBoxes = new Set<Rect>();
  const forms: VatForm[] = [];
  const linesAbove: TextLine[] = [];
  for (const box of page.boxes) {
    if (skippedBoxes.has(box) || cipherBoxes.includes(box)) continue;
    const [line] = await page.recognizeBoxes([box]);
    if (!line) continue;
    linesAbove.push(line);
    if (!TAX_ID_LABEL.test(line.text) || forms.some(({ boxes }) => boxes.includes(box))) continue;
    const form = await findVatForm(page, box, linesAbove);
    if (!form) continue;
    forms.push(form);
    const formCipherBoxes = cipherBoxes.filter(
      (cipher) =>
        form.boxes.includes(cipher) &&
        cipher.x > box.x + box.width &&
        Math.abs(cipher.y - box.y) < 4 * page.lineHeight &&
        cipher.x - box.x > 14 * page.lineHeight,
    );
    for (const skippedBox of [...form.skippedBoxes, ...formCipherBoxes])
      skippedBoxes.add(skippedBox);
  }
  const lines = await page.recognizeBoxes(page.boxes.filter((box) => !skippedBoxes.has(box)));
  return { page, lines, forms };
}
