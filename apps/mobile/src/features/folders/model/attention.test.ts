import { createInvoice } from '@shipiao/test/fakes/records';
import { describe, expect, it } from 'vitest';

import { getAttentionGroups } from './attention';

describe('getAttentionGroups', () => {
  it.each([
    [{ status: 'draft' }, 'toReview'],
    [{ duplicateOfId: 'original-id' }, 'duplicate'],
    [{ verifyStatus: 'mismatch' }, 'failedCheck'],
    [{ verifyStatus: 'failed' }, 'failedCheck'],
    [{ verifyStatus: 'genuine', riskFlags: ['seller_dishonest'] }, 'risk'],
  ])('groups an invoice with %j under %s', (overrides, reason) => {
    const invoice = createInvoice(overrides);
    expect(getAttentionGroups([createInvoice(), invoice])).toEqual([
      { reason, invoices: [invoice] },
    ]);
  });

  it('does not ask to review a red invoice, which can never be saved', () => {
    expect(getAttentionGroups([createInvoice({ status: 'draft', totalAmount: -100 })])).toEqual([]);
  });
});
