import { expect, it } from 'vitest';

import { needsAttention } from './message-attention';

function createMessage(result, errorCodes) {
  return {
    result,
    invoiceCount: result === 'imported' ? 1 : 0,
    skippedParts: errorCodes.map((errorCode) => ({ errorCode })),
  };
}

it('a skipped file needs attention even if other files were imported', () => {
  expect(needsAttention(createMessage('imported', ['no_invoice']))).toBe(true);
});

it('a message without files needs attention', () => {
  expect(needsAttention(createMessage('no_invoice', []))).toBe(true);
});

it.each(['imported', 'rejected'])('a repeated file needs no attention (result=%s)', (result) => {
  expect(needsAttention(createMessage(result, ['duplicate_file']))).toBe(false);
});
