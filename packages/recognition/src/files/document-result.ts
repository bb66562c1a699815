import type { InvoiceContent, PageRegion } from '../recognized-invoice';
import type { FieldBoxes } from '@shipiao/domain';

export interface DocumentInvoice extends InvoiceContent {
  boxes: FieldBoxes;
  pages: PageRegion[];
}

/** The outcome of reading one image, PDF, OFD or XML. */
export interface DocumentResult {
  invoices: DocumentInvoice[];
  pageCount: number;
  /** If `invoices` is empty: whether the file may be an invoice that could not be recognized. */
  mayBeInvoice: boolean;
}
