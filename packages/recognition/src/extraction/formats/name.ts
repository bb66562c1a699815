import { getCharacterConfidence, type ValueFormat } from './value-format';

import type { TextMatch } from '../text/text-page';

const FULL_WIDTH_BRACKETS: Record<string, string> = { '(': '（', ')': '）' };

/** Exact text keeps the brackets it prints. OCR cannot tell their width, so the usual one is used. */
function restoreBrackets({ characters }: TextMatch): string {
  const parts = characters.map(({ text, printedText, confidence, separator }) => {
    const bracket = FULL_WIDTH_BRACKETS[text];
    if (bracket === undefined) return separator + text;
    return confidence === 1 ? printedText : bracket;
  });
  return parts.join('').trim();
}

/** The name of a company or person: the text of one cell, after any label and its colon. */
export const NAME_FORMAT: ValueFormat<string> = {
  pattern: /(?<=^|[\t:;] ?)[\p{L}\d(][^\t:;]*[\p{L}\d).](?![^\t])/u,
  parse: restoreBrackets,
  getConfidence: ({ characters }) => getCharacterConfidence(characters),
};
