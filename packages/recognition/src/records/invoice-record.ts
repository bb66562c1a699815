import type { RecordValues } from './record-values';
import type { RecognizedInvoice } from '../recognized-invoice';
import type { InvoiceFields } from '@shipiao/domain';

/** Structured invoice data from an XML file, an attachment, or the metadata of an OFD. */
export interface InvoiceRecord {
  fields: Partial<InvoiceFields>;
  reversedInvoice?: RecognizedInvoice['reversedInvoice'];
  itemNames?: string[];
  remark?: string | null;
}

/** Returns null if `values` follow another schema. */
export type RecordReader = (values: RecordValues) => InvoiceRecord | null;

export function createInvoiceReference(
  invoiceCode: string | null,
  invoiceNumber: string | null,
): RecognizedInvoice['reversedInvoice'] {
  return invoiceNumber === null ? null : { invoiceCode, invoiceNumber };
}
