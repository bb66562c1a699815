import { MAX_AMOUNT_FEN } from '../limits';
import { normalizeIdentifier } from './text';

// A comma must separate thousands: "1,23" may be a mistyped "1.23" and is rejected as ambiguous.
const YUAN_PATTERN = /^(-?)(?:¥|CNY|RMB)?(-?)(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2})0*)?[元圆]?$/;

/** Parses an amount such as "¥1,234.5" to fen. Returns null if `text` is not an exact amount. */
export function parseYuan(text: string): number | null {
  // Chinese input methods emit "。" for the period key.
  const match = YUAN_PATTERN.exec(normalizeIdentifier(text).replace('。', '.'));
  if (!match) return null;

  const [, outerSign, innerSign, integerDigits = '', fractionDigits = ''] = match;
  if (integerDigits === '' && fractionDigits === '') return null;
  if (outerSign && innerSign) return null;

  const fen = Number(integerDigits.replaceAll(',', '') + fractionDigits.padEnd(2, '0'));
  if (fen > MAX_AMOUNT_FEN) return null;
  return (outerSign || innerSign) && fen !== 0 ? -fen : fen;
}

/** Formats 123450 as "1234.50". */
export function formatYuan(fen: number): string {
  const digits = String(Math.abs(fen)).padStart(3, '0');
  return `${fen < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Formats 123450 as "¥1,234.50". */
export function formatMoney(fen: number): string {
  const groupedYuan = formatYuan(Math.abs(fen)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${fen < 0 ? '-' : ''}¥${groupedYuan}`;
}
