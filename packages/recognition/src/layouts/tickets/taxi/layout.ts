import { locateCharges, locateFuelSurcharge, locateSurcharge } from './charge-locators';
import { TAXI_CROSS_CHECKS } from './cross-checks';
import { locateDate } from './date-locator';
import { DISTANCE_LABEL, findWaitingTimeBox, WAITING_LABEL } from './meter-grid';
import {
  findText,
  hasLabel,
  locateAfterLabel,
  type Layout,
  type TextPage,
} from '../../../extraction/toolkit';
import { DOT_MATRIX_RETRIES } from '../dot-matrix/retries';
import { COMPANY_NAME_FORMAT } from '../formats';
import {
  LOCAL_IDENTIFIER_CHECKS,
  LOCAL_IDENTIFIER_FIELDS,
  LOCAL_IDENTIFIER_RETRIES,
} from '../local-identifiers';
import { LOCAL_INVOICE_MARKERS } from '../markers';

/** The times of getting in and out end two rows. */
function hasRideTimes(page: TextPage): boolean {
  return findText(page, /(?<![\d:] ?)\d\d:\d\d$/).length >= 2;
}

/** Tells a taxi receipt from a coach ticket, which also says 车号, 工号 and 上车. */
function hasMeterText(page: TextPage): boolean {
  return (
    hasLabel(page, /租|程|[候侯]|下车|单价|^证号|km|Taxi/i) ||
    hasRideTimes(page) ||
    findWaitingTimeBox(page) !== undefined
  );
}

export const TAXI_LAYOUT: Layout = {
  name: 'taxi',
  type: 'taxi',
  markers: [
    ...LOCAL_INVOICE_MARKERS,
    { test: /出租|租汽?车|TAXI|TaxiNo/, weight: 2 },
    { test: /车号|车牌|[A-Z][-.·][A-Z\d]{5}$/, weight: 1 },
    { test: hasRideTimes, weight: 1 },
    { test: /[证工]号/, weight: 0.5 },
    { test: /上车(?!地|站)|Geton|\d[:·]\d\d-\d\d[:·]\d\d/, weight: 1.5 },
    { test: /下车|Getoff|Priceper/, weight: 1.5 },
    { test: DISTANCE_LABEL, weight: 1.5 },
    { test: WAITING_LABEL, weight: 2 },
    { test: (page) => findWaitingTimeBox(page) !== undefined, weight: 1 },
    { test: /\d(?:km|公里)|Distance|Mileage/i, weight: 1 },
    { test: /电[召调]|叫车|卡号/, weight: 1 },
    { test: (page) => !hasMeterText(page), weight: -3 },
    { test: /[入出]口|收费站/, weight: -4 },
  ],
  fields: {
    ...LOCAL_IDENTIFIER_FIELDS,
    issueDate: [locateDate],
    totalAmount: [(page) => locateCharges(page).total],
    fareAmount: [(page) => locateCharges(page).fare],
    fuelSurcharge: [locateFuelSurcharge],
    sellerName: [locateAfterLabel(/单位名称:?/, COMPANY_NAME_FORMAT)],
  },
  auxiliaryAmounts: {
    firstSurcharge: [locateSurcharge(0)],
    secondSurcharge: [locateSurcharge(1)],
    thirdSurcharge: [locateSurcharge(2)],
  },
  crossChecks: [...LOCAL_IDENTIFIER_CHECKS, ...TAXI_CROSS_CHECKS],
  requiredFields: ['invoiceCode', 'invoiceNumber', 'issueDate', 'totalAmount', 'fareAmount'],
  constants: { isPassengerTransport: true },
  fallbackFields: { travelDate: 'issueDate', fareAmount: 'totalAmount' },
  retryOptions: {
    ...LOCAL_IDENTIFIER_RETRIES,
    issueDate: DOT_MATRIX_RETRIES,
    totalAmount: DOT_MATRIX_RETRIES,
    fareAmount: DOT_MATRIX_RETRIES,
    fuelSurcharge: DOT_MATRIX_RETRIES.slice(0, 2),
    firstSurcharge: DOT_MATRIX_RETRIES.slice(0, 2),
    secondSurcharge: DOT_MATRIX_RETRIES.slice(0, 1),
    thirdSurcharge: DOT_MATRIX_RETRIES.slice(0, 1),
  },
};
