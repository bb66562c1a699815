import { findTotalRow } from './form-sections';
import { ITEM_FLAG_PATTERNS } from './item-patterns';
import {
  DATE_FORMAT,
  findCandidates,
  findLabels,
  getBottom,
  getCenterX,
  getCenterY,
  locateFlag,
  NAME_FORMAT,
  selectBest,
  type FieldLocators,
  type Locator,
  type ValueFormat,
} from '../../extraction/toolkit';

import type { Rect } from '@shipiao/documents';

const TRAVELER_HEADINGS = /出行人|有效身份证件号|出行日期|出发地|到达地|等级|交通工具类型/;
const MIN_HEADING_COUNT = 3;
/** In line heights. */
const MAX_FIRST_ROW_DISTANCE = 2;

/** Text that may touch the masked ID number or the date in the neighboring column. */
const CELL_TEXT_FORMAT: ValueFormat<string> = {
  ...NAME_FORMAT,
  pattern:
    /(?<![\p{L}*])(?![年月日X]\P{L})\p{L}(?:[\p{L}·/() -]|\d{1,4}(?=\p{Script=Han}))*[\p{L})]/u,
};

/** Locates the cell under `heading` in the first row of the traveler table. */
function locateTravelerCell(heading: string, format: ValueFormat<string>): Locator<string> {
  return (page) => {
    const tableBottom = findTotalRow(page)?.anchor.y ?? Infinity;
    const headings = findLabels(page, TRAVELER_HEADINGS).filter(({ box }) => box.y < tableBottom);
    const headingBox = headings.find(({ text }) => text === heading)?.box;
    if (!headingBox || headings.length < MIN_HEADING_COUNT) return [];

    const top = getBottom(headingBox);
    const bottom = Math.min(tableBottom, top + MAX_FIRST_ROW_DISTANCE * page.lineHeight);
    const getColumnOffset = (cell: Rect, column: Rect): number =>
      Math.abs(getCenterX(cell) - getCenterX(column));
    const cells = findCandidates(page, format).filter(
      ({ box }) =>
        getCenterY(box) > top &&
        getCenterY(box) < bottom &&
        headings.every(
          (other) => getColumnOffset(box, headingBox) <= getColumnOffset(box, other.box),
        ),
    );
    const cell = selectBest(cells, getCenterY);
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
