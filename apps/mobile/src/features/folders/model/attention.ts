import { needsReview } from '@/features/invoices/model/invoice-sections';

import type { Invoice, VerifyStatus } from '@shipiao/domain';

const FAILED_STATUSES: readonly VerifyStatus[] = [
  'mismatch',
  'not_found',
  'voided',
  'red_reversed',
  'failed',
];

const ATTENTION_REASONS = ['toReview', 'duplicate', 'failedCheck', 'risk'] as const;

export type AttentionReason = (typeof ATTENTION_REASONS)[number];

const PREDICATES: Record<AttentionReason, (invoice: Invoice) => boolean> = {
  toReview: needsReview,
  duplicate: (invoice) => invoice.duplicateOfId !== null,
  failedCheck: (invoice) => FAILED_STATUSES.includes(invoice.verifyStatus),
  risk: (invoice) => invoice.riskFlags.length > 0,
};

export interface AttentionGroup {
  reason: AttentionReason;
  invoices: Invoice[];
}

/** Returns the non-empty groups of invoices that need attention. Groups can overlap. */
export function getAttentionGroups(invoices: readonly Invoice[]): AttentionGroup[] {
  return ATTENTION_REASONS.map((reason) => ({
    reason,
    invoices: invoices.filter(PREDICATES[reason]),
  })).filter((group) => group.invoices.length > 0);
}
