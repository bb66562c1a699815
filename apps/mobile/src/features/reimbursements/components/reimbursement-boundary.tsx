import { DataBoundary } from '@/components/data-boundary';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/stack-header';
import { useInvoices } from '@/features/sync/hooks/use-invoices';
import { useTranslations } from '@/i18n';

import { useReimbursements } from '../hooks/use-reimbursements';
import { reimbursementTranslations } from '../translations';

import type { Reimbursement } from '@shipiao/domain';
import type { ReactNode } from 'react';

interface ReimbursementBoundaryProps {
  reimbursementId: string;
  children: (reimbursement: Reimbursement) => ReactNode;
}

/** The frame of a screen about one reimbursement. It waits for it and for the invoices to load. */
export function ReimbursementBoundary({
  reimbursementId,
  children,
}: ReimbursementBoundaryProps): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  const { reimbursements, ...loadState } = useReimbursements();
  const isLoading = useInvoices().isLoading || loadState.isLoading;
  const reimbursement = reimbursements.find(({ id }) => id === reimbursementId);

  if (reimbursement && !isLoading) return <Screen>{children(reimbursement)}</Screen>;
  return (
    <Screen>
      <StackHeader title={t('detailTitle')} />
      <DataBoundary
        loadState={{ ...loadState, isLoading }}
        hasData={false}
        emptyState={<EmptyState icon="wallet-outline" title={t('empty.deleted')} />}
      >
        {null}
      </DataBoundary>
    </Screen>
  );
}
