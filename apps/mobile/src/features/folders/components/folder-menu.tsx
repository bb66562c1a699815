import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { requestConfirmation } from '@/components/confirm-dialog';
import { Menu, type MenuItem } from '@/components/menu';
import { Sheet } from '@/components/sheet';
import { showErrorToast } from '@/components/toast';
import { useOutputActions } from '@/features/invoices/hooks/use-output-actions';
import { commonTranslations, useTranslations } from '@/i18n';
import { useOfflineReason } from '@/services/use-offline-reason';

import { FolderNameForm } from './folder-name-form';
import { useFolderRepository } from '../hooks/use-folder-repository';
import { showUndoToast } from '../show-undo-toast';
import { folderTranslations } from '../translations';

import type { Folder, Invoice } from '@shipiao/domain';

interface FolderMenuProps {
  isVisible: boolean;
  /** Null is Unfiled, which cannot be renamed, pinned or deleted. */
  folder: Folder | null;
  invoices: readonly Invoice[];
  onClose: () => void;
  onDeleted?: () => void;
}

export function FolderMenu({
  isVisible,
  folder,
  invoices,
  onClose,
  onDeleted,
}: FolderMenuProps): ReactNode {
  const t = useTranslations(folderTranslations);
  const tCommon = useTranslations(commonTranslations);
  const offlineReason = useOfflineReason();
  const repository = useFolderRepository();
  const outputActions = useOutputActions(invoices, folder?.name);
  const [isRenaming, setIsRenaming] = useState(false);

  async function deleteFolder(target: Folder): Promise<void> {
    const isConfirmed =
      invoices.length === 0 ||
      (await requestConfirmation({
        title: t('deletion.title', { name: target.name }),
        message: t('deletion.message', { count: invoices.length }),
        confirmLabel: t('deletion.confirm'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    onDeleted?.();
    showUndoToast('deletion', target.name, repository.deleteFolder(target));
  }

  function requireConnection(item: MenuItem): MenuItem {
    return offlineReason ? { ...item, disabled: true, description: offlineReason } : item;
  }

  const outputItems = [outputActions.claim, outputActions.print, outputActions.export].map(
    (action) => requireConnection({ ...action, disabled: invoices.length === 0 }),
  );
  if (!folder) {
    return (
      <Menu isVisible={isVisible} title={t('unfiled')} items={outputItems} onClose={onClose} />
    );
  }

  const items: MenuItem[] = [
    requireConnection({
      label: t('menu.rename'),
      icon: 'create-outline',
      onPress: () => setIsRenaming(true),
    }),
    requireConnection({
      label: t(folder.isPinned ? 'menu.unpin' : 'menu.pin'),
      icon: 'pin-outline',
      onPress: () => repository.setPinned(folder, !folder.isPinned).catch(showErrorToast),
    }),
    {
      label: t('menu.import'),
      icon: 'download-outline',
      onPress: () => router.navigate({ pathname: '/import', params: { folderId: folder.id } }),
    },
    ...outputItems,
    requireConnection({
      label: tCommon('delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteFolder(folder),
    }),
  ];
  const stopRenaming = (): void => setIsRenaming(false);

  return (
    <>
      <Menu isVisible={isVisible} title={folder.name} items={items} onClose={onClose} />
      <Sheet isVisible={isRenaming} title={t('form.renameTitle')} onClose={stopRenaming}>
        <FolderNameForm folder={folder} onSaved={stopRenaming} />
      </Sheet>
    </>
  );
}
