import { formatMoney, type Reimbursement } from '@shipiao/domain';

import { Banner } from '@/components/banner';
import { Text } from '@/components/text';
import { TotalCard } from '@/components/total-card';
import { useTranslations } from '@/i18n';

import { StateBadge } from './state-badge';
import { StateProgress } from './state-progress';
import { useReimbursementSummary } from '../hooks/use-reimbursement-summary';
import { reimbursementTranslations } from '../translations';

import type { ReactNode } from 'react';

export function ReimbursementOverview({
  reimbursement,
}: {
  reimbursement: Reimbursement;
}): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  const summary = useReimbursementSummary(reimbursement);
  const { state, purpose, department, totalAmount, releasedInvoiceCount } = reimbursement;

  return (
    <>
      {state === 'paid' && <Banner tone="neutral" icon="lock-closed" message={t('paidNotice')} />}
      {releasedInvoiceCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle"
          message={t('releasedNotice', { count: releasedInvoiceCount })}
        />
      )}
      <TotalCard
        label={t('total')}
        amount={formatMoney(totalAmount)}
        footnote={summary}
        accessory={<StateBadge state={state} />}
      >
        <Text variant="callout">{department ? `${department} · ${purpose}` : purpose}</Text>
        <StateProgress state={state} />
      </TotalCard>
    </>
  );
}
