import { getInitialVerifyStatus, groupBy, selectOriginal } from '@shipiao/domain';
import { and, eq, sql } from 'drizzle-orm';

import { updateInvoices } from './invoice-repository';
import { invoices, type InvoiceRow } from './tables';
import { isAnyOf } from '../database/conditions';
import { releaseUnclaimableInvoices } from '../reimbursements/invoice-hooks';
import { reimbursements } from '../reimbursements/tables';

import type { UserTransaction } from '../database/user-transaction';

type RelatedInvoice = Pick<
  InvoiceRow,
  | 'id'
  | 'type'
  | 'invoiceNumber'
  | 'reimbursementId'
  | 'duplicateKey'
  | 'duplicateOfId'
  | 'hasRedInvoice'
  | 'verifyStatus'
  | 'savedAt'
  | 'createdAt'
> & { isPaid: boolean };

function findInvoicesByKey(tx: UserTransaction, keys: string[]): Promise<RelatedInvoice[]> {
  return tx.db
    .select({
      id: invoices.id,
      type: invoices.type,
      invoiceNumber: invoices.invoiceNumber,
      reimbursementId: invoices.reimbursementId,
      duplicateKey: invoices.duplicateKey,
      duplicateOfId: invoices.duplicateOfId,
      hasRedInvoice: invoices.hasRedInvoice,
      verifyStatus: invoices.verifyStatus,
      savedAt: invoices.savedAt,
      createdAt: invoices.createdAt,
      isPaid: sql<boolean>`${reimbursements.state} is not distinct from 'paid'`,
    })
    .from(invoices)
    .leftJoin(reimbursements, eq(reimbursements.id, invoices.reimbursementId))
    .where(and(eq(invoices.userId, tx.userId), isAnyOf(invoices.duplicateKey, keys)));
}

async function updateDuplicateLinks(tx: UserTransaction, rows: RelatedInvoice[]): Promise<void> {
  for (const copies of groupBy(rows, (row) => row.duplicateKey).values()) {
    const original = selectOriginal(copies);
    if (!original) continue;
    if (original.duplicateOfId !== null) {
      await updateInvoices(tx, [original.id], { duplicateOfId: null });
    }
    const staleIds = copies
      .filter((copy) => copy !== original && copy.duplicateOfId !== original.id)
      .map((copy) => copy.id);
    await updateInvoices(tx, staleIds, { duplicateOfId: original.id });
  }
}

async function updateReversals(
  tx: UserTransaction,
  rows: RelatedInvoice[],
  keys: string[],
): Promise<void> {
  const redInvoices = await tx.db
    .select({ reversedKey: invoices.reversedKey })
    .from(invoices)
    .where(and(eq(invoices.userId, tx.userId), isAnyOf(invoices.reversedKey, keys)));
  const reversedKeys = new Set(redInvoices.map((redInvoice) => redInvoice.reversedKey));

  for (const row of rows) {
    const hasRedInvoice = reversedKeys.has(row.duplicateKey);
    const isCurrent = hasRedInvoice
      ? row.hasRedInvoice && row.verifyStatus === 'red_reversed'
      : !row.hasRedInvoice;
    if (isCurrent) continue;
    await updateInvoices(tx, [row.id], {
      hasRedInvoice,
      verifyStatus: hasRedInvoice ? 'red_reversed' : getInitialVerifyStatus(row),
      riskFlags: [],
      verifiedAt: null,
    });
  }
}

/**
 * Recomputes `duplicateOfId` and the reversal status of every invoice that shares a key with
 * `changedRows`. After an edit, pass the row as it was before and as it is now.
 */
export async function updateInvoiceRelations(
  tx: UserTransaction,
  changedRows: Pick<InvoiceRow, 'duplicateKey' | 'reversedKey'>[],
): Promise<void> {
  const keys = changedRows
    .flatMap((row) => [row.duplicateKey, row.reversedKey])
    .filter((key) => key !== null);
  if (keys.length === 0) return;

  const rows = await findInvoicesByKey(tx, keys);
  await updateDuplicateLinks(tx, rows);
  await updateReversals(tx, rows, keys);
  if (rows.some((row) => row.reimbursementId !== null)) await releaseUnclaimableInvoices(tx);
}
