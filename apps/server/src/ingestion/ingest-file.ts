import { createDuplicateFileError, findInvoicesOfFile } from './file-links';
import { recognizeFile } from './recognize-file';
import { storeInvoices } from './store-invoices';
import { runUserTransaction } from '../database/user-transaction';
import { getFileRow } from '../files/stored-files';
import { resolveFolderId } from '../folders/folders';

import type { ServerContext } from '../context';
import type { InvoiceRow } from '../invoices/tables';
import type { EndpointRequest, invoiceEndpoints } from '@shipiao/domain';

/** Creates a draft for each invoice in an upload. A repeated call returns the same invoices. */
export async function ingestFile(
  context: ServerContext,
  userId: string,
  request: EndpointRequest<typeof invoiceEndpoints.recognize>['body'],
): Promise<InvoiceRow[]> {
  const { fileKey, source } = request;
  const scope = { db: context.db, userId };
  const { expiresAt } = await getFileRow(scope, fileKey);
  const earlierRows = expiresAt === null ? await findInvoicesOfFile(scope, fileKey) : [];
  if (earlierRows.length > 0) return earlierRows;

  const copies = await recognizeFile(context, userId, request);
  const { createdRows, existingIds } = await runUserTransaction(context.db, userId, async (tx) => {
    const folderId = await resolveFolderId(tx, request.folderId ?? null);
    return storeInvoices(tx, copies, { source, folderId });
  });
  if (createdRows.length > 0) return createdRows;

  // Nothing is new: a concurrent retry stored this upload first, or another upload has its content.
  const concurrentRows = await findInvoicesOfFile(scope, fileKey);
  if (concurrentRows.length === 0) throw createDuplicateFileError(existingIds[0]);
  return concurrentRows;
}
