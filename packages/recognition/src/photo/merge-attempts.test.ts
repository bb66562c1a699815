import { CONFIDENCE_THRESHOLD, EMPTY_INVOICE_FIELDS } from '@shipiao/domain';
import { expect, test } from 'vitest';

import { mergeAttempts } from './merge-attempts';
import { getImageBox } from '../ocr/oriented-box';

const BOUNDS = { x: 0, y: 0, width: 100, height: 100 };
const TOTAL_BOX = { pageIndex: 0, x: 10, y: 20, width: 30, height: 10 };

function createAttempt(totalAmount: number | null, confidence: number, overrides = {}) {
  return {
    layoutName: 'taxi',
    fields: { ...EMPTY_INVOICE_FIELDS, type: 'taxi', totalAmount },
    confidence: { type: 0.99, totalAmount: confidence },
    boxes: totalAmount === null ? {} : { totalAmount: TOTAL_BOX },
    reversedInvoice: null,
    frame: getImageBox(BOUNDS),
    bounds: BOUNDS,
    ...overrides,
  };
}

test('a field that only one attempt found keeps its confidence', () => {
  expect(mergeAttempts(createAttempt(null, 0), createAttempt(1600, 0.9))).toMatchObject({
    fields: { totalAmount: 1600 },
    confidence: { totalAmount: 0.9 },
  });
});

test('two confident attempts that disagree give a low confidence', () => {
  const merged = mergeAttempts(createAttempt(1600, 0.95), createAttempt(1680, 0.9));
  expect(merged.confidence.totalAmount).toBeLessThan(CONFIDENCE_THRESHOLD);
});

test('agreement does not raise the confidence', () => {
  const merged = mergeAttempts(createAttempt(1600, 0.7), createAttempt(1600, 0.8));
  expect(merged.confidence.totalAmount).toBe(0.8);
});

test('attempts of different types give a low type confidence', () => {
  const fields = { ...EMPTY_INVOICE_FIELDS, totalAmount: 1600 };
  const merged = mergeAttempts(createAttempt(1600, 0.9), createAttempt(1600, 0.5, { fields }));
  expect(merged.confidence.type).toBeLessThan(CONFIDENCE_THRESHOLD);
});

test('a box from the second attempt moves to the frame of the first', () => {
  const frame = { ...getImageBox(BOUNDS), center: { x: 55, y: 57 } };
  const merged = mergeAttempts(createAttempt(null, 0), createAttempt(1600, 0.9, { frame }));
  expect(merged.boxes.totalAmount).toEqual({ ...TOTAL_BOX, x: 15, y: 27 });
});
