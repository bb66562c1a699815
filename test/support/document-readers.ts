import { withDocument } from '@shipiao/documents';
import readWorksheet from 'read-excel-file/node';

/** Returns the text of each page without whitespace, which depends on line wrapping. */
export function readPdfPageTexts(bytes: Uint8Array): Promise<string[]> {
  return withDocument({ bytes, format: 'pdf' }, (document) =>
    Array.from({ length: document.pageCount }, (_, pageIndex) => {
      const { glyphs } = document.extractText(pageIndex);
      return glyphs.map(({ text }) => text.trim()).join('');
    }),
  );
}

/** Returns the rows of a worksheet, keyed by its header row. `sheet` is a name or 1-based index. */
export async function readWorksheetRecords(
  bytes: Uint8Array,
  sheet: string | number = 1,
): Promise<Record<string, unknown>[]> {
  const [headers = [], ...rows] = await readWorksheet(Buffer.from(bytes), { sheet });
  return rows.map((row) =>
    Object.fromEntries(headers.map((header, index) => [header, row[index]])),
  );
}
