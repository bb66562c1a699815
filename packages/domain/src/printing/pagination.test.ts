import fc from 'fast-check';
import { expect, test } from 'vitest';

import { paginatePrintJob } from './pagination';
import { INVOICE_TYPES } from '../invoices/fields';
import { ORIGINAL_FORMATS } from '../invoices/invoice';

const TICKET = { type: 'taxi', originalFormat: 'none', pageCount: 1 } as const;
const FULL_INVOICE = { type: 'vat_special', originalFormat: 'none', pageCount: 1 } as const;

const invoiceLists = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    type: fc.constantFrom(...INVOICE_TYPES),
    originalFormat: fc.constantFrom(...ORIGINAL_FORMATS),
    pageCount: fc.integer({ min: 1, max: 3 }),
  }),
  { selector: ({ id }) => id },
);

test('every page of every invoice is printed exactly once', () => {
  fc.assert(
    fc.property(invoiceLists, (invoices) => {
      const printedPages = paginatePrintJob(invoices)
        .flatMap(({ slots }) => slots)
        .map(({ invoice, pageIndex }) => `${invoice.id}/${pageIndex}`);
      const expectedPages = invoices.flatMap(({ id, pageCount }) =>
        Array.from({ length: pageCount }, (_, pageIndex) => `${id}/${pageIndex}`),
      );
      expect(printedPages.sort()).toEqual(expectedPages.sort());
    }),
  );
});

test('in any order, a full invoice takes one sheet and two tickets share one', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(TICKET, FULL_INVOICE)), (invoices) => {
      const ticketCount = invoices.filter((invoice) => invoice === TICKET).length;
      const expectedSheetCount = invoices.length - ticketCount + Math.ceil(ticketCount / 2);
      expect(paginatePrintJob(invoices)).toHaveLength(expectedSheetCount);
    }),
  );
});

test('a single ticket still gets half of a sheet', () => {
  expect(paginatePrintJob([TICKET])).toEqual([
    { slotCount: 2, slots: [{ invoice: TICKET, pageIndex: 0 }] },
  ]);
});

test.each([
  ['none', 2],
  ['pdf', 1],
] as const)(
  'an invoice of type other and format %s is printed %i-up',
  (originalFormat, slotCount) => {
    const sheets = paginatePrintJob([{ type: 'other', originalFormat, pageCount: 1 }]);
    expect(sheets).toMatchObject([{ slotCount }]);
  },
);
