import { KEY_FIELD_NAMES } from '@shipiao/domain';

import { createAmountLocators } from './amount-locators';
import { CODE_CHECKS } from './cross-checks';
import { ISSUE_DATE_LABEL, TAX_ID_LABEL } from './form-sections';
import { CODE_FORMAT, locateCheckCode, NUMBER_FORMAT, NUMBER_LABEL } from './header-locators';
import { parseInvoiceCode } from './invoice-code';
import { PARTY_NAME_FORMAT } from './party-locators';
import {
  AMOUNT_FORMAT,
  AMOUNT_IN_WORDS_FORMAT,
  DATE_FORMAT,
  findLabels,
  findValueAfter,
  locateAfterLabel,
  locateAnywhere,
  locateFirst,
  requireConfirmation,
  TAX_ID_FORMAT,
  type Layout,
  type Locator,
} from '../../extraction/toolkit';

const SELLER_LABEL = /(?:销售?.?|售)方名称:?/;
const BUYER_LABEL = /(?:购买?.?|买)方名称:?/;
const DRIFT_TOLERANCE = { maxRowOffset: 1 };

const locateRollCode: Locator<string> = (page) =>
  locateAnywhere(CODE_FORMAT)(page).filter(
    ({ value }) => parseInvoiceCode(value ?? '')?.variant === 'roll',
  );

/** Both tax IDs have the same label. The seller's is above the date and the buyer's is below it. */
function locateTaxId(party: 'buyer' | 'seller'): Locator<string> {
  return (page) => {
    const [boundary] = [...findLabels(page, BUYER_LABEL), ...findLabels(page, ISSUE_DATE_LABEL)];
    if (!boundary) return [];
    return findLabels(page, TAX_ID_LABEL)
      .filter(({ box }) => (party === 'buyer' ? box.y > boundary.box.y : box.y < boundary.box.y))
      .map(({ box }) => findValueAfter(page, box, TAX_ID_FORMAT, DRIFT_TOLERANCE));
  };
}

/** The ordinary invoice on a till roll (卷票). It prints prices with tax and no tax amount. */
export const ROLL_LAYOUT: Layout = {
  name: 'vat-roll',
  type: 'vat_ordinary',
  markers: [
    { test: /\(卷[票式]|卷[票式]\)/, weight: 4 },
    { test: (page) => locateRollCode(page).length > 0, weight: 4.5 },
    { test: /发票代码/, weight: 1 },
    { test: NUMBER_LABEL, weight: 0.5 },
    { test: /机打号码/, weight: 1.5 },
    { test: /合计金额.?[大小]写/, weight: 2 },
    { test: /收款员/, weight: 1 },
    { test: /机器编号/, weight: 0.5 },
    { test: SELLER_LABEL, weight: 0.5 },
    { test: BUYER_LABEL, weight: 0.5 },
    { test: /通用机打/, weight: -4 },
  ],
  fields: {
    invoiceCode: [
      locateFirst(locateAfterLabel(/(?<!正数)发票代码:?/, CODE_FORMAT), locateRollCode),
    ],
    invoiceNumber: [NUMBER_LABEL, /机打号码:?/].map((label) =>
      locateAfterLabel(label, NUMBER_FORMAT, DRIFT_TOLERANCE),
    ),
    issueDate: [
      locateFirst(
        locateAfterLabel(ISSUE_DATE_LABEL, DATE_FORMAT, DRIFT_TOLERANCE),
        requireConfirmation(locateAnywhere(DATE_FORMAT)),
      ),
    ],
    totalAmount: createAmountLocators(
      locateAfterLabel(/小写\)?:?/, AMOUNT_FORMAT, DRIFT_TOLERANCE),
      locateAnywhere(AMOUNT_IN_WORDS_FORMAT),
    ),
    checkCodeLast6: [locateCheckCode],
    sellerName: [locateAfterLabel(SELLER_LABEL, PARTY_NAME_FORMAT, DRIFT_TOLERANCE)],
    sellerTaxId: [locateTaxId('seller')],
    buyerName: [locateAfterLabel(BUYER_LABEL, PARTY_NAME_FORMAT, DRIFT_TOLERANCE)],
    buyerTaxId: [locateTaxId('buyer')],
  },
  crossChecks: CODE_CHECKS,
  requiredFields: [...KEY_FIELD_NAMES, 'checkCodeLast6', 'sellerName', 'sellerTaxId'],
};
