import { locateOrGuess } from './locators';
import {
  AMOUNT_FORMAT,
  AMOUNT_IN_WORDS_FORMAT,
  checkSum,
  DATE_FORMAT,
  locateAfterLabel,
  locateAnywhere,
  NAME_FORMAT,
  TAX_ID_FORMAT,
  type Layout,
  type Locator,
} from '../../../extraction/toolkit';
import { PERCENTAGE_FORMAT } from '../../electronic/shared-locators';
import { LOCAL_IDENTIFIER_FIELDS } from '../local-identifiers';
import { NOT_ELECTRONIC_MARKER } from '../markers';

/** Several labels take two or three rows, with the value level with any of them. */
const TALL_LABEL = { maxRowOffset: 1, maxGap: 4 };

/** Both parties have the same label. The buyer's is the first on the form. */
function locateTaxId(partyIndex: number): Locator<string> {
  return (page) => {
    const candidates = locateAfterLabel(/纳税人识别号/, TAX_ID_FORMAT, TALL_LABEL)(page);
    return candidates.length === 2 ? candidates.slice(partyIndex, partyIndex + 1) : [];
  };
}

/** The invoices for new (机动车) and used (二手车) vehicles. */
export const VEHICLE_SALE_LAYOUT: Layout = {
  name: 'vehicle-sale',
  type: 'other',
  markers: [
    { test: /(?:机动|二手)车销售/, weight: 6 },
    { test: /发票[代号]码/, weight: 2 },
    { test: /机打[代号]码/, weight: 2 },
    { test: /厂牌型号|车架号/, weight: 2 },
    { test: /合格证号|登记证号/, weight: 2 },
    { test: /不含税价|车价合计/, weight: 4 },
    { test: /商检单号|进口证明|转入地/, weight: 2 },
    { test: /一车一票|完税凭证|二手车市场/, weight: 4 },
    NOT_ELECTRONIC_MARKER,
  ],
  fields: {
    ...LOCAL_IDENTIFIER_FIELDS,
    issueDate: [locateOrGuess(locateAfterLabel(/开票日期/, DATE_FORMAT, TALL_LABEL), DATE_FORMAT)],
    totalAmount: [
      locateAfterLabel(/价税合计|车价合计/, AMOUNT_FORMAT, { maxRowOffset: 1, maxGap: 35 }),
      locateAnywhere(AMOUNT_IN_WORDS_FORMAT),
    ],
    amountExclTax: [locateAfterLabel(/不含税价/, AMOUNT_FORMAT)],
    taxAmount: [locateAfterLabel(/税额/, AMOUNT_FORMAT, TALL_LABEL)],
    taxRate: [locateAfterLabel(/税率/, PERCENTAGE_FORMAT, TALL_LABEL)],
    buyerName: [
      locateAfterLabel(
        /购买方名称及?|购货单位(?:\(人\))?|买方单位\/个人(?!住址)/,
        NAME_FORMAT,
        TALL_LABEL,
      ),
    ],
    buyerTaxId: [locateTaxId(0)],
    sellerName: [locateAfterLabel(/销货单位名称|卖方单位\/个人(?!住址)/, NAME_FORMAT, TALL_LABEL)],
    sellerTaxId: [locateTaxId(1)],
  },
  crossChecks: [checkSum('totalAmount', ['amountExclTax', 'taxAmount'])],
  requiredFields: ['invoiceCode', 'invoiceNumber', 'issueDate', 'totalAmount'],
};
