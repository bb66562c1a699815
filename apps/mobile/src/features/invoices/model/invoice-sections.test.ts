import { computeTotals } from '@shipiao/domain';
import { createInvoice } from '@shipiao/test/fakes/records';
import { createInvoicesArbitrary } from '@shipiao/test/support/invoice-arbitrary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getIds } from './collections';
import { createSections, sortInvoices } from './invoice-sections';

const getSections = (invoices) => createSections(sortInvoices(invoices));

function getListedIds(invoices) {
  const { toReview, months } = getSections(invoices);
  return getIds([...toReview, ...months.flatMap((section) => section.invoices)]);
}

describe('createSections', () => {
  it('orders months and their invoices newest first', () => {
    const [december, earlyMarch, lateMarch] = ['2025-12-31', '2026-03-01', '2026-03-20'].map(
      (issueDate) => createInvoice({ issueDate }),
    );
    expect(getSections([december, earlyMarch, lateMarch]).months).toMatchObject([
      { month: '2026-03', invoices: [lateMarch, earlyMarch] },
      { month: '2025-12', invoices: [december] },
    ]);
  });

  it('lists a draft for review and in no month', () => {
    const draft = createInvoice({ status: 'draft' });
    expect(getSections([draft])).toEqual({ toReview: [draft], months: [] });
  });

  it('lists a red invoice in its month without adding it to the total', () => {
    const redInvoice = createInvoice({ status: 'draft', totalAmount: -500 });
    expect(getSections([redInvoice])).toMatchObject({
      toReview: [],
      months: [{ invoices: [redInvoice], totals: { totalAmount: 0 } }],
    });
  });

  it('lists an undated red invoice in the Beijing month of its creation', () => {
    const createdAt = '2026-03-31T17:00:00.000Z';
    const invoice = createInvoice({
      status: 'draft',
      totalAmount: -500,
      issueDate: null,
      createdAt,
    });
    expect(getSections([invoice]).months).toMatchObject([{ month: '2026-04' }]);
  });

  it('lists every invoice exactly once', () => {
    fc.assert(
      fc.property(createInvoicesArbitrary(), (invoices) => {
        expect(getListedIds(invoices).sort()).toEqual(getIds(invoices).sort());
      }),
    );
  });

  it('gives the same order for any input order', () => {
    fc.assert(
      fc.property(createInvoicesArbitrary(), (invoices) => {
        expect(getListedIds(invoices.toReversed())).toEqual(getListedIds(invoices));
      }),
    );
  });

  it('has month totals that add up to the account total', () => {
    fc.assert(
      fc.property(createInvoicesArbitrary(), (invoices) => {
        const { months } = getSections(invoices);
        const sum = months.reduce((total, { totals }) => total + totals.totalAmount, 0);
        expect(sum).toBe(computeTotals(invoices).totalAmount);
      }),
    );
  });
});
