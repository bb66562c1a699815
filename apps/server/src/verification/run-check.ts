import { findFieldMismatches, invoiceFieldsSchema, type SourceStatus } from '@shipiao/domain';

import { FAILED_OUTCOME, finishCheck, type CheckOutcome } from './check-state';
import { runUserTransaction } from '../database/user-transaction';
import { saveFile } from '../files/stored-files';

import type { SourceResponse } from './verification-source';
import type { ServerContext } from '../context';
import type { InvoiceRow } from '../invoices/tables';

/** A source matches only its lookup inputs, so the remaining fields are compared here. */
function resolveStatus(invoice: InvoiceRow, { status, summary }: SourceResponse): SourceStatus {
  const hasMismatch = summary !== null && findFieldMismatches(invoice, summary).length > 0;
  return status === 'genuine' && hasMismatch ? 'mismatch' : status;
}

async function querySource(context: ServerContext, invoice: InvoiceRow): Promise<CheckOutcome> {
  const source = context.verificationSource;
  if (source === null) return FAILED_OUTCOME;

  const fields = invoiceFieldsSchema.parse(invoice);
  const response = await source.verifyInvoice(fields);
  const status = resolveStatus(invoice, response);
  const certificate = await context.documentPool.run('renderCertificate', {
    invoice: fields,
    status,
    summary: response.summary,
    sourceName: source.name,
    checkedAt: new Date(),
  });
  const certificateFileKey = await saveFile(context, {
    userId: invoice.userId,
    fileName: `查验凭证_${invoice.invoiceNumber}.pdf`,
    mediaType: 'application/pdf',
    content: certificate,
  });
  return { verifyStatus: status, rawSummary: response.summary, certificateFileKey };
}

/** Runs a started check. The source is called outside any transaction, since it can be slow. */
export async function runCheck(
  context: ServerContext,
  invoice: InvoiceRow,
  recordId: string,
): Promise<CheckOutcome> {
  const outcome = await querySource(context, invoice).catch((error: unknown) => {
    context.log.warn({ err: error, recordId }, 'Verification check failed');
    return FAILED_OUTCOME;
  });
  await runUserTransaction(context.db, invoice.userId, (tx) => finishCheck(tx, recordId, outcome));
  return outcome;
}
