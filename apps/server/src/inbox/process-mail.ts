import { getLowConfidenceFields, KEY_FIELD_NAMES, validateInvoiceFields } from '@shipiao/domain';

import { isMessageLogged, logMessage } from './message-log';
import { recognizeMail } from './recognize-mail';
import { runUserTransaction } from '../database/user-transaction';
import { deleteFiles, findFileRow, saveFile, UPLOAD_RETENTION_MS } from '../files/stored-files';
import { ApiError } from '../http/api-error';
import { storeInvoices } from '../ingestion/store-invoices';
import { editInvoice } from '../invoices/edit-invoice';
import { enqueueJob, type Job } from '../jobs/job';
import { isOutage } from '../outage';

import type { ParsedMail } from './parse-mail';
import type { ServerContext } from '../context';
import type { InvoiceRow } from '../invoices/tables';

interface Delivery {
  userId: string;
  /** The key of the raw message. */
  fileKey: string;
  envelopeSender: string;
  receivedAt: string;
}

function canSaveWithoutReview(draft: InvoiceRow): boolean {
  const lowConfidenceNames = getLowConfidenceFields(draft.ocrConfidence);
  return (
    Object.keys(validateInvoiceFields(draft)).length === 0 &&
    !KEY_FIELD_NAMES.some((name) => lowConfidenceNames.includes(name))
  );
}

async function ingestMail(
  context: ServerContext,
  { userId, envelopeSender, receivedAt }: Delivery,
  mail: ParsedMail,
): Promise<void> {
  const { fingerprint } = mail;
  if (await isMessageLogged({ db: context.db, userId }, fingerprint)) return;
  const { copies, skippedParts } = await recognizeMail(context, userId, mail);

  await runUserTransaction(context.db, userId, async (tx) => {
    // A concurrent redelivery can have been logged during recognition.
    if (await isMessageLogged(tx, fingerprint)) return;

    const { createdRows } = await storeInvoices(tx, copies, { source: 'inbox', folderId: null });
    for (const draft of createdRows.filter(canSaveWithoutReview)) {
      await editInvoice(context, tx, draft.id, { status: 'saved' });
    }

    const hasDuplicate =
      copies.length > 0 || skippedParts.some((part) => part.errorCode === 'duplicate_file');
    const emptyResult = hasDuplicate ? 'rejected' : 'no_invoice';
    await logMessage(tx, {
      fingerprint,
      receivedAt,
      skippedParts,
      fromAddress: mail.fromAddress || envelopeSender,
      attachmentCount: mail.attachments.length,
      invoiceCount: createdRows.length,
      result: createdRows.length > 0 ? 'imported' : emptyResult,
    });
  });
}

/** Returns null for a message that is malformed or exceeds the parser's limits. */
async function parseMail(context: ServerContext, filePath: string): Promise<ParsedMail | null> {
  try {
    return await context.documentPool.run('parseMailFile', filePath);
  } catch (error) {
    if (error instanceof ApiError && !isOutage(error)) return null;
    throw error;
  }
}

export const processMailJob: Job<Delivery> = {
  name: 'process_mail',
  async run(context, delivery) {
    const { userId, fileKey, envelopeSender, receivedAt } = delivery;
    const scope = { db: context.db, userId };
    // The raw message is missing after an earlier run of this job or after an account purge.
    if (!(await findFileRow(scope, fileKey))) return;

    const mail = await parseMail(context, context.fileStore.getPath(userId, fileKey));
    if (mail) {
      await ingestMail(context, delivery, mail);
    } else {
      await runUserTransaction(context.db, userId, (tx) =>
        logMessage(tx, { fromAddress: envelopeSender, receivedAt, result: 'rejected' }),
      );
    }
    await deleteFiles(scope, [fileKey]);
  },
};

/** Stores a raw message durably and queues its processing. */
export async function acceptMail(
  context: ServerContext,
  { userId, envelopeSender }: Pick<Delivery, 'userId' | 'envelopeSender'>,
  content: Buffer,
): Promise<void> {
  const fileKey = await saveFile(context, {
    userId,
    content,
    fileName: 'message.eml',
    mediaType: 'message/rfc822',
    retentionMs: UPLOAD_RETENTION_MS,
  });
  const receivedAt = new Date().toISOString();
  await enqueueJob(context.db, processMailJob, { userId, fileKey, envelopeSender, receivedAt });
}
