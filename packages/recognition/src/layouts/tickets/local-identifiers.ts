// The code and number of a locally printed invoice: taxi, bus, toll, fixed-amount and the like.
import { CODE_FORMAT, NUMBER_FORMAT, trimLeadingDigits } from './identifier-formats';
import { createAdjacentSearches, createLabelSearches } from './identifier-searches';
import { getCenterDistance, getRowOffset, isWithinRows, overlapsHorizontally } from './positions';
import {
  checkPlausibility,
  createSearchRegion,
  findCandidates,
  findLabels,
  getRight,
  memoizeByPage,
  type Candidate,
  type CrossCheck,
  type FieldLocators,
  type Locator,
  type TextPage,
  type ValueFormat,
} from '../../extraction/toolkit';

import type { RegionOptions } from '../../page-content';
import type { Rect } from '@shipiao/documents';

/** Tax authority, province, city and print year. A few cities put a letter in the batch number. */
const CODE_STRUCTURE = /^[012](?:1[1-5]|2[1-3]|3[1-7]|4[1-6]|5[0-4]|6[1-5])\d\d[0-3]\d\w{5}$/;
const MAX_STOCK_AGE_YEARS = 5;
const MAX_ROWS_UNDER_CODE = 2.8;

const CODE_LABEL = /[发票]代码|发.代码|发票代|(?<!\p{Script=Han})代码/u;
const NUMBER_LABEL = /[发票]号码|发.号码|发票号|(?<!\p{Script=Han})号码|^N[oO]/u;
/** The labels of other values that may have 8 or 12 digits. */
const DECOY_LABEL = /电话|Tel|[证税工编账]号|注册号|识别[号码]|查询码|校验码|密码|单位/;

const WEIGHTS = { certain: 1, likely: 0.99, possible: 0.9, guessed: 0.7, unlikely: 0.2 };

function isBesideLabel(page: TextPage, box: Rect, label: RegExp): boolean {
  return findLabels(page, label).some(({ box: labelBox }) => {
    const gap = (box.x - getRight(labelBox)) / box.height;
    return gap > -1 && gap < 5 && isWithinRows(labelBox, box, [-0.6, 0.6]);
  });
}

function isLabeled(page: TextPage, box: Rect, label: RegExp): boolean {
  const isBelow = (labelBox: Rect): boolean =>
    overlapsHorizontally(labelBox, box) && isWithinRows(box, labelBox, [0.5, 1.7]);
  return (
    isBesideLabel(page, box, label) || findLabels(page, label).some((match) => isBelow(match.box))
  );
}

/** Nearly every form prints the number directly under the code. */
function isStacked(codeBox: Rect, numberBox: Rect): boolean {
  return overlapsHorizontally(codeBox, numberBox) && isWithinRows(numberBox, codeBox, [0.4, 1.7]);
}

/** Returns the candidates with their weights, the best first. A near miss ranks below its equals. */
function rankCandidates(
  candidates: Candidate<string>[],
  getWeight: (candidate: Candidate<string>) => number,
): Candidate<string>[] {
  const getRank = ({ value, weight }: Candidate<string>): number => weight * (value ? 1 : 0.9);
  return candidates
    .map((candidate) => ({ ...candidate, weight: getWeight(candidate) }))
    .filter(({ weight }) => weight > WEIGHTS.unlikely)
    .sort((first, second) => getRank(second) - getRank(first));
}

/** Keeps the best candidate and its reprints. A stub may also show the next invoice's number. */
function selectWithReprints(
  best: Candidate<string> | undefined,
  candidates: Candidate<string>[],
): Candidate<string>[] {
  if (!best) return [];
  if (best.value === null)
    return best.weight > WEIGHTS.guessed ? [best, ...trimLeadingDigits(best)] : [best];
  return [best, ...candidates.filter(({ value, box }) => value === best.value && box !== best.box)];
}

const locateCode = memoizeByPage((page): Candidate<string>[] => {
  const numbers = findCandidates(page, NUMBER_FORMAT);
  const codes = findCandidates(page, CODE_FORMAT);
  const [best] = rankCandidates(codes, ({ value, box }) => {
    const hasStructure = value !== null && CODE_STRUCTURE.test(value);
    const hasNumber = numbers.some((number) => isStacked(box, number.box));
    if (isLabeled(page, box, CODE_LABEL)) return hasStructure ? WEIGHTS.certain : WEIGHTS.likely;
    if (isBesideLabel(page, box, DECOY_LABEL)) return WEIGHTS.unlikely;
    if (hasNumber) return hasStructure ? WEIGHTS.certain : WEIGHTS.possible;
    return hasStructure ? WEIGHTS.likely : WEIGHTS.unlikely;
  });
  const numberBox = numbers.find(({ value }) => value !== null)?.box;
  return [
    ...selectWithReprints(best, codes),
    ...createLabelSearches(page, CODE_LABEL, CODE_FORMAT),
    ...(numberBox ? createAdjacentSearches(page, numberBox, -1, CODE_FORMAT) : []),
  ];
});

/** Returns the box of the printed code, which heads the invoice. */
export function findCodeBox(page: TextPage): Rect | undefined {
  return locateCode(page).find(({ text }) => text !== '')?.box;
}

/** The last resort for a value whose label is illegible too: the rows under the code. */
export function locateInBody<Value>(format: ValueFormat<Value>): Locator<Value> {
  return (page) => {
    const codeBox = findCodeBox(page);
    if (!codeBox) return [];
    const { x, y, height } = codeBox;
    const region = { x: x - 25 * height, y: y + height, width: 50 * height, height: 18 * height };
    return [createSearchRegion(page, region, format)];
  };
}

export function hasLocalCode(page: TextPage): boolean {
  return locateCode(page).some(
    ({ value }) => value?.[0] !== '0' && CODE_STRUCTURE.test(value ?? ''),
  );
}

const locateNumber = memoizeByPage((page): Candidate<string>[] => {
  const codeBox = findCodeBox(page);
  const getDistance = ({ box }: Candidate<string>): number =>
    codeBox ? getCenterDistance(box, codeBox) : 0;
  const numbers = findCandidates(page, NUMBER_FORMAT).sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
  const [best] = rankCandidates(numbers, ({ box }) => {
    if (isBesideLabel(page, box, NUMBER_LABEL)) return WEIGHTS.certain;
    if (isBesideLabel(page, box, DECOY_LABEL)) return WEIGHTS.unlikely;
    const isUnderCode = codeBox !== undefined && isStacked(codeBox, box);
    if (isUnderCode || isLabeled(page, box, NUMBER_LABEL)) return WEIGHTS.certain;
    // Phone and license numbers, which may be off their labels, come after the invoice number.
    const isInHeader = codeBox && getRowOffset(box, codeBox) < MAX_ROWS_UNDER_CODE;
    return isInHeader ? WEIGHTS.guessed : WEIGHTS.unlikely;
  });
  return [
    ...selectWithReprints(best, numbers),
    ...(codeBox
      ? createAdjacentSearches(page, codeBox, 1, NUMBER_FORMAT)
      : createLabelSearches(page, NUMBER_LABEL, NUMBER_FORMAT)),
  ];
});

export function hasLocalCodeAndNumber(page: TextPage): boolean {
  return (
    hasLocalCode(page) &&
    locateNumber(page).some(({ value, weight }) => value !== null && weight === WEIGHTS.certain)
  );
}

function isDateWithinStockAge(code: string, isoDate: string): boolean {
  const stockAge = Number(isoDate.slice(2, 4)) - Number(code.slice(5, 7));
  return stockAge >= 0 && stockAge <= MAX_STOCK_AGE_YEARS;
}

export const LOCAL_IDENTIFIER_FIELDS: FieldLocators = {
  invoiceCode: [locateCode],
  invoiceNumber: [locateNumber],
};

export const LOCAL_IDENTIFIER_CHECKS: CrossCheck[] = [
  checkPlausibility('invoiceCode', (code) => CODE_STRUCTURE.test(code)),
  checkPlausibility('issueDate', (date, { getEstimates }) => {
    const codes = getEstimates('invoiceCode').filter(({ value }) => CODE_STRUCTURE.test(value));
    return codes.length === 0 || codes.some(({ value }) => isDateWithinStockAge(value, date));
  }),
];

/** For letterpress digits, which are often pale red and therefore darkest in the green channel. */
export const RED_PRINT_RETRIES: readonly RegionOptions[] = [
  { channel: 'green', normalizeContrast: true },
  { channel: 'green', strokeFilter: 'dotMatrix', widthScale: 0.85 },
  { normalizeContrast: true, widthScale: 1.3 },
  // For black digits under a stamp.
  { channel: 'red', normalizeContrast: true },
];

export const LOCAL_IDENTIFIER_RETRIES = {
  invoiceCode: RED_PRINT_RETRIES,
  invoiceNumber: RED_PRINT_RETRIES,
};
