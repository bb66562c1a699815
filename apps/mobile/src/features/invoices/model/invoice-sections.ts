import {
  computeTotals,
  getBeijingDate,
  groupBy,
  isRedInvoice,
  type Invoice,
  type InvoiceTotals,
} from '@shipiao/domain';

import { compareDescending } from './collections';

const MONTH_LENGTH = 'YYYY-MM'.length;

export interface MonthSection {
  /** "YYYY-MM". */
  month: string;
  invoices: Invoice[];
  totals: InvoiceTotals;
}

interface InvoiceSections {
  toReview: Invoice[];
  months: MonthSection[];
}

/** A red invoice can never be saved, so it is listed in its month although it is a draft. */
export function needsReview(invoice: Invoice): boolean {
  return invoice.status === 'draft' && !isRedInvoice(invoice);
}

function getListDate(invoice: Invoice): string {
  return invoice.issueDate ?? getBeijingDate(new Date(invoice.createdAt));
}

function compareByCreation(first: Invoice, second: Invoice): number {
  return (
    compareDescending(first.createdAt, second.createdAt) || compareDescending(first.id, second.id)
  );
}

/** Sorts newest first. Grouping by day first needs far fewer comparisons than one large sort. */
export function sortInvoices(invoices: readonly Invoice[]): Invoice[] {
  return [...groupBy(invoices, getListDate)]
    .sort(([firstDate], [secondDate]) => compareDescending(firstDate, secondDate))
    .flatMap(([, dayInvoices]) => dayInvoices.sort(compareByCreation));
}

/** Splits invoices, in the order of `sortInvoices`, into those to review and a section per month. */
export function createSections(sortedInvoices: readonly Invoice[]): InvoiceSections {
  const groups = groupBy(sortedInvoices, (invoice) =>
    needsReview(invoice) ? null : getListDate(invoice).slice(0, MONTH_LENGTH),
  );
  return {
    toReview: groups.get(null)?.sort(compareByCreation) ?? [],
    months: [...groups].flatMap(([month, invoices]) =>
      month === null ? [] : { month, invoices, totals: computeTotals(invoices) },
    ),
  };
}
