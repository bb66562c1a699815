import { z } from 'zod';

import { fieldBoxesSchema, fieldConfidenceSchema } from './confidence';
import { invoiceFieldsSchema } from './fields';
import { RISK_FLAGS, VERIFY_STATUSES } from '../verification/status';

export const INVOICE_SOURCES = ['camera', 'gallery', 'share', 'inbox', 'file'] as const;
export const INVOICE_STATUSES = ['draft', 'saved'] as const;
export const ORIGINAL_FORMATS = ['pdf', 'ofd', 'xml', 'none'] as const;

export const invoiceSchema = invoiceFieldsSchema.extend({
  id: z.uuid(),
  userId: z.uuid(),
  folderId: z.uuid().nullable(),
  reimbursementId: z.uuid().nullable(),
  source: z.enum(INVOICE_SOURCES),
  status: z.enum(INVOICE_STATUSES),
  /** True from arrival by mail until the user opens the invoice. */
  isNew: z.boolean(),
  imageFileKey: z.string().nullable(),
  originalFileKey: z.string().nullable(),
  originalFormat: z.enum(ORIGINAL_FORMATS),
  /** Number of preview images served by `GET /invoices/:id/pages/:pageIndex`. */
  pageCount: z.int().min(1),
  ocrConfidence: fieldConfidenceSchema,
  fieldBoxes: fieldBoxesSchema,
  verifyStatus: z.enum(VERIFY_STATUSES),
  riskFlags: z.array(z.enum(RISK_FLAGS)),
  verifiedAt: z.iso.datetime().nullable(),
  duplicateOfId: z.uuid().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type Invoice = z.infer<typeof invoiceSchema>;
export type InvoiceSource = Invoice['source'];

/** A red invoice (红字发票) has a negative total and reverses an earlier invoice. */
export function isRedInvoice(invoice: Pick<Invoice, 'totalAmount'>): boolean {
  return invoice.totalAmount !== null && invoice.totalAmount < 0;
}
