import {
  getMissingVerificationInputs,
  hasVerifiedFieldChanges,
  isVerifiable,
  type VerificationResult,
} from '@shipiao/domain';

import { getOutcomeRiskFlags, resetVerification, startCheck } from './check-state';
import { hasDishonestSellerList } from './dishonest-sellers';
import { findCurrentRecords, getRemainingCheckCount } from './record-repository';
import { runCheck } from './run-check';
import { listBuyerProfiles } from '../buyer-profiles/buyer-profile-repository';
import { runUserTransaction } from '../database/user-transaction';
import { ApiError } from '../http/api-error';
import { getInvoiceRow } from '../invoices/invoice-repository';

import type { ServerContext } from '../context';
import type { InvoiceRow } from '../invoices/tables';

export async function getVerificationResult(
  context: ServerContext,
  invoice: InvoiceRow,
): Promise<VerificationResult> {
  const scope = { db: context.db, userId: invoice.userId };
  const [record] = await findCurrentRecords(scope, [invoice.id]);
  const profiles = await listBuyerProfiles(scope);
  return {
    verifyStatus: invoice.verifyStatus,
    riskFlags: invoice.riskFlags,
    rawSummary: record?.rawSummary ?? null,
    certificateFileKey: record?.certificateFileKey ?? null,
    remainingCheckCount: await getRemainingCheckCount(scope, invoice.id),
    isSourceConfigured: context.verificationSource !== null,
    isSellerChecked: await hasDishonestSellerList(context.db),
    isBuyerChecked: profiles.length > 0,
  };
}

function assertInputsPresent(invoice: InvoiceRow): void {
  const missingNames = getMissingVerificationInputs(invoice);
  if (missingNames.length === 0) return;
  throw new ApiError(
    'verification_inputs_missing',
    `Verifying a ${invoice.type} invoice requires ${missingNames.join(', ')}`,
    { fields: Object.fromEntries(missingNames.map((name) => [name, 'required'])) },
  );
}

export async function verifyInvoice(
  context: ServerContext,
  userId: string,
  invoiceId: string,
): Promise<VerificationResult> {
  const scope = { db: context.db, userId };
  const check = await runUserTransaction(context.db, userId, async (tx) => {
    const invoice = await getInvoiceRow(tx, invoiceId);
    if (!isVerifiable(invoice)) return null;
    assertInputsPresent(invoice);
    if (context.verificationSource === null) {
      await resetVerification(tx, invoice, 'failed');
      return null;
    }
    return { invoice, recordId: await startCheck(tx, invoice) };
  });
  if (check === null) return getVerificationResult(context, await getInvoiceRow(scope, invoiceId));

  const outcome = await runCheck(context, check.invoice, check.recordId);
  const invoice = await getInvoiceRow(scope, invoiceId);
  const storedResult = await getVerificationResult(context, invoice);
  if (invoice.hasRedInvoice || hasVerifiedFieldChanges(check.invoice, invoice)) return storedResult;

  // The stored result is `checking` while a concurrent check runs; this caller gets its own outcome.
  const riskFlags = await getOutcomeRiskFlags(scope, invoice, outcome);
  return { ...storedResult, ...outcome, riskFlags };
}
