import type { TextMatch } from '../text/text-page';

/** The printed shape of a value. */
export interface ValueFormat<Value> {
  /**
   * Matched against rows with their separators. A second recognition sees only the matched text,
   * so context such as a currency sign belongs in the match and not in a positive lookaround.
   */
  pattern: RegExp;
  /** Returns null for a near miss, which is then recognized again. */
  parse: (match: TextMatch) => Value | null;
  /** The probability that the text was recognized correctly. Defaults to `getDigitConfidence`. */
  getConfidence?: (match: TextMatch) => number;
  /** If a second recognition does not parse, it is decoded again with only these characters. */
  alphabet?: string;
}

// The model is overconfident: a character scored 0.95 is wrong about one time in ten.
const ERROR_RATE_FACTOR = 2;
// Keeps low scores positive and ordered.
const LOW_SCORE_FACTOR = 0.3;

/** Converts the lowest model score among `characters` to the probability that all are right. */
export function getCharacterConfidence(characters: readonly { confidence: number }[]): number {
  const lowestScore = Math.min(1, ...characters.map(({ confidence }) => confidence));
  return Math.max(LOW_SCORE_FACTOR * lowestScore, 1 - ERROR_RATE_FACTOR * (1 - lowestScore));
}

/** Repairs and allowances for OCR errors do not apply to text from a PDF or OFD. */
export function isExactMatch({ characters }: TextMatch): boolean {
  return characters.every(({ confidence }) => confidence === 1);
}

/** Ignores signs and separators, whose misrecognition does not change a numeric value. */
export function getDigitConfidence({ characters }: TextMatch): number {
  const alphanumerics = characters.filter(({ text }) => /[0-9A-Za-z]/.test(text));
  return getCharacterConfidence(alphanumerics.length > 0 ? alphanumerics : characters);
}
