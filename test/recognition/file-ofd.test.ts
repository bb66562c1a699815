import { getLowConfidenceFields } from '@shipiao/domain';
import { expect, test } from 'vitest';

import { recognizeFields, recognizeFile } from './file-recognizer';
import { createSampleInvoice } from '../fixtures';
import {
  drawTextDocument,
  getRecordFields,
  renderDrawingsToOfd,
  renderOfd,
  renderXbrl,
} from '../fixtures/files';
import { drawSampleInvoice } from '../fixtures/templates';

test.each([
  'vat_special',
  'vat_electronic',
  'digital_special',
  'train_electronic',
  'air_electronic',
])('Every field of a %s is read with full confidence', async (template) => {
  const sample = createSampleInvoice(template);
  const [invoice] = await recognizeFile(await renderOfd(sample));
  expect(invoice.fields).toEqual(getRecordFields(sample));
  expect(getLowConfidenceFields(invoice.confidence)).toEqual([]);
});

test('An OFD without any record is read from its page text', async () => {
  const sample = createSampleInvoice('digital_ordinary');
  expect(await recognizeFields(await renderDrawingsToOfd([drawSampleInvoice(sample)]))).toEqual([
    sample.fields,
  ]);
});

test('An XBRL attachment supplies a field that the page lacks', async () => {
  const sample = createSampleInvoice('vat_electronic');
  const page = createSampleInvoice('vat_electronic', { buyerTaxId: null });
  expect(await recognizeFields(await renderOfd(page, { attachment: renderXbrl(sample) }))).toEqual([
    sample.fields,
  ]);
});

test('A custom tag identifies a value whose position does not', async () => {
  const sample = createSampleInvoice('digital_ordinary', { remark: '杭州远帆贸易有限公司' });
  const [fields] = await recognizeFields(
    await renderOfd(sample, { tags: { SellerName: sample.remark } }),
  );
  expect(fields.sellerName).toBe('杭州远帆贸易有限公司');
});

test('A malformed attachment does not prevent reading the page', async () => {
  const sample = createSampleInvoice('vat_electronic');
  const bytes = await renderOfd(sample, { attachment: Buffer.from('<eInvoice><') });
  expect(await recognizeFields(bytes)).toEqual([sample.fields]);
});

test('An ordinary document is no invoice', async () => {
  const notice = drawTextDocument(
    '会议纪要',
    Array(3).fill('本周各部门汇报了工作进展和下周计划。'),
  );
  await expect(recognizeFile(await renderDrawingsToOfd([notice]))).rejects.toMatchObject({
    code: 'no_invoice',
  });
});
