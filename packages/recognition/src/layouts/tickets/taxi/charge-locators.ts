import { createCellSearches, findInCell, findMeterValues, WEIGHTS } from './cell-search';
import { FARE_FORMAT, METER_AMOUNT_FORMAT } from './meter-amount';
import { findMeterLabels, findWaitingTimeBox, predictCell, type MeterCell } from './meter-grid';
import {
  findCandidates,
  memoizeByPage,
  type Candidate,
  type Locator,
  type TextPage,
} from '../../../extraction/toolkit';
import { isWithinRows, overlapsHorizontally } from '../positions';

import type { Rect } from '@shipiao/documents';

/** Excludes notices such as 金额合计超百元无效. */
const FARE_LABEL = /(?<![收总计付])[金全]额(?!.{0,3}[超限])|车费(?!发)|[车租]资|租[金费]|运费/;
const TOTAL_LABEL = /实[收付]|应[收付]|收金额|(?<!金额)合计(?!超)|总(?:金?额|计|价)/;
/** The forms with these rows have a total row, whose own label is usually under the stamp. */
const SURCHARGE_ROWS = /预约|叫车|服务费|Callser|Fuelo|urcharge/;
const TARIFF_LABELS = [/起[租步]/, /单价/];
const CARD_BALANCE_LABELS = [/原额/, /[余存]额/];

const AMOUNT_ASPECT_RATIO = 4.4;
/** From the fare's cell. A meter may skip a row, but a lower amount may be the total or a balance. */
const EXPECTED_FARE_ROWS: [number, number] = [-1.5, 1];
const FOLLOWING_ROWS: [number, number] = [0.5, 5];
const SAME_ROW: [number, number] = [-0.3, 0.3];
const FARE_TO_TOTAL_ROW_COUNT = 3;
/** Rounding lowers a total by less than this, in fen. */
const MAX_ROUNDING = 100;
/** In fen. A higher amount beside a surcharge label is a misaligned fare or total. */
const MAX_SURCHARGE = 1000;

const findFares = memoizeByPage((page) =>
  findMeterValues(page, FARE_FORMAT).filter(({ value }) => value !== null),
);

function findFaresOutsideCells(page: TextPage, labels: RegExp[]): Candidate<number>[] {
  const cells = labels.flatMap((label) => predictCell(page, label, AMOUNT_ASPECT_RATIO) ?? []);
  return findFares(page).filter((fare) => !cells.some(({ box }) => findInCell([fare], box)));
}

function isInFollowingRows(box: Rect, anchor: Rect): boolean {
  return overlapsHorizontally(box, anchor) && isWithinRows(box, anchor, FOLLOWING_ROWS);
}

function guessCellBelow({ x, y, width, height }: Rect, rowCount: number): MeterCell {
  const box = { x: x - height, y: y + rowCount * height, width: width + 1.3 * height, height };
  return { box, isCalibrated: false };
}

function hasTotalLabel(page: TextPage): boolean {
  return [TOTAL_LABEL, SURCHARGE_ROWS].some((label) => findMeterLabels(page, label).length > 0);
}

/** Ignores position: meters print a currency sign before the fare, but not before a unit price. */
function findFareByShape(page: TextPage): Candidate<number> | undefined {
  const [signedFare, ...others] = findFares(page).filter(({ text }) => text.startsWith('¥'));
  if (signedFare) {
    const isOnlyCharge = others.length === 0 && !hasTotalLabel(page);
    return { ...signedFare, weight: isOnlyCharge ? WEIGHTS.likely : WEIGHTS.possible };
  }
  const fare = findFaresOutsideCells(page, TARIFF_LABELS).find(({ text }) => text.endsWith('元'));
  return fare && { ...fare, weight: WEIGHTS.possible };
}

/** The fare is certain if its label points to the first amount after the waiting time. */
const locateMeteredFare = memoizeByPage((page): Candidate<number>[] => {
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
  const searchCell = cell ?? (waitingBox && guessCellBelow(waitingBox, 1));
  const searches = searchCell ? createCellSearches(page, searchCell, FARE_FORMAT) : [];
  return guess ? [guess, ...searches] : searches;
});

/** Locates the total that some forms print under the fare. Returns nothing on the other forms. */
const locateSeparateTotal = memoizeByPage((page): Candidate<number>[] => {
  const [fare] = locateMeteredFare(page);
  const cell = predictCell(page, TOTAL_LABEL, AMOUNT_ASPECT_RATIO);
  const byLabel = cell && findInCell(findFares(page), cell.box);
  if (byLabel) return byLabel.box === fare?.box ? [] : [byLabel];

  const byOrder = findFaresOutsideCells(page, CARD_BALANCE_LABELS).find(
    ({ box, value }) =>
      fare && isInFollowingRows(box, fare.box) && Number(value) > Number(fare.value) - MAX_ROUNDING,
  );
  if (byOrder) return [{ ...byOrder, weight: WEIGHTS.possible }];
  if (!hasTotalLabel(page)) return [];
  const searchCell = cell ?? (fare && guessCellBelow(fare.box, FARE_TO_TOTAL_ROW_COUNT));
  return searchCell ? createCellSearches(page, searchCell, FARE_FORMAT) : [];
});

/** Without a separate total the metered fare is the total, and is located only as that. */
export function locateFare(page: TextPage): Candidate<number>[] {
  return locateSeparateTotal(page).length > 0 ? locateMeteredFare(page) : [];
}

export function locateTotal(page: TextPage): Candidate<number>[] {
  const candidates = locateSeparateTotal(page);
  return candidates.length > 0 ? candidates : locateMeteredFare(page);
}

export function locateSurcharge(label: RegExp): Locator<number> {
  return (page) => {
    // Half a cell, because two surcharges may share a row.
    const cell = predictCell(page, label, AMOUNT_ASPECT_RATIO / 2);
    const [fare] = locateMeteredFare(page);
    const amounts = findCandidates(page, METER_AMOUNT_FORMAT).filter(
      ({ box, value }) =>
        Number(value) <= MAX_SURCHARGE && !(fare && isWithinRows(box, fare.box, SAME_ROW)),
    );
    const surcharge = cell && findInCell(amounts, cell.box);
    return surcharge ? [surcharge] : [];
  };
}

/** Locates a fee that is not an invoice field, and so matters only as a part of a separate total. */
export function locateFee(label: RegExp): Locator<number> {
  return (page) => (locateSeparateTotal(page).length > 0 ? locateSurcharge(label)(page) : []);
}
