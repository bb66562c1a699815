import { useErrorMessages, useTranslations } from '@/i18n';

import { useReviewContext } from './use-review-context';
import { isTicketType } from '../model/field-groups';
import { reviewTranslations } from '../translations';

import type { FieldProps } from '@/components/field-frame';
import type { InvoiceFieldName } from '@shipiao/domain';

const WARNING_KEYS = {
  lowConfidence: 'pleaseCheck',
  checksumMismatch: 'checksumMismatch',
} as const;

export function useFieldTexts(
  name: InvoiceFieldName,
): Pick<FieldProps, 'label' | 'error' | 'warning'> {
  const t = useTranslations(reviewTranslations);
  const { getFieldErrorMessage } = useErrorMessages();
  const { fields, errorCodes, warnings } = useReviewContext();
  const errorCode = errorCodes[name];
  const warning = errorCode ? undefined : warnings.get(name);
  const isTicketTotal = name === 'totalAmount' && isTicketType(fields.type);
  return {
    label: t(isTicketTotal ? 'ticketTotal' : `fields.${name}`),
    error: errorCode && getFieldErrorMessage(errorCode),
    warning: warning && t(WARNING_KEYS[warning]),
  };
}
