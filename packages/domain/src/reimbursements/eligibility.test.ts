import { expect, test } from 'vitest';

import { getReimbursementExclusionReason } from './eligibility';

const CLAIMABLE_INVOICE = {
  status: 'saved',
  totalAmount: 100,
  duplicateOfId: null,
  verifyStatus: 'unchecked',
  reimbursementId: null,
} as const;

test('a saved invoice can be claimed without being verified', () => {
  expect(getReimbursementExclusionReason(CLAIMABLE_INVOICE, null)).toBeNull();
});

test('an invoice is not excluded from the reimbursement that it is in', () => {
  const invoice = { ...CLAIMABLE_INVOICE, reimbursementId: 'own' };
  expect(getReimbursementExclusionReason(invoice, 'own')).toBeNull();
});

test.each([
  [{ reimbursementId: 'other' }, 'already_claimed'],
  [{ status: 'draft' }, 'draft'],
  [{ status: 'draft', totalAmount: -100 }, 'red_invoice'],
  [{ duplicateOfId: 'original' }, 'duplicate'],
  [{ verifyStatus: 'voided' }, 'voided'],
  [{ verifyStatus: 'red_reversed' }, 'red_reversed'],
] as const)('an invoice with %j is excluded as %s', (overrides, expectedReason) => {
  const invoice = { ...CLAIMABLE_INVOICE, ...overrides };
  expect(getReimbursementExclusionReason(invoice, 'own')).toBe(expectedReason);
});
