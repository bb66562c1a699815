import { getDigitConfidence, repairDigits, type ValueFormat } from '../../../extraction/toolkit';
import { createHanNameFormat } from '../formats';

const MISSING_POINT_CONFIDENCE_FACTOR = 0.55;

/** Without a currency sign, a price must not follow a label such as 手续费. */
const PRICE_START = String.raw`(?:(?:[¥价]|(?:退票|改签)费:?)\s?|(?<![\d.:\p{Script=Han}])(?=[\d. ]+元))`;
const DECIMALS = String.raw` ?([.,·]) ?([\dO])[0O]?元?`;
const DECIMAL_WITHOUT_POINT = String.raw` ?([\dO])元`;

/** A price always has a decimal, so "¥575元" is 57.5 with an unrecognized point. */
export const TRAIN_PRICE_FORMAT: ValueFormat<number> = {
  pattern: new RegExp(
    String.raw`${PRICE_START}(\d(?: ?[\dO]){0,3}?)(?:${DECIMALS}|${DECIMAL_WITHOUT_POINT})`,
    'u',
  ),
  // Separately detected pieces may repeat a digit at the joint, so they are recognized again as one.
  parse: ({ groups: [yuan = '', , ...jiao] }) =>
    yuan.includes(' ') ? null : Number(repairDigits(`${yuan}${jiao.join('')}0`)),
  getConfidence: (match) =>
    getDigitConfidence(match) * (match.groups[1] ? 1 : MISSING_POINT_CONFIDENCE_FACTOR),
};

const HAN = String.raw`\p{Script=Han}`;
/** Rejects the standard wording of a ticket, which stands near its stations and passenger. */
const NOT_TICKET_WORDING = String.raw`(?!${HAN}*(?:[票售座厅]|候车|[硬软动等]卧|限乘|报销|手续|和谐|事由))`;
/** Starts a word, but not at the unit of a preceding number, as in "G12次". */
const WORD_START = String.raw`(?<=^|\P{Script=Han}|\d次)(?!(?<=\d)[年月日开车号次元](?!${HAN}+站)|站)`;

const STATION_NAME = [
  String.raw`(?!.\s?站)${HAN}{2,7}?`,
  // The characters of a two-character station are set far apart.
  String.raw`${HAN}[\s\p{P}]{1,3}(?!站)${HAN}`,
  // A near miss, whose first character was not recognized.
  String.raw`${HAN}(?=\s?站)`,
].join('|');

export const STATION_FORMAT = createHanNameFormat(
  new RegExp(
    String.raw`${WORD_START}${NOT_TICKET_WORDING}(${STATION_NAME})(?:\s?站|(?!${HAN}))`,
    'u',
  ),
);

/** The end of a masked or complete ID number. A hotline in the advertisement is shorter. */
const ID_NUMBER_END = String.raw`(?:\* ?\d{2,3}|\d{11})[\dXx]`;

export const NAME_AFTER_ID_FORMAT = createHanNameFormat(
  new RegExp(String.raw`${ID_NUMBER_END}\s?${NOT_TICKET_WORDING}([${HAN}·]{1,12})`, 'u'),
);

/** Follows a masked passport number. */
export const LATIN_NAME_FORMAT: ValueFormat<string> = {
  pattern: /\*\w{0,4}\s([A-Z]{2,}(?:[ /][A-Z]+)*)/,
  parse: ({ groups: [name] }) => name ?? null,
};

/** Until 2015 the name was printed on its own row, above the ID number. */
export const NAME_ROW_FORMAT = createHanNameFormat(
  new RegExp(String.raw`^${NOT_TICKET_WORDING}(${HAN}{2,4})(?![^\t])`, 'u'),
);
