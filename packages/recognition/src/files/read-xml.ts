import { DocumentError, findDescendants, parseXml } from '@shipiao/documents';

import { getDataPageBoxes } from '../preview/data-page-layout';
import { createPageRegion } from '../recognized-invoice';
import { convertRecord, readXmlRecord } from '../records';

import type { DocumentResult } from './document-result';

/** Vendors' own schemas name their elements in English, in Chinese or by pinyin initials. */
const INVOICE_ELEMENT_NAME = /invoice|发票|^fp_?[dh]m$/i;
const REPLACEMENT_CHARACTER = '\ufffd';

export function readXmlDocument(bytes: Uint8Array): DocumentResult {
  const root = parseXml(bytes);
  const record = readXmlRecord(root);
  if (record === null) {
    const mayBeInvoice = [root, ...findDescendants(root, '*')].some(({ localName }) =>
      INVOICE_ELEMENT_NAME.test(localName ?? ''),
    );
    return { invoices: [], pageCount: 1, mayBeInvoice };
  }

  if (Object.values(record.fields).join().includes(REPLACEMENT_CHARACTER)) {
    throw new DocumentError(
      'corrupt_file',
      'The text of the XML is not in the encoding that its declaration names.',
    );
  }
  const invoice = {
    ...convertRecord(record),
    boxes: getDataPageBoxes(record),
    pages: [createPageRegion(0)],
  };
  return { invoices: [invoice], pageCount: 1, mayBeInvoice: true };
}
