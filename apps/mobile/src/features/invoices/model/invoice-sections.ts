import {
  computeTotals,
  getBeijingDate,
  isRedInvoice,
  type Invoice,
  type InvoiceTotals,
} from '@shipiao/domain';

import { compareDescending, groupBy } from './collections';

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

function compareByDate(first: Invoice, second: Invoice): number {
  return (
    compareDescending(getListDate(first), getListDate(second)) || compareByCreation(first, second)
  );
}

/** Splits invoices into those to review and one section per month, all newest first. */
export function createSections(invoices: readonly Invoice[]): InvoiceSections {
  const invoicesByMonth = groupBy(
    invoices.filter((invoice) => !needsReview(invoice)),
    (invoice) => getListDate(invoice).slice(0, MONTH_LENGTH),
  );
  const months = Array.from(invoicesByMonth, ([month, monthInvoices]) => ({
    month,
    invoices: monthInvoices.sort(compareByDate),
    totals: computeTotals(monthInvoices),
  }));

  return {
    toReview: invoices.filter(needsReview).sort(compareByCreation),
    months: months.sort((first, second) => compareDescending(first.month, second.month)),
  };
}
