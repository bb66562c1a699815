import { createFolder, createInvoice } from '@shipiao/test/fakes/records';
import { createInvoicesArbitrary } from '@shipiao/test/support/invoice-arbitrary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { suggestFolders } from './folder-suggestions';
import { summarizeFolders } from './folder-summary';

function createFiledInvoice(folderId, sellerName, issueDate) {
  return createInvoice({ folderId, sellerName, issueDate });
}

/** Returns [folder id, reason] pairs. A folder exists for each id that `invoices` refer to. */
function getSuggestions(inputs, invoices) {
  const folderIds = new Set(invoices.flatMap((invoice) => invoice.folderId ?? []));
  const folders = [...folderIds].map((id) => createFolder({ id }));
  const { summaries } = summarizeFolders(folders, invoices);
  return suggestFolders(inputs, summaries).map(({ summary, reason }) => [
    summary.folder.id,
    reason,
  ]);
}

const marchTrip = [
  createFiledInvoice('march-trip', 'Railway', '2026-03-10'),
  createFiledInvoice('march-trip', 'Hotel', '2026-03-13'),
];
const taxi = createInvoice({ sellerName: 'Taxi', issueDate: '2026-03-12' });

describe('suggestFolders', () => {
  it('ranks folders by their share of the seller’s invoices', () => {
    const invoices = ['meals', 'travel', 'travel'].map((id) =>
      createFiledInvoice(id, 'Taxi', '2025-01-01'),
    );
    expect(getSuggestions([taxi], invoices)).toEqual([
      ['travel', 'seller'],
      ['meals', 'seller'],
    ]);
  });

  it.each(['2026-03-08', '2026-03-12', '2026-03-15'])(
    'suggests a trip for %s, which is within two days of its dates',
    (issueDate) => {
      expect(getSuggestions([{ ...taxi, issueDate }], marchTrip)).toEqual([['march-trip', 'date']]);
    },
  );

  it('suggests nothing for a new seller outside every folder’s dates', () => {
    expect(getSuggestions([{ ...taxi, issueDate: '2026-03-16' }], marchTrip)).toEqual([]);
  });

  it('uses the travel date of a ticket that was invoiced later', () => {
    const ticket = { ...taxi, issueDate: '2026-05-01', travelDate: '2026-03-11' };
    expect(getSuggestions([ticket], marchTrip)).toEqual([['march-trip', 'date']]);
  });

  it('ranks the current trip above an earlier trip with the same seller', () => {
    const invoices = [createFiledInvoice('january-trip', 'Taxi', '2026-01-05'), ...marchTrip];
    expect(getSuggestions([taxi], invoices)).toEqual([
      ['march-trip', 'date'],
      ['january-trip', 'seller'],
    ]);
  });

  it('does not suggest a folder only because it spans the whole year', () => {
    const invoices = ['2026-01-01', '2026-12-31'].map((date) =>
      createFiledInvoice('office', 'Shop', date),
    );
    expect(getSuggestions([taxi], invoices)).toEqual([]);
  });

  it('does not treat missing seller names as the same seller', () => {
    const invoices = [createFiledInvoice('travel', null, '2025-01-01')];
    expect(getSuggestions([{ ...taxi, sellerName: null }], invoices)).toEqual([]);
  });

  it('does not count the moved invoices as evidence for their current folder', () => {
    expect(getSuggestions(marchTrip, marchTrip)).toEqual([]);
  });

  it('suggests at most three folders, each once', () => {
    const invoicesArbitrary = createInvoicesArbitrary(['a', 'b', 'c', 'd', 'e', 'f']);
    fc.assert(
      fc.property(invoicesArbitrary, (invoices) => {
        const folderIds = getSuggestions(invoices.slice(0, 1), invoices).map(([id]) => id);
        expect(folderIds).toEqual([...new Set(folderIds)].slice(0, 3));
      }),
    );
  });
});
