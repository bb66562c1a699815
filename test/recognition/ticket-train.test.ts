import { CONFIDENCE_THRESHOLD } from '@shipiao/domain';
import { expect, test } from 'vitest';

import { createFakeRegionReader, createPage } from './text-page';
import { extractInvoice } from '../../packages/recognition/src/extraction';

const ROWS = {
  neighborFooter: '',
  gap: '',
  serial: 'B052817',
  route: '  合肥南站             G7431      芜湖站',
  departure: '2024年03月09日 14:25开         05车12F号',
  price: '¥57.5元                        二等座',
  notice: '仅供报销使用',
  passenger: '3401021988****4417 周明',
  advert: '    退票改签时须交回车站',
  footer: '31204300510310B052817 JM',
};
const FIELDS = {
  type: 'train',
  invoiceNumber: 'B052817',
  issueDate: '2024-03-09',
  travelDate: '2024-03-09',
  totalAmount: 5750,
  origin: '合肥南',
  destination: '芜湖',
  passengerName: '周明',
  isRefundFee: false,
};

function extractTicket(rows) {
  return extractInvoice(createPage(Object.values({ ...ROWS, ...rows })));
}

test.each([
  ['its text is clean', {}],
  [
    'the characters of a station are far apart',
    { route: '  合肥南站             G7431    芜   湖站' },
  ],
  ['the decimal point is not recognized', { price: '¥575元' }],
  ['the serial letter is recognized as a digit', { serial: '8052817' }],
  ["a neighbor's footer is in the photo", { neighborFooter: '40118300220101K093311 JM' }],
  ['its advertisement has text after a number', { advert: '  买票请到12306 发货请到95306' }],
  ['it lists a handling fee', { notice: '含手续费:2.0元' }],
])('All fields of a ticket are extracted when %s', async (_description, rows) => {
  const { fields, confidence } = await extractTicket(rows);
  expect(fields).toMatchObject(FIELDS);
  expect(confidence.passengerName).toBeGreaterThan(CONFIDENCE_THRESHOLD);
});

test('The layout used until 2015 has the stations under the date', async () => {
  const page = createPage([
    'B052817                        合肥南售',
    '2024年03月09日 14:25开         05车12F号',
    '  合肥南           G7431次     芜湖',
    '¥57.50元                       二等座',
    '限乘当日当次车',
    '周明',
    '3401021988****4417',
  ]);
  expect((await extractInvoice(page)).fields).toMatchObject(FIELDS);
});

test('Stations and names may start with a character that is also a unit', async () => {
  const route = '  开封                 G7431      日照';
  const { fields } = await extractTicket({ route, passenger: '3401021988****4417 车明' });
  expect(fields).toMatchObject({ origin: '开封', destination: '日照', passengerName: '车明' });
});

test.each(['46B052817', 'Z4B052817', 'Z46B052817', 'Z146B052817'])(
  'The serial number %s keeps the prefix that the footer leaves out',
  async (serial) => {
    expect((await extractTicket({ serial })).fields.invoiceNumber).toBe(serial);
  },
);

test('A serial number that the footer contradicts has low confidence', async () => {
  const { confidence } = await extractTicket({ serial: 'B052317' });
  expect(confidence.invoiceNumber).toBeLessThan(CONFIDENCE_THRESHOLD);
});

test('A faded serial number is taken from the footer, with low confidence', async () => {
  const { fields, confidence } = await extractTicket({ serial: '' });
  expect(fields.invoiceNumber).toBe('B052817');
  expect(confidence.invoiceNumber).toBeLessThan(CONFIDENCE_THRESHOLD);
});

test.each([
  ['garbled date', { departure: '2c24年o3月u9日 14:25开' }],
  ['date in two pieces', { departure: '2024年0 3月09日14:25开' }],
  ['missing departure row', { departure: '' }],
  ['price in two pieces', { price: '¥5 7.5元                       二等座' }],
])('A %s is recognized again', async (_description, rows) => {
  const page = createPage(Object.values({ ...ROWS, ...rows }));
  const reader = createFakeRegionReader(createPage(Object.values(ROWS)));
  const { invoiceNumber, issueDate, totalAmount } = FIELDS;
  const { fields } = await extractInvoice(page, reader);
  expect(fields).toMatchObject({ invoiceNumber, issueDate, totalAmount });
});

test('A trip reminder that is not valid for reimbursement is not a ticket', async () => {
  expect(await extractTicket({ notice: '本提示不可作为乘车及报销使用', advert: '' })).toBeNull();
});

test('A ticket sold on board may name no passenger', async () => {
  const { fields } = await extractTicket({ passenger: '3401021988****4417     事由:无票' });
  expect(fields.passengerName).toBeNull();
});

test('A passenger with a passport has a name in Latin letters', async () => {
  const { fields } = await extractTicket({ passenger: 'E1234****  SMITH JOHN' });
  expect(fields.passengerName).toBe('SMITH JOHN');
});

test('A ticket for a refund fee is marked as one', async () => {
  expect((await extractTicket({ notice: '退票费' })).fields.isRefundFee).toBe(true);
});

test('A refund fee without a currency sign is the total', async () => {
  expect((await extractTicket({ price: '退票费11.5元' })).fields.totalAmount).toBe(1150);
});
