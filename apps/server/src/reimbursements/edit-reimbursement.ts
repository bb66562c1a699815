import { randomUUID } from 'node:crypto';

import {
  reimbursementDetailsSchema,
  type NewReimbursement,
  type Reimbursement,
  type ReimbursementUpdate,
} from '@shipiao/domain';
import { eq } from 'drizzle-orm';

import { addMembers, computeMembershipChange, findMembers, removeMembers } from './membership';
import { getReimbursement, getReimbursementRow } from './reimbursement-repository';
import { advanceState, assertNotPaid, resetToDraft } from './reimbursement-state';
import { reimbursements, type ReimbursementRow } from './tables';
import { deleteFiles } from '../files/stored-files';

import type { UserTransaction } from '../database/user-transaction';

const DETAIL_NAMES = reimbursementDetailsSchema.keyof().options;

export async function createReimbursement(
  tx: UserTransaction,
  { invoiceIds, ...details }: NewReimbursement,
): Promise<Reimbursement> {
  const id = randomUUID();
  await tx.db.insert(reimbursements).values({ ...details, id, userId: tx.userId });
  await addMembers(tx, id, invoiceIds);
  return getReimbursement(tx, id);
}

/** An update that repeats the current content keeps the state and the PDF. */
async function updateContent(
  tx: UserTransaction,
  row: ReimbursementRow,
  update: ReimbursementUpdate,
): Promise<void> {
  const { addedIds, removedRows } = await computeMembershipChange(tx, row.id, update);
  const hasDetailChanges = DETAIL_NAMES.some(
    (name) => update[name] !== undefined && update[name] !== row[name],
  );
  if (!hasDetailChanges && addedIds.length === 0 && removedRows.length === 0) return;

  const { title, purpose, department } = update;
  await resetToDraft(tx, row, { title, purpose, department });
  await addMembers(tx, row.id, addedIds);
  await removeMembers(tx, removedRows);
}

export async function updateReimbursement(
  tx: UserTransaction,
  id: string,
  update: ReimbursementUpdate,
): Promise<Reimbursement> {
  await updateContent(tx, await getReimbursementRow(tx, id), update);
  // The row is read again because a change of content returns it to draft.
  if (update.state) await advanceState(tx, await getReimbursementRow(tx, id), update.state);
  return getReimbursement(tx, id);
}

export async function deleteReimbursement(tx: UserTransaction, id: string): Promise<void> {
  const row = await getReimbursementRow(tx, id);
  assertNotPaid(row);
  await removeMembers(tx, await findMembers(tx, id));
  await tx.db.delete(reimbursements).where(eq(reimbursements.id, id));
  if (row.pdfFileKey !== null) await deleteFiles(tx, [row.pdfFileKey]);
}
