import { findTotalRow, getRowPitch } from './form-sections';
import { ITEM_FLAG_PATTERNS } from './item-patterns';
import {
  DATE_FORMAT,
  findCandidates,
  findLabels,
  getBottom,
  getCenterX,
  getCenterY,
  joinLines,
  locateFlag,
  NAME_FORMAT,
  type Candidate,
  type TextPage,
  type FieldLocators,
  type Locator,
  type ValueFormat,
} from '../../extraction/toolkit';

import type { Rect } from '@shipiao/documents';

const TRAVELER_HEADINGS = /出行人|有效身份证件号|出行日期|出发地|到达地|等级|交通工具类型/;
const MIN_HEADING_COUNT = 3;
const MAX_CELL_LINE_COUNT = 3;

/** Text that may touch the masked ID number or the date in the neighboring column. */
const CELL_TEXT_FORMAT: ValueFormat<string> = {
  ...NAME_FORMAT,
  pattern:
    /(?<![\p{L}*])(?![年月日X](?!\p{L}))[\p{L}(-](?:[\p{L}·/() -]|\d{1,4}(?![\d*-]))*(?<=[\p{L})]|\p{L}\d)/u,
};

/** Returns the lines under `heading` in the first row of the traveler table. */
function findTravelerCell(
  page: TextPage,
  heading: string,
  format: ValueFormat<string>,
): Candidate<string>[] {
  const tableBottom =
    findTotalRow(page)?.anchor.y ?? findLabels(page, /开票人/)[0]?.box.y ?? Infinity;
  const headings = findLabels(page, TRAVELER_HEADINGS).filter(({ box }) => box.y < tableBottom);
  const headingBox = headings.find(({ text }) => text === heading)?.box;
  if (!headingBox || headings.length < MIN_HEADING_COUNT) return [];

  const top = getBottom(headingBox);
  // A cell may wrap, so only the next date shows where the second row starts.
  const [, secondDate] = findCandidates(page, DATE_FORMAT).filter(
    ({ box }) => getCenterY(box) > top,
  );
  const bottom = Math.min(
    tableBottom,
    secondDate?.box.y ?? Infinity,
    top + MAX_CELL_LINE_COUNT * getRowPitch(page),
  );
  const getColumnOffset = (cell: Rect, column: Rect): number =>
    Math.abs(getCenterX(cell) - getCenterX(column));
  return findCandidates(page, format).filter(
    ({ box }) =>
      getCenterY(box) > top &&
      getCenterY(box) < bottom &&
      headings.every(
        (other) => getColumnOffset(box, headingBox) <= getColumnOffset(box, other.box),
      ),
  );
}

function locateTravelerCell(heading: string, format: ValueFormat<string>): Locator<string> {
  return (page) => {
    const cell = joinLines(findTravelerCell(page, heading, format));
    return cell ? [cell] : [];
  };
}

/** Ignores the remark, whose free text may mention a trip that the invoice is not for. */
function locateFlagAboveTotal(pattern: RegExp): Locator<boolean> {
  return (page) =>
    locateFlag(pattern)(page).filter(
      ({ box }) => box.y < (findTotalRow(page)?.anchor.y ?? Infinity),
    );
}

export const PASSENGER_FLAG_LOCATORS: FieldLocators = {
  isPassengerTransport: [locateFlagAboveTotal(ITEM_FLAG_PATTERNS.isPassengerTransport)],
  isInternational: [locateFlagAboveTotal(ITEM_FLAG_PATTERNS.isInternational)],
  isRefundFee: [locateFlagAboveTotal(ITEM_FLAG_PATTERNS.isRefundFee)],
};

export const TRAVELER_LOCATORS: FieldLocators = {
  passengerName: [locateTravelerCell('出行人', CELL_TEXT_FORMAT)],
  travelDate: [locateTravelerCell('出行日期', DATE_FORMAT)],
  origin: [locateTravelerCell('出发地', CELL_TEXT_FORMAT)],
  destination: [locateTravelerCell('到达地', CELL_TEXT_FORMAT)],
};
