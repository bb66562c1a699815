import { extractInvoice } from '../extraction';
import { toPhotoInvoice, type PhotoInvoice } from './photo-invoice';

import type { OcrEngine } from '../ocr';
import type { RasterImage } from '@shipiao/documents';

/** Returns the invoices in a photo, or an empty array if it shows none. */
export async function recognizePhoto(
  engine: OcrEngine,
  image: RasterImage,
): Promise<PhotoInvoice[]> {
  const page = await engine.openPage(image);
  const { frame } = page;
  const { width, height } = frame;
  const lines = await page.recognizeBoxes(page.boxes);
  const qrPayloads = await page.decodeQrCodes();
  const invoice = await extractInvoice({ width, height, lines, qrPayloads }, page);
  const bounds = { x: 0, y: 0, width, height };
  return invoice ? [toPhotoInvoice({ ...invoice, frame, bounds }, image)] : [];
}
