import { and, eq, inArray } from 'drizzle-orm';

import { isAnyOf } from '../database/conditions';
import { ApiError } from '../http/api-error';
import { findInvoiceRows } from '../invoices/invoice-repository';
import { invoiceFiles, invoices, type InvoiceFileRow, type InvoiceRow } from '../invoices/tables';

import type { UserScope } from '../database/user-transaction';

/** An occurrence of an invoice in a stored file. */
export type FileLink = Omit<InvoiceFileRow, 'userId' | 'invoiceId'>;

/** Equal for the same invoice in two uploads of the same bytes. */
export function getLinkId({ sha256, invoiceIndex }: FileLink): string {
  return `${sha256}/${invoiceIndex}`;
}

export function findLinksByHash(
  { db, userId }: UserScope,
  hashes: string[],
): Promise<InvoiceFileRow[]> {
  return db
    .select()
    .from(invoiceFiles)
    .where(and(eq(invoiceFiles.userId, userId), isAnyOf(invoiceFiles.sha256, hashes)))
    .orderBy(invoiceFiles.invoiceIndex);
}

/** Returns the invoices that were created from `fileKey`, in their order in the file. */
export async function findInvoicesOfFile(scope: UserScope, fileKey: string): Promise<InvoiceRow[]> {
  const linkedIds = scope.db
    .select({ id: invoiceFiles.invoiceId })
    .from(invoiceFiles)
    .where(eq(invoiceFiles.fileKey, fileKey));
  const rows = await findInvoiceRows(scope, inArray(invoices.id, linkedIds));
  return rows.sort((left, right) => left.createdAt.getTime() - right.createdAt.getTime());
}

export function createDuplicateFileError(invoiceId: string | undefined): ApiError {
  return new ApiError('duplicate_file', `The file was already imported as invoice ${invoiceId}`, {
    invoiceId,
  });
}
