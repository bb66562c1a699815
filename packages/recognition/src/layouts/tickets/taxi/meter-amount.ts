import {
  getCharacterConfidence,
  type TextMatch,
  type ValueFormat,
} from '../../../extraction/toolkit';
import { DIGIT, repairDotMatrixDigits, REPAIRED_CONFIDENCE_FACTOR } from '../dot-matrix/digits';

// Some meters print # for ¥. 羊 and 半 are misrecognitions of it.
const CURRENCY_SIGN = String.raw`[¥#羊半]\s?`;
const POINT = String.raw` ?[.·,。] ?`;
/** The point is a square of four dots, which OCR takes for all sorts of characters. */
const MISREAD_POINT = String.raw`[^\d\t](?=${DIGIT}{2})`;
/** A space is the joint of two separately detected pieces. */
const YUAN = String.raw`(?:\d${DIGIT}{0,3}|[1-9]\d? \d\d?|[日O])`;
const START = String.raw`(?<![\d.·]|\d:)`;
const END = String.raw`(?!\d|[.:·]\d|\s?[kK公]|元\/)`;

// Each alternative captures the digits before and after the decimal point.
const AMOUNT_PATTERNS = [
  String.raw`${CURRENCY_SIGN}(${YUAN})(?:${POINT}|${MISREAD_POINT})(${DIGIT}{1,2})${END}元?`,
  String.raw`${START}(${YUAN})${POINT}(${DIGIT}{2})${END}元?`,
  String.raw`${START}(${YUAN})(?:${POINT}|${MISREAD_POINT})(${DIGIT}{1,2})元(?!\/)`,
  String.raw`(?:${CURRENCY_SIGN}|${START})(\d{1,5})()元(?!\/)`,
  String.raw`¥\s?(\d{1,5})()${END}`,
];

const MISSING_POINT_CONFIDENCE_FACTOR = 0.6;
const BARE_NUMBER_CONFIDENCE_FACTOR = 0.7;
const JOINED_CONFIDENCE_FACTOR = 0.3;
const NONZERO_FEN_CONFIDENCE_FACTOR = 0.3;

interface MeterAmount {
  fen: number;
  confidenceFactor: number;
}

function interpretDigits(yuan: string, fraction: string): MeterAmount {
  // "2600元" is 26.00 with an unrecognized point far more often than a 2,600 yuan ride.
  if (fraction === '' && /^(?:\d\d0|\d{4,})$/.test(yuan)) {
    const { fen, confidenceFactor } = interpretDigits(yuan.slice(0, -2), yuan.slice(-2));
    return { fen, confidenceFactor: confidenceFactor * MISSING_POINT_CONFIDENCE_FACTOR };
  }
  const digits = yuan + fraction.padEnd(2, '0');
  if (digits.endsWith('0')) return { fen: Number(digits), confidenceFactor: 1 };
  // Meters count in steps of 0.10 yuan, so a final 6, 8 or 9 is a slashed zero.
  return /[689]$/.test(digits)
    ? { fen: Number(digits.slice(0, -1)) * 10, confidenceFactor: REPAIRED_CONFIDENCE_FACTOR }
    : { fen: Number(digits), confidenceFactor: NONZERO_FEN_CONFIDENCE_FACTOR };
}

function interpretMatch({ groups }: TextMatch): MeterAmount {
  const [yuan = '', fraction = ''] = groups.filter((group) => group !== undefined);
  const amount = interpretDigits(
    repairDotMatrixDigits(yuan.replace(' ', '')),
    repairDotMatrixDigits(fraction),
  );
  return yuan.includes(' ') ? { ...amount, confidenceFactor: JOINED_CONFIDENCE_FACTOR } : amount;
}

function getAmountConfidence(match: TextMatch): number {
  const digits = match.characters.filter(({ text }) => /\d/.test(repairDotMatrixDigits(text)));
  return getCharacterConfidence(digits) * interpretMatch(match).confidenceFactor;
}

/** A charge as taximeters print it: "¥23.50", "23.5元", "#23·50" or "23元". */
export const METER_AMOUNT_FORMAT: ValueFormat<number> = {
  pattern: new RegExp(AMOUNT_PATTERNS.join('|')),
  parse: (match) => interpretMatch(match).fen,
  getConfidence: getAmountConfidence,
};

/** The lowest flag-fall in use, in fen. Unit prices and surcharges are nearly always below it. */
const MIN_FARE = 400;

/** A smaller amount is a near miss: a fare that lost a digit, or the value of another row. */
export const FARE_FORMAT: ValueFormat<number> = {
  ...METER_AMOUNT_FORMAT,
  parse: (match) => {
    const { fen } = interpretMatch(match);
    return fen >= MIN_FARE ? fen : null;
  },
};

/** Also accepts "23.5" and "2350", which outside the fare's cell would be a distance and a time. */
export const LOOSE_FARE_FORMAT: ValueFormat<number> = {
  ...FARE_FORMAT,
  pattern: new RegExp(
    [
      ...AMOUNT_PATTERNS,
      String.raw`${START}(\d{1,3})${POINT}(\d)${END}`,
      String.raw`${START}([1-9]\d{1,3}0)()${END}`,
    ].join('|'),
  ),
  getConfidence: (match) =>
    getAmountConfidence(match) *
    (FARE_FORMAT.pattern.test(match.text) ? 1 : BARE_NUMBER_CONFIDENCE_FACTOR),
};
