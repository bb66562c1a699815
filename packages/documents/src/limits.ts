import { DocumentError } from './errors';

export const MEGABYTE = 1024 * 1024;

export const MAX_ARCHIVE_ENTRY_COUNT = 1000;
export const MAX_UNPACKED_BYTES = 100 * MEGABYTE;
/** A ZIP inside a ZIP has depth 2. */
export const MAX_ARCHIVE_DEPTH = 2;
/** A DOM takes up to 100 times the memory of its source text. */
export const MAX_XML_BYTES = 4 * MEGABYTE;

const MAX_PAGE_COUNT = 100;
const MAX_IMAGE_MEGAPIXELS = 64;
const PIXELS_PER_MEGAPIXEL = 1_000_000;

export function assertImageSize(width: number, height: number): void {
  if (width * height > MAX_IMAGE_MEGAPIXELS * PIXELS_PER_MEGAPIXEL) {
    throw new DocumentError(
      'image_too_large',
      `The image is ${width} x ${height} pixels; the limit is ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
    );
  }
}

export function assertPageCount(pageCount: number): void {
  if (pageCount < 1) throw new DocumentError('corrupt_file', 'The document has no pages.');
  if (pageCount > MAX_PAGE_COUNT) {
    throw new DocumentError(
      'too_many_pages',
      `The document has ${pageCount} pages; the limit is ${MAX_PAGE_COUNT}.`,
    );
  }
}
