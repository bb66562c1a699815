import { getLowConfidenceFields } from '@shipiao/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createPage } from './text-page';
import { AMOUNTS, BUYER, createFormPage, PAPER_FORM, SELLER } from './vat-forms';
import { extractInvoice } from '../../packages/recognition/src/extraction';

const HEADER = { invoiceCode: '5200192320', invoiceNumber: '04815162', issueDate: '2020-11-14' };

const extractPaper = (changes = {}) => extractInvoice(createFormPage(PAPER_FORM, changes));

describe('the header of a paper invoice', () => {
  test('A clear invoice gives every field with high confidence', async () => {
    const invoice = await extractPaper();
    expect(invoice.fields).toMatchObject({
      type: 'vat_ordinary',
      checkCodeLast6: '452353',
      taxRate: 0.06,
      ...HEADER,
      ...AMOUNTS,
      ...BUYER,
      ...SELLER,
    });
    expect(getLowConfidenceFields(invoice.confidence)).toEqual([]);
  });

  test('The order of the lines does not change the result', async () => {
    const page = createFormPage(PAPER_FORM);
    const expected = await extractInvoice(page);
    const permutations = fc.shuffledSubarray(page.lines, { minLength: page.lines.length });
    await fc.assert(
      fc.asyncProperty(permutations, async (lines) => {
        expect((await extractInvoice({ ...page, lines })).fields).toEqual(expected.fields);
      }),
      { numRuns: 20 },
    );
  });

  test.each([
    ['5200192130', 'vat_special'],
    ['5200192320', 'vat_ordinary'],
    ['052001900104', 'vat_ordinary'],
    ['052001900112', 'vat_ordinary'],
    ['052001900113', 'vat_special'],
  ])('With the title hidden, the code %s gives the type %s', async (code, type) => {
    const invoice = await extractPaper({ title: null, code, reprintedCode: code });
    expect(invoice.fields).toMatchObject({ type, invoiceCode: code });
  });

  test('A title word in the name of the buyer does not vote', async () => {
    const invoice = await extractPaper({ buyerName: '南昌青禾票据专用发行有限公司' });
    expect(invoice.fields.type).toBe('vat_ordinary');
  });

  test('The machine number is not taken for a missing code', async () => {
    const invoice = await extractPaper({ code: '机器编号 152001900104', reprintedCode: null });
    expect(invoice.fields.invoiceCode).toBeNull();
  });

  test('A number that runs into the reprinted code still confirms its reprint', async () => {
    const invoice = await extractPaper({ number: 'No 0481516252001920', reprintedCode: null });
    expect(invoice.fields).toMatchObject(HEADER);
    expect(getLowConfidenceFields(invoice.confidence)).toEqual([]);
  });

  test('The last 8 digits of a partly covered code are not the number', async () => {
    const invoice = await extractPaper({ code: '00192320', number: null, reprintedNumber: null });
    expect(invoice.fields.invoiceNumber).toBeNull();
  });

  test('Eight digits in the cipher block are not the number', async () => {
    const invoice = await extractPaper({
      cipher: '31415926+5<+8/-2-*><60',
      number: null,
      reprintedNumber: null,
    });
    expect(invoice.fields.invoiceNumber).toBeNull();
  });

  test('A date in the remark is not taken for a missing issue date', async () => {
    const invoice = await extractPaper({ date: null, remark: '入住日期：2020年11月12日' });
    expect(invoice.fields.issueDate).toBeNull();
  });

  test('The check code is found in the remark', async () => {
    const invoice = await extractPaper({ checkCode: null, remark: PAPER_FORM.checkCode.text });
    expect(invoice.fields.checkCodeLast6).toBe('452353');
  });

  test('A truncated check code gives no value', async () => {
    const invoice = await extractPaper({ checkCode: '校验码 27182 81828 45904' });
    expect(invoice.fields.checkCodeLast6).toBeNull();
  });

  test('A digital invoice on paper stock keeps its code and 8-digit number', async () => {
    const invoice = await extractPaper({ cipher: '数电票号码：20522000000048151623' });
    expect(invoice.fields).toMatchObject({ type: 'vat_ordinary', ...HEADER });
  });

  test('A blockchain invoice needs no 20-digit check code', async () => {
    const invoice = await extractPaper({
      title: '深圳电子普通发票',
      code: { text: '发票代码：144032009120', column: 68, row: 1 },
      number: { text: '发票号码：04815162', column: 68, row: 2 },
      reprintedCode: null,
      reprintedNumber: null,
      checkCode: '校验码：7c2fe',
    });
    expect(invoice.fields).toMatchObject({ type: 'vat_ordinary', invoiceCode: '144032009120' });
    expect(getLowConfidenceFields(invoice.confidence)).toEqual([]);
  });
});

describe('values and their labels', () => {
  test.each([-0.8, -0.4, 0.4, 0.8])(
    'Values that drift by %s rows keep their fields',
    async (drift) => {
      const printedNames = [
        'date',
        'checkCode',
        'net',
        'tax',
        'words',
        'total',
        ...Object.keys({ ...BUYER, ...SELLER }),
      ];
      const changes = Object.fromEntries(
        printedNames.map((name) => [name, { row: PAPER_FORM[name].row + drift }]),
      );
      expect((await extractPaper(changes)).fields).toMatchObject({
        ...HEADER,
        ...AMOUNTS,
        ...BUYER,
        ...SELLER,
      });
    },
  );

  test('Values are found when all labels have faded', async () => {
    const labelNames = Object.keys(PAPER_FORM).filter((name) => /Label|Heading|Bank/.test(name));
    const invoice = await extractPaper(Object.fromEntries(labelNames.map((name) => [name, null])));
    expect(invoice.fields).toMatchObject({ ...HEADER, ...AMOUNTS, ...BUYER, ...SELLER });
  });

  test('A bank account is not taken for a blank tax ID', async () => {
    expect((await extractPaper({ buyerTaxId: null })).fields.buyerTaxId).toBeNull();
  });

  test('The remark of an invoice issued by a tax office names the seller', async () => {
    const invoice = await extractPaper({
      sellerName: '云岩区税务局（代开机关）',
      sellerTaxId: '52010300DK00017',
      remark: `代开企业税号：${SELLER.sellerTaxId}`,
      secondRemark: { text: `代开企业名称：${SELLER.sellerName}`, column: 60, row: 17.5 },
    });
    expect(invoice.fields).toMatchObject(SELLER);
  });
});

describe('amounts', () => {
  test('A discount line does not make the invoice red', async () => {
    const invoice = await extractPaper({
      itemAmount: '900.00',
      discount: { text: '-600.00', column: 67, row: 11 },
    });
    expect(invoice.fields).toMatchObject(AMOUNTS);
  });

  test('A tax printed as asterisks is 0', async () => {
    const invoice = await extractPaper({ itemRate: '免税', net: '¥318.00', tax: '***' });
    expect(invoice.fields).toMatchObject({ amountExclTax: 31_800, taxAmount: 0, taxRate: 0 });
    expect(getLowConfidenceFields(invoice.confidence)).toEqual([]);
  });

  test('The tax rate is computed when the item table is not recognized', async () => {
    expect((await extractPaper({ itemRate: null })).fields.taxRate).toBe(0.06);
  });

  test('Items with different rates give no tax rate', async () => {
    const invoice = await extractPaper({ secondRate: { text: '13%', column: 78, row: 11 } });
    expect(invoice.fields.taxRate).toBeNull();
  });

  test('A lost decimal point is restored', async () => {
    expect((await extractPaper({ total: '¥31800', words: null })).fields).toMatchObject(AMOUNTS);
  });

  test('A red invoice is negative when its minus signs are lost', async () => {
    const invoice = await extractPaper({ remark: '对应正数发票代码:5200191320号码:00271828' });
    expect(invoice.fields).toMatchObject({ amountExclTax: -30_000, totalAmount: -31_800 });
  });

  test('A red invoice is negative and names the invoice that it reverses', async () => {
    const invoice = await extractPaper({
      net: '¥-300.00',
      tax: '¥-18.00',
      total: '¥-318.00',
      words: '（负数）叁佰壹拾捌圆整',
      remark: '对应正数发票代码:5200191320号码:00271828',
    });
    expect(invoice.fields).toMatchObject({ ...HEADER, totalAmount: -31_800, taxAmount: -1800 });
    expect(invoice.reversedInvoice).toEqual({
      invoiceCode: '5200191320',
      invoiceNumber: '00271828',
    });
  });
});

describe('documents that are not invoices', () => {
  test.each([
    [
      'A notice that quotes an invoice',
      [
        '您的电子发票已开具',
        '发票号码：25362000000048151623',
        '开票日期：2025年11月14日',
        `购买方名称：${BUYER.buyerName}`,
        '价税合计：¥318.00',
      ],
    ],
    [
      'A card with billing details',
      [
        '增值税专用发票开票资料',
        `名称：${BUYER.buyerName}`,
        `纳税人识别号：${BUYER.buyerTaxId}`,
        '地址、电话：青禾路8号 86271828',
        '开户行及账号：城东支行 360100200300400',
      ],
    ],
    [
      'A sales contract',
      [
        '购销合同',
        '规格型号    税率    金额',
        '价税合计（大写）叁佰壹拾捌圆整    （小写）¥318.00',
        '乙方开具增值税专用发票',
        `纳税人识别号：${BUYER.buyerTaxId}`,
      ],
    ],
    ['A page without text', ['']],
  ])('%s gives null', async (_title, rows) => {
    expect(await extractInvoice(createPage(rows))).toBeNull();
  });
});

test('A check code is found without its label', async () => {
  const page = createFormPage(PAPER_FORM, { checkCode: '27182 81828 45904 52353' });
  expect((await extractInvoice(page)).fields.checkCodeLast6).toBe('452353');
});

test('The reversed invoice is found in a remark that wraps beside the seller block', async () => {
  const page = createFormPage(PAPER_FORM, {
    remark: '退货 对应正数发票代码:52001',
    secondLine: { text: '92320号码:03141592', column: 60, row: 17.5 },
  });
  expect((await extractInvoice(page)).reversedInvoice).toEqual({
    invoiceCode: '5200192320',
    invoiceNumber: '03141592',
  });
});

test('A photo of a toll summary is no invoice', async () => {
  const page = createFormPage(PAPER_FORM, { title: '电子普通发票汇总单' });
  expect(await extractInvoice(page)).toBeNull();
});
