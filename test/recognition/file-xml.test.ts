import { EMPTY_INVOICE_FIELDS, getLowConfidenceFields } from '@shipiao/domain';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';

import { recognizeFields, recognizeFile } from './file-recognizer';
import { createSampleInvoice } from '../fixtures';
import { getRecordFields, renderXbrl, renderXml } from '../fixtures/files';

const sample = createSampleInvoice('digital_special', { issueDate: '2025-03-07' });
const xml = renderXml(sample).toString();

test.each([
  ['digital_special', renderXml],
  ['digital_ordinary', renderXml],
  ['vat_special', renderXml],
  ['vat_electronic', renderXml],
  ['vat_electronic', renderXbrl],
  ['train_electronic', renderXbrl],
  ['air_electronic', renderXbrl],
])('Every field of any %s is read back from %o with full confidence', async (template, render) => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), async (seed) => {
      const randomSample = createSampleInvoice(template, { seed });
      const [invoice] = await recognizeFile(render(randomSample));
      expect(invoice.fields).toEqual(getRecordFields(randomSample));
      expect(getLowConfidenceFields(invoice.confidence)).toEqual([]);
    }),
    { numRuns: 20 },
  );
});

test.each([
  ['GBK', iconv.encode(xml.replace('UTF-8', 'GBK'), 'gbk')],
  ['GB18030', iconv.encode(xml.replace('UTF-8', 'GB18030'), 'gb18030')],
  ['UTF-16LE', iconv.encode(xml, 'utf16le', { addBOM: true })],
  ['UTF-16BE', iconv.encode(xml.replace('UTF-8', 'UTF-16'), 'utf16be')],
  ['a byte-order mark', Buffer.from(`\ufeff${xml}`)],
  ['CRLF line endings', Buffer.from(xml.replaceAll('\n', '\r\n'))],
  ['blank lines before the declaration', Buffer.from(`\n\n${xml}`)],
  ['no declaration', Buffer.from(xml.replace(/<\?.*\?>/, ''))],
  ['CDATA values', Buffer.from(xml.replace(/>([^<\n]+)</g, '><![CDATA[ $1 ]]><'))],
])('XML saved with %s gives the same fields', async (_name, bytes) => {
  expect(await recognizeFields(bytes)).toEqual([sample.fields]);
});

test.each([
  '2025-03-07 09:15:00',
  '2025-03-07T09:15:00+08:00',
  '2025年3月7日',
  '2025/3/7',
  '20250307',
])('The date spelling %s is understood', async (date) => {
  const [fields] = await recognizeFields(Buffer.from(xml.replace(/2025-03-07[^<]*/g, date)));
  expect(fields.issueDate).toBe('2025-03-07');
});

test('Text that is not in the declared encoding is rejected instead of garbled', async () => {
  await expect(recognizeFile(iconv.encode(xml, 'gbk'))).rejects.toMatchObject({
    code: 'corrupt_file',
    message: expect.stringContaining('encoding'),
  });
});

test('A total that is not the net amount plus the tax has low confidence', async () => {
  const bytes = Buffer.from(xml.replace(/(?<=<TotalTaxAm>)[^<]+/, '0.50'));
  const [invoice] = await recognizeFile(bytes);
  expect(getLowConfidenceFields(invoice.confidence)).toEqual(['totalAmount']);
});

test('A tax total of *** is 0', async () => {
  const [fields] = await recognizeFields(
    renderXml(createSampleInvoice('vat_electronic', { taxRate: 0 })),
  );
  expect(fields).toMatchObject({ taxAmount: 0, taxRate: 0 });
});

test('Line items with different rates leave the tax rate empty', async () => {
  const lineItems = [0.06, 0.13].map((taxRate) => ({
    name: '*服务*项目',
    totalAmount: 10_000,
    taxRate,
  }));
  const [fields] = await recognizeFields(
    renderXml(createSampleInvoice('digital_ordinary', { lineItems })),
  );
  expect(fields.taxRate).toBeNull();
});

test('Without a QR payload, the type of an eInvoice follows from its code', async () => {
  const [fields] = await recognizeFields(
    renderXml(createSampleInvoice('vat_special', { hasQrCode: false })),
  );
  expect(fields.type).toBe('vat_special');
});

test.each([
  ['digital_ordinary', { invoiceCode: null, invoiceNumber: '25332000000000000017' }],
  ['vat_electronic', { invoiceCode: '033002500111', invoiceNumber: '10000017' }],
])(
  'A red %s keeps its sign and names the invoice that it reverses',
  async (template, reversedInvoice) => {
    const [invoice] = await recognizeFile(
      renderXml(createSampleInvoice(template, { reversedInvoice })),
    );
    expect(invoice.fields.totalAmount).toBeLessThan(0);
    expect(invoice.reversedInvoice).toEqual(reversedInvoice);
  },
);

test.each([
  ['train_electronic', { isRefundFee: true }],
  ['air_electronic', { isInternational: true }],
  ['digital_ordinary', { isPassengerTransport: true, passengerName: '周明' }],
])('The record of a %s sets %o', async (template, overrides) => {
  const [fields] = await recognizeFields(renderXml(createSampleInvoice(template, overrides)));
  expect(fields).toMatchObject(overrides);
});

test('A passenger service item marks a VAT invoice as passenger transport', async () => {
  const lineItems = [{ name: '*运输服务*客运服务费', totalAmount: 5150, taxRate: 0.03 }];
  const [fields] = await recognizeFields(
    renderXml(createSampleInvoice('vat_electronic', { lineItems })),
  );
  expect(fields.isPassengerTransport).toBe(true);
});

test('The destination of a flight is the end of its last leg, without the airport code', async () => {
  const tuple = 'atr:DetailInformationOfAirTicketTuple';
  const lastLeg = `<${tuple}><atr:DestinationStation>拉萨 LXA</atr:DestinationStation></${tuple}>`;
  const text = renderXml(createSampleInvoice('air_electronic')).toString();
  const [fields] = await recognizeFields(Buffer.from(text.replace('<atr:Fare>', `${lastLeg}$&`)));
  expect(fields.destination).toBe('拉萨');
});

test('The XML of a fiscal receipt is read as type other', async () => {
  const main =
    '<EInvoiceCode>33060125</EInvoiceCode><EInvoiceNumber>0047183926</EInvoiceNumber><IssueDate>20250417</IssueDate><TotalAmount>286.5</TotalAmount>';
  const [fields] = await recognizeFields(Buffer.from(`<EInvoice><Main>${main}</Main></EInvoice>`));
  expect(fields).toMatchObject({
    type: 'other',
    invoiceCode: '33060125',
    invoiceNumber: '0047183926',
    issueDate: '2025-04-17',
    totalAmount: 28_650,
  });
});

test('An invoice in an unknown schema gives an empty invoice', async () => {
  expect(await recognizeFields(Buffer.from('<Kp><Fphm>1</Fphm></Kp>'))).toEqual([
    EMPTY_INVOICE_FIELDS,
  ]);
});

test('XML about anything else is no invoice', async () => {
  await expect(recognizeFile(Buffer.from('<rss><channel/></rss>'))).rejects.toMatchObject({
    code: 'no_invoice',
  });
});
