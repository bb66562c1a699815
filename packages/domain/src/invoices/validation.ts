import {
  isDigitalInvoiceNumber,
  isDigitalType,
  isVatType,
  type InvoiceFieldName,
  type InvoiceFields,
} from './fields';
import { getBeijingDate } from '../values/dates';
import { isTaxIdFormatValid } from '../values/tax-id';

const SUM_TOLERANCE_FEN = 1;

/** The values of `fields` in a 422 response. The app translates them. */
export type FieldErrorCode =
  | 'required'
  | 'too_long'
  | 'invalid_date'
  | 'invalid_amount'
  | 'invalid_tax_rate'
  | 'invalid_tax_id'
  | 'invalid_check_code'
  | 'code_not_10_or_12_digits'
  | 'code_not_allowed'
  | 'number_not_8_digits'
  | 'number_not_20_digits'
  | 'date_in_future'
  | 'total_not_positive'
  | 'sum_mismatch';

export type InvoiceFieldErrors = Partial<Record<InvoiceFieldName, FieldErrorCode>>;

function validateCode({ type, invoiceCode }: InvoiceFields): FieldErrorCode | null {
  if (isDigitalType(type)) return invoiceCode === null ? null : 'code_not_allowed';
  if (!isVatType(type)) return null;
  if (invoiceCode === null) return 'required';
  return /^(?:\d{10}|\d{12})$/.test(invoiceCode) ? null : 'code_not_10_or_12_digits';
}

function validateNumber({ type, invoiceNumber }: InvoiceFields): FieldErrorCode | null {
  if (invoiceNumber === null) return 'required';
  if (isVatType(type) && !/^\d{8}$/.test(invoiceNumber)) return 'number_not_8_digits';
  if (isDigitalType(type) && !isDigitalInvoiceNumber(invoiceNumber)) return 'number_not_20_digits';
  return null;
}

function validateIssueDate(issueDate: string | null, today: string): FieldErrorCode | null {
  if (issueDate === null) return 'required';
  return issueDate > today ? 'date_in_future' : null;
}

function validateCheckCode({ type, checkCodeLast6 }: InvoiceFields): FieldErrorCode | null {
  if (checkCodeLast6 === null || type !== 'vat_ordinary') return null;
  return /^\d{6}$/.test(checkCodeLast6) ? null : 'invalid_check_code';
}

function validateTaxId(taxId: string | null): FieldErrorCode | null {
  return taxId === null || isTaxIdFormatValid(taxId) ? null : 'invalid_tax_id';
}

type Amounts = Pick<InvoiceFields, 'amountExclTax' | 'taxAmount' | 'totalAmount'>;

/** Returns |amountExclTax + taxAmount - totalAmount| in fen, or null if an amount is missing. */
export function getSumDifference({
  amountExclTax,
  taxAmount,
  totalAmount,
}: Amounts): number | null {
  if (amountExclTax === null || taxAmount === null || totalAmount === null) return null;
  return Math.abs(amountExclTax + taxAmount - totalAmount);
}

export function hasSumMismatch(amounts: Amounts): boolean {
  return (getSumDifference(amounts) ?? 0) > SUM_TOLERANCE_FEN;
}

function validateTotal(amounts: Amounts): FieldErrorCode | null {
  if (amounts.totalAmount === null) return 'required';
  if (amounts.totalAmount <= 0) return 'total_not_positive';
  return hasSumMismatch(amounts) ? 'sum_mismatch' : null;
}

/** Applies the rules that a saved invoice must satisfy. Drafts are exempt. */
export function validateInvoiceFields(
  fields: InvoiceFields,
  today: string = getBeijingDate(),
): InvoiceFieldErrors {
  const results = {
    totalAmount: validateTotal(fields),
    issueDate: validateIssueDate(fields.issueDate, today),
    invoiceCode: validateCode(fields),
    invoiceNumber: validateNumber(fields),
    checkCodeLast6: validateCheckCode(fields),
    sellerTaxId: validateTaxId(fields.sellerTaxId),
    buyerTaxId: validateTaxId(fields.buyerTaxId),
  };
  return Object.fromEntries(Object.entries(results).filter(([, code]) => code !== null));
}
