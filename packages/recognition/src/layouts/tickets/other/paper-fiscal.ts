import { locateUnlabeled } from './locators';
import {
  AMOUNT_IN_WORDS_FORMAT,
  createDigitsFormat,
  DATE_FORMAT,
  locateAfterLabel,
  locateFirst,
  requireConfirmation,
  type Layout,
} from '../../../extraction/toolkit';
import { locateName } from '../../electronic/shared-locators';
import { PRICE_FORMAT } from '../formats';
import { RED_PRINT_RETRIES } from '../local-identifiers';

/** The length differs by province, so a lost digit would go unnoticed without a second print. */
const NUMBER_FORMAT = createDigitsFormat(7, 8, 9, 10, 11, 12);

/** Paper receipts of hospitals, schools and authorities (财政票据). Most have no code. */
export const PAPER_FISCAL_LAYOUT: Layout = {
  name: 'paper-fiscal-receipt',
  type: 'other',
  markers: [
    { test: /(?:收费|结算|捐赠|统一|通用|专用|收入)票据|缴款书/, weight: 4 },
    { test: /财政|非税|行政事业|医疗[门住]/, weight: 2 },
    { test: /[交缴]款(?:人|单位)|业务流水号|今收到/, weight: 1 },
    { test: /收款(?:人|单位)|执收单位/, weight: 1 },
    { test: /\(电子\)|电子票据|票据代码|发票[代号]码/, weight: -6 },
  ],
  fields: {
    invoiceNumber: [
      requireConfirmation(
        locateAfterLabel(/N[oO0]\.?|票据号码?|票号/, NUMBER_FORMAT, { maxGap: 3 }),
      ),
    ],
    issueDate: [
      locateFirst(
        locateAfterLabel(/(?:开票|填制|收费)日期/, DATE_FORMAT),
        locateUnlabeled(DATE_FORMAT),
      ),
    ],
    totalAmount: [
      locateAfterLabel(/小写|合计/, PRICE_FORMAT, { maxGap: 25 }),
      locateAfterLabel(/大写/, AMOUNT_IN_WORDS_FORMAT),
    ],
    buyerName: [locateName(/[交缴]款(?:人|单位)|今收到|姓名/)],
    sellerName: [locateName(/(?:收款|执收)单位(?:名称|\(盖?章\))?/)],
  },
  requiredFields: ['invoiceNumber', 'issueDate', 'totalAmount'],
  retryOptions: { invoiceNumber: RED_PRINT_RETRIES },
};
