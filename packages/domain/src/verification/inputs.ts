import {
  isDigitalInvoiceNumber,
  type InvoiceFieldName,
  type InvoiceFields,
} from '../invoices/fields';

import type { VerifyStatus } from './status';

type InvoiceIdentity = Pick<InvoiceFields, 'type' | 'invoiceNumber'>;

export type VerificationInputName =
  | 'invoiceCode'
  | 'invoiceNumber'
  | 'issueDate'
  | 'checkCodeLast6'
  | 'amountExclTax'
  | 'totalAmount';

const DIGITAL_INPUT_NAMES: VerificationInputName[] = ['invoiceNumber', 'issueDate', 'totalAmount'];

/** Editing one of these fields invalidates the verification result. */
const VERIFIED_FIELD_NAMES: readonly InvoiceFieldName[] = [
  'type',
  'invoiceCode',
  'invoiceNumber',
  'issueDate',
  'checkCodeLast6',
  'amountExclTax',
  'taxAmount',
  'totalAmount',
  'fareAmount',
  'fuelSurcharge',
  'sellerName',
  'sellerTaxId',
  'buyerName',
  'buyerTaxId',
];

/** Returns the fields that a verification source needs; empty if the invoice is not verifiable. */
export function getVerificationInputNames(invoice: InvoiceIdentity): VerificationInputName[] {
  switch (invoice.type) {
    case 'vat_special':
      return ['invoiceCode', 'invoiceNumber', 'issueDate', 'amountExclTax'];
    case 'vat_ordinary':
      return ['invoiceCode', 'invoiceNumber', 'issueDate', 'checkCodeLast6'];
    case 'digital_special':
    case 'digital_ordinary':
      return DIGITAL_INPUT_NAMES;
    case 'train':
    case 'air_itinerary':
      return isDigitalInvoiceNumber(invoice.invoiceNumber) ? DIGITAL_INPUT_NAMES : [];
    case 'taxi':
    case 'other':
      return [];
  }
}

export function isVerifiable(invoice: InvoiceIdentity): boolean {
  return getVerificationInputNames(invoice).length > 0;
}

export function getInitialVerifyStatus(invoice: InvoiceIdentity): VerifyStatus {
  return isVerifiable(invoice) ? 'unchecked' : 'not_verifiable';
}

export function getMissingVerificationInputs(invoice: InvoiceFields): VerificationInputName[] {
  return getVerificationInputNames(invoice).filter((name) => invoice[name] === null);
}

export function hasVerifiedFieldChanges(before: InvoiceFields, after: InvoiceFields): boolean {
  return VERIFIED_FIELD_NAMES.some((name) => before[name] !== after[name]);
}
