import { parseInvoiceCode } from './invoice-code';
import { checkExemptTax, checkTaxRate } from './tax-rate';
import { checkPlausibility, checkSum, type CrossCheck } from '../../extraction/toolkit';

const MAX_FORM_AGE_YEARS = 5;
const MAX_TAX_SHARE = 0.2;

const checkDateAgainstCode = checkPlausibility('issueDate', (date, { getEstimates }) => {
  const structure = parseInvoiceCode(getEstimates('invoiceCode')[0]?.value ?? '');
  if (!structure) return true;
  const formAge = Number(date.slice(0, 4)) - structure.year;
  // Forms for a new year are handed out from the December before it.
  return (
    (formAge >= 0 && formAge <= MAX_FORM_AGE_YEARS) || date.startsWith(`${structure.year - 1}-12`)
  );
});

export const CODE_CHECKS: CrossCheck[] = [
  checkPlausibility('invoiceCode', (code) => parseInvoiceCode(code) !== null),
  checkDateAgainstCode,
];

function startsWithYear(number: string | undefined, date: string | undefined): boolean {
  return number === undefined || date === undefined || number.startsWith(date.slice(2, 4));
}

/** A digital invoice's number starts with the last two digits of the year of issue. */
export const DIGITAL_YEAR_CHECKS: CrossCheck[] = [
  checkPlausibility('issueDate', (date, { getEstimates }) =>
    startsWithYear(getEstimates('invoiceNumber')[0]?.value, date),
  ),
  checkPlausibility('invoiceNumber', (number, { getEstimates }) =>
    startsWithYear(number, getEstimates('issueDate')[0]?.value),
  ),
];

function checkShareOfTotal(
  field: 'amountExclTax' | 'taxAmount',
  minShare: number,
  maxShare: number,
): CrossCheck {
  return checkPlausibility(field, (amount, { getEstimates }) => {
    const shares = getEstimates('totalAmount').map(({ value }) => amount / value);
    return shares.length === 0 || shares.some((share) => share >= minShare && share <= maxShare);
  });
}

export const AMOUNT_CHECKS: CrossCheck[] = [
  checkSum('totalAmount', ['amountExclTax', 'taxAmount']),
  checkShareOfTotal('taxAmount', 0, MAX_TAX_SHARE),
  checkShareOfTotal('amountExclTax', 1 - MAX_TAX_SHARE, 1),
  checkExemptTax,
  checkTaxRate,
];
