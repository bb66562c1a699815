import { findCandidates, NAME_FORMAT, type TextPage } from '../extraction/toolkit';

import type { DocumentInvoice } from './document-result';

const NAME_FIELDS = ['buyerName', 'sellerName'] as const;
const MIN_SIMILARITY = 0.7;

/** Returns the fraction of the longer text's characters that both texts contain. */
function computeSimilarity(first: string, second: string): number {
  const sharedCount = [...first].filter((character) => second.includes(character)).length;
  return sharedCount / Math.max(first.length, second.length);
}

/**
 * Replaces names from OCR with their spelling in `textPage`. Some issuers draw the blank form as an
 * image, so OCR must find the fields although their values are exact text.
 */
export function restoreExactNames(invoice: DocumentInvoice, textPage: TextPage): DocumentInvoice {
  const exactTexts = findCandidates(textPage, NAME_FORMAT).flatMap(({ value }) => value ?? []);
  const fields = { ...invoice.fields };
  for (const fieldName of NAME_FIELDS) {
    const getSimilarity = (text: string): number =>
      computeSimilarity(invoice.fields[fieldName] ?? '', text);
    const [exactName] = exactTexts
      .filter((text) => getSimilarity(text) >= MIN_SIMILARITY)
      .sort((first, second) => getSimilarity(second) - getSimilarity(first));
    if (exactName) fields[fieldName] = exactName;
  }
  // If the text layer has only one of two similar names, both would become that one.
  return fields.buyerName === fields.sellerName ? invoice : { ...invoice, fields };
}
