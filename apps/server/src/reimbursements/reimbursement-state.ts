import { getNextManualState, type ReimbursementState } from '@shipiao/domain';

import { updateReimbursementRow } from './reimbursement-repository';
import { deleteFiles } from '../files/stored-files';
import { ApiError } from '../http/api-error';

import type { ReimbursementRow } from './tables';
import type { UserTransaction } from '../database/user-transaction';

export function assertNotPaid({ id, state }: ReimbursementRow): void {
  if (state === 'paid') {
    throw new ApiError('reimbursement_paid', `Reimbursement ${id} is paid and read-only.`);
  }
}

/** Every change to a reimbursement's content goes through here, so no PDF outlives its data. */
export async function resetToDraft(
  tx: UserTransaction,
  row: ReimbursementRow,
  values: Partial<ReimbursementRow> = {},
): Promise<void> {
  assertNotPaid(row);
  await updateReimbursementRow(tx, row.id, {
    ...values,
    state: 'draft',
    pdfFileKey: null,
    contentVersion: row.contentVersion + 1,
  });
  if (row.pdfFileKey !== null) await deleteFiles(tx, [row.pdfFileKey]);
}

/** Setting the current state again succeeds, so that a request can be repeated safely. */
export async function advanceState(
  tx: UserTransaction,
  row: ReimbursementRow,
  state: ReimbursementState,
): Promise<void> {
  if (state === row.state) return;
  assertNotPaid(row);
  if (state !== getNextManualState(row.state)) {
    throw new ApiError(
      'invalid_state_transition',
      `The state of reimbursement ${row.id} cannot be set from ${row.state} to ${state}.`,
    );
  }
  await updateReimbursementRow(tx, row.id, { state });
}
