import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { computeIncludedTax, computePassengerDeduction } from './passenger-deduction';
import { EMPTY_INVOICE_FIELDS, type InvoiceFields } from '../invoices/fields';
import { MAX_AMOUNT_FEN } from '../limits';

const DIGITAL_NUMBER = '26319000000000000001';

function computeDeduction(fields: Partial<InvoiceFields>) {
  return computePassengerDeduction({ ...EMPTY_INVOICE_FIELDS, ...fields });
}

describe('computeIncludedTax', () => {
  test('the result is the exact quotient rounded to the nearest fen', () => {
    const amounts = fc.integer({ min: 1, max: 2 * MAX_AMOUNT_FEN });
    fc.assert(
      fc.property(amounts, fc.constantFrom(3, 9), (amount, ratePercent) => {
        const divisor = BigInt(100 + ratePercent);
        const expected = (2n * BigInt(amount) * BigInt(ratePercent) + divisor) / (2n * divisor);
        expect(BigInt(computeIncludedTax(amount, ratePercent))).toBe(expected);
      }),
      { numRuns: 2000 },
    );
  });

  test('tax that was added to whole yuan is recovered exactly', () => {
    fc.assert(
      fc.property(fc.nat(1_000_000), fc.constantFrom(3, 9), (yuan, ratePercent) => {
        expect(computeIncludedTax(yuan * (100 + ratePercent), ratePercent)).toBe(
          yuan * ratePercent,
        );
      }),
    );
  });

  test('exactly half a fen rounds up', () => {
    expect(computeIncludedTax(13, 4)).toBe(1);
  });
});

describe('computePassengerDeduction', () => {
  test('a train fare of ¥109.00 gives ¥9.00', () => {
    expect(computeDeduction({ type: 'train', fareAmount: 10_900 })).toEqual({
      method: 'rail',
      baseAmount: 10_900,
      taxAmount: 900,
      taxRate: 0.09,
    });
  });

  test('an air itinerary counts fare and fuel, but not the rest of its total', () => {
    const amounts = { fareAmount: 100_000, fuelSurcharge: 9000, totalAmount: 114_000 };
    expect(computeDeduction({ type: 'air_itinerary', ...amounts })?.taxAmount).toBe(9000);
  });

  test('an air itinerary without a fare has no deduction', () => {
    expect(computeDeduction({ type: 'air_itinerary', totalAmount: 114_000 })).toBeNull();
  });

  test.each(['taxi', 'other'] as const)('a %s ticket uses the 3% rate on its total', (type) => {
    expect(computeDeduction({ type, totalAmount: 10_300 })?.taxAmount).toBe(300);
  });

  test('the tax stated on a railway e-invoice wins over the formula', () => {
    const amounts = { fareAmount: 10_900, totalAmount: 10_900, taxAmount: 317 };
    expect(
      computeDeduction({ type: 'train', invoiceNumber: DIGITAL_NUMBER, ...amounts }),
    ).toMatchObject({ method: 'stated', taxAmount: 317 });
  });

  test('tax that is stated with a rate wins, whatever the ticket’s number', () => {
    const amounts = { fareAmount: 50_000, taxAmount: 4500, taxRate: 0.09, totalAmount: 59_500 };
    expect(computeDeduction({ type: 'air_itinerary', ...amounts })?.taxAmount).toBe(4500);
  });

  test('a tax amount on a paper ticket does not replace the formula', () => {
    const amounts = { totalAmount: 10_900, taxAmount: 317 };
    expect(computeDeduction({ type: 'train', invoiceNumber: 'A000001', ...amounts })).toMatchObject(
      {
        method: 'rail',
        taxAmount: 900,
      },
    );
  });

  test('the base of an air e-itinerary leaves out the aviation fund', () => {
    const amounts = {
      fareAmount: 50_000,
      fuelSurcharge: 2000,
      taxAmount: 4680,
      totalAmount: 61_680,
    };
    expect(
      computeDeduction({ type: 'air_itinerary', invoiceNumber: DIGITAL_NUMBER, ...amounts }),
    ).toMatchObject({ baseAmount: 56_680, taxAmount: 4680 });
  });

  test('a tax-exempt digital invoice deducts nothing', () => {
    const deduction = computeDeduction({
      type: 'digital_ordinary',
      totalAmount: 5000,
      taxAmount: 0,
    });
    expect(deduction?.taxAmount).toBe(0);
  });

  test('a digital invoice that states no tax gets no formula', () => {
    expect(computeDeduction({ type: 'digital_ordinary', totalAmount: 5000 })).toBeNull();
  });
});
