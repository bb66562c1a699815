import { parseAirportName } from './airport-name';
import { DIGITAL_TICKET_LOCATORS, locateName, PERCENTAGE_FORMAT } from './shared-locators';
import {
  AMOUNT_FORMAT,
  checkSum,
  createRect,
  DATE_FORMAT,
  findCandidates,
  findLabels,
  getBottom,
  getCenterX,
  getCenterY,
  getCharacterConfidence,
  getRight,
  locateAfterLabel,
  locateBelowLabel,
  locateFirst,
  locateFlag,
  locateInRegion,
  memoizeByPage,
  NAME_FORMAT,
  type Candidate,
  type Layout,
  type Locator,
  type TextMatch,
  type TextPage,
  type ValueFormat,
} from '../../extraction/toolkit';
import { isWithinRows } from '../tickets/positions';

const CHARGE_HEADING = /票价|退票费|燃油附加费|增值税税率|增值税税额|民航发展基金|其他税费|合计/;

// Distances are multiples of the heading height.
const NAME_ROW_HEIGHT = 2;
const CHARGE_ROW_HEIGHT = 2.5;
const MAX_CHARGE_CELL_WIDTH = 14;

/** Words of one cell, with an optional terminal number, that are not a label. */
const AIRPORT_FORMAT: Omit<ValueFormat<string>, 'parse'> = {
  pattern: /(?<=[自至][:;]?\s?|^|\t)(?![自至](?:[:;\s]|$))\p{L}[\p{L}\d ()-]*/u,
  getConfidence: ({ characters }) => getCharacterConfidence(characters),
};

/** An exempt flight prints its tax as "***". */
const TAX_FORMAT: ValueFormat<number> = {
  ...AMOUNT_FORMAT,
  pattern: new RegExp(String.raw`${AMOUNT_FORMAT.pattern.source}|\*{3}`),
  parse: (match) => (match.text.startsWith('*') ? 0 : AMOUNT_FORMAT.parse(match)),
};

/** The headings of the charges row, from left to right. Endorsements may use the same words. */
const findChargeHeadings = memoizeByPage((page) => {
  const [anchor] = findLabels(page, /增值税税[率额]|民航发展基金/);
  return findLabels(page, CHARGE_HEADING)
    .filter(({ box }) => anchor && isWithinRows(box, anchor.box, [-1, 1]))
    .sort((left, right) => left.box.x - right.box.x);
});

/** A heading is left-aligned or centered and its value right-aligned, so cells are matched. */
function locateCharge(heading: RegExp, format = AMOUNT_FORMAT): Locator<number> {
  return locateInRegion((page) => {
    const headings = findChargeHeadings(page);
    const index = headings.findIndex(({ text }) => heading.test(text));
    const box = headings[index]?.box;
    if (!box) return null;
    const nextLeft = headings[index + 1]?.box.x ?? Infinity;
    return createRect({
      left: box.x,
      top: getBottom(box),
      right: Math.min(nextLeft, box.x + MAX_CHARGE_CELL_WIDTH * box.height),
      bottom: getCenterY(box) + CHARGE_ROW_HEIGHT * box.height,
    });
  }, format);
}

/** Keeps the topmost amount of the cell, because the insurance fee is printed under the total. */
function locateTotal(page: TextPage): Candidate<number>[] {
  return locateCharge(/合计/)(page)
    .sort((upper, lower) => upper.box.y - lower.box.y)
    .slice(0, 1);
}

/** The passenger's name is the only text left of the ID number. */
const locateNameBeforeId = locateInRegion((page) => {
  const box = findLabels(page, /有效身份证/)[0]?.box;
  return box
    ? { x: 0, y: getBottom(box), width: box.x, height: NAME_ROW_HEIGHT * box.height }
    : null;
}, NAME_FORMAT);

/** Returns the stops after `label`, from top to bottom. Unused legs have a label but no stop. */
function findStops(page: TextPage, label: RegExp): Candidate<string>[] {
  const [carrierHeading] = findLabels(page, /承.人/);
  const columnRight = carrierHeading?.box.x ?? Infinity;
  // A long stop runs into the carrier in the next column.
  const parseStop = ({ characters }: TextMatch): string | null =>
    parseAirportName(
      characters
        .filter(({ box }) => getCenterX(box) < columnRight)
        .map(({ separator, text }) => separator + text)
        .join(''),
    );
  return locateAfterLabel(label, { ...AIRPORT_FORMAT, parse: parseStop })(page).filter(
    ({ value }) => value !== null,
  );
}

/** The columns further right hold the ticket's period of validity. */
function locateTravelDate(page: TextPage): Candidate<string>[] {
  const [heading] = findLabels(page, /(?<=等级)日期|日期(?=时间)/);
  if (!heading) return [];
  return findCandidates(page, DATE_FORMAT)
    .filter(({ box }) => box.y > heading.box.y && box.x < getRight(heading.box))
    .slice(0, 1);
}

/** 电子发票（航空运输电子客票行程单）. Its fare and fuel surcharge exclude tax. */
export const AIR_ITINERARY_LAYOUT: Layout = {
  name: 'electronic-air',
  type: 'air_itinerary',
  markers: [
    { test: /电子发票/, weight: 1 },
    { test: /发票号码:?\d{19,20}/, weight: 1 },
    { test: /航空运输|票行程单/, weight: 2 },
    { test: /国内国际标识/, weight: 3 },
    { test: /开具状态/, weight: 2 },
    { test: /民航发展基金/, weight: 1.5 },
    { test: /燃油附加费/, weight: 1 },
    { test: /增值税税[率额]/, weight: 2 },
    { test: /销售网点代号/, weight: 2 },
    // The paper itinerary and booking confirmations share most of the text above.
    { test: (page) => findLabels(page, /发票号码|增值税税[率额]/).length === 0, weight: -12 },
  ],
  fields: {
    ...DIGITAL_TICKET_LOCATORS,
    issueDate: [locateAfterLabel(/(?:填开|开票)日期/, DATE_FORMAT)],
    fareAmount: [locateCharge(/票价|退票费/)],
    fuelSurcharge: [locateCharge(/燃油/)],
    taxRate: [locateCharge(/税率/, PERCENTAGE_FORMAT)],
    taxAmount: [locateCharge(/税额/, TAX_FORMAT)],
    totalAmount: [locateTotal],
    sellerName: [locateName(/填开单位/)],
    passengerName: [
      locateFirst(locateBelowLabel(/旅客姓|客姓名/, NAME_FORMAT), locateNameBeforeId),
    ],
    travelDate: [locateTravelDate],
    origin: [(page) => findStops(page, /^自/).slice(0, 1)],
    destination: [(page) => findStops(page, /^至/).slice(-1)],
    isInternational: [locateFlag(/标识:?(?:国际|地区|港澳台)/)],
    isRefundFee: [locateFlag(/退票费(?=燃油|增值税)/)],
  },
  auxiliaryAmounts: {
    developmentFund: [locateCharge(/基金/)],
    otherTaxes: [locateCharge(/其他/)],
  },
  crossChecks: [
    checkSum(
      'totalAmount',
      ['fareAmount'],
      ['fuelSurcharge', 'taxAmount', 'developmentFund', 'otherTaxes'],
    ),
  ],
  requiredFields: ['invoiceNumber', 'issueDate', 'totalAmount', 'fareAmount', 'passengerName'],
  constants: { isPassengerTransport: true },
};
