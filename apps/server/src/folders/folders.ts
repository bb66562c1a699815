import { getFolderNameKey } from '@shipiao/domain';
import { and, eq, isNull, type SQL } from 'drizzle-orm';

import { folders, type FolderRow } from './tables';
import { isAnyOf } from '../database/conditions';
import { getSingleRow } from '../database/rows';
import { ApiError, createNotFoundError } from '../http/api-error';
import { updateInvoicesWhere } from '../invoices/invoice-repository';
import { invoices } from '../invoices/tables';

import type { UserScope, UserTransaction } from '../database/user-transaction';

/** Lists the user's folders that are not deleted, oldest first. */
export function findFolders({ db, userId }: UserScope, condition?: SQL): Promise<FolderRow[]> {
  return db
    .select()
    .from(folders)
    .where(and(eq(folders.userId, userId), isNull(folders.deletedAt), condition))
    .orderBy(folders.createdAt, folders.id);
}

/** Throws `not_found` unless `folderId` is null (Unfiled) or one of the user's folders. */
export async function assertFolderExists(scope: UserScope, folderId: string | null): Promise<void> {
  if (folderId === null) return;
  const [folder] = await findFolders(scope, eq(folders.id, folderId));
  if (!folder) throw createNotFoundError('Folder', folderId);
}

/**
 * Returns `folderId`, or null (Unfiled) if the folder has been deleted, as can happen while an
 * upload waits for the network. Throws `not_found` for another user's folder.
 */
export async function resolveFolderId(
  { db, userId }: UserScope,
  folderId: string | null,
): Promise<string | null> {
  if (folderId === null) return null;
  const [folder] = await db.select().from(folders).where(eq(folders.id, folderId));
  if (folder && folder.userId !== userId) throw createNotFoundError('Folder', folderId);
  return folder?.deletedAt === null ? folder.id : null;
}

async function assertNameAvailable(
  tx: UserTransaction,
  nameKey: string,
  ownFolderId?: string,
): Promise<void> {
  const [folder] = await findFolders(tx, eq(folders.nameKey, nameKey));
  if (!folder || folder.id === ownFolderId) return;
  throw new ApiError('folder_name_taken', `Folder ${folder.id} already has this name`, {
    fields: { name: 'folder_name_taken' },
  });
}

function writeFolder(
  { db, userId }: UserTransaction,
  id: string,
  values: Partial<FolderRow>,
): Promise<FolderRow> {
  // Setting `id` keeps the statement valid when `values` is empty.
  return db
    .update(folders)
    .set({ ...values, id })
    .where(and(eq(folders.userId, userId), eq(folders.id, id)))
    .returning()
    .then(getSingleRow);
}

export async function createFolder(tx: UserTransaction, name: string): Promise<FolderRow> {
  const nameKey = getFolderNameKey(name);
  await assertNameAvailable(tx, nameKey);
  return tx.db
    .insert(folders)
    .values({ userId: tx.userId, name, nameKey })
    .returning()
    .then(getSingleRow);
}

export async function updateFolder(
  tx: UserTransaction,
  id: string,
  changes: { name?: string; isPinned?: boolean },
): Promise<FolderRow> {
  await assertFolderExists(tx, id);
  const nameKey = changes.name === undefined ? undefined : getFolderNameKey(changes.name);
  if (nameKey !== undefined) await assertNameAvailable(tx, nameKey, id);
  return writeFolder(tx, id, { ...changes, nameKey });
}

export async function deleteFolder(tx: UserTransaction, id: string): Promise<void> {
  await assertFolderExists(tx, id);
  const isInFolder = eq(invoices.folderId, id);
  const unfiledInvoiceIds = await updateInvoicesWhere(tx, isInFolder, { folderId: null });
  await writeFolder(tx, id, { deletedAt: new Date(), unfiledInvoiceIds });
}

/** Undoes a deletion. Invoices that were filed elsewhere in the meantime stay there. */
export async function restoreFolder(tx: UserTransaction, id: string): Promise<FolderRow> {
  const [folder] = await tx.db
    .select()
    .from(folders)
    .where(and(eq(folders.userId, tx.userId), eq(folders.id, id)));
  if (!folder) throw createNotFoundError('Folder', id);
  if (folder.deletedAt === null) return folder;

  await assertNameAvailable(tx, folder.nameKey);
  const wasInFolder = isAnyOf(invoices.id, folder.unfiledInvoiceIds ?? []);
  await updateInvoicesWhere(tx, and(wasInFolder, isNull(invoices.folderId)), { folderId: id });
  return writeFolder(tx, id, { deletedAt: null, unfiledInvoiceIds: null });
}
