import { getLowConfidenceFields, KEY_FIELD_NAMES } from '@shipiao/domain';
import { expect, test } from 'vitest';

import { recognizeFile } from './file-recognizer';
import { createSampleInvoice, renderPhoto } from '../fixtures';

const PHOTO_OPTIONS = { hasDesk: true, rotationDegrees: 3, shadowOpacity: 0.15 };
const NUMERIC_FIELD_NAMES = [
  ...KEY_FIELD_NAMES,
  'checkCodeLast6',
  'amountExclTax',
  'taxAmount',
  'taxRate',
  'sellerTaxId',
  'buyerTaxId',
];

const pickNumericFields = (fields) =>
  Object.fromEntries(NUMERIC_FIELD_NAMES.map((name) => [name, fields[name]]));

test.each([
  ['vat_special', { printOffset: { x: 2, y: 3 } }],
  ['vat_ordinary', { printOffset: { x: -1, y: -2 } }],
  ['vat_electronic', { taxRate: 0 }],
  ['vat_roll', {}],
  ['digital_special', { issueDate: '2025-11-11' }],
  [
    'digital_ordinary',
    { reversedInvoice: { invoiceCode: null, invoiceNumber: '25362000000027182818' } },
  ],
])(
  'A photo of a %s invoice with %j is recognized without its QR code',
  async (template, options) => {
    const sample = createSampleInvoice(template, { ...options, hasQrCode: false });
    const [invoice] = await recognizeFile(await renderPhoto(sample, PHOTO_OPTIONS));
    expect(pickNumericFields(invoice.fields)).toEqual(pickNumericFields(sample.fields));
    expect(
      getLowConfidenceFields(invoice.confidence).filter((name) => KEY_FIELD_NAMES.includes(name)),
    ).toEqual([]);
  },
);
