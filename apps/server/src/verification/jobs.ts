import { and, eq, lt } from 'drizzle-orm';

import { FAILED_OUTCOME, finishCheck } from './check-state';
import { findCurrentRecords } from './record-repository';
import { runCheck } from './run-check';
import { verificationRecords } from './tables';
import { runUserTransaction } from '../database/user-transaction';
import { getInvoiceRow } from '../invoices/invoice-repository';

import type { Job } from '../jobs/job';

/** Allows for the job queue, the gateway timeout and rendering the certificate. */
const CHECK_DEADLINE_MS = 2 * 60 * 1000;

export const runAutomaticCheckJob: Job<{ userId: string; invoiceId: string; recordId: string }> = {
  name: 'run_automatic_check',
  async run(context, { userId, invoiceId, recordId }) {
    const scope = { db: context.db, userId };
    const [record] = await findCurrentRecords(scope, [invoiceId]);
    if (record?.id !== recordId || record.result !== 'checking') return;
    await runCheck(context, await getInvoiceRow(scope, invoiceId), recordId);
  },
};

/** Fails the checks that a crashed server left running. */
export const failOverdueChecksJob: Job = {
  name: 'fail_overdue_checks',
  schedule: '* * * * *',
  async run({ db }) {
    const overdueRecords = await db
      .select({ id: verificationRecords.id, userId: verificationRecords.userId })
      .from(verificationRecords)
      .where(
        and(
          eq(verificationRecords.result, 'checking'),
          lt(verificationRecords.requestedAt, new Date(Date.now() - CHECK_DEADLINE_MS)),
        ),
      );
    for (const { id, userId } of overdueRecords) {
      await runUserTransaction(db, userId, (tx) => finishCheck(tx, id, FAILED_OUTCOME));
    }
  },
};
