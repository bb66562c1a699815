import { DataBoundary } from '@/components/data-boundary';
import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/tab-header';
import { useInvoices } from '@/features/sync/hooks/use-invoices';
import { useUploadItems } from '@/features/uploads/hooks/use-upload-items';
import { useTranslations } from '@/i18n';
import { useHideTabBar } from '@/navigation/use-hide-tab-bar';

import { FilteredInvoiceList } from '../components/filtered-invoice-list';
import { InvoicesHeader } from '../components/invoices-header';
import { NoInvoices } from '../components/no-invoices';
import { SelectionActionBar } from '../components/selection-action-bar';
import { useInvoiceFilter } from '../hooks/use-invoice-filter';
import { useInvoiceSelection } from '../hooks/use-invoice-selection';
import { invoiceListTranslations } from '../list-translations';

import type { ReactNode } from 'react';

export function InvoicesScreen(): ReactNode {
  const t = useTranslations(invoiceListTranslations);
  const { invoices, ...loadState } = useInvoices();
  const uploads = useUploadItems();
  const filterState = useInvoiceFilter(invoices);
  const selection = useInvoiceSelection();
  useHideTabBar(selection.isActive);

  const selectedInvoices = invoices.filter((invoice) => selection.selectedIds.has(invoice.id));
  const hasData = invoices.length > 0 || uploads.length > 0;

  return (
    <Screen>
      {hasData || selection.isActive ? (
        <InvoicesHeader
          selection={selection}
          visibleInvoices={filterState.matches}
          selectedInvoices={selectedInvoices}
        />
      ) : (
        <TabHeader title={t('title')} />
      )}
      <DataBoundary loadState={loadState} hasData={hasData} emptyState={<NoInvoices />}>
        <FilteredInvoiceList filterState={filterState} uploads={uploads} selection={selection} />
      </DataBoundary>
      <SelectionActionBar
        isVisible={selection.isActive}
        invoices={selectedInvoices}
        onComplete={selection.stop}
      />
    </Screen>
  );
}
