import {
  getMissingVerificationInputs,
  hasVerifiedFieldChanges,
  isVerifiable,
} from '@shipiao/domain';
import { and, eq } from 'drizzle-orm';

import { resetVerification, startCheck } from './check-state';
import { runAutomaticCheckJob } from './jobs';
import { getRemainingCheckCount } from './record-repository';
import { verificationRecords } from './tables';
import { isAnyOf } from '../database/conditions';
import { deleteFiles } from '../files/stored-files';
import { enqueueJob } from '../jobs/job';

import type { ServerContext } from '../context';
import type { UserTransaction } from '../database/user-transaction';
import type { InvoiceRow } from '../invoices/tables';

async function scheduleAutomaticCheck(
  context: ServerContext,
  tx: UserTransaction,
  invoice: InvoiceRow,
): Promise<void> {
  if (!isVerifiable(invoice) || getMissingVerificationInputs(invoice).length > 0) return;
  if (context.verificationSource === null) return resetVerification(tx, invoice, 'failed');
  if ((await getRemainingCheckCount(tx, invoice.id)) === 0) return;

  const recordId = await startCheck(tx, invoice);
  await enqueueJob(tx.db, runAutomaticCheckJob, {
    userId: tx.userId,
    invoiceId: invoice.id,
    recordId,
  });
}

/** Call in the transaction that edited an invoice, with its row before and after the edit. */
export async function updateVerificationAfterEdit(
  context: ServerContext,
  tx: UserTransaction,
  { before, after }: { before: InvoiceRow; after: InvoiceRow },
): Promise<void> {
  if (hasVerifiedFieldChanges(before, after)) await resetVerification(tx, after);

  const isFirstSave = before.status === 'draft' && after.status === 'saved';
  if (isFirstSave) await scheduleAutomaticCheck(context, tx, after);
}

/** Call before deleting invoices: their records cascade, but their certificate files do not. */
export async function deleteCertificates(tx: UserTransaction, invoiceIds: string[]): Promise<void> {
  const records = await tx.db
    .select({ fileKey: verificationRecords.certificateFileKey })
    .from(verificationRecords)
    .where(
      and(
        eq(verificationRecords.userId, tx.userId),
        isAnyOf(verificationRecords.invoiceId, invoiceIds),
      ),
    );
  await deleteFiles(
    tx,
    records.flatMap(({ fileKey }) => fileKey ?? []),
  );
}
