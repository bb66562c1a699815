import { formatYuan, isDigitalType } from '@shipiao/domain';

import { createTextCell, createTextColumn, createWorksheet, type Worksheet } from './workbook';

import type { InvoiceColumn } from './invoice-columns';
import type { DocumentInvoice } from '../pdf/document-invoice';

const MISSING_VALUE_COLOR = '#FFF2B3';

// The tax platform fills these in from its own records.
const PLATFORM_HEADERS = [
  '红字锁定标志',
  '转内销证明编号',
  '业务类型',
  '勾选时间',
  '发票风险等级',
  '风险状态',
];

/** Highlights the cell of an invoice that lacks the value, since the platform rejects that row. */
function createRequiredColumn(
  header: string,
  width: number,
  getText: (invoice: DocumentInvoice) => string | null,
): InvoiceColumn {
  return {
    header: `${header}*`,
    width,
    getCell: (invoice) =>
      createTextCell(getText(invoice)) ?? { backgroundColor: MISSING_VALUE_COLOR },
  };
}

function createEmptyColumn(header: string): InvoiceColumn {
  return createTextColumn(header, 16, () => null);
}

/** Formats one of the two parts of a total, deriving it from `otherPart` if it is missing. */
function formatPart(
  part: number | null,
  otherPart: number | null,
  totalAmount: number | null,
): string | null {
  if (part !== null) return formatYuan(part);
  return otherPart === null || totalAmount === null ? null : formatYuan(totalAmount - otherPart);
}

function formatAmount({ amountExclTax, taxAmount, totalAmount }: DocumentInvoice): string | null {
  return formatPart(amountExclTax, taxAmount, totalAmount);
}

function formatTax({ amountExclTax, taxAmount, totalAmount }: DocumentInvoice): string | null {
  return formatPart(taxAmount, amountExclTax, totalAmount);
}

// The 21 columns of the platform's 清单导入勾选 template, in which amounts are text too.
const COLUMNS: InvoiceColumn[] = [
  createTextColumn('序号', 7, (_, index) => `${index + 1}`),
  createRequiredColumn('是否勾选', 11, () => '是'),
  createTextColumn('数电票号码', 24, ({ type, invoiceNumber }) =>
    isDigitalType(type) ? invoiceNumber : null,
  ),
  createTextColumn('发票代码', 15, ({ invoiceCode }) => invoiceCode),
  createTextColumn('发票号码', 12, ({ type, invoiceNumber }) =>
    isDigitalType(type) ? null : invoiceNumber,
  ),
  createRequiredColumn('开票日期', 12, ({ issueDate }) => issueDate),
  createRequiredColumn('金额', 14, formatAmount),
  createRequiredColumn('票面税额', 14, formatTax),
  createRequiredColumn('有效抵扣税额', 16, formatTax),
  createRequiredColumn('购买方识别号', 24, ({ buyerTaxId }) => buyerTaxId),
  createTextColumn('销售方纳税人名称', 36, ({ sellerName }) => sellerName),
  createTextColumn('销售方纳税人识别号', 24, ({ sellerTaxId }) => sellerTaxId),
  createEmptyColumn('发票来源'),
  createRequiredColumn('票种', 30, ({ type }) =>
    isDigitalType(type) ? '数电发票（增值税专用发票）' : '增值税专用发票',
  ),
  createTextColumn('发票状态', 10, () => '正常'),
  ...PLATFORM_HEADERS.map(createEmptyColumn),
];

export function createVatWorksheet(name: string, invoices: DocumentInvoice[]): Worksheet {
  return createWorksheet({ name, items: invoices, columns: COLUMNS });
}
