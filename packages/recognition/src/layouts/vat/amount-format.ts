import { parseYuan } from '@shipiao/domain';

import {
  AMOUNT_FORMAT,
  getDigitConfidence,
  isExactMatch,
  repairDigits,
  type TextMatch,
  type ValueFormat,
} from '../../extraction/toolkit';

const DAMAGED_AMOUNT_PATTERN = /¥\s?-?\d[\dOoDSB.]{2,}/;
const DAMAGED_CONFIDENCE_FACTOR = 0.5;

function isDamaged({ groups }: TextMatch): boolean {
  return groups.every((group) => group === undefined);
}

function parseDamagedAmount(match: TextMatch): number | null {
  if (isExactMatch(match)) return parseYuan(match.text);
  const [, yuan, fen] = /^(¥\s?-?\d+)\.?(\d\d)$/.exec(repairDigits(match.text)) ?? [];
  return yuan ? parseYuan(`${yuan}.${fen}`) : null;
}

/** These forms always print two decimals, so a decimal point that OCR lost can be restored. */
export const VAT_AMOUNT_FORMAT: ValueFormat<number> = {
  pattern: new RegExp(`${AMOUNT_FORMAT.pattern.source}|${DAMAGED_AMOUNT_PATTERN.source}`),
  parse: (match) => (isDamaged(match) ? parseDamagedAmount(match) : AMOUNT_FORMAT.parse(match)),
  getConfidence: (match) =>
    getDigitConfidence(match) * (isDamaged(match) ? DAMAGED_CONFIDENCE_FACTOR : 1),
};

export function hasCurrencySign(amountText: string): boolean {
  return /^-?[^\d-]/.test(amountText);
}
