import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/stack-header';
import { useInvoiceSet } from '@/features/export/invoice-set-store';
import { useTranslations } from '@/i18n';

import { PrintJobs } from '../components/print-jobs';
import { printingTranslations } from '../translations';

import type { ReactNode } from 'react';

export function PrintScreen({ invoiceSetId }: { invoiceSetId?: string }): ReactNode {
  const t = useTranslations(printingTranslations);
  const invoiceIds = useInvoiceSet(invoiceSetId)?.invoiceIds ?? [];

  return (
    <Screen>
      <StackHeader title={t('title')} isModal />
      {invoiceIds.length > 0 ? (
        <PrintJobs invoiceIds={invoiceIds} />
      ) : (
        <EmptyState icon="print-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
    </Screen>
  );
}
