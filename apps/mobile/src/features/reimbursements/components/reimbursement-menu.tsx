import { router } from 'expo-router';

import { requestConfirmation } from '@/components/confirm-dialog';
import { Menu } from '@/components/menu';
import { showErrorToast } from '@/components/toast';
import { useTranslations } from '@/i18n';
import { goBack } from '@/navigation/go-back';
import { useOfflineReason } from '@/services/use-offline-reason';

import { useReimbursementMutations } from '../hooks/use-reimbursement-mutations';
import { reimbursementTranslations } from '../translations';

import type { Reimbursement } from '@shipiao/domain';
import type { ReactNode } from 'react';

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
  const offlineReason = useOfflineReason();
  const { deleteReimbursement } = useReimbursementMutations();
  const offlineProps = { disabled: Boolean(offlineReason), description: offlineReason };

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
    <Menu
      isVisible={isVisible}
      title={reimbursement.title}
      onClose={onClose}
      items={[
        {
          ...offlineProps,
          label: t('editDetails'),
          icon: 'create-outline',
          onPress: () => router.navigate(`/edit-reimbursement/${reimbursement.id}?section=details`),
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
  );
}
