import { Banner } from '@/components/banner';
import { useTranslations } from '@/i18n';

import { reimbursementTranslations } from '../translations';

import type { Reimbursement } from '@shipiao/domain';
import type { ReactNode } from 'react';

/** Explains, on an invoice, what editing it does to the reimbursement that contains it. */
export function MemberBanner({ reimbursement }: { reimbursement: Reimbursement }): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  const { state, title } = reimbursement;

  if (state === 'draft') return null;
  if (state === 'paid') {
    return <Banner tone="neutral" icon="lock-closed" message={t('member.paidNotice', { title })} />;
  }
  return <Banner tone="info" icon="wallet-outline" message={t('member.resetNotice', { title })} />;
}
