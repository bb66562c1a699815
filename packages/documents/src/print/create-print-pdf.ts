import { A4_SIZE, computePlacement } from './placement';
import {
  prepareSource,
  withFlattenedDocument,
  type PreparedSource,
  type PrintSource,
} from './prepare-source';
import { readBytes, withMemory, writeBytes, type Pdfium } from '../pdf/memory';
import { loadPdfium } from '../pdf/pdfium';

import type { Size } from '../geometry';
import type { PdfPage } from '../paged-document';

/** Within a batch, one page is encoded on another thread while the next is drawn. */
const SHEETS_PER_BATCH = 6;

export interface PrintSheet {
  /** The number of equal bands that the A4 page is divided into. */
  slotCount: 1 | 2;
  sources: PrintSource[];
}

function createImageObject(api: Pdfium, document: number, jpeg: Uint8Array, size: Size): number {
  const object = api.FPDFPageObj_NewImageObj(document);
  withMemory(api, jpeg.length, (pointer) => {
    writeBytes(api, pointer, jpeg);
    if (!api.EPDFImageObj_SetJpeg(0, 0, object, pointer, jpeg.length)) {
      throw new Error(`PDFium rejected a JPEG of ${jpeg.length} bytes.`);
    }
  });
  api.FPDFPageObj_Transform(object, size.width, 0, 0, size.height, 0, 0);
  return object;
}

function createFormObject(api: Pdfium, document: number, source: PdfPage): number {
  const xObject = withFlattenedDocument(api, source, (handle) =>
    api.FPDF_NewXObjectFromPage(document, handle.document, source.pageIndex),
  );
  const object = api.FPDF_NewFormObjectFromXObject(xObject);
  api.FPDF_CloseXObject(xObject);
  return object;
}

function appendSheet(api: Pdfium, document: number, sources: PreparedSource[]): void {
  const pageIndex = api.FPDF_GetPageCount(document);
  const page = api.FPDFPage_New(document, pageIndex, A4_SIZE.width, A4_SIZE.height);
  try {
    for (const { source, size, slot } of sources) {
      const object =
        source.type === 'jpeg'
          ? createImageObject(api, document, source.bytes, size)
          : createFormObject(api, document, source);
      api.FPDFPageObj_Transform(object, ...computePlacement(size, slot).matrix);
      api.FPDFPage_InsertObject(page, object);
    }
    api.FPDFPage_GenerateContent(page);
  } finally {
    api.FPDF_ClosePage(page);
  }
}

function prepareSheet(api: Pdfium, { sources, slotCount }: PrintSheet): Promise<PreparedSource[]> {
  return Promise.all(
    sources.map((source, index) => prepareSource(api, source, { index, count: slotCount })),
  );
}

function saveDocument(api: Pdfium, document: number): Uint8Array {
  const writer = api.PDFiumExt_OpenFileWriter();
  try {
    api.PDFiumExt_SaveAsCopy(document, writer);
    const byteCount = api.PDFiumExt_GetFileWriterSize(writer);
    return withMemory(api, byteCount, (pointer) => {
      api.PDFiumExt_GetFileWriterData(writer, pointer, byteCount);
      return readBytes(api, pointer, byteCount);
    });
  } finally {
    api.PDFiumExt_CloseFileWriter(writer);
  }
}

/** Returns a PDF with one A4 page per sheet. Annotations such as seals become page content. */
export async function createPrintPdf(sheets: PrintSheet[]): Promise<Uint8Array> {
  const api = await loadPdfium();
  const document = api.FPDF_CreateNewDocument();
  try {
    for (let startIndex = 0; startIndex < sheets.length; startIndex += SHEETS_PER_BATCH) {
      const batch = sheets.slice(startIndex, startIndex + SHEETS_PER_BATCH);
      const preparedSheets = await Promise.all(batch.map((sheet) => prepareSheet(api, sheet)));
      for (const sources of preparedSheets) appendSheet(api, document, sources);
    }
    return saveDocument(api, document);
  } finally {
    api.FPDF_CloseDocument(document);
  }
}
