import { getLowConfidenceFields } from '@shipiao/domain';
import { describe, expect, test } from 'vitest';

import { createPage } from './text-page';
import { AMOUNTS, BUYER, createFormPage, PAPER_FORM, SELLER } from './vat-forms';
import { extractInvoice } from '../../packages/recognition/src/extraction';

const extractRows = (rows) => extractInvoice(createPage(rows, { confidence: 1 }));

describe('general e-invoices', () => {
  test('One on the VAT form has the type other', async () => {
    const header = { title: '贵州通用（电子）发票', code: '152002009110', reprintedCode: null };
    const { fields } = await extractInvoice(createFormPage(PAPER_FORM, header, 1));
    expect(fields).toMatchObject({
      type: 'other',
      invoiceCode: header.code,
      ...AMOUNTS,
      ...SELLER,
    });
  });

  test('One without a tax column has a total but no net amount', async () => {
    const { fields } = await extractRows([
      '                贵州省通用电子发票          发票代码：152002209110',
      '开票日期：2022年05月17日                    发票号码：04827193',
      '',
      `购买方名称：${BUYER.buyerName}    购买方税号：${BUYER.buyerTaxId}`,
      '项目      规格型号      数量      单价      金额',
      '门票                    2         134.00    268.00',
      '合计（大写）：贰佰陆拾捌元整      （小写）¥268.00',
      `销售方名称：${SELLER.sellerName}    销售方税号：${SELLER.sellerTaxId}`,
    ]);
    expect(fields).toMatchObject({ totalAmount: 26_800, amountExclTax: null, ...BUYER, ...SELLER });
  });
});

test('A vehicle e-invoice has a 20-digit number and needs no code', async () => {
  const { fields, confidence } = await extractRows([
    '      电子发票（机动车销售统一发票）      发票号码：25522000000048151623',
    '                                          开票日期：2025年06月18日',
    '',
    '厂牌型号    云岭牌        发动机号码    48271936',
    '价税合计    壹拾捌万零捌佰圆整        小写 ¥180800.00',
    '不含税价    小写 ¥160000.00           限乘人数    5',
  ]);
  expect(fields).toMatchObject({
    type: 'other',
    invoiceNumber: '25522000000048151623',
    totalAmount: 18_080_000,
  });
  expect(getLowConfidenceFields(confidence)).not.toContain('invoiceCode');
});

describe('fiscal receipts', () => {
  const HEADER = [
    '            贵州省非税收入一般缴款书（电子）',
    '票据代码：52030125      票据号码：0004827193      填制日期：2025-04-23',
    '',
  ];

  test('The payer of a payment form is the left of the two full names', async () => {
    const { fields } = await extractRows([
      ...HEADER,
      `付款人    全称    ${BUYER.buyerName}    收款人    全称    青石县财政局`,
    ]);
    expect(fields.buyerName).toBe(BUYER.buyerName);
  });

  test.each(['91520100MA0000001X', '520103********0027', '数量/单位'])(
    '%s beside the label is not the payer',
    async (text) => {
      const { fields } = await extractRows([...HEADER, `交款人：${text}`]);
      expect(fields.buyerName).toBeNull();
    },
  );

  test('The original that a red receipt names does not compete with its own number', async () => {
    const { confidence } = await extractRows([
      ...HEADER,
      '交款人：林知夏',
      '',
      '相关票据号码：0003141592',
    ]);
    expect(confidence.invoiceNumber).toBe(1);
  });
});

describe('railway e-tickets', () => {
  const ROWS = [
    '                  电子发票（铁路电子客票）',
    '发票号码:25529000000048151623          开票日期:2025年07月21日',
    '',
    '2025年07月03日    09:05开',
    '票价:¥314.00',
    'E12***78    MÜLLER ANNA',
    '电子客票号:6581234086070398765432025',
    `购买方名称:${BUYER.buyerName}`,
  ];

  test('A passenger name may have accents', async () => {
    expect((await extractRows(ROWS)).fields.passengerName).toBe('MÜLLER ANNA');
  });

  test('A buyer name that wraps is joined', async () => {
    const { fields } = await extractRows([...ROWS, '红谷分公司']);
    expect(fields.buyerName).toBe(`${BUYER.buyerName}红谷分公司`);
  });

  test('The issue date is found without its label', async () => {
    const { fields } = await extractRows(ROWS.map((row) => row.replace('开票日期:', '')));
    expect(fields.issueDate).toBe('2025-07-21');
  });

  test('An amount on the form around the ticket is not its net amount', async () => {
    expect((await extractRows(['报销金额:314.00', ...ROWS])).fields.amountExclTax).toBeNull();
  });
});

describe('air e-itineraries', () => {
  const ROWS = [
    '          电子发票（航空运输电子客票行程单）',
    '国内国际标识：国际      发票号码：25528000000048151623',
    '            承运人    航班号',
    '自：上海浦东云航      YL4107',
    '票价          燃油附加费    增值税税率    增值税税额    合计',
    'CNY 1860.00   CNY 160.00    免税          ***           CNY 2020.00',
  ];

  test('An exempt flight has a tax and a rate of 0', async () => {
    expect((await extractRows(ROWS)).fields).toMatchObject({ taxAmount: 0, taxRate: 0 });
  });

  test('A stop does not absorb the carrier that it touches', async () => {
    expect((await extractRows(ROWS)).fields.origin).toBe('上海浦东');
  });
});
