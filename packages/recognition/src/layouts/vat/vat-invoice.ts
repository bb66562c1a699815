import { KEY_FIELD_NAMES } from '@shipiao/domain';

import { AMOUNT_LOCATORS } from './amount-locators';
import { AMOUNT_CHECKS, CODE_CHECKS } from './cross-checks';
import {
  CHECK_CODE_RETRY_OPTIONS,
  locateCheckCode,
  locateInvoiceCode,
  locateInvoiceNumber,
  locateIssueDate,
  REPEATED_DIGIT_RETRY_OPTIONS,
} from './header-locators';
import {
  CIPHER_PATTERN,
  createCodeVariantTest,
  createTitleTest,
  hasDigitalNumber,
  hasInvoiceCode,
  hasPreprintedHeader,
  TABLE_MARKERS,
} from './markers';
import { STACKED_PARTY_LOCATORS } from './party-locators';
import { PASSENGER_FLAG_LOCATORS } from './passenger-locators';
import { locateTaxRate } from './tax-rate';

import type { Layout } from '../../extraction/toolkit';

/** The form with a code and an 8-digit number: paper, electronic, toll, and digital on paper stock. */
const VAT_FORM = {
  markers: [
    ...TABLE_MARKERS,
    { test: /开户行及|地址.?电话/, weight: 2 },
    { test: /货物或应税|应税劳务/, weight: 1 },
    { test: CIPHER_PATTERN, weight: 1 },
    { test: hasPreprintedHeader, weight: 1 },
    { test: hasInvoiceCode, weight: 1 },
    { test: hasDigitalNumber, weight: -6 },
    { test: createCodeVariantTest('roll'), weight: -4 },
  ],
  fields: {
    invoiceCode: [locateInvoiceCode],
    invoiceNumber: [locateInvoiceNumber],
    issueDate: [locateIssueDate],
    ...AMOUNT_LOCATORS,
    taxRate: [locateTaxRate],
    checkCodeLast6: [locateCheckCode],
    ...STACKED_PARTY_LOCATORS,
    ...PASSENGER_FLAG_LOCATORS,
  },
  crossChecks: [...AMOUNT_CHECKS, ...CODE_CHECKS],
  requiredFields: [...KEY_FIELD_NAMES, 'amountExclTax', 'buyerName', 'sellerName', 'sellerTaxId'],
  retryOptions: {
    issueDate: REPEATED_DIGIT_RETRY_OPTIONS,
    checkCodeLast6: CHECK_CODE_RETRY_OPTIONS,
  },
} satisfies Partial<Layout>;

export const VAT_SPECIAL_LAYOUT: Layout = {
  ...VAT_FORM,
  name: 'vat-special',
  type: 'vat_special',
  markers: [
    ...VAT_FORM.markers,
    { test: createTitleTest(/[税子]专|专用发|专.发票|[^通]用发票/), weight: 4 },
    { test: createCodeVariantTest('vat_special'), weight: 4 },
    { test: /抵扣联/, weight: 2 },
  ],
  requiredFields: [...VAT_FORM.requiredFields, 'buyerTaxId'],
};

export const VAT_ORDINARY_LAYOUT: Layout = {
  ...VAT_FORM,
  name: 'vat-ordinary',
  type: 'vat_ordinary',
  markers: [
    ...VAT_FORM.markers,
    { test: createTitleTest(/[税子]普|普通|通发票/), weight: 4 },
    { test: createCodeVariantTest('vat_ordinary'), weight: 4 },
    { test: /校验码/, weight: 1 },
  ],
  requiredFields: [...VAT_FORM.requiredFields, 'checkCodeLast6'],
};

/** Shenzhen's blockchain invoice. Its 5-character check code is not the one that verification takes. */
export const BLOCKCHAIN_LAYOUT: Layout = {
  ...VAT_FORM,
  name: 'vat-blockchain',
  type: 'vat_ordinary',
  markers: [...VAT_FORM.markers, { test: createTitleTest(/深圳电子普|区块链/), weight: 7 }],
};
