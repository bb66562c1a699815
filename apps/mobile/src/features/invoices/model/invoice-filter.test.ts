import { createInvoice } from '@shipiao/test/fakes/records';
import { createInvoicesArbitrary } from '@shipiao/test/support/invoice-arbitrary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createDateRange } from './date-range';
import { EMPTY_FILTER, filterInvoices } from './invoice-filter';

const taxi = createInvoice({ type: 'taxi', folderId: 'travel', issueDate: '2026-02-03' });
const train = createInvoice({ type: 'train', folderId: 'travel', reimbursementId: 'march' });
const office = createInvoice({ type: 'vat_special', verifyStatus: 'genuine' });

function applyFilter(changes, invoices = [taxi, train, office]) {
  return filterInvoices(invoices, { ...EMPTY_FILTER, ...changes });
}

describe('filterInvoices', () => {
  it.each([
    ['a folder', { folderIds: ['travel'] }, [taxi, train]],
    ['Unfiled', { folderIds: [null] }, [office]],
    ['any of several types', { types: ['taxi', 'vat_special'] }, [taxi, office]],
    ['a verification status', { statuses: ['genuine'] }, [office]],
    ['membership of a reimbursement', { isReimbursed: true }, [train]],
    ['an issue date range', { dateRange: createDateRange('lastMonth', '2026-03-15') }, [taxi]],
  ])('selects by %s', (_description, changes, expected) => {
    expect(applyFilter(changes)).toEqual(expected);
  });

  it('requires every group to match', () => {
    expect(applyFilter({ folderIds: ['travel'], isReimbursed: false })).toEqual([taxi]);
  });

  it('keeps every invoice when the filter is empty', () => {
    fc.assert(
      fc.property(createInvoicesArbitrary(['travel']), (invoices) => {
        expect(applyFilter({}, invoices)).toHaveLength(invoices.length);
      }),
    );
  });
});
