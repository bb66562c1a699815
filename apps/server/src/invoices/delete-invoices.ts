import { and, eq } from 'drizzle-orm';

import { deleteUnlinkedFiles, listArchivedFiles } from './invoice-files';
import { orderRowsByIds } from './invoice-repository';
import { updateInvoiceRelations } from './relations';
import { deletedInvoices, invoices } from './tables';
import { isAnyOf } from '../database/conditions';
import { insertRows } from '../database/rows';
import { handleInvoiceDeletion } from '../reimbursements/invoice-hooks';
import { deleteCertificates } from '../verification/invoice-hooks';

import type { UserTransaction } from '../database/user-transaction';

/** Deletes all of the invoices or none. A file is deleted with the last invoice that it holds. */
export async function deleteInvoices(tx: UserTransaction, ids: string[]): Promise<void> {
  const { db, userId, revision } = tx;
  const archivedFiles = await listArchivedFiles(tx, ids);
  await deleteCertificates(tx, ids);

  const { id, reimbursementId, duplicateKey, reversedKey } = invoices;
  const deletedRows = await db
    .delete(invoices)
    .where(and(eq(invoices.userId, userId), isAnyOf(id, ids)))
    .returning({ id, reimbursementId, duplicateKey, reversedKey })
    .then((rows) => orderRowsByIds(rows, ids));
  await handleInvoiceDeletion(tx, deletedRows);

  const tombstones = deletedRows.map((row) => ({ id: row.id, userId, revision }));
  await insertRows(db, deletedInvoices, tombstones);
  await updateInvoiceRelations(tx, deletedRows);

  const fileKeys = archivedFiles.map((file) => file.fileKey);
  await deleteUnlinkedFiles(tx, fileKeys);
}
