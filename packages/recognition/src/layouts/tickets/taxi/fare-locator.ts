import {
  createCellSearches,
  findInCell,
  findMeterValues,
  guessCellBelow,
  WEIGHTS,
} from './cell-search';
import { FARE_FORMAT, LOOSE_FARE_FORMAT } from './meter-amount';
import {
  DISTANCE_LABEL,
  findMeterLabels,
  findWaitingTimeBox,
  predictCell,
  WAITING_LABEL,
  type MeterCell,
} from './meter-grid';
import {
  getRight,
  hasLabel,
  memoizeByPage,
  type Candidate,
  type TextPage,
} from '../../../extraction/toolkit';
import { isWithinRows, overlapsHorizontally } from '../positions';

import type { Rect } from '@shipiao/documents';

/** Excludes notices such as 金额合计超百元无效. */
const FARE_LABEL =
  /(?<![收总计付])[金全]额(?!.{0,3}[超限])|(?<!叫)车费(?!发)|[车租]资|租[金费]|[运收]费|票价|^(?:Fare|Sum)/;
export const TOTAL_LABEL = /[实应][收付]|[收付]金额|(?<!金额)合计(?!超)|总(?:金?额|计|价)|^Total/;
/** The forms with these rows have a total row, whose own label is usually under the stamp. */
const SURCHARGE_ROWS = /预约|叫车|服务费|Callser|Fuelo|urcharge/;
/** Beijing's form has a total row too. */
const BEIJING_CODE = /(?<!\d)11100\d{7}(?!\d)/;
const UNIT_PRICE_LABEL = /单价/;
const OTHER_AMOUNT_LABELS = [/起[租步]/, UNIT_PRICE_LABEL, /原额/, /[余存]额/];
/** The labels of the rows above the fare on most forms, the nearest first. */
const PRECEDING_LABELS = [WAITING_LABEL, DISTANCE_LABEL, UNIT_PRICE_LABEL];

export const AMOUNT_ASPECT_RATIO = 4.4;
const MIN_FARE_ASPECT_RATIO = 3;
/** From the fare's cell. A meter may skip a row, but a lower amount may be the total or a balance. */
const EXPECTED_FARE_ROWS: [number, number] = [-1.5, 1];
const FOLLOWING_ROWS: [number, number] = [0.5, 5];

/** Without a currency sign, a stamp may hide the first digits, so a retry must see their position. */
function extendToLeadingDigits(fare: Candidate<number>): Candidate<number> {
  if (fare.text.startsWith('¥')) return fare;
  const { box } = fare;
  const width = Math.max(box.width + box.height / 2, MIN_FARE_ASPECT_RATIO * box.height);
  return { ...fare, box: { ...box, x: getRight(box) - width, width } };
}

/** Returns the amounts that are high enough for a fare or a total. */
export const findFares = memoizeByPage((page) =>
  findMeterValues(page, FARE_FORMAT)
    .filter(({ value }) => value !== null)
    .map(extendToLeadingDigits),
);

export function isInFollowingRows(box: Rect, anchor: Rect): boolean {
  return overlapsHorizontally(box, anchor) && isWithinRows(box, anchor, FOLLOWING_ROWS);
}

export function hasTotalRow(page: TextPage): boolean {
  return (
    hasLabel(page, BEIJING_CODE) ||
    [TOTAL_LABEL, SURCHARGE_ROWS].some((label) => findMeterLabels(page, label).length > 0)
  );
}

export function createAmountSearches(page: TextPage, cell: MeterCell): Candidate<number>[] {
  return createCellSearches(page, cell, FARE_FORMAT).map((search) =>
    cell.isCalibrated && !search.needsDetection ? { ...search, format: LOOSE_FARE_FORMAT } : search,
  );
}

function findFaresOutsideCells(page: TextPage, labels: RegExp[]): Candidate<number>[] {
  const cells = labels.flatMap((label) => predictCell(page, label, AMOUNT_ASPECT_RATIO) ?? []);
  return findFares(page).filter((fare) => !cells.some(({ box }) => findInCell([fare], box)));
}

/** Needs no fare label: meters print a currency sign before the fare, but not before a unit price. */
function findFareByShape(page: TextPage): Candidate<number> | undefined {
  const [signedFare, ...others] = findFares(page).filter(({ text }) => text.startsWith('¥'));
  if (signedFare) {
    const isOnlyCharge = others.length === 0 && !hasTotalRow(page);
    return { ...signedFare, weight: isOnlyCharge ? WEIGHTS.likely : WEIGHTS.possible };
  }
  const fareWithUnit = findFaresOutsideCells(page, OTHER_AMOUNT_LABELS).find(({ text }) =>
    text.endsWith('元'),
  );
  if (fareWithUnit) return { ...fareWithUnit, weight: WEIGHTS.possible };
  // A bare number further up is a time of day whose colon was recognized as a point.
  const bareFare = findFaresOutsideCells(page, [...OTHER_AMOUNT_LABELS, ...PRECEDING_LABELS]).at(
    -1,
  );
  return bareFare && { ...bareFare, weight: WEIGHTS.unlikely };
}

/** Places the fare under the nearest legible row, for a receipt whose stamp hides the fare's label. */
function guessFareCell(page: TextPage): MeterCell | undefined {
  const waitingBox = findWaitingTimeBox(page);
  if (waitingBox) return guessCellBelow(waitingBox, 1);
  const [cell] = PRECEDING_LABELS.flatMap((label, index) => {
    const precedingCell = predictCell(page, label, AMOUNT_ASPECT_RATIO);
    return precedingCell ? [guessCellBelow(precedingCell.box, index + 1)] : [];
  });
  return cell;
}

/** The fare is certain if its label points to the first amount after the waiting time. */
export function locateMeteredFare(page: TextPage): Candidate<number>[] {
  const cell = predictCell(page, FARE_LABEL, AMOUNT_ASPECT_RATIO);
  const waitingBox = findWaitingTimeBox(page);
  const byLabel = cell && findInCell(findFares(page), cell.box);
  const byOrder =
    waitingBox && findFares(page).find(({ box }) => isInFollowingRows(box, waitingBox));
  if (byLabel && byOrder && byLabel !== byOrder) {
    return [
      { ...byLabel, weight: WEIGHTS.possible },
      { ...byOrder, weight: WEIGHTS.unlikely },
    ];
  }
  if (byOrder && cell && isWithinRows(byOrder.box, cell.box, EXPECTED_FARE_ROWS)) return [byOrder];
  // If the fare's label is illegible, the label of a separate total may be too.
  if (byOrder && !cell) return [{ ...byOrder, weight: WEIGHTS.possible }];
  if (byLabel && cell.isCalibrated) return [{ ...byLabel, weight: WEIGHTS.likely }];

  // An amount too far below the label is a surcharge or the total, and the fare is illegible.
  const fallback = byLabel ?? byOrder;
  const guess =
    (byOrder ? undefined : findFareByShape(page)) ??
    (fallback && { ...fallback, weight: byLabel ? WEIGHTS.possible : WEIGHTS.unlikely });
  const searchCell = cell ?? guessFareCell(page);
  const searches = searchCell ? createAmountSearches(page, searchCell) : [];
  return guess ? [guess, ...searches] : searches;
}
