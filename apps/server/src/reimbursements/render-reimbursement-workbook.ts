import { computeTotals } from '@shipiao/domain';

import {
  createAmountFieldColumns,
  createTextFieldColumns,
  TYPE_COLUMN,
  VERIFICATION_COLUMNS,
} from '../exports/invoice-columns';
import {
  createAmountColumn,
  createRateColumn,
  createTextColumn,
  createWorksheet,
  renderWorkbook,
  ROW_NUMBER_COLUMN,
} from '../exports/workbook';
import { INVOICE_FIELD_LABELS } from '../pdf/labels';

import type { ReimbursementDocument } from './reimbursement-document';
import type { DocumentInvoice } from '../pdf/document-invoice';

/** Renders one flat table for import: each row repeats the reimbursement, and none is a total. */
export function renderReimbursementWorkbook(document: ReimbursementDocument): Promise<Uint8Array> {
  const { totalAmount } = computeTotals(document.invoices);
  const worksheet = createWorksheet<DocumentInvoice>({
    name: '报销明细',
    items: document.invoices,
    columns: [
      createTextColumn('报销单号', 23, () => document.reimbursementNumber),
      createTextColumn('报销项目', 24, () => document.title),
      createTextColumn('报销事由', 30, () => document.purpose),
      createTextColumn('报销部门', 14, () => document.department),
      createAmountColumn('报销总额', () => totalAmount),
      ROW_NUMBER_COLUMN,
      TYPE_COLUMN,
      ...createTextFieldColumns('invoiceCode', 'invoiceNumber', 'issueDate', 'checkCodeLast6'),
      ...createAmountFieldColumns('amountExclTax', 'taxAmount', 'totalAmount'),
      createRateColumn(INVOICE_FIELD_LABELS.taxRate, ({ taxRate }) => taxRate),
      ...createTextFieldColumns('sellerName', 'sellerTaxId', 'buyerName', 'buyerTaxId'),
      ...createTextFieldColumns('passengerName', 'travelDate', 'origin', 'destination'),
      ...VERIFICATION_COLUMNS,
    ],
  });
  return renderWorkbook([worksheet]);
}
