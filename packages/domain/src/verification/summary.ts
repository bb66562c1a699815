import { z } from 'zod';

import { fenSchema } from '../invoices/fields';
import { isEquivalentText } from '../values/text';

const optionalTextSchema = z.string().nullable().default(null);
const optionalFenSchema = fenSchema.nullable().default(null);

const lineItemSchema = z.object({
  name: z.string(),
  amountExclTax: optionalFenSchema,
  taxAmount: optionalFenSchema,
});

/** The invoice as the verification source has it on record. */
export const verificationSummarySchema = z.object({
  sellerName: optionalTextSchema,
  sellerTaxId: optionalTextSchema,
  buyerName: optionalTextSchema,
  buyerTaxId: optionalTextSchema,
  amountExclTax: optionalFenSchema,
  taxAmount: optionalFenSchema,
  totalAmount: fenSchema,
  lineItems: z.array(lineItemSchema).default([]),
});

export type VerificationSummary = z.infer<typeof verificationSummarySchema>;

const COMPARED_FIELD_NAMES = [
  'totalAmount',
  'amountExclTax',
  'taxAmount',
  'sellerName',
  'sellerTaxId',
  'buyerName',
  'buyerTaxId',
] as const;

type ComparedFieldName = (typeof COMPARED_FIELD_NAMES)[number];

export interface FieldMismatch {
  fieldName: ComparedFieldName;
  /** Numbers are amounts in fen. */
  invoiceValue: string | number;
  officialValue: string | number;
}

/** Lists the fields whose values differ. A field that either side leaves empty is not compared. */
export function findFieldMismatches(
  invoice: Record<ComparedFieldName, string | number | null>,
  summary: VerificationSummary,
): FieldMismatch[] {
  return COMPARED_FIELD_NAMES.flatMap((fieldName) => {
    const invoiceValue = invoice[fieldName];
    const officialValue = summary[fieldName];
    if (invoiceValue === null || officialValue === null) return [];
    if (isEquivalentText(String(invoiceValue), String(officialValue))) return [];
    return [{ fieldName, invoiceValue, officialValue }];
  });
}
