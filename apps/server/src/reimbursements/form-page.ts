import { computeTotals, formatMoney, INVOICE_TYPES } from '@shipiao/domain';

import { formatAmountInWords } from './amount-in-words';
import { INVOICE_TYPE_LABELS } from '../pdf/labels';
import { createGridLayout } from '../pdf/render-pdf';

import type { ReimbursementDocument } from './reimbursement-document';
import type { DocumentInvoice } from '../pdf/document-invoice';
import type { Alignment, Content, TableCell } from 'pdfmake/interfaces';

const SIGNATURE_LABELS = ['报销人', '部门负责人', '审核', '会计主管', '出纳'];
const COLUMN_WIDTH = 86;
const CELL_PADDING = 7;
const SIGNATURE_ROW_HEIGHT = 44;
const MIN_SUBTOTAL_ROW_COUNT = 5;

/** pdfmake expects an empty placeholder for each further column that a cell spans. */
function createCells(text: string, colSpan = 1, alignment: Alignment = 'center'): TableCell[] {
  return [{ text, colSpan, alignment }, ...Array.from({ length: colSpan - 1 }, () => ({}))];
}

function formatDateRange(invoices: DocumentInvoice[]): string {
  const dates = invoices.flatMap(({ issueDate }) => issueDate ?? []).sort();
  return [...new Set([dates.at(0), dates.at(-1)])].join(' 至 ');
}

function createSubtotalRow(label = ' ', dateRange = '', count = '', amount = ''): TableCell[] {
  return [
    ...createCells(label),
    ...createCells(dateRange, 2),
    ...createCells(count),
    ...createCells(amount, 1, 'right'),
  ];
}

function createSubtotalRows(invoices: DocumentInvoice[]): TableCell[][] {
  const rows: TableCell[][] = [];
  for (const type of INVOICE_TYPES) {
    const invoicesOfType = invoices.filter((invoice) => invoice.type === type);
    const { count, totalAmount } = computeTotals(invoicesOfType);
    if (count === 0) continue;
    const dateRange = formatDateRange(invoicesOfType);
    rows.push(
      createSubtotalRow(INVOICE_TYPE_LABELS[type], dateRange, `${count}`, formatMoney(totalAmount)),
    );
  }
  while (rows.length < MIN_SUBTOTAL_ROW_COUNT) rows.push(createSubtotalRow());
  return rows;
}

function createFormRows(document: ReimbursementDocument): TableCell[][] {
  const { count, totalAmount } = computeTotals(document.invoices);
  const totalInWords = `人民币${formatAmountInWords(totalAmount)}`;
  return [
    [...createCells('报销部门'), ...createCells(document.department ?? '', 4, 'left')],
    [...createCells('报销项目'), ...createCells(document.title, 4, 'left')],
    [...createCells('报销事由'), ...createCells(document.purpose, 4, 'left')],
    createSubtotalRow('票据类别', '开票日期', '张数', '金额'),
    ...createSubtotalRows(document.invoices),
    createSubtotalRow('合计', '', `${count}`, formatMoney(totalAmount)),
    [...createCells('金额（大写）'), ...createCells(totalInWords, 4, 'left')],
    [...createCells('原借款'), '', ...createCells('应退（补）款'), ...createCells('', 2)],
    SIGNATURE_LABELS.flatMap((label) => createCells(label)),
    SIGNATURE_LABELS.map(() => ''),
  ];
}

/** Creates the 费用报销单. The advance and the signatures are filled in by hand. */
export function createFormPage(document: ReimbursementDocument): Content {
  const rows = createFormRows(document);
  return [
    { text: '费用报销单', style: 'title' },
    {
      columns: [
        { text: `报销单号：${document.reimbursementNumber}`, width: '45%' },
        { text: `填报日期：${document.date}` },
        { text: `附单据 ${document.invoices.length} 张`, alignment: 'right' },
      ],
      style: 'caption',
    },
    {
      layout: createGridLayout(CELL_PADDING),
      table: {
        // A "*" column would grow past the page edge to fit a long word.
        widths: SIGNATURE_LABELS.map(() => COLUMN_WIDTH),
        heights: (rowIndex) => (rowIndex === rows.length - 1 ? SIGNATURE_ROW_HEIGHT : 'auto'),
        body: rows,
      },
    },
  ];
}
