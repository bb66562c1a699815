export { readArchiveEntries } from './files/archive';
export { isFileError } from './files/errors';
export { mergeInvoiceCopies } from './files/merge-invoices';
export { loadPrintSource, renderPreviewPage } from './preview/invoice-pages';
export type { InvoiceLocation, RecognizedInvoice } from './recognized-invoice';
export { createRecognizer, type Recognizer } from './recognizer';
