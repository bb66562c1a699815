import { getCenterY } from './rects';
import { findText, type TextPage } from './text/text-page';

import type { RecognizedInvoice } from '../recognized-invoice';

const CELL_PATTERN = /[^\t]+/;
const DIGITAL_REFERENCE_PATTERN = /(?:被红冲|对应正数|蓝字|原)\D{0,8}号码:?(\d{20})/;
const CODE_AND_NUMBER_REFERENCE_PATTERN =
  /(?:被红冲|对应正数|蓝字|原)\D{0,6}代码:?(\d{12}|\d{10})\D{0,14}号码:?(\d{8})/;

/** A remark that wraps is interleaved with the rows of the seller block on its left. */
function getRemarkText(page: TextPage): string {
  const cells = findText(page, CELL_PATTERN);
  const start = cells.find(({ text }) => /被红冲|对应正数/.test(text))?.box;
  return cells
    .filter(({ box }) => start && getCenterY(box) > start.y && box.x > start.x - start.height)
    .sort((first, second) => first.box.y - second.box.y)
    .map(({ text }) => text)
    .join('');
}

/** Finds the invoice that the remark of a red invoice names. */
export function findReversedInvoice(
  pages: readonly TextPage[],
): RecognizedInvoice['reversedInvoice'] {
  return (
    parseReversedInvoice(pages.map(getRemarkText).join('')) ??
    parseReversedInvoice(pages.flatMap((page) => page.compactRows.map((row) => row.text)).join(''))
  );
}

export function parseReversedInvoice(remark: string): RecognizedInvoice['reversedInvoice'] {
  const text = remark.normalize('NFKC').replace(/\s/g, '');
  const [, digitalNumber] = DIGITAL_REFERENCE_PATTERN.exec(text) ?? [];
  if (digitalNumber) return { invoiceCode: null, invoiceNumber: digitalNumber };

  const [, invoiceCode, invoiceNumber] = CODE_AND_NUMBER_REFERENCE_PATTERN.exec(text) ?? [];
  return invoiceCode && invoiceNumber ? { invoiceCode, invoiceNumber } : null;
}
