import {
  createUnpackQuota,
  decodeImage,
  DocumentError,
  withDocument,
  type UnpackQuota,
} from '@shipiao/documents';
import { hasTaxIdChecksumError, isTaxIdFormatValid } from '@shipiao/domain';

import { listDocuments, type SourceDocument } from './archive';
import { NoInvoiceError, type FileError } from './errors';
import { readPagedDocument } from './read-paged-document';
import { readXmlDocument } from './read-xml';
import { recognizeImage } from './scanned-invoices';
import {
  CONFLICT_CONFIDENCE,
  createEmptyInvoice,
  createPageRegion,
  type RecognizedInvoice,
} from '../recognized-invoice';

import type { DocumentResult } from './document-result';
import type { OcrEngine } from '../ocr';

/** A limit on area rather than on the side keeps long screenshots legible. */
const MAX_PHOTO_PIXELS = 17_000_000;

export interface RecognizeOptions {
  /** Returns empty invoices instead of throwing `no_invoice`. */
  allowUnrecognized?: boolean;
  /** Called for each damaged, protected or over-limit file of a ZIP whose other files were read. */
  onSkippedEntry?: (error: FileError) => void;
}

async function readDocument(
  engine: OcrEngine,
  { bytes, format }: SourceDocument,
  quota: UnpackQuota,
): Promise<DocumentResult> {
  if (format === 'xml') return readXmlDocument(bytes);
  if (format === 'image') {
    const image = await decodeImage(bytes, { maxPixels: MAX_PHOTO_PIXELS });
    return { invoices: await recognizeImage(engine, image, 0), pageCount: 1, mayBeInvoice: true };
  }
  return withDocument({ bytes, format, quota }, (document) => readPagedDocument(engine, document));
}

function listInvoices(
  { entryIndexes, format }: SourceDocument,
  { invoices, pageCount, mayBeInvoice }: DocumentResult,
): RecognizedInvoice[] {
  if (invoices.length === 0 && mayBeInvoice) {
    const pages = Array.from({ length: pageCount }, (_, pageIndex) => createPageRegion(pageIndex));
    return [{ ...createEmptyInvoice(), location: { entryIndexes, format, pages } }];
  }
  return invoices.map(({ pages, ...invoice }) => ({
    ...invoice,
    location: { entryIndexes, format, pages },
  }));
}

/** Issuers print a tax ID as it was typed, so even exact text may be malformed. */
function markInvalidTaxIds(invoice: RecognizedInvoice): RecognizedInvoice {
  const confidence = { ...invoice.confidence };
  for (const name of ['buyerTaxId', 'sellerTaxId'] as const) {
    const taxId = invoice.fields[name];
    if (taxId !== null && (!isTaxIdFormatValid(taxId) || hasTaxIdChecksumError(taxId))) {
      confidence[name] = Math.min(confidence[name] ?? 1, CONFLICT_CONFIDENCE);
    }
  }
  return { ...invoice, confidence };
}

/** Returns at least one invoice, in file order, or throws a `FileError`. */
export async function recognizeFile(
  engine: OcrEngine,
  bytes: Uint8Array,
  { allowUnrecognized = false, onSkippedEntry }: RecognizeOptions = {},
): Promise<RecognizedInvoice[]> {
  const errors: DocumentError[] = [];
  function collectError(error: unknown): void {
    if (!(error instanceof DocumentError) || error.code === 'archive_too_large') throw error;
    // Issuers put spreadsheets and read-me files beside the invoices.
    if (error.code !== 'unsupported_format') errors.push(error);
  }

  const quota = createUnpackQuota();
  const invoices: RecognizedInvoice[] = [];
  const fallbackInvoices: RecognizedInvoice[] = [];
  for (const document of await listDocuments(bytes, { quota, onEntryError: collectError })) {
    const result = await readDocument(engine, document, quota).catch(collectError);
    if (!result) continue;
    invoices.push(...listInvoices(document, result));
    fallbackInvoices.push(
      ...listInvoices(document, { ...result, mayBeInvoice: allowUnrecognized }),
    );
  }

  const results = invoices.length > 0 ? invoices : fallbackInvoices;
  if (results.length === 0) throw errors[0] ?? new NoInvoiceError();
  for (const error of errors) onSkippedEntry?.(error);
  return results.map(markInvalidTaxIds);
}
