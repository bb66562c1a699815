import { isTaxIdFormatValid, normalizeIdentifier } from '@shipiao/domain';
import { detect } from 'chardet';
import Papa from 'papaparse';

const NAME_HEADING = /^(?:纳税人名称|企业名称|单位名称|主体名称|名称|(?:SELLER_?)?NAME)$/;
const TAX_ID_HEADING = /^(?:纳税人识别号|(?:统一)?社会信用代码|税号|(?:SELLER_?)?TAX_?ID)/;
// What people type or export to keep a long number as text: ="123", '123 or `123.
const TEXT_CELL_MARKERS = /^[='`"]+|"$/g;
const EMPTY_CELL = /^(?:[-—/]*|无|N\/A)$/;
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?E\+\d+$/;
const DELIMITERS = [',', '\t', ';', '|'];

export interface ListedSeller {
  name: string | null;
  taxId: string | null;
}

interface SellerTable {
  rows: string[][];
  headingRowIndex: number;
  nameColumnIndex: number;
  taxIdColumnIndex: number;
}

function normalizeCell(cell: string): string {
  const value = normalizeIdentifier(cell).replace(TEXT_CELL_MARKERS, '');
  return EMPTY_CELL.test(value) ? '' : value;
}

/** Title rows defeat delimiter guessing, so the delimiter is the one that yields both headings. */
function findSellerTable(csvText: string): SellerTable {
  for (const delimiter of DELIMITERS) {
    const { data: rows, errors } = Papa.parse<string[]>(csvText, {
      delimiter,
      newline: '\n',
      transform: normalizeCell,
    });
    for (const [headingRowIndex, cells] of rows.entries()) {
      const nameColumnIndex = cells.findIndex((cell) => NAME_HEADING.test(cell));
      const taxIdColumnIndex = cells.findIndex((cell) => TAX_ID_HEADING.test(cell));
      if (nameColumnIndex < 0 || taxIdColumnIndex < 0) continue;

      const [error] = errors;
      if (error) throw new Error(`Row ${(error.row ?? 0) + 1}: ${error.message}`);
      return { rows, headingRowIndex, nameColumnIndex, taxIdColumnIndex };
    }
  }
  throw new Error('Expected a CSV file with the column headings 纳税人名称 and 纳税人识别号');
}

function assertTaxIdValid(taxId: string, rowNumber: number): void {
  if (SCIENTIFIC_NOTATION.test(taxId)) {
    throw new Error(
      `Row ${rowNumber}: the spreadsheet rounded the tax ID to ${taxId}. Format the column as text and enter it again.`,
    );
  }
  if (!isTaxIdFormatValid(taxId)) {
    throw new Error(`Row ${rowNumber}: tax ID ${taxId} is not 15, 18 or 20 letters and digits`);
  }
}

/** Parses the published list of dishonest taxpayers (重大税收违法失信主体), saved as CSV. */
export function parseSellerList(bytes: Uint8Array): ListedSeller[] {
  const csvText = new TextDecoder(detect(bytes) ?? undefined).decode(bytes).replace(/\r\n?/g, '\n');
  const { rows, headingRowIndex, nameColumnIndex, taxIdColumnIndex } = findSellerTable(csvText);

  const sellers: ListedSeller[] = [];
  for (const [rowIndex, cells] of rows.entries()) {
    const name = cells[nameColumnIndex] ?? '';
    const taxIdCell = cells[taxIdColumnIndex] ?? '';
    // The published list masks part of an individual's tax ID; such a row is matched by name.
    const taxId = taxIdCell.includes('*') ? '' : taxIdCell;
    if (rowIndex <= headingRowIndex || NAME_HEADING.test(name) || (!name && !taxId)) continue;

    if (taxId) assertTaxIdValid(taxId, rowIndex + 1);
    sellers.push({ name: name || null, taxId: taxId || null });
  }
  if (sellers.length === 0) throw new Error('The file has headings but no sellers');
  return sellers;
}
