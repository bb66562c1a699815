import { CONFIDENCE_THRESHOLD, getLowConfidenceFields } from '@shipiao/domain';
import { describe, expect, test } from 'vitest';

import {
  createReceipt,
  extractFields,
  extractWithHiddenLines,
  extractWithRetry,
  FIELDS,
  HEADER,
} from './ticket-taxi-page';
import { extractInvoice } from '../../packages/recognition/src/extraction';

test('The shapes of its values identify a taxi receipt without a legible label', async () => {
  const { fields } = await extractWithHiddenLines(/^\p{Script=Han}|km|00:04/u, {
    header: ['135012470321', '60417392'],
  });
  expect(fields).toMatchObject({ type: 'taxi', issueDate: '2024-05-17' });
});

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

  test.each([
    ['code', /发票代码/],
    ['number', /发票号码/],
  ])('An undetected %s is recognized next to the other identifier', async (_name, hiddenText) => {
    expect((await extractWithHiddenLines(hiddenText)).fields).toMatchObject(FIELDS);
  });

  test.each([
    ['invoiceCode', ['发票代4135012470321', '发票号码 60417392']],
    ['invoiceNumber', ['发票代码 135012470321', '发票4460417392']],
  ])('An %s joined to a label read as digits is filled and highlighted', async (name, header) => {
    const { fields, confidence } = await extractInvoice(createReceipt({ header }));
    expect(fields).toMatchObject(FIELDS);
    expect(confidence[name]).toBeLessThan(CONFIDENCE_THRESHOLD);
  });

  test('An unlabeled number above the code is filled and highlighted', async () => {
    const header = ['60417392', '', '发票联', '代码 135012470321'];
    const { fields, confidence } = await extractInvoice(createReceipt({ header }));
    expect(fields.invoiceNumber).toBe('60417392');
    expect(confidence.invoiceNumber).toBeLessThan(CONFIDENCE_THRESHOLD);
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
    expect((await extractWithHiddenLines(/发票号码/, { header })).fields.invoiceNumber).toBeNull();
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

  test('A day that may have lost its last digit has low confidence', async () => {
    const { confidence } = await extractWithRetry({ 日期: '2024-05-1' }, { 日期: '2024-05-1' });
    expect(confidence.issueDate).toBeLessThan(CONFIDENCE_THRESHOLD);
  });

  test('A date that is undetected along with its label is found under the code', async () => {
    expect((await extractWithHiddenLines(/日期|2024/)).fields.issueDate).toBe('2024-05-17');
  });

  test('An undetected date is recognized in its predicted cell', async () => {
    expect((await extractWithRetry({ 日期: '' }, {})).fields.issueDate).toBe('2024-05-17');
  });
});
