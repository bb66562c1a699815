import { locateOrGuess } from './locators';
import {
  createSearchRegion,
  findCandidates,
  getCharacterConfidence,
  parseAmountInWords,
  type Candidate,
  type Layout,
  type TextPage,
  type ValueFormat,
} from '../../../extraction/toolkit';
import { MARKED_PRICE_FORMAT } from '../formats';
import {
  findCodeBox,
  LOCAL_IDENTIFIER_CHECKS,
  LOCAL_IDENTIFIER_FIELDS,
  LOCAL_IDENTIFIER_RETRIES,
} from '../local-identifiers';
import { LOCAL_INVOICE_MARKERS } from '../markers';

/** The characters are set far apart, and the tax ID in a stamp may show between them. */
const GAP_PATTERN = /[\s\dA-Z]/g;
const GAP = `${GAP_PATTERN.source}{0,8}`;
const STAMPED_CONFIDENCE_FACTOR = 0.5;

/** Financial numerals such as "伍 拾 元". 给, 抬 and 伯 are misrecognitions of 拾 and 佰. */
const DENOMINATION_FORMAT: ValueFormat<number> = {
  pattern: new RegExp(
    String.raw`[壹贰叁参肆伍陆柒捌玖拾](?:${GAP}[贰伍拾给抬佰伯仟])*${GAP}(?:[元圆](?:\s?伍\s?角)?|(?<=伍\s?)角)(?!\s?角)|[壹贰伍]${GAP}[拾佰](?=\s?[\dA-Z])`,
  ),
  parse: ({ text }) => parseAmountInWords(text.replace(GAP_PATTERN, '').replace(/[拾佰]$/, '$&元')),
  getConfidence: ({ text, characters }) =>
    getCharacterConfidence(
      characters.filter((character) => /[壹贰叁肆伍陆柒捌玖]/.test(character.text)),
    ) * (/\w|[拾佰]$/.test(text) ? STAMPED_CONFIDENCE_FACTOR : 1),
};

function locateDenomination(page: TextPage): Candidate<number>[] {
  const candidates = findCandidates(page, DENOMINATION_FORMAT);
  const codeBox = findCodeBox(page);
  if (candidates.length > 0 || !codeBox) return candidates;

  // The denomination is centered under the code and number, often beneath the stamp.
  const { x, y, width, height } = codeBox;
  const region = { x: x - 1.2 * width, y: y + 2 * height, width: 2.4 * width, height: 6 * height };
  return [createSearchRegion(page, region, DENOMINATION_FORMAT)];
}

export const FIXED_AMOUNT_LAYOUT: Layout = {
  name: 'fixed-amount',
  type: 'other',
  markers: [
    ...LOCAL_INVOICE_MARKERS,
    { test: /定额/, weight: 6 },
    { test: /^[壹贰叁伍]?[拾佰]?(?<=.)[元圆]整?$/, weight: 2 },
    { test: /加盖/, weight: 1 },
    { test: /机打/, weight: -3 },
  ],
  fields: {
    ...LOCAL_IDENTIFIER_FIELDS,
    totalAmount: [locateOrGuess(locateDenomination, MARKED_PRICE_FORMAT)],
  },
  crossChecks: LOCAL_IDENTIFIER_CHECKS,
  requiredFields: ['invoiceCode', 'invoiceNumber', 'totalAmount'],
  retryOptions: {
    ...LOCAL_IDENTIFIER_RETRIES,
    totalAmount: [
      { channel: 'red', normalizeContrast: true },
      { channel: 'red', normalizeContrast: true, strokeFilter: 'blur', widthScale: 0.8 },
      { normalizeContrast: true },
    ],
  },
};
