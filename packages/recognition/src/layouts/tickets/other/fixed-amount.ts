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
import {
  findCodeBox,
  LOCAL_IDENTIFIER_CHECKS,
  LOCAL_IDENTIFIER_FIELDS,
  LOCAL_IDENTIFIER_RETRIES,
} from '../local-identifiers';
import { LOCAL_INVOICE_MARKERS } from '../markers';

/** Widely spaced financial numerals, such as "伍 拾 元". */
const DENOMINATION_FORMAT: ValueFormat<number> = {
  pattern:
    /[壹贰叁参肆伍陆柒捌玖拾](?:\s?[壹贰叁肆伍陆柒捌玖拾佰仟])*\s?(?:[元圆](?:\s?伍\s?角)?|(?<=伍\s?)角)(?!\s?角)/,
  parse: ({ text }) => parseAmountInWords(text.replace(/\s/g, '')),
  getConfidence: ({ characters }) => getCharacterConfidence(characters.slice(0, -1)),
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
    { test: /定额/, weight: 4 },
    { test: /^[壹贰叁伍]?[拾佰]?(?<=.)[元圆]整?$/, weight: 2 },
    { test: /加盖/, weight: 1 },
    { test: /机打/, weight: -3 },
  ],
  fields: { ...LOCAL_IDENTIFIER_FIELDS, totalAmount: [locateDenomination] },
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
