import type { InvoiceFields, SourceStatus, VerificationSummary } from '@shipiao/domain';

export interface SourceResponse {
  status: SourceStatus;
  /** Null if the source did not disclose the invoice, as with `not_found`. */
  summary: VerificationSummary | null;
}

export interface VerificationSource {
  /** Printed on certificates. */
  name: string;
  /** Rejects on a service error or timeout. */
  verifyInvoice(invoice: InvoiceFields): Promise<SourceResponse>;
}
