import { FARE_FORMAT, METER_AMOUNT_FORMAT } from './meter-amount';
import { METER_DATE_FORMAT } from './meter-date';
import { DATE_LABEL, findWaitingTimeBox, predictCell, type MeterCell } from './meter-grid';
import {
  createSearchRegion,
  findCandidates,
  hasLabel,
  memoizeByPage,
  type Candidate,
  type Locator,
  type TextPage,
  type ValueFormat,
} from '../../../extraction/toolkit';
import { findCodeBox } from '../local-identifiers';
import { findNearestRow, getRowOffset, isWithinRows, overlapsHorizontally } from '../positions';

import type { Rect } from '@shipiao/documents';

const FARE_LABEL = /(?<![收总计付])[金全]额|车费(?!发)|[车租]资|租[金费]|运费/;
const TOTAL_LABEL = /实[收付]|应[收付]|收金额|(?<!金额)合计|总(?:金?额|计|价)/;
/** Every form with a booking fee row has a total row, whose label is usually under the stamp. */
const BOOKING_FEE_LABEL = /预约|叫车|Callser/;

const DATE_ASPECT_RATIO = 7;
const AMOUNT_ASPECT_RATIO = 4.4;
/** In cell heights. */
const MAX_CELL_OFFSET = 0.55;

const WEIGHTS = { certain: 1, likely: 0.99, possible: 0.7, unlikely: 0.4 };

/**
 * The first recognition takes a slashed zero for an 8 or 9 with a high score. Discounting it forces
 * a second recognition with the dot-matrix filter, and lets that one win a disagreement.
 */
const UNFILTERED_CONFIDENCE_FACTOR = 0.88;

function findMeterValues<Value>(page: TextPage, format: ValueFormat<Value>): Candidate<Value>[] {
  const codeBox = findCodeBox(page);
  return findCandidates(page, format)
    .filter(({ box }) => !codeBox || getRowOffset(box, codeBox) > 1)
    .map((value) => ({ ...value, confidence: value.confidence * UNFILTERED_CONFIDENCE_FACTOR }));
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

function createCellSearch<Value>(
  page: TextPage,
  { box, isCalibrated }: MeterCell,
  format: ValueFormat<Value>,
): Candidate<Value> {
  const weight = isCalibrated ? WEIGHTS.likely : WEIGHTS.possible;
  return { ...createSearchRegion(page, box, format), weight };
}

/** A receipt has one date, so its shape identifies it wherever it is printed. */
export function locateDate(page: TextPage): Candidate<string>[] {
  const candidates = findMeterValues(page, METER_DATE_FORMAT);
  const dates = candidates.filter(({ value }) => value !== null);
  const cell = predictCell(page, DATE_LABEL, DATE_ASPECT_RATIO);
  if (!cell) return dates.length > 0 ? dates : candidates;

  const inCell = findInCell(dates, cell.box);
  if (inCell) return [inCell];
  return [
    createCellSearch(page, { ...cell, isCalibrated: true }, METER_DATE_FORMAT),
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

function guessFare(page: TextPage): Candidate<number>[] {
  return findFares(page)
    .filter(({ text }) => /[¥元]/.test(text))
    .sort((first, second) => (second.value ?? 0) - (first.value ?? 0))
    .slice(0, 1)
    .map((largest) => ({ ...largest, weight: WEIGHTS.unlikely }));
}

/** The fare is certain if its label and the order of the values point to the same text. */
const locateMeteredFare = memoizeByPage((page): Candidate<number>[] => {
  const byOrder = findFareByOrder(page);
  const cell = predictCell(page, FARE_LABEL, AMOUNT_ASPECT_RATIO);
  if (!cell) return byOrder ? [{ ...byOrder, weight: WEIGHTS.likely }] : guessFare(page);

  const search = createCellSearch(page, cell, FARE_FORMAT);
  const byLabel = findInCell(findFares(page), cell.box);
  if (!byLabel) return [search, ...(byOrder ? [{ ...byOrder, weight: WEIGHTS.possible }] : [])];
  if (!byOrder) return [{ ...byLabel, weight: search.weight }];
  if (byLabel === byOrder) return [byLabel];
  return [
    { ...byLabel, weight: WEIGHTS.possible },
    { ...byOrder, weight: WEIGHTS.unlikely },
  ];
});

export function hasTotalRow(page: TextPage): boolean {
  return hasLabel(page, TOTAL_LABEL) || hasLabel(page, BOOKING_FEE_LABEL);
}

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
  return cell ? [createCellSearch(page, cell, FARE_FORMAT)] : [];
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
