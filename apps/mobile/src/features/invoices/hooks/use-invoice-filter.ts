import { useMemo, useState } from 'react';

import { useFolders } from '@/features/folders/hooks/use-folders';

import { EMPTY_FILTER, filterInvoices, type InvoiceFilter } from '../model/invoice-filter';
import { searchInvoices } from '../model/invoice-search';
import { sortInvoices } from '../model/invoice-sections';

import type { Folder, Invoice } from '@shipiao/domain';

export interface InvoiceFilterState {
  query: string;
  filter: InvoiceFilter;
  /** The invoices that match both `query` and `filter`, newest first. */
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

  // The React Compiler would merge these steps and repeat all of them when `query` changes.
  const filter = useMemo(() => omitDeletedFolders(storedFilter, folders), [storedFilter, folders]);
  const sorted = useMemo(() => sortInvoices(invoices), [invoices]);
  const filtered = useMemo(() => filterInvoices(sorted, filter), [sorted, filter]);
  // Not deferred: FlashList mutates its layout while rendering, so a render must not be discarded.
  const matches = useMemo(() => searchInvoices(filtered, query), [filtered, query]);

  return {
    query,
    filter,
    matches,
    setQuery,
    updateFilter: (changes) => setStoredFilter((current) => ({ ...current, ...changes })),
    clearAll: () => {
      setQuery('');
      setStoredFilter(EMPTY_FILTER);
    },
  };
}
