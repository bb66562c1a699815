import { parseYuan } from '@shipiao/domain';

import {
  getCharacterConfidence,
  NAME_FORMAT,
  repairDigits,
  type TextMatch,
  type ValueFormat,
} from '../../extraction/toolkit';

/** Ten digits, asterisks for the birthday and four more characters. OCR miscounts the asterisks. */
export const MASKED_ID_PATTERN = /\d{4,10} ?\*{1,8} ?\d{2,3}[\dXx]/;

export const COMPANY_NAME_FORMAT: ValueFormat<string> = {
  ...NAME_FORMAT,
  pattern:
    /(?<=^|[^\p{Script=Han}(]|单位|名称)(?!.{0,4}(?:单位|名称))[\p{Script=Han}()]{4,30}(?:公司|旅行社|中心|营业部|售票处)/u,
};

const NUMBER = String.raw`(\d[\d,]*(?:[.:] ?\d\d?)?)`;
const MARKED_PRICE = String.raw`(?:¥|(?<![A-Za-z])Y)\s?${NUMBER}元?|(?<![\d.,])${NUMBER}\s?元`;

/** An amount with a currency sign or unit, which may lack decimals: "¥300" or "15.5元". */
export const MARKED_PRICE_FORMAT: ValueFormat<number> = {
  pattern: new RegExp(MARKED_PRICE),
  // Zero is what remains of a price whose integer part was not recognized.
  parse: ({ groups }) => parseYuan(groups.join('').replace(':', '.')) || null,
};

/** A marked price, or a number with decimals: "88.0" or "1,200.00". */
export const PRICE_FORMAT: ValueFormat<number> = {
  ...MARKED_PRICE_FORMAT,
  pattern: new RegExp(String.raw`${MARKED_PRICE}|(?<![\d.,-])(\d[\d,]*\. ?\d\d?)(?![\d.%])`),
};

/** Toll booths print whole yuan without a sign or unit. */
export const BARE_INTEGER_FORMAT: ValueFormat<number> = {
  pattern: /(?<![\w.-])[\dSB][\dO]{0,2}(?![\w.:-])/,
  parse: ({ text }) => parseYuan(repairDigits(text)),
};

function getHanCharacters({ characters }: TextMatch): TextMatch['characters'] {
  return characters.filter(({ text }) => /\p{Script=Han}/u.test(text));
}

/** Creates the format of a name in Han characters, which `pattern` captures in its first group. */
export function createHanNameFormat(pattern: RegExp): ValueFormat<string> {
  return {
    pattern,
    parse: ({ groups: [text = ''] }) => {
      const name = text.replace(/[^\p{Script=Han}·-]/gu, '');
      return name.length >= 2 ? name : null;
    },
    getConfidence: (match) => getCharacterConfidence(getHanCharacters(match)),
  };
}
