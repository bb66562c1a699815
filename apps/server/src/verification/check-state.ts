import { randomUUID } from 'node:crypto';

import {
  getInitialVerifyStatus,
  MAX_DAILY_VERIFICATION_COUNT,
  type RiskFlag,
  type VerificationResult,
  type VerifyStatus,
} from '@shipiao/domain';
import { and, eq } from 'drizzle-orm';

import { getRemainingCheckCount, supersedeCurrentRecord } from './record-repository';
import { computeRiskFlags } from './risk-flags';
import { verificationRecords } from './tables';
import { retainFiles } from '../files/stored-files';
import { ApiError } from '../http/api-error';
import { getInvoiceRow, updateInvoices } from '../invoices/invoice-repository';
import { releaseUnclaimableInvoices } from '../reimbursements/invoice-hooks';

import type { UserScope, UserTransaction } from '../database/user-transaction';
import type { InvoiceRow } from '../invoices/tables';

export type CheckOutcome = Pick<
  VerificationResult,
  'verifyStatus' | 'rawSummary' | 'certificateFileKey'
>;

export const FAILED_OUTCOME: CheckOutcome = {
  verifyStatus: 'failed',
  rawSummary: null,
  certificateFileKey: null,
};

async function setVerifyStatus(
  tx: UserTransaction,
  invoice: InvoiceRow,
  verifyStatus: VerifyStatus,
  details?: Pick<InvoiceRow, 'riskFlags' | 'verifiedAt'>,
): Promise<void> {
  await updateInvoices(tx, [invoice.id], {
    // A red invoice in the account proves the reversal even while the source lags behind.
    verifyStatus: invoice.hasRedInvoice ? 'red_reversed' : verifyStatus,
    riskFlags: details?.riskFlags ?? [],
    verifiedAt: details?.verifiedAt ?? null,
  });
}

/** Discards the invoice's result, and the result of any check that is still running. */
export async function resetVerification(
  tx: UserTransaction,
  invoice: InvoiceRow,
  verifyStatus: VerifyStatus = getInitialVerifyStatus(invoice),
): Promise<void> {
  await supersedeCurrentRecord(tx, invoice.id);
  await setVerifyStatus(tx, invoice, verifyStatus);
}

/** Spends one of the day's checks and returns its record ID. The user lock makes the count exact. */
export async function startCheck(tx: UserTransaction, invoice: InvoiceRow): Promise<string> {
  if ((await getRemainingCheckCount(tx, invoice.id)) === 0) {
    throw new ApiError(
      'verification_limit_reached',
      `Invoice ${invoice.id} has reached the limit of ${MAX_DAILY_VERIFICATION_COUNT} checks per day`,
    );
  }
  await resetVerification(tx, invoice, 'checking');

  const id = randomUUID();
  await tx.db.insert(verificationRecords).values({ id, userId: tx.userId, invoiceId: invoice.id });
  return id;
}

export async function getOutcomeRiskFlags(
  scope: UserScope,
  invoice: InvoiceRow,
  { verifyStatus, rawSummary }: CheckOutcome,
): Promise<RiskFlag[]> {
  if (verifyStatus !== 'genuine') return [];
  const [riskFlags = []] = await computeRiskFlags(scope, [{ ...invoice, rawSummary }]);
  return riskFlags;
}

/** Stores `outcome` on its record, and on the invoice unless the record has been superseded. */
export async function finishCheck(
  tx: UserTransaction,
  recordId: string,
  outcome: CheckOutcome,
): Promise<void> {
  const { verifyStatus, rawSummary, certificateFileKey } = outcome;
  const [record] = await tx.db
    .update(verificationRecords)
    .set({ result: verifyStatus, rawSummary, certificateFileKey })
    .where(
      and(
        eq(verificationRecords.userId, tx.userId),
        eq(verificationRecords.id, recordId),
        eq(verificationRecords.result, 'checking'),
      ),
    )
    .returning();
  if (record === undefined) return;
  if (certificateFileKey !== null) await retainFiles(tx, [certificateFileKey]);
  if (!record.isCurrent) return;

  const invoice = await getInvoiceRow(tx, record.invoiceId);
  await setVerifyStatus(tx, invoice, verifyStatus, {
    riskFlags: await getOutcomeRiskFlags(tx, invoice, outcome),
    verifiedAt: verifyStatus === 'failed' ? null : record.requestedAt,
  });
  await releaseUnclaimableInvoices(tx);
}
