import { isVerifiable, KEY_FIELD_NAMES } from '@shipiao/domain';
import { useState, type ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner } from '@/components/banner';
import { FolderPickerSheet } from '@/features/folders/components/folder-picker-sheet';
import { folderTranslations } from '@/features/folders/translations';
import { reimbursementTranslations } from '@/features/reimbursements/translations';
import { commonTranslations, useTranslations } from '@/i18n';
import { useOfflineReason } from '@/services/use-offline-reason';

import { KeyboardBar } from './form/keyboard-bar';
import { ReviewFields } from './form/review-fields';
import { InvoicePreview } from './preview/invoice-preview';
import { ReviewFooter } from './review-footer';
import { ReviewHeader } from './review-header';
import { ReviewLayout } from './review-layout';
import { UnrecognizedState } from './unrecognized-state';
import { useReviewActions } from '../hooks/use-review-actions';
import { useReviewContext } from '../hooks/use-review-context';
import { useWarningStepper } from '../hooks/use-warning-stepper';
import { reviewTranslations } from '../translations';

import type { ReviewBatch } from '../hooks/use-review-batch';

export function InvoiceEditor({ batch }: { batch: ReviewBatch | undefined }): ReactNode {
  const t = useTranslations(reviewTranslations);
  const tCommon = useTranslations(commonTranslations);
  const tReimbursement = useTranslations(reimbursementTranslations);
  const tFolder = useTranslations(folderTranslations);
  const offlineReason = useOfflineReason();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { invoice, reimbursement, hasEdits, confirmedFields, staysDraft } = useReviewContext();
  const actions = useReviewActions(batch);
  const stepper = useWarningStepper();
  const [isFolderSheetVisible, setIsFolderSheetVisible] = useState(false);
  const [isManualEntry, setIsManualEntry] = useState(false);

  const isSaved = invoice.status === 'saved';
  const needsReview = !isSaved && !staysDraft;
  const canSave = needsReview || hasEdits || confirmedFields.length > 0 || batch !== undefined;
  const isVerifyBlocked = !batch && (needsReview || (isSaved && hasEdits)) && isVerifiable(invoice);
  const isFormVisible =
    isManualEntry || KEY_FIELD_NAMES.some((name) => name !== 'type' && invoice[name] !== null);
  const paidReason =
    reimbursement?.state === 'paid' ? tReimbursement('member.paidReason') : undefined;

  function openFolderSheet(): void {
    setIsFolderSheetVisible(true);
  }

  return (
    <>
      <ReviewHeader
        title={t(needsReview ? 'draftTitle' : 'savedTitle')}
        batch={batch}
        confirmLeave={actions.confirmDiscard}
        menuItems={[
          {
            disabled: Boolean(offlineReason),
            description: offlineReason,
            icon: 'folder-open-outline',
            label: tFolder('moveToFolder'),
            onPress: openFolderSheet,
          },
          {
            disabled: Boolean(paidReason ?? offlineReason),
            description: paidReason ?? offlineReason,
            icon: 'trash-outline',
            label: tCommon('delete'),
            isDestructive: true,
            onPress: actions.requestDeletion,
          },
        ]}
      />
      <ReviewLayout
        preview={<InvoicePreview />}
        banner={
          isFormVisible &&
          !isKeyboardVisible &&
          stepper && (
            <Banner
              tone="warning"
              icon="alert-circle"
              message={stepper.message}
              action={{ label: t('next'), onPress: stepper.focusNextWarning }}
            />
          )
        }
      >
        {isFormVisible ? (
          <ReviewFields folderId={actions.folderId} onFolderPress={openFolderSheet} />
        ) : (
          <UnrecognizedState
            isPhoto={invoice.originalFormat === 'none'}
            onRetake={actions.retakePhoto}
            onEnterManually={() => setIsManualEntry(true)}
          />
        )}
        {(isFormVisible || batch) && (
          <ReviewFooter
            batch={batch}
            verifiableInvoice={isSaved && !hasEdits ? invoice : undefined}
            note={isVerifyBlocked ? t('saveToVerify') : undefined}
            isDone={actions.hasSaved && !canSave}
            onSave={isFormVisible && canSave ? actions.submitForm : undefined}
            onSkip={() => void actions.skipStep()}
          />
        )}
      </ReviewLayout>
      {isKeyboardVisible && !isFolderSheetVisible && <KeyboardBar />}
      <FolderPickerSheet
        isVisible={isFolderSheetVisible}
        invoices={[invoice]}
        currentFolderId={actions.folderId}
        onSelect={actions.selectFolder}
        onClose={() => setIsFolderSheetVisible(false)}
      />
    </>
  );
}
