import { normalizeIdentifier, type Invoice } from '@shipiao/domain';

// Invoices are immutable, so each one is normalized once instead of at every keystroke.
const searchTextCache = new WeakMap<Invoice, string>();

function getSearchText(invoice: Invoice): string {
  let searchText = searchTextCache.get(invoice);
  if (searchText === undefined) {
    // A ticket without a seller is titled by its route, so the route is searchable too.
    const { invoiceNumber, sellerName, origin, destination } = invoice;
    searchText = normalizeIdentifier([invoiceNumber, sellerName, origin, destination].join('|'));
    searchTextCache.set(invoice, searchText);
  }
  return searchText;
}

/** Returns the invoices that contain every word of `query`, ignoring case and character width. */
export function searchInvoices(invoices: readonly Invoice[], query: string): readonly Invoice[] {
  const terms = query.split(/\s+/).map(normalizeIdentifier).filter(Boolean);
  if (terms.length === 0) return invoices;

  return invoices.filter((invoice) => {
    const searchText = getSearchText(invoice);
    return terms.every((term) => searchText.includes(term));
  });
}
