import { useEffect, type ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/stack-header';
import { useInvoice, useInvoices } from '@/features/sync/hooks/use-invoices';
import { removeUploadItems } from '@/features/uploads/upload-queue-store';
import { useTranslations } from '@/i18n';

import { InvoiceReview } from '../components/invoice-review';
import { ReviewSkeleton } from '../components/review-skeleton';
import { reviewTranslations } from '../translations';

export function ReviewScreen({ invoiceId }: { invoiceId: string }): ReactNode {
  const t = useTranslations(reviewTranslations);
  const invoice = useInvoice(invoiceId);
  const { isLoading, error, refresh } = useInvoices();

  // An "Already imported" row has no further use once its invoice was opened.
  useEffect(() => {
    void removeUploadItems(
      ({ state }) => state.status === 'failed' && state.invoiceId === invoiceId,
    );
  }, [invoiceId]);

  if (invoice || isLoading) {
    return (
      <Screen>
        {invoice ? <InvoiceReview key={invoice.id} invoice={invoice} /> : <ReviewSkeleton />}
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader isModal title={t('savedTitle')} />
      {error ? (
        <ErrorState error={error} onRetry={refresh} />
      ) : (
        <EmptyState icon="trash-outline" title={t('missingTitle')} />
      )}
    </Screen>
  );
}
