import { and, eq, type SQL } from 'drizzle-orm';

import { invoices, type InvoiceRow } from './tables';
import { isAnyOf } from '../database/conditions';
import { getSingleRow } from '../database/rows';
import { createNotFoundError } from '../http/api-error';

import type { UserScope, UserTransaction } from '../database/user-transaction';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

type InvoiceValues = PgUpdateSetSource<typeof invoices>;

export function findInvoiceRows({ db, userId }: UserScope, condition?: SQL): Promise<InvoiceRow[]> {
  return db
    .select()
    .from(invoices)
    .where(and(eq(invoices.userId, userId), condition));
}

/** Orders `rows` like `ids`, without repeats. Throws `not_found` if an id has no row. */
export function orderRowsByIds<Row extends { id: string }>(rows: Row[], ids: string[]): Row[] {
  const rowById = new Map(rows.map((row) => [row.id, row]));
  const uniqueIds = new Set(ids.map((id) => id.toLowerCase()));
  return [...uniqueIds].map((id) => {
    const row = rowById.get(id);
    if (!row) throw createNotFoundError('Invoice', id);
    return row;
  });
}

export async function getInvoiceRows(scope: UserScope, ids: string[]): Promise<InvoiceRow[]> {
  return orderRowsByIds(await findInvoiceRows(scope, isAnyOf(invoices.id, ids)), ids);
}

export function getInvoiceRow(scope: UserScope, id: string): Promise<InvoiceRow> {
  return getInvoiceRows(scope, [id]).then(getSingleRow);
}

/** Writes `values` with the transaction's revision, so that clients sync them. Returns the ids. */
export async function updateInvoicesWhere(
  { db, userId, revision }: UserTransaction,
  condition: SQL | undefined,
  values: InvoiceValues,
): Promise<string[]> {
  const rows = await db
    .update(invoices)
    .set({ ...values, revision, updatedAt: new Date() })
    .where(and(eq(invoices.userId, userId), condition))
    .returning({ id: invoices.id });
  return rows.map((row) => row.id);
}

export async function updateInvoices(
  tx: UserTransaction,
  ids: string[],
  values: InvoiceValues,
): Promise<void> {
  if (ids.length > 0) await updateInvoicesWhere(tx, isAnyOf(invoices.id, ids), values);
}
