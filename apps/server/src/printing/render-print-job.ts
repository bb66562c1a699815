import { readFile } from 'node:fs/promises';

import { createPrintPdf } from '@shipiao/documents';
import { paginatePrintJob, type Invoice } from '@shipiao/domain';
import { loadPrintSource, type InvoiceLocation } from '@shipiao/recognition';

interface PrintItem {
  invoice: Invoice;
  location: InvoiceLocation;
  filePath: string;
}

export async function renderPrintJob(items: PrintItem[]): Promise<Uint8Array> {
  const loadedInvoices = [];
  // One at a time: fifty full-size photos decoded at once would take gigabytes.
  for (const { invoice, location, filePath } of items) {
    const sources = await loadPrintSource(await readFile(filePath), { location, fields: invoice });
    loadedInvoices.push({ ...invoice, sources });
  }
  const sheets = paginatePrintJob(loadedInvoices).map(({ slotCount, slots }) => ({
    slotCount,
    sources: slots.flatMap(({ invoice, pageIndex }) => invoice.sources[pageIndex] ?? []),
  }));
  return createPrintPdf(sheets);
}
