import {
  getDigitConfidence,
  repairDigits,
  type Candidate,
  type ValueFormat,
} from '../../extraction/toolkit';

/** A value assembled from separately detected pieces may repeat or lack a digit at the joint. */
const JOINED_CONFIDENCE_FACTOR = 0.8;
const TRIMMED_CONFIDENCE = 0.6;
const TRIMMED_WEIGHT = 0.7;

// Rejects a part of an amount, a print run ("00000001-02000000") or a masked or lettered number.
const RUN_START = String.raw`(?<![\d*~-]|\d\.|[A-Z]{3})`;
const RUN_END = String.raw`(?![\d*~-]|\.\d)`;

function createIdentifierFormat(length: number, valuePattern: RegExp): ValueFormat<string> {
  const findWholePiece = (text: string): string | undefined =>
    text.split(' ').find((piece) => piece.length === length);
  // Accepts two characters too few or too many, single letters, and spaces between detected pieces.
  const digitRun = String.raw`[\dO](?: ?[\dA-Z](?<![A-Z] ?[A-Z])){${length - 4},${length}} ?[\dO]`;
  return {
    pattern: new RegExp(`${RUN_START}${digitRun}${RUN_END}`),
    parse: ({ text }) => {
      const value = findWholePiece(text) ?? text.replaceAll(' ', '');
      return [value, repairDigits(value)].find((variant) => valuePattern.test(variant)) ?? null;
    },
    getConfidence: (match) =>
      getDigitConfidence(match) * (findWholePiece(match.text) ? 1 : JOINED_CONFIDENCE_FACTOR),
  };
}

export const CODE_FORMAT = createIdentifierFormat(12, /^\d{8}[\dA-HJ-NP-Z]\d{3}$/);
export const NUMBER_FORMAT = createIdentifierFormat(8, /^\d{8}$/);

/** Guesses the value of a run that is too long: OCR takes the end of a blurred label for digits. */
export function trimLeadingDigits(candidate: Candidate<string>): Candidate<string>[] {
  const { text, box, format } = candidate;
  return [1, 2]
    .flatMap(
      (count) => format.parse({ text: text.slice(count), box, groups: [], characters: [] }) ?? [],
    )
    .map((value) => ({
      ...candidate,
      value,
      confidence: TRIMMED_CONFIDENCE,
      weight: TRIMMED_WEIGHT,
    }));
}
