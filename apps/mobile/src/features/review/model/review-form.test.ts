import { EMPTY_INVOICE_FIELDS, MAX_AMOUNT_FEN } from '@shipiao/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createFormValues, getChangedFields, parseFormValues } from './review-form';

const VAT_FIELDS = {
  ...EMPTY_INVOICE_FIELDS,
  type: 'vat_ordinary',
  invoiceCode: '011002500104',
  invoiceNumber: '20481357',
  totalAmount: 11_300,
};

function parseEdits(edits) {
  return parseFormValues({ ...createFormValues(VAT_FIELDS), ...edits });
}

describe('parseFormValues', () => {
  it.each([
    ['totalAmount', '¥1,234.5', 123_450],
    ['invoiceNumber', '２０４８ １３５８', '20481358'],
    ['buyerTaxId', ' 91330106ma2b ', '91330106MA2B'],
    ['issueDate', '2026年3月1日', '2026-03-01'],
    ['taxRate', '13', 0.13],
    ['taxRate', '１。５％', 0.015],
    ['sellerName', '  ', null],
  ])('parses %s typed as "%s"', (name, text, expected) => {
    expect(parseEdits({ [name]: text }).fields[name]).toBe(expected);
  });

  it('reports every unparsable field and still parses the others', () => {
    const { fields, syntaxErrors } = parseEdits({ taxAmount: '1.234', taxRate: '130' });

    expect(syntaxErrors).toEqual({ taxAmount: 'invalid_amount', taxRate: 'invalid_tax_rate' });
    expect(fields.totalAmount).toBe(11_300);
  });

  it('drops the code when the type has none', () => {
    expect(parseEdits({ type: 'digital_ordinary' }).fields.invoiceCode).toBeNull();
  });

  it('returns unedited amounts and rates exactly', () => {
    const amounts = fc.integer({ min: -MAX_AMOUNT_FEN, max: MAX_AMOUNT_FEN });
    fc.assert(
      fc.property(amounts, fc.nat(10_000), (totalAmount, basisPoints) => {
        const fields = { ...VAT_FIELDS, totalAmount, taxRate: basisPoints / 10_000 };
        expect(parseFormValues(createFormValues(fields)).fields).toEqual(fields);
      }),
    );
  });

  it('never throws, whatever is typed', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (text) => {
        const edits = { totalAmount: text, taxRate: text, issueDate: text, sellerName: text };
        expect(() => parseEdits(edits)).not.toThrow();
      }),
    );
  });
});

describe('getChangedFields', () => {
  it('contains only the edited fields', () => {
    const { fields } = parseEdits({ totalAmount: '113', invoiceNumber: '20481358' });

    expect(getChangedFields(VAT_FIELDS, fields)).toEqual({ invoiceNumber: '20481358' });
  });

  it('keeps a stored value that the form does not show', () => {
    const taxiFields = { ...VAT_FIELDS, type: 'taxi', fuelSurcharge: 100 };
    const { fields } = parseFormValues(createFormValues(taxiFields));

    expect(getChangedFields(taxiFields, fields)).toEqual({});
  });
});
