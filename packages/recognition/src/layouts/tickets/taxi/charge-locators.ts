import { findInCell, guessCellBelow, WEIGHTS } from './cell-search';
import {
  AMOUNT_ASPECT_RATIO,
  createAmountSearches,
  findFares,
  hasTotalRow,
  isInFollowingRows,
  locateMeteredFare,
  TOTAL_LABEL,
} from './fare-locator';
import { METER_AMOUNT_FORMAT } from './meter-amount';
import { predictCell } from './meter-grid';
import {
  findCandidates,
  memoizeByPage,
  type Candidate,
  type Locator,
  type TextPage,
} from '../../../extraction/toolkit';
import { isBelow, overlapsHorizontally } from '../positions';

const FUEL_LABEL = /燃[油料气]|油附加/;
/** The rows of a transit card follow the charges. */
const CARD_LABEL = /卡号|[原余存]额/;

const FARE_TO_TOTAL_ROW_COUNT = 3;
/** Rounding lowers a total by less than this, in fen. */
const MAX_ROUNDING = 100;
/** In fen. An unlabeled amount that exceeds the fare by more is a card balance. */
const MAX_SURCHARGE_SUM = 5000;
/** In fen. A higher amount beside the label is a misaligned fare or total. */
const MAX_FUEL_SURCHARGE = 1000;

interface Charges {
  /** Empty if the metered fare is the total. */
  fare: Candidate<number>[];
  total: Candidate<number>[];
}

function findUnlabeledTotal(
  page: TextPage,
  fare: Candidate<number>,
): Candidate<number> | undefined {
  const cardCell = predictCell(page, CARD_LABEL, AMOUNT_ASPECT_RATIO);
  return findFares(page).find(
    ({ box, value }) =>
      isInFollowingRows(box, fare.box) &&
      (!cardCell || isBelow(cardCell.box, box)) &&
      Number(value) > Number(fare.value) - MAX_ROUNDING &&
      Number(value) <= Number(fare.value) + MAX_SURCHARGE_SUM,
  );
}

/** Locates the total that some forms print under the fare. Returns nothing on the other forms. */
function locateSeparateTotal(page: TextPage, fare?: Candidate<number>): Candidate<number>[] {
  const cell = predictCell(page, TOTAL_LABEL, AMOUNT_ASPECT_RATIO);
  const byLabel = cell && findInCell(findFares(page), cell.box);
  if (byLabel && cell.isCalibrated) return [byLabel];

  const guess = byLabel ?? (fare && findUnlabeledTotal(page, fare));
  if (guess) return [{ ...guess, weight: WEIGHTS.possible }];
  const searchCell = cell ?? (fare && guessCellBelow(fare.box, FARE_TO_TOTAL_ROW_COUNT));
  return searchCell && hasTotalRow(page) ? createAmountSearches(page, searchCell) : [];
}

export const locateCharges = memoizeByPage((page): Charges => {
  const fare = locateMeteredFare(page);
  const total = locateSeparateTotal(page, fare[0]);
  const totalBox = total[0]?.box;
  return totalBox
    ? { fare: fare.filter(({ box }) => isBelow(totalBox, box)), total }
    : { fare: [], total: fare };
});

/** Locates one of the amounts between the fare and a separate total, whatever its label. */
export function locateSurcharge(index: number): Locator<number> {
  return (page) => {
    const {
      fare: [fare],
      total: [total],
    } = locateCharges(page);
    if (!fare || !total) return [];
    return findCandidates(page, METER_AMOUNT_FORMAT)
      .filter(
        ({ box }) =>
          overlapsHorizontally(box, fare.box) && isBelow(box, fare.box) && isBelow(total.box, box),
      )
      .slice(index, index + 1);
  };
}

export function locateFuelSurcharge(page: TextPage): Candidate<number>[] {
  // Half a cell, because two surcharges may share a row.
  const cell = predictCell(page, FUEL_LABEL, AMOUNT_ASPECT_RATIO / 2);
  const [fare] = locateMeteredFare(page);
  const amounts = findCandidates(page, METER_AMOUNT_FORMAT).filter(
    ({ box, value }) => Number(value) <= MAX_FUEL_SURCHARGE && (!fare || isBelow(box, fare.box)),
  );
  const surcharge = cell && findInCell(amounts, cell.box);
  return surcharge ? [surcharge] : [];
}
