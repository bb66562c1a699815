import { createAmountColumn, createTextColumn, type Column } from './workbook';
import {
  INVOICE_FIELD_LABELS,
  INVOICE_TYPE_LABELS,
  RISK_FLAG_LABELS,
  VERIFY_STATUS_LABELS,
} from '../pdf/labels';

import type { DocumentInvoice } from '../pdf/document-invoice';

const TEXT_FIELD_WIDTHS = {
  invoiceCode: 15,
  invoiceNumber: 24,
  issueDate: 12,
  checkCodeLast6: 14,
  sellerName: 36,
  sellerTaxId: 24,
  buyerName: 36,
  buyerTaxId: 24,
  passengerName: 12,
  travelDate: 12,
  origin: 14,
  destination: 14,
};

type AmountFieldName =
  'amountExclTax' | 'taxAmount' | 'totalAmount' | 'fareAmount' | 'fuelSurcharge';

export type InvoiceColumn = Column<DocumentInvoice>;

export function createTextFieldColumns(
  ...fieldNames: (keyof typeof TEXT_FIELD_WIDTHS)[]
): InvoiceColumn[] {
  return fieldNames.map((name) =>
    createTextColumn(INVOICE_FIELD_LABELS[name], TEXT_FIELD_WIDTHS[name], (item) => item[name]),
  );
}

export function createAmountFieldColumns(...fieldNames: AmountFieldName[]): InvoiceColumn[] {
  return fieldNames.map((name) =>
    createAmountColumn(INVOICE_FIELD_LABELS[name], (item) => item[name]),
  );
}

export const TYPE_COLUMN: InvoiceColumn = createTextColumn(
  INVOICE_FIELD_LABELS.type,
  17,
  ({ type }) => INVOICE_TYPE_LABELS[type],
);

export const VERIFICATION_COLUMNS: InvoiceColumn[] = [
  createTextColumn('查验状态', 12, ({ verifyStatus }) => VERIFY_STATUS_LABELS[verifyStatus]),
  createTextColumn('风险提示', 20, ({ riskFlags }) =>
    riskFlags.map((flag) => RISK_FLAG_LABELS[flag]).join('、'),
  ),
];
