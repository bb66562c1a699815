import { ERROR_STATUSES } from '@shipiao/domain';
import { HttpStatusCode } from 'axios';
import { router } from 'expo-router';

import { requestConfirmation } from '@/components/confirm-dialog';
import { useInvoiceStore } from '@/features/sync/hooks/use-invoices';
import { commonTranslations, useTranslations } from '@/i18n';

import { uploadTranslations } from '../translations';
import { removeUploadItem, updateUploadItem } from '../upload-queue-store';

import type { UploadErrorCode, UploadItem } from '../upload-item';

interface UploadAction {
  label: string;
  onPress: () => void;
}

interface UploadActions {
  /** What resolves a failed item: View, Add anyway or Retry. */
  recoveryAction: UploadAction | null;
  removeAction: UploadAction;
}

/** Returns false if the same bytes would be rejected again. */
function isRetryable(errorCode: UploadErrorCode): boolean {
  if (errorCode === 'processing_timeout') return true;
  if (errorCode === 'file_unreadable') return false;
  const statuses: Partial<Record<UploadErrorCode, number>> = ERROR_STATUSES;
  const status = statuses[errorCode];
  return status !== HttpStatusCode.PayloadTooLarge && status !== HttpStatusCode.UnprocessableEntity;
}

export function useUploadActions({ id, source, state }: UploadItem): UploadActions {
  const t = useTranslations(uploadTranslations);
  const tCommon = useTranslations(commonTranslations);
  const invoiceStore = useInvoiceStore();

  function requeueItem(changes: Partial<UploadItem> = {}): void {
    updateUploadItem(id, { ...changes, state: { status: 'queued' } });
  }

  async function viewImportedInvoice(invoiceId: string): Promise<void> {
    // The invoice may have arrived by mail or from another device since the last poll.
    await invoiceStore.refresh();
    router.navigate(`/review/${invoiceId}`);
  }

  function getRecoveryAction(): UploadAction | null {
    if (state.status !== 'failed') return null;
    const { errorCode, invoiceId } = state;
    if (invoiceId) {
      return { label: tCommon('view'), onPress: () => viewImportedInvoice(invoiceId) };
    }
    if (errorCode === 'no_invoice') {
      return { label: t('addAnyway'), onPress: () => requeueItem({ allowUnrecognized: true }) };
    }
    return isRetryable(errorCode)
      ? { label: tCommon('retry'), onPress: () => requeueItem() }
      : null;
  }

  async function removeItem(): Promise<void> {
    // The queue holds the only copy of a camera photo.
    const isConfirmed =
      source !== 'camera' ||
      (await requestConfirmation({
        title: t('removeTitle'),
        message: t('removeMessage'),
        confirmLabel: tCommon('remove'),
        isDestructive: true,
      }));
    if (isConfirmed) await removeUploadItem(id);
  }

  return {
    recoveryAction: getRecoveryAction(),
    removeAction: { label: tCommon('remove'), onPress: () => void removeItem() },
  };
}
