import { locateOrGuess } from './locators';
import {
  getCharacterConfidence,
  locateAnywhere,
  locateFirst,
  parseAmountInWords,
  type Layout,
  type ValueFormat,
} from '../../../extraction/toolkit';
import { MARKED_PRICE_FORMAT } from '../formats';
import {
  LOCAL_IDENTIFIER_CHECKS,
  LOCAL_IDENTIFIER_FIELDS,
  LOCAL_IDENTIFIER_RETRIES,
  locateInBody,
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

/** The denomination is often beneath the stamp. */
const locateDenomination = locateFirst(
  locateAnywhere(DENOMINATION_FORMAT),
  locateInBody(DENOMINATION_FORMAT),
);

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
