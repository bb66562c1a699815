import { assertPageCount, type PagedDocument } from '@shipiao/documents';
import { getLowConfidenceFields } from '@shipiao/domain';

import { NUMBER_LABEL } from './classify-page';
import { mergeFields } from './merge-invoices';
import { splitIntoSections, type PageSection } from './page-sections';
import { completeFromImage, recognizeSections } from './scanned-invoices';
import { extractTextInvoices } from './text-invoices';
import { hasLabel } from '../extraction/toolkit';
import { createEmptyInvoice, type InvoiceContent } from '../recognized-invoice';
import { convertRecord, readEmbeddedRecords } from '../records';

import type { DocumentInvoice, DocumentResult } from './document-result';
import type { OcrEngine } from '../ocr';

/** Pairs records with invoices by number. A sole record belongs to a sole invoice in any case. */
function applyRecords(invoices: DocumentInvoice[], records: InvoiceContent[]): DocumentInvoice[] {
  const isSolePair = invoices.length === 1 && records.length === 1;
  return invoices.map((invoice) =>
    records
      .filter(({ fields }) => isSolePair || fields.invoiceNumber === invoice.fields.invoiceNumber)
      .reduce<DocumentInvoice>((merged, record) => mergeFields(merged, record), invoice),
  );
}

function createRecordInvoices(
  records: InvoiceContent[],
  sections: PageSection[],
): DocumentInvoice[] {
  const pages = sections.map((section) => section.region);
  return records.map((record) => ({ ...record, boxes: {}, pages }));
}

/** An invoice in an unknown layout must not vanish because others in the file were recognized. */
function createEmptyInvoices(
  unresolvedSections: PageSection[],
  invoices: DocumentInvoice[],
): DocumentInvoice[] {
  const usedPageIndexes = invoices.flatMap(({ pages }) => pages.map((page) => page.pageIndex));
  return unresolvedSections
    .filter(({ category, textPage }) => category === 'invoice' && hasLabel(textPage, NUMBER_LABEL))
    .filter(({ region }) => region.crop !== null || !usedPageIndexes.includes(region.pageIndex))
    .map(({ region }) => ({ ...createEmptyInvoice(), pages: [region] }));
}

function getFirstPageIndex(invoice: DocumentInvoice): number {
  return invoice.pages[0]?.pageIndex ?? 0;
}

/** A blank page inside an ordinary document is unreadable too, so one such page is not enough. */
function mayBeInvoice(unresolvedSections: PageSection[], sectionCount: number): boolean {
  const categories = unresolvedSections.map((section) => section.category);
  const unreadableCount = categories.filter((category) => category === 'unreadable').length;
  return categories.includes('invoice') || unreadableCount === sectionCount;
}

/** Reads a PDF or OFD from its cheapest sufficient source: records and text first, then OCR. */
export async function readPagedDocument(
  engine: OcrEngine,
  document: PagedDocument,
): Promise<DocumentResult> {
  const { pageCount } = document;
  assertPageCount(pageCount);
  const sections = Array.from({ length: pageCount }, (_, pageIndex) =>
    splitIntoSections(document.extractText(pageIndex), pageIndex),
  ).flat();
  const records = readEmbeddedRecords(document).map(convertRecord);
  const { invoices: textInvoices, unresolvedSections } = await extractTextInvoices(sections);

  const pageInvoices: DocumentInvoice[] = [];
  for (const invoice of textInvoices) {
    const uncertainFields = getLowConfidenceFields(invoice.confidence).filter(
      (name) => !records.some((record) => record.confidence[name]),
    );
    pageInvoices.push(await completeFromImage(engine, document, invoice, uncertainFields));
  }
  const hasCompleteRecord = records.some(
    (record) => getLowConfidenceFields(record.confidence).length === 0,
  );
  if (!hasCompleteRecord || pageCount > 1) {
    pageInvoices.push(...(await recognizeSections(engine, document, unresolvedSections)));
  }

  const invoices =
    pageInvoices.length === 0
      ? createRecordInvoices(records, sections)
      : [
          ...applyRecords(pageInvoices, records),
          ...createEmptyInvoices(unresolvedSections, pageInvoices),
        ];
  return {
    invoices: invoices.sort(
      (first, second) => getFirstPageIndex(first) - getFirstPageIndex(second),
    ),
    pageCount,
    mayBeInvoice: mayBeInvoice(unresolvedSections, sections.length),
  };
}
