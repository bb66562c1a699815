import { selectionAsync } from 'expo-haptics';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DataBoundary } from '@/components/data-boundary';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { useTranslations } from '@/i18n';
import { DURATION_MS, SPACING } from '@/theme';

import { FolderList } from '../components/folder-list';
import { FolderMenu } from '../components/folder-menu';
import { FoldersHeader } from '../components/folders-header';
import { NoFolders } from '../components/no-folders';
import { UnfiledCard } from '../components/unfiled-card';
import { useFolderOrderStore } from '../folder-order-store';
import { useFolderSummaries } from '../hooks/use-folder-summaries';
import {
  MAX_FOLDER_COUNT_WITHOUT_SEARCH,
  searchSummaries,
  sortSummaries,
} from '../model/folder-order';
import { folderTranslations } from '../translations';

import type { FolderSummary } from '../model/folder-summary';
import type { Folder } from '@shipiao/domain';

const HIGHLIGHT_DURATION_MS = DURATION_MS.highlight + DURATION_MS.slow;

export function FoldersScreen(): ReactNode {
  const t = useTranslations(folderTranslations);
  const { unfiled, summaries, isLoaded, loadState } = useFolderSummaries();
  const order = useFolderOrderStore((state) => state.order);
  const [query, setQuery] = useState('');
  const [newFolderId, setNewFolderId] = useState<string | null>(null);
  // Kept after the menu closes, for its exit animation and for the rename sheet that it opens.
  const [menuTarget, setMenuTarget] = useState<FolderSummary | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  useEffect(() => {
    if (newFolderId === null) return;
    const timer = setTimeout(() => setNewFolderId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [newFolderId]);

  function revealFolder(folder: Folder): void {
    setQuery('');
    setNewFolderId(folder.id);
  }

  function openMenu(summary: FolderSummary): void {
    void selectionAsync();
    setMenuTarget(summary);
    setIsMenuVisible(true);
  }

  const isSearching = query !== '';
  const emptyState = isSearching ? (
    <EmptyState icon="search-outline" title={t('noMatch.title')} message={t('noMatch.message')} />
  ) : (
    <NoFolders onCreated={revealFolder} />
  );

  return (
    <Screen>
      <FoldersHeader onCreated={revealFolder} />
      <DataBoundary loadState={loadState} hasData={isLoaded}>
        {(isSearching || summaries.length > MAX_FOLDER_COUNT_WITHOUT_SEARCH) && (
          <View style={styles.search}>
            <SearchField
              value={query}
              onChangeText={setQuery}
              placeholder={t('searchPlaceholder')}
            />
          </View>
        )}
        <FolderList
          summaries={searchSummaries(sortSummaries(summaries, order), query)}
          newFolderId={newFolderId}
          scrollResetKey={`${order}:${query}`}
          header={!isSearching && <UnfiledCard contents={unfiled} />}
          emptyState={emptyState}
          onLongPress={openMenu}
          onRefresh={loadState.refresh}
        />
      </DataBoundary>
      {menuTarget && (
        <FolderMenu
          isVisible={isMenuVisible}
          folder={menuTarget.folder}
          invoices={menuTarget.invoices}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
