import { z } from 'zod';

import { MAX_TEXT_FIELD_LENGTH } from '../limits';
import { invoiceFieldNameSchema, invoiceFieldsSchema } from './fields';
import { parseDate } from '../values/dates';
import { normalizeIdentifier, normalizeText } from '../values/text';

import type { FieldErrorCode } from './validation';

/**
 * Creates the schema of an optional typed value: blank input is null, and input for which
 * `parseValue` returns null fails with `errorCode`. Forms and request bodies share these schemas.
 */
export function createTypedValueSchema<Value>(
  parseValue: (text: string) => Value | null,
  errorCode: FieldErrorCode,
): z.ZodType<Value | null, string | null> {
  return z
    .string()
    .max(MAX_TEXT_FIELD_LENGTH, 'too_long')
    .nullable()
    .transform((text, context) => {
      if (text === null || normalizeText(text) === '') return null;
      const value = parseValue(text);
      if (value === null) context.addIssue({ code: 'custom', message: errorCode });
      return value;
    });
}

const typedIdentifierSchema = createTypedValueSchema(normalizeIdentifier, 'required');
// Fiscal receipts print lower-case letters in their check codes, so the case is kept.
const typedCheckCodeSchema = createTypedValueSchema(
  (text) => normalizeText(text.normalize('NFKC')).replaceAll(' ', ''),
  'required',
);
const typedTextSchema = createTypedValueSchema(normalizeText, 'required');
const typedDateSchema = createTypedValueSchema(parseDate, 'invalid_date');

/** Parses invoice fields as people type them. Amounts are already integer fen. */
export const typedInvoiceFieldsSchema = invoiceFieldsSchema.extend({
  invoiceCode: typedIdentifierSchema,
  invoiceNumber: typedIdentifierSchema,
  issueDate: typedDateSchema,
  checkCodeLast6: typedCheckCodeSchema,
  sellerName: typedTextSchema,
  sellerTaxId: typedIdentifierSchema,
  buyerName: typedTextSchema,
  buyerTaxId: typedIdentifierSchema,
  passengerName: typedTextSchema,
  travelDate: typedDateSchema,
  origin: typedTextSchema,
  destination: typedTextSchema,
});

export const invoiceUpdateSchema = typedInvoiceFieldsSchema
  .extend({
    status: z.literal('saved'),
    folderId: z.uuid().nullable(),
    isNew: z.literal(false),
    /** Low-confidence fields that the user confirmed without editing. */
    confirmedFields: z.array(invoiceFieldNameSchema),
  })
  .partial();

export type InvoiceUpdate = z.output<typeof invoiceUpdateSchema>;
