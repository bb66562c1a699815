import { KEY_FIELD_NAMES } from '@shipiao/domain';

import { locateName, requireTaxLabel } from './shared-locators';
import {
  locateAfterLabel,
  locateFirst,
  TAX_ID_FORMAT,
  type Layout,
  type Locator,
} from '../../extraction/toolkit';
import { AMOUNT_LOCATORS } from '../vat/amount-locators';
import { AMOUNT_CHECKS, CODE_CHECKS } from '../vat/cross-checks';
import { createTitleTest, hasInvoiceCode } from '../vat/markers';
import { STACKED_PARTY_LOCATORS } from '../vat/party-locators';
import { VAT_ORDINARY_LAYOUT } from '../vat/vat-invoice';

const BUYER = '(?:购买?方|付款方)';
const SELLER = '(?:销售?方|收款方)';

function locateLabeledName(party: string): Locator<string> {
  return locateName(new RegExp(`${party}名称`));
}

function locateLabeledTaxId(party: string): Locator<string> {
  return locateAfterLabel(new RegExp(`${party}.*?(?:识别号|税号)`), TAX_ID_FORMAT);
}

const { buyerName, buyerTaxId, sellerName, sellerTaxId } = STACKED_PARTY_LOCATORS;

/** 通用（电子）发票. Some provinces copy the VAT form, and others name the party in each label. */
export const GENERAL_INVOICE_LAYOUT: Layout = {
  name: 'electronic-general',
  type: 'other',
  markers: [
    { test: createTitleTest(/通用.{0,5}电子/), weight: 18 },
    { test: (page) => !hasInvoiceCode(page), weight: -18 },
  ],
  fields: {
    ...VAT_ORDINARY_LAYOUT.fields,
    amountExclTax: AMOUNT_LOCATORS.amountExclTax.map(requireTaxLabel),
    taxAmount: AMOUNT_LOCATORS.taxAmount.map(requireTaxLabel),
    buyerName: [locateFirst(locateLabeledName(BUYER), ...buyerName)],
    buyerTaxId: [locateFirst(locateLabeledTaxId(BUYER), ...buyerTaxId)],
    sellerName: [locateFirst(locateLabeledName(SELLER), ...sellerName)],
    sellerTaxId: [locateFirst(locateLabeledTaxId(SELLER), ...sellerTaxId)],
  },
  crossChecks: [...AMOUNT_CHECKS, ...CODE_CHECKS],
  requiredFields: [...KEY_FIELD_NAMES],
};
