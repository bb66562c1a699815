import type { Rect } from '@shipiao/documents';
import type { FieldBoxes, FieldConfidence, InvoiceFields } from '@shipiao/domain';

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
