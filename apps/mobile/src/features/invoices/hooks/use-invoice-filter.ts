import { useDeferredValue, useState } from 'react';

import { useFolders } from '@/features/folders/hooks/use-folders';

import { EMPTY_FILTER, filterInvoices, type InvoiceFilter } from '../model/invoice-filter';
import { searchInvoices } from '../model/invoice-search';

import type { Folder, Invoice } from '@shipiao/domain';

export interface InvoiceFilterState {
  query: string;
  filter: InvoiceFilter;
  /** The invoices that match both `query` and `filter`. */
  matches: readonly Invoice[];
  setQuery: (query: string) => void;
  updateFilter: (changes: Partial<InvoiceFilter>) => void;
  clearAll: () => void;
}

function omitDeletedFolders(filter: InvoiceFilter, folders: readonly Folder[]): InvoiceFilter {
  const folderIds = filter.folderIds.filter(
    (folderId) => folderId === null || folders.some((folder) => folder.id === folderId),
  );
  return folderIds.length === filter.folderIds.length ? filter : { ...filter, folderIds };
}

export function useInvoiceFilter(
  invoices: readonly Invoice[],
  initialFilter?: Partial<InvoiceFilter>,
): InvoiceFilterState {
  const { folders } = useFolders();
  const [query, setQuery] = useState('');
  const [storedFilter, setStoredFilter] = useState({ ...EMPTY_FILTER, ...initialFilter });
  // Keeps typing responsive while a long list renders.
  const deferredQuery = useDeferredValue(query);
  const filter = omitDeletedFolders(storedFilter, folders);

  return {
    query,
    filter,
    matches: searchInvoices(filterInvoices(invoices, filter), deferredQuery),
    setQuery,
    updateFilter: (changes) => setStoredFilter((current) => ({ ...current, ...changes })),
    clearAll: () => {
      setQuery('');
      setStoredFilter(EMPTY_FILTER);
    },
  };
}
