import {
  computePassengerDeduction,
  isInVatDeductionTable,
  type DeductionMethod,
  type PassengerDeduction,
} from '@shipiao/domain';

import {
  createAmountFieldColumns,
  createTextFieldColumns,
  TYPE_COLUMN,
  VERIFICATION_COLUMNS,
  type InvoiceColumn,
} from './invoice-columns';
import {
  createAmountColumn,
  createRateColumn,
  createTextColumn,
  createWorksheet,
  ROW_NUMBER_COLUMN,
  type Worksheet,
} from './workbook';
import { INVOICE_FIELD_LABELS } from '../pdf/labels';

import type { DocumentInvoice } from '../pdf/document-invoice';

const METHOD_LABELS: Record<DeductionMethod, string> = {
  stated: '发票注明的税额',
  air: '（票价＋燃油附加费）÷1.09×9%',
  rail: '票价÷1.09×9%',
  road_or_water: '票价÷1.03×3%',
};

const DOUBLE_LISTING_NOTE = '同时列入增值税发票批量抵扣表，请勿重复抵扣';

/** For the list of exclusions: the tax that a passenger transport invoice would have given. */
export const POTENTIAL_TAX_COLUMN: InvoiceColumn = createAmountColumn('参考税额', (invoice) =>
  invoice.isPassengerTransport ? (computePassengerDeduction(invoice)?.taxAmount ?? null) : null,
);

export function createPassengerWorksheet(name: string, invoices: DocumentInvoice[]): Worksheet {
  const items = invoices.flatMap((invoice) => {
    const deduction = computePassengerDeduction(invoice);
    return deduction ? { ...invoice, deduction } : [];
  });
  return createWorksheet<DocumentInvoice & { deduction: PassengerDeduction }>({
    name,
    items,
    hasTotalRow: true,
    columns: [
      ROW_NUMBER_COLUMN,
      TYPE_COLUMN,
      ...createTextFieldColumns('invoiceCode', 'invoiceNumber', 'issueDate'),
      ...createTextFieldColumns('passengerName', 'travelDate', 'origin', 'destination'),
      ...createAmountFieldColumns('totalAmount', 'fareAmount', 'fuelSurcharge'),
      createAmountColumn(
        INVOICE_FIELD_LABELS.amountExclTax,
        ({ deduction }) => deduction.baseAmount - deduction.taxAmount,
      ),
      createRateColumn(INVOICE_FIELD_LABELS.taxRate, ({ deduction }) => deduction.taxRate),
      createAmountColumn('可抵扣税额', ({ deduction }) => deduction.taxAmount),
      createTextColumn('计算方式', 32, ({ deduction }) => METHOD_LABELS[deduction.method]),
      ...VERIFICATION_COLUMNS,
      createTextColumn('备注', 46, (invoice) =>
        isInVatDeductionTable(invoice) ? DOUBLE_LISTING_NOTE : null,
      ),
    ],
  });
}
