import {
  getIneligibilityReason,
  REIMBURSED_FIELD_NAMES,
  type InvoiceFields,
} from '@shipiao/domain';
import { and, eq, ne } from 'drizzle-orm';

import { findReimbursementRows } from './reimbursement-repository';
import { resetToDraft } from './reimbursement-state';
import { reimbursements, type ReimbursementRow } from './tables';
import { updateInvoices } from '../invoices/invoice-repository';
import { invoices, type InvoiceRow } from '../invoices/tables';

import type { UserTransaction } from '../database/user-transaction';

type Membership = Pick<InvoiceRow, 'reimbursementId'>;

function findContainingReimbursements(
  tx: UserTransaction,
  members: readonly Membership[],
): Promise<ReimbursementRow[]> {
  const ids = new Set(members.flatMap(({ reimbursementId }) => reimbursementId ?? []));
  return findReimbursementRows(tx, [...ids]);
}

async function resetContainingReimbursements(
  tx: UserTransaction,
  members: readonly Membership[],
): Promise<void> {
  for (const row of await findContainingReimbursements(tx, members)) await resetToDraft(tx, row);
}

/** Invalidates the PDF that shows an edited field. Throws if the reimbursement is paid. */
export async function handleInvoiceEdit(
  tx: UserTransaction,
  before: InvoiceFields & Membership,
  after: InvoiceFields,
): Promise<void> {
  if (REIMBURSED_FIELD_NAMES.some((name) => before[name] !== after[name])) {
    await resetContainingReimbursements(tx, [before]);
  }
}

/** Invalidates the PDFs that list `deletedInvoices`. Throws if one's reimbursement is paid. */
export async function handleInvoiceDeletion(
  tx: UserTransaction,
  deletedInvoices: readonly Membership[],
): Promise<void> {
  await resetContainingReimbursements(tx, deletedInvoices);
}

/** Removes invoices that became duplicates, voided or reversed from unpaid reimbursements. */
export async function releaseUnclaimableInvoices(tx: UserTransaction): Promise<void> {
  const { id, reimbursementId, status, totalAmount, duplicateOfId, verifyStatus } = invoices;
  const members = await tx.db
    .select({ id, reimbursementId, status, totalAmount, duplicateOfId, verifyStatus })
    .from(reimbursements)
    .innerJoin(invoices, eq(reimbursementId, reimbursements.id))
    .where(and(eq(reimbursements.userId, tx.userId), ne(reimbursements.state, 'paid')));
  const released = members.filter((member) => getIneligibilityReason(member) !== null);

  for (const row of await findContainingReimbursements(tx, released)) {
    const releasedIds = released
      .filter((member) => member.reimbursementId === row.id)
      .map((member) => member.id);
    await updateInvoices(tx, releasedIds, { reimbursementId: null });
    await resetToDraft(tx, row, {
      releasedInvoiceCount: row.releasedInvoiceCount + releasedIds.length,
    });
  }
}
