import type { Invoice, InvoiceFields } from '@shipiao/domain';

/** The part of an invoice that generated documents are built from. */
export type DocumentInvoice = InvoiceFields &
  Pick<Invoice, 'id' | 'status' | 'duplicateOfId' | 'verifyStatus' | 'verifiedAt' | 'riskFlags'>;

/** Returns the seller, or the route of a ticket that names none. */
export function getSellerOrRoute({ sellerName, origin, destination }: InvoiceFields): string {
  return sellerName ?? [origin, destination].filter((name) => name !== null).join('—');
}
