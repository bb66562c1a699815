import { router } from 'expo-router';
import { useState } from 'react';

import { requestConfirmation } from '@/components/confirm-dialog';
import { showToast } from '@/components/toast';
import { useMoveInvoices } from '@/features/folders/hooks/use-move-invoices';
import { useDeletionWarning } from '@/features/reimbursements/hooks/use-deletion-warning';
import { commonTranslations, useTranslations } from '@/i18n';
import { goBack } from '@/navigation/go-back';
import { useDiscardGuard } from '@/navigation/use-discard-guard';

import { useInvoiceWrites } from './use-invoice-writes';
import { useReviewContext } from './use-review-context';
import { reviewTranslations } from '../translations';

import type { ReviewBatch } from './use-review-batch';
import type { Folder } from '@shipiao/domain';

interface ReviewActions {
  /** The folder that the invoice is in, or that saving will move it to. */
  folderId: string | null;
  /** True once the invoice was saved on this screen. */
  hasSaved: boolean;
  confirmDiscard: () => Promise<boolean>;
  selectFolder: (folder: Folder | null) => void;
  submitForm: () => Promise<void>;
  skipStep: () => Promise<void>;
  requestDeletion: () => Promise<void>;
  retakePhoto: () => Promise<void>;
}

export function useReviewActions(batch: ReviewBatch | undefined): ReviewActions {
  const t = useTranslations(reviewTranslations);
  const tCommon = useTranslations(commonTranslations);
  const { invoice, hasEdits, showOverview } = useReviewContext();
  const { saveInvoice, deleteInvoice } = useInvoiceWrites();
  const { confirmDiscard, allowLeaving } = useDiscardGuard(hasEdits);
  const appendDeletionWarning = useDeletionWarning();
  const moveInvoices = useMoveInvoices();
  const [hasSaved, setHasSaved] = useState(false);
  const [carriedFolderId, setCarriedFolderId] = useState(
    invoice.status === 'draft' ? batch?.folderId : null,
  );
  const folderId = carriedFolderId ?? invoice.folderId;

  function selectFolder(folder: Folder | null): void {
    setCarriedFolderId(null);
    if ((folder?.id ?? null) !== invoice.folderId) moveInvoices([invoice], folder);
  }

  async function submitForm(): Promise<void> {
    if (!(await saveInvoice(folderId))) return;
    if (batch) {
      batch.setFolderId(folderId);
      batch.advanceStep();
      return;
    }
    setHasSaved(true);
    showOverview();
    showToast({ tone: 'success', message: t('saved') });
  }

  async function skipStep(): Promise<void> {
    if (await confirmDiscard()) batch?.advanceStep();
  }

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deleteTitle'),
      message: appendDeletionWarning(t('deleteMessage'), [invoice]),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await deleteInvoice())) return;
    allowLeaving();
    showToast({ message: t('deleted') });
    if (batch) batch.advanceStep();
    else goBack();
  }

  async function retakePhoto(): Promise<void> {
    if (!(await deleteInvoice())) return;
    const captureRoute = { pathname: '/capture', params: folderId ? { folderId } : {} } as const;
    if (batch) router.push(captureRoute);
    else router.replace(captureRoute);
  }

  return {
    folderId,
    hasSaved,
    confirmDiscard,
    selectFolder,
    submitForm,
    skipStep,
    requestDeletion,
    retakePhoto,
  };
}
