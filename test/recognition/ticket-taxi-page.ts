import { createFakeRegionReader, createPage, createTextLine } from './text-page';
import { extractInvoice, type ExtractedInvoice } from '../../packages/recognition/src/extraction';

import type { PageContent } from '../../packages/recognition/src/page-content';
import type { InvoiceFields } from '@shipiao/domain';

export const HEADER = [
  '通用机打发票',
  '发票代码 135012470321',
  '发票号码 60417392',
  '监督电话 87654321',
];
const METER_ROWS = {
  车号: 'A-T4821',
  日期: '2024-05-17',
  上车: '08:15',
  下车: '08:41',
  单价: '4.20元',
  里程: '9.6km',
  等候: '00:04:12',
  金额: '31.50元',
};
export const FIELDS = {
  type: 'taxi',
  invoiceCode: '135012470321',
  invoiceNumber: '60417392',
  issueDate: '2024-05-17',
  totalAmount: 3150,
};
const COLUMN_RIGHT_EDGE = 28;

/** Values by label. */
type MeterRows = Record<string, string>;

interface ReceiptOptions {
  header?: string[];
  /** Replaces the default rows with the same labels, and appends the others. */
  rows?: MeterRows;
  /** How many rows the values are printed below their labels. */
  rowOffset?: number;
  footer?: string;
}

export function createReceipt({
  header = HEADER,
  rows = {},
  rowOffset = 0,
  footer = '',
}: ReceiptOptions = {}): PageContent {
  const entries = Object.entries({ ...METER_ROWS, ...rows });
  const labels = entries.map(([label]) => label);
  const page = createPage([...header, '', '', ...labels, '', '', footer.padEnd(34)]);
  entries.forEach(([, value], index) => {
    const column = COLUMN_RIGHT_EDGE - value.replace(/\p{Script=Han}/gu, '  ').length;
    const row = header.length + 2 + index + rowOffset;
    if (value !== '') page.lines.push(createTextLine(value, { column, row }));
  });
  return page;
}

export async function extractFields(options?: ReceiptOptions): Promise<InvoiceFields | undefined> {
  return (await extractInvoice(createReceipt(options)))?.fields;
}

/** Extracts a receipt whose rows are recognized differently the second time. */
export function extractWithRetry(
  firstRows: MeterRows,
  retryRows: MeterRows,
): Promise<ExtractedInvoice | null> {
  const reader = createFakeRegionReader(createReceipt({ rows: retryRows }));
  return extractInvoice(createReceipt({ rows: firstRows }), reader);
}

/** Extracts a receipt in which the first pass misses the lines that match `hiddenText`. */
export function extractWithHiddenLines(
  hiddenText: RegExp,
  options?: ReceiptOptions,
): Promise<ExtractedInvoice | null> {
  const page = createReceipt(options);
  const lines = page.lines.filter(({ text }) => !hiddenText.test(text));
  return extractInvoice({ ...page, lines }, createFakeRegionReader(page));
}
