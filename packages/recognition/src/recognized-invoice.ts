import {
  EMPTY_INVOICE_FIELDS,
  type FieldBoxes,
  type FieldConfidence,
  type InvoiceFields,
} from '@shipiao/domain';

import type { Rect } from '@shipiao/documents';

/** The confidence of a value that another reliable source contradicts. */
export const CONFLICT_CONFIDENCE = 0.5;

/** Highlights the fields that every invoice needs. */
export const UNRECOGNIZED_CONFIDENCE: Readonly<FieldConfidence> = {
  type: 0,
  invoiceNumber: 0,
  issueDate: 0,
  totalAmount: 0,
};

/** One preview image: page `pageIndex`, rotated clockwise on an expanded canvas, then cropped. */
export interface PageRegion {
  pageIndex: number;
  rotationDegrees: number;
  /** Fractions of the rotated page, or null for the whole page. */
  crop: Rect | null;
}

/** Locates an invoice inside an uploaded file. Stored as JSON with the invoice. */
export interface InvoiceLocation {
  /** Entry index at each ZIP nesting level; empty if the upload is not a ZIP. */
  entryIndexes: number[];
  format: 'image' | 'pdf' | 'ofd' | 'xml';
  pages: PageRegion[];
}

export interface RecognizedInvoice {
  fields: InvoiceFields;
  confidence: FieldConfidence;
  /** `FieldBox.pageIndex` is an index into `location.pages`. */
  boxes: FieldBoxes;
  /** For a red invoice, the invoice that its remark names. */
  reversedInvoice: { invoiceCode: string | null; invoiceNumber: string } | null;
  location: InvoiceLocation;
}

/** What an invoice states, independent of the file that it came from. */
export type InvoiceContent = Pick<RecognizedInvoice, 'fields' | 'confidence' | 'reversedInvoice'>;

export function createPageRegion(pageIndex: number): PageRegion {
  return { pageIndex, rotationDegrees: 0, crop: null };
}

export function createEmptyInvoice(): Omit<RecognizedInvoice, 'location'> {
  return {
    fields: { ...EMPTY_INVOICE_FIELDS },
    confidence: { ...UNRECOGNIZED_CONFIDENCE },
    boxes: {},
    reversedInvoice: null,
  };
}
