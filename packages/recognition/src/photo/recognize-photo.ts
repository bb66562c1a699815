import { extractFromPage, getLowestKeyConfidence } from './extract-from-page';
import { runFirstPass, type FirstPass } from './first-pass';
import { mergeAttempts } from './merge-attempts';
import { toPhotoInvoice, type FramedInvoice, type PhotoInvoice } from './photo-invoice';
import { findSheetParts, recognizePart } from './recognize-sheet';
import { getTextBounds, openPhoto, zoomToText } from './zoom';

import type { OcrEngine } from '../ocr';
import type { RasterImage } from '@shipiao/documents';

const SECOND_ATTEMPT_CONFIDENCE = 0.6;

async function extractFramedInvoice(firstPass: FirstPass): Promise<FramedInvoice | null> {
  const { page } = firstPass;
  const invoice = await extractFromPage(firstPass);
  return invoice && { ...invoice, frame: page.frame, bounds: getTextBounds(page) };
}

/** Returns the invoices in a photo, or an empty array if it shows none. */
export async function recognizePhoto(
  engine: OcrEngine,
  image: RasterImage,
): Promise<PhotoInvoice[]> {
  const firstPass = await runFirstPass(await openPhoto(engine, image));
  const parts = await findSheetParts(firstPass);
  if (parts.length > 1) {
    const invoices: FramedInvoice[] = [];
    for (const part of parts) {
      const invoice = await recognizePart(engine, image, part, parts);
      if (
        invoice &&
        invoice.fields.invoiceNumber &&
        (invoice.fields.totalAmount || invoice.fields.issueDate)
      )
        invoices.push(invoice);
    }
    if (invoices.length > 1) return invoices.map((invoice) => toPhotoInvoice(invoice, image));
  }
  let invoice = await extractFramedInvoice(firstPass);
  if (getLowestKeyConfidence(invoice) < SECOND_ATTEMPT_CONFIDENCE) {
    const page = await zoomToText(engine, image, firstPass.page);
    invoice = mergeAttempts(invoice, await extractFramedInvoice(await runFirstPass(page)));
  }
  return invoice ? [toPhotoInvoice(invoice, image)] : [];
}
