import {
  EMPTY_INVOICE_FIELDS,
  fieldBoxesSchema,
  fieldConfidenceSchema,
  INVOICE_FIELD_NAMES,
  typedInvoiceFieldsSchema,
  type FieldBox,
} from '@shipiao/domain';

import type { RecognizedInvoice } from '@shipiao/recognition';

// Finer than a pixel of a preview. Full precision would double the size of a synced invoice.
const BOX_DECIMAL_COUNT = 4;

type Recognition = Pick<RecognizedInvoice, 'fields' | 'confidence' | 'boxes'>;

function roundBox(box: FieldBox): Record<string, number> {
  return Object.fromEntries(
    Object.entries(box).map(([name, value]) => [name, Number(value.toFixed(BOX_DECIMAL_COUNT))]),
  );
}

/**
 * Makes a recognition result satisfy the API schemas, since one invalid row would fail every sync
 * of the account. A value that a user could not have typed is cleared and marked low-confidence.
 */
export function normalizeRecognition({ fields, confidence, boxes }: Recognition): Recognition {
  const invalidNames = INVOICE_FIELD_NAMES.filter(
    (name) => !typedInvoiceFieldsSchema.shape[name].safeParse(fields[name]).success,
  );
  const clearedFields = invalidNames.map((name) => [name, EMPTY_INVOICE_FIELDS[name]]);
  const clearedConfidence = invalidNames.map((name) => [name, 0]);
  const roundedBoxes = Object.entries(boxes).map(([name, box]) => [name, roundBox(box)]);
  return {
    fields: typedInvoiceFieldsSchema.parse({ ...fields, ...Object.fromEntries(clearedFields) }),
    confidence: fieldConfidenceSchema.parse({
      ...confidence,
      ...Object.fromEntries(clearedConfidence),
    }),
    boxes: fieldBoxesSchema.catch({}).parse(Object.fromEntries(roundedBoxes)),
  };
}
