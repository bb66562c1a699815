import { z } from 'zod';

import { INVOICE_FIELD_NAMES, invoiceFieldNameSchema, type InvoiceFieldName } from './fields';

/** A field with a confidence below this value is highlighted in Review. */
export const CONFIDENCE_THRESHOLD = 0.85;

export const fieldConfidenceSchema = z.partialRecord(
  invoiceFieldNameSchema,
  z.number().min(0).max(1),
);

export type FieldConfidence = z.infer<typeof fieldConfidenceSchema>;

/** Where a field was read, as fractions of the upright preview image `pageIndex`. */
const fieldBoxSchema = z.object({
  pageIndex: z.int().min(0),
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});

export const fieldBoxesSchema = z.partialRecord(invoiceFieldNameSchema, fieldBoxSchema);

export type FieldBox = z.infer<typeof fieldBoxSchema>;
export type FieldBoxes = z.infer<typeof fieldBoxesSchema>;

export function getLowConfidenceFields(confidence: FieldConfidence): InvoiceFieldName[] {
  return INVOICE_FIELD_NAMES.filter((name) => (confidence[name] ?? 1) < CONFIDENCE_THRESHOLD);
}
