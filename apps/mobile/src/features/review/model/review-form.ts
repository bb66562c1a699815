import {
  createTypedValueSchema,
  formatYuan,
  INVOICE_FIELD_NAMES,
  normalizeIdentifier,
  parseYuan,
  typedInvoiceFieldsSchema,
  type InvoiceFieldName,
  type InvoiceFields,
} from '@shipiao/domain';

import {
  getInapplicableFields,
  type DateFieldName,
  type FlagFieldName,
  type TextFieldName,
} from './field-groups';
import { groupIdentifier } from './identifier-format';

export type ReviewFormValues = Pick<InvoiceFields, 'type' | FlagFieldName> &
  Record<TextFieldName | DateFieldName, string>;

interface ParsedReviewForm {
  /** A field whose text cannot be parsed is null. */
  fields: InvoiceFields;
  /** A FieldErrorCode for each field whose text cannot be parsed. */
  syntaxErrors: Partial<Record<InvoiceFieldName, string>>;
}

const BASIS_POINTS_PER_UNIT = 10_000;

/** Parses a percentage such as "13" or "1.5%" to a fraction. */
function parseTaxRate(text: string): number | null {
  const match = /^(\d{1,3}(?:\.\d{0,2})?)%?$/.exec(normalizeIdentifier(text).replace('。', '.'));
  const rate = match ? Math.round(Number(match[1]) * 100) / BASIS_POINTS_PER_UNIT : null;
  return rate !== null && rate <= 1 ? rate : null;
}

function formatTaxRate(rate: number): string {
  return String(Math.round(rate * BASIS_POINTS_PER_UNIT) / 100);
}

const typedAmountSchema = createTypedValueSchema(parseYuan, 'invalid_amount');

const reviewFormSchema = typedInvoiceFieldsSchema.extend({
  totalAmount: typedAmountSchema,
  amountExclTax: typedAmountSchema,
  taxAmount: typedAmountSchema,
  fareAmount: typedAmountSchema,
  fuelSurcharge: typedAmountSchema,
  taxRate: createTypedValueSchema(parseTaxRate, 'invalid_tax_rate'),
});

function formatOptional<Value>(
  value: Value | null,
  format: (value: Value) => string = String,
): string {
  return value === null ? '' : format(value);
}

export function createFormValues(fields: InvoiceFields): ReviewFormValues {
  return {
    type: fields.type,
    invoiceCode: formatOptional(fields.invoiceCode, groupIdentifier),
    invoiceNumber: formatOptional(fields.invoiceNumber, groupIdentifier),
    issueDate: formatOptional(fields.issueDate),
    checkCodeLast6: formatOptional(fields.checkCodeLast6),
    amountExclTax: formatOptional(fields.amountExclTax, formatYuan),
    taxAmount: formatOptional(fields.taxAmount, formatYuan),
    totalAmount: formatOptional(fields.totalAmount, formatYuan),
    taxRate: formatOptional(fields.taxRate, formatTaxRate),
    sellerName: formatOptional(fields.sellerName),
    sellerTaxId: formatOptional(fields.sellerTaxId),
    buyerName: formatOptional(fields.buyerName),
    buyerTaxId: formatOptional(fields.buyerTaxId),
    passengerName: formatOptional(fields.passengerName),
    travelDate: formatOptional(fields.travelDate),
    origin: formatOptional(fields.origin),
    destination: formatOptional(fields.destination),
    fareAmount: formatOptional(fields.fareAmount, formatYuan),
    fuelSurcharge: formatOptional(fields.fuelSurcharge, formatYuan),
    isPassengerTransport: fields.isPassengerTransport,
    isInternational: fields.isInternational,
    isRefundFee: fields.isRefundFee,
  };
}

function clearValues(values: ReviewFormValues, names: string[]): ReviewFormValues {
  return { ...values, ...Object.fromEntries(names.map((name) => [name, ''])) };
}

/** The form keeps the text of fields that the chosen type hides, but they are parsed as null. */
export function parseFormValues(values: ReviewFormValues): ParsedReviewForm {
  const applicableValues = clearValues(values, getInapplicableFields(values.type));
  const result = reviewFormSchema.safeParse(applicableValues);
  if (result.success) return { fields: result.data, syntaxErrors: {} };

  const syntaxErrors = Object.fromEntries(
    result.error.issues.map((issue) => [issue.path[0], issue.message]),
  );
  const fields = reviewFormSchema.parse(clearValues(applicableValues, Object.keys(syntaxErrors)));
  return { fields, syntaxErrors };
}

/**
 * Returns the fields to send, so that a save does not overwrite another device's other edits.
 * A hidden field is cleared only by a change of type.
 */
export function getChangedFields(
  storedFields: InvoiceFields,
  fields: InvoiceFields,
): Partial<InvoiceFields> {
  const ignoredNames = storedFields.type === fields.type ? getInapplicableFields(fields.type) : [];
  const changedNames = INVOICE_FIELD_NAMES.filter(
    (name) => fields[name] !== storedFields[name] && !ignoredNames.includes(name),
  );
  return Object.fromEntries(changedNames.map((name) => [name, fields[name]]));
}
