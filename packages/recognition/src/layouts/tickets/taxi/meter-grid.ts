// A taximeter prints a right-aligned column of values on a roll with preprinted labels. The paper
// feed is imprecise, so the whole column may be more than a row above or below its labels. Values
// with an unmistakable shape reveal that offset, which then gives the cell of every other label.
import {
  containsCenter,
  createRect,
  findCandidates,
  findLabels,
  findText,
  getBottom,
  getBoundingRect,
  getCenterY,
  getRight,
  memoizeByPage,
  type TextMatch,
  type TextPage,
} from '../../../extraction/toolkit';
import { TICKET_DATE_FORMAT } from '../dot-matrix/date';
import { findNearestRow, isWithinRows } from '../positions';

import type { Rect } from '@shipiao/documents';

export const DATE_LABEL = /[日口目]期|^期|开.日/;
export const WAITING_LABEL = /等[候侯待]|[候侯计]时|低速|^.?候/;
export const DISTANCE_LABEL = /[里计路]程/;

/** Hours, minutes and seconds. The hours are nearly always 00, in slashed zeros. */
const DURATION_PATTERN =
  /(?<![\d.·-])[089O日][\dO日]? ?[:.·*] ?[\d日]{2} ?[:.·*] ?[\d日]{2}(?![\d·-])/;
/** Also accepts a colon that was lost or recognized as 1 or 8. Only safe next to the label. */
const LOOSE_DURATION_PATTERN = /(?<![\d.·¥-])[089][089] ?[:.·*18]? ?\d\d ?[:.·*18] ?\d\d(?![\d元])/;
export const DISTANCE_PATTERN = /(?:(\d{1,3}) ?[.·] ?(\d\d?)|\d*) ?(?:[kK][mMnH]|公里|(?<=\d)公)/;
const TIME_RANGE_PATTERN = /\d\d?[:·.]\d\d ?- ?\d\d?[:·.]\d\d/;

const DISTINCTIVE_LABELS = [/[车证]号|[上下]车/, DISTANCE_LABEL, WAITING_LABEL];
const MIN_DISTINCTIVE_LABEL_COUNT = 3;

// In label heights.
const COLUMN_MARGINS = { left: 3, top: 8, right: 6, bottom: 16 };
const MAX_PRINT_OFFSET = 2.6;
/** In value heights. */
const CELL_PADDING = 0.3;
/** The distance from a label's left edge to the column's right edge, in label heights. */
const DEFAULT_COLUMN_WIDTH = 9;

interface Anchor {
  /** The box of the label. */
  box: Rect;
  valueBox: Rect;
}

export interface MeterCell {
  box: Rect;
  /** False if no anchor was found, so that the cell is only assumed to be level with its label. */
  isCalibrated: boolean;
}

/** The part of the photo with the receipt's labels. Paper behind it may also say 金额 or 合计. */
const findLabelColumn = memoizeByPage((page): Rect | null => {
  const boxes = DISTINCTIVE_LABELS.flatMap((label) => findLabels(page, label)).map(
    ({ box }) => box,
  );
  if (boxes.length < MIN_DISTINCTIVE_LABEL_COUNT) return null;
  const bounds = getBoundingRect(boxes);
  const height = Math.max(...boxes.map((box) => box.height));
  return createRect({
    left: bounds.x - COLUMN_MARGINS.left * height,
    top: bounds.y - COLUMN_MARGINS.top * height,
    right: getRight(bounds) + COLUMN_MARGINS.right * height,
    bottom: getBottom(bounds) + COLUMN_MARGINS.bottom * height,
  });
});

export function findMeterLabels(page: TextPage, label: RegExp): TextMatch[] {
  const column = findLabelColumn(page);
  return findLabels(page, label).filter(({ box }) => !column || containsCenter(column, box));
}

function findAnchor(page: TextPage, label: RegExp, values: { box: Rect }[]): Anchor | undefined {
  const [anchor] = findMeterLabels(page, label).flatMap(({ box }) => {
    const nearbyValues = values.filter(
      (value) =>
        value.box.x > box.x && isWithinRows(value.box, box, [-MAX_PRINT_OFFSET, MAX_PRINT_OFFSET]),
    );
    const value = findNearestRow(nearbyValues, box);
    return value ? [{ box, valueBox: value.box }] : [];
  });
  return anchor;
}

function findWaitingAnchor(page: TextPage): Anchor | undefined {
  return (
    findAnchor(page, WAITING_LABEL, findText(page, DURATION_PATTERN)) ??
    findAnchor(page, WAITING_LABEL, findText(page, LOOSE_DURATION_PATTERN))
  );
}

/** Returns the box of the waiting time, which is the last value above the fare on most forms. */
export function findWaitingTimeBox(page: TextPage): Rect | undefined {
  return findWaitingAnchor(page)?.valueBox ?? findText(page, DURATION_PATTERN).at(-1)?.box;
}

const findAnchors = memoizeByPage((page): Anchor[] => {
  const dates = findCandidates(page, TICKET_DATE_FORMAT).filter(({ value }) => value !== null);
  const distances = findText(page, DISTANCE_PATTERN).filter(({ text }) => /\d|^k/.test(text));
  return [
    findAnchor(page, DATE_LABEL, dates),
    findAnchor(page, /(?<!候)时间|上.?下车/, findText(page, TIME_RANGE_PATTERN)),
    findAnchor(page, DISTANCE_LABEL, distances.slice(-1)),
    findWaitingAnchor(page),
  ].filter((anchor) => anchor !== undefined);
});

/** Assumes a value level with its label, in the column of the nearest time or decimal number. */
function assumeAnchor(page: TextPage, labelBox: Rect): Anchor {
  const numbers = findText(page, /\d[:.·]\d\d元?/).filter(({ box }) => box.x > getRight(labelBox));
  const { x, width, height } = findNearestRow(numbers, labelBox)?.box ?? {
    ...labelBox,
    width: DEFAULT_COLUMN_WIDTH * labelBox.height,
  };
  return { box: labelBox, valueBox: { x, y: getCenterY(labelBox) - height / 2, width, height } };
}

/** Predicts where the value of `label` is printed. `aspectRatio` is the cell's width per height. */
export function predictCell(page: TextPage, label: RegExp, aspectRatio: number): MeterCell | null {
  const labelBox = findMeterLabels(page, label)[0]?.box;
  if (!labelBox) return null;

  const anchor = findNearestRow(findAnchors(page), labelBox);
  const { box, valueBox } = anchor ?? assumeAnchor(page, labelBox);
  const { height } = valueBox;
  const width = aspectRatio * height;
  const x = getRight(valueBox) + CELL_PADDING * height - width;
  const y = valueBox.y + getCenterY(labelBox) - getCenterY(box);
  return { box: { x, y, width, height }, isCalibrated: anchor !== undefined };
}
