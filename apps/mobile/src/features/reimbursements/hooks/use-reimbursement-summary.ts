import { commonTranslations, useDateFormatter, useTranslations } from '@/i18n';

import type { Reimbursement } from '@shipiao/domain';

/** Returns a line such as "3 invoices · 12 Mar 2026". */
export function useReimbursementSummary({ invoiceCount, createdAt }: Reimbursement): string {
  const t = useTranslations(commonTranslations);
  const { formatDate } = useDateFormatter();
  return `${t('invoiceCount', { count: invoiceCount })} · ${formatDate(createdAt)}`;
}
