import { isDigitalInvoiceNumber } from '@shipiao/domain';

import {
  findHeader,
  isInHeader,
  ISSUE_DATE_LABEL,
  PREPRINTED_NUMBER_PATTERN,
} from './form-sections';
import { parseInvoiceCode } from './invoice-code';
import {
  applyWeight,
  containsCenter,
  createDigitsFormat,
  DATE_FORMAT,
  findCandidates,
  findText,
  getDigitConfidence,
  locateAfterLabel,
  locateFirst,
  locateInRegion,
  memoizeByPage,
  requireConfirmation,
  type Candidate,
  type Locator,
  type TextPage,
  type ValueFormat,
} from '../../extraction/toolkit';

import type { RegionOptions } from '../../page-content';

const CHECK_CODE_LENGTH = 20;
const UNLABELED_WEIGHT = 0.9;
// Values are printed on a preprinted form and drift from their labels by up to a row.
const DRIFT_TOLERANCE = { maxRowOffset: 1.2 };

const OTHER_DIGITS_PATTERN =
  /(?:[校验]码|编号):?\s?[\d ]+|日期:?\s?20\d{6}|(?<!\d)(?:\d*[<>*+/]){2,}\d*/;

export const NUMBER_LABEL = /(?:发.号码|票号码|发票.码|发票号\D):?/;
const CHECK_CODE_LABEL = /(?:校.码|验码|校验\D):?/;

/** Stretching a line separates repeated digits, which the recognizer otherwise merges. */
export const REPEATED_DIGIT_RETRY_OPTIONS: readonly RegionOptions[] = [
  { normalizeContrast: true, widthScale: 1.3 },
  { channel: 'gray', normalizeContrast: true, strokeFilter: 'blur', widthScale: 1.6 },
  { channel: 'red', strokeFilter: 'dotMatrix' },
];

/** The check code is small print that loses digits, and the red seal may cover its end. */
export const CHECK_CODE_RETRY_OPTIONS: readonly RegionOptions[] = [
  { normalizeContrast: true, widthScale: 1.3 },
  { channel: 'red', normalizeContrast: true },
  { normalizeContrast: true, widthScale: 1.8 },
];

/** Only 12-digit codes start with 0, so ten such digits are a code that lost two. */
export const CODE_FORMAT: ValueFormat<string> = {
  pattern: createDigitsFormat(10, 12).pattern,
  parse: ({ text }) => (/^(?:[1-9]\d{9}|\d{12})$/.test(text) ? text : null),
};

export const NUMBER_FORMAT = createDigitsFormat(8);

/** Without a label, only its structure tells a code from a machine number. */
const STRUCTURED_CODE_FORMAT: ValueFormat<string> = {
  pattern: CODE_FORMAT.pattern,
  parse: ({ text }) => (parseInvoiceCode(text) ? text : null),
};

/** The large number after "№", which may run into the reprint of the code. */
const PREPRINTED_NUMBER_FORMAT: ValueFormat<string> = {
  pattern: PREPRINTED_NUMBER_PATTERN,
  parse: ({ groups: [digits] }) => digits ?? null,
};

/** OCR drops digits from the run of zeros in most of these numbers, so the pattern is loose. */
const DIGITAL_NUMBER_FORMAT: ValueFormat<string> = {
  pattern: /(?<!\d)\d(?: ?\d){15,21}(?!\d)/,
  parse: ({ text }) => {
    const digits = text.replaceAll(' ', '');
    return isDigitalInvoiceNumber(digits) ? digits : null;
  },
};

const CHECK_CODE_FORMAT: ValueFormat<string> = {
  pattern: /(?<!\d)(?:\d{5}(?:\s\d{5}){3}(?!\d)|\d(?: ?\d){8,21})/,
  parse: ({ text }) => {
    const digits = text.replace(/\s/g, '');
    return digits.length === CHECK_CODE_LENGTH ? digits.slice(-6) : null;
  },
  getConfidence: (match) =>
    getDigitConfidence({ ...match, characters: match.characters.slice(-6) }),
};

function restrictToHeader<Value>(locate: Locator<Value>): Locator<Value> {
  return (page) => locate(page).filter(({ box }) => isInHeader(page, box));
}

/** Locates digits in the header that belong neither to a labeled field nor to the cipher block. */
function locateUnlabeled(format: ValueFormat<string>): Locator<string> {
  const locateInHeader = locateInRegion(findHeader, format);
  return (page) => {
    const otherDigits = findText(page, OTHER_DIGITS_PATTERN);
    return locateInHeader(page).filter(
      ({ box, text }) => !text || !otherDigits.some((other) => containsCenter(other.box, box)),
    );
  };
}

/** Paper invoices print the code twice and without a label. */
export const locateInvoiceCode = memoizeByPage(
  locateFirst(
    restrictToHeader(locateAfterLabel(/(?:发.代码|票代码|发票代\D):?/, CODE_FORMAT)),
    applyWeight(UNLABELED_WEIGHT, locateUnlabeled(STRUCTURED_CODE_FORMAT)),
  ),
);

/** A code whose first digits are under the QR code also has 8 digits, and is left out. */
const locateReprintedNumber: Locator<string> = (page) => {
  const codes = locateInvoiceCode(page).flatMap(({ value }) => value ?? []);
  return locateUnlabeled(NUMBER_FORMAT)(page).filter(
    ({ text }) => !text || !codes.some((code) => code.includes(text)),
  );
};

export const locateInvoiceNumber = locateFirst(
  restrictToHeader(locateAfterLabel(NUMBER_LABEL, NUMBER_FORMAT)),
  requireConfirmation((page) => [
    ...locateInRegion(findHeader, PREPRINTED_NUMBER_FORMAT)(page).filter(({ text }) => text),
    ...locateReprintedNumber(page),
  ]),
);

export const locateIssueDate = locateFirst(
  restrictToHeader(locateAfterLabel(ISSUE_DATE_LABEL, DATE_FORMAT, DRIFT_TOLERANCE)),
  applyWeight(UNLABELED_WEIGHT, locateInRegion(findHeader, DATE_FORMAT)),
);

/** Without its label, the number is known by its first two digits, which are the year of issue. */
const locateUnlabeledDigitalNumber: Locator<string> = (page) =>
  locateUnlabeled(DIGITAL_NUMBER_FORMAT)(page).filter(
    ({ text }) =>
      !text || locateIssueDate(page).some(({ value }) => text.slice(0, 2) === value?.slice(2, 4)),
  );

export const locateLabeledDigitalNumber = memoizeByPage(
  restrictToHeader(locateAfterLabel(NUMBER_LABEL, DIGITAL_NUMBER_FORMAT)),
);

export const locateDigitalNumber = locateFirst(
  locateLabeledDigitalNumber,
  applyWeight(UNLABELED_WEIGHT, locateUnlabeledDigitalNumber),
);

/** A seal often hides the end of the code, so a partial match is widened to the full length. */
const locateLabeledCheckCode: Locator<string> = (page) =>
  locateAfterLabel(
    CHECK_CODE_LABEL,
    CHECK_CODE_FORMAT,
    DRIFT_TOLERANCE,
  )(page).map((candidate) => {
    const digitCount = candidate.text.replace(/\s/g, '').length;
    if (digitCount === 0 || digitCount >= CHECK_CODE_LENGTH) return candidate;
    const width = (candidate.box.width * (CHECK_CODE_LENGTH + 1)) / digitCount;
    return { ...candidate, box: { ...candidate.box, width } };
  });

/** The large number runs into the reprint of the code, which also makes 20 digits. */
function isUnlabeledCheckCode(page: TextPage, { value, text, box }: Candidate<string>): boolean {
  const containsCode = locateInvoiceCode(page).some(
    (code) => code.value && text.includes(code.value),
  );
  return value !== null && !containsCode && (isInHeader(page, box) || /^\d{5} /.test(text));
}

export const locateCheckCode = locateFirst(
  locateLabeledCheckCode,
  applyWeight(UNLABELED_WEIGHT, (page) =>
    findCandidates(page, CHECK_CODE_FORMAT).filter((candidate) =>
      isUnlabeledCheckCode(page, candidate),
    ),
  ),
);
