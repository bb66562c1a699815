import { readFile } from 'node:fs/promises';

import { countPdfPages, encodeJpeg, renderPdfPage } from '@shipiao/documents';

export { renderExportWorkbook } from '../exports/render-export-workbook';
export { renderPrintJob } from '../printing/render-print-job';
export { renderReimbursementPdf } from '../reimbursements/render-reimbursement-pdf';
export { renderReimbursementWorkbook } from '../reimbursements/render-reimbursement-workbook';

// A4 at about 170 dpi, at which 8-point text stays legible when zoomed in.
const PAGE_IMAGE_MAX_SIDE = 2000;

export async function countPdfFilePages(path: string): Promise<number> {
  return countPdfPages(await readFile(path));
}

export async function renderPdfFilePage(path: string, pageIndex: number): Promise<Uint8Array> {
  const bytes = await readFile(path);
  return encodeJpeg(await renderPdfPage(bytes, pageIndex, { maxSide: PAGE_IMAGE_MAX_SIDE }));
}
