import { parseYuan } from '@shipiao/domain';

import {
  getCharacterConfidence,
  NAME_FORMAT,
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

/** An amount that may lack decimals: "¥200", "15元", "95.0" or "1,200.00". */
export const PRICE_FORMAT: ValueFormat<number> = {
  pattern:
    /¥\s?(\d[\d,]*(?:\.\d\d?)?)元?|(?<![\d.,])(\d[\d,]*(?:\.\d\d?)?)\s?元|(?<![\d.,-])(\d[\d,]*\.\d\d?)(?![\d.%])/,
  parse: ({ groups }) => parseYuan(groups.join('')),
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
