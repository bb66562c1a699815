import { computeTotals } from '@shipiao/domain';
import { createFolder, createInvoice } from '@shipiao/test/fakes/records';
import { createInvoicesArbitrary } from '@shipiao/test/support/invoice-arbitrary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getDateSpan, getTypeShares, getUnclaimedAmount, summarizeFolders } from './folder-summary';

const folders = [createFolder(), createFolder()];
const invoicesArbitrary = createInvoicesArbitrary([folders[0].id, folders[1].id, 'unknown-id']);

function sumAmounts(parts) {
  return parts.reduce((sum, part) => sum + part.totalAmount, 0);
}

describe('summarizeFolders', () => {
  it('counts an invoice in an unknown folder as unfiled', () => {
    const invoice = createInvoice({ folderId: 'unknown-id' });
    expect(summarizeFolders(folders, [invoice]).unfiled.invoices).toEqual([invoice]);
  });

  it('has folder and Unfiled totals that add up to the account total', () => {
    fc.assert(
      fc.property(invoicesArbitrary, (invoices) => {
        const { unfiled, summaries } = summarizeFolders(folders, invoices);
        const totals = [unfiled, ...summaries].map((contents) => contents.totals);
        expect(sumAmounts(totals)).toBe(computeTotals(invoices).totalAmount);
      }),
    );
  });
});

describe('getTypeShares', () => {
  it('orders types by amount, largest first', () => {
    const invoices = [
      createInvoice({ type: 'taxi', totalAmount: 3000 }),
      createInvoice({ type: 'taxi', totalAmount: 2000 }),
      createInvoice({ type: 'train', totalAmount: 9000 }),
    ];
    expect(getTypeShares(invoices)).toEqual([
      { type: 'train', invoiceCount: 1, totalAmount: 9000 },
      { type: 'taxi', invoiceCount: 2, totalAmount: 5000 },
    ]);
  });

  it('has amounts that add up to the folder total', () => {
    fc.assert(
      fc.property(invoicesArbitrary, (invoices) => {
        expect(sumAmounts(getTypeShares(invoices))).toBe(computeTotals(invoices).totalAmount);
      }),
    );
  });
});

describe('getDateSpan', () => {
  it('spans the known dates', () => {
    const dates = ['2026-03-05', null, '2025-12-30', '2026-01-02'];
    expect(getDateSpan(dates)).toEqual({ from: '2025-12-30', to: '2026-03-05' });
  });

  it('returns null when no date is known', () => {
    expect(getDateSpan([null])).toBeNull();
  });
});

describe('getUnclaimedAmount', () => {
  it.each([
    ['an invoice in a reimbursement', { reimbursementId: 'reimbursement-id' }],
    ['a draft', { status: 'draft' }],
    ['a duplicate', { duplicateOfId: 'original-id' }],
    ['a voided invoice', { verifyStatus: 'voided' }],
  ])('excludes %s', (_description, overrides) => {
    expect(
      getUnclaimedAmount([createInvoice({ totalAmount: 700 }), createInvoice(overrides)]),
    ).toBe(700);
  });
});
