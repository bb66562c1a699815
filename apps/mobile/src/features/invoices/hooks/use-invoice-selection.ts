import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

const NO_IDS: ReadonlySet<string> = new Set();

export interface InvoiceSelection {
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  /** Deselects `invoiceIds` if all of them are selected, and selects them otherwise. */
  toggle: (invoiceIds: readonly string[]) => void;
  /** Enters selection mode with exactly `invoiceIds` selected. */
  start: (invoiceIds?: readonly string[]) => void;
  stop: () => void;
}

interface SelectionOptions {
  /** For pickers, which have no other mode. */
  isAlwaysActive?: boolean;
  /** If given, even empty, the selection starts active. */
  initialIds?: Iterable<string>;
}

export function areAllSelected(
  selectedIds: ReadonlySet<string>,
  invoiceIds: readonly string[],
): boolean {
  return invoiceIds.length > 0 && invoiceIds.every((id) => selectedIds.has(id));
}

function toggleIds(selectedIds: ReadonlySet<string>, invoiceIds: readonly string[]): Set<string> {
  if (!areAllSelected(selectedIds, invoiceIds)) return new Set([...selectedIds, ...invoiceIds]);
  const remainingIds = new Set(selectedIds);
  for (const id of invoiceIds) remainingIds.delete(id);
  return remainingIds;
}

export function useInvoiceSelection({
  isAlwaysActive = false,
  initialIds,
}: SelectionOptions = {}): InvoiceSelection {
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState(() => (initialIds ? new Set(initialIds) : null));
  const canStop = selectedIds !== null && !isAlwaysActive;

  useFocusEffect(
    useCallback(() => {
      if (!canStop || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [canStop]),
  );

  return {
    isActive: isAlwaysActive || selectedIds !== null,
    selectedIds: selectedIds ?? NO_IDS,
    toggle: (invoiceIds) => setSelectedIds((current) => toggleIds(current ?? NO_IDS, invoiceIds)),
    start: (invoiceIds) => setSelectedIds(new Set(invoiceIds)),
    stop: () => setSelectedIds(null),
  };
}
