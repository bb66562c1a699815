import { partitionInvoices, type InvoicePartition } from './exclusions';
import { computePassengerDeduction } from './passenger-deduction';
import {
  getIneligibilityReason,
  type IneligibilityReason,
  type InvoiceValidity,
} from '../reimbursements/eligibility';
import { hasCertificate } from '../verification/status';

import type { InvoiceFields } from '../invoices/fields';
import type { Invoice } from '../invoices/invoice';

export const EXPORT_CONTENTS = [
  'originals',
  'certificates',
  'passenger_deduction',
  'vat_deduction',
] as const;

export type ExportContent = (typeof EXPORT_CONTENTS)[number];

export type ExportExclusionReason =
  | IneligibilityReason
  | 'no_date'
  | 'no_certificate'
  | 'not_passenger_transport'
  | 'international'
  | 'refund_fee'
  | 'passenger_not_named'
  | 'amount_missing'
  | 'not_special'
  | 'not_genuine';

export type ExportCandidate = InvoiceFields & InvoiceValidity & Pick<Invoice, 'verifiedAt'>;

export interface ExportCriteria {
  content: ExportContent;
  /** Inclusive bounds on the issue date. */
  from?: string | null;
  to?: string | null;
}

function getPassengerExclusionReason(invoice: ExportCandidate): ExportExclusionReason | null {
  if (!invoice.isPassengerTransport) return 'not_passenger_transport';
  const ineligibilityReason = getIneligibilityReason(invoice);
  if (ineligibilityReason) return ineligibilityReason;
  if (invoice.isInternational) return 'international';
  if (invoice.isRefundFee) return 'refund_fee';
  if (invoice.passengerName === null) return 'passenger_not_named';
  return computePassengerDeduction(invoice) ? null : 'amount_missing';
}

function getVatExclusionReason(invoice: ExportCandidate): ExportExclusionReason | null {
  if (invoice.type !== 'vat_special' && invoice.type !== 'digital_special') return 'not_special';
  const ineligibilityReason = getIneligibilityReason(invoice);
  if (ineligibilityReason) return ineligibilityReason;
  return invoice.verifyStatus === 'genuine' ? null : 'not_genuine';
}

export function isInVatDeductionTable(invoice: ExportCandidate): boolean {
  return getVatExclusionReason(invoice) === null;
}

const EXCLUSION_RULES: Record<
  ExportContent,
  (invoice: ExportCandidate) => ExportExclusionReason | null
> = {
  // An archive is complete: it also holds drafts, duplicates and red invoices.
  originals: () => null,
  certificates: (invoice) => (hasCertificate(invoice) ? null : 'no_certificate'),
  passenger_deduction: getPassengerExclusionReason,
  vat_deduction: getVatExclusionReason,
};

/**
 * Decides what an export includes. Invoices dated outside the range are in neither list. An undated
 * invoice may belong to the range, so it is reported as excluded.
 */
export function selectExportInvoices<Item extends ExportCandidate>(
  invoices: readonly Item[],
  { content, from, to }: ExportCriteria,
): InvoicePartition<Item, ExportExclusionReason> {
  const candidates = invoices.filter(
    ({ issueDate }) =>
      issueDate === null || (issueDate >= (from ?? issueDate) && issueDate <= (to ?? issueDate)),
  );
  const hasDateRange = Boolean(from ?? to);
  return partitionInvoices(candidates, (invoice) =>
    hasDateRange && invoice.issueDate === null ? 'no_date' : EXCLUSION_RULES[content](invoice),
  );
}
