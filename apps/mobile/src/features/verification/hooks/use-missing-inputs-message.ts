import { getMissingVerificationInputs, type InvoiceFields } from '@shipiao/domain';

import { reviewTranslations } from '@/features/review/translations';
import { useTranslations } from '@/i18n';

import { verificationTranslations } from '../translations';

/** Names the fields that verification still needs, or returns null if none is missing. */
export function useMissingInputsMessage(invoice: InvoiceFields): string | null {
  const t = useTranslations(verificationTranslations);
  const tReview = useTranslations(reviewTranslations);

  const labels = getMissingVerificationInputs(invoice).map((name) => tReview(`fields.${name}`));
  return labels.length === 0
    ? null
    : t('missingInputs', { fields: labels.join(t('listSeparator')) });
}
