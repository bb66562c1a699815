import { extractFromPage, needsSecondAttempt } from './extract-from-page';
import { runFirstPass, type FirstPass } from './first-pass';
import { mergeAttempts } from './merge-attempts';
import { toPhotoInvoice, type FramedInvoice, type PhotoInvoice } from './photo-invoice';
import { findSheetParts, recognizeSheet } from './recognize-sheet';
import { openPhoto, zoomToText } from './zoom';
import { MIN_IMAGE_SIDE } from '../ocr/image-sampler';
import { isLegible } from '../ocr/line-recognizer';

import type { OcrEngine } from '../ocr';
import type { RasterImage } from '@shipiao/documents';

/** In line heights. Keeps QR codes and stamps beside the text in the preview. */
const CROP_MARGIN = 5;
const MIN_LEGIBLE_FRACTION = 0.8;

/** A legible page that never mentions an invoice or ticket gains nothing from a second attempt. */
function isOtherDocument({ lines }: FirstPass): boolean {
  const isMostlyLegible = lines.filter(isLegible).length >= MIN_LEGIBLE_FRACTION * lines.length;
  return isMostlyLegible && !lines.some(({ text }) => text.includes('票'));
}

async function recognizeSingleInvoice(
  engine: OcrEngine,
  image: RasterImage,
  firstPass: FirstPass,
): Promise<FramedInvoice | null> {
  const invoice = await extractFromPage(firstPass, CROP_MARGIN);
  if (!needsSecondAttempt(invoice)) return invoice;
  if (invoice === null && isOtherDocument(firstPass)) return null;
  const page = await zoomToText(engine, image, firstPass.page);
  return mergeAttempts(invoice, await extractFromPage(await runFirstPass(page), CROP_MARGIN));
}

async function findInvoices(engine: OcrEngine, image: RasterImage): Promise<FramedInvoice[]> {
  const firstPass = await runFirstPass(await openPhoto(engine, image));
  const parts = await findSheetParts(firstPass);
  const isOnPage = parts.every(({ page }) => page === firstPass.page);
  const invoices = parts.length > 1 || !isOnPage ? await recognizeSheet(engine, image, parts) : [];
  if (invoices.length > 1 || (invoices.length === 1 && !isOnPage)) return invoices;
  // The parts that were no invoices may have been pieces of the only one.
  const invoice = mergeAttempts(
    await recognizeSingleInvoice(engine, image, firstPass),
    invoices[0] ?? null,
  );
  return invoice ? [invoice] : [];
}

/** Returns the invoices in a photo, or an empty array if it shows none. */
export async function recognizePhoto(
  engine: OcrEngine,
  image: RasterImage,
): Promise<PhotoInvoice[]> {
  if (Math.min(image.width, image.height) < MIN_IMAGE_SIDE) return [];
  const invoices = await findInvoices(engine, image);
  return invoices.map((invoice) => toPhotoInvoice(invoice, image));
}
