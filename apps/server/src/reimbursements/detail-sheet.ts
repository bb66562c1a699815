import { computeTotals, formatMoney } from '@shipiao/domain';

import { getSellerOrRoute, type DocumentInvoice } from '../pdf/document-invoice';
import { INVOICE_FIELD_LABELS, INVOICE_TYPE_LABELS } from '../pdf/labels';
import { createGridLayout } from '../pdf/render-pdf';

import type { ReimbursementDocument } from './reimbursement-document';
import type { Alignment, Content, TableCell } from 'pdfmake/interfaces';

const FONT_SIZE = 8;
const CELL_PADDING = 3;
const HEADER_COLOR = '#EEEEEE';

interface DetailColumn {
  header: string;
  width: number;
  alignment: Alignment;
  getText: (invoice: DocumentInvoice, index: number) => string;
}

const COLUMNS: DetailColumn[] = [
  { header: '序号', width: 24, alignment: 'center', getText: (_, index) => `${index + 1}` },
  {
    header: INVOICE_FIELD_LABELS.issueDate,
    width: 46,
    alignment: 'left',
    getText: ({ issueDate }) => issueDate ?? '',
  },
  {
    header: INVOICE_FIELD_LABELS.type,
    width: 58,
    alignment: 'left',
    getText: ({ type }) => INVOICE_TYPE_LABELS[type],
  },
  {
    header: '发票代码 / 号码',
    width: 98,
    alignment: 'left',
    getText: ({ invoiceCode, invoiceNumber }) =>
      [invoiceCode, invoiceNumber].filter((text) => text !== null).join(' / '),
  },
  { header: '销售方 / 行程', width: 119, alignment: 'left', getText: getSellerOrRoute },
  {
    header: INVOICE_FIELD_LABELS.taxAmount,
    width: 53,
    alignment: 'right',
    getText: ({ taxAmount }) => (taxAmount === null ? '' : formatMoney(taxAmount)),
  },
  {
    header: INVOICE_FIELD_LABELS.totalAmount,
    width: 59,
    alignment: 'right',
    getText: ({ totalAmount }) => formatMoney(totalAmount ?? 0),
  },
];

function createTotalRow(invoices: DocumentInvoice[]): TableCell[] {
  const { count, totalAmount } = computeTotals(invoices);
  const taxAmount = invoices.reduce((sum, invoice) => sum + (invoice.taxAmount ?? 0), 0);
  return [
    { text: `合计（${count} 张）`, colSpan: 5, alignment: 'center' },
    ...[{}, {}, {}, {}],
    { text: formatMoney(taxAmount), alignment: 'right' },
    { text: formatMoney(totalAmount), alignment: 'right' },
  ];
}

/** Creates the 明细表, which starts on a new page and repeats its header on each further page. */
export function createDetailSheet({ title, invoices }: ReimbursementDocument): Content {
  const headerRow = COLUMNS.map(({ header, alignment }) => ({
    text: header,
    alignment,
    fillColor: HEADER_COLOR,
  }));
  const invoiceRows = invoices.map((invoice, index) =>
    COLUMNS.map(({ getText, alignment }) => ({ text: getText(invoice, index), alignment })),
  );
  return [
    { text: '报销明细表', style: 'title', pageBreak: 'before' },
    { text: `报销项目：${title}`, style: 'caption' },
    {
      fontSize: FONT_SIZE,
      layout: createGridLayout(CELL_PADDING),
      table: {
        widths: COLUMNS.map(({ width }) => width),
        headerRows: 1,
        dontBreakRows: true,
        body: [headerRow, ...invoiceRows, createTotalRow(invoices)],
      },
    },
  ];
}
