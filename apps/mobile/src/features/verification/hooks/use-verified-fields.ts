import {
  getVerificationInputNames,
  verificationSummarySchema,
  type Invoice,
  type InvoiceFieldName,
} from '@shipiao/domain';

import { useVerificationResult } from './use-verification-result';

const SUMMARY_FIELD_NAMES = verificationSummarySchema.omit({ lineItems: true }).keyof().options;

/** Returns the fields whose stored values the official record confirms. */
export function useVerifiedFields(invoice: Invoice): InvoiceFieldName[] {
  const summary = useVerificationResult(invoice)?.rawSummary;
  if (invoice.verifyStatus !== 'genuine') return [];

  // Until the summary has loaded, it is assumed to hold every field, as it usually does.
  const comparedFields = SUMMARY_FIELD_NAMES.filter(
    (name) => invoice[name] !== null && summary?.[name] !== null,
  );
  return ['type', ...getVerificationInputNames(invoice), ...comparedFields];
}
