import { readFile } from 'node:fs/promises';

import { createPrintPdf, type PrintSource } from '@shipiao/documents';
import { paginatePrintJob, type Invoice } from '@shipiao/domain';
import { loadPrintSource, type InvoiceLocation } from '@shipiao/recognition';
import pLimit from 'p-limit';

// Photos are decoded on libuv's four threads. More at once would only take more memory.
const LOAD_CONCURRENCY = 4;

interface PrintItem {
  invoice: Invoice;
  location: InvoiceLocation;
  filePath: string;
}

async function loadInvoice({
  invoice,
  location,
  filePath,
}: PrintItem): Promise<Invoice & { sources: PrintSource[] }> {
  const sources = await loadPrintSource(await readFile(filePath), { location, fields: invoice });
  return { ...invoice, sources };
}

export async function renderPrintJob(items: PrintItem[]): Promise<Uint8Array> {
  const runLimited = pLimit(LOAD_CONCURRENCY);
  const loadedInvoices = await Promise.all(items.map((item) => runLimited(loadInvoice, item)));
  const sheets = paginatePrintJob(loadedInvoices).map(({ slotCount, slots }) => ({
    slotCount,
    sources: slots.flatMap(({ invoice, pageIndex }) => invoice.sources[pageIndex] ?? []),
  }));
  return createPrintPdf(sheets);
}
