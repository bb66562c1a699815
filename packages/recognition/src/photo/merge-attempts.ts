import { INVOICE_FIELD_NAMES, KEY_FIELD_NAMES, type InvoiceFieldName } from '@shipiao/domain';

import { toImageBox, toLocalRect } from '../ocr/oriented-box';

import type { FramedInvoice } from './photo-invoice';

function sumKeyConfidences({ confidence }: FramedInvoice): number {
  return KEY_FIELD_NAMES.reduce((sum, name) => sum + (confidence[name] ?? 0), 0);
}

/** Returns the probability of a value given that another attempt recognized a different one. */
function discountConfidence(confidence: number, rivalConfidence: number): number {
  const bothRight = confidence * rivalConfidence;
  return bothRight === 1 ? 0.5 : Number(((confidence - bothRight) / (1 - bothRight)).toFixed(3));
}

function moveToFrame(invoice: FramedInvoice, { frame, bounds }: FramedInvoice): FramedInvoice {
  const boxes = Object.entries(invoice.boxes).map(([name, box]) => [
    name,
    { ...box, ...toLocalRect(frame, toImageBox(invoice.frame, box)) },
  ]);
  return { ...invoice, frame, bounds, boxes: Object.fromEntries(boxes) };
}

function mergeField(target: FramedInvoice, source: FramedInvoice, name: InvoiceFieldName): void {
  const targetConfidence = target.confidence[name] ?? 0;
  const sourceConfidence = source.confidence[name] ?? 0;
  if (sourceConfidence === 0) return;
  const higher = Math.max(targetConfidence, sourceConfidence);
  const lower = Math.min(targetConfidence, sourceConfidence);
  target.confidence[name] =
    target.fields[name] === source.fields[name] ? higher : discountConfidence(higher, lower);
  if (sourceConfidence <= targetConfidence) return;
  Object.assign(target.fields, { [name]: source.fields[name] });
  if (source.boxes[name]) target.boxes[name] = source.boxes[name];
}

/**
 * Combines two extractions of one invoice field by field, in the frame of the first. Disagreement
 * lowers the confidence. Agreement does not raise it, because both saw the same damaged print.
 */
export function mergeAttempts(
  first: FramedInvoice | null,
  second: FramedInvoice | null,
): FramedInvoice | null {
  if (!first || !second) return first ?? second;
  const moved = moveToFrame(second, first);
  const [better, other] =
    sumKeyConfidences(moved) > sumKeyConfidences(first) ? [moved, first] : [first, moved];
  const merged = structuredClone(better);
  if (better.fields.type === other.fields.type) {
    for (const name of INVOICE_FIELD_NAMES) mergeField(merged, other, name);
  } else {
    merged.confidence.type = discountConfidence(
      better.confidence.type ?? 0,
      other.confidence.type ?? 0,
    );
  }
  return merged;
}
