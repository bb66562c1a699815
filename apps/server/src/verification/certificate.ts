import {
  findFieldMismatches,
  formatBeijingDateTime,
  formatMoney,
  getVerificationInputNames,
  type InvoiceFields,
  type SourceStatus,
  type VerificationSummary,
} from '@shipiao/domain';

import { INVOICE_FIELD_LABELS, INVOICE_TYPE_LABELS, VERIFY_STATUS_LABELS } from '../pdf/labels';
import { createGridLayout, renderPdf } from '../pdf/render-pdf';

import type { Content, Size } from 'pdfmake/interfaces';

const LABEL_COLUMN_WIDTH = 120;
const AMOUNT_COLUMN_WIDTH = 90;
const CELL_PADDING = 5;

const SUMMARY_FIELD_NAMES = [
  'sellerName',
  'sellerTaxId',
  'buyerName',
  'buyerTaxId',
  'amountExclTax',
  'taxAmount',
  'totalAmount',
] as const;

interface CertificateData {
  invoice: InvoiceFields;
  status: SourceStatus;
  summary: VerificationSummary | null;
  sourceName: string;
  checkedAt: Date;
}

/** Numbers are amounts in fen. */
type CellValue = string | number | null;

function formatCell(value: CellValue): string {
  return typeof value === 'number' ? formatMoney(value) : (value ?? '—');
}

function createSection(title: string, widths: Size[], rows: CellValue[][]): Content {
  return [
    { text: title, fontSize: 12, margin: [0, 16, 0, 6] },
    {
      table: { widths, body: rows.map((row) => row.map(formatCell)), dontBreakRows: true },
      layout: createGridLayout(CELL_PADDING),
    },
  ];
}

function createLabeledSection(title: string, rows: CellValue[][]): Content {
  return createSection(title, [LABEL_COLUMN_WIDTH, '*'], rows);
}

function createMismatchSection(invoice: InvoiceFields, summary: VerificationSummary): Content {
  const rows = findFieldMismatches(invoice, summary).map((mismatch) => [
    INVOICE_FIELD_LABELS[mismatch.fieldName],
    mismatch.invoiceValue,
    mismatch.officialValue,
  ]);
  if (rows.length === 0) return [];
  const headings = ['项目', '录入内容', '查验返回内容'];
  return createSection('不符项目', [LABEL_COLUMN_WIDTH, '*', '*'], [headings, ...rows]);
}

function createLineItemSection({ lineItems }: VerificationSummary): Content {
  if (lineItems.length === 0) return [];
  const headings = ['项目名称', INVOICE_FIELD_LABELS.amountExclTax, INVOICE_FIELD_LABELS.taxAmount];
  const rows = lineItems.map((item) => [item.name, item.amountExclTax, item.taxAmount]);
  return createSection(
    '明细',
    ['*', AMOUNT_COLUMN_WIDTH, AMOUNT_COLUMN_WIDTH],
    [headings, ...rows],
  );
}

function createSummarySections(invoice: InvoiceFields, summary: VerificationSummary): Content {
  const rows = SUMMARY_FIELD_NAMES.map((name) => [INVOICE_FIELD_LABELS[name], summary[name]]);
  return [
    createMismatchSection(invoice, summary),
    createLabeledSection('查验返回内容', rows),
    createLineItemSection(summary),
  ];
}

/** Renders a record of the source's response. It must not resemble an official document. */
export function renderCertificate(data: CertificateData): Promise<Uint8Array> {
  const { invoice, status, summary, sourceName, checkedAt } = data;
  const inputRows = getVerificationInputNames(invoice).map((name) => [
    INVOICE_FIELD_LABELS[name],
    invoice[name],
  ]);

  return renderPdf({
    info: { title: '发票查验凭证' },
    pageMargins: [56, 40, 56, 56],
    content: [
      { text: '发票查验凭证', fontSize: 20, alignment: 'center' },
      createLabeledSection('查验结果', [
        ['结果', VERIFY_STATUS_LABELS[status]],
        ['查验来源', sourceName],
        ['查验时间', `${formatBeijingDateTime(checkedAt)}（北京时间）`],
      ]),
      createLabeledSection('查验信息', [
        [INVOICE_FIELD_LABELS.type, INVOICE_TYPE_LABELS[invoice.type]],
        ...inputRows,
      ]),
      summary === null ? [] : createSummarySections(invoice, summary),
    ],
    footer: {
      text: '本凭证由拾票根据上述查验来源在查验时间返回的内容生成，不是税务机关出具的证明。',
      fontSize: 8,
      alignment: 'center',
      margin: [0, 16, 0, 0],
    },
  });
}
