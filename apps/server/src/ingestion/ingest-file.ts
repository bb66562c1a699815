import { createDuplicateFileError, findInvoicesOfFile } from './file-links';
import { recognizeFile } from './recognize-file';
import { storeInvoices } from './store-invoices';
import { runUserTransaction, type UserScope } from '../database/user-transaction';
import { getFileRow } from '../files/stored-files';
import { resolveFolderId } from '../folders/folders';
import { ApiError } from '../http/api-error';

import type { ServerContext } from '../context';
import type { InvoiceRow } from '../invoices/tables';
import type { EndpointRequest, invoiceEndpoints } from '@shipiao/domain';

/** A retained file without invoices belongs to a verification or a reimbursement. */
async function getInvoicesOfRetainedFile(scope: UserScope, fileKey: string): Promise<InvoiceRow[]> {
  const rows = await findInvoicesOfFile(scope, fileKey);
  if (rows.length === 0) throw new ApiError('no_invoice', `File ${fileKey} is not an upload`);
  return rows;
}

/** Creates a draft for each invoice in an upload. A repeated call returns the same invoices. */
export async function ingestFile(
  context: ServerContext,
  userId: string,
  request: EndpointRequest<typeof invoiceEndpoints.recognize>['body'],
): Promise<{ rows: InvoiceRow[]; skippedFileCount?: number }> {
  const { fileKey, source } = request;
  const scope = { db: context.db, userId };
  const { expiresAt } = await getFileRow(scope, fileKey);
  if (expiresAt === null) return { rows: await getInvoicesOfRetainedFile(scope, fileKey) };

  const { copies, skippedEntryCodes } = await recognizeFile(context, userId, request);
  const { createdRows, existingIds } = await runUserTransaction(context.db, userId, async (tx) => {
    const folderId = await resolveFolderId(tx, request.folderId ?? null);
    return storeInvoices(tx, copies, { source, folderId });
  });

  // If nothing is new, either a concurrent retry stored this upload or another one has its content.
  const rows = createdRows.length > 0 ? createdRows : await findInvoicesOfFile(scope, fileKey);
  if (rows.length === 0) throw createDuplicateFileError(existingIds[0]);
  return { rows, skippedFileCount: skippedEntryCodes.length || undefined };
}
