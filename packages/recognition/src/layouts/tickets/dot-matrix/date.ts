import { createIsoDate } from '@shipiao/domain';

import { DIGIT, repairDotMatrixDigits, REPAIRED_CONFIDENCE_FACTOR } from './digits';
import {
  getCharacterConfidence,
  type TextMatch,
  type ValueFormat,
} from '../../../extraction/toolkit';

/** Excludes 印, which follows the month in the printer's imprint. */
const SEPARATOR = String.raw`[^\d\t日印:]{1,3}`;
// A dot-matrix 年 is often recognized as 3, 4, 8 or 9, and 月 as 8 or 9.
const MISREAD_SEPARATOR = String.raw`${SEPARATOR}| ?[3489日] ?|`;
const PUNCTUATION = String.raw`(?: ?[-·.*/年月]){1,4} ?`;

// Each alternative captures the century, year, separator, month, separator and day.
const DATE_PATTERNS = [
  // "2026年03月01日"
  String.raw`(2[0689日OD])(${DIGIT}{2})(${SEPARATOR})(${DIGIT}{2})(${SEPARATOR})(${DIGIT}{2})(?!\d\d(?!:))`,
  // "2026·3·1"
  String.raw`(2[089])(\d\d)(${PUNCTUATION})(\d\d?)(${PUNCTUATION})(\d\d?)(?!\d\d)`,
  // "20264038018" and "20260301", but not the invoice or phone number "28160301"
  String.raw`(?<!\d\d)(?!2[89]\d{6}(?!\d))(2[089日])(${DIGIT}{2})(${MISREAD_SEPARATOR})(${DIGIT}{2})(${MISREAD_SEPARATOR})(${DIGIT}{2})(?!\d\d)`,
  // "26-03-01", but not a part of the time range "11·05-11·25"
  String.raw`(?<!\d|\d[·.:-])()([12]\d)(${PUNCTUATION})(${DIGIT}{2})(${PUNCTUATION})(${DIGIT}{2})(?![·.:]?\d(?!\d:))`,
];

const UNPADDED_CONFIDENCE_FACTOR = 0.5;
const DIGIT_SEPARATOR_CONFIDENCE_FACTOR = 0.95;

interface DateParts {
  year: string;
  month: string;
  day: string;
}

function getGroups({ groups }: TextMatch): string[] {
  return groups.filter((group) => group !== undefined);
}

function getRecognizedParts(match: TextMatch): DateParts {
  const [, year = '', , month = '', , day = ''] = getGroups(match).map(repairDotMatrixDigits);
  return { year, month, day };
}

/** Replaces each 6, 8 or 9 that can only be a slashed zero, because no date has it there. */
function restoreZeros({ year, month, day }: DateParts): DateParts {
  const restoreTens = (digits: string): string => digits.replace(/^[689](?=\d)/, '0');
  return {
    year: restoreTens(year),
    month: restoreTens(month).replace(/^1[689]$/, '10'),
    day: restoreTens(day).replace(/^3[689]$/, '30'),
  };
}

/** Returns the characters of the year, month and day. The others cannot change the value. */
function getSignificantCharacters(match: TextMatch): TextMatch['characters'] {
  const isSignificant = getGroups(match).flatMap((group, groupIndex) =>
    [...group.replaceAll(' ', '')].map(() => groupIndex % 2 === 1),
  );
  return match.characters.filter((_, index) => isSignificant[index]);
}

function getDateConfidence(match: TextMatch): number {
  const [, , firstSeparator = '', , secondSeparator = ''] = getGroups(match);
  const parts = getRecognizedParts(match);
  const digits = Object.values(parts).join('');
  let confidence = getCharacterConfidence(getSignificantCharacters(match));
  if (Object.values(restoreZeros(parts)).join('') !== digits)
    confidence *= REPAIRED_CONFIDENCE_FACTOR;
  // Few meters omit leading zeros, so unless both are missing, a digit may have been lost.
  if (parts.month.length !== parts.day.length) confidence *= UNPADDED_CONFIDENCE_FACTOR;
  if (/\d/.test(firstSeparator + secondSeparator)) confidence *= DIGIT_SEPARATOR_CONFIDENCE_FACTOR;
  // Without a separator, a 月 or 日 that was recognized as 8 may have been taken for a digit.
  if (secondSeparator === '') confidence *= REPAIRED_CONFIDENCE_FACTOR;
  return confidence;
}

/** A date as ticket printers print it: "2026年03月01日", "2026-03-01", "2026·3·1" or "26··03··01". */
export const TICKET_DATE_FORMAT: ValueFormat<string> = {
  pattern: new RegExp(`(?:${DATE_PATTERNS.join('|')})[日8]?`),
  parse: (match) => {
    const { year, month, day } = restoreZeros(getRecognizedParts(match));
    return createIsoDate(2000 + Number(year), Number(month), Number(day));
  },
  getConfidence: getDateConfidence,
};
