import { EMPTY_INVOICE_FIELDS, MAX_AMOUNT_FEN } from '@shipiao/domain';
import { describe, expect, it } from 'vitest';

import { normalizeRecognition } from './normalize-recognition';

function normalizeFields(values) {
  const fields = { ...EMPTY_INVOICE_FIELDS, ...values };
  return normalizeRecognition({ fields, confidence: { totalAmount: 1 }, boxes: {} });
}

describe('normalizeRecognition', () => {
  it('clears an out-of-range value and marks it low-confidence', () => {
    expect(normalizeFields({ totalAmount: MAX_AMOUNT_FEN + 1 })).toMatchObject({
      fields: { totalAmount: null },
      confidence: { totalAmount: 0 },
    });
  });

  it('removes characters that PostgreSQL cannot store', () => {
    expect(normalizeFields({ sellerName: '示例\0商贸' }).fields.sellerName).toBe('示例商贸');
  });
});
