import { getMedian } from '../median';
import { getCenterX } from '../rects';
import { getCharacterConfidence, type ValueFormat } from './value-format';

import type { TextMatch } from '../text/text-page';

// A name with one low-confidence character is still worth showing, unlike such a number.
const MIN_READABLE_CONFIDENCE = 0.5;
const INCOMPLETE_CONFIDENCE = 0.3;
const MIN_READABLE_MEAN_SCORE = 0.7;
/** The recognizer spreads the gap of a dropped character over this many character distances. */
const GAP_WINDOW_SIZE = 3;
/** Relative to the median distance between characters. */
const MAX_EXCESS_WIDTH = 0.62;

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

/** OCR skips a character that it does not know, and only the gap shows it. */
function hasDroppedCharacter({ characters }: TextMatch): boolean {
  const pitches = characters.flatMap((character, index) => {
    const next = characters[index + 1];
    const isHanPair = next && /^\p{Script=Han}{2}$/u.test(character.text + next.text);
    return isHanPair ? [getCenterX(next.box) - getCenterX(character.box)] : [];
  });
  const medianPitch = getMedian(pitches) ?? Infinity;
  const excessWidths = pitches.map((_, index) =>
    pitches
      .slice(index, index + GAP_WINDOW_SIZE)
      .reduce((sum, pitch) => sum + pitch / medianPitch - 1, 0),
  );
  return excessWidths.some((excessWidth) => excessWidth > MAX_EXCESS_WIDTH);
}

function getNameConfidence(match: TextMatch): number {
  const { characters } = match;
  const meanScore =
    characters.reduce((sum, { confidence }) => sum + confidence, 0) / characters.length;
  const confidence = getCharacterConfidence(characters);
  if (meanScore < MIN_READABLE_MEAN_SCORE) return confidence;
  return hasDroppedCharacter(match)
    ? INCOMPLETE_CONFIDENCE
    : Math.max(confidence, MIN_READABLE_CONFIDENCE * meanScore);
}

/** The name of a company or person: the text of one cell, after any label and its colon. */
export const NAME_FORMAT: ValueFormat<string> = {
  pattern: /(?<=^|[\t:;] ?)[\p{L}\d(][^\t:;]*[\p{L}\d).](?![^\t])/u,
  parse: restoreBrackets,
  getConfidence: getNameConfidence,
};
