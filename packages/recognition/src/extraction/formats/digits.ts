import type { ValueFormat } from './value-format';

const DIGIT_BY_LOOKALIKE: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  Q: '0',
  I: '1',
  l: '1',
  Z: '2',
  z: '2',
  S: '5',
  s: '5',
  B: '8',
};

/** Replaces the letters that OCR confuses with digits. For text known to be numeric. */
export function repairDigits(text: string): string {
  return text.replace(/[A-Za-z]/g, (letter) => DIGIT_BY_LOOKALIKE[letter] ?? letter);
}

/** A run of digits with one of the given lengths. One digit more or fewer is a near miss. */
export function createDigitsFormat(...lengths: number[]): ValueFormat<string> {
  const quantifier = `{${Math.min(...lengths) - 1},${Math.max(...lengths) + 1}}`;
  return {
    pattern: new RegExp(String.raw`(?<!\d|\d\.)\d${quantifier}(?!\d|\.\d)`),
    parse: ({ text }) => (lengths.includes(text.length) ? text : null),
  };
}
