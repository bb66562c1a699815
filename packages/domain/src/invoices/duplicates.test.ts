import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getDuplicateKey, selectOriginal } from './duplicates';

describe('getDuplicateKey', () => {
  const vat = { invoiceCode: '1100000001', invoiceNumber: '00000001', issueDate: '2025-01-01' };
  const digital = { ...vat, invoiceCode: null, invoiceNumber: '25119000000000000001' };
  const ticket = { ...vat, invoiceCode: null, invoiceNumber: 'A000001' };

  it('ignores the date of an invoice with a code', () => {
    expect(getDuplicateKey({ ...vat, issueDate: '2025-02-02' })).toBe(getDuplicateKey(vat));
  });

  it('distinguishes equal numbers with different codes', () => {
    expect(getDuplicateKey({ ...vat, invoiceCode: '1100000002' })).not.toBe(getDuplicateKey(vat));
  });

  it('identifies a digital invoice by its number alone', () => {
    expect(getDuplicateKey({ ...digital, issueDate: null })).toBe(getDuplicateKey(digital));
  });

  it('distinguishes tickets with equal numbers and different dates', () => {
    const laterTicket = { ...ticket, issueDate: '2025-02-02' };
    expect(getDuplicateKey(laterTicket)).not.toBe(getDuplicateKey(ticket));
  });

  it('returns null without a number', () => {
    expect(getDuplicateKey({ ...vat, invoiceNumber: null })).toBeNull();
  });
});

describe('selectOriginal', () => {
  function createCopy(id, values) {
    const draft = { reimbursementId: null, isPaid: false, savedAt: null, createdAt: new Date(3) };
    return { ...draft, id, ...values };
  }

  const copiesByPriority = [
    createCopy('paid', { reimbursementId: 'a', isPaid: true, savedAt: new Date(9) }),
    createCopy('reimbursed', { reimbursementId: 'b', savedAt: new Date(8) }),
    createCopy('saved first', { savedAt: new Date(6), createdAt: new Date(5) }),
    createCopy('saved second', { savedAt: new Date(7), createdAt: new Date(4) }),
    createCopy('older draft', { createdAt: new Date(1) }),
    createCopy('newer draft', { createdAt: new Date(2) }),
  ];

  it('prefers paid, then reimbursed, then earliest saved, then earliest created', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(copiesByPriority), (copies) => {
        expect(selectOriginal(copies)).toBe(copiesByPriority.find((copy) => copies.includes(copy)));
      }),
    );
  });
});
