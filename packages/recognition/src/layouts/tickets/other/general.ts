// General machine-printed invoices (通用机打发票), which include toll and parking receipts. Each
// issuer arranges the printed area freely, so values are found by their labels alone.
import { locateOrGuess, locatePrintedDate, locateUnlabeled } from './locators';
import {
  AMOUNT_IN_WORDS_FORMAT,
  applyWeight,
  locateAfterLabel,
  locateAnywhere,
  locateBelowLabel,
  locateFirst,
  locateFlag,
  requireConfirmation,
  type Layout,
} from '../../../extraction/toolkit';
import { locateName } from '../../electronic/shared-locators';
import { discountUnfiltered, MIXED_PRINT_RETRIES } from '../dot-matrix/retries';
import { BARE_INTEGER_FORMAT, MARKED_PRICE_FORMAT, PRICE_FORMAT } from '../formats';
import {
  LOCAL_IDENTIFIER_CHECKS,
  LOCAL_IDENTIFIER_FIELDS,
  LOCAL_IDENTIFIER_RETRIES,
} from '../local-identifiers';
import { LOCAL_INVOICE_MARKERS } from '../markers';

const TOTAL_LABEL = /小写|合计|总计|总金?额/;
const WIDE_ROW = { maxGap: 16 };
const SAME_CELL = { maxGap: 4 };
const CHARGE_LABEL = /(?:金额|[实应][收付]|票价|收费|通行费|停车费)(?![站员发专通定])(?:\(元\))?:?/;

const locateTotalInFigures = locateFirst(
  locateAfterLabel(TOTAL_LABEL, MARKED_PRICE_FORMAT, WIDE_ROW),
  // A table on paper behind the invoice may have a total (often 总计), but rarely a currency sign.
  requireConfirmation(locateAfterLabel(/小写|合计|总金?额/, PRICE_FORMAT, WIDE_ROW)),
  locateAfterLabel(CHARGE_LABEL, PRICE_FORMAT, SAME_CELL),
  applyWeight(0.95, locateAfterLabel(CHARGE_LABEL, BARE_INTEGER_FORMAT, SAME_CELL)),
  locateUnlabeled(MARKED_PRICE_FORMAT),
  requireConfirmation(locateAfterLabel(CHARGE_LABEL, PRICE_FORMAT)),
  applyWeight(0.7, locateBelowLabel(CHARGE_LABEL, PRICE_FORMAT)),
  applyWeight(0.7, locateBelowLabel(CHARGE_LABEL, BARE_INTEGER_FORMAT)),
);

export const GENERAL_PRINTED_LAYOUT: Layout = {
  name: 'general-printed',
  type: 'other',
  markers: [
    ...LOCAL_INVOICE_MARKERS,
    { test: /[大小]写|数量|项目|品名/, weight: 1.5 },
    { test: /行业分类|机打号码|付款[方户单]|收款[方员人]/, weight: 2 },
    { test: /通行费|过路|高速|收费站|[入出]口|停车|[入进出]场/, weight: 3 },
    { test: /车[型类道]|收费员|开票人/, weight: 1 },
  ],
  fields: {
    ...LOCAL_IDENTIFIER_FIELDS,
    issueDate: [locatePrintedDate(/开票日期|出口时间|[出离]场(?:时间)?/, /日期/, /时间:/)],
    totalAmount: [
      (page) => locateOrGuess(locateTotalInFigures, PRICE_FORMAT)(page).map(discountUnfiltered),
      locateAnywhere(AMOUNT_IN_WORDS_FORMAT),
    ],
    buyerName: [
      locateName(/(?:付款(?:户名|单位(?:名称)?|方名称)|(?:客户|购买?方)名称)(?:\(个人\))?/),
    ],
    sellerName: [locateName(/(?:收款单位|收款方|销售?方)(?:名称|(?=:))/)],
    isRefundFee: [locateFlag(/退票费/)],
  },
  crossChecks: LOCAL_IDENTIFIER_CHECKS,
  requiredFields: ['invoiceCode', 'invoiceNumber', 'issueDate', 'totalAmount'],
  retryOptions: {
    ...LOCAL_IDENTIFIER_RETRIES,
    issueDate: MIXED_PRINT_RETRIES,
    totalAmount: MIXED_PRINT_RETRIES,
  },
};
