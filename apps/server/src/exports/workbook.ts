import writeExcelFile, { type Cell, type FileContent, type Sheet } from 'write-excel-file/node';

const TEXT_FORMAT = '@';
const STARTS_WITH_HAN = /^\p{Script=Han}/u;
const AMOUNT_FORMAT = '"¥"#,##0.00';
const AMOUNT_COLUMN_WIDTH = 15;
const HEADER_COLOR = '#E4E8ED';

export type Worksheet = Sheet<FileContent>;

export interface Column<Item> {
  header: string;
  /** In widths of a digit. A Chinese character takes two. */
  width: number;
  getCell: (item: Item, index: number) => Cell;
  getTotalCell?: (items: Item[]) => Cell;
}

/** A text cell is never evaluated, and keeps the leading zeros and all 20 digits of a number. */
export function createTextCell(text: string | null): Cell {
  if (!text) return null;
  // A formatted cell takes much longer to write, and Chinese text cannot be taken for a number.
  return STARTS_WITH_HAN.test(text) ? text : { value: text, type: String, format: TEXT_FORMAT };
}

function createAmountCell(fen: number | null): Cell {
  return fen === null ? null : { value: fen / 100, type: Number, format: AMOUNT_FORMAT };
}

export function createTextColumn<Item>(
  header: string,
  width: number,
  getText: (item: Item, index: number) => string | null,
): Column<Item> {
  return { header, width, getCell: (item, index) => createTextCell(getText(item, index)) };
}

export function createAmountColumn<Item>(
  header: string,
  getFen: (item: Item) => number | null,
): Column<Item> {
  return {
    header,
    width: AMOUNT_COLUMN_WIDTH,
    getCell: (item) => createAmountCell(getFen(item)),
    getTotalCell: (items) =>
      createAmountCell(items.reduce((sum, item) => sum + (getFen(item) ?? 0), 0)),
  };
}

export function createRateColumn<Item>(
  header: string,
  getRate: (item: Item) => number | null,
): Column<Item> {
  return {
    header,
    width: 9,
    getCell: (item) => ({ value: getRate(item) ?? undefined, type: Number, format: '0.0%' }),
  };
}

export const ROW_NUMBER_COLUMN: Column<unknown> = {
  header: '序号',
  width: 7,
  getCell: (_, index) => ({ value: index + 1, align: 'left' }),
  getTotalCell: () => createTextCell('合计'),
};

interface WorksheetOptions<Item> {
  name: string;
  columns: Column<Item>[];
  items: Item[];
  hasTotalRow?: boolean;
}

/** Creates a sheet with a frozen header in row 1 and one row per item. */
export function createWorksheet<Item>(options: WorksheetOptions<Item>): Worksheet {
  const { name, columns, items, hasTotalRow = false } = options;
  const headerRow = columns.map(({ header }): Cell => ({
    value: header,
    fontWeight: 'bold',
    backgroundColor: HEADER_COLOR,
  }));
  const rows = items.map((item, index) => columns.map(({ getCell }) => getCell(item, index)));
  if (hasTotalRow) rows.push(columns.map(({ getTotalCell }) => getTotalCell?.(items)));
  return {
    sheet: name,
    data: [headerRow, ...rows],
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
    orientation: 'landscape',
  };
}

export function renderWorkbook(worksheets: Worksheet[]): Promise<Uint8Array> {
  return writeExcelFile(worksheets).toBuffer();
}
