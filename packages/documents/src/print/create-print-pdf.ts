import { A4_SIZE, computePlacement, PRINTABLE_WIDTH, type Slot } from './placement';
import { multiplyMatrices, POINTS_PER_INCH, type Size } from '../geometry';
import { flattenAnnotations } from '../pdf/annotations';
import { getPageSize, loadDocument, withPage } from '../pdf/handles';
import { readBytes, withMemory, writeBytes, type Pdfium } from '../pdf/memory';
import { loadPdfium } from '../pdf/pdfium';
import { renderPageImage } from '../pdf/render';
import { usesUnembeddedCjkFont } from '../pdf/text';
import { encodeJpeg } from '../raster-image';

import type { PdfPage } from '../paged-document';

/** Gives about five pixels to each module of an invoice's QR code. */
const RASTER_DPI = 240;

interface JpegImage extends Size {
  bytes: Uint8Array;
}

export type PrintSource = ({ type: 'pdf' } & PdfPage) | ({ type: 'jpeg' } & JpegImage);

export interface PrintSheet {
  /** The number of equal bands that the A4 page is divided into. */
  slotCount: 1 | 2;
  sources: PrintSource[];
}

interface Destination {
  api: Pdfium;
  document: number;
  page: number;
  slot: Slot;
}

function insertJpeg(
  { api, document, page, slot }: Destination,
  jpeg: Uint8Array,
  size: Size,
): void {
  const object = api.FPDFPageObj_NewImageObj(document);
  withMemory(api, jpeg.length, (pointer) => {
    writeBytes(api, pointer, jpeg);
    if (!api.EPDFImageObj_SetJpeg(0, 0, object, pointer, jpeg.length)) {
      throw new Error(`PDFium rejected a JPEG of ${jpeg.length} bytes.`);
    }
  });
  const { matrix } = computePlacement(size, slot);
  const imageMatrix = multiplyMatrices([size.width, 0, 0, size.height, 0, 0], matrix);
  api.FPDFPageObj_Transform(object, ...imageMatrix);
  api.FPDFPage_InsertObject(page, object);
}

/** A photo has no physical size, so its longer side is given the printable width. */
function insertPhoto(destination: Destination, { bytes, width, height }: JpegImage): void {
  const scale = PRINTABLE_WIDTH / Math.max(width, height);
  insertJpeg(destination, bytes, { width: width * scale, height: height * scale });
}

async function insertPdfPage(
  destination: Destination,
  { bytes, pageIndex }: PdfPage,
): Promise<void> {
  const { api, document, page, slot } = destination;
  const source = loadDocument(api, bytes);
  try {
    flattenAnnotations(source, pageIndex);
    const { size, image } = withPage(source, pageIndex, (sourcePage) => {
      const pageSize = getPageSize(sourcePage);
      // Copying a page does not add its missing fonts, and a printer may have no Chinese ones.
      if (!usesUnembeddedCjkFont(sourcePage)) return { size: pageSize, image: null };
      const pixelsPerPoint =
        (computePlacement(pageSize, slot).scale * RASTER_DPI) / POINTS_PER_INCH;
      const maxSide = Math.max(pageSize.width, pageSize.height) * pixelsPerPoint;
      return { size: pageSize, image: renderPageImage(sourcePage, maxSide) };
    });
    if (image) {
      insertJpeg(destination, await encodeJpeg(image), size);
      return;
    }
    const xObject = api.FPDF_NewXObjectFromPage(document, source.document, pageIndex);
    const object = api.FPDF_NewFormObjectFromXObject(xObject);
    api.FPDF_CloseXObject(xObject);
    api.FPDFPageObj_Transform(object, ...computePlacement(size, slot).matrix);
    api.FPDFPage_InsertObject(page, object);
  } finally {
    source.close();
  }
}

async function appendSheet(api: Pdfium, document: number, sheet: PrintSheet): Promise<void> {
  const pageIndex = api.FPDF_GetPageCount(document);
  const page = api.FPDFPage_New(document, pageIndex, A4_SIZE.width, A4_SIZE.height);
  try {
    for (const [index, source] of sheet.sources.entries()) {
      const destination = { api, document, page, slot: { index, count: sheet.slotCount } };
      if (source.type === 'jpeg') insertPhoto(destination, source);
      else await insertPdfPage(destination, source);
    }
    api.FPDFPage_GenerateContent(page);
  } finally {
    api.FPDF_ClosePage(page);
  }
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
    for (const sheet of sheets) await appendSheet(api, document, sheet);
    return saveDocument(api, document);
  } finally {
    api.FPDF_CloseDocument(document);
  }
}
