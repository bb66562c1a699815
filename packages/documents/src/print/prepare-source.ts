import { computePlacement, PRINTABLE_WIDTH, type Slot } from './placement';
import { POINTS_PER_INCH, type Size } from '../geometry';
import { flattenAnnotations } from '../pdf/annotations';
import { getPageSize, loadDocument, withPage, type DocumentHandle } from '../pdf/handles';
import { renderPageImage } from '../pdf/render';
import { usesUnembeddedCjkFont } from '../pdf/text';
import { encodeJpeg } from '../raster-image';

import type { PdfPage } from '../paged-document';
import type { Pdfium } from '../pdf/memory';

/** Gives about five pixels to each module of an invoice's QR code. */
const RASTER_DPI = 240;

/** The size of a JPEG is in pixels. */
export type PrintSource =
  ({ type: 'pdf' } & PdfPage) | ({ type: 'jpeg'; bytes: Uint8Array } & Size);

export interface PreparedSource {
  source: PrintSource;
  /** The physical size in points. */
  size: Size;
  slot: Slot;
}

export function withFlattenedDocument<Result>(
  api: Pdfium,
  { bytes, pageIndex }: PdfPage,
  callback: (handle: DocumentHandle) => Result,
): Result {
  const handle = loadDocument(api, bytes);
  try {
    flattenAnnotations(handle, pageIndex);
    return callback(handle);
  } finally {
    handle.close();
  }
}

/** A photo has no physical size, so its longer side is given the printable width. */
function getPhotoSize({ width, height }: Size): Size {
  const scale = PRINTABLE_WIDTH / Math.max(width, height);
  return { width: width * scale, height: height * scale };
}

/** Measures `source`, and replaces a page by its image if a printer could lack its fonts. */
export async function prepareSource(
  api: Pdfium,
  source: PrintSource,
  slot: Slot,
): Promise<PreparedSource> {
  if (source.type === 'jpeg') return { source, size: getPhotoSize(source), slot };

  const { size, image } = withFlattenedDocument(api, source, (handle) =>
    withPage(handle, source.pageIndex, (page) => {
      const pageSize = getPageSize(page);
      if (!usesUnembeddedCjkFont(page)) return { size: pageSize, image: null };
      const pixelsPerPoint =
        (computePlacement(pageSize, slot).scale * RASTER_DPI) / POINTS_PER_INCH;
      const maxSide = Math.max(pageSize.width, pageSize.height) * pixelsPerPoint;
      return { size: pageSize, image: renderPageImage(page, maxSide) };
    }),
  );
  if (!image) return { source, size, slot };
  const { width, height } = image;
  return { source: { type: 'jpeg', bytes: await encodeJpeg(image), width, height }, size, slot };
}
