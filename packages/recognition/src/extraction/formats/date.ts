import { createIsoDate } from '@shipiao/domain';

import { getDigitConfidence, type ValueFormat } from './value-format';

// OCR returns another Han character, or nothing, for a faint 年 or 月.
const SEPARATOR = String.raw`\s?[\p{Script=Han}\-/.·\s]\s?`;
const SEPARATED_DATE = String.raw`(20\d\d)${SEPARATOR}(\d\d?)${SEPARATOR}(\d\d?)`;
const PADDED_DATE = String.raw`(20\d\d)(?:${SEPARATOR})?([01]\d)(?:${SEPARATOR})?([0-3]\d)`;

const PADDED_DIGIT_COUNT = 8;
// Invoices pad the month and day, so a single digit usually means that OCR merged "11" into "1".
const UNPADDED_CONFIDENCE = 0.3;

/** A date with a four-digit year: "2026年3月1日", "2026-03-01" or "20260301". */
export const DATE_FORMAT: ValueFormat<string> = {
  pattern: new RegExp(String.raw`(?<!\d)(?:${SEPARATED_DATE}|${PADDED_DATE}(?!\d))(?:\s?日)?`, 'u'),
  parse: ({ groups }) => {
    const [year, month, day] = groups.filter((group) => group !== undefined);
    return createIsoDate(Number(year), Number(month), Number(day));
  },
  getConfidence: (match) =>
    match.groups.join('').length === PADDED_DIGIT_COUNT
      ? getDigitConfidence(match)
      : UNPADDED_CONFIDENCE,
};
