import { CONFIDENCE_THRESHOLD, isRedInvoice, KEY_FIELD_NAMES } from '@shipiao/domain';

import { extractInvoice, type ExtractedInvoice } from '../extraction';

import type { FirstPass } from './first-pass';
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

/** The remark names the invoice that a red invoice reverses, and the seller of an agent's (代开). */
function needsSkippedBoxes(invoice: ExtractedInvoice | null, lines: readonly TextLine[]): boolean {
  if (invoice === null || Object.values(invoice.confidence).includes(0)) return true;
  return (
    isRedInvoice(invoice.fields) ||
    lines.some(({ text }) => text.includes('代开')) ||
    (invoice.confidence.type ?? 0) < CONFIDENCE_THRESHOLD
  );
}

/** Extracts one invoice, adding the QR code and the skipped boxes only if the text needs them. */
export async function extractFromPage({
  page,
  lines,
}: FirstPass): Promise<ExtractedInvoice | null> {
  const content = createPageContent(page, lines);
  const draft = await extractInvoice(content);
  const isSettled = getLowestKeyConfidence(draft) >= SETTLED_CONFIDENCE;
  if (!isSettled && draft?.fields.type !== 'taxi') content.qrPayloads = await page.decodeQrCodes();
  const invoice = await extractInvoice(content, page);
  if (!needsSkippedBoxes(invoice, lines)) return invoice;
  return extractInvoice({ ...content, lines: await page.recognizeBoxes(page.boxes) }, page);
}
