// General machine-printed invoices (通用机打发票), which include toll and parking receipts. Each
// issuer arranges the printed area freely, so values are found by their labels alone.
import {
  AMOUNT_IN_WORDS_FORMAT,
  applyWeight,
  DATE_FORMAT,
  findCandidates,
  locateAfterLabel,
  locateAnywhere,
  locateBelowLabel,
  locateFirst,
  locateFlag,
  NAME_FORMAT,
  type Candidate,
  type Layout,
  type TextPage,
  type ValueFormat,
} from '../../../extraction/toolkit';
import { PRICE_FORMAT } from '../formats';
import {
  findCodeBox,
  LOCAL_IDENTIFIER_CHECKS,
  LOCAL_IDENTIFIER_FIELDS,
  LOCAL_IDENTIFIER_RETRIES,
} from '../local-identifiers';
import { LOCAL_INVOICE_MARKERS } from '../markers';
import { getRowOffset } from '../positions';

const UNLABELED_WEIGHTS = { onlyValue: 0.95, oneOfSeveral: 0.6 };

/** Locates the topmost value that is not above the code, where it would be on other paper. */
export function locateUnlabeled<Value>(
  page: TextPage,
  format: ValueFormat<Value>,
): Candidate<Value>[] {
  const codeBox = findCodeBox(page);
  const candidates = findCandidates(page, format).filter(
    ({ value, box }) => value !== null && (!codeBox || getRowOffset(box, codeBox) > -1),
  );
  const isOnlyValue = new Set(candidates.map(({ value }) => value)).size === 1;
  const weight = isOnlyValue ? UNLABELED_WEIGHTS.onlyValue : UNLABELED_WEIGHTS.oneOfSeveral;
  return candidates.slice(0, 1).map((candidate) => ({ ...candidate, weight }));
}

export const GENERAL_PRINTED_LAYOUT: Layout = {
  name: 'general-printed',
  type: 'other',
  markers: [
    ...LOCAL_INVOICE_MARKERS,
    { test: /用机打|通用.{0,2}发票|统一发票|手工发票/, weight: 1 },
    { test: /行业分类|机打号码|付款[方户单]|收款[方员人]/, weight: 2 },
    { test: /通行费|过路|高速|收费站|[入出]口|停车|[入进出]场/, weight: 3 },
    { test: /车[型类道]|收费员|开票人/, weight: 1 },
  ],
  fields: {
    ...LOCAL_IDENTIFIER_FIELDS,
    issueDate: [
      locateFirst(
        locateAfterLabel(/开票日期|出[口场]时间/, DATE_FORMAT),
        locateAfterLabel(/日期|时间/, DATE_FORMAT),
        (page) => locateUnlabeled(page, DATE_FORMAT),
      ),
    ],
    totalAmount: [
      locateFirst(
        locateAfterLabel(/小写|合计|总计|总金?额/, PRICE_FORMAT, { maxGap: 16 }),
        locateAfterLabel(/金额|实收|收费|通行费|停车费/, PRICE_FORMAT),
        (page) =>
          locateUnlabeled(page, {
            ...PRICE_FORMAT,
            pattern: /¥\s?(\d+(?:\.\d\d?)?)|(\d+(?:\.\d\d?)?)\s?元/,
          }),
        applyWeight(0.7, locateBelowLabel(/金额/, PRICE_FORMAT)),
      ),
      locateAnywhere(AMOUNT_IN_WORDS_FORMAT),
    ],
    buyerName: [
      locateAfterLabel(/(?:付款(?:户名|单位|方名称)|客户名称)(?:\(个人\))?:?/, NAME_FORMAT, {
        maxGap: 4,
      }),
    ],
    sellerName: [locateAfterLabel(/收款(?:单位|方)(?:名称:?|:)/, NAME_FORMAT, { maxGap: 4 })],
    isRefundFee: [locateFlag(/退票费/)],
  },
  crossChecks: LOCAL_IDENTIFIER_CHECKS,
  requiredFields: ['invoiceCode', 'invoiceNumber', 'issueDate', 'totalAmount'],
  retryOptions: LOCAL_IDENTIFIER_RETRIES,
};
