import { locateName } from './shared-locators';
import {
  AMOUNT_FORMAT,
  AMOUNT_IN_WORDS_FORMAT,
  applyWeight,
  createDigitsFormat,
  DATE_FORMAT,
  hasLabel,
  locateAfterLabel,
  locateAnywhere,
  locateFirst,
  TAX_ID_FORMAT,
  type Layout,
  type Locator,
  type ValueFormat,
} from '../../extraction/toolkit';
import { createHanNameFormat } from '../tickets/formats';

/** The values are filled into a separate blank form and sit up to a row above their labels. */
const MAX_ROW_OFFSET = 1.2;
/** The total may be centered or right-aligned in its cell. */
const MAX_TOTAL_GAP = 25;

const CHECK_CODE_FORMAT: ValueFormat<string> = {
  pattern: /(?<![\dA-Za-z])[\dA-Za-z]{6}(?![\dA-Za-z])/,
  parse: ({ text }) => text,
};

/** In a photo, the issuer's seal hides its label and often the start of its name. */
const NAME_BEFORE_REVIEWER_FORMAT = createHanNameFormat(/(\p{Script=Han}{5,})\s?复核人/u);

function locateValue<Value>(
  label: RegExp,
  format: ValueFormat<Value>,
  maxGap?: number,
): Locator<Value> {
  return locateAfterLabel(label, format, { maxRowOffset: MAX_ROW_OFFSET, maxGap });
}

/** A payment form (缴款书) labels both parties 全称, and the payer is on the left. */
const locatePayerFullName: Locator<string> = (page) =>
  locateName(/全称/)(page)
    .sort((left, right) => left.box.x - right.box.x)
    .slice(0, 1);

/** 财政电子票据: the receipts of hospitals, schools, charities and authorities. They bear no VAT. */
export const FISCAL_RECEIPT_LAYOUT: Layout = {
  name: 'fiscal-receipt',
  type: 'other',
  markers: [
    { test: /(?:票据|缴款书)\(电子\)|电子票据/, weight: 3 },
    { test: /票据代码/, weight: 2 },
    { test: /票据号码/, weight: 2 },
    { test: /[交缴]款人|捐赠人/, weight: 2 },
    { test: /财政[部厅局]监制|非税收入|收费票据/, weight: 2 },
    { test: /金额合计/, weight: 1 },
    { test: /收款单位|执收单位/, weight: 1 },
    // A toll summary lists 票据代码 and 票据号码 as table headings.
    { test: (page) => !hasLabel(page, /[交缴付]款人|捐赠人|收款单位|执收单位/), weight: -8 },
  ],
  fields: {
    // A red receipt also prints 相关票据代码 and 相关票据号码, which identify the original.
    invoiceCode: [locateValue(/(?<!相关|原)(?:票据|缴款书)代码/, createDigitsFormat(8))],
    invoiceNumber: [locateValue(/(?<!相关|原)(?:票据|缴款书)号码/, createDigitsFormat(10))],
    issueDate: [locateValue(/(?:开票|填制)日期/, DATE_FORMAT)],
    checkCodeLast6: [locateValue(/校验码/, CHECK_CODE_FORMAT)],
    totalAmount: [
      locateValue(/小写/, AMOUNT_FORMAT, MAX_TOTAL_GAP),
      locateValue(/大写/, AMOUNT_IN_WORDS_FORMAT, MAX_TOTAL_GAP),
    ],
    sellerName: [
      locateFirst(
        locateName(/(?:收款|接受)单位(?:\([盖公]?章\))?|执收单位名称/, MAX_ROW_OFFSET),
        applyWeight(0.6, locateAnywhere(NAME_BEFORE_REVIEWER_FORMAT)),
      ),
    ],
    buyerName: [
      locateFirst(locateName(/(?:[交缴]款|捐赠)人(?!统)/, MAX_ROW_OFFSET), locatePayerFullName),
    ],
    buyerTaxId: [locateValue(/信用代码/, TAX_ID_FORMAT)],
  },
  requiredFields: ['invoiceCode', 'invoiceNumber', 'issueDate', 'totalAmount', 'buyerName'],
};
