import type { Candidate } from '../../../extraction/toolkit';
import type { RegionOptions } from '../../../page-content';

/**
 * The red channel hides the stamp. Narrowing gives wide digits their usual proportions, and the
 * sharp, widened variant suits the meters that print narrow, bold digits.
 */
export const DOT_MATRIX_RETRIES: readonly RegionOptions[] = [
  { channel: 'red', strokeFilter: 'dotMatrix', widthScale: 0.75 },
  { channel: 'red', strokeFilter: 'blur', normalizeContrast: true, widthScale: 0.8 },
  { channel: 'red', normalizeContrast: true, widthScale: 1.3 },
  { channel: 'red', strokeFilter: 'dotMatrix', widthScale: 1 },
];

/** For tickets that some issuers print in dots and others in small solid type. */
export const MIXED_PRINT_RETRIES: readonly RegionOptions[] = [
  { channel: 'red', strokeFilter: 'dotMatrix', widthScale: 0.9 },
  { channel: 'red', normalizeContrast: true, widthScale: 1.2 },
  { channel: 'gray', strokeFilter: 'blur', normalizeContrast: true },
];

const UNFILTERED_CONFIDENCE_FACTOR = 0.88;

/**
 * The first recognition takes a slashed zero for an 8 or 9 with a high score. Discounting it forces
 * a second recognition with the dot-matrix filter, and lets that one win a disagreement.
 */
export function discountUnfiltered<Value>(candidate: Candidate<Value>): Candidate<Value> {
  return { ...candidate, confidence: candidate.confidence * UNFILTERED_CONFIDENCE_FACTOR };
}
