import { locateByLabel, locateOrGuess, locatePrintedDate } from './locators';
import {
  locateAfterLabel,
  locateAnywhere,
  locateBelowLabel,
  locateFirst,
  locateFlag,
  requireConfirmation,
  type Layout,
  type ValueFormat,
} from '../../../extraction/toolkit';
import { discountUnfiltered, MIXED_PRINT_RETRIES } from '../dot-matrix/retries';
import {
  BARE_INTEGER_FORMAT,
  createHanNameFormat,
  MASKED_ID_PATTERN,
  PRICE_FORMAT,
} from '../formats';
import {
  LOCAL_IDENTIFIER_CHECKS,
  LOCAL_IDENTIFIER_FIELDS,
  LOCAL_IDENTIFIER_RETRIES,
} from '../local-identifiers';
import { LOCAL_INVOICE_MARKERS } from '../markers';

const NAME = String.raw`\p{Script=Han}{2,8}`;
/** Rejects the headings of neighboring cells. */
const NAME_START = String.raw`(?<!\p{Script=Han})(?!\p{Script=Han}*[票号期价次]|[起终]点|[到始][达发]|.车)`;
const ROUTE_DASH = String.raw`\s?[-—一→至~]+\s?`;

const NAME_FORMAT = createHanNameFormat(new RegExp(`${NAME_START}(${NAME})`, 'u'));
const ROUTE_HEADING = /地.?目的.|起[讫止]站点?/;

/** "甲地—乙地". The dash is often lost, which leaves two names of two characters recognizable. */
function createRouteFormat(nameIndex: number): ValueFormat<string> {
  const twoCharacters = String.raw`(\p{Script=Han}{2})`;
  return {
    ...NAME_FORMAT,
    pattern: new RegExp(
      String.raw`${NAME_START}(?:(${NAME}?)${ROUTE_DASH}(${NAME})|${twoCharacters}${twoCharacters}(?!\p{Script=Han}))`,
      'u',
    ),
    parse: ({ groups }) => groups.filter((group) => group !== undefined)[nameIndex] ?? null,
  };
}

const PRICE_LABEL = /票[价款](?!含)(?:\(元\))?|价\(元\)|金额|[全半]票:/;

const locatePrice = locateOrGuess(
  locateFirst(
    locateByLabel(PRICE_LABEL, PRICE_FORMAT),
    requireConfirmation(locateAfterLabel(/价\(元\):|票价:/, BARE_INTEGER_FORMAT, { maxGap: 2 })),
  ),
  PRICE_FORMAT,
);

export const COACH_AND_FERRY_LAYOUT: Layout = {
  name: 'coach-and-ferry',
  type: 'other',
  markers: [
    ...LOCAL_INVOICE_MARKERS,
    { test: /汽车客[票运]|[公道水]路客[票运]|客运(?:[专通]用|发票|站)|船票|轮渡|客轮/, weight: 3 },
    { test: /座位?号|舱位/, weight: 1.5 },
    { test: /[班车航)]次/, weight: 1 },
    { test: /票口|检票|上车地点|码头/, weight: 1.5 },
    { test: /[乘发开][车船航](?:日期|时间)/, weight: 1.5 },
    { test: /[起终]点|到达?[站港]|始发|的地|起[讫止]站|承运人/, weight: 1 },
    { test: /票价|票种|价\(元/, weight: 1 },
    { test: /航班|登机|铁路|12306|订单/, weight: -6 },
  ],
  fields: {
    ...LOCAL_IDENTIFIER_FIELDS,
    issueDate: [locatePrintedDate(/[车船航](?:日期|时间)/, /日期/)],
    totalAmount: [(page) => locatePrice(page).map(discountUnfiltered)],
    origin: [
      locateFirst(
        locateBelowLabel(ROUTE_HEADING, createRouteFormat(0)),
        locateByLabel(/(?:起点|始发|起始)[站港地]?:?/, NAME_FORMAT),
      ),
    ],
    destination: [
      locateFirst(
        locateBelowLabel(ROUTE_HEADING, createRouteFormat(1)),
        locateByLabel(/(?:终点|到达|目的)[站港地]?:?|到站:?/, NAME_FORMAT),
      ),
    ],
    passengerName: [
      locateFirst(
        locateByLabel(/姓名:?|乘[车船]人:?/, NAME_FORMAT),
        locateAnywhere(
          createHanNameFormat(new RegExp(`${MASKED_ID_PATTERN.source}\\s?(${NAME})`, 'u')),
        ),
      ),
    ],
    isRefundFee: [locateFlag(/退票费/)],
  },
  crossChecks: LOCAL_IDENTIFIER_CHECKS,
  requiredFields: ['invoiceCode', 'invoiceNumber', 'issueDate', 'totalAmount'],
  constants: { isPassengerTransport: true },
  fallbackFields: { travelDate: 'issueDate', fareAmount: 'totalAmount' },
  retryOptions: {
    ...LOCAL_IDENTIFIER_RETRIES,
    issueDate: MIXED_PRINT_RETRIES,
    totalAmount: MIXED_PRINT_RETRIES,
  },
};
