import { repairDigits } from '../../../extraction/toolkit';

/** A digit, or a character that OCR returns for a dot-matrix digit. A slashed zero resembles 日. */
export const DIGIT = String.raw`[\d日OoDQBZS]`;

/** Where one zero was misrecognized, another 8 or 9 in the same value may be a zero too. */
export const REPAIRED_CONFIDENCE_FACTOR = 0.7;

export function repairDotMatrixDigits(text: string): string {
  return repairDigits(text.replaceAll('日', '0'));
}
