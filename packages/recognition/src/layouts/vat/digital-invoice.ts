import { AMOUNT_LOCATORS } from './amount-locators';
import { AMOUNT_CHECKS, DIGITAL_YEAR_CHECKS } from './cross-checks';
import { PREPRINTED_NUMBER_PATTERN } from './form-sections';
import {
  locateDigitalNumber,
  locateIssueDate,
  REPEATED_DIGIT_RETRY_OPTIONS,
} from './header-locators';
import {
  createTitleTest,
  hasDigitalNumber,
  hasInvoiceCode,
  ITEM_CATEGORY_PATTERN,
  TABLE_MARKERS,
} from './markers';
import { SIDE_BY_SIDE_PARTY_LOCATORS } from './party-locators';
import { PASSENGER_FLAG_LOCATORS, TRAVELER_LOCATORS } from './passenger-locators';
import { locateTaxRate } from './tax-rate';
import { hasLabel, type Layout } from '../../extraction/toolkit';

/** The fully digital form (数电发票): a 20-digit number and no code. */
const DIGITAL_FORM = {
  markers: [
    ...TABLE_MARKERS,
    { test: createTitleTest(/电子发/), weight: 1 },
    { test: /信用代码.?纳税人/, weight: 3 },
    { test: /征收率/, weight: 1 },
    { test: hasDigitalNumber, weight: 3 },
    // On a pale print, the values outlast the labels.
    { test: (page) => hasDigitalNumber(page) && hasLabel(page, ITEM_CATEGORY_PATTERN), weight: 3 },
    { test: hasInvoiceCode, weight: -6 },
    { test: PREPRINTED_NUMBER_PATTERN, weight: -3 },
    { test: /货物或应税/, weight: -3 },
  ],
  fields: {
    invoiceNumber: [locateDigitalNumber],
    issueDate: [locateIssueDate],
    ...AMOUNT_LOCATORS,
    taxRate: [locateTaxRate],
    ...SIDE_BY_SIDE_PARTY_LOCATORS,
    ...PASSENGER_FLAG_LOCATORS,
    ...TRAVELER_LOCATORS,
  },
  crossChecks: [...AMOUNT_CHECKS, ...DIGITAL_YEAR_CHECKS],
  requiredFields: [
    'invoiceNumber',
    'issueDate',
    'totalAmount',
    'amountExclTax',
    'buyerName',
    'sellerName',
    'sellerTaxId',
  ],
  retryOptions: {
    invoiceNumber: REPEATED_DIGIT_RETRY_OPTIONS,
    issueDate: REPEATED_DIGIT_RETRY_OPTIONS,
    buyerTaxId: REPEATED_DIGIT_RETRY_OPTIONS,
    sellerTaxId: REPEATED_DIGIT_RETRY_OPTIONS,
  },
} satisfies Partial<Layout>;

export const DIGITAL_ORDINARY_LAYOUT: Layout = {
  ...DIGITAL_FORM,
  name: 'digital-ordinary',
  type: 'digital_ordinary',
  markers: [
    ...DIGITAL_FORM.markers,
    { test: createTitleTest(/普|通发|电子发.{1,4}发票/), weight: 6 },
  ],
};

export const DIGITAL_SPECIAL_LAYOUT: Layout = {
  ...DIGITAL_FORM,
  name: 'digital-special',
  type: 'digital_special',
  markers: [
    ...DIGITAL_FORM.markers,
    { test: createTitleTest(/增值|值税|专用(?!章)|[专用]发票/), weight: 6 },
  ],
};
