import {
  containsCenter,
  createRect,
  getBoundingRect,
  getCenterX,
  getCenterY,
  getRight,
} from '../extraction/rects';
import { ISSUE_DATE_LABEL, TAX_ID_LABEL } from '../layouts/vat/form-sections';

import type { OcrPage } from '../ocr';
import type { TextLine } from '../page-content';
import type { Rect } from '@shipiao/documents';

/** A VAT or digital invoice, located from a few of its labels. */
export interface VatForm {
  /** The boxes of the page that lie on the form. */
  boxes: Rect[];
  bounds: Rect;
  /** The lines that start in the label column below the buyer, from top to bottom. */
  labelColumn: Rect[];
  buyerTaxIdLabel: Rect;
  totalLabel: Rect;
}

/** The label column holds Han text, which stays legible when squeezed. */
export const LABEL_WIDTH_SCALE = 0.7;
const DATE = /\d年\d/;
const TOTAL_LABEL = /价税|税合计|大写/;
/** A search usually ends within this many boxes. */
const SEARCH_PREFETCH_COUNT = 3;
const MIN_LABEL_ASPECT_RATIO = 1.7;
/** 合计, the traveler's heading and name, and 价税合计 follow the blank part of the item table. */
const LABELS_AFTER_GAP_COUNT = 4;

// Distances are in line heights.
const HEADER_HEIGHT = 4;
const MAX_DATE_DISTANCE = 9;
const SIDE_MARGIN = 3;
/** A roll invoice has the same labels on narrower paper. */
const MIN_FORM_WIDTH = 20;
const MAX_FORM_WIDTH = 52;
const LABEL_COLUMN_WIDTH = 3.5;
const MIN_TABLE_GAP = 2.5;
const FOOTER_HEIGHT = 7;

/** Recognizes `boxes` in order until one matches `pattern`, and returns that box. */
export async function findLine(
  page: OcrPage,
  boxes: readonly Rect[],
  pattern: RegExp,
  widthScale?: number,
): Promise<Rect | null> {
  for (const [index, box] of boxes.entries()) {
    if (!page.isRecognized(box))
      page.prefetchBoxes(boxes.slice(index, index + SEARCH_PREFETCH_COUNT), widthScale);
    const [line] = await page.recognizeBoxes([box], widthScale);
    if (line && pattern.test(line.text)) return box;
  }
  return null;
}

export function selectBetween(boxes: readonly Rect[], top: number, bottom: number): Rect[] {
  return boxes.filter((box) => getCenterY(box) > top && getCenterY(box) < bottom);
}

function findIssueDate(lines: readonly TextLine[], label: Rect, lineHeight: number): Rect | null {
  const boxes = lines
    .filter(({ text }) => ISSUE_DATE_LABEL.test(text) || DATE.test(text))
    .map(({ box }) => box)
    .filter((box) => {
      const formWidth = (getRight(box) - label.x) / lineHeight;
      return formWidth > MIN_FORM_WIDTH && formWidth < MAX_FORM_WIDTH;
    });
  const headerBoxes = selectBetween(boxes, label.y - MAX_DATE_DISTANCE * lineHeight, label.y);
  return headerBoxes.length > 0 ? getBoundingRect(headerBoxes) : null;
}

function findTotalLabel(page: OcrPage, labelColumn: readonly Rect[]): Promise<Rect | null> {
  const gapIndex = labelColumn.findIndex(
    (box, index) => box.y - (labelColumn[index - 1] ?? box).y > MIN_TABLE_GAP * page.lineHeight,
  );
  const likelyBoxes = labelColumn.slice(Math.max(gapIndex, 0), gapIndex + LABELS_AFTER_GAP_COUNT);
  return findLine(page, [...likelyBoxes, ...labelColumn], TOTAL_LABEL, LABEL_WIDTH_SCALE);
}

/** Returns the form on which `line` labels the buyer's tax ID, if there is one. */
export async function findVatForm(
  page: OcrPage,
  line: TextLine,
  linesAbove: readonly TextLine[],
): Promise<VatForm | null> {
  if (!TAX_ID_LABEL.test(line.text)) return null;
  const { lineHeight } = page;
  const label = line.box;
  const date = findIssueDate(linesAbove, label, lineHeight);
  if (!date) return null;

  const labelColumn = selectBetween(page.boxes, getCenterY(label), Infinity).filter(
    (box) =>
      box.width > MIN_LABEL_ASPECT_RATIO * box.height &&
      getCenterX(box) > label.x &&
      box.x < label.x + LABEL_COLUMN_WIDTH * lineHeight,
  );
  const totalLabel = await findTotalLabel(page, labelColumn);
  if (!totalLabel) return null;

  const bounds = createRect({
    left: label.x - SIDE_MARGIN * lineHeight,
    right: getRight(date) + SIDE_MARGIN * lineHeight,
    top: date.y - HEADER_HEIGHT * lineHeight,
    bottom: getCenterY(totalLabel) + FOOTER_HEIGHT * lineHeight,
  });
  const boxes = page.boxes.filter((box) => containsCenter(bounds, box));
  return {
    boxes,
    bounds,
    labelColumn: selectBetween(labelColumn, bounds.y, bounds.y + bounds.height),
    buyerTaxIdLabel: label,
    totalLabel,
  };
}
