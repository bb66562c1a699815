import { CONFIDENCE_THRESHOLD } from '@shipiao/domain';
import { expect, test } from 'vitest';

import { createTextLine } from './text-page';
import { extractInvoice } from '../../packages/recognition/src/extraction';

const MILLIMETERS_PER_COLUMN = 1.5;
const MILLIMETERS_PER_ROW = 3.6;

/** The text, left edge and center line of each line, in millimeters. */
const LINES = {
  title: ['航空运输电子客票行程单', 97, 7],
  serial: ['印刷序号:                   61234567893', 153, 11],
  passenger: ['周明', 21, 24],
  flight: ['合肥-新桥 长风CF5831      Y      2024-06-12 09:25', 28, 42],
  destination: ['青岛', 28, 51],
  fare: ['CNY 840.00CN', 62, 76],
  fund: ['50.00YQ', 105, 76],
  fuel: ['40.00', 130, 76],
  total: ['CNY 930.00', 185, 76],
  ticketNumber: ['8123456789012', 36, 83],
  insurance: ['INSURANCE 30.00', 191, 85],
  agentLabel: ['销售单位代号', 17, 88],
  dateLabel: ['填开日期', 173, 89],
  issueDate: ['2024-06-14', 192, 93],
};
const FIELDS = {
  type: 'air_itinerary',
  invoiceNumber: '8123456789012',
  issueDate: '2024-06-14',
  travelDate: '2024-06-12',
  totalAmount: 93_000,
  fareAmount: 84_000,
  fuelSurcharge: 4000,
  passengerName: '周明',
  origin: '合肥-新桥',
  destination: '青岛',
};

function extractItinerary(texts = {}, extraLines = []) {
  const ownLines = Object.entries(LINES).map(([name, [text, x, y]]) => [texts[name] ?? text, x, y]);
  const lines = [...ownLines, ...extraLines].map(([text, x, y]) =>
    createTextLine(text, { column: x / MILLIMETERS_PER_COLUMN, row: y / MILLIMETERS_PER_ROW }),
  );
  return extractInvoice({ width: 1600, height: 1000, lines, qrPayloads: [] });
}

test('Values without legible labels are identified by their position on the form', async () => {
  expect((await extractItinerary()).fields).toMatchObject(FIELDS);
});

test('Labels and values on paper under the itinerary are ignored', async () => {
  const otherPaper = [
    ['合计  1200.00', 40, 120],
    ['2024-07-01', 190, 125],
  ];
  expect((await extractItinerary({}, otherPaper)).fields).toMatchObject(FIELDS);
});

test('A ticket number outside its cell is filled and highlighted', async () => {
  const strayNumber = [FIELDS.invoiceNumber, 36, 71];
  const { fields, confidence } = await extractItinerary({ ticketNumber: '-' }, [strayNumber]);
  expect(fields.invoiceNumber).toBe(FIELDS.invoiceNumber);
  expect(confidence.invoiceNumber).toBeLessThan(CONFIDENCE_THRESHOLD);
});

test('Another tax in the fuel column is not a fuel surcharge', async () => {
  const { fields } = await extractItinerary({ fund: '50.00BP', fuel: '40.00XT' });
  expect(fields.fuelSurcharge).toBeNull();
});

test('A total that differs from the sum of the charges has low confidence', async () => {
  const { confidence } = await extractItinerary({ total: 'CNY 980.00' });
  expect(confidence.totalAmount).toBeLessThan(CONFIDENCE_THRESHOLD);
});

test('The fare alone does not replace an illegible total', async () => {
  const { fields } = await extractItinerary({ fund: '-', fuel: '-', total: '-' });
  expect(fields.totalAmount).toBeNull();
});

test('The destination is the end of the last leg', async () => {
  expect((await extractItinerary({}, [['大连', 28, 60]])).fields.destination).toBe('大连');
});

test.each([
  [['国际(I)', 56, 13], true],
  [['长风国际航空股份有限公司', 92, 92], false],
])('The text %j sets the international mark to %s', async (line, isInternational) => {
  expect((await extractItinerary({}, [line])).fields.isInternational).toBe(isInternational);
});
