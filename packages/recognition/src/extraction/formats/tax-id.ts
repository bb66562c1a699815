import { hasTaxIdChecksumError, isTaxIdFormatValid, normalizeIdentifier } from '@shipiao/domain';

import { repairDigits } from './digits';
import { getDigitConfidence, isExactMatch, type ValueFormat } from './value-format';

import type { TextMatch } from '../text/text-page';

/** The two digits of a province, in tax IDs and invoice codes. */
export const PROVINCE_CODE = '(?:1[1-5]|2[1-3]|3[1-7]|4[1-6]|5[0-4]|6[1-5])';
const OLD_TAX_ID_START = new RegExp(`^${PROVINCE_CODE}`);

const CREDIT_CODE_LENGTH = 18;
const REGION_CODE_END = 8;

/** A wrong code has a valid check character one time in 31. */
const CHECKSUM_FALSE_POSITIVE_RATE = 1 / 31;
const REPAIRED_CONFIDENCE = 0.8;
const INVALID_ID_CONFIDENCE = 0.15;

/** The alphabet of a credit code leaves out these letters. */
const REPLACEMENT_BY_UNUSED_LETTER: Record<string, string> = {
  I: '1',
  O: '0',
  S: '5',
  V: 'Y',
  Z: '2',
};

const CONFUSABLE_GROUPS = ['0DQ', '0U', '0C', '8B', '6G', '1L', '1T', '1J', '7T', '4A', 'MN', 'MW'];

/** Applies the corrections that the structure of a credit code makes certain. */
function normalizeCreditCode(text: string): string {
  const regionCode = repairDigits(text.slice(2, REGION_CODE_END));
  return (text.slice(0, 2) + regionCode + text.slice(REGION_CODE_END)).replace(
    /[IOSVZ]/g,
    (letter) => REPLACEMENT_BY_UNUSED_LETTER[letter] ?? letter,
  );
}

/** Returns the only valid code that differs from `creditCode` by one confusable character. */
function repairCreditCode(creditCode: string): string | null {
  const validCodes = [...creditCode]
    .flatMap((character, index) =>
      CONFUSABLE_GROUPS.filter((group) => group.includes(character))
        .flatMap((group) => [...group])
        .map((other) => creditCode.slice(0, index) + other + creditCode.slice(index + 1)),
    )
    .filter((code) => /^\d{8}/.test(code) && !hasTaxIdChecksumError(code));
  return validCodes.length === 1 ? (validCodes[0] ?? null) : null;
}

function parseTaxId(match: TextMatch): { taxId: string; confidence: number } | null {
  const text = normalizeIdentifier(match.text);
  const confidence = getDigitConfidence(match);
  if (isExactMatch(match)) return { taxId: text, confidence };
  // A sole trader's old tax ID, or a credit code that lost a character. The user must correct both.
  if (text.length === CREDIT_CODE_LENGTH - 1)
    return { taxId: text, confidence: INVALID_ID_CONFIDENCE };
  if (text.length !== CREDIT_CODE_LENGTH) {
    // Without a province, the text is a bank account or a credit code with characters lost or added.
    return isTaxIdFormatValid(text) && OLD_TAX_ID_START.test(text)
      ? { taxId: text, confidence }
      : null;
  }

  const taxId = normalizeCreditCode(text);
  if (!hasTaxIdChecksumError(taxId)) {
    const errorProbability = (1 - confidence) * CHECKSUM_FALSE_POSITIVE_RATE;
    return { taxId, confidence: confidence / (confidence + errorProbability) };
  }
  const repairedTaxId = repairCreditCode(taxId);
  return repairedTaxId === null
    ? { taxId, confidence: INVALID_ID_CONFIDENCE }
    : { taxId: repairedTaxId, confidence: REPAIRED_CONFIDENCE };
}

/** A taxpayer ID. The check character of an 18-character ID confirms or repairs OCR text. */
export const TAX_ID_FORMAT: ValueFormat<string> = {
  // OCR may insert spaces. A check code (校验码) or a masked ID may have the length of a tax ID.
  pattern:
    /(?<![0-9A-Z.*]|验码:?\s?[\d ]*)(?=[0-9A-Z]*\d{4})(?:[0-9A-Z]{18,21}|[0-9A-Z](?: ?[0-9A-Z]){17}|[0-9A-Z]{14,17})(?![0-9A-Z]|\*\*)/i,
  parse: (match) => parseTaxId(match)?.taxId ?? null,
  getConfidence: (match) => parseTaxId(match)?.confidence ?? 0,
};
