import { CONFIDENCE_THRESHOLD, getLowConfidenceFields } from '@shipiao/domain';
import { describe, expect, test } from 'vitest';

import { createFakeRegionReader, createPage, createTextLine } from './text-page';
import { extractInvoice } from '../../packages/recognition/src/extraction';

const HEADER = ['通用机打发票', '发票代码 135012470321', '发票号码 60417392', '监督电话 87654321'];
const METER_ROWS = {
  车号: 'A-T4821',
  日期: '2024-05-17',
  上车: '08:15',
  下车: '08:41',
  单价: '4.20元',
  里程: '9.6km',
  等候: '00:04:12',
  金额: '31.50元',
};
const FIELDS = {
  type: 'taxi',
  invoiceCode: '135012470321',
  invoiceNumber: '60417392',
  issueDate: '2024-05-17',
  totalAmount: 3150,
};
const COLUMN_RIGHT_EDGE = 28;

function createReceipt({ header = HEADER, rows = {}, rowOffset = 0, footer = '' } = {}) {
  const entries = Object.entries({ ...METER_ROWS, ...rows });
  const labels = entries.map(([label]) => label);
  const page = createPage([...header, '', '', ...labels, '', '', footer.padEnd(34)]);
  entries.forEach(([, value], index) => {
    const column = COLUMN_RIGHT_EDGE - value.replace(/\p{Script=Han}/gu, '  ').length;
    const row = header.length + 2 + index + rowOffset;
    if (value !== '') page.lines.push(createTextLine(value, { column, row }));
  });
  return page;
}

async function extractFields(options) {
  return (await extractInvoice(createReceipt(options))).fields;
}

/** Extracts a receipt whose rows are recognized differently the second time. */
function extractWithRetry(firstRows, retryRows) {
  const reader = createFakeRegionReader(createReceipt({ rows: retryRows }));
  return extractInvoice(createReceipt({ rows: firstRows }), reader);
}

test('The meter labels identify a taxi receipt whose title has no word for taxi', async () => {
  expect(await extractFields()).toMatchObject({ ...FIELDS, isPassengerTransport: true });
});

test('A receipt that is recognized the same way twice has no low-confidence field', async () => {
  const { confidence } = await extractWithRetry({}, {});
  expect(getLowConfidenceFields(confidence)).toEqual([]);
});

test.each([-1.4, -1, -0.5, 0.5, 1, 1.4])(
  'Values printed %d rows off their labels keep their meaning',
  async (rowOffset) => {
    const rows = { 燃油附加费: '1.00元', 实收金额: '33.00元' };
    expect(await extractFields({ rows, rowOffset })).toMatchObject({
      ...FIELDS,
      fareAmount: 3150,
      fuelSurcharge: 100,
      totalAmount: 3300,
    });
  },
);

describe('code and number', () => {
  test.each([
    ['without labels', ['135012470321', '60417392', '电话  87654321']],
    ['under their labels', ['发票代码', '135012470321', '发票号码', '60417392']],
    ['with the number on the stub', ['号码 60417392', '', '发票联', '代码 135012470321']],
    ['beside a 12-digit query code', ['查询码 135012477777', '', ...HEADER]],
    ["under the next receipt's stub", ['发票号码 60417393', '', '', ...HEADER]],
  ])('They are found %s', async (_description, header) => {
    expect(await extractFields({ header })).toMatchObject(FIELDS);
  });

  test('A code keeps the letter in its batch number', async () => {
    const header = ['发票代码 15101247B003', '发票号码 60417392'];
    expect((await extractFields({ header })).invoiceCode).toBe('15101247B003');
  });

  test('A code with an unknown province has low confidence', async () => {
    const header = ['发票代码 185012470321', '发票号码 60417392'];
    const { confidence } = await extractInvoice(createReceipt({ header }));
    expect(confidence.invoiceCode).toBeLessThan(CONFIDENCE_THRESHOLD);
  });

  test('A phone number does not replace an illegible invoice number', async () => {
    const header = ['发票代码 135012470321', '电话 87654321'];
    expect((await extractFields({ header })).invoiceNumber).toBeNull();
  });
});

describe('date', () => {
  test("The date in the printer's imprint is not the date of the ride", async () => {
    const fields = await extractFields({ rows: { 日期: '' }, footer: '2024年1月印3.5万卷' });
    expect(fields.issueDate).toBeNull();
  });

  test('A date before the print year in the code has low confidence', async () => {
    const { confidence } = await extractWithRetry({ 日期: '2021-05-17' }, { 日期: '2021-05-17' });
    expect(confidence.issueDate).toBeLessThan(CONFIDENCE_THRESHOLD);
  });

  test('The second recognition overrides a slashed zero that was taken for an 8', async () => {
    const { fields } = await extractWithRetry({ 日期: '2024-05-18' }, { 日期: '2024-05-10' });
    expect(fields.issueDate).toBe('2024-05-10');
  });

  test('An undetected date is recognized in its predicted cell', async () => {
    expect((await extractWithRetry({ 日期: '' }, {})).fields.issueDate).toBe('2024-05-17');
  });
});

describe('fare and total', () => {
  test('An undetected fare is recognized in its predicted cell', async () => {
    expect((await extractWithRetry({ 金额: '' }, {})).fields.totalAmount).toBe(3150);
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
});
