import { FilterToolbar } from './filter-toolbar';
import { InvoiceList } from './invoice-list';
import { NoMatches } from './no-matches';

import type { InvoiceFilterState } from '../hooks/use-invoice-filter';
import type { FilterGroup } from '../model/invoice-filter';
import type { ComponentProps, ReactNode } from 'react';

interface FilteredInvoiceListProps extends Pick<
  ComponentProps<typeof InvoiceList>,
  'uploads' | 'selection' | 'getDisabledReason'
> {
  filterState: InvoiceFilterState;
  groups?: readonly FilterGroup[];
}

/** The month list under a pinned search field and filter chips. */
export function FilteredInvoiceList({
  filterState,
  groups,
  ...listProps
}: FilteredInvoiceListProps): ReactNode {
  const { query, filter, matches, clearAll } = filterState;

  return (
    <>
      <FilterToolbar filterState={filterState} groups={groups} />
      <InvoiceList
        {...listProps}
        invoices={matches}
        scrollResetKey={JSON.stringify([query, filter])}
        emptyState={<NoMatches onClear={clearAll} />}
      />
    </>
  );
}
