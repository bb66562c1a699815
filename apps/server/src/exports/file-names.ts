import { formatYuan, getBeijingDate, normalizeText } from '@shipiao/domain';

import { getSellerOrRoute } from '../pdf/document-invoice';
import { INVOICE_TYPE_LABELS } from '../pdf/labels';

import type { ExportContent, ExportCriteria, InvoiceFields } from '@shipiao/domain';

// Keeps a name with two free-text parts below the 255 bytes that file systems allow.
const MAX_PART_LENGTH = 24;
const RESERVED_CHARACTERS = /[\\/:*?"<>|]/g;

export const EXPORT_TITLES: Record<ExportContent, string> = {
  originals: '发票原件',
  certificates: '查验凭证',
  passenger_deduction: '国内旅客运输抵扣表',
  vat_deduction: '增值税发票批量抵扣表',
};

export const EXCLUSION_LIST_TITLE = '未纳入清单';

/** Joins the non-empty `parts` into a name that is valid on Windows, macOS, Android and iOS. */
export function createBaseName(parts: (string | null)[]): string {
  return parts
    .map((part) => normalizeText(part ?? '').replace(RESERVED_CHARACTERS, '-'))
    .map((part) => Array.from(part).slice(0, MAX_PART_LENGTH).join(''))
    .filter((part) => part !== '')
    .join('_');
}

export function createInvoiceBaseName(invoice: InvoiceFields): string {
  return createBaseName([
    invoice.issueDate ?? '无日期',
    getSellerOrRoute(invoice) || INVOICE_TYPE_LABELS[invoice.type],
    invoice.totalAmount === null ? null : `${formatYuan(invoice.totalAmount)}元`,
    invoice.invoiceNumber,
  ]);
}

function formatPeriod({ from, to }: ExportCriteria): string {
  if (from) return to ? `${from}至${to}` : `${from}起`;
  return to ? `截至${to}` : getBeijingDate();
}

export function createExportBaseName(criteria: ExportCriteria): string {
  return createBaseName([EXPORT_TITLES[criteria.content], formatPeriod(criteria)]);
}
