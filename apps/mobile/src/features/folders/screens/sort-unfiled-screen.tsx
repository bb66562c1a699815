import { DataBoundary } from '@/components/data-boundary';
import { Screen } from '@/components/screen';
import { FilteredInvoiceList } from '@/features/invoices/components/filtered-invoice-list';
import { SelectionActionBar } from '@/features/invoices/components/selection-action-bar';
import { useInvoiceFilter } from '@/features/invoices/hooks/use-invoice-filter';
import { useInvoiceSelection } from '@/features/invoices/hooks/use-invoice-selection';
import { commonTranslations, useTranslations } from '@/i18n';
import { goBack } from '@/navigation/go-back';

import { AllFiled } from '../components/all-filed';
import { SelectionStackHeader } from '../components/selection-stack-header';
import { useFolderSummaries } from '../hooks/use-folder-summaries';
import { folderTranslations } from '../translations';

import type { FilterGroup } from '@/features/invoices/model/invoice-filter';
import type { ReactNode } from 'react';

const FILTER_GROUPS: readonly FilterGroup[] = ['dateRange', 'types', 'statuses', 'isReimbursed'];

/** Unfiled in selection mode. It stays in that mode, so one batch after another can be filed. */
export function SortUnfiledScreen(): ReactNode {
  const t = useTranslations(folderTranslations);
  const tCommon = useTranslations(commonTranslations);
  const { unfiled, isLoaded, loadState } = useFolderSummaries();
  const filterState = useInvoiceFilter(unfiled.invoices);
  const selection = useInvoiceSelection({ isAlwaysActive: true });
  const selectedInvoices = unfiled.invoices.filter(({ id }) => selection.selectedIds.has(id));

  function startNextBatch(): void {
    const hasMatchesLeft = filterState.matches.some(({ id }) => !selection.selectedIds.has(id));
    if (!hasMatchesLeft) filterState.clearAll();
    selection.start();
  }

  return (
    <Screen>
      <SelectionStackHeader
        title={t('unfiled')}
        exitLabel={tCommon('done')}
        onExit={goBack}
        selection={selection}
        visibleInvoices={filterState.matches}
        selectedInvoices={selectedInvoices}
      />
      <DataBoundary
        loadState={loadState}
        hasData={isLoaded && unfiled.invoices.length > 0}
        emptyState={<AllFiled />}
      >
        <FilteredInvoiceList
          filterState={filterState}
          groups={FILTER_GROUPS}
          selection={selection}
        />
      </DataBoundary>
      <SelectionActionBar
        isVisible={unfiled.invoices.length > 0}
        invoices={selectedInvoices}
        onComplete={startNextBatch}
      />
    </Screen>
  );
}
