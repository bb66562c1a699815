import { useScrollToTop } from 'expo-router';
import { useEffect, type RefObject } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { LIST_CONTENT } from '@/theme';

import { usePendingAction } from './use-pending-action';

import type { FlashListProps, FlashListRef } from '@shopify/flash-list';

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: LIST_CONTENT.paddingBottom },
});

const STATIC_PROPS = {
  // Anchoring would keep a new first row above the top edge, out of sight.
  maintainVisibleContentPosition: { disabled: true },
  // The default on phones. FlashList doubles it on web.
  drawDistance: 250,
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
  // react-native-web blurs the input at every scroll, including one caused by a new search result.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  contentContainerStyle: styles.content,
} as const satisfies Partial<FlashListProps<unknown>>;

type ListProps = typeof STATIC_PROPS & { refreshing: boolean; onRefresh: () => void };

interface ListOptions {
  refresh: () => Promise<unknown>;
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: string;
}

/** The behavior of a full-screen FlashList: pull to refresh, scroll to top and the keyboard. */
export function useListProps<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  { refresh, scrollResetKey }: ListOptions,
): ListProps {
  const { isPending, runAction } = usePendingAction(refresh);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [listRef, scrollResetKey]);

  return { ...STATIC_PROPS, refreshing: isPending, onRefresh: runAction };
}
