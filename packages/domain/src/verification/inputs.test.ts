import { describe, expect, it } from 'vitest';

import {
  getInitialVerifyStatus,
  getMissingVerificationInputs,
  hasVerifiedFieldChanges,
} from './inputs';
import { EMPTY_INVOICE_FIELDS } from '../invoices/fields';

const DIGITAL_NUMBER = '26119000000000001234';

describe('getMissingVerificationInputs', () => {
  it.each([
    ['vat_special', ['invoiceCode', 'invoiceNumber', 'issueDate', 'amountExclTax']],
    ['vat_ordinary', ['invoiceCode', 'invoiceNumber', 'issueDate', 'checkCodeLast6']],
    ['digital_special', ['invoiceNumber', 'issueDate', 'totalAmount']],
    ['digital_ordinary', ['invoiceNumber', 'issueDate', 'totalAmount']],
  ])('lists the inputs of an empty %s invoice', (type, expectedNames) => {
    expect(getMissingVerificationInputs({ ...EMPTY_INVOICE_FIELDS, type })).toEqual(expectedNames);
  });
});

describe('getInitialVerifyStatus', () => {
  it.each([
    ['taxi', '12345678', 'not_verifiable'],
    ['other', DIGITAL_NUMBER, 'not_verifiable'],
    ['train', 'A123456', 'not_verifiable'],
    ['air_itinerary', '9991234567890', 'not_verifiable'],
    ['train', DIGITAL_NUMBER, 'unchecked'],
    ['air_itinerary', DIGITAL_NUMBER, 'unchecked'],
  ])('%s with number %s is %s', (type, invoiceNumber, expectedStatus) => {
    expect(getInitialVerifyStatus({ type, invoiceNumber })).toBe(expectedStatus);
  });
});

describe('hasVerifiedFieldChanges', () => {
  it('detects a changed buyer', () => {
    const edited = { ...EMPTY_INVOICE_FIELDS, buyerName: '示例公司' };
    expect(hasVerifiedFieldChanges(EMPTY_INVOICE_FIELDS, edited)).toBe(true);
  });

  it('ignores a changed passenger', () => {
    const edited = { ...EMPTY_INVOICE_FIELDS, passengerName: '张三' };
    expect(hasVerifiedFieldChanges(EMPTY_INVOICE_FIELDS, edited)).toBe(false);
  });
});
