import {
  EMPTY_INVOICE_FIELDS,
  INVOICE_FIELD_NAMES,
  isRedInvoice,
  type FieldBoxes,
  type InvoiceFieldName,
  type InvoiceFields,
} from '@shipiao/domain';

import { LAYOUTS } from '../layouts';
import { parseQrPayload, type FieldRecord } from './qr-payload';
import { collectEvidence, reconcileFields, type InvoiceEvidence } from './reconcile';
import { retryUncertainFields } from './retry-fields';
import { findReversedInvoice } from './reversed-invoice';
import { selectLayout } from './select-layout';
import { createTextPage } from './text/text-page';

import type { Estimate } from './layout';
import type { PageContent, RegionReader } from '../page-content';
import type { RecognizedInvoice } from '../recognized-invoice';

/** A value that is less probable than this is a guess, and the field stays empty. */
const MIN_CONFIDENCE = 0.1;

/** The pages of one invoice, and the fields of its embedded XML, XBRL or OFD tags. */
interface DocumentContent {
  pages: readonly PageContent[];
  /** A record overrides the page text, and an earlier record overrides a later one. */
  records?: readonly Partial<InvoiceFields>[];
}

export interface ExtractedInvoice extends Omit<RecognizedInvoice, 'location'> {
  layoutName: string;
  /** In `PageContent` coordinates. */
  boxes: FieldBoxes;
}

function findRecordEstimate(
  records: readonly Partial<InvoiceFields>[],
  name: InvoiceFieldName,
): Estimate | undefined {
  const [value] = records.flatMap((record) => record[name] ?? []);
  return value === undefined ? undefined : { value, confidence: 1 };
}

function assembleInvoice(
  evidence: InvoiceEvidence,
  records: readonly Partial<InvoiceFields>[],
  typeConfidence: number,
): ExtractedInvoice {
  const { layout } = evidence;
  const estimates = reconcileFields(evidence);
  estimates.set('type', [{ value: layout.type, confidence: typeConfidence }]);
  const findEstimate = (name: InvoiceFieldName): Estimate | undefined =>
    findRecordEstimate([...records, layout.constants ?? {}], name) ??
    estimates.get(name)?.find(({ confidence }) => confidence >= MIN_CONFIDENCE);

  const invoice: ExtractedInvoice = {
    layoutName: layout.name,
    fields: { ...EMPTY_INVOICE_FIELDS },
    confidence: Object.fromEntries(layout.requiredFields.map((name) => [name, 0])),
    boxes: {},
    reversedInvoice: null,
  };
  for (const name of INVOICE_FIELD_NAMES) {
    const sourceName = findEstimate(name) ? name : (layout.fallbackFields?.[name] ?? name);
    const estimate = findEstimate(sourceName);
    if (!estimate) continue;
    Object.assign(invoice.fields, { [name]: estimate.value });
    invoice.confidence[name] = Number(estimate.confidence.toFixed(3));
    const source = evidence.candidates
      .get(sourceName)
      ?.find(({ value }) => value === estimate.value);
    if (source) invoice.boxes[name] = { pageIndex: source.pageIndex, ...source.box };
  }
  if (isRedInvoice(invoice.fields)) invoice.reversedInvoice = findReversedInvoice(evidence.pages);
  return invoice;
}

function parseQrRecords(pages: readonly PageContent[]): FieldRecord[] {
  const payloads = new Set(pages.flatMap((page) => page.qrPayloads));
  return [...payloads].flatMap((payload) => parseQrPayload(payload) ?? []);
}

/**
 * Extracts the fields of one invoice, or returns null if the content is not an invoice.
 * With a `regionReader` for the first page, uncertain fields are recognized again.
 */
export async function extractInvoice(
  content: PageContent | DocumentContent,
  regionReader?: RegionReader,
): Promise<ExtractedInvoice | null> {
  const { pages, records = [] }: DocumentContent =
    'pages' in content ? content : { pages: [content] };
  const textPages = pages.map((page, pageIndex) => createTextPage(page, pageIndex));
  const qrRecords = parseQrRecords(pages);
  const embeddedRecords = records.map((fields) => ({ fields, confidence: 1 }));

  const selection = selectLayout(LAYOUTS, textPages, [...embeddedRecords, ...qrRecords]);
  if (selection === null) return null;

  const { layout, typeConfidence } = selection;
  const evidence = collectEvidence(layout, textPages, qrRecords);
  if (regionReader) await retryUncertainFields(evidence, regionReader);
  const invoice = assembleInvoice(evidence, records, typeConfidence);
  const { invoiceCode, invoiceNumber, totalAmount } = invoice.fields;
  return (invoiceCode ?? invoiceNumber ?? totalAmount) === null ? null : invoice;
}
