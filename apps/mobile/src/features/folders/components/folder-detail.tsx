import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { DataBoundary, type LoadState } from '@/components/data-boundary';
import { EmptyState } from '@/components/empty-state';
import { Footer } from '@/components/footer';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { StackHeader } from '@/components/stack-header';
import { InvoiceList } from '@/features/invoices/components/invoice-list';
import { NoMatches } from '@/features/invoices/components/no-matches';
import { SelectionActionBar } from '@/features/invoices/components/selection-action-bar';
import { useInvoiceSelection } from '@/features/invoices/hooks/use-invoice-selection';
import { invoiceListTranslations } from '@/features/invoices/list-translations';
import { useUploadItems } from '@/features/uploads/hooks/use-upload-items';
import { commonTranslations, useTranslations } from '@/i18n';
import { goBack } from '@/navigation/go-back';
import { useIsOnline } from '@/services/connectivity';
import { SPACING } from '@/theme';

import { AllFiled } from './all-filed';
import { FilingButtons } from './filing-buttons';
import { FolderMenu } from './folder-menu';
import { FolderOverview } from './folder-overview';
import { SelectionStackHeader } from './selection-stack-header';
import { useFolderFilter } from '../hooks/use-folder-filter';
import { folderTranslations } from '../translations';

import type { FolderContents } from '../model/folder-summary';
import type { Folder } from '@shipiao/domain';

interface FolderDetailProps {
  /** Null is Unfiled. */
  folder: Folder | null;
  contents: FolderContents;
  loadState: LoadState;
}

export function FolderDetail({ folder, contents, loadState }: FolderDetailProps): ReactNode {
  const t = useTranslations(folderTranslations);
  const tList = useTranslations(invoiceListTranslations);
  const tCommon = useTranslations(commonTranslations);
  const isOnline = useIsOnline();
  const { invoices } = contents;
  const uploads = useUploadItems(folder?.id ?? null);
  const filterState = useFolderFilter(invoices);
  const selection = useInvoiceSelection();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const { query, matches, setQuery, clearAll } = filterState;
  const title = folder?.name ?? t('unfiled');
  const selectedInvoices = invoices.filter((invoice) => selection.selectedIds.has(invoice.id));

  // The overview makes way for search results, which the keyboard would otherwise cover.
  const listHeader = invoices.length > 0 && (
    <>
      {query === '' && <FolderOverview contents={contents} filterState={filterState} />}
      <View style={styles.toolbar}>
        <View style={styles.search}>
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={tList('searchPlaceholder')}
          />
        </View>
        {!selection.isActive && (
          <Button
            variant="text"
            label={tList('selection.start')}
            onPress={() => selection.start()}
          />
        )}
      </View>
    </>
  );
  const emptyState = folder ? (
    <EmptyState
      icon="folder-open-outline"
      title={t('detail.emptyTitle')}
      message={t('detail.emptyMessage')}
    >
      <FilingButtons folderId={folder.id} primaryAction="add" />
    </EmptyState>
  ) : (
    <AllFiled />
  );
  const hasData = invoices.length > 0 || uploads.length > 0;

  return (
    <Screen>
      {selection.isActive ? (
        <SelectionStackHeader
          title={title}
          exitLabel={tCommon('cancel')}
          onExit={selection.stop}
          selection={selection}
          visibleInvoices={matches}
          selectedInvoices={selectedInvoices}
        />
      ) : (
        <StackHeader
          title={title}
          right={
            <IconButton
              icon="ellipsis-horizontal"
              label={tCommon('more')}
              onPress={() => setIsMenuVisible(true)}
            />
          }
        />
      )}
      <DataBoundary loadState={loadState} hasData={hasData} emptyState={emptyState}>
        <InvoiceList
          invoices={matches}
          uploads={uploads}
          selection={selection}
          scrollResetKey={query}
          header={listHeader}
          emptyState={<NoMatches onClear={clearAll} />}
        />
      </DataBoundary>
      {folder && hasData && !selection.isActive && (
        <Footer note={isOnline ? undefined : t('detail.addNeedsConnection')}>
          <FilingButtons
            folderId={folder.id}
            primaryAction="scan"
            buttonStyle={styles.footerButton}
          />
        </Footer>
      )}
      <SelectionActionBar
        isVisible={selection.isActive}
        invoices={selectedInvoices}
        onComplete={selection.stop}
      />
      <FolderMenu
        isVisible={isMenuVisible}
        folder={folder}
        invoices={invoices}
        onClose={() => setIsMenuVisible(false)}
        onDeleted={goBack}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  search: { flex: 1 },
  footerButton: { flexGrow: 1, flexShrink: 1 },
});
