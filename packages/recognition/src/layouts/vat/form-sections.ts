import {
  AMOUNT_IN_WORDS_FORMAT,
  containsCenter,
  createRect,
  DATE_FORMAT,
  findCandidates,
  findLabels,
  findText,
  getBottom,
  getCenterY,
  memoizeByPage,
  selectBest,
  type Candidate,
  type TextMatch,
  type TextPage,
} from '../../extraction/toolkit';

import type { Rect } from '@shipiao/documents';

// Each label pattern tolerates one misrecognized character.
export const ISSUE_DATE_LABEL = /(?:开票日.|开.日期|开票.期|票日期):?/;
export const TAX_ID_LABEL = /(?:识别号|人识.号|人.别号|税人..号|税人识别\D):?/;
export const PREPRINTED_NUMBER_PATTERN = /N[oOe][.:]?\s?(\d{8})(?=\d{3}|\D|$)/;

// Distances are in line heights.
const HEADER_HEIGHT_ABOVE_DATE = 6;
const HEADER_HEIGHT_BELOW_DATE = 1.5;
const HEADER_HEIGHT_ABOVE_TAX_ID = 9;
const HEADER_MARGIN_AROUND_NUMBER = 3;
const MAX_WORDS_ROW_OFFSET = 1.5;
const EXACT_ROW_PITCH = 1.5;

/** An OCR box is padded to about the distance between rows, while exact text has no padding. */
export function getRowPitch({ lineHeight, isExact }: TextPage): number {
  return lineHeight * (isExact ? EXACT_ROW_PITCH : 1);
}

/** The band above the party blocks. It excludes the remark and most other paper in a photo. */
export const findHeader = memoizeByPage((page): Rect | null => {
  const { lineHeight, width } = page;
  const createBand = (top: number, bottom: number): Rect =>
    createRect({ left: 0, right: width, top, bottom });

  const taxIdTop = findLabels(page, TAX_ID_LABEL)[0]?.box.y;
  const isAboveParties = ({ box }: TextMatch): boolean => box.y < (taxIdTop ?? Infinity);
  const dateLabels = findLabels(page, ISSUE_DATE_LABEL).filter(isAboveParties);
  // Higher labels belong to other invoices in a stack, or to the app around a screenshot.
  const date =
    dateLabels.at(taxIdTop === undefined ? 0 : -1) ??
    findText(page, DATE_FORMAT.pattern).find(isAboveParties);
  if (date) {
    return createBand(
      date.box.y - HEADER_HEIGHT_ABOVE_DATE * getRowPitch(page),
      getBottom(date.box) + HEADER_HEIGHT_BELOW_DATE * lineHeight,
    );
  }
  const [number] = findText(page, PREPRINTED_NUMBER_PATTERN);
  if (number) {
    const margin = HEADER_MARGIN_AROUND_NUMBER * lineHeight;
    return createBand(number.box.y - margin, getBottom(number.box) + margin);
  }
  if (taxIdTop === undefined) return null;
  return createBand(
    taxIdTop - HEADER_HEIGHT_ABOVE_TAX_ID * getRowPitch(page),
    taxIdTop - lineHeight,
  );
});

export function isInHeader(page: TextPage, box: Rect): boolean {
  const header = findHeader(page);
  return header !== null && containsCenter(header, box);
}

/** The title is above the date. The bottom of the header may overlap the buyer's name. */
export function isInTitleBand(page: TextPage, box: Rect): boolean {
  const shiftedBox = { ...box, y: box.y + HEADER_HEIGHT_BELOW_DATE * page.lineHeight };
  return isInHeader(page, box) && isInHeader(page, shiftedBox);
}

/** The parts of the row "价税合计（大写） amount in words （小写） amount" that were found. */
interface TotalRow {
  wordsLabel: Rect | undefined;
  words: Candidate<number> | undefined;
  figuresLabel: Rect | undefined;
  /** The box of one of the parts. */
  anchor: Rect;
}

/** On exact text a missing label means a page without a total, such as a sales list. */
function findLowestMarkedAmount(page: TextPage): Rect | undefined {
  const boxes = page.isExact ? [] : findText(page, /¥\s?-?\d+[.,] ?\d\d/).map(({ box }) => box);
  const lowest = boxes.toSorted((first, second) => second.y - first.y)[0];
  const hasSubtotalAbove = boxes.some(({ y }) => lowest && y < lowest.y - page.lineHeight / 2);
  return hasSubtotalAbove ? lowest : undefined;
}

export const findTotalRow = memoizeByPage((page): TotalRow | null => {
  const wordsLabel = (
    findLabels(page, /(?:价税合计)?\(?大写\)?/)[0] ??
    findLabels(page, /价税.计|价.合计|税合计|价税合/)[0]
  )?.box;
  const figuresLabel = findLabels(page, /\(?小写\)?|\(小.\)/)[0]?.box;
  const label = wordsLabel ?? figuresLabel;

  const getRowOffset = (box: Rect): number =>
    label ? Math.abs(getCenterY(box) - getCenterY(label)) / page.lineHeight : 0;
  const words = selectBest(
    findCandidates(page, AMOUNT_IN_WORDS_FORMAT).filter(({ box, value }) =>
      label ? getRowOffset(box) <= MAX_WORDS_ROW_OFFSET : value !== null,
    ),
    getRowOffset,
  );
  // Pale labels vanish before the values do. The total is then the lowest amount with a currency sign.
  const anchor = label ?? words?.box ?? findLowestMarkedAmount(page);
  return anchor ? { wordsLabel, words, figuresLabel, anchor } : null;
});
