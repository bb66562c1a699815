import { router } from 'expo-router';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { ErrorBanner } from '@/components/error-banner';
import { commonTranslations, useTranslations } from '@/i18n';

import { useDeleteAccount } from '../hooks/use-delete-account';
import { settingsTranslations } from '../translations';

import type { ReactNode } from 'react';

interface DeleteAccountDialogProps {
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteAccountDialog({ isVisible, onClose }: DeleteAccountDialogProps): ReactNode {
  const t = useTranslations(settingsTranslations);
  const tCommon = useTranslations(commonTranslations);
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();

  function openExport(): void {
    onClose();
    router.navigate({ pathname: '/export', params: { content: 'originals' } });
  }

  return (
    <Dialog
      isVisible={isVisible}
      title={t('confirmDeletion')}
      message={t('deletionEffect')}
      onClose={onClose}
      actions={
        <>
          <Button label={tCommon('cancel')} variant="text" onPress={onClose} />
          <Button
            label={t('deleteAccount')}
            variant="destructive"
            isBusy={isPending}
            onPress={() => deleteAccount()}
          />
        </>
      }
    >
      <Button
        label={t('exportFirst')}
        icon="share-outline"
        variant="outlined"
        onPress={openExport}
      />
      {error && <ErrorBanner error={error} />}
    </Dialog>
  );
}
