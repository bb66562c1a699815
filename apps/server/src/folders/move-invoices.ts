import { and, eq, isNull } from 'drizzle-orm';

import { assertFolderExists, resolveFolderId } from './folders';
import { isAnyOf } from '../database/conditions';
import {
  orderRowsByIds,
  updateInvoices,
  updateInvoicesWhere,
} from '../invoices/invoice-repository';
import { invoices } from '../invoices/tables';

import type { UserTransaction } from '../database/user-transaction';

interface Move {
  invoiceIds: string[];
  /** Null is Unfiled. */
  folderId: string | null;
}

/** Moves all invoices or none. Returns the number that were not in the folder already. */
export async function moveInvoices(
  tx: UserTransaction,
  { invoiceIds, folderId }: Move,
): Promise<number> {
  await assertFolderExists(tx, folderId);
  const rows = await tx.db
    .select({ id: invoices.id, folderId: invoices.folderId })
    .from(invoices)
    .where(and(eq(invoices.userId, tx.userId), isAnyOf(invoices.id, invoiceIds)));
  const movedIds = orderRowsByIds(rows, invoiceIds)
    .filter((row) => row.folderId !== folderId)
    .map((row) => row.id);
  await updateInvoices(tx, movedIds, { folderId });
  return movedIds.length;
}

/**
 * Returns invoices from `folderId` to their previous folders. An invoice that has since been moved
 * or deleted is skipped, and one whose previous folder has been deleted goes to Unfiled.
 */
export async function undoMove(
  tx: UserTransaction,
  { folderId, previousFolders }: { folderId: string | null; previousFolders: Move[] },
): Promise<number> {
  const isInFolder =
    folderId === null ? isNull(invoices.folderId) : eq(invoices.folderId, folderId);
  let movedCount = 0;
  for (const previous of previousFolders) {
    const previousFolderId = await resolveFolderId(tx, previous.folderId);
    if (previousFolderId === folderId) continue;
    const condition = and(isAnyOf(invoices.id, previous.invoiceIds), isInFolder);
    const movedIds = await updateInvoicesWhere(tx, condition, { folderId: previousFolderId });
    movedCount += movedIds.length;
  }
  return movedCount;
}
