import { MAX_AMOUNT_FEN } from '@shipiao/domain';
import Nzh from 'nzh';

import { getCharacterConfidence, isExactMatch, type ValueFormat } from './value-format';

const DIGITS = '零壹贰叁肆伍陆柒捌玖';
const NUMERALS = `${DIGITS}拾佰仟万亿圆角分整`;

/** Variant forms, and the characters that OCR returns for each numeral. */
const LOOKALIKES_BY_NUMERAL = {
  壹: '壶壸査',
  贰: '貳弍武式贡',
  叁: '参叄參',
  肆: '肄建律',
  伍: '任',
  陆: '陸陌',
  柒: '染柴渠',
  捌: '拐别',
  玖: '玫攻政',
  拾: '抬给恰',
  佰: '伯百',
  仟: '千什阡',
  万: '萬方',
  亿: '億',
  圆: '元圓园圈图国',
  整: '正',
};

const NUMERAL_BY_LOOKALIKE = new Map(
  Object.entries(LOOKALIKES_BY_NUMERAL).flatMap(([numeral, lookalikes]) =>
    [...lookalikes].map((lookalike) => [lookalike, numeral] as const),
  ),
);

const NUMERAL_CLASS = `[${NUMERALS}${[...NUMERAL_BY_LOOKALIKE.keys()].join('')}]`;
// Lookalikes also occur in ordinary words, so a run needs one true numeral and a second character.
const NUMERAL_RUN = `(?=${NUMERAL_CLASS}{0,8}[${DIGITS}拾佰仟])(?=.\\p{Script=Han}?${NUMERAL_CLASS})${NUMERAL_CLASS}+`;
// The match spans a misrecognized numeral, since the text after it may be a valid amount by itself.
const MISRECOGNIZED_NUMERAL = String.raw`(?<![整正分])(?!${NUMERAL_CLASS})\p{Script=Han}(?=[${NUMERALS}])`;
const AMOUNT_GRAMMAR = new RegExp(`^(?:(.+)圆)?零?(?:([${DIGITS}])角)?(?:零?([${DIGITS}])分)?整?$`);

// An amount that ends at 圆 or starts at 拾 may have lost characters.
const TRUNCATION_PATTERN = /^拾|圆零?$/;
const MAX_TRUNCATED_CONFIDENCE = 0.8;

function normalizeNumerals(text: string): string {
  const numerals = [...text].map((character) => NUMERAL_BY_LOOKALIKE.get(character) ?? character);
  return (
    numerals
      .join('')
      // 任 stands for 仟 after a digit and for 伍 elsewhere.
      .replace(/([壹贰叁肆伍陆柒捌玖])伍/g, '$1仟')
      // Only 圆 fits between the integer and 整 or the tenths.
      .replace(/(?<=.)[^零壹贰叁肆伍陆柒捌玖拾佰仟万亿圆角分](?<!圆.)(?=整|.角)/, '圆')
  );
}

/** Accepts only the standard spelling, so that a dropped character is an error and not a value. */
function parseInteger(words: string): number | null {
  const removeOptionalZero = (text: string): string => text.replace(/(?<=[万亿])零(?=.仟)/g, '');
  const completeWords = words.replace(/^拾/, '壹拾');
  const integer = Number(Nzh.cn.decodeB(completeWords));
  if (!Number.isSafeInteger(integer)) return null;
  const standardWords = Nzh.cn.encodeB(integer, { tenMin: false });
  return removeOptionalZero(standardWords) === removeOptionalZero(completeWords) ? integer : null;
}

/** Parses an amount in financial numerals (大写) to fen. Returns null if it is malformed. */
export function parseAmountInWords(text: string): number | null {
  const [, yuanWords, jiao, fen] = AMOUNT_GRAMMAR.exec(normalizeNumerals(text)) ?? [];
  if (!yuanWords && !jiao && !fen) return null;
  const yuan = yuanWords ? parseInteger(yuanWords) : 0;
  if (yuan === null) return null;
  const amount = yuan * 100 + DIGITS.indexOf(jiao ?? '零') * 10 + DIGITS.indexOf(fen ?? '零');
  return amount <= MAX_AMOUNT_FEN ? amount : null;
}

/** An amount in financial numerals. A red invoice prefixes it with (负数) or 负. */
export const AMOUNT_IN_WORDS_FORMAT: ValueFormat<number> = {
  pattern: new RegExp(
    String.raw`(负数?\)?\s?)?(${NUMERAL_RUN}(?:${MISRECOGNIZED_NUMERAL}${NUMERAL_CLASS}+)*)`,
    'u',
  ),
  alphabet: `${NUMERALS}元`,
  parse: ({ groups: [negativeSign, words = ''] }) => {
    const amount = parseAmountInWords(words);
    return amount && negativeSign ? -amount : amount;
  },
  getConfidence: (match) => {
    const [, words = ''] = match.groups;
    // The grammar confirms the units, so only the digits and any unknown character can be wrong.
    const digits = match.characters.filter(
      ({ text }) => !/[拾佰仟万亿圆角分整]/.test(normalizeNumerals(text)),
    );
    const mayBeTruncated =
      TRUNCATION_PATTERN.test(normalizeNumerals(words)) && !isExactMatch(match);
    return Math.min(getCharacterConfidence(digits), mayBeTruncated ? MAX_TRUNCATED_CONFIDENCE : 1);
  },
};
