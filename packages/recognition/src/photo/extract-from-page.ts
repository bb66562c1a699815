import { isRedInvoice, KEY_FIELD_NAMES } from '@shipiao/domain';

import { extractInvoice, type ExtractedInvoice } from '../extraction';

import type { FirstPass } from './first-pass';
import type { OcrPage } from '../ocr';
import type { PageContent, TextLine } from '../page-content';

/** With every key field above this confidence, the QR code has nothing to add. */
const SETTLED_CONFIDENCE = 0.995;

export function createPageContent({ frame }: OcrPage, lines: TextLine[]): PageContent {
  return { width: frame.width, height: frame.height, lines, qrPayloads: [] };
}

export function getLowestKeyConfidence(invoice: ExtractedInvoice | null): number {
  return invoice ? Math.min(...KEY_FIELD_NAMES.map((name) => invoice.confidence[name] ?? 1)) : 0;
}

function needsSkippedBoxes(draft: ExtractedInvoice | null): boolean {
  return (
    draft === null || isRedInvoice(draft.fields) || Object.values(draft.confidence).includes(0)
  );
}

/** Extracts one invoice, adding the QR code and the skipped boxes only if the text needs them. */
export async function extractFromPage({
  page,
  lines,
}: FirstPass): Promise<ExtractedInvoice | null> {
  const content = createPageContent(page, lines);
  const draft = await extractInvoice(content);
  if (getLowestKeyConfidence(draft) < SETTLED_CONFIDENCE)
    content.qrPayloads = await page.decodeQrCodes();
  if (needsSkippedBoxes(draft)) content.lines = await page.recognizeBoxes(page.boxes);
  return extractInvoice(content, page);
}
