import { z } from 'zod';

import { MAX_AMOUNT_FEN } from '../limits';

export const INVOICE_TYPES = [
  'vat_special',
  'vat_ordinary',
  'digital_special',
  'digital_ordinary',
  'taxi',
  'train',
  'air_itinerary',
  'other',
] as const;

export type InvoiceType = (typeof INVOICE_TYPES)[number];

export function isVatType(type: InvoiceType): boolean {
  return type === 'vat_special' || type === 'vat_ordinary';
}

export function isDigitalType(type: InvoiceType): boolean {
  return type === 'digital_special' || type === 'digital_ordinary';
}

export const fenSchema = z.int().min(-MAX_AMOUNT_FEN).max(MAX_AMOUNT_FEN);

/** The values on an invoice's face: what recognition fills in and users edit. */
export const invoiceFieldsSchema = z.object({
  type: z.enum(INVOICE_TYPES),
  invoiceCode: z.string().nullable(),
  invoiceNumber: z.string().nullable(),
  issueDate: z.iso.date().nullable(),
  checkCodeLast6: z.string().nullable(),
  amountExclTax: fenSchema.nullable(),
  taxAmount: fenSchema.nullable(),
  totalAmount: fenSchema.nullable(),
  /** A fraction: 0.13 is 13%. Null if line items have different rates. */
  taxRate: z.number().min(0).max(1).nullable(),
  sellerName: z.string().nullable(),
  sellerTaxId: z.string().nullable(),
  buyerName: z.string().nullable(),
  buyerTaxId: z.string().nullable(),
  passengerName: z.string().nullable(),
  travelDate: z.iso.date().nullable(),
  origin: z.string().nullable(),
  destination: z.string().nullable(),
  fareAmount: fenSchema.nullable(),
  fuelSurcharge: fenSchema.nullable(),
  isPassengerTransport: z.boolean(),
  isInternational: z.boolean(),
  isRefundFee: z.boolean(),
});

export type InvoiceFields = z.infer<typeof invoiceFieldsSchema>;
export type InvoiceFieldName = keyof InvoiceFields;

export const invoiceFieldNameSchema = invoiceFieldsSchema.keyof();
export const INVOICE_FIELD_NAMES: readonly InvoiceFieldName[] = invoiceFieldNameSchema.options;

export const EMPTY_INVOICE_FIELDS: Readonly<InvoiceFields> = {
  type: 'other',
  invoiceCode: null,
  invoiceNumber: null,
  issueDate: null,
  checkCodeLast6: null,
  amountExclTax: null,
  taxAmount: null,
  totalAmount: null,
  taxRate: null,
  sellerName: null,
  sellerTaxId: null,
  buyerName: null,
  buyerTaxId: null,
  passengerName: null,
  travelDate: null,
  origin: null,
  destination: null,
  fareAmount: null,
  fuelSurcharge: null,
  isPassengerTransport: false,
  isInternational: false,
  isRefundFee: false,
};

export const KEY_FIELD_NAMES = [
  'type',
  'invoiceCode',
  'invoiceNumber',
  'issueDate',
  'totalAmount',
] as const satisfies readonly InvoiceFieldName[];

/** Fully digital invoices, including railway and air e-invoices, have a 20-digit number. */
export function isDigitalInvoiceNumber(invoiceNumber: string | null): boolean {
  return invoiceNumber !== null && /^\d{20}$/.test(invoiceNumber);
}
