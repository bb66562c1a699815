import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListHost } from '@/components/list-host';
import { useListProps } from '@/components/use-list-props';
import { SPACING } from '@/theme';

import { FolderCard } from './folder-card';
import { NewCardHighlight } from './new-card-highlight';

import type { FolderSummary } from '../model/folder-summary';

interface FolderListProps {
  summaries: readonly FolderSummary[];
  /** The list scrolls to this folder and highlights it. */
  newFolderId: string | null;
  scrollResetKey: string;
  header: ReactNode;
  emptyState: ReactElement;
  onLongPress: (summary: FolderSummary) => void;
  onRefresh: () => Promise<unknown>;
}

export function FolderList({
  summaries,
  newFolderId,
  scrollResetKey,
  header,
  emptyState,
  onLongPress,
  onRefresh,
}: FolderListProps): ReactNode {
  const listRef = useRef<FlashListRef<FolderSummary>>(null);
  const listProps = useListProps(listRef, { refresh: onRefresh, scrollResetKey });
  const newFolderIndex = summaries.findIndex(({ folder }) => folder.id === newFolderId);

  useEffect(() => {
    if (newFolderIndex < 0) return;
    void listRef.current?.scrollToIndex({ index: newFolderIndex, viewPosition: 0.5 });
  }, [newFolderIndex]);

  function renderItem({ item }: { item: FolderSummary }): ReactElement {
    const card = <FolderCard summary={item} onLongPress={onLongPress} />;
    return (
      <View style={styles.item}>
        {item.folder.id === newFolderId ? <NewCardHighlight>{card}</NewCardHighlight> : card}
      </View>
    );
  }

  return (
    <ListHost>
      <FlashList
        {...listProps}
        ref={listRef}
        data={summaries}
        renderItem={renderItem}
        keyExtractor={(summary) => summary.folder.id}
        ListHeaderComponent={
          header ? <View style={[styles.item, styles.header]}>{header}</View> : null
        }
        ListEmptyComponent={emptyState}
      />
    </ListHost>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
