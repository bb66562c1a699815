export { detectFormat, type FileFormat } from './detect-format';
export { DocumentError } from './errors';
export { FONT_PATH } from './font';
export {
  convertToFractions,
  createPageRotationMatrix,
  POINTS_PER_MILLIMETER,
  transformRect,
  type Point,
  type Rect,
  type Size,
} from './geometry';
export { assertPageCount, MAX_ARCHIVE_DEPTH, MAX_ARCHIVE_ENTRY_COUNT } from './limits';
export { openOfd } from './ofd/open-ofd';
export type { Glyph, NamedValue, PagedDocument, PageText } from './paged-document';
export { countPdfPages, renderPdfPage } from './pdf/open-pdf';
export { loadPdfium } from './pdf/pdfium';
export { writePdf } from './pdf/write-pdf';
export { createPrintPdf, type PrintSheet } from './print/create-print-pdf';
export type { PrintSource } from './print/prepare-source';
export {
  convertToRasterImage,
  createImagePipeline,
  decodeImage,
  encodeJpeg,
  type RasterImage,
} from './raster-image';
export {
  findDescendants,
  getChildren,
  getText,
  parseOptionalXml,
  parseXml,
  type XmlElement,
} from './xml';
export { withDocument } from './with-document';
export { createUnpackQuota, openZip, type UnpackQuota, type ZipEntry } from './zip';
