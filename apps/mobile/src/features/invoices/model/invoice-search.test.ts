import { createInvoice } from '@shipiao/test/fakes/records';
import { createInvoicesArbitrary } from '@shipiao/test/support/invoice-arbitrary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { searchInvoices } from './invoice-search';

const hotel = createInvoice({
  sellerName: '云岚酒店（Suzhou）有限公司',
  invoiceNumber: '48210357',
});
const train = createInvoice({
  sellerName: null,
  origin: '北京南',
  destination: '天津',
  invoiceNumber: 'E091664',
});
const invoices = [hotel, train];

describe('searchInvoices', () => {
  it.each([
    ['part of the seller name', '酒店'],
    ['the seller name in another case', 'SUZHOU'],
    ['half-width brackets', '酒店(suzhou)'],
    ['words in any order', '有限公司 云岚'],
    ['the end of the number', '0357'],
    ['a number in groups', '4821 0357'],
    ['full-width digits', '４８２１'],
  ])('finds an invoice by %s', (_description, query) => {
    expect(searchInvoices(invoices, query)).toEqual([hotel]);
  });

  it('finds a ticket by a station', () => {
    expect(searchInvoices(invoices, '天津')).toEqual([train]);
  });

  it('requires every word to match', () => {
    expect(searchInvoices(invoices, '酒店 天津')).toEqual([]);
  });

  it('does not match across two fields', () => {
    expect(searchInvoices(invoices, '357云岚')).toEqual([]);
  });

  it('treats pattern characters as text', () => {
    expect(searchInvoices(invoices, '.*')).toEqual([]);
  });

  it('returns every invoice for a blank query', () => {
    expect(searchInvoices(invoices, ' \u3000')).toEqual(invoices);
  });

  it('finds any invoice by its own seller name', () => {
    fc.assert(
      fc.property(createInvoicesArbitrary(), fc.string(), (others, sellerName) => {
        const invoice = createInvoice({ sellerName });
        expect(searchInvoices([...others, invoice], sellerName)).toContain(invoice);
      }),
    );
  });
});
