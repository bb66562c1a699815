import { useState, type ReactNode } from 'react';

import { requestConfirmation } from '@/components/confirm-dialog';
import { SettingsGroup } from '@/components/settings-group';
import { SettingsRow } from '@/components/settings-row';
import { useSignOut } from '@/features/auth/hooks/use-sign-out';
import { useTranslations } from '@/i18n';
import { useOfflineReason } from '@/services/use-offline-reason';

import { settingsTranslations } from '../translations';
import { DeleteAccountDialog } from './delete-account-dialog';

export function AccountGroup(): ReactNode {
  const t = useTranslations(settingsTranslations);
  const offlineReason = useOfflineReason();
  const { signOut, unsentCount } = useSignOut();
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('confirmSignOut'),
      message: unsentCount > 0 ? t('unsentWarning', { count: unsentCount }) : t('signOutEffect'),
      confirmLabel: t('signOut'),
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <>
      <SettingsGroup title={t('account')}>
        <SettingsRow icon="log-out-outline" label={t('signOut')} onPress={confirmSignOut} />
        <SettingsRow
          icon="trash-outline"
          label={t('deleteAccount')}
          description={offlineReason}
          isDestructive
          disabled={Boolean(offlineReason)}
          onPress={() => setIsDeleteDialogVisible(true)}
        />
      </SettingsGroup>
      <DeleteAccountDialog
        isVisible={isDeleteDialogVisible}
        onClose={() => setIsDeleteDialogVisible(false)}
      />
    </>
  );
}
