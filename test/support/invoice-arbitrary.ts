import { INVOICE_TYPES, VERIFY_STATUSES, type Invoice } from '@shipiao/domain';
import fc from 'fast-check';

import { createInvoice } from '../fakes/records';

export const isoDateArbitrary = fc
  .date({ min: new Date('2024-01-01'), max: new Date('2026-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

/** Generates lists of invoices in every state, each in one of `folderIds` or in Unfiled. */
export function createInvoicesArbitrary(folderIds: string[] = []): fc.Arbitrary<Invoice[]> {
  const overridesArbitrary = fc.record({
    folderId: fc.constantFrom(null, ...folderIds),
    type: fc.constantFrom(...INVOICE_TYPES),
    status: fc.constantFrom('saved', 'saved', 'draft'),
    verifyStatus: fc.constantFrom(...VERIFY_STATUSES),
    issueDate: fc.option(isoDateArbitrary),
    totalAmount: fc.option(fc.integer({ min: -10_000, max: 100_000_000 })),
    sellerName: fc.option(fc.constantFrom('青禾文具', '云岚酒店', 'Acme（中国）')),
    duplicateOfId: fc.constantFrom(null, null, 'original-id'),
    reimbursementId: fc.constantFrom(null, 'reimbursement-id'),
  });
  return fc.array(overridesArbitrary.map(createInvoice), { maxLength: 40, size: 'max' });
}
