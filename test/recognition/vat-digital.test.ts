import { getLowConfidenceFields } from '@shipiao/domain';
import { describe, expect, test } from 'vitest';

import { AMOUNTS, BUYER, createFormPage, DIGITAL_FORM, SELLER } from './vat-forms';
import { extractInvoice } from '../../packages/recognition/src/extraction';

const extractPhoto = (changes = {}) => extractInvoice(createFormPage(DIGITAL_FORM, changes));
const extractFile = (changes = {}) => extractInvoice(createFormPage(DIGITAL_FORM, changes, 1));

describe('digital invoices', () => {
  test.each([
    ['photo', extractPhoto],
    ['file', extractFile],
  ])('A clear %s gives every field with high confidence', async (_source, extractForm) => {
    const invoice = await extractForm();
    expect(invoice.fields).toMatchObject({
      type: 'digital_ordinary',
      invoiceCode: null,
      invoiceNumber: '25362000000048151623',
      issueDate: '2025-11-14',
      ...AMOUNTS,
      ...BUYER,
      ...SELLER,
    });
    expect(getLowConfidenceFields(invoice.confidence)).toEqual([]);
  });

  test.each([
    ['电子发票（增值税本用发票）', 'digital_special'],
    ['电子发票（晋发票）', 'digital_ordinary'],
  ])('The damaged title %s gives the type %s', async (title, type) => {
    const invoice = await extractPhoto({ title });
    expect(invoice.fields.type).toBe(type);
    expect(getLowConfidenceFields(invoice.confidence)).toEqual([]);
  });

  test('Without its title or QR code the type has low confidence', async () => {
    const invoice = await extractPhoto({ title: null });
    expect(getLowConfidenceFields(invoice.confidence)).toEqual(['type']);
  });

  test('The values are found when no title or label is legible', async () => {
    const labels = [
      'title',
      'specificationHeading',
      'taxRateHeading',
      'subtotalLabel',
      'wordsLabel',
      'figuresLabel',
    ];
    const invoice = await extractPhoto({
      ...Object.fromEntries(labels.map((name) => [name, null])),
      ...BUYER,
      ...SELLER,
      number: '25362000000048151623',
      date: '2025年11月14日',
    });
    expect(invoice.fields).toEqual((await extractPhoto()).fields);
  });

  test('The amounts are found on a total row that slopes', async () => {
    const invoice = await extractPhoto({ wordsLabel: { row: 17 }, words: { row: 16.2 } });
    expect(invoice.fields).toMatchObject(AMOUNTS);
  });

  test('A quantity in the freight table is not the subtotal', async () => {
    const invoice = await extractFile({
      subtotalLabel: { row: 12 },
      net: { row: 12 },
      tax: { row: 12 },
      cargo: { text: '钢材32.50吨', column: 70, row: 14 },
    });
    expect(invoice.fields).toMatchObject(AMOUNTS);
  });

  test('The subtotal and the total may be on different pages', async () => {
    const pages = [
      createFormPage(
        DIGITAL_FORM,
        { wordsLabel: null, words: null, figuresLabel: null, total: null },
        1,
      ),
      createFormPage(DIGITAL_FORM, { subtotalLabel: null, net: null, tax: null }, 1),
    ];
    const invoice = await extractInvoice({ pages });
    expect(invoice.fields).toMatchObject(AMOUNTS);
    expect(invoice.boxes).toMatchObject({
      taxAmount: { pageIndex: 0 },
      totalAmount: { pageIndex: 1 },
    });
  });

  test('An embedded record overrides the page text', async () => {
    const records = [{ sellerName: '贵阳远岚酒店有限公司花溪分公司' }];
    const invoice = await extractInvoice({ pages: [createFormPage(DIGITAL_FORM, {}, 1)], records });
    expect(invoice.fields).toMatchObject({ ...records[0], ...BUYER });
  });

  test('The number that a red invoice reverses is not its own number', async () => {
    const invoice = await extractPhoto({
      net: '¥-300.00',
      tax: '¥-18.00',
      total: '¥-318.00',
      words: '（负数）叁佰壹拾捌圆整',
      remark: '被红冲蓝字数电发票号码：25362000000027182818',
    });
    expect(invoice.fields.invoiceNumber).toBe('25362000000048151623');
    expect(invoice.reversedInvoice).toEqual({
      invoiceCode: null,
      invoiceNumber: '25362000000027182818',
    });
  });
});

describe('parties', () => {
  test.each(['远岚（贵阳）酒店有限公司', '远岚(贵阳)酒店有限公司', 'Yuanlan Hotel Co., Ltd.'])(
    'A file keeps the name %s as printed',
    async (name) => {
      expect((await extractFile({ sellerName: `名称：${name}` })).fields.sellerName).toBe(name);
    },
  );

  test('A name that wraps is joined', async () => {
    const invoice = await extractFile({ secondLine: { text: '花溪分公司', column: 64, row: 6 } });
    expect(invoice.fields.sellerName).toBe(`${SELLER.sellerName}花溪分公司`);
  });

  test('A long name does not absorb the caption of the next block', async () => {
    const buyerName = '南昌青禾文化创意产业发展集团有限公司红谷分公司';
    const invoice = await extractFile({
      buyerName: `名称:${buyerName}`,
      caption: { text: '销', column: 55.5, row: 5 },
    });
    expect(invoice.fields).toMatchObject({ buyerName, ...SELLER });
  });

  test('The seller is not taken for a buyer whose block is unreadable', async () => {
    const invoice = await extractPhoto({ buyerName: null, buyerTaxId: null });
    expect(invoice.fields).toMatchObject({ buyerName: null, buyerTaxId: null, ...SELLER });
  });

  test('A misrecognized caption does not swap the parties', async () => {
    const invoice = await extractPhoto({ caption: { text: '售', column: 0, row: 6 } });
    expect(invoice.fields).toMatchObject({ ...BUYER, ...SELLER });
  });

  test('The caption decides when the seller block is on the left', async () => {
    const invoice = await extractFile({ caption: { text: '销', column: 0, row: 5 } });
    expect(invoice.fields).toMatchObject({
      sellerName: BUYER.buyerName,
      buyerName: SELLER.sellerName,
    });
  });
});

describe('passenger transport', () => {
  const TRAVELER_TABLE = {
    headings: {
      text: '出行人    有效身份证件号       出行日期      出发地      到达地    等级',
      column: 2,
      row: 15,
    },
    wordsLabel: { row: 19 },
    words: { row: 19 },
    figuresLabel: { row: 19 },
    total: { row: 19 },
  };

  test.each([
    ['*运输服务*客运服务费', [true, false, false]],
    ['*运输服务*国际航空旅客运输服务', [true, true, false]],
    ['*运输服务*退票费', [true, false, true]],
    ['*运输服务*国内道路货物运输服务', [false, false, false]],
    ['*经纪代理服务*代订机票', [false, false, false]],
  ])('The item %s sets passenger, international and refund to %j', async (item, expected) => {
    const { fields } = await extractPhoto({ item });
    expect([fields.isPassengerTransport, fields.isInternational, fields.isRefundFee]).toEqual(
      expected,
    );
  });

  test('A trip in the remark does not make an invoice passenger transport', async () => {
    const invoice = await extractPhoto({ remark: '不含客运服务费' });
    expect(invoice.fields.isPassengerTransport).toBe(false);
  });

  test('The first row of the traveler table gives the trip', async () => {
    const invoice = await extractPhoto({
      ...TRAVELER_TABLE,
      passenger: { text: '林知夏', column: 2, row: 16 },
      idNumber: { text: '3601**********002X', column: 10, row: 16 },
      travelDate: { text: '2025-11-12', column: 32, row: 16 },
      origin: { text: '南昌', column: 48, row: 16 },
      destination: { text: '景德镇', column: 59, row: 16 },
    });
    expect(invoice.fields).toMatchObject({
      passengerName: '林知夏',
      travelDate: '2025-11-12',
      origin: '南昌',
      destination: '景德镇',
    });
  });

  test('An empty traveler table names no passenger', async () => {
    expect((await extractPhoto(TRAVELER_TABLE)).fields.passengerName).toBeNull();
  });

  test('A subtotal above the traveler table is found when its currency sign is read as Y', async () => {
    const invoice = await extractPhoto({ ...TRAVELER_TABLE, net: 'Y300.00', tax: 'Y18.00' });
    expect(invoice.fields).toMatchObject(AMOUNTS);
  });
});
