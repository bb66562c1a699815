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
  type TextPage,
} from '../../extraction/toolkit';

import type { Rect } from '@shipiao/documents';

// Each label pattern tolerates one misrecognized character.
export const ISSUE_DATE_LABEL = /(?:开票日.|开.日期|开票.期|票日期):?/;
export const TAX_ID_LABEL = /(?:识别号|人识.号|人.别号|税人识别\D):?/;

// Distances are in line heights.
const HEADER_HEIGHT_ABOVE_DATE = 6;
const HEADER_HEIGHT_BELOW_DATE = 1.5;
const HEADER_HEIGHT_ABOVE_TAX_ID = 9;
const MAX_WORDS_ROW_OFFSET = 1.5;

/** The band above the party blocks. It excludes the remark and most other paper in a photo. */
export const findHeader = memoizeByPage((page): Rect | null => {
  const { lineHeight, width, isExact } = page;
  const createBand = (top: number, bottom: number): Rect =>
    createRect({ left: 0, right: width, top: isExact ? 0 : top, bottom });

  const taxIdTop = findLabels(page, TAX_ID_LABEL)[0]?.box.y;
  const date = [...findLabels(page, ISSUE_DATE_LABEL), ...findText(page, DATE_FORMAT.pattern)].find(
    ({ box }) => box.y < (taxIdTop ?? Infinity),
  );
  if (date) {
    return createBand(
      date.box.y - HEADER_HEIGHT_ABOVE_DATE * lineHeight,
      getBottom(date.box) + HEADER_HEIGHT_BELOW_DATE * lineHeight,
    );
  }
  if (taxIdTop === undefined) return null;
  return createBand(taxIdTop - HEADER_HEIGHT_ABOVE_TAX_ID * lineHeight, taxIdTop - lineHeight);
});

export function isInHeader(page: TextPage, box: Rect): boolean {
  const header = findHeader(page);
  return header !== null && containsCenter(header, box);
}

/** The parts of the row "价税合计（大写） amount in words （小写） amount" that were found. */
interface TotalRow {
  wordsLabel: Rect | undefined;
  words: Candidate<number> | undefined;
  figuresLabel: Rect | undefined;
  /** The box of one of the parts. */
  anchor: Rect;
}

export const findTotalRow = memoizeByPage((page): TotalRow | null => {
  const wordsLabel = (
    findLabels(page, /(?:价税合计)?\(?大写\)?/)[0] ?? findLabels(page, /价税.计|价.合计|税合计/)[0]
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
  const anchor = label ?? words?.box;
  return anchor ? { wordsLabel, words, figuresLabel, anchor } : null;
});
