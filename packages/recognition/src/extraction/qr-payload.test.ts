import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseQrPayload } from './qr-payload';

const DIGITAL_PAYLOAD = '01,32,,25362000000048151623,318.00,20251114,,';
const FISCAL_FIELDS = { type: 'other', invoiceCode: '36010125', invoiceNumber: '0004815162' };

test('The amount of an invoice with a code excludes tax', () => {
  const record = parseQrPayload(
    '01,10,052001900111,04815162,300,20201114,27182818284590452353,1A2B,',
  );
  expect(record.fields).toEqual({
    type: 'vat_ordinary',
    invoiceCode: '052001900111',
    invoiceNumber: '04815162',
    issueDate: '2020-11-14',
    checkCodeLast6: '452353',
    amountExclTax: 30_000,
    totalAmount: null,
  });
});

test.each([DIGITAL_PAYLOAD, '01,32, ,25362000000048151623,318.0,2025-11-14, ,'])(
  'The amount of the digital invoice %s includes tax',
  (payload) => {
    expect(parseQrPayload(payload).fields).toMatchObject({
      type: 'digital_ordinary',
      invoiceCode: null,
      issueDate: '2025-11-14',
      amountExclTax: null,
      totalAmount: 31_800,
    });
  },
);

test.each([
  ['CRC-16/UMTS', '5AE2'],
  ['CRC-16/UMTS without the last comma', '8359'],
  ['CRC-16/MODBUS', '8ae5'],
])('A valid %s gives more confidence than a wrong CRC', (_algorithm, crc) => {
  const { confidence } = parseQrPayload(`${DIGITAL_PAYLOAD}0000`);
  expect(parseQrPayload(DIGITAL_PAYLOAD + crc).confidence).toBeGreaterThan(confidence);
});

test.each([
  [
    'CZ-EI-36,1.0.0,36010125,0004815162,a7c2fe,20251114,318.00',
    { checkCodeLast6: 'a7c2fe', totalAmount: 31_800 },
  ],
  [
    '36010125,0004815162,318.00,2025-11-14,林知夏',
    { issueDate: '2025-11-14', totalAmount: 31_800 },
  ],
  ['https://receipts.example/view/36010125/0004815162/a7c2fe', { checkCodeLast6: 'a7c2fe' }],
])('The fiscal receipt payload %s is parsed', (payload, expected) => {
  expect(parseQrPayload(payload).fields).toMatchObject({ ...FISCAL_FIELDS, ...expected });
});

test('The URL of a blockchain invoice gives its number', () => {
  const record = parseQrPayload(
    'https://bcfp.example/scan?hash=0f&bill_num=04815162&total_amount=31800',
  );
  expect(record.fields).toEqual({ type: 'vat_ordinary', invoiceNumber: '04815162' });
});

test('Text and URLs that are not invoice payloads give null', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.webUrl()), (payload) => {
      expect(parseQrPayload(payload)).toBeNull();
    }),
  );
});
