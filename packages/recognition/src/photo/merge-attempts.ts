import { INVOICE_FIELD_NAMES, KEY_FIELD_NAMES } from '@shipiao/domain';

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

/**
 * Combines two extractions of one invoice field by field. Disagreement lowers the confidence.
 * Agreement does not raise it, because both attempts saw the same damaged print.
 */
export function mergeAttempts(
  first: FramedInvoice | null,
  second: FramedInvoice | null,
): FramedInvoice | null {
  if (!first || !second) return first ?? second;
  const [better, other] =
    sumKeyConfidences(second) > sumKeyConfidences(first) ? [second, first] : [first, second];
  const merged = structuredClone(better);
  const names =
    better.fields.type === other.fields.type ? INVOICE_FIELD_NAMES : (['type'] as const);
  for (const name of names) {
    const ownConfidence = better.confidence[name] ?? 0;
    const otherConfidence = other.confidence[name] ?? 0;
    if (otherConfidence === 0) continue;
    const shouldReplace = name !== 'type' && otherConfidence > ownConfidence;
    const [confidence, rivalConfidence] = shouldReplace
      ? [otherConfidence, ownConfidence]
      : [ownConfidence, otherConfidence];
    merged.confidence[name] =
      better.fields[name] === other.fields[name]
        ? Math.max(confidence, rivalConfidence)
        : discountConfidence(confidence, rivalConfidence);
    if (!shouldReplace) continue;
    Object.assign(merged.fields, { [name]: other.fields[name] });
    const box = other.boxes[name];
    if (box)
      merged.boxes[name] = { ...box, ...toLocalRect(merged.frame, toImageBox(other.frame, box)) };
  }
  return merged;
}
