import { z } from 'zod';

import { MAX_TEXT_FIELD_LENGTH } from '../limits';
import { getBeijingDate } from '../values/dates';
import { normalizeText } from '../values/text';

import type { InvoiceFieldName } from '../invoices/fields';

const MAX_NAME_LENGTH = 60;
const NUMBER_SUFFIX_LENGTH = 8;

/** In the order in which a reimbursement passes through them. */
export const REIMBURSEMENT_STATES = ['draft', 'generated', 'submitted', 'paid'] as const;

export type ReimbursementState = (typeof REIMBURSEMENT_STATES)[number];

export const reimbursementSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  title: z.string(),
  purpose: z.string(),
  department: z.string().nullable(),
  state: z.enum(REIMBURSEMENT_STATES),
  invoiceCount: z.int(),
  totalAmount: z.int(),
  /** Null exactly when `state` is `draft`. */
  pdfFileKey: z.string().nullable(),
  /** Invoices that the server removed as no longer claimable since the PDF was last generated. */
  releasedInvoiceCount: z.int(),
  createdAt: z.iso.datetime(),
});

export type Reimbursement = z.infer<typeof reimbursementSchema>;

const typedTextSchema = z.string().overwrite(normalizeText);

/** The text that users type. The form and the request bodies share this schema. */
export const reimbursementDetailsSchema = z.object({
  title: typedTextSchema.min(1, 'required').max(MAX_NAME_LENGTH, 'too_long'),
  purpose: typedTextSchema.min(1, 'required').max(MAX_TEXT_FIELD_LENGTH, 'too_long'),
  department: typedTextSchema
    .max(MAX_NAME_LENGTH, 'too_long')
    .nullable()
    .overwrite((department) => department || null),
});

export type ReimbursementDetails = z.infer<typeof reimbursementDetailsSchema>;

/**
 * The amounts and the other invoice fields that the PDF prints. Editing one invalidates the PDF,
 * and is rejected while the invoice is in a paid reimbursement.
 */
export const REIMBURSED_FIELD_NAMES = [
  'type',
  'invoiceCode',
  'invoiceNumber',
  'issueDate',
  'sellerName',
  'origin',
  'destination',
  'amountExclTax',
  'taxAmount',
  'totalAmount',
] as const satisfies readonly InvoiceFieldName[];

/** Returns the state that a user may set next. A draft advances only by generating its PDF. */
export function getNextManualState(state: ReimbursementState): ReimbursementState | null {
  if (state === 'generated') return 'submitted';
  return state === 'submitted' ? 'paid' : null;
}

/** Returns the reference that links the printed form to the rows of its spreadsheet. */
export function getReimbursementNumber({
  id,
  createdAt,
}: Pick<Reimbursement, 'id' | 'createdAt'>): string {
  const compactDate = getBeijingDate(new Date(createdAt)).replaceAll('-', '');
  return `BX${compactDate}-${id.slice(0, NUMBER_SUFFIX_LENGTH).toUpperCase()}`;
}
