import {
  LATIN_NAME_FORMAT,
  NAME_AFTER_ID_FORMAT,
  NAME_ROW_FORMAT,
  STATION_FORMAT,
  TRAIN_PRICE_FORMAT,
} from './formats';
import { checkSerialAgainstFooter, SERIAL_FORMAT } from './serial';
import {
  findDeparture,
  findTicketRegion,
  locateDeparture,
  type TicketRegionName,
} from './ticket-grid';
import {
  applyWeight,
  checkPlausibility,
  locateAnywhere,
  locateFirst,
  locateFlag,
  locateInRegion,
  type Layout,
  type Locator,
  type ValueFormat,
} from '../../../extraction/toolkit';
import { INTERNATIONAL_STATION } from '../../electronic/railway-ticket';
import { MASKED_ID_PATTERN } from '../formats';
import { RED_PRINT_RETRIES } from '../local-identifiers';
import { NOT_ELECTRONIC_MARKER } from '../markers';

import type { RegionOptions } from '../../../page-content';

/** Fares and refund fees are multiples of half a yuan. In fen. */
const PRICE_STEP = 50;

/** The red channel hides the serial number and the pattern of red tickets. */
const BLACK_PRINT_RETRIES: readonly RegionOptions[] = [
  { channel: 'red', normalizeContrast: true },
  { channel: 'gray', normalizeContrast: true, widthScale: 1.3 },
];

function locateInTicket<Value>(name: TicketRegionName, format: ValueFormat<Value>): Locator<Value> {
  return locateInRegion((page) => findTicketRegion(page, name), format);
}

/** Without a legible date there are no regions, and the shape of a value is all that is left. */
function locateInTicketOrAnywhere<Value>(
  name: TicketRegionName,
  format: ValueFormat<Value>,
): Locator<Value> {
  return (page) =>
    (findDeparture(page) ? locateInTicket(name, format) : applyWeight(0.8, locateAnywhere(format)))(
      page,
    );
}

export const PAPER_TRAIN_LAYOUT: Layout = {
  name: 'paper-train',
  type: 'train',
  markers: [
    { test: /\d{2}:?\d{2}开/, weight: 2.5 },
    { test: /\d车\d{1,3}[A-F]?号|无座/, weight: 2.5 },
    { test: /[一二特]等[座卧]|商务座|[硬软动][座卧]|新空调/, weight: 2.5 },
    { test: /当日当次|仅供报销|报销凭证|须交回车站/, weight: 2.5 },
    { test: /12306|95306|铁路|和谐号|动车组/, weight: 1.5 },
    { test: /(?<![A-Z\d])[GDCZTK]\d{1,4}(?!\d)/, weight: 1 },
    { test: /[A-Z]\d{6}(?!\d)/, weight: 1 },
    { test: /¥\d+\.\d元/, weight: 1.5 },
    { test: MASKED_ID_PATTERN, weight: 1 },
    { test: /电子客票|发票[代号]码|购买方|订单/, weight: -8 },
    { test: /不可?作为.{0,6}报销/, weight: -8 },
    NOT_ELECTRONIC_MARKER,
  ],
  fields: {
    invoiceNumber: [locateInTicketOrAnywhere('serial', SERIAL_FORMAT)],
    issueDate: [locateDeparture],
    totalAmount: [locateInTicketOrAnywhere('price', TRAIN_PRICE_FORMAT)],
    origin: [
      locateFirst(
        locateInTicket('origin', STATION_FORMAT),
        locateInTicket('legacyOrigin', STATION_FORMAT),
      ),
    ],
    destination: [
      locateFirst(
        locateInTicket('destination', STATION_FORMAT),
        locateInTicket('legacyDestination', STATION_FORMAT),
      ),
    ],
    passengerName: [
      locateFirst(
        locateInTicket('passenger', NAME_AFTER_ID_FORMAT),
        locateInTicket('passenger', LATIN_NAME_FORMAT),
        locateInTicket('passenger', NAME_ROW_FORMAT),
      ),
    ],
    isRefundFee: [locateFlag(/退票费|改签费/)],
    isInternational: [locateFlag(INTERNATIONAL_STATION)],
  },
  crossChecks: [
    checkSerialAgainstFooter,
    checkPlausibility('totalAmount', (price) => price % PRICE_STEP === 0),
  ],
  requiredFields: ['invoiceNumber', 'issueDate', 'totalAmount', 'origin', 'destination'],
  constants: { isPassengerTransport: true },
  fallbackFields: { travelDate: 'issueDate', fareAmount: 'totalAmount' },
  retryOptions: {
    invoiceNumber: RED_PRINT_RETRIES,
    origin: BLACK_PRINT_RETRIES,
    destination: BLACK_PRINT_RETRIES,
  },
};
