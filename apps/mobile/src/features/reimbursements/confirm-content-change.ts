import { requestConfirmation } from '@/components/confirm-dialog';
import { getTranslator } from '@/i18n';

import { reimbursementTranslations } from './translations';

import type { Reimbursement } from '@shipiao/domain';

/** Any edit returns a reimbursement to draft, which needs consent once it has been handed in. */
export async function confirmContentChange({ state }: Reimbursement): Promise<boolean> {
  if (state !== 'submitted') return true;
  const t = getTranslator(reimbursementTranslations);
  return requestConfirmation({
    title: t('confirmReset.title'),
    message: t('confirmReset.message'),
    confirmLabel: t('confirmReset.confirm'),
  });
}
