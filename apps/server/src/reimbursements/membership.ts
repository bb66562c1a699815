import { getReimbursementExclusionReason, type ReimbursementUpdate } from '@shipiao/domain';
import { and, eq, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../database/conditions';
import { assertInvoiceCountWithinLimit } from '../exports/find-document-invoices';
import { ApiError } from '../http/api-error';
import { orderRowsByIds, updateInvoices } from '../invoices/invoice-repository';
import { updateInvoiceRelations } from '../invoices/relations';
import { invoices, type InvoiceRow } from '../invoices/tables';

import type { UserTransaction } from '../database/user-transaction';

const MEMBER_COLUMNS = {
  id: invoices.id,
  reimbursementId: invoices.reimbursementId,
  status: invoices.status,
  totalAmount: invoices.totalAmount,
  verifyStatus: invoices.verifyStatus,
  duplicateOfId: invoices.duplicateOfId,
  duplicateKey: invoices.duplicateKey,
  reversedKey: invoices.reversedKey,
};

type MemberRow = Pick<InvoiceRow, keyof typeof MEMBER_COLUMNS>;

interface MembershipChange {
  addedIds: string[];
  removedRows: MemberRow[];
}

function findMemberRows({ db, userId }: UserTransaction, condition: SQL): Promise<MemberRow[]> {
  return db
    .select(MEMBER_COLUMNS)
    .from(invoices)
    .where(and(eq(invoices.userId, userId), condition));
}

export function findMembers(tx: UserTransaction, reimbursementId: string): Promise<MemberRow[]> {
  return findMemberRows(tx, eq(invoices.reimbursementId, reimbursementId));
}

/** Compares the invoices that `update` asks for with the current ones. */
export async function computeMembershipChange(
  tx: UserTransaction,
  reimbursementId: string,
  { invoiceIds, addedInvoiceIds = [], removedInvoiceIds = [] }: ReimbursementUpdate,
): Promise<MembershipChange> {
  const members = await findMembers(tx, reimbursementId);
  const memberIds = new Set(members.map(({ id }) => id));
  // PostgreSQL accepts a UUID in either case and returns it in lower case.
  const requestedIds = new Set(
    [...(invoiceIds ?? memberIds), ...addedInvoiceIds].map((id) => id.toLowerCase()),
  );
  for (const id of removedInvoiceIds) requestedIds.delete(id.toLowerCase());
  assertInvoiceCountWithinLimit(requestedIds.size);
  return {
    addedIds: [...requestedIds].filter((id) => !memberIds.has(id)),
    removedRows: members.filter(({ id }) => !requestedIds.has(id)),
  };
}

/** Adds all of the invoices or throws. The user's transaction lock rules out races. */
export async function addMembers(
  tx: UserTransaction,
  reimbursementId: string,
  invoiceIds: string[],
): Promise<void> {
  const rows = await findMemberRows(tx, isAnyOf(invoices.id, invoiceIds));
  for (const row of orderRowsByIds(rows, invoiceIds)) {
    const reason = getReimbursementExclusionReason(row, reimbursementId);
    if (reason === null) continue;
    throw new ApiError(
      reason === 'already_claimed' ? 'invoice_already_claimed' : 'invoice_not_claimable',
      `Invoice ${row.id} cannot join the reimbursement: ${reason}.`,
      { fields: { invoiceIds: reason } },
    );
  }
  await updateInvoices(tx, invoiceIds, { reimbursementId });
}

export async function removeMembers(tx: UserTransaction, rows: MemberRow[]): Promise<void> {
  const invoiceIds = rows.map(({ id }) => id);
  await updateInvoices(tx, invoiceIds, { reimbursementId: null });
  // A copy in a reimbursement counts as the original, so the original may change now.
  await updateInvoiceRelations(tx, rows);
}
