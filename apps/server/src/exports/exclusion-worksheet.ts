import { EXCLUSION_LIST_TITLE } from './file-names';
import {
  createAmountFieldColumns,
  createTextFieldColumns,
  TYPE_COLUMN,
  type InvoiceColumn,
} from './invoice-columns';
import { createTextColumn, createWorksheet, ROW_NUMBER_COLUMN, type Worksheet } from './workbook';
import { getSellerOrRoute, type DocumentInvoice } from '../pdf/document-invoice';

import type { Exclusion, ExportExclusionReason } from '@shipiao/domain';

const REASON_LABELS: Record<ExportExclusionReason, string> = {
  draft: '草稿，尚未核对保存',
  duplicate: '重复发票',
  red_invoice: '红字发票',
  voided: '发票已作废',
  red_reversed: '发票已红冲',
  no_date: '缺少开票日期',
  no_certificate: '没有查验凭证',
  not_passenger_transport: '不属于旅客运输',
  international: '国际行程不可抵扣',
  refund_fee: '退票费不属于旅客运输',
  passenger_not_named: '未注明旅客姓名',
  amount_missing: '缺少票价或税额',
  not_special: '不是专用发票',
  not_genuine: '尚未验真',
};

/** Lists the invoices that an export leaves out, each with its reason. */
export function createExclusionWorksheet(
  exclusions: Exclusion<DocumentInvoice, ExportExclusionReason>[],
  extraColumns: InvoiceColumn[] = [],
): Worksheet {
  return createWorksheet<DocumentInvoice & { reason: ExportExclusionReason }>({
    name: EXCLUSION_LIST_TITLE,
    items: exclusions.map(({ invoice, reason }) => ({ ...invoice, reason })),
    columns: [
      ROW_NUMBER_COLUMN,
      createTextColumn('未纳入原因', 24, ({ reason }) => REASON_LABELS[reason]),
      TYPE_COLUMN,
      ...createTextFieldColumns('invoiceCode', 'invoiceNumber', 'issueDate'),
      createTextColumn('销售方 / 行程', 36, getSellerOrRoute),
      ...createAmountFieldColumns('totalAmount'),
      ...extraColumns,
    ],
  });
}
