import { recognizePhoto } from '../photo';
import { restoreExactNames } from './exact-names';
import { isSameInvoice, mergeFields } from './merge-invoices';
import { renderRegion } from '../preview/render-region';

import type { DocumentInvoice } from './document-result';
import type { PageSection } from './page-sections';
import type { OcrEngine } from '../ocr';
import type { PagedDocument, RasterImage } from '@shipiao/documents';
import type { InvoiceFieldName } from '@shipiao/domain';

/** About 220 dpi on A4. */
const OCR_PAGE_SIDE = 2560;

export async function recognizeImage(
  engine: OcrEngine,
  image: RasterImage,
  pageIndex: number,
): Promise<DocumentInvoice[]> {
  const invoices = await recognizePhoto(engine, image);
  return invoices.map(({ region, ...invoice }) => ({
    ...invoice,
    pages: [{ pageIndex, ...region }],
  }));
}

/** Appends `invoice`, or merges it into the invoice of which it is a further page. */
function addInvoice(invoices: DocumentInvoice[], invoice: DocumentInvoice): DocumentInvoice[] {
  const existing = invoices.find((candidate) => isSameInvoice(candidate, invoice));
  if (!existing) return [...invoices, invoice];
  const merged = {
    ...mergeFields(existing, invoice),
    pages: [...existing.pages, ...invoice.pages],
  };
  return invoices.with(invoices.indexOf(existing), merged);
}

/** Draws the pages of `sections` and recognizes them like photos. */
export async function recognizeSections(
  engine: OcrEngine,
  document: PagedDocument,
  sections: PageSection[],
): Promise<DocumentInvoice[]> {
  const pageInvoices: DocumentInvoice[] = [];
  // Pages with readable text rarely hide an invoice, so they are tried only until the first miss.
  let shouldTryTextPages = true;
  for (const { category, region, textPage } of sections) {
    const hasText = category !== 'unreadable';
    if (hasText && !shouldTryTextPages) continue;
    // Drawing a shared page would recognize its other invoices a second time.
    if (region.crop !== null) continue;

    const image = await document.renderPage(region.pageIndex, { maxSide: OCR_PAGE_SIDE });
    const invoices = await recognizeImage(engine, image, region.pageIndex);
    if (hasText && invoices.length === 0) shouldTryTextPages = false;
    pageInvoices.push(...invoices.map((invoice) => restoreExactNames(invoice, textPage)));
  }
  return pageInvoices.reduce(addInvoice, []);
}

/** Reads `fieldNames` again from the drawn page and its QR code. */
export async function completeFromImage(
  engine: OcrEngine,
  document: PagedDocument,
  invoice: DocumentInvoice,
  fieldNames: InvoiceFieldName[],
): Promise<DocumentInvoice> {
  const [region] = invoice.pages;
  if (fieldNames.length === 0 || !region) return invoice;

  const image = await renderRegion(document, region, OCR_PAGE_SIDE);
  const [recognized] = await recognizePhoto(engine, image);
  return recognized ? mergeFields(invoice, recognized, fieldNames) : invoice;
}
