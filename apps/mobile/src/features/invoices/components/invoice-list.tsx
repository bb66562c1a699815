import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListHost } from '@/components/list-host';
import { useListProps } from '@/components/use-list-props';
import { useInvoices } from '@/features/sync/hooks/use-invoices';
import { UploadRow } from '@/features/uploads/components/upload-row';
import { SPACING } from '@/theme';

import { InvoiceRow } from './invoice-row';
import { SectionHeader } from './section-header';
import { createListItems, type ListItem } from '../model/list-items';

import type { InvoiceSelection } from '../hooks/use-invoice-selection';
import type { UploadItem } from '@/features/uploads/upload-item';
import type { Invoice } from '@shipiao/domain';

interface InvoiceListProps {
  /** In the order of `sortInvoices`. */
  invoices: readonly Invoice[];
  uploads?: readonly UploadItem[];
  selection?: InvoiceSelection;
  getDisabledReason?: (invoice: Invoice) => string | null;
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: string;
  header?: ReactNode;
  emptyState?: ReactElement;
}

function openInvoice(invoice: Invoice): void {
  router.navigate({ pathname: '/review/[invoiceId]', params: { invoiceId: invoice.id } });
}

export function InvoiceList({
  invoices,
  uploads,
  selection,
  getDisabledReason,
  scrollResetKey,
  header,
  emptyState,
}: InvoiceListProps): ReactNode {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const { refresh } = useInvoices();
  const listProps = useListProps(listRef, { refresh, scrollResetKey });

  // A new upload is listed first, so the list scrolls there to show that it was queued.
  const uploadCount = uploads?.length ?? 0;
  const previousUploadCountRef = useRef(uploadCount);
  useEffect(() => {
    if (uploadCount > previousUploadCountRef.current)
      listRef.current?.scrollToTop({ animated: false });
    previousUploadCountRef.current = uploadCount;
  }, [uploadCount]);

  const { items, headerIndices } = createListItems(invoices, uploads);
  const toggle = selection?.toggle;
  const toggleInvoice = (invoice: Invoice): void => toggle?.([invoice.id]);
  const isSelectable = (invoice: Invoice): boolean => !getDisabledReason?.(invoice);

  function toggleWithHaptics(invoice: Invoice): void {
    void selectionAsync();
    toggleInvoice(invoice);
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'reviewHeader' || item.type === 'monthHeader') {
      return <SectionHeader item={item} selection={selection} isSelectable={isSelectable} />;
    }
    return (
      <View style={styles.row}>
        {item.type === 'upload' ? (
          <UploadRow item={item.upload} />
        ) : (
          <InvoiceRow
            invoice={item.invoice}
            isSelected={selection?.isActive ? selection.selectedIds.has(item.key) : undefined}
            disabledReason={getDisabledReason?.(item.invoice)}
            onPress={selection?.isActive ? toggleInvoice : openInvoice}
            onLongPress={selection && toggleWithHaptics}
          />
        )}
      </View>
    );
  }

  return (
    <ListHost>
      <FlashList
        {...listProps}
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        stickyHeaderIndices={headerIndices}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={emptyState}
      />
    </ListHost>
  );
}

// Items carry the gutter themselves, because a stuck header is drawn outside the content container.
const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
