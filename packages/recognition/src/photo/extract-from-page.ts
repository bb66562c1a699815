import {
  CONFIDENCE_THRESHOLD,
  INVOICE_FIELD_NAMES,
  isDigitalInvoiceNumber,
  isRedInvoice,
  KEY_FIELD_NAMES,
} from '@shipiao/domain';

import { extractInvoice, type ExtractedInvoice } from '../extraction';
import { getTextBounds } from './zoom';

import type { FirstPass } from './first-pass';
import type { FramedInvoice } from './photo-invoice';
import type { OcrPage } from '../ocr';
import type { PageContent, TextLine } from '../page-content';

/** With every key field above this confidence, the QR code has nothing to add. */
const SETTLED_CONFIDENCE = 0.995;
/** A key field below this was probably detected badly. Above it, the print itself is the cause. */
const SECOND_ATTEMPT_CONFIDENCE = 0.6;

export function createPageContent({ frame }: OcrPage, lines: TextLine[]): PageContent {
  return { width: frame.width, height: frame.height, lines, qrPayloads: [] };
}

function getLowestKeyConfidence(invoice: ExtractedInvoice | null): number {
  return invoice ? Math.min(...KEY_FIELD_NAMES.map((name) => invoice.confidence[name] ?? 1)) : 0;
}

export function needsSecondAttempt(invoice: ExtractedInvoice | null): boolean {
  return getLowestKeyConfidence(invoice) < SECOND_ATTEMPT_CONFIDENCE;
}

function needsQrCode(draft: ExtractedInvoice | null): boolean {
  if (draft === null) return true;
  const { type, invoiceNumber } = draft.fields;
  // The QR code of a taxi receipt or a paper train ticket holds none of its fields.
  const isPaperTicket =
    (type === 'taxi' || type === 'train') &&
    invoiceNumber !== null &&
    !isDigitalInvoiceNumber(invoiceNumber);
  return !isPaperTicket && getLowestKeyConfidence(draft) < SETTLED_CONFIDENCE;
}

function needsSkippedBoxes(invoice: ExtractedInvoice | null, lines: readonly TextLine[]): boolean {
  if (invoice === null || (invoice.confidence.type ?? 0) < CONFIDENCE_THRESHOLD) return true;
  const hasText = (text: string): boolean => lines.some((line) => line.text.includes(text));
  // The remark names the invoice that a red invoice reverses, and the seller of an agent's (代开).
  if (isRedInvoice(invoice.fields) || hasText('代开')) return true;
  // A check code whose label was recognized is illegible, not in a skipped box.
  return INVOICE_FIELD_NAMES.some(
    (name) => invoice.confidence[name] === 0 && !(name === 'checkCodeLast6' && hasText('验码')),
  );
}

/**
 * Extracts one invoice, adding the QR code and the skipped boxes only if the text needs them. Its
 * crop extends `cropMargin` line heights beyond the text.
 */
export async function extractFromPage(
  { page, lines }: FirstPass,
  cropMargin: number,
): Promise<FramedInvoice | null> {
  const content = createPageContent(page, lines);
  if (needsQrCode(await extractInvoice(content))) content.qrPayloads = await page.decodeQrCodes();
  let invoice = await extractInvoice(content, page);
  if (needsSkippedBoxes(invoice, lines)) {
    content.lines = await page.recognizeBoxes(page.boxes);
    invoice = await extractInvoice(content, page);
  }
  return invoice && { ...invoice, frame: page.frame, bounds: getTextBounds(page, cropMargin) };
}
