import { CONFIDENCE_THRESHOLD } from '@shipiao/domain';
import { expect, test } from 'vitest';

import { createFakeRegionReader, createTextLine } from './text-page';
import {
  createReceipt,
  extractFields,
  extractWithHiddenLines,
  extractWithRetry,
} from './ticket-taxi-page';
import { extractInvoice } from '../../packages/recognition/src/extraction';

test('An undetected fare is recognized in its predicted cell', async () => {
  expect((await extractWithRetry({ 金额: '' }, {})).fields.totalAmount).toBe(3150);
});

test.each([/金额|31\.50/, /金额|31\.50|00:04/, /金额|31\.50|00:04|等候/])(
  'The fare is found under the last legible row when a stamp hides %s',
  async (hiddenText) => {
    expect((await extractWithHiddenLines(hiddenText)).fields.totalAmount).toBe(3150);
  },
);

test('A retry includes the leading digits that a stamp hid', async () => {
  const { fields } = await extractWithRetry({ 金额: '50元' }, { 金额: '34.50元' });
  expect(fields.totalAmount).toBe(3450);
});

test.each(['31.5', '3150'])(
  "A bare %s in the fare's cell is filled and highlighted",
  async (text) => {
    const { fields, confidence } = await extractWithRetry({ 金额: text }, { 金额: text });
    expect(fields.totalAmount).toBe(3150);
    expect(confidence.totalAmount).toBeLessThan(CONFIDENCE_THRESHOLD);
  },
);

test('A bare amount is the fare if no other label claims it', async () => {
  const page = createReceipt({ rows: { 里程: '9.60', 等候: '', 金额: '31.50' } });
  const lines = page.lines.filter(({ text }) => text !== '金额');
  expect((await extractInvoice({ ...page, lines })).fields.totalAmount).toBe(3150);
});

test('A surcharge counts toward the total whatever its label', async () => {
  const rows = { 高速费: '25.00元', 合计: '56.50元' };
  const { fields, confidence } = await extractWithRetry(rows, rows);
  expect(fields.totalAmount).toBe(5650);
  expect(confidence.totalAmount).toBeGreaterThan(CONFIDENCE_THRESHOLD);
});

test('A printed total is preferred to a sum that lacks an illegible surcharge', async () => {
  const rows = { 高速费: '', 合计: '56.50元' };
  expect((await extractWithRetry(rows, rows)).fields.totalAmount).toBe(5650);
});

test('A fare that only a retry finds does not replace the labeled total', async () => {
  const rows = { 燃料附加: '2.00元', 应付: '¥33.50' };
  const { fields } = await extractWithHiddenLines(/31\.50|00:04/, { rows });
  expect(fields).toMatchObject({ fareAmount: 3150, totalAmount: 3350 });
});

test('The total of a Beijing receipt that is cut off under the fare has low confidence', async () => {
  const page = createReceipt({ header: ['111002470321', '60417392'] });
  const { confidence } = await extractInvoice(page, createFakeRegionReader(page));
  expect(confidence.totalAmount).toBeLessThan(CONFIDENCE_THRESHOLD);
});

test('The unit price does not replace an illegible fare', async () => {
  expect((await extractFields({ rows: { 金额: '' } })).totalAmount).toBeNull();
});

test('A surcharge is not trusted as the total when the fare is illegible', async () => {
  const rows = { 金额: '', 另收附加费: '¥15.00' };
  const { confidence } = await extractWithRetry(rows, rows);
  expect(confidence.totalAmount).toBeLessThan(CONFIDENCE_THRESHOLD);
});

test('The currency sign identifies a fare that is printed beside another label', async () => {
  const rows = { 下车: '2.40', 单价: '¥31.50', 金额: '' };
  expect((await extractFields({ rows })).totalAmount).toBe(3150);
});

test('A total on paper behind the receipt is ignored', async () => {
  const page = createReceipt();
  page.lines.push(createTextLine('合计 820.00', { column: 40, row: 15 }));
  const { fields, confidence } = await extractInvoice(page, createFakeRegionReader(page));
  expect(fields.totalAmount).toBe(3150);
  expect(confidence.totalAmount).toBeGreaterThan(CONFIDENCE_THRESHOLD);
});

test('A card balance is not a total', async () => {
  const rows = { 原额: '50.00元', 余额: '18.50元' };
  expect((await extractFields({ rows })).totalAmount).toBe(3150);
});

test('A card balance is not a total when a stamp hides its label', async () => {
  expect((await extractFields({ rows: { 专用章: '286.40元' } })).totalAmount).toBe(3150);
});

test('A rounded total is found although a stamp hides its label', async () => {
  const rows = { 燃油附加费: '----', 专用章: '32.00元' };
  expect(await extractFields({ rows })).toMatchObject({ fareAmount: 3150, totalAmount: 3200 });
});

test('An illegible total is derived from the charges, with low confidence', async () => {
  const rows = { 燃油附加费: '1.00元', 实收金额: '' };
  const { fields, confidence } = await extractWithRetry(rows, rows);
  expect(fields.totalAmount).toBe(3300);
  expect(confidence.totalAmount).toBeLessThan(CONFIDENCE_THRESHOLD);
});

test.each([
  ['differs from the sum of the charges', { 实收金额: '82.00元' }],
  ['is too high for the distance', { 金额: '431.50元' }],
  ['is too low for the distance', { 里程: '42.5km' }],
])('A total that %s has low confidence', async (_description, rows) => {
  const { confidence } = await extractWithRetry(rows, rows);
  expect(confidence.totalAmount).toBeLessThan(CONFIDENCE_THRESHOLD);
});
