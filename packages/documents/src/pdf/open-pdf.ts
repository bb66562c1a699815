import { flattenAnnotations } from './annotations';
import { readPdfAttachments } from './attachments';
import { loadDocument, withPage } from './handles';
import { loadPdfium } from './pdfium';
import { renderPageImage } from './render';
import { extractPageText } from './text';

import type { PagedDocument } from '../paged-document';
import type { RasterImage } from '../raster-image';

/** The caller must close the document. */
export async function openPdf(bytes: Uint8Array): Promise<PagedDocument> {
  const handle = loadDocument(await loadPdfium(), bytes);
  return {
    pageCount: handle.api.FPDF_GetPageCount(handle.document),
    extractText: (pageIndex) => withPage(handle, pageIndex, extractPageText),
    renderPage: async (pageIndex, { maxSide }) => {
      flattenAnnotations(handle, pageIndex);
      return withPage(handle, pageIndex, (page) => renderPageImage(page, maxSide));
    },
    getPdfPage: async (pageIndex) => ({ bytes, pageIndex }),
    readAttachments: () => readPdfAttachments(handle),
    readMetadata: () => [],
    close: handle.close,
  };
}

export async function countPdfPages(bytes: Uint8Array): Promise<number> {
  const document = await openPdf(bytes);
  document.close();
  return document.pageCount;
}

export async function renderPdfPage(
  bytes: Uint8Array,
  pageIndex: number,
  options: { maxSide: number },
): Promise<RasterImage> {
  const document = await openPdf(bytes);
  return document.renderPage(pageIndex, options).finally(document.close);
}
