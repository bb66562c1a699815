import { parseOptionalXml, type PagedDocument, type XmlElement } from '@shipiao/documents';
import {
  EMPTY_INVOICE_FIELDS,
  hasSumMismatch,
  isRedInvoice,
  type FieldConfidence,
  type InvoiceFields,
} from '@shipiao/domain';

import { parseReversedInvoice } from '../extraction';
import { readFiscalRecord } from './fiscal-record';
import { readXmlValues, RecordValues } from './record-values';
import { readAirRecord, readRailwayRecord } from './ticket-records';
import { readDigitalRecord, readTaggedRecord, readXbrlVatRecord } from './vat-records';
import {
  CONFLICT_CONFIDENCE,
  UNRECOGNIZED_CONFIDENCE,
  type InvoiceContent,
} from '../recognized-invoice';

import type { InvoiceRecord, RecordReader } from './invoice-record';

const RECORD_READERS: RecordReader[] = [
  readRailwayRecord,
  readAirRecord,
  readDigitalRecord,
  readXbrlVatRecord,
  readFiscalRecord,
  readTaggedRecord,
];

/** Bills and foreign invoices also have elements such as InvoiceNo, with other number formats. */
const INVOICE_NUMBER_PATTERN = /^\d{8,20}$/;

function readRecord(values: RecordValues): InvoiceRecord | null {
  const records = RECORD_READERS.map((readSchema) => readSchema(values));
  return (
    records.find((record) => INVOICE_NUMBER_PATTERN.test(record?.fields.invoiceNumber ?? '')) ??
    null
  );
}

export function readXmlRecord(root: XmlElement): InvoiceRecord | null {
  return readRecord(readXmlValues(root));
}

/** Reads the XML attachments of a PDF or OFD or, if they hold no invoice, the OFD's metadata. */
export function readEmbeddedRecords(document: PagedDocument): InvoiceRecord[] {
  const attachedRecords = document
    .readAttachments()
    .flatMap((bytes) => parseOptionalXml(bytes) ?? [])
    .flatMap((root) => readXmlRecord(root) ?? []);
  if (attachedRecords.length > 0) return attachedRecords;
  return document.readMetadata().flatMap((values) => readRecord(new RecordValues(values)) ?? []);
}

/** A record's values are exact, so they have confidence 1 unless the amounts do not add up. */
export function convertRecord(record: InvoiceRecord): InvoiceContent {
  const statedEntries = Object.entries(record.fields).filter(
    ([, value]) => value !== null && value !== undefined && value !== false,
  );
  const fields: InvoiceFields = { ...EMPTY_INVOICE_FIELDS, ...Object.fromEntries(statedEntries) };
  const confidence: FieldConfidence = {
    ...UNRECOGNIZED_CONFIDENCE,
    ...Object.fromEntries(statedEntries.map(([name]) => [name, 1])),
  };
  if (hasSumMismatch(fields)) confidence.totalAmount = CONFLICT_CONFIDENCE;

  const reversedInvoice = isRedInvoice(fields)
    ? (record.reversedInvoice ?? parseReversedInvoice(record.remark ?? ''))
    : null;
  return { fields, confidence, reversedInvoice };
}
