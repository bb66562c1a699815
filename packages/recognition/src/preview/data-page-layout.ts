import { convertToFractions, type Rect } from '@shipiao/documents';
import { formatMoney, type FieldBoxes, type InvoiceFieldName } from '@shipiao/domain';

import type { InvoiceRecord } from '../records';

// Lengths are points. The page has the size of a digital invoice and grows with its rows.
const PAGE_WIDTH = 595;
const MIN_PAGE_HEIGHT = 397;
const MARGIN = 24;
const TABLE_TOP = 72;
const ROW_HEIGHT = 30;
const FOOTER_HEIGHT = 44;

/** The table rows, each with one or two labeled fields. */
const FIELD_ROWS: [InvoiceFieldName, string][][] = [
  [
    ['invoiceNumber', '发票号码'],
    ['issueDate', '开票日期'],
  ],
  [
    ['invoiceCode', '发票代码'],
    ['checkCodeLast6', '校验码后六位'],
  ],
  [['buyerName', '购买方名称']],
  [['buyerTaxId', '购买方税号']],
  [['sellerName', '销售方名称']],
  [['sellerTaxId', '销售方税号']],
  [
    ['passengerName', '出行人'],
    ['travelDate', '出行日期'],
  ],
  [
    ['origin', '出发地'],
    ['destination', '到达地'],
  ],
  [
    ['fareAmount', '票价'],
    ['fuelSurcharge', '燃油附加费'],
  ],
  [
    ['amountExclTax', '不含税金额'],
    ['taxAmount', '税额'],
  ],
  [
    ['totalAmount', '价税合计'],
    ['taxRate', '税率'],
  ],
];

interface CellContent {
  fieldName?: InvoiceFieldName;
  label: string;
  value: string;
}

export interface DataCell extends CellContent {
  box: Rect;
}

interface DataPageLayout {
  page: Rect;
  cells: DataCell[];
}

function formatField({ fields }: InvoiceRecord, fieldName: InvoiceFieldName): string {
  const value = fields[fieldName] ?? '';
  if (typeof value !== 'number') return String(value);
  return fieldName === 'taxRate' ? `${Number((value * 100).toFixed(2))}%` : formatMoney(value);
}

/** Leaves out the values that the record does not have. */
function listRows(record: InvoiceRecord): CellContent[][] {
  const fieldRows = FIELD_ROWS.map((row) =>
    row.map(([fieldName, label]) => ({ fieldName, label, value: formatField(record, fieldName) })),
  );
  const rows: CellContent[][] = [
    ...fieldRows,
    [{ label: '项目名称', value: [...new Set(record.itemNames)].join('；') }],
    [{ label: '备注', value: record.remark ?? '' }],
  ];
  return rows.map((row) => row.filter(({ value }) => value !== '')).filter((row) => row.length > 0);
}

/** Lays out the page that represents an XML invoice, which has no appearance of its own. */
export function layoutDataPage(record: InvoiceRecord): DataPageLayout {
  const rows = listRows(record);
  const cells = rows.flatMap((row, rowIndex) => {
    const width = (PAGE_WIDTH - 2 * MARGIN) / row.length;
    const y = TABLE_TOP + rowIndex * ROW_HEIGHT;
    return row.map((cell, columnIndex) => ({
      ...cell,
      box: { x: MARGIN + columnIndex * width, y, width, height: ROW_HEIGHT },
    }));
  });
  const height = Math.max(MIN_PAGE_HEIGHT, TABLE_TOP + rows.length * ROW_HEIGHT + FOOTER_HEIGHT);
  return { page: { x: 0, y: 0, width: PAGE_WIDTH, height }, cells };
}

export function getDataPageBoxes(record: InvoiceRecord): FieldBoxes {
  const { page, cells } = layoutDataPage(record);
  return Object.fromEntries(
    cells.flatMap(({ fieldName, box }) =>
      fieldName ? [[fieldName, { pageIndex: 0, ...convertToFractions(box, page) }]] : [],
    ),
  );
}
