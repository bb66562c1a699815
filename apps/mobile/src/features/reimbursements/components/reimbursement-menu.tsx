import { useState, type ReactNode } from 'react';

import { requestConfirmation } from '@/components/confirm-dialog';
import { Menu } from '@/components/menu';
import { Sheet } from '@/components/sheet';
import { showErrorToast } from '@/components/toast';
import { commonTranslations, useTranslations } from '@/i18n';
import { goBack } from '@/navigation/go-back';
import { useIsOnline } from '@/services/connectivity';

import { confirmContentChange } from '../confirm-content-change';
import { DetailsEditor } from './details-editor';
import { useReimbursementMutations } from '../hooks/use-reimbursement-mutations';
import { reimbursementTranslations } from '../translations';

import type { Reimbursement } from '@shipiao/domain';

interface ReimbursementMenuProps {
  reimbursement: Reimbursement;
  isVisible: boolean;
  onClose: () => void;
}

export function ReimbursementMenu({
  reimbursement,
  isVisible,
  onClose,
}: ReimbursementMenuProps): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  const tCommon = useTranslations(commonTranslations);
  const isOnline = useIsOnline();
  const { deleteReimbursement } = useReimbursementMutations();
  const [isEditing, setIsEditing] = useState(false);
  const offlineProps = isOnline ? {} : { disabled: true, description: tCommon('needsConnection') };

  async function startEditing(): Promise<void> {
    setIsEditing(await confirmContentChange(reimbursement));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('confirmDelete.title', { title: reimbursement.title }),
      message: t('confirmDelete.message'),
      confirmLabel: t('delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    await deleteReimbursement(reimbursement.id).catch(showErrorToast);
  }

  return (
    <>
      <Menu
        isVisible={isVisible}
        title={reimbursement.title}
        onClose={onClose}
        items={[
          {
            ...offlineProps,
            label: t('editDetails'),
            icon: 'create-outline',
            onPress: startEditing,
          },
          {
            ...offlineProps,
            label: t('delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      <Sheet isVisible={isEditing} title={t('editDetails')} onClose={() => setIsEditing(false)}>
        <DetailsEditor reimbursement={reimbursement} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </>
  );
}
