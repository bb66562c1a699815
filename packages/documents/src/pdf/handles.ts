import { allocateMemory, freeMemory, writeBytes, type Pdfium } from './memory';
import { DocumentError } from '../errors';

import type { Size } from '../geometry';

// FPDF_GetLastError results.
const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;

export interface DocumentHandle {
  api: Pdfium;
  document: number;
  close(): void;
}

export interface PageHandle {
  api: Pdfium;
  page: number;
}

/** PDFium opens some truncated files, without the missing objects or the signed revision. */
function isTruncated(bytes: Uint8Array): boolean {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  return file.lastIndexOf('%%EOF') < file.lastIndexOf(' 0 obj');
}

export function loadDocument(api: Pdfium, bytes: Uint8Array): DocumentHandle {
  if (isTruncated(bytes)) throw new DocumentError('corrupt_file', 'The PDF is truncated.');

  // PDFium reads from this copy lazily, so it must outlive the document.
  const source = allocateMemory(api, bytes.length);
  writeBytes(api, source, bytes);
  const document = api.FPDF_LoadMemDocument(source, bytes.length, '');
  if (document === 0) {
    const errorNumber = api.FPDF_GetLastError();
    freeMemory(api, source);
    throw errorNumber === FPDF_ERR_PASSWORD || errorNumber === FPDF_ERR_SECURITY
      ? new DocumentError('password_protected', 'The PDF is password-protected.')
      : new DocumentError('corrupt_file', 'The PDF is damaged or truncated.');
  }
  return {
    api,
    document,
    close: () => {
      api.FPDF_CloseDocument(document);
      freeMemory(api, source);
    },
  };
}

export function withPage<Result>(
  { api, document }: DocumentHandle,
  pageIndex: number,
  callback: (handle: PageHandle) => Result,
): Result {
  const page = api.FPDF_LoadPage(document, pageIndex);
  if (page === 0) {
    throw new DocumentError('corrupt_file', `The PDF has no readable page at index ${pageIndex}.`);
  }
  try {
    return callback({ api, page });
  } finally {
    api.FPDF_ClosePage(page);
  }
}

/** Returns the displayed size in points, after /Rotate. */
export function getPageSize({ api, page }: PageHandle): Size {
  return { width: api.FPDF_GetPageWidthF(page), height: api.FPDF_GetPageHeightF(page) };
}
