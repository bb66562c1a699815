import type { DocumentInvoice } from '../pdf/document-invoice';
import type { ReimbursementDetails } from '@shipiao/domain';

/** The content of a reimbursement's PDF and spreadsheet. */
export interface ReimbursementDocument extends ReimbursementDetails {
  reimbursementNumber: string;
  /** The day on which the document is generated, as "YYYY-MM-DD". */
  date: string;
  invoices: DocumentInvoice[];
}
