import { DIGITAL_TICKET_LOCATORS, PERCENTAGE_FORMAT, requireTaxLabel } from './shared-locators';
import {
  AMOUNT_FORMAT,
  applyWeight,
  checkSum,
  DATE_FORMAT,
  findCandidates,
  findLabels,
  getBottom,
  getCenterX,
  getCenterY,
  locateAfterLabel,
  locateFirst,
  locateFlag,
  NAME_FORMAT,
  type Candidate,
  type Layout,
  type Locator,
  type TextPage,
  type ValueFormat,
} from '../../extraction/toolkit';
import { createHanNameFormat } from '../tickets/formats';

/** Trips to Hong Kong are zero-rated like international ones. */
export const INTERNATIONAL_STATION = /西九龙/;

const TRAIN_NUMBER = /(?<![A-Za-z\d])[GDCZTKSYL]\d{1,4}(?![\dA-Z])/;
/** A masked citizen ID or passport number. */
const MASKED_ID = /[A-Z\d]{2,12}\*{1,10}\d{1,4}X?/;

const STATION_FORMAT = createHanNameFormat(
  /(?<!\p{Script=Han})(\p{Script=Han}\s?\p{Script=Han}{1,7}?)\s?站/u,
);

const PASSENGER_NAME_FORMAT: ValueFormat<string> = {
  ...NAME_FORMAT,
  pattern:
    /[\p{Script=Han}·]{2,}|(?<![\w*])\p{Script=Latin}[\p{Script=Latin} /.'-]*\p{Script=Latin}(?![\w*])/u,
};

/** Without its label, the issue date is the date in the row of the invoice number. */
const locateIssueDate = locateFirst(
  locateAfterLabel(/开票日期/, DATE_FORMAT),
  applyWeight(
    0.9,
    locateAfterLabel(/(?<!原)发票号码/, DATE_FORMAT, { maxGap: Infinity, maxRowOffset: 1.2 }),
  ),
);

/** The travel date has no label. It is the first date under the row of the invoice number. */
function locateTravelDate(page: TextPage): Candidate<string>[] {
  const [header] = findLabels(page, /发票号码|开票日期/);
  const top = header ? getBottom(header.box) + page.lineHeight : Infinity;
  return findCandidates(page, DATE_FORMAT)
    .filter(({ box }) => getCenterY(box) > top)
    .slice(0, 1);
}

/** The origin is left of the train number and the destination right of it, in any drawing order. */
function locateStation(side: 'left' | 'right'): Locator<string> {
  return (page) => {
    const bottom = locateTravelDate(page)[0]?.box.y ?? Infinity;
    const trainNumber = findLabels(page, TRAIN_NUMBER).find(({ box }) => box.y < bottom);
    const middle = trainNumber ? getCenterX(trainNumber.box) : page.width / 2;
    return findCandidates(page, STATION_FORMAT).filter(
      ({ box }) => box.y < bottom && (getCenterX(box) < middle ? 'left' : 'right') === side,
    );
  };
}

/** 电子发票（铁路电子客票）. Only the pilot version prints the net amount and the tax. */
export const RAILWAY_TICKET_LAYOUT: Layout = {
  name: 'electronic-train',
  type: 'train',
  markers: [
    { test: /铁路电子客票/, weight: 4 },
    { test: /电子发票/, weight: 1 },
    { test: /发票号码:?\d{19,20}/, weight: 1 },
    { test: /电子客票号(?!码)/, weight: 3 },
    { test: /\d\d:?\d\d开/, weight: 2 },
    { test: /12306|95306/, weight: 2 },
    { test: /旅途愉快/, weight: 1 },
    { test: /购买方名称/, weight: 1 },
    // Booking confirmations and trip reminders share most of the text above.
    { test: (page) => findLabels(page, /发票号码|开票日期/).length === 0, weight: -12 },
  ],
  fields: {
    ...DIGITAL_TICKET_LOCATORS,
    issueDate: [locateIssueDate],
    totalAmount: [
      locateFirst(
        locateAfterLabel(/(?<!原票?)票价|退票费|改签费/, AMOUNT_FORMAT, { maxRowOffset: 0.9 }),
        applyWeight(0.8, (page) => findCandidates(page, AMOUNT_FORMAT).slice(0, 1)),
      ),
    ],
    amountExclTax: [requireTaxLabel(locateAfterLabel(/金额/, AMOUNT_FORMAT))],
    taxAmount: [locateAfterLabel(/税额/, AMOUNT_FORMAT)],
    taxRate: [locateAfterLabel(/税率/, PERCENTAGE_FORMAT)],
    passengerName: [locateAfterLabel(MASKED_ID, PASSENGER_NAME_FORMAT, { maxGap: 14 })],
    travelDate: [locateTravelDate],
    origin: [locateStation('left')],
    destination: [locateStation('right')],
    isRefundFee: [locateFlag(/退票费|改签费/)],
    isInternational: [locateFlag(INTERNATIONAL_STATION)],
  },
  crossChecks: [checkSum('totalAmount', ['amountExclTax', 'taxAmount'])],
  requiredFields: ['invoiceNumber', 'issueDate', 'totalAmount', 'passengerName'],
  constants: { isPassengerTransport: true },
  fallbackFields: { fareAmount: 'totalAmount' },
};
