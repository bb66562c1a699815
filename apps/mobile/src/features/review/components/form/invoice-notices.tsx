import { hasVerifiedFieldChanges } from '@shipiao/domain';
import { router } from 'expo-router';

import { Banner } from '@/components/banner';
import { MemberBanner } from '@/features/reimbursements/components/member-banner';
import { VerificationCard } from '@/features/verification/components/verification-card';
import { useTranslations } from '@/i18n';

import { useReviewContext } from '../../hooks/use-review-context';
import { reviewTranslations } from '../../translations';

import type { ReactNode } from 'react';

export function InvoiceNotices(): ReactNode {
  const t = useTranslations(reviewTranslations);
  const { invoice, reimbursement, changedFields, staysDraft } = useReviewContext();
  return (
    <>
      {invoice.status === 'saved' && (
        <VerificationCard
          invoice={invoice}
          hasUnsavedKeyEdits={hasVerifiedFieldChanges(invoice, { ...invoice, ...changedFields })}
        />
      )}
      {invoice.duplicateOfId !== null && (
        <Banner
          tone="warning"
          icon="copy-outline"
          message={t('duplicate')}
          action={{
            label: t('viewOriginal'),
            onPress: () => router.push(`/review/${invoice.duplicateOfId}`),
          }}
        />
      )}
      {reimbursement && <MemberBanner reimbursement={reimbursement} />}
      {staysDraft && <Banner tone="info" icon="arrow-undo" message={t('redInvoice')} />}
    </>
  );
}
