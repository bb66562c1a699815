import { getBeijingDate, type Invoice, type VerificationResult } from '@shipiao/domain';

import { useTranslations } from '@/i18n';

import { verificationTranslations } from '../translations';
import { useMissingInputsMessage } from './use-missing-inputs-message';

function wasCheckedOnIssueDate({ verifiedAt, issueDate }: Invoice): boolean {
  return verifiedAt !== null && getBeijingDate(new Date(verifiedAt)) === issueDate;
}

export function useStatusExplanation(invoice: Invoice, result?: VerificationResult): string {
  const t = useTranslations(verificationTranslations);
  const missingInputsMessage = useMissingInputsMessage(invoice);
  const status = invoice.verifyStatus;

  if (status === 'unchecked' && missingInputsMessage !== null) return missingInputsMessage;
  if (status === 'failed' && result?.isSourceConfigured === false) return t('notConfigured');
  if (status === 'not_found' && wasCheckedOnIssueDate(invoice)) return t('issuedToday');
  return t(`explanations.${status}`);
}
