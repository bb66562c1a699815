import { MAX_BULK_INVOICE_COUNT } from '@shipiao/domain';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';

import { ApiError } from '../http/api-error';
import { invoices } from '../invoices/tables';

import type { UserScope } from '../database/user-transaction';
import type { DocumentInvoice } from '../pdf/document-invoice';

export function assertInvoiceCountWithinLimit(invoiceCount: number): void {
  if (invoiceCount > MAX_BULK_INVOICE_COUNT) {
    throw new ApiError(
      'too_many_invoices',
      `An export or reimbursement holds at most ${MAX_BULK_INVOICE_COUNT} invoices.`,
    );
  }
}

/** Finds invoices in the order in which documents list them: oldest first. */
export async function findDocumentInvoices(
  { db, userId }: UserScope,
  condition: SQL | undefined,
): Promise<DocumentInvoice[]> {
  // No document shows these columns, and parsing them would take most of the time.
  const { fieldBoxes, ocrConfidence, location, createdAt, updatedAt, savedAt, ...columns } =
    getTableColumns(invoices);
  const rows = await db
    .select(columns)
    .from(invoices)
    .where(and(eq(invoices.userId, userId), condition))
    .orderBy(invoices.issueDate, invoices.invoiceNumber, invoices.id)
    .limit(MAX_BULK_INVOICE_COUNT + 1);
  assertInvoiceCountWithinLimit(rows.length);
  return rows.map((row) => ({ ...row, verifiedAt: row.verifiedAt?.toISOString() ?? null }));
}
