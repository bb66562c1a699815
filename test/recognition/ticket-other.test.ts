import { CONFIDENCE_THRESHOLD } from '@shipiao/domain';
import { expect, test } from 'vitest';

import { createFakeRegionReader, createPage } from './text-page';
import { extractInvoice } from '../../packages/recognition/src/extraction';

const IDENTIFIER_ROWS = ['发票代码 135012470321', '发票号码 60417392'];
const IDENTIFIERS = { type: 'other', invoiceCode: '135012470321', invoiceNumber: '60417392' };

function extractLocalInvoice(title, rows) {
  return extractInvoice(createPage([title, ...IDENTIFIER_ROWS, ...rows]));
}

/** Extracts an invoice in which the first pass misses the lines that match `hiddenText`. */
function extractWithHiddenLines(hiddenText, title, rows) {
  const page = createPage([title, ...IDENTIFIER_ROWS, ...rows]);
  const lines = page.lines.filter(({ text }) => !hiddenText.test(text));
  return extractInvoice({ ...page, lines }, createFakeRegionReader(page));
}

test('A code above a number is an invoice even if no word is legible', async () => {
  const { fields } = await extractInvoice(createPage(['135012470321', '60417392']));
  expect(fields).toMatchObject(IDENTIFIERS);
});

test('An undetected denomination is found anywhere under the code', async () => {
  const { fields } = await extractWithHiddenLines(/伍/, '通用定额发票', ['伍元'.padStart(40)]);
  expect(fields.totalAmount).toBe(500);
});

test('A fixed-amount invoice may print its denomination in figures', async () => {
  expect((await extractLocalInvoice('停车定额发票', ['金额: 5元'])).fields.totalAmount).toBe(500);
});

test.each([
  ['伍   拾   元', 5000],
  ['壹佰元整', 10_000],
  ['拾元', 1000],
  ['伍角', 50],
])('A fixed-amount invoice of %s has that total and no date', async (text, totalAmount) => {
  const { fields } = await extractLocalInvoice('通用定额发票', [text, '2024年1月印20000本']);
  expect(fields).toMatchObject({ ...IDENTIFIERS, totalAmount, issueDate: null });
});

test("A denomination mixed with a stamp's tax ID has low confidence", async () => {
  const { fields, confidence } = await extractLocalInvoice('通用定额发票', ['贰913拾0104元']);
  expect(fields.totalAmount).toBe(2000);
  expect(confidence.totalAmount).toBeLessThan(CONFIDENCE_THRESHOLD);
});

test('A complete code is preferred to the clipped code of paper behind the invoice', async () => {
  const { fields } = await extractLocalInvoice('定额发票    发票代码 2350123', ['伍元']);
  expect(fields).toMatchObject(IDENTIFIERS);
});

test('A general invoice has its total in the 合计 row and not in an item row', async () => {
  const { fields } = await extractLocalInvoice('通用机打发票', [
    '开票日期: 2024-08-06    行业分类: 服务业',
    '付款户名: 星澜设计有限公司',
    '项目          金额',
    '打印费        120.00',
    '合计(大写)  叁佰元整    ¥300',
  ]);
  expect(fields).toMatchObject({
    ...IDENTIFIERS,
    issueDate: '2024-08-06',
    totalAmount: 30_000,
    buyerName: '星澜设计有限公司',
  });
});

test('A general invoice that borrows the labels of a VAT invoice is not one', async () => {
  const { fields } = await extractLocalInvoice('通用机打发票', [
    '开票日期: 2024年08月06日    行业分类: 服务业',
    '购买方名称: 星澜设计有限公司    纳税人识别号: 91330106MA2H7K4R6X',
    '项目    规格型号    单价    金额',
    '价税合计(大写)  叁佰元整    (小写) ¥300.00',
    '销售方名称: 青禾文印有限公司',
  ]);
  expect(fields).toMatchObject({
    ...IDENTIFIERS,
    totalAmount: 30_000,
    sellerName: '青禾文印有限公司',
  });
});

test('A bare total, which may be on paper behind the invoice, has low confidence', async () => {
  const { confidence } = await extractLocalInvoice('通用机打发票', ['', '合计    72.40    0.00']);
  expect(confidence.totalAmount).toBeLessThan(CONFIDENCE_THRESHOLD);
});

test('An unlabeled price is preferred to a bare 总计 on paper behind the ticket', async () => {
  const { fields } = await extractLocalInvoice('通用机打发票', ['88.00', '', '总计    72.40']);
  expect(fields.totalAmount).toBe(8800);
});

test('A toll receipt may print its amount as a bare integer', async () => {
  const { fields } = await extractLocalInvoice('车辆通行费发票', [
    '入口: 城东    出口: 机场',
    '金额:  15    车型:  1',
    '日期: 2024-08-06',
  ]);
  expect(fields).toMatchObject({ ...IDENTIFIERS, totalAmount: 1500, isPassengerTransport: false });
});

test('A card balance in the same row is not the toll', async () => {
  const { fields } = await extractLocalInvoice('车辆通行费发票', ['通行费: 15    余额: 382.50']);
  expect(fields.totalAmount).toBe(1500);
});

test('Values that are undetected along with their labels are found under the code', async () => {
  const rows = ['入口: 城东', '金额: 15.00元', '日期: 2024-08-06'];
  const { fields } = await extractWithHiddenLines(/金额|日期/, '车辆通行费发票', rows);
  expect(fields).toMatchObject({ issueDate: '2024-08-06', totalAmount: 1500 });
});

test.each(['票价含站务费2.00元', '保险: 2.00元'])(
  '%s is not the price of a coach ticket',
  async (fee) => {
    expect(
      (await extractLocalInvoice('汽车客票', ['座号: 12', fee])).fields.totalAmount,
    ).toBeNull();
  },
);

test('An undetected price beside its label is preferred to an unlabeled amount', async () => {
  const rows = ['票价:  88.00', '', '', '', '行李  5.00'];
  expect((await extractWithHiddenLines(/88/, '汽车客票', rows)).fields.totalAmount).toBe(8800);
});

test('A coach ticket may print its price as a bare integer', async () => {
  expect((await extractLocalInvoice('汽车客票', ['票价(元): 20'])).fields.totalAmount).toBe(2000);
});

test('A parking receipt is dated by the time of leaving', async () => {
  const { fields } = await extractLocalInvoice('停车场通用机打发票', [
    '车号: A-12345',
    '入场时间: 2024-08-05 21:10',
    '出场时间: 2024-08-06 07:45',
    '收费: 24.00元',
  ]);
  expect(fields).toMatchObject({ ...IDENTIFIERS, issueDate: '2024-08-06', totalAmount: 2400 });
});

test('A coach ticket may print both stations in one cell', async () => {
  const { fields } = await extractLocalInvoice('汽车客票', [
    '始发地—目的地    票价(元)    座号',
    '福州—武夷山      88.0        12',
    '乘车日期         班次',
    '24-08-0608:40    K312',
  ]);
  expect(fields).toMatchObject({
    origin: '福州',
    destination: '武夷山',
    travelDate: '2024-08-06',
    fareAmount: 8800,
    isPassengerTransport: true,
  });
});

test('A ferry ticket is passenger transport and names its passenger', async () => {
  const { fields } = await extractLocalInvoice('水路客运船票', [
    '起点港: 东渡    到达港: 南屿',
    '开航日期: 2024-08-06    航次: 12',
    '票价: 35.00元    姓名: 周明',
  ]);
  expect(fields).toMatchObject({
    origin: '东渡',
    destination: '南屿',
    passengerName: '周明',
    totalAmount: 3500,
    isPassengerTransport: true,
  });
});

test('The expiry date of the form is not the issue date', async () => {
  const rows = ['本发票在2024年12月31日前开具有效', '金额: 15.00'];
  expect((await extractLocalInvoice('通用机打发票', rows)).fields.issueDate).toBeNull();
});

test('A vehicle sale invoice is not a VAT invoice, although it states tax', async () => {
  const { fields } = await extractLocalInvoice('机动车销售统一发票', [
    '开票日期  2024-08-06',
    '厂牌型号  远行牌    合格证号  WX1234',
    '价税合计  壹拾壹万叁仟圆整    小写 ¥113000.00',
    '',
    '增值税税率  13%    增值税税额  ¥13000.00',
    '',
    '不含税价  小写 ¥100000.00',
  ]);
  expect(fields).toMatchObject({
    ...IDENTIFIERS,
    totalAmount: 11_300_000,
    amountExclTax: 10_000_000,
    taxAmount: 1_300_000,
    taxRate: 0.13,
  });
});

test('A used-vehicle invoice names the buyer and seller, and not their addresses', async () => {
  const { fields } = await extractLocalInvoice('二手车销售统一发票', [
    '开票日期  2024-08-06',
    '买方单位/个人      周明',
    '买方单位/个人住址  青禾路十八号',
    '卖方单位/个人      星澜设计有限公司',
    '卖方单位/个人住址  望江路六号',
    '登记证号  3300123    厂牌型号  远行牌',
    '车价合计(大写)  伍万捌仟圆整    小写 ¥58000.00',
  ]);
  expect(fields).toMatchObject({
    ...IDENTIFIERS,
    issueDate: '2024-08-06',
    totalAmount: 5_800_000,
    taxAmount: null,
    buyerName: '周明',
    sellerName: '星澜设计有限公司',
  });
});

test('A paper fiscal receipt has a number and no code', async () => {
  const page = createPage([
    '医疗门诊收费票据        No 0417392651',
    '业务流水号: 88213    2019年08月06日',
    '合计(大写) 捌拾陆元伍角    ¥86.50',
  ]);
  expect((await extractInvoice(page)).fields).toMatchObject({
    type: 'other',
    invoiceCode: null,
    invoiceNumber: '0417392651',
    issueDate: '2019-08-06',
    totalAmount: 8650,
  });
});

test.each([
  [
    'till slip',
    ['青禾便利店', '单号: 135012470321', '时间: 2024-08-06', '合计: 23.50', '凭小票开发票'],
  ],
  ['toll record', ['ETC通行记录', ...IDENTIFIER_ROWS, '车型: 1', '入口: 城东', '金额: 15.00元']],
  ['boarding pass', ['登机牌', '航班 CF5831    座位号 12F', '目的地 青岛', '票号 8123456789012']],
  ['cinema ticket', ['星光影城', '2024-08-06 19:30', '座位号 7排5座', '票价: 45.00元', '检票口 3']],
  [
    'parking stub',
    [
      '停车凭条',
      '入场时间: 2024-08-05 21:10',
      '车型: 小型',
      '收费: 5元',
      '收款员: 07',
      '扫码开发票',
    ],
  ],
])('A %s is not an invoice', async (_description, rows) => {
  expect(await extractInvoice(createPage(rows))).toBeNull();
});
