import { getPageSize, type PageHandle } from './handles';
import { readBytes, withMemory } from './memory';

import type { RasterImage } from '../raster-image';

const CHANNEL_COUNT = 3;
const OPAQUE_WHITE = 0xffffffff;

// Constants of fpdfview.h.
const FPDF_BITMAP_BGR = 2;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;

export function renderPageImage(handle: PageHandle, maxSide: number): RasterImage {
  const { api, page } = handle;
  const { width: pageWidth, height: pageHeight } = getPageSize(handle);
  const scale = maxSide / Math.max(pageWidth, pageHeight);
  const width = Math.max(1, Math.round(pageWidth * scale));
  const height = Math.max(1, Math.round(pageHeight * scale));
  const stride = width * CHANNEL_COUNT;

  return withMemory(api, stride * height, (pixels) => {
    const bitmap = api.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGR, pixels, stride);
    const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
    api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
    api.FPDFBitmap_Destroy(bitmap);
    return { data: readBytes(api, pixels, stride * height), width, height };
  });
}
