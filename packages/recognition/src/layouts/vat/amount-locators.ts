import { hasCurrencySign, VAT_AMOUNT_FORMAT } from './amount-format';
import { findHeader, findTotalRow } from './form-sections';
import { restoreMinusSign } from './red-invoice';
import {
  AMOUNT_IN_WORDS_FORMAT,
  createRect,
  createSearchRegion,
  findCandidates,
  findLabels,
  getCenterX,
  getCenterY,
  getRight,
  memoizeByPage,
  requireConfirmation,
  selectBest,
  type Candidate,
  type FieldLocators,
  type Locator,
  type TextPage,
} from '../../extraction/toolkit';

import type { Rect } from '@shipiao/documents';

// Distances are in line heights.
const SAME_ROW_OFFSET = 0.65;
const MAX_DRIFT = 1.1;
const MAX_SUBTOTAL_DISTANCE = 2.5;
const MAX_NET_OFFSET_FROM_LABEL = 2;
const FIGURES_REGION_WIDTH = 8;
const NET_REGION_MARGIN = 6;
const WORDS_REGION_WIDTH = 18;

const findAmounts = memoizeByPage((page) => findCandidates(page, VAT_AMOUNT_FORMAT));

function createRegionAfter(page: TextPage, label: Rect, width: number): Rect {
  const halfHeight = (MAX_DRIFT + 0.5) * page.lineHeight;
  return createRect({
    left: getRight(label),
    right: getRight(label) + width * page.lineHeight,
    top: getCenterY(label) - halfHeight,
    bottom: getCenterY(label) + halfHeight,
  });
}

/**
 * All values drift together, so the total is level with the amount in words, even when the net
 * amount has landed beside its label. The two labels give the slope of the row.
 */
function getExpectedTotalY(page: TextPage): number | null {
  const row = findTotalRow(page);
  if (!row) return null;
  const { words, wordsLabel, figuresLabel, anchor } = row;
  if (!words) return getCenterY(figuresLabel ?? anchor);
  if (!wordsLabel || !figuresLabel || figuresLabel.x < getRight(wordsLabel))
    return getCenterY(words.box);
  const getRunToFigures = (box: Rect): number => getCenterX(figuresLabel) - getCenterX(box);
  const slope = (getCenterY(figuresLabel) - getCenterY(wordsLabel)) / getRunToFigures(wordsLabel);
  return getCenterY(words.box) + slope * getRunToFigures(words.box);
}

const findTotal = memoizeByPage((page): Candidate<number> | undefined => {
  const row = findTotalRow(page);
  const expectedY = getExpectedTotalY(page);
  if (!row || expectedY === null) return undefined;

  const getOffset = (box: Rect): number => (getCenterY(box) - expectedY) / page.lineHeight;
  const nearby = findAmounts(page).filter(
    ({ box }) =>
      getCenterX(box) > (row.figuresLabel ?? row.anchor).x &&
      Math.abs(getOffset(box)) <= (row.words && !page.isExact ? SAME_ROW_OFFSET : MAX_DRIFT),
  );
  // Without the amount in words the drift is unknown, and the total is the lowest amount.
  return selectBest(nearby, (box) => (row.words ? Math.abs(getOffset(box)) : -getOffset(box)));
});

/** The total row may be on the next page, or cut off the photo. */
function getYBelowSubtotalLabel(page: TextPage): number | null {
  const [label] = findLabels(page, /^合计/);
  return label ? getCenterY(label.box) + MAX_DRIFT * page.lineHeight : null;
}

/** The amounts of the 合计 row, from left to right. A traveler table may separate it from the total. */
function findSubtotalRow(page: TextPage): Candidate<number>[] {
  const total = findTotal(page);
  // The earlier pages of a long invoice print an empty total row under the page's own subtotal.
  const row = findTotalRow(page);
  if (page.isExact && row && !row.words && !total) return [];
  const totalY = total
    ? getCenterY(total.box)
    : (getExpectedTotalY(page) ?? getYBelowSubtotalLabel(page));
  if (totalY === null) return [];

  const getDistance = (box: Rect): number => (totalY - getCenterY(box)) / page.lineHeight;
  const formTop = findHeader(page)?.y ?? 0;
  const amountsAbove = findAmounts(page).filter(
    ({ box }) => box.y > formTop && getDistance(box) > SAME_ROW_OFFSET,
  );
  const nearest =
    selectBest(
      amountsAbove.filter(({ text }) => hasCurrencySign(text)),
      getDistance,
    ) ??
    selectBest(
      amountsAbove.filter(({ box }) => getDistance(box) <= MAX_SUBTOTAL_DISTANCE),
      getDistance,
    );
  if (!nearest) return [];
  return amountsAbove
    .filter(({ box }) => Math.abs(getDistance(box) - getDistance(nearest.box)) <= SAME_ROW_OFFSET)
    .sort((first, second) => first.box.x - second.box.x);
}

const findSubtotals = memoizeByPage((page): Record<'net' | 'tax', Candidate<number>[]> => {
  const amounts = findSubtotalRow(page);
  if (amounts.length > 1) return { net: amounts.slice(-2, -1), tax: amounts.slice(-1) };

  // The net column is above the label 小写, and the tax column is further right.
  const figuresLabel = findTotalRow(page)?.figuresLabel;
  const total = findTotal(page);
  const labelLimit =
    figuresLabel && getRight(figuresLabel) + MAX_NET_OFFSET_FROM_LABEL * page.lineHeight;
  const taxColumnLeft = labelLimit ?? (total ? getCenterX(total.box) : Infinity);
  return {
    net: amounts.filter(({ box }) => box.x < taxColumnLeft),
    tax: amounts.filter(({ box }) => box.x >= taxColumnLeft),
  };
});

const locateTotalInFigures: Locator<number> = (page) => {
  const total = findTotal(page);
  if (total) return [total];
  const label = findTotalRow(page)?.figuresLabel;
  if (!label) return [];
  return [
    createSearchRegion(
      page,
      createRegionAfter(page, label, FIGURES_REGION_WIDTH),
      VAT_AMOUNT_FORMAT,
    ),
  ];
};

const locateTotalInWords: Locator<number> = (page) => {
  const { words, wordsLabel } = findTotalRow(page) ?? {};
  if (words && words.value !== null) return [words];
  const region = wordsLabel && createRegionAfter(page, wordsLabel, WORDS_REGION_WIDTH);
  const searchRegion = region && createSearchRegion(page, region, AMOUNT_IN_WORDS_FORMAT);
  return [words, searchRegion].filter((candidate) => candidate !== undefined);
};

const locateNetAmount: Locator<number> = (page) => {
  const { net } = findSubtotals(page);
  const total = findTotal(page)?.box;
  if (net.length > 0 || !total) return net;
  const region = createRect({
    left: total.x - NET_REGION_MARGIN * page.lineHeight,
    right: getRight(total),
    top: getCenterY(total) - MAX_SUBTOTAL_DISTANCE * page.lineHeight,
    bottom: total.y,
  });
  return [createSearchRegion(page, region, VAT_AMOUNT_FORMAT)];
};

/** Every amount on these forms can be checked against another, so none is trusted alone. */
export function createAmountLocators(...locators: Locator<number>[]): Locator<number>[] {
  return locators.map((locate) => requireConfirmation(restoreMinusSign(locate)));
}

export const AMOUNT_LOCATORS = {
  totalAmount: createAmountLocators(locateTotalInFigures, locateTotalInWords),
  amountExclTax: createAmountLocators(locateNetAmount),
  taxAmount: createAmountLocators((page) => findSubtotals(page).tax),
} satisfies FieldLocators;
