import { requestConfirmation } from '@/components/confirm-dialog';
import { getTranslator } from '@/i18n';

import { reimbursementTranslations } from './translations';

import type { Reimbursement } from '@shipiao/domain';

/** Any edit returns a reimbursement to draft, which needs confirmation if it is submitted. */
export async function confirmContentChange({ state }: Reimbursement): Promise<boolean> {
  if (state !== 'submitted') return true;
  const t = getTranslator(reimbursementTranslations);
  return requestConfirmation({
    title: t('confirmReset.title'),
    message: t('confirmReset.message'),
    confirmLabel: t('confirmReset.confirm'),
  });
}
