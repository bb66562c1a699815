import {
  decodeImage,
  encodeJpeg,
  parseXml,
  withDocument,
  type PagedDocument,
  type PrintSource,
} from '@shipiao/documents';

import { createDataPage } from './data-page';
import { renderRegion } from './render-region';
import { createEntryReader } from '../files/archive';
import { readXmlRecord } from '../records';

import type { PageRegion, RecognizedInvoice } from '../recognized-invoice';

const PREVIEW_SIDE = 1800;
/** About 240 dpi across the printable width of A4. */
const PRINT_SIDE = 1800;
const MAX_IGNORED_SKEW_DEGREES = 3;

type StoredInvoice = Pick<RecognizedInvoice, 'location' | 'fields'>;

/** A photo has no PDF form. */
type PageSource = Pick<PagedDocument, 'renderPage'> & Partial<Pick<PagedDocument, 'getPdfPage'>>;

async function withPageSource<Result>(
  fileBytes: Uint8Array,
  { location: { entryIndexes, format }, fields }: StoredInvoice,
  callback: (source: PageSource) => Promise<Result>,
): Promise<Result> {
  const bytes = await createEntryReader(fileBytes)(entryIndexes);
  if (format === 'image') {
    return callback({ renderPage: (_pageIndex, options) => decodeImage(bytes, options) });
  }
  if (format === 'xml') {
    // The page shows the original. Edited fields are used only for XML in an unknown schema.
    const dataPage = await createDataPage(readXmlRecord(parseXml(bytes)) ?? { fields });
    return withDocument({ bytes: dataPage, format: 'pdf' }, callback);
  }
  return withDocument({ bytes, format }, callback);
}

/** Returns `invoice.location.pages[pageIndex]` as the JPEG that the invoice's boxes refer to. */
export async function renderPreviewPage(
  bytes: Uint8Array,
  invoice: StoredInvoice,
  pageIndex: number,
): Promise<Buffer> {
  const { pages } = invoice.location;
  const region = pages[pageIndex];
  if (!region) {
    throw new RangeError(`pageIndex ${pageIndex} is out of range for ${pages.length} pages.`);
  }
  return encodeJpeg(
    await withPageSource(bytes, invoice, (source) => renderRegion(source, region, PREVIEW_SIDE)),
  );
}

/** Deskewing resamples the image, which can blur a small QR code until it no longer scans. */
function ignoreSlightSkew(region: PageRegion): PageRegion {
  const rightAngle = Math.round(region.rotationDegrees / 90) * 90;
  const isSlight = Math.abs(region.rotationDegrees - rightAngle) <= MAX_IGNORED_SKEW_DEGREES;
  return isSlight && region.crop === null
    ? { ...region, rotationDegrees: rightAngle % 360 }
    : region;
}

async function createPrintSource(source: PageSource, region: PageRegion): Promise<PrintSource> {
  if (source.getPdfPage && region.crop === null && region.rotationDegrees === 0) {
    return { type: 'pdf', ...(await source.getPdfPage(region.pageIndex)) };
  }
  const image = await renderRegion(source, region, PRINT_SIDE);
  return { type: 'jpeg', bytes: await encodeJpeg(image), width: image.width, height: image.height };
}

/** Returns one source for `createPrintPdf` per page of the invoice. */
export function loadPrintSource(bytes: Uint8Array, invoice: StoredInvoice): Promise<PrintSource[]> {
  return withPageSource(bytes, invoice, async (source) => {
    const sources: PrintSource[] = [];
    for (const region of invoice.location.pages) {
      sources.push(await createPrintSource(source, ignoreSlightSkew(region)));
    }
    return sources;
  });
}
