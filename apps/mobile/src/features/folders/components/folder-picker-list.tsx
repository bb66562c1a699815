import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { ErrorBanner } from '@/components/error-banner';
import { SheetRow } from '@/components/sheet-row';
import { useTranslations } from '@/i18n';
import { useOfflineReason } from '@/services/use-offline-reason';
import { SPACING } from '@/theme';

import { useFolderOrderStore } from '../folder-order-store';
import { useFolderSummaries } from '../hooks/use-folder-summaries';
import { searchSummaries, sortSummaries } from '../model/folder-order';
import { suggestFolders, type SuggestionInput } from '../model/folder-suggestions';
import { folderTranslations } from '../translations';

import type { FolderSummary } from '../model/folder-summary';
import type { Folder } from '@shipiao/domain';

// FlatList's default of 21 screens would render 200 folders while the sheet opens.
const RENDERED_SCREEN_COUNT = 3;

export interface FolderChoiceProps {
  /** The invoices being filed. They determine which folders are suggested. */
  invoices: readonly SuggestionInput[];
  /** Null is Unfiled. Undefined means that the invoices are in different folders. */
  currentFolderId: string | null | undefined;
  onSelect: (folder: Folder | null) => void;
}

interface FolderPickerListProps extends FolderChoiceProps {
  query: string;
  onCreate: () => void;
}

export function FolderPickerList({
  invoices,
  currentFolderId,
  query,
  onSelect,
  onCreate,
}: FolderPickerListProps): ReactNode {
  const t = useTranslations(folderTranslations);
  const offlineReason = useOfflineReason();
  const order = useFolderOrderStore((state) => state.order);
  const { unfiled, summaries, isLoaded, loadState } = useFolderSummaries();
  // A move clears the selection, which must not reorder the rows while the sheet closes.
  const [initial] = useState({ invoices, currentFolderId });

  // The React Compiler would repeat the ranking at every keystroke.
  const { rankedSummaries, reasons } = useMemo(() => {
    const suggestions = suggestFolders(initial.invoices, summaries).filter(
      ({ summary }) => summary.folder.id !== initial.currentFolderId,
    );
    const reasons = new Map(suggestions.map(({ summary, reason }) => [summary, reason]));
    const others = sortSummaries(summaries, order).filter((summary) => !reasons.has(summary));
    return { rankedSummaries: [...reasons.keys(), ...others], reasons };
  }, [initial, summaries, order]);

  function renderFolder({ item }: { item: FolderSummary }): ReactElement {
    const reason = reasons.get(item);
    return (
      <SheetRow
        icon={reason ? 'sparkles-outline' : 'folder-outline'}
        label={item.folder.name}
        description={reason && t(`suggestions.${reason}`)}
        value={String(item.invoices.length)}
        isChecked={item.folder.id === currentFolderId}
        onPress={() => onSelect(item.folder)}
      />
    );
  }

  return (
    <FlatList
      data={searchSummaries(rankedSummaries, query)}
      renderItem={renderFolder}
      keyExtractor={(summary) => summary.folder.id}
      windowSize={RENDERED_SCREEN_COUNT}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {!isLoaded && loadState.error && (
            <ErrorBanner error={loadState.error} onRetry={loadState.refresh} />
          )}
          <SheetRow
            icon="add-circle-outline"
            label={t('newFolder')}
            description={offlineReason ?? query.trim()}
            disabled={offlineReason !== undefined}
            onPress={onCreate}
          />
          {query === '' && (
            <SheetRow
              icon="file-tray-outline"
              label={t('unfiled')}
              value={String(unfiled.invoices.length)}
              isChecked={currentFolderId === null}
              onPress={() => onSelect(null)}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
