import { parseYuan } from '@shipiao/domain';

import { getCharacterConfidence, type ValueFormat } from './value-format';

/** An amount with two decimals, parsed to fen. OCR also returns Y or 羊 for its currency sign. */
export const AMOUNT_FORMAT: ValueFormat<number> = {
  pattern: /(-?[¥Y羊]\s?-? ?|(?<![\d.])-?)(\d{1,3}(?:,\d{3})+|\d+) ?[.,·。] ?(\d{2})(?![\d%]|\.\d)/,
  parse: ({ groups: [prefix = '', yuan, fen] }) =>
    parseYuan(`${prefix.includes('-') ? '-' : ''}${yuan}.${fen}`),
  getConfidence: ({ characters }) =>
    getCharacterConfidence(characters.filter(({ text }) => /[\d-]/.test(text))),
};
