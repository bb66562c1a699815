import { MAX_AMOUNT_FEN } from '@shipiao/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatAmountInWords } from './amount-in-words';

const DIGITS = '零壹贰叁肆伍陆柒捌玖';
const DIGIT_UNITS: Record<string, number> = { 分: 1, 角: 10, 拾: 1000, 佰: 10_000, 仟: 100_000 };
const GROUP_UNITS: Record<string, number> = { 元: 1, 万: 10_000, 亿: 100_000_000 };

/** Reads an amount back to fen without the library under test. */
function parseAmountInWords(text: string) {
  let [total, group, digit] = [0, 0, 0];
  for (const character of text) {
    const [digitUnit, groupUnit] = [DIGIT_UNITS[character], GROUP_UNITS[character]];
    if (digitUnit) group += digit * digitUnit;
    if (groupUnit) [total, group] = [total + (group + digit * 100) * groupUnit, 0];
    digit = Math.max(DIGITS.indexOf(character), 0);
  }
  return total + group;
}

// Uniform integers rarely hold runs of zeros, which is where the rules are intricate.
const amountsWithZeros = fc
  .array(fc.constantFrom('0', '0', '1', '7'), { minLength: 1, maxLength: 13 })
  .map((digits) => Number(digits.join('')) || 1);
const amounts = fc.oneof(fc.integer({ min: 1, max: MAX_AMOUNT_FEN }), amountsWithZeros);

test.each([
  [10_900, '壹佰零玖元整'],
  [1000, '壹拾元整'],
  [5, '伍分'],
  [250_830, '贰仟伍佰零捌元叁角'],
  [3_000_406, '叁万零肆元零陆分'],
])('%i fen is written %s', (fen, expected) => {
  expect(formatAmountInWords(fen)).toBe(expected);
});

test('an amount in words reads back as the same amount', () => {
  fc.assert(
    fc.property(amounts, (fen) => parseAmountInWords(formatAmountInWords(fen)) === fen),
    { numRuns: 5000 },
  );
});

test('only whole yuan end with 整', () => {
  fc.assert(
    fc.property(amounts, (fen) => formatAmountInWords(fen).endsWith('整') === (fen % 100 === 0)),
  );
});

test('a run of zeros is written as one 零', () => {
  fc.assert(fc.property(amounts, (fen) => !formatAmountInWords(fen).includes('零零')));
});
