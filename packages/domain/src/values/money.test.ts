import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MAX_AMOUNT_FEN } from '../limits';
import { formatMoney, formatYuan, parseYuan } from './money';

const anyFen = fc.integer({ min: -MAX_AMOUNT_FEN, max: MAX_AMOUNT_FEN });

describe('parseYuan', () => {
  it.each([
    ['¥1,234.5', 123450],
    ['￥１，２３４．５０', 123450],
    [' 109 元', 10900],
    ['CNY 50.00', 5000],
    ['12。5', 1250],
    ['.5', 50],
    ['19.990000', 1999],
    ['¥-53.40', -5340],
  ])('parses %j as %i fen', (text, expectedFen) => {
    expect(parseYuan(text)).toBe(expectedFen);
  });

  it.each(['', '.', '¥', '1,23', '1.234', '1e3', '1.2.3', '--1', '9999999999.99'])(
    'rejects %j',
    (text) => {
      expect(parseYuan(text)).toBeNull();
    },
  );

  it('inverts formatYuan', () => {
    fc.assert(fc.property(anyFen, (fen) => parseYuan(formatYuan(fen)) === fen));
  });

  it('inverts formatMoney', () => {
    fc.assert(fc.property(anyFen, (fen) => parseYuan(formatMoney(fen)) === fen));
  });
});

describe('formatMoney', () => {
  it.each([
    [5, '¥0.05'],
    [123456789, '¥1,234,567.89'],
    [-100000, '-¥1,000.00'],
  ])('formats %i fen as %s', (fen, expectedText) => {
    expect(formatMoney(fen)).toBe(expectedText);
  });
});
