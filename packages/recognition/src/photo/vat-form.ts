import { containsCenter, createRect, getCenterX, getCenterY, getRight } from '../extraction/rects';

import type { OcrPage } from '../ocr';
import type { TextLine } from '../page-content';
import type { Rect } from '@shipiao/documents';

/** A VAT or digital invoice, located from a few of its labels. */
export interface VatForm {
  /** The boxes of the page that lie on the form. */
  boxes: Rect[];
  /** Those that hold no field: addresses, bank accounts, the item table and the footer. */
  skippedBoxes: Rect[];
}

export const TAX_ID_LABEL = /识别号|信用代码/;
const TAX_ID = /[0-9A-Z]{15}/;
const ISSUE_DATE = /开票日期|\d年\d/;
const TOTAL_LABEL = /价税|税合计|大写/;
const TRAVELER_LABEL = /出行人/;

// Distances are in line heights.
const HEADER_HEIGHT = 4;
const MAX_DATE_DISTANCE = 9;
const SIDE_MARGIN = 3;
/** A roll invoice has the same labels on narrower paper. */
const MIN_FORM_WIDTH = 20;
const MAX_FORM_WIDTH = 52;
const LABEL_COLUMN_WIDTH = 6;
const FOOTER_HEIGHT = 7;
/** Values printed on a preprinted form drift off their labels by up to a row. */
const MAX_VALUE_DRIFT = 1.4;
const ROW_TOLERANCE = 0.5;
/** From the total's label up to the net amount and the tax, including their drift. */
const SUBTOTAL_DISTANCE = 2.6;

function findFormRight(label: Rect, lines: readonly TextLine[], lineHeight: number): number | null {
  const dateEdges = lines
    .filter(({ text, box }) => {
      const distance = (label.y - box.y) / lineHeight;
      const width = (getRight(box) - label.x) / lineHeight;
      return (
        ISSUE_DATE.test(text) &&
        distance > 0 &&
        distance < MAX_DATE_DISTANCE &&
        width > MIN_FORM_WIDTH &&
        width < MAX_FORM_WIDTH
      );
    })
    .map(({ box }) => getRight(box));
  return dateEdges.length > 0 ? Math.max(...dateEdges) + SIDE_MARGIN * lineHeight : null;
}

/** Recognizes `boxes` in order until one matches `pattern`, and returns that box. */
async function findLine(page: OcrPage, boxes: Rect[], pattern: RegExp): Promise<Rect | null> {
  for (const box of boxes) {
    const [line] = await page.recognizeBoxes([box]);
    if (line && pattern.test(line.text)) return box;
  }
  return null;
}

function selectBetween(boxes: readonly Rect[], top: number, bottom: number): Rect[] {
  return boxes.filter((box) => getCenterY(box) > top && getCenterY(box) < bottom);
}

/** Returns the y coordinate below which a party's block holds only its address and bank. */
async function findTaxIdBottom(page: OcrPage, partyBoxes: Rect[], label: Rect): Promise<number> {
  const labelY = getCenterY(label);
  const drift = MAX_VALUE_DRIFT * page.lineHeight;
  const taxId = await findLine(
    page,
    selectBetween(partyBoxes, labelY - drift, labelY + drift),
    TAX_ID,
  );
  return taxId
    ? Math.max(getCenterY(taxId), labelY) + ROW_TOLERANCE * page.lineHeight
    : labelY + drift;
}

/**
 * Locates the form whose buyer's tax ID has the label `buyerLabel`, by recognizing the column below
 * that label as far as the total. `lines` are the lines above the label.
 */
export async function findVatForm(
  page: OcrPage,
  buyerLabel: Rect,
  lines: readonly TextLine[],
): Promise<VatForm | null> {
  const { lineHeight } = page;
  const right = findFormRight(buyerLabel, lines, lineHeight);
  if (right === null) return null;
  const left = buyerLabel.x - SIDE_MARGIN * lineHeight;
  const labelColumn = selectBetween(page.boxes, getCenterY(buyerLabel), Infinity).filter(
    (box) =>
      getCenterX(box) > buyerLabel.x && box.x < buyerLabel.x + LABEL_COLUMN_WIDTH * lineHeight,
  );
  // On paper forms, an address or account that starts right after its label is no label.
  const labels = labelColumn.filter((box) => box.x < getRight(buyerLabel) - lineHeight);
  const totalLabel = await findLine(page, labels, TOTAL_LABEL);
  if (!totalLabel) return null;

  const totalY = getCenterY(totalLabel);
  const headerY = Math.min(
    ...lines
      .filter(
        ({ text, box }) =>
          ISSUE_DATE.test(text) && box.y > buyerLabel.y - MAX_DATE_DISTANCE * lineHeight,
      )
      .map(({ box }) => box.y),
  );
  const bounds = createRect({
    left,
    right,
    top: headerY - HEADER_HEIGHT * lineHeight,
    bottom: totalY + FOOTER_HEIGHT * lineHeight,
  });
  const boxes = page.boxes.filter((box) => containsCenter(bounds, box));
  const leftHalf = boxes.filter((box) => getCenterX(box) < getCenterX(bounds));

  const travelerLabel = await findLine(page, selectBetween(labels, 0, totalY), TRAVELER_LABEL);
  const tableTop = await findTaxIdBottom(page, leftHalf, buyerLabel);
  const tableBottom = getCenterY(travelerLabel ?? totalLabel) - SUBTOTAL_DISTANCE * lineHeight;
  // A digital invoice prints the seller beside the buyer, lower if the photo has perspective.
  const rightTableTop = getCenterY(buyerLabel) + MAX_VALUE_DRIFT * lineHeight;
  const table = selectBetween(boxes, tableTop, tableBottom).filter(
    (box) => leftHalf.includes(box) || getCenterY(box) > rightTableTop,
  );

  const sellerLabel = await findLine(
    page,
    selectBetween(labels, totalY, totalY + FOOTER_HEIGHT * lineHeight),
    TAX_ID_LABEL,
  );
  const footerTop = sellerLabel ? await findTaxIdBottom(page, leftHalf, sellerLabel) : Infinity;
  const footer = selectBetween(leftHalf, footerTop, Infinity);
  return { boxes, skippedBoxes: [...table.filter((box) => !labels.includes(box)), ...footer] };
}
