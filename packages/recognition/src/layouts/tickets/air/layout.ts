import { CHARGE_FORMAT, locateFuelSurcharge, locateOtherTax } from './charges';
import { AIR_CROSS_CHECKS } from './cross-checks';
import { locateInForm } from './form-grid';
import {
  createDigitsFormat,
  DATE_FORMAT,
  getDigitConfidence,
  locateAfterLabel,
  locateAnywhere,
  locateBelowLabel,
  locateFirst,
  locateFlag,
  requireConfirmation,
  type Layout,
  type ValueFormat,
} from '../../../extraction/toolkit';
import { COMPANY_NAME_FORMAT, createHanNameFormat } from '../formats';
import { createFuzzyPattern } from '../fuzzy-pattern';
import { NOT_ELECTRONIC_MARKER } from '../markers';

import type { RegionOptions } from '../../../page-content';

const TICKET_NUMBER_LENGTH = 13;
/** Airlines outside the national booking system print 10 digits, but so does a clipped number. */
const SHORT_NUMBER_CONFIDENCE_FACTOR = 0.5;

const TICKET_NUMBER_FORMAT: ValueFormat<string> = {
  pattern: /\d{3}[- ]?\d{6,11}/,
  parse: ({ text }) => /^(?:\d{10}|\d{13})$/.exec(text.replace(/\D/, ''))?.[0] ?? null,
  getConfidence: (match) =>
    getDigitConfidence(match) *
    (match.text.length < TICKET_NUMBER_LENGTH ? SHORT_NUMBER_CONFIDENCE_FACTOR : 1),
};

/** The two-character carrier and the flight number may follow an airport without a gap. */
const AIRPORT_FORMAT = createHanNameFormat(
  /(?![自至]|.航)(\p{Script=Han}[\p{Script=Han}-]+?)(?=\p{Script=Han}{2}\s?[A-Z\d]{2}\w{3}(?<!VOID.?)|.航|[^\p{Script=Han}-]|$)/u,
);

const HAN_NAME_FORMAT = createHanNameFormat(
  /(?<!\p{Script=Han})(?!.{0,3}(?:旅客|姓名|身份|运人))([\p{Script=Han}·]{1,12})/u,
);
const LATIN_NAME_FORMAT: ValueFormat<string> = {
  pattern: /[A-Z]{2,}\/[A-Z]{2,}(?: [A-Z]+)*/,
  parse: ({ text }) => text,
};

const locateAirports = locateInForm('airports', AIRPORT_FORMAT);

/** The blue channel hides the form's blue-green security pattern. */
const RETRIES: readonly RegionOptions[] = [
  { channel: 'blue', normalizeContrast: true, widthScale: 1.2 },
  { channel: 'blue', strokeFilter: 'dotMatrix' },
  { channel: 'gray', normalizeContrast: true, strokeFilter: 'blur' },
  { widthScale: 1.5 },
];

export const PAPER_AIR_LAYOUT: Layout = {
  name: 'paper-air-itinerary',
  type: 'air_itinerary',
  markers: [
    { test: createFuzzyPattern('航空运输', '客票行程单', 'RECEIPTOF', 'AIRTRANS'), weight: 4 },
    { test: createFuzzyPattern('印刷序号', 'SERIALNUM'), weight: 3 },
    { test: createFuzzyPattern('客票号码', 'TICKETNO'), weight: 2 },
    { test: createFuzzyPattern('填开单位', '填开日期', 'ISSUEDBY', 'DATEOFISS'), weight: 2 },
    { test: createFuzzyPattern('销售单位代号', 'AGENTCODE'), weight: 2 },
    { test: /民航发展|机场建设|FAREBASIS/, weight: 1 },
    { test: /验真|RAVELSKY|付款凭证/, weight: 2 },
    { test: /购买方|增值税税[率额]|开具状态/, weight: -6 },
    NOT_ELECTRONIC_MARKER,
  ],
  fields: {
    invoiceNumber: [
      locateInForm(
        'ticketNumber',
        TICKET_NUMBER_FORMAT,
        requireConfirmation(locateAnywhere(createDigitsFormat(TICKET_NUMBER_LENGTH))),
      ),
    ],
    issueDate: [
      locateInForm(
        'issueDate',
        DATE_FORMAT,
        locateAfterLabel(/填开日期/, DATE_FORMAT, { maxRowOffset: 1.5 }),
      ),
    ],
    totalAmount: [
      locateInForm(
        'total',
        CHARGE_FORMAT,
        locateBelowLabel(/合计/, CHARGE_FORMAT, { maxColumnOffset: 6 }),
      ),
    ],
    fareAmount: [locateInForm('fare', CHARGE_FORMAT)],
    fuelSurcharge: [locateFuelSurcharge],
    sellerName: [locateInForm('seller', COMPANY_NAME_FORMAT)],
    passengerName: [
      locateFirst(
        locateInForm('passenger', HAN_NAME_FORMAT),
        locateInForm('passenger', LATIN_NAME_FORMAT),
      ),
    ],
    travelDate: [(page) => locateInForm('flightDate', DATE_FORMAT)(page).slice(0, 1)],
    origin: [(page) => locateAirports(page).slice(0, 1)],
    destination: [(page) => locateAirports(page).slice(1).slice(-1)],
    isInternational: [locateFlag(/国际\(|(?<!\p{Script=Han})国际(?!\p{Script=Han})/u)],
    isRefundFee: [locateFlag(/退票费(?![\d%])/)],
  },
  auxiliaryAmounts: {
    firstTax: [locateOtherTax(0)],
    secondTax: [locateOtherTax(1)],
    thirdTax: [locateOtherTax(2)],
  },
  crossChecks: AIR_CROSS_CHECKS,
  requiredFields: ['invoiceNumber', 'issueDate', 'totalAmount', 'fareAmount', 'passengerName'],
  constants: { isPassengerTransport: true },
  retryOptions: {
    invoiceNumber: RETRIES,
    issueDate: RETRIES,
    totalAmount: RETRIES,
    fareAmount: RETRIES,
  },
};
