import { and, eq, notExists } from 'drizzle-orm';

import { invoiceFiles } from './tables';
import { isAnyOf } from '../database/conditions';
import { deleteFiles } from '../files/stored-files';
import { files } from '../files/tables';

import type { UserScope, UserTransaction } from '../database/user-transaction';
import type { InvoiceLocation } from '@shipiao/recognition';

interface ArchivedFile<Format = InvoiceLocation['format']> {
  invoiceId: string;
  fileKey: string;
  format: Format;
  mediaType: string;
}

/** Lists every file that is archived with the invoices, including the ZIPs that they came in. */
export function listArchivedFiles(
  { db, userId }: UserScope,
  invoiceIds: string[],
): Promise<ArchivedFile<InvoiceLocation['format'] | 'zip'>[]> {
  const { invoiceId, fileKey, format } = invoiceFiles;
  return db
    .selectDistinct({ invoiceId, fileKey, format, mediaType: files.mediaType })
    .from(invoiceFiles)
    .innerJoin(files, eq(files.key, fileKey))
    .where(and(eq(invoiceFiles.userId, userId), isAnyOf(invoiceId, invoiceIds)));
}

/** Lists each format of each invoice. ZIPs are omitted, since their entries are listed. */
export async function listOriginalFiles(
  scope: UserScope,
  invoiceIds: string[],
): Promise<ArchivedFile[]> {
  const archivedFiles = await listArchivedFiles(scope, invoiceIds);
  return archivedFiles.filter((file): file is ArchivedFile => file.format !== 'zip');
}

/** Deletes those of `fileKeys` that no invoice is linked to any more. */
export async function deleteUnlinkedFiles(tx: UserTransaction, fileKeys: string[]): Promise<void> {
  if (fileKeys.length === 0) return;
  const links = tx.db.select().from(invoiceFiles).where(eq(invoiceFiles.fileKey, files.key));
  const unlinkedFiles = await tx.db
    .select({ key: files.key })
    .from(files)
    .where(and(isAnyOf(files.key, fileKeys), notExists(links)));
  const unlinkedKeys = unlinkedFiles.map((file) => file.key);
  await deleteFiles(tx, unlinkedKeys);
}
