import { EMPTY_INVOICE_FIELDS, MAX_AMOUNT_FEN } from '@shipiao/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createInvoiceBaseName } from './file-names';

const INVOICE = {
  ...EMPTY_INVOICE_FIELDS,
  issueDate: '2026-03-12',
  totalAmount: 10_900,
  invoiceNumber: '00012345',
};

const texts = fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 200, size: 'max' }));
const baseNames = fc
  .record({ sellerName: texts, invoiceNumber: texts })
  .map((fields) => createInvoiceBaseName({ ...INVOICE, ...fields, totalAmount: MAX_AMOUNT_FEN }));

test('an invoice is named by date, seller, total and number', () => {
  expect(createInvoiceBaseName({ ...INVOICE, sellerName: '云栖文具店' })).toBe(
    '2026-03-12_云栖文具店_109.00元_00012345',
  );
});

test('an empty draft is named by its type', () => {
  expect(createInvoiceBaseName(EMPTY_INVOICE_FIELDS)).toBe('无日期_其他票据');
});

test('a name holds no path separator, reserved or control character', () => {
  fc.assert(fc.property(baseNames, (baseName) => !/[\\/:*?"<>|\p{Cc}]/u.test(baseName)));
});

test('a name leaves room for a suffix and an extension within 255 bytes', () => {
  fc.assert(fc.property(baseNames, (baseName) => Buffer.byteLength(baseName) <= 225));
});
