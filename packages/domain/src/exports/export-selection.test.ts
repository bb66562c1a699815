import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  EXPORT_CONTENTS,
  selectExportInvoices,
  type ExportCandidate,
  type ExportContent,
} from './export-selection';
import { EMPTY_INVOICE_FIELDS, INVOICE_TYPES } from '../invoices/fields';
import { VERIFY_STATUSES } from '../verification/status';

/** By default the invoice is included in every export. */
function createCandidate(overrides: Partial<ExportCandidate>): ExportCandidate {
  return {
    ...EMPTY_INVOICE_FIELDS,
    type: 'digital_special',
    issueDate: '2026-03-12',
    totalAmount: 10_300,
    taxAmount: 300,
    isPassengerTransport: true,
    passengerName: '林晓',
    status: 'saved',
    duplicateOfId: null,
    verifyStatus: 'genuine',
    verifiedAt: '2026-03-13T00:00:00.000Z',
    ...overrides,
  };
}

function getReason(content: ExportContent, overrides: Partial<ExportCandidate>) {
  return selectExportInvoices([createCandidate(overrides)], { content }).excluded[0]?.reason;
}

const candidateLists = fc.array(
  fc
    .record({
      type: fc.constantFrom(...INVOICE_TYPES),
      status: fc.constantFrom('draft', 'saved'),
      duplicateOfId: fc.option(fc.uuid(), { freq: 2 }),
      verifyStatus: fc.constantFrom(...VERIFY_STATUSES),
    })
    .map(createCandidate),
);

test('without a date range, every invoice is either included or excluded', () => {
  fc.assert(
    fc.property(candidateLists, fc.constantFrom(...EXPORT_CONTENTS), (invoices, content) => {
      const { included, excluded } = selectExportInvoices(invoices, { content });
      expect(included.length + excluded.length).toBe(invoices.length);
    }),
  );
});

test('drafts, duplicates, and voided or reversed invoices are never deducted', () => {
  const contents = fc.constantFrom('passenger_deduction', 'vat_deduction');
  fc.assert(
    fc.property(candidateLists, contents, (invoices, content) => {
      for (const invoice of selectExportInvoices(invoices, { content }).included) {
        expect(invoice).toMatchObject({ status: 'saved', duplicateOfId: null });
        expect(['voided', 'red_reversed']).not.toContain(invoice.verifyStatus);
      }
    }),
  );
});

test('the originals of all invoices are exported', () => {
  fc.assert(
    fc.property(candidateLists, (invoices) => {
      expect(selectExportInvoices(invoices, { content: 'originals' }).included).toEqual(invoices);
    }),
  );
});

test.each([
  ['certificates', { verifiedAt: null }, 'no_certificate'],
  ['passenger_deduction', { isPassengerTransport: false }, 'not_passenger_transport'],
  ['passenger_deduction', { passengerName: null }, 'passenger_not_named'],
  ['passenger_deduction', { isInternational: true }, 'international'],
  ['passenger_deduction', { isRefundFee: true }, 'refund_fee'],
  ['passenger_deduction', { taxAmount: null }, 'amount_missing'],
  ['vat_deduction', { type: 'digital_ordinary' }, 'not_special'],
  ['vat_deduction', { verifyStatus: 'mismatch' }, 'not_genuine'],
  ['vat_deduction', { verifyStatus: 'voided' }, 'voided'],
] as const)('%s excludes an invoice with %j as %s', (content, overrides, expectedReason) => {
  expect(getReason(content, overrides)).toBe(expectedReason);
});

describe('with a date range', () => {
  const criteria = { content: 'originals', from: '2026-03-01', to: '2026-03-31' } as const;

  test('both bounds are inclusive', () => {
    const dates = ['2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01'];
    const invoices = dates.map((issueDate) => createCandidate({ issueDate }));
    expect(selectExportInvoices(invoices, criteria)).toEqual({
      included: invoices.slice(1, 3),
      excluded: [],
    });
  });

  test('an undated invoice is reported as excluded', () => {
    const invoice = createCandidate({ issueDate: null });
    expect(selectExportInvoices([invoice], criteria).excluded).toEqual([
      { invoice, reason: 'no_date' },
    ]);
  });
});
