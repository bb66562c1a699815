import chineseNumerals from 'nzh/cn';

/** Formats 10900 as "壹佰零玖元整" (大写). */
export function formatAmountInWords(fen: number): string {
  // Given the string "109.00" instead of a number, nzh omits the final 整.
  return chineseNumerals.toMoney(fen / 100, { outSymbol: false });
}
