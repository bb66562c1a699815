import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeCreditCodeCheckCharacter, hasTaxIdChecksumError } from './tax-id';

const anyCreditCodePrefix = fc.stringMatching(/^91\d{6}MA[0-9A-HJ-NP-RTUWXY]{7}$/);

describe('hasTaxIdChecksumError', () => {
  it('accepts a credit code that ends in its check character', () => {
    fc.assert(
      fc.property(anyCreditCodePrefix, (prefix) => {
        expect(hasTaxIdChecksumError(prefix + computeCreditCodeCheckCharacter(prefix))).toBe(false);
      }),
    );
  });

  it('detects any one changed region digit', () => {
    fc.assert(
      fc.property(anyCreditCodePrefix, fc.integer({ min: 2, max: 7 }), (prefix, index) => {
        const characters = [...prefix, computeCreditCodeCheckCharacter(prefix)];
        characters[index] = String((Number(characters[index]) + 1) % 10);
        expect(hasTaxIdChecksumError(characters.join(''))).toBe(true);
      }),
    );
  });

  it('weights the first two characters by 1 and 3', () => {
    // 31 - (9 × 1 + 1 × 3) = 19, the index of "K" in the alphabet.
    expect(hasTaxIdChecksumError('91000000000000000K')).toBe(false);
  });

  it('accepts a citizen ID number with a MOD 11-2 check character', () => {
    // (1 × 7 + 1 × 9) mod 11 = 5, which maps to "7".
    expect(hasTaxIdChecksumError('110000000000000007')).toBe(false);
  });

  it('does not check a 15-character tax ID', () => {
    expect(hasTaxIdChecksumError('110000123456789')).toBe(false);
  });
});
