import { useTranslations } from '@/i18n';

import { reimbursementTranslations } from '../translations';
import { useReimbursements } from './use-reimbursements';

import type { Invoice } from '@shipiao/domain';

/** The returned function appends to `message` which reimbursements the deletion resets to draft. */
export function useDeletionWarning(): (message: string, invoices: readonly Invoice[]) => string {
  const t = useTranslations(reimbursementTranslations);
  const { reimbursements } = useReimbursements();

  return (message, invoices) => {
    const reimbursementIds = new Set(invoices.map((invoice) => invoice.reimbursementId));
    const titles = reimbursements
      .filter(({ id }) => reimbursementIds.has(id))
      .filter(({ state }) => state === 'generated' || state === 'submitted')
      .map(({ title }) => title);
    const [title] = titles;
    if (title === undefined) return message;
    return `${message}\n\n${t('member.deletionWarning', { count: titles.length, title })}`;
  };
}
