import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Screen } from '@/components/screen';
import { showToast } from '@/components/toast';
import { needsReview } from '@/features/invoices/model/invoice-sections';
import { useTranslations } from '@/i18n';
import { goBack } from '@/navigation/go-back';

import { InvoiceReview } from '../components/invoice-review';
import { PreviewPrefetcher } from '../components/preview/preview-prefetcher';
import { ReviewSkeleton } from '../components/review-skeleton';
import { UploadReview } from '../components/upload-review';
import { useReviewBatch } from '../hooks/use-review-batch';
import { reviewTranslations } from '../translations';

interface BatchReviewScreenProps {
  batchId: string;
  initialUploadId: string | null;
}

/** Steps through the photos or files that were added together, and the invoices found in them. */
export function BatchReviewScreen({ batchId, initialUploadId }: BatchReviewScreenProps): ReactNode {
  const t = useTranslations(reviewTranslations);
  const isFocused = useIsFocused();
  const batch = useReviewBatch(batchId, initialUploadId);
  const { steps, currentStep, isPending } = batch;
  const isFinished = !currentStep && !isPending;

  const closeScreen = useEffectEvent(() => {
    goBack();
    const invoices = steps.flatMap((step) => step.invoice ?? []);
    const draftCount = invoices.filter(needsReview).length;
    const savedCount = invoices.length - draftCount;
    if (draftCount > 0) {
      showToast({ message: t('batch.partlySaved', { savedCount, count: draftCount }) });
    } else if (savedCount > 0) {
      showToast({ tone: 'success', message: t('batch.allSaved', { savedCount }) });
    }
  });

  useEffect(() => {
    if (isFinished && isFocused) closeScreen();
  }, [isFinished, isFocused]);

  if (!currentStep) return <Screen>{isPending && <ReviewSkeleton />}</Screen>;

  // A single invoice is reviewed like any other, without the stepper.
  const stepper = steps.length > 1 ? batch : undefined;
  return (
    <Screen key={currentStep.key}>
      {currentStep.invoice ? (
        <InvoiceReview invoice={currentStep.invoice} batch={stepper} />
      ) : (
        <UploadReview item={currentStep.item} batch={stepper} />
      )}
      {batch.nextInvoice && <PreviewPrefetcher invoiceId={batch.nextInvoice.id} />}
    </Screen>
  );
}
