import { findHeader, findTotalRow } from './form-sections';
import {
  findCandidates,
  getBottom,
  memoizeByPage,
  type CrossCheck,
  type Finding,
  type Locator,
  type TextPage,
  type ValueFormat,
} from '../../extraction/toolkit';

/** Every VAT rate and levy rate in use since 2012. */
const TAX_RATES = [
  0, 0.005, 0.01, 0.015, 0.02, 0.03, 0.04, 0.05, 0.06, 0.09, 0.1, 0.11, 0.13, 0.16, 0.17,
];

// Tax is rounded for each line item, so the total may differ from net amount × rate.
const ROUNDING_TOLERANCE_FEN = 6;
const CONFIRMED_ODDS_FACTOR = 20;
const MISMATCH_ODDS_FACTOR = 0.001;

const TAX_RATE_FORMAT: ValueFormat<number> = {
  // The amount in the previous column may touch the rate, as in "100.0013%".
  pattern: /(?<=^|[^\d.]|\.\d\d)(\d\d?(?:\.\d\d?)?) ?%|(?<![^\s\d])(?:免税|不征税)(?![^\s\d*])/,
  parse: ({ groups: [percentage = '0'] }) =>
    TAX_RATES.find((rate) => Math.abs(rate * 100 - Number(percentage)) < 1e-6) ?? null,
};

/** The rates in the right half of the item table. Item names on the left may contain percentages. */
const findPrintedRates = memoizeByPage((page) => {
  const header = findHeader(page);
  const row = findTotalRow(page);
  const columnLeft = row?.figuresLabel?.x ?? page.width / 2;
  return findCandidates(page, TAX_RATE_FORMAT).filter(
    ({ value, box }) =>
      value !== null &&
      box.x > columnLeft &&
      box.y > (header ? getBottom(header) : 0) &&
      box.y < (row?.anchor.y ?? Infinity),
  );
});

function hasMixedRates(pages: readonly TextPage[]): boolean {
  return new Set(pages.flatMap(findPrintedRates).map(({ value }) => value)).size > 1;
}

export const locateTaxRate: Locator<number> = (page) =>
  hasMixedRates([page]) ? [] : findPrintedRates(page).slice(0, 2);

function createConfirmedValue(field: string, value: number, confidence: number): Finding[] {
  return [
    { field, value, confidence },
    { field, value, oddsFactor: CONFIRMED_ODDS_FACTOR },
  ];
}

/** Compares the rate with tax ÷ net amount, which also gives it when the item table is unread. */
export const checkTaxRate: CrossCheck = ({ pages, getEstimates }) => {
  const printedRates = getEstimates('taxRate');
  if (hasMixedRates(pages)) {
    return printedRates.map(({ value }) => ({ field: 'taxRate', value, oddsFactor: 0 }));
  }
  const [net] = getEstimates('amountExclTax');
  const [total] = getEstimates('totalAmount');
  if (!net || !total) return [];

  const matchingRates = TAX_RATES.filter(
    (rate) => Math.abs(net.value * (1 + rate) - total.value) <= ROUNDING_TOLERANCE_FEN,
  );
  const mismatches = printedRates
    .filter(({ value }) => !matchingRates.includes(value))
    .map(({ value }) => ({ field: 'taxRate', value, oddsFactor: MISMATCH_ODDS_FACTOR }));
  const [rate, ...otherRates] = matchingRates;
  if (rate === undefined || otherRates.length > 0) return mismatches;
  return [
    ...mismatches,
    ...createConfirmedValue('taxRate', rate, net.confidence * total.confidence),
  ];
};

/** An exempt invoice prints its tax as "***" or not at all, and its total equals its net amount. */
export const checkExemptTax: CrossCheck = ({ getEstimates }) => {
  const [net] = getEstimates('amountExclTax');
  const [total] = getEstimates('totalAmount');
  if (!net || net.value !== total?.value || getEstimates('taxAmount').length > 0) return [];
  return [
    ...createConfirmedValue('taxAmount', 0, net.confidence * total.confidence),
    { field: 'amountExclTax', ...total },
  ];
};
