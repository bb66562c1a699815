import { computeTotals } from '@shipiao/domain';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { DataBoundary } from '@/components/data-boundary';
import { EmptyState } from '@/components/empty-state';
import { Footer } from '@/components/footer';
import { Screen } from '@/components/screen';
import { FilteredInvoiceList } from '@/features/invoices/components/filtered-invoice-list';
import { useBulkActionBlocker } from '@/features/invoices/hooks/use-bulk-action-blocker';
import { useExclusionNote } from '@/features/invoices/hooks/use-exclusion-note';
import { useInvoiceFilter } from '@/features/invoices/hooks/use-invoice-filter';
import { useInvoiceSelection } from '@/features/invoices/hooks/use-invoice-selection';
import { useInvoices } from '@/features/sync/hooks/use-invoices';
import { commonTranslations, useTranslations } from '@/i18n';
import { goBack } from '@/navigation/go-back';

import { SelectionStackHeader } from '../components/selection-stack-header';
import { useFolders } from '../hooks/use-folders';
import { useMoveInvoices } from '../hooks/use-move-invoices';
import { folderTranslations } from '../translations';

import type { ReactNode } from 'react';

export function AddToFolderScreen({ folderId }: { folderId: string }): ReactNode {
  const t = useTranslations(folderTranslations);
  const tCommon = useTranslations(commonTranslations);
  const { invoices, ...loadState } = useInvoices();
  const { folders, isLoaded } = useFolders();
  const moveInvoices = useMoveInvoices();
  const selection = useInvoiceSelection({ isAlwaysActive: true });

  const candidates = invoices.filter((invoice) => invoice.folderId !== folderId);
  const hasUnfiled = candidates.some((invoice) => invoice.folderId === null);
  const filterState = useInvoiceFilter(candidates, { folderIds: hasUnfiled ? [null] : [] });
  const selectedInvoices = candidates.filter((invoice) => selection.selectedIds.has(invoice.id));
  const count = selectedInvoices.length;
  const blocker = useBulkActionBlocker(count);
  const exclusionNote = useExclusionNote(computeTotals(selectedInvoices));
  const folder = folders.find(({ id }) => id === folderId);

  function addSelection(): void {
    if (folder) moveInvoices(selectedInvoices, folder);
    goBack();
  }

  return (
    <Screen>
      <SelectionStackHeader
        title={t('detail.addInvoices')}
        exitLabel={tCommon('cancel')}
        onExit={goBack}
        selection={selection}
        visibleInvoices={filterState.matches}
        selectedInvoices={selectedInvoices}
      />
      <DataBoundary
        loadState={loadState}
        hasData={candidates.length > 0}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title={t('add.emptyTitle')}
            message={t('add.emptyMessage')}
          />
        }
      >
        <FilteredInvoiceList filterState={filterState} selection={selection} />
      </DataBoundary>
      <Footer note={isLoaded && !folder ? t('detail.missingTitle') : (blocker ?? exclusionNote)}>
        <Button
          size="large"
          label={count === 0 ? t('add.choose') : t('add.submit', { count })}
          disabled={count === 0 || blocker !== undefined || !folder}
          onPress={addSelection}
          style={styles.button}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
