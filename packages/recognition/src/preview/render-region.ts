import {
  convertToRasterImage,
  createImagePipeline,
  type RasterImage,
  type Size,
} from '@shipiao/documents';

import type { PageRegion } from '../recognized-invoice';

const MAX_PAGE_SIDE = 4096;

type PageRenderer = (pageIndex: number, options: { maxSide: number }) => Promise<RasterImage>;

/** Converts an interval of fractions to at least one whole pixel inside `pixelCount`. */
function convertToPixels(start: number, length: number, pixelCount: number): [number, number] {
  const offset = Math.min(Math.round(start * pixelCount), pixelCount - 1);
  return [offset, Math.min(Math.max(Math.round(length * pixelCount), 1), pixelCount - offset)];
}

/** Rounds down, so the result never exceeds the canvas that sharp creates. */
function getRotatedSize({ width, height }: Size, degrees: number): Size {
  const sine = Math.abs(Math.sin((degrees * Math.PI) / 180));
  const cosine = Math.abs(Math.cos((degrees * Math.PI) / 180));
  return {
    width: Math.floor(width * cosine + height * sine),
    height: Math.floor(width * sine + height * cosine),
  };
}

/** Draws the upright, cropped view of a page, at most `maxSide` pixels on its longer side. */
export async function renderRegion(
  source: { renderPage: PageRenderer },
  { pageIndex, rotationDegrees, crop }: PageRegion,
  maxSide: number,
): Promise<RasterImage> {
  const { x = 0, y = 0, width: cropWidth = 1, height: cropHeight = 1 } = crop ?? {};
  const pageSide = Math.min(Math.round(maxSide / Math.max(cropWidth, cropHeight)), MAX_PAGE_SIDE);
  const page = await source.renderPage(pageIndex, { maxSide: pageSide });
  if (crop === null && rotationDegrees === 0) return page;

  const rotatedSize = getRotatedSize(page, rotationDegrees);
  const [left, width] = convertToPixels(x, cropWidth, rotatedSize.width);
  const [top, height] = convertToPixels(y, cropHeight, rotatedSize.height);
  return convertToRasterImage(
    createImagePipeline(page)
      .rotate(rotationDegrees, { background: 'white' })
      .extract({ left, top, width, height })
      .resize({ width: maxSide, height: maxSide, fit: 'inside', withoutEnlargement: true }),
  );
}
