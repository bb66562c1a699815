import { and, count, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { reimbursements, type ReimbursementRow } from './tables';
import { isAnyOf } from '../database/conditions';
import { createNotFoundError } from '../http/api-error';
import { invoices } from '../invoices/tables';

import type { UserScope, UserTransaction } from '../database/user-transaction';
import type { Reimbursement } from '@shipiao/domain';

export async function findReimbursements(
  { db, userId }: UserScope,
  condition?: SQL,
): Promise<Reimbursement[]> {
  const { contentVersion, ...publicColumns } = getTableColumns(reimbursements);
  const rows = await db
    .select({
      ...publicColumns,
      invoiceCount: count(invoices.id),
      totalAmount: sql`coalesce(sum(${invoices.totalAmount}), 0)`.mapWith(Number),
    })
    .from(reimbursements)
    .leftJoin(invoices, eq(invoices.reimbursementId, reimbursements.id))
    .where(and(eq(reimbursements.userId, userId), condition))
    .groupBy(reimbursements.id)
    .orderBy(desc(reimbursements.createdAt));
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function getReimbursement(scope: UserScope, id: string): Promise<Reimbursement> {
  const [reimbursement] = await findReimbursements(scope, eq(reimbursements.id, id));
  if (!reimbursement) throw createNotFoundError('Reimbursement', id);
  return reimbursement;
}

export async function findReimbursementRows(
  { db, userId }: UserScope,
  ids: string[],
): Promise<ReimbursementRow[]> {
  if (ids.length === 0) return [];
  return db
    .select()
    .from(reimbursements)
    .where(and(eq(reimbursements.userId, userId), isAnyOf(reimbursements.id, ids)));
}

export async function getReimbursementRow(scope: UserScope, id: string): Promise<ReimbursementRow> {
  const [row] = await findReimbursementRows(scope, [id]);
  if (!row) throw createNotFoundError('Reimbursement', id);
  return row;
}

export async function updateReimbursementRow(
  { db, userId }: UserTransaction,
  id: string,
  values: Partial<ReimbursementRow>,
): Promise<void> {
  await db
    .update(reimbursements)
    .set(values)
    .where(and(eq(reimbursements.userId, userId), eq(reimbursements.id, id)));
}
