import { isDateInRange, type DateRange } from './date-range';

import type { Invoice, InvoiceType, VerifyStatus } from '@shipiao/domain';

/** An invoice must match every group. An empty or null group matches all invoices. */
export interface InvoiceFilter {
  /** Null is Unfiled. */
  folderIds: readonly (string | null)[];
  types: readonly InvoiceType[];
  statuses: readonly VerifyStatus[];
  isReimbursed: boolean | null;
  dateRange: DateRange | null;
}

export type FilterGroup = keyof InvoiceFilter;

export const FILTER_GROUPS: readonly FilterGroup[] = [
  'folderIds',
  'types',
  'statuses',
  'isReimbursed',
  'dateRange',
];

export const EMPTY_FILTER: InvoiceFilter = {
  folderIds: [],
  types: [],
  statuses: [],
  isReimbursed: null,
  dateRange: null,
};

function matchesAny<Value>(allowedValues: readonly Value[], value: Value): boolean {
  return allowedValues.length === 0 || allowedValues.includes(value);
}

export function filterInvoices(invoices: readonly Invoice[], filter: InvoiceFilter): Invoice[] {
  const { folderIds, types, statuses, isReimbursed, dateRange } = filter;
  return invoices.filter(
    (invoice) =>
      matchesAny(folderIds, invoice.folderId) &&
      matchesAny(types, invoice.type) &&
      matchesAny(statuses, invoice.verifyStatus) &&
      (isReimbursed === null || isReimbursed === (invoice.reimbursementId !== null)) &&
      (dateRange === null || isDateInRange(invoice.issueDate, dateRange)),
  );
}
