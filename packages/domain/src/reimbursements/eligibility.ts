import { isRedInvoice, type Invoice } from '../invoices/invoice';

export type InvoiceValidity = Pick<
  Invoice,
  'status' | 'totalAmount' | 'duplicateOfId' | 'verifyStatus'
>;

export type IneligibilityReason = 'red_invoice' | 'draft' | 'duplicate' | 'voided' | 'red_reversed';

export type ReimbursementExclusionReason = IneligibilityReason | 'already_claimed';

/** Returns why an invoice can be neither claimed nor deducted, or null if it can. */
export function getIneligibilityReason(invoice: InvoiceValidity): IneligibilityReason | null {
  if (isRedInvoice(invoice)) return 'red_invoice';
  if (invoice.duplicateOfId !== null) return 'duplicate';
  if (invoice.verifyStatus === 'voided' || invoice.verifyStatus === 'red_reversed') {
    return invoice.verifyStatus;
  }
  return invoice.status === 'draft' ? 'draft' : null;
}

/** Returns why an invoice cannot join `reimbursementId`, which is null for a new reimbursement. */
export function getReimbursementExclusionReason(
  invoice: InvoiceValidity & Pick<Invoice, 'reimbursementId'>,
  reimbursementId: string | null,
): ReimbursementExclusionReason | null {
  if (invoice.reimbursementId !== null && invoice.reimbursementId !== reimbursementId) {
    return 'already_claimed';
  }
  return getIneligibilityReason(invoice);
}
