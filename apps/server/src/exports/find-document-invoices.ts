import { MAX_BULK_INVOICE_COUNT } from '@shipiao/domain';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import pLimit from 'p-limit';

import { isAnyOf } from '../database/conditions';
import { ApiError } from '../http/api-error';
import { invoices } from '../invoices/tables';

import type { Database } from '../database/connection';
import type { UserScope } from '../database/user-transaction';
import type { DocumentInvoice } from '../pdf/document-invoice';

// Mapping a query's rows blocks the event loop, so other requests run between batches.
const BATCH_SIZE = 1000;
// PostgreSQL reads the next batch while the previous one is mapped.
const CONCURRENT_BATCH_COUNT = 2;
const DOCUMENT_ORDER = [invoices.issueDate, invoices.invoiceNumber, invoices.id];

export function assertInvoiceCountWithinLimit(invoiceCount: number): void {
  if (invoiceCount > MAX_BULK_INVOICE_COUNT) {
    throw new ApiError(
      'too_many_invoices',
      `An export or reimbursement holds at most ${MAX_BULK_INVOICE_COUNT} invoices.`,
    );
  }
}

async function loadBatch(db: Database, invoiceIds: string[]): Promise<DocumentInvoice[]> {
  // No document shows these columns, and parsing them would take most of the time.
  const { fieldBoxes, ocrConfidence, location, createdAt, updatedAt, savedAt, ...columns } =
    getTableColumns(invoices);
  const rows = await db
    .select(columns)
    .from(invoices)
    .where(isAnyOf(invoices.id, invoiceIds))
    .orderBy(...DOCUMENT_ORDER);
  return rows.map((row) => ({ ...row, verifiedAt: row.verifiedAt?.toISOString() ?? null }));
}

/** Finds invoices in the order in which documents list them: oldest first. */
export async function findDocumentInvoices(
  { db, userId }: UserScope,
  condition: SQL | undefined,
): Promise<DocumentInvoice[]> {
  const matches = await db
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(eq(invoices.userId, userId), condition))
    .orderBy(...DOCUMENT_ORDER)
    .limit(MAX_BULK_INVOICE_COUNT + 1);
  assertInvoiceCountWithinLimit(matches.length);

  const runLimited = pLimit(CONCURRENT_BATCH_COUNT);
  const batches: Promise<DocumentInvoice[]>[] = [];
  for (let start = 0; start < matches.length; start += BATCH_SIZE) {
    const invoiceIds = matches.slice(start, start + BATCH_SIZE).map(({ id }) => id);
    batches.push(runLimited(loadBatch, db, invoiceIds));
  }
  return (await Promise.all(batches)).flat();
}
