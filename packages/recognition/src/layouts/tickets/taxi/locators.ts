import { FARE_FORMAT, METER_AMOUNT_FORMAT } from './meter-amount';
import { TICKET_DATE_FORMAT } from '../dot-matrix/date';
import { DATE_LABEL, findWaitingTimeBox, predictCell, type MeterCell } from './meter-grid';
import {
  createSearchLine,
  createSearchRegion,
  findCandidates,
  hasLabel,
  memoizeByPage,
  type Candidate,
  type Locator,
  type TextPage,
  type ValueFormat,
} from '../../../extraction/toolkit';
import { discountUnfiltered } from '../dot-matrix/retries';
import { findCodeBox } from '../local-identifiers';
import { findNearestRow, getRowOffset, isWithinRows, overlapsHorizontally } from '../positions';

import type { Rect } from '@shipiao/documents';

const FARE_LABEL = /(?<![收总计付])[金全]额|车费(?!发)|[车租]资|租[金费]|运费/;
const TOTAL_LABEL = /实[收付]|应[收付]|收金额|(?<!金额)合计|总(?:金?额|计|价)/;
/** Every form with a booking fee row has a total row, whose label is usually under the stamp. */
const BOOKING_FEE_LABEL = /预约|叫车|Callser/;

const TARIFF_LABELS = [/起[租步]/, /单价/];

/** From the fare's cell. A meter may skip a row, but a lower amount may be the total or a balance. */
const EXPECTED_FARE_ROWS: [number, number] = [-1.5, 1];
const DATE_ASPECT_RATIO = 8.5;
const AMOUNT_ASPECT_RATIO = 4.4;
/** In cell heights. */
const MAX_CELL_OFFSET = 0.6;
const CALIBRATED_SEARCH_MARGIN = 0.7;
const UNCALIBRATED_SEARCH_MARGIN = 2;

const WEIGHTS = { certain: 1, likely: 0.99, obscured: 0.88, possible: 0.7, unlikely: 0.4 };

function findMeterValues<Value>(page: TextPage, format: ValueFormat<Value>): Candidate<Value>[] {
  const codeBox = findCodeBox(page);
  return findCandidates(page, format)
    .filter(({ box }) => !codeBox || getRowOffset(box, codeBox) > 1)
    .map(discountUnfiltered);
}

const findFares = memoizeByPage((page) =>
  findMeterValues(page, FARE_FORMAT).filter(({ value }) => value !== null),
);

function findInCell<Value>(
  candidates: Candidate<Value>[],
  cell: Rect,
): Candidate<Value> | undefined {
  const inCell = candidates.filter(
    ({ box }) =>
      overlapsHorizontally(box, cell) &&
      isWithinRows(box, cell, [-MAX_CELL_OFFSET, MAX_CELL_OFFSET]),
  );
  return findNearestRow(inCell, cell);
}

/** A value that the first pass missed is faint or under a stamp, so it is never certain. */
function createCellSearch<Value>(
  page: TextPage,
  { box, isCalibrated }: MeterCell,
  format: ValueFormat<Value>,
): Candidate<Value>[] {
  const margin =
    (isCalibrated ? CALIBRATED_SEARCH_MARGIN : UNCALIBRATED_SEARCH_MARGIN) * box.height;
  const region = {
    ...box,
    y: box.y - margin,
    width: box.width + margin,
    height: box.height + 2 * margin,
  };
  const weight = isCalibrated ? WEIGHTS.obscured : WEIGHTS.possible;
  const searches = [createSearchLine(page, box, format), createSearchRegion(page, region, format)];
  return searches.map((search) => ({ ...search, weight }));
}

/** The last resort if not even a label was recognized: everything under the code. */
function createColumnSearch<Value>(page: TextPage, format: ValueFormat<Value>): Candidate<Value>[] {
  const codeBox = findCodeBox(page);
  if (!codeBox) return [];
  const { x, y, width, height } = codeBox;
  const region = { x, y: y + 4 * height, width: width + 2 * height, height: 24 * height };
  return [{ ...createSearchRegion(page, region, format), weight: WEIGHTS.possible }];
}

/** Without its label, the fare is expected in one of the two rows under the waiting time. */
function createFareSearch(page: TextPage): Candidate<number>[] {
  const box = findWaitingTimeBox(page);
  if (!box) return [];
  const cell = {
    ...box,
    x: box.x - box.height / 2,
    y: box.y + box.height,
    width: box.width + box.height,
  };
  return createCellSearch(page, { box: cell, isCalibrated: false }, FARE_FORMAT);
}

/** A receipt has one date, so its shape identifies it wherever it is printed. */
export function locateDate(page: TextPage): Candidate<string>[] {
  const candidates = findMeterValues(page, TICKET_DATE_FORMAT);
  const dates = candidates.filter(({ value }) => value !== null);
  const cell = predictCell(page, DATE_LABEL, DATE_ASPECT_RATIO);
  if (!cell)
    return dates.length > 0
      ? dates
      : [...candidates, ...createColumnSearch(page, TICKET_DATE_FORMAT)];

  const inCell = findInCell(dates, cell.box) ?? findInCell(candidates, cell.box);
  if (inCell) return [inCell];
  return [
    ...createCellSearch(page, cell, TICKET_DATE_FORMAT),
    ...dates.map((date) => ({ ...date, weight: WEIGHTS.possible })),
  ];
}

/** Ignores the labels: the fare is the first amount after the waiting time. */
function findFareByOrder(page: TextPage): Candidate<number> | undefined {
  const waitingBox = findWaitingTimeBox(page);
  return findFares(page).find(
    ({ box }) =>
      waitingBox &&
      overlapsHorizontally(box, waitingBox) &&
      isWithinRows(box, waitingBox, [0.5, 5]),
  );
}

export function hasTotalRow(page: TextPage): boolean {
  return hasLabel(page, TOTAL_LABEL) || hasLabel(page, BOOKING_FEE_LABEL);
}

/** Ignores position: meters print a currency sign before the fare, but not before a unit price. */
function findFareByShape(page: TextPage): Candidate<number> | undefined {
  const [signedFare, ...others] = findFares(page).filter(({ text }) => text.startsWith('¥'));
  if (signedFare) {
    const isOnlyCharge = others.length === 0 && !hasTotalRow(page);
    return { ...signedFare, weight: isOnlyCharge ? WEIGHTS.likely : WEIGHTS.possible };
  }
  const tariffCells = TARIFF_LABELS.flatMap(
    (label) => predictCell(page, label, AMOUNT_ASPECT_RATIO) ?? [],
  );
  const fare = findFares(page).find(
    (amount) =>
      !tariffCells.some(({ box }) => findInCell([amount], box)) && amount.text.endsWith('元'),
  );
  return fare && { ...fare, weight: WEIGHTS.possible };
}

/** The fare is certain if its label and the order of the values point to the same text. */
const locateMeteredFare = memoizeByPage((page): Candidate<number>[] => {
  const cell = predictCell(page, FARE_LABEL, AMOUNT_ASPECT_RATIO);
  const byLabel = cell && findInCell(findFares(page), cell.box);
  const byOrder = findFareByOrder(page);
  if (byLabel && byOrder && byLabel !== byOrder) {
    return [
      { ...byLabel, weight: WEIGHTS.possible },
      { ...byOrder, weight: WEIGHTS.unlikely },
    ];
  }
  if (byOrder && (!cell || isWithinRows(byOrder.box, cell.box, EXPECTED_FARE_ROWS)))
    return [byOrder];
  if (byLabel)
    return [{ ...byLabel, weight: cell.isCalibrated ? WEIGHTS.likely : WEIGHTS.possible }];

  const guess = findFareByShape(page) ?? (byOrder && { ...byOrder, weight: WEIGHTS.unlikely });
  const searches = cell ? createCellSearch(page, cell, FARE_FORMAT) : createFareSearch(page);
  return guess ? [guess, ...searches] : searches;
});

/** Without a total row the metered fare is the total, and is located only as that. */
export function locateFare(page: TextPage): Candidate<number>[] {
  return hasTotalRow(page) ? locateMeteredFare(page) : [];
}

export function locateTotal(page: TextPage): Candidate<number>[] {
  if (!hasTotalRow(page)) return locateMeteredFare(page);

  const cell = predictCell(page, TOTAL_LABEL, AMOUNT_ASPECT_RATIO);
  const byLabel = cell && findInCell(findFares(page), cell.box);
  if (byLabel) return [byLabel];

  const fareBox = locateMeteredFare(page)[0]?.box;
  const byOrder = findFares(page).find(
    ({ box }) => fareBox && isWithinRows(box, fareBox, [0.5, 5]),
  );
  if (byOrder) return [{ ...byOrder, weight: WEIGHTS.possible }];
  return cell ? createCellSearch(page, cell, FARE_FORMAT) : [];
}

export function locateSurcharge(label: RegExp): Locator<number> {
  return (page) => {
    const cell = predictCell(page, label, AMOUNT_ASPECT_RATIO / 2);
    const fareBox = locateMeteredFare(page)[0]?.box;
    const amounts = findCandidates(page, METER_AMOUNT_FORMAT).filter(
      ({ box }) => !fareBox || Math.abs(getRowOffset(box, fareBox)) > 0.3,
    );
    const surcharge = cell && findInCell(amounts, cell.box);
    return surcharge ? [surcharge] : [];
  };
}
