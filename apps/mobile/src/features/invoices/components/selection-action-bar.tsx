import { computeTotals, type Folder, type Invoice } from '@shipiao/domain';
import { useState, type ReactNode } from 'react';

import { ActionBar, type BarAction } from '@/components/action-bar';
import { FolderPickerSheet } from '@/features/folders/components/folder-picker-sheet';
import { useMoveInvoices } from '@/features/folders/hooks/use-move-invoices';
import { commonTranslations, useTranslations } from '@/i18n';

import { useBulkActionBlocker } from '../hooks/use-bulk-action-blocker';
import { useDeleteInvoices } from '../hooks/use-delete-invoices';
import { useExclusionNote } from '../hooks/use-exclusion-note';
import { useOutputActions } from '../hooks/use-output-actions';
import { invoiceListTranslations } from '../list-translations';

interface SelectionActionBarProps {
  /** The component stays mounted while hidden, so its sheet can finish closing. */
  isVisible: boolean;
  invoices: readonly Invoice[];
  /** Called after the invoices are moved or deleted. The other actions keep the selection. */
  onComplete: () => void;
}

/** Returns undefined if the invoices are in different folders. */
function getSharedFolderId(invoices: readonly Invoice[]): string | null | undefined {
  const folderId = invoices[0]?.folderId;
  return invoices.every((invoice) => invoice.folderId === folderId) ? folderId : undefined;
}

export function SelectionActionBar({
  isVisible,
  invoices,
  onComplete,
}: SelectionActionBarProps): ReactNode {
  const t = useTranslations(invoiceListTranslations);
  const tCommon = useTranslations(commonTranslations);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const outputActions = useOutputActions(invoices);
  const moveInvoices = useMoveInvoices();
  const deleteInvoices = useDeleteInvoices();
  const blocker = useBulkActionBlocker(invoices.length);
  const exclusionNote = useExclusionNote(computeTotals(invoices));

  function moveSelection(folder: Folder | null): void {
    moveInvoices(invoices, folder);
    onComplete();
  }

  async function deleteSelection(): Promise<void> {
    if (await deleteInvoices(invoices)) onComplete();
  }

  const actions: BarAction[] = [
    {
      label: t('selection.move'),
      icon: 'folder-open-outline',
      onPress: () => setIsPickerVisible(true),
    },
    outputActions.print,
    outputActions.export,
    outputActions.claim,
    {
      label: tCommon('delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteSelection,
    },
  ];
  const disabled = invoices.length === 0 || blocker !== undefined;

  return (
    <>
      {isVisible && (
        <ActionBar
          actions={actions.map((action) => ({ ...action, disabled }))}
          note={blocker ?? exclusionNote}
        />
      )}
      <FolderPickerSheet
        isVisible={isPickerVisible}
        invoices={invoices}
        currentFolderId={getSharedFolderId(invoices)}
        onSelect={moveSelection}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
