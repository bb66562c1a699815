import {
  CONFIDENCE_THRESHOLD,
  getDuplicateKey,
  INVOICE_FIELD_NAMES,
  KEY_FIELD_NAMES,
  type InvoiceFieldName,
} from '@shipiao/domain';

import {
  CONFLICT_CONFIDENCE,
  type InvoiceContent,
  type InvoiceLocation,
  type RecognizedInvoice,
} from '../recognized-invoice';

const FORMATS_BY_PREVIEW_QUALITY: InvoiceLocation['format'][] = ['pdf', 'ofd', 'image', 'xml'];

/** An empty field or an unset flag is no evidence. */
function getEvidence({ fields, confidence }: InvoiceContent, name: InvoiceFieldName): number {
  return fields[name] === null || fields[name] === false ? 0 : (confidence[name] ?? 0);
}

/**
 * Returns `target` with each of `fieldNames` taken from `source` unless `target` is more confident.
 * A key field on which two confident sources disagree is marked as low-confidence.
 */
export function mergeFields<Invoice extends InvoiceContent>(
  target: Invoice,
  source: InvoiceContent,
  fieldNames: readonly InvoiceFieldName[] = INVOICE_FIELD_NAMES,
): Invoice {
  const fields = { ...target.fields };
  const confidence = { ...target.confidence };
  for (const name of fieldNames) {
    const sourceEvidence = getEvidence(source, name);
    if (sourceEvidence === 0 || sourceEvidence < getEvidence(target, name)) continue;
    Object.assign(fields, { [name]: source.fields[name] });
    confidence[name] = sourceEvidence;
  }
  for (const name of KEY_FIELD_NAMES.filter((keyName) => fieldNames.includes(keyName))) {
    const weakerEvidence = Math.min(getEvidence(target, name), getEvidence(source, name));
    if (weakerEvidence >= CONFIDENCE_THRESHOLD && target.fields[name] !== source.fields[name]) {
      confidence[name] = CONFLICT_CONFIDENCE;
    }
  }
  const reversedInvoice = source.reversedInvoice ?? target.reversedInvoice;
  return { ...target, fields, confidence, reversedInvoice };
}

/** Equal identifiers with different totals stay separate, so that the user sees both. */
export function isSameInvoice(first: InvoiceContent, second: InvoiceContent): boolean {
  const key = getDuplicateKey(first.fields);
  const hasTwoTotals = [first, second].every(
    (invoice) => getEvidence(invoice, 'totalAmount') >= CONFIDENCE_THRESHOLD,
  );
  return (
    key !== null &&
    key === getDuplicateKey(second.fields) &&
    (!hasTwoTotals || first.fields.totalAmount === second.fields.totalAmount)
  );
}

function getPreviewRank({ location }: RecognizedInvoice): number {
  return FORMATS_BY_PREVIEW_QUALITY.indexOf(location.format);
}

interface MergedInvoice<Invoice> {
  /** The copy that previews best, with the fields of all copies. */
  invoice: Invoice;
  /** The other copies. */
  copies: Invoice[];
}

/** Merges the files of a ZIP or mail that hold the same invoice, in order of first appearance. */
export function mergeInvoiceCopies<Invoice extends RecognizedInvoice>(
  invoices: readonly Invoice[],
): MergedInvoice<Invoice>[] {
  const groups: [Invoice, ...Invoice[]][] = [];
  for (const invoice of invoices) {
    const group = groups.find(([first]) => isSameInvoice(first, invoice));
    if (group) group.push(invoice);
    else groups.push([invoice]);
  }
  return groups.map((group) => {
    const [best, ...copies] = group.sort(
      (left, right) => getPreviewRank(left) - getPreviewRank(right),
    );
    return { invoice: copies.reduce((merged, copy) => mergeFields(merged, copy), best), copies };
  });
}
